import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  playKeys,
  pressBack,
  queryControl,
  restartApp,
  tap,
} from '../../../test/appDriver';
import {
  expectScore,
  findKeys,
  finishCountdown,
  finishRound,
  getCalledKey,
  openGames,
  startGame,
} from '../../../test/gameDriver';

jest.useFakeTimers();

it('speaks the explanation on the first visit only', async () => {
  const device = await openGames();
  await tap(/^Find the Key/);
  for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) {
    await advanceTime(1000);
  }
  expect(device.narration.spokenLineIds.slice(-5)).toEqual([
    'findKeyIntroCall',
    'findKeyMi',
    'findKeyIntroPress',
    'findKeyIntroReward',
    'gameStart',
  ]);
  await tap('Start');
  await pressBack();
  await tap('Leave');
  await tap(/^Find the Key/);
  expect(queryControl('Start')).toBeNull();
});

it('offers the explanation again after a round without points', async () => {
  const device = await openGames();
  await startGame('High or Low');
  await finishRound();
  expect(device.narration.spokenLineIds.at(-1)).toBe('gameNoScore');
  await tap('How to play');
  expect(device.narration.spokenLineIds.at(-1)).toBe('highLowIntroListen');
});

it('stops the time and the keys while paused', async () => {
  const device = await openGames();
  await startGame('Find the Key');
  const midi = getCalledKey();
  await advanceTime(50_000);
  await tap('Pause');
  await playKeys(device, [midi]);
  await advanceTime(120_000);
  await tap('Keep playing');
  await advanceTime(9000);
  expectScore(0);
  expect(device.narration.spokenLineIds).not.toContain('gameTimeUp');
  await advanceTime(1000);
  expect(device.narration.spokenLineIds).toContain('gameTimeUp');
});

it('starts again from no points', async () => {
  const device = await openGames();
  await startGame('Find the Key');
  await playKeys(device, [getCalledKey()]);
  await tap('Pause');
  await tap('Start again');
  expectScore(0);
});

it('releases the input, the sounds and the screen lock on leaving', async () => {
  const device = await openGames({
    children: [{name: 'Mai', inputPreference: 'mic'}],
    microphonePermission: 'granted',
  });
  const listenerCount = device.getInputListenerCount();
  await startGame('Tap Along');
  await pressBack();
  await pressBack();
  expect(device.getInputListenerCount()).toBe(listenerCount);
  expect(device.microphone.isListening()).toBe(false);
  expect(device.pianoSampler.getActivePlaybackCount()).toBe(0);
  expect(device.system.isKeptAwake).toBe(false);
});

it('keeps a best score through a lower round and a restart, for one child only', async () => {
  const device = await openGames({children: [{name: 'Mai'}, {name: 'Leo'}]});
  await startGame('Find the Key');
  await findKeys(2, device.inputs.screen.pressKey);
  await finishRound();
  await tap('Play again');
  await finishCountdown();
  await findKeys(1, device.inputs.screen.pressKey);
  await finishRound();
  expect(screen.queryByText('New best!')).toBeNull();
  expect(screen.getByText('Best: 2')).toBeTruthy();

  for (const [name, bestScore] of [
    ['Mai', 2],
    ['Leo', 0],
  ]) {
    await restartApp(device);
    await tap(name);
    await tap('Games');
    expect(queryControl(`Find the Key, best score ${bestScore}`)).toBeTruthy();
  }
});
