import {screen} from '@testing-library/react-native';
import {CHARACTER_KEYS} from '../domain/characters';
import {getItemAt} from '../domain/getItemAt';
import {getCharacterMidi} from '../domain/music/pitch';
import {DOUBLE_TAP_WINDOW_MS} from '../screens/navigation/DoubleTapGuard';
import {COUNTDOWN_DURATION_MS} from '../screens/games/round/roundOverlays';
import {
  advanceTime,
  applyEvent,
  launchAsChild,
  queryControl,
  tap,
} from './appDriver';
import type {TestDeviceOptions} from './testDevice';

const NOTE_LETTERS = 'CDEFGAB';
const POLL_INTERVAL_MS = 2000;
const MAX_POLL_COUNT = 50;
const NEXT_CALL_DELAY_MS = 1200;

/** From the games' list, through the explanation if it shows, to the moment that the round starts. */
export async function startGame(name: string) {
  await tap(new RegExp(`^${name}`));
  if (queryControl('Start')) {
    await tap('Start');
  }
  await finishCountdown();
}

/** Call it after the tap that started the countdown. */
export async function finishCountdown() {
  await advanceTime(COUNTDOWN_DURATION_MS - DOUBLE_TAP_WINDOW_MS);
}

/** Waits for the screen that follows the round. */
export async function finishRound() {
  for (let pollCount = 0; queryControl('Pause'); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`The round has not ended after ${pollCount} polls`);
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

/** Returns the key that Find the Key is calling. */
export function getCalledKey(): number {
  const label = String(
    screen.getByLabelText(/^Find [A-G]$/).props['aria-label'],
  );
  return getCharacterMidi(
    getItemAt(CHARACTER_KEYS, NOTE_LETTERS.indexOf(label.slice(-1))),
  );
}

export async function openGames(options?: TestDeviceOptions) {
  const device = await launchAsChild(options);
  await tap('Games');
  return device;
}

/** Answers `keyCount` calls of Find the Key correctly. */
export async function findKeys(
  keyCount: number,
  playNote: (midi: number) => void,
) {
  for (let index = 0; index < keyCount; index += 1) {
    const midi = getCalledKey();
    await applyEvent(() => playNote(midi));
    await advanceTime(NEXT_CALL_DELAY_MS);
  }
}

export function expectScore(score: number) {
  expect(screen.getByLabelText(`Score: ${score}`)).toBeTruthy();
}
