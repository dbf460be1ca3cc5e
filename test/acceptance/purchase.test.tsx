import {screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../dev/billing.fake';
import {launchAsChild, queryControl, tap} from '../appDriver';
import {
  FREE_LAND_COMPLETE,
  launchOnLearningPlan,
  openLearningPlan,
  returnToMap,
  YEARLY_TRIAL_BUTTON,
} from '../planDriver';

jest.useFakeTimers();

describe('acceptance check 7: purchase', () => {
  it('opens land 2 with the yearly plan when land 1 is complete', async () => {
    const {billing} = await launchAsChild({children: FREE_LAND_COMPLETE});
    expect(queryControl('Maple Woods, ask a grown-up')).toBeOnTheScreen();
    await openLearningPlan();
    await tap(/^Yearly/);
    await tap(YEARLY_TRIAL_BUTTON);
    await returnToMap();
    await tap('Play Maple Woods');
    expect(billing.purchaseRequests).toEqual(['yearly']);
    expect(queryControl(/^Lesson 31:/)).toBeEnabled();
  });

  it('keeps land 2 locked while one lesson of land 1 is not passed', async () => {
    await launchOnLearningPlan({
      children: [{name: 'Mai', passedLessonCount: 29}],
    });
    await tap(YEARLY_TRIAL_BUTTON);
    await returnToMap();
    expect(queryControl('Maple Woods, locked')).toBeOnTheScreen();
  });
});

it('acceptance check 8: restores the plan on a second device, without progress', async () => {
  const billing = createFakeBilling();
  await launchOnLearningPlan({billing, children: FREE_LAND_COMPLETE});
  await tap(YEARLY_TRIAL_BUTTON);
  screen.unmount();

  billing.configure({needsRestore: true});
  await launchOnLearningPlan({billing});
  expect(screen.getByText('Free version')).toBeOnTheScreen();
  await tap('Restore purchases');
  expect(screen.getByText('Your yearly plan is active')).toBeOnTheScreen();
  expect(screen.getByText(/^Your plan is restored/)).toBeOnTheScreen();

  await returnToMap();
  expect(queryControl('Maple Woods, locked')).toBeOnTheScreen();
  await tap('Play Berry Meadow');
  expect(queryControl(/^Lesson 2:.*locked/)).toBeOnTheScreen();
});
