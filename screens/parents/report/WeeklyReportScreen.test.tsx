import {screen} from '@testing-library/react-native';
import {getParentTip} from '../../../content/parentTips';
import type {SampleChild} from '../../../dev/sampleFamily';
import {
  launchAsChild,
  openParentArea,
  queryControl,
  setLifecycle,
  tap,
} from '../../../test/appDriver';
import {launchOnParentScreen} from '../../../test/parentDriver';

jest.useFakeTimers();

const WEDNESDAY = new Date(2027, 0, 6, 16);
/** Plays 15, 12 and 6 minutes this week, and 62 in the week before. */
const MAI = {name: 'Mai', passedLessonCount: 14, practiceDayCount: 15};
const NEW_CHILD = {name: 'Leo'};

function openReport(...children: SampleChild[]) {
  return launchOnParentScreen('Weekly report', {children, date: WEDNESDAY});
}

function listDayLabels() {
  return screen
    .getAllByRole('img', {name: /day: /})
    .map(day => day.props['aria-label']);
}

it('describes each day so far, and whether it met the goal', async () => {
  await openReport(MAI);
  expect(listDayLabels()).toEqual([
    'Monday: 15 minutes, goal met',
    'Tuesday: 12 minutes, goal met',
    'Wednesday: 6 minutes',
  ]);
});

it('shows the totals beside those of last week', async () => {
  await openReport(MAI);
  for (const text of ['6 lessons', '2/7 days', 'Last week: 62 min']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows an earlier week that crosses the new year', async () => {
  await openReport(MAI);
  await tap('Earlier week');
  expect(screen.getByText('Dec 28 – Jan 3')).toBeOnTheScreen();
  expect(listDayLabels()).toHaveLength(7);
  expect(
    screen.getByLabelText('Up 8 lessons from last week'),
  ).toBeOnTheScreen();
});

it('offers only the weeks from the first to the current one', async () => {
  await openReport(MAI);
  expect(queryControl('Later week')).toBeDisabled();
  await tap('Earlier week');
  await tap('Earlier week');
  expect(queryControl('Earlier week')).toBeDisabled();
  expect(screen.getAllByText('First week')).toHaveLength(3);
  await tap('Later week');
  expect(screen.getByText('Dec 28 – Jan 3')).toBeOnTheScreen();
});

it('moves to the first week of a child who joined after the selected week', async () => {
  await openReport(MAI, NEW_CHILD);
  await tap('Earlier week');
  await tap(/^Leo, /);
  expect(queryControl('Leo, 0 min')).toBeChecked();
  expect(screen.getByText('Jan 4 – 10')).toBeOnTheScreen();
  expect(screen.getByText('The first week starts here')).toBeOnTheScreen();
});

it('moves to a new, empty week on returning to the foreground', async () => {
  const device = await openReport(MAI);
  device.clock.setDate(new Date(2027, 0, 18, 8));
  await setLifecycle(device, 'active');
  expect(screen.getByText('No practice yet this week')).toBeOnTheScreen();
  await tap('Earlier week');
  expect(screen.getByText('No practice that week')).toBeOnTheScreen();
});

it('names the current stage, its tip and the most missed note', async () => {
  await openReport(MAI);
  expect(screen.getByText('Five Little Fingers')).toBeOnTheScreen();
  expect(screen.getByText(/4 of 10 lessons passed/)).toBeOnTheScreen();
  expect(screen.getByText(getParentTip(2).activity.en)).toBeOnTheScreen();
  expect(screen.getByLabelText('F, Fa the Frog, 9 times')).toBeOnTheScreen();
});

it('reports in Vietnamese', async () => {
  await launchOnParentScreen('Báo cáo tuần', {
    children: [MAI],
    date: WEDNESDAY,
    language: 'vi',
  });
  expect(
    screen.getByLabelText('Thứ Hai: 15 phút, đạt mục tiêu'),
  ).toBeOnTheScreen();
  expect(screen.getByText(getParentTip(2).activity.vi)).toBeOnTheScreen();
});

it('reads no practice older than the week before the selected one', async () => {
  const device = await launchAsChild({
    children: [{name: 'Mai', practiceDayCount: 100}],
    date: WEDNESDAY,
  });
  const getString = jest.spyOn(device.keyValueStore, 'getString');
  await openParentArea();
  await tap('Weekly report');
  const weekKeys = getString.mock.calls
    .flat()
    .filter(key => /\d{4}-\d\d-\d\d$/.test(key));
  expect(weekKeys).toEqual([expect.stringContaining('2026-12-28')]);
});
