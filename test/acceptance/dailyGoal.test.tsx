import {screen} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {CHARACTER_KEYS} from '../../domain/characters';
import {
  advanceTime,
  launchAsChild,
  playKeys,
  pressBack,
  queryControl,
  restartApp,
  setLifecycle,
  tap,
} from '../appDriver';
import {finishCountdown, finishRound, startGame} from '../gameDriver';

jest.useFakeTimers();

const CHILD_AT_GOAL = {name: 'Mai', dailyGoalMinutes: 5, todaySeconds: 300};

function isCelebrating() {
  return screen.queryByRole('heading', {name: 'Goal reached!'}) !== null;
}

function countCelebrations(device) {
  return device.narration.spokenLineIds.filter(
    lineId => lineId === 'goalReached',
  ).length;
}

/** Presses a key at the start of the round and every 15 s after it. */
async function practiseOneMinute(device) {
  for (let pressIndex = 0; pressIndex < 4; pressIndex += 1) {
    await playKeys(device, [60]);
    await advanceTime(14_800);
  }
  await finishRound();
}

it('acceptance check 11: five active minutes play the celebration once only', async () => {
  const device = await launchAsChild({
    children: [{name: 'Mai', dailyGoalMinutes: 5}],
  });
  await tap('Games');
  await startGame('Find the Key');
  for (let minute = 1; minute < 5; minute += 1) {
    await practiseOneMinute(device);
    await tap('Play again');
    await finishCountdown();
  }
  expect(countCelebrations(device)).toBe(0);
  await practiseOneMinute(device);
  expect(isCelebrating()).toBe(true);

  await tap('Continue');
  await tap('Play again');
  await finishCountdown();
  await practiseOneMinute(device);
  await restartApp(device);
  await tap('Mai');
  expect(countCelebrations(device)).toBe(1);
  expect(queryControl(/6 of 5/)).toBeTruthy();
});

it('waits for the end of the round', async () => {
  const device = await launchAsChild({
    children: [{...CHILD_AT_GOAL, todaySeconds: 295}],
  });
  await tap('Games');
  await startGame('Find the Key');
  await playKeys(device, [60]);
  await advanceTime(30_000);
  expect(isCelebrating()).toBe(false);
  await finishRound();
  expect(isCelebrating()).toBe(true);
});

it('shows all seven characters with sound, before the screen under it speaks', async () => {
  const device = await launchAsChild({children: [CHILD_AT_GOAL]});
  const cheeringKeys = CHARACTER_KEYS.filter(key =>
    screen.queryByTestId(`characters/${key}-cheer-outline`, {
      includeHiddenElements: true,
    }),
  );
  expect(cheeringKeys).toHaveLength(7);
  expect(device.audioPlayer.playedClipIds).toEqual(['effect_celebration']);
  expect(device.narration.spokenLineIds).not.toContain('mapPlay');
});

it('is dismissed by the back button', async () => {
  await launchAsChild({children: [CHILD_AT_GOAL]});
  await pressBack();
  expect(queryControl('Games')).toBeTruthy();
});

it('plays once for each child, even if the app closes during it', async () => {
  const device = await launchAsChild({
    children: [CHILD_AT_GOAL, {...CHILD_AT_GOAL, name: 'Leo'}],
  });
  await restartApp(device);
  await tap('Mai');
  expect(isCelebrating()).toBe(false);
  await tap(/Mai/);
  await tap('Leo');
  expect(isCelebrating()).toBe(true);
});

it('does not celebrate a goal of the previous day', async () => {
  const device = await launchAsChild({
    children: [{...CHILD_AT_GOAL, todaySeconds: 295}],
  });
  await tap('Games');
  await startGame('Find the Key');
  await playKeys(device, [60]);
  await advanceTime(10_000);
  await tap('Pause');
  device.clock.setDate(addDays(device.clock.getDate(), 1));
  await tap('Leave');
  expect(countCelebrations(device)).toBe(0);
});

it('does not play again when the clock returns to a celebrated day', async () => {
  const device = await launchAsChild({children: [CHILD_AT_GOAL]});
  await tap('Continue');
  for (const dayCount of [1, -1]) {
    await setLifecycle(device, 'background');
    device.clock.setDate(addDays(device.clock.getDate(), dayCount));
    await setLifecycle(device, 'active');
  }
  expect(countCelebrations(device)).toBe(1);
});
