import {screen} from '@testing-library/react-native';
import {
  openParentArea,
  queryControl,
  restartApp,
  tap,
} from '../../test/appDriver';
import {launchOnParentScreen} from '../../test/parentDriver';

jest.useFakeTimers();

it('saves the goal of one child and leaves the other', async () => {
  const device = await launchOnParentScreen('Daily goal', {
    children: [{name: 'Mai'}, {name: 'Leo'}],
  });
  await tap('More minutes for Leo');
  await restartApp(device);
  await tap('Mai');
  await openParentArea();
  await tap('Daily goal');
  const goals = screen.getAllByText(/^\d+ min$/);
  expect(goals.map(goal => goal.props.children)).toEqual(['10 min', '15 min']);
});

it.each([
  [10, 'Fewer minutes for Mai', '5 min'],
  [55, 'More minutes for Mai', '60 min'],
])(
  'from %i minutes, "%s" stops at %s',
  async (dailyGoalMinutes, label, expectedText) => {
    await launchOnParentScreen('Daily goal', {
      children: [{name: 'Mai', dailyGoalMinutes}],
    });
    await tap(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryControl(label)).toBeDisabled();
  },
);

it('compares the practice of today with the new goal', async () => {
  await launchOnParentScreen('Daily goal', {
    children: [{name: 'Mai', todaySeconds: 400}],
  });
  expect(screen.getByText('Today: 6 min')).toBeOnTheScreen();
  await tap('Fewer minutes for Mai');
  expect(screen.getByText('Today: 6 min, goal met')).toBeOnTheScreen();
});
