import {screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../../dev/billing.fake';
import {
  launchAsChild,
  openParentArea,
  queryControl,
  restartApp,
  tap,
} from '../../../test/appDriver';
import {launchOnParentScreen} from '../../../test/parentDriver';

jest.useFakeTimers();

const LINK_TITLES = [
  'Profiles',
  'Weekly report',
  'Reminders',
  'Daily goal',
  'Input device',
  'Learning Plan',
  'Language help',
  'Privacy and credits',
];

function getSubtitle(linkTitle: string) {
  return queryControl(linkTitle)?.props.accessibilityHint;
}

it('opens each screen under the title of its card', async () => {
  await launchAsChild();
  await openParentArea();
  for (const name of LINK_TITLES) {
    await tap(name);
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(name);
    await tap('Back');
  }
});

it('totals this week over all children', async () => {
  await launchAsChild({
    children: [
      {name: 'Mai', todaySeconds: 90, passedLessonCount: 2},
      {name: 'Leo', todaySeconds: 630, passedLessonCount: 1},
    ],
  });
  await openParentArea();
  for (const text of ['12 min', '3 lessons', '1 time', '2 children']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the next reminder after it is set', async () => {
  await launchOnParentScreen('Reminders');
  await tap('Practice reminders');
  await tap('Back');
  expect(getSubtitle('Reminders')).toBe('Today at 17:30');
});

it('shows the plan that the store reports', async () => {
  const billing = createFakeBilling();
  await billing.purchase('yearly');
  await launchAsChild({billing});
  await openParentArea();
  expect(getSubtitle('Learning Plan')).toBe('Yearly plan is active');
});

it('reports an unreadable record until the parent closes the notice', async () => {
  const noticeText = /^1 saved item could not be read/;
  const device = await launchAsChild({
    storedEntries: {'family/reminders': 'not JSON'},
  });
  await openParentArea();
  expect(screen.getByText(noticeText)).toBeOnTheScreen();
  await tap('Close');
  await restartApp(device);
  await tap('Mai');
  await openParentArea();
  expect(screen.queryByText(noticeText)).toBeNull();
});

it.each(['Weekly report', 'Daily goal'])(
  'offers a new profile in "%s" after the last one is deleted',
  async linkTitle => {
    await launchOnParentScreen('Profiles');
    await tap('Edit Mai');
    await tap('Delete profile');
    await tap('Delete for good');
    await tap('Back');
    await tap(linkTitle);
    await tap('Add a child');
    expect(
      screen.getByRole('heading', {name: 'New profile'}),
    ).toBeOnTheScreen();
  },
);
