import {screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../dev/billing.fake';
import {
  applyEvent,
  launchAsChild,
  pressBack,
  queryControl,
  tap,
} from '../../test/appDriver';

jest.useFakeTimers();

const launchWithPlan = passedLessonCount =>
  launchAsChild({
    children: [{name: 'Mai', passedLessonCount}],
    billing: createFakeBilling('yearly'),
  });

it('marks lands 2 to 7 as paid without a plan', async () => {
  await launchAsChild();
  expect(
    screen.getAllByRole('button', {name: /, ask a grown-up$/}),
  ).toHaveLength(6);
});

it('marks the lands as complete, current and locked with a plan', async () => {
  await launchWithPlan(30);
  expect(queryControl('Berry Meadow, complete')).toBeOnTheScreen();
  expect(queryControl('Play Maple Woods')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /, locked$/})).toHaveLength(5);
});

it('explains a locked land and stays on the map', async () => {
  const {narration} = await launchWithPlan(29);
  await tap('Maple Woods, locked');
  expect(narration.spokenLineIds.at(-1)).toBe('landLocked');
  expect(queryControl('Play Berry Meadow')).toBeOnTheScreen();
});

it('locks the current land again after a lapse', async () => {
  const {billing} = await launchWithPlan(40);
  await applyEvent(() => billing.setOwnedProduct('none'));
  expect(queryControl('Maple Woods, ask a grown-up')).toBeOnTheScreen();
});

it('suggests songs and games when no lesson is left', async () => {
  const {narration} = await launchAsChild({
    children: [{name: 'Mai', passedLessonCount: 30}],
  });
  expect(narration.spokenLineIds.at(-1)).toBe('mapExplore');
});

it('closes only the padlock sheet on back', async () => {
  await launchAsChild();
  await tap('Maple Woods, ask a grown-up');
  await pressBack();
  expect(queryControl('Play Berry Meadow')).toBeOnTheScreen();
});

it("shows today's whole minutes against the goal", async () => {
  await launchAsChild({
    children: [{name: 'Mai', todaySeconds: 419, dailyGoalMinutes: 15}],
  });
  expect(queryControl('Today: 6 of 15 minutes')).toBeOnTheScreen();
});
