import {act, fireEvent} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {
  BEAT_MS,
  FEEDBACK_MS,
  getTurnTimeMs,
  PHASE_START_BEATS,
} from '../../domain/games/tapAlong';
import {advanceTime, applyEvent, queryControl, tap} from '../../test/appDriver';
import {
  expectScore,
  finishRound,
  openGames,
  startGame,
} from '../../test/gameDriver';

jest.useFakeTimers();

/** Plays one turn from its start: repeats the drum sounds that the app scheduled, `delayMs` late. */
async function echoRhythm(device, playTap, delayMs) {
  const tapTimesMs = device.pianoSampler.sequences
    .at(-1)
    .filter(sound => sound.percussion === 'drum')
    .map(
      sound => sound.startMs + PHASE_START_BEATS.tapping * BEAT_MS + delayMs,
    );
  let nowMs = 0;
  for (const tapMs of tapTimesMs) {
    await advanceTime(tapMs - nowMs);
    await act(async () => playTap());
    nowMs = tapMs;
  }
  await advanceTime(getTurnTimeMs(PHASE_START_BEATS.judged) - nowMs);
  await advanceTime(FEEDBACK_MS);
  return tapTimesMs.length + 2;
}

it('gives full points for six turns on the drum, 300 ms late', async () => {
  const device = await openGames();
  await startGame('Tap Along');
  let fullScore = 0;
  for (let turnIndex = 0; turnIndex < 6; turnIndex += 1) {
    fullScore += await echoRhythm(
      device,
      () => getByGestureTestId('drum').config.onTouchesDown({}),
      300,
    );
  }
  expect(device.narration.spokenLineIds.at(-1)).toBe('gameTimeUp');
  await finishRound();
  expectScore(fullScore);
});

it('ends after the turn in progress, however often it is replayed', async () => {
  const {narration} = await openGames();
  await startGame('Tap Along');
  for (let replayIndex = 0; replayIndex < 15; replayIndex += 1) {
    await advanceTime(4650);
    await tap('Hear it again');
  }
  expect(narration.spokenLineIds).toContain('gameTimeUp');
});

it('takes any key of a piano', async () => {
  const device = await openGames();
  await applyEvent(() => device.piano.connect());
  await startGame('Tap Along');
  expectScore(await echoRhythm(device, () => device.piano.playNote(43), 0));
});

it('plays the same rhythm again after a pause', async () => {
  const device = await openGames();
  await startGame('Tap Along');
  await advanceTime(6000);
  await tap('Pause');
  await act(async () => fireEvent.press(queryControl('Keep playing')));
  const {sequences} = device.pianoSampler;
  expect(sequences.at(-1)).toEqual(sequences.at(-2));
  expectScore(
    await echoRhythm(device, () => device.inputs.screen.pressKey(60), 0),
  );
});
