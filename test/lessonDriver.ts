import {screen} from '@testing-library/react-native';
import {getLand, getLesson, getSong} from '../content';
import {createFakeBilling} from '../dev/billing.fake';
import {getLandId} from '../domain/progress/access';
import {launchAsChild, queryControl, tap} from './appDriver';
import type {TestDeviceOptions} from './testDevice';

// The labels are the English ones.

export async function tapThroughTheory() {
  while (queryControl('Next picture')) {
    await tap('Next picture');
  }
}

/** From the land map or the lesson's stage list, opens the lesson and stops at its demo. */
export async function openLessonDemo(lessonId: number) {
  const landLabel = new RegExp(
    `^${getLand(getLandId(lessonId)).title.en}(, complete)?$`,
  );
  if (queryControl(landLabel)) {
    await tap(landLabel);
  }
  await tap(getLessonLabel(lessonId));
  await tapThroughTheory();
}

/** From a demo, goes on to Play, skipping the hunt for the first key on a real piano. */
export async function startPlaying(buttonLabel = 'My turn') {
  await tap(buttonLabel);
  if (queryControl('Skip')) {
    await tap('Skip');
  }
}

/** From the land map or the lesson's stage list, goes all the way to Play. */
export async function openLesson(lessonId: number) {
  await openLessonDemo(lessonId);
  await startPlaying();
}

/** From the list of songs, opens a song and stops at its demo. */
export async function openSongDemo(songId: number) {
  await tap(new RegExp(`^${getSong(songId).title.en.replace('?', '\\?')}`));
}

/** Matches the lesson's tile, whatever its state. */
export function getLessonLabel(lessonId: number): RegExp {
  return new RegExp(`^Lesson ${getLesson(lessonId).id}:`);
}

/** Launches with a child who has a plan and by default has just reached the lesson, and stops at its demo. */
export async function launchAtDemo(
  lessonId: number,
  passedLessonCount = lessonId - 1,
  options: TestDeviceOptions = {},
) {
  const device = await launchAsChild({
    children: [{name: 'Mai', passedLessonCount}],
    billing: createFakeBilling('yearly'),
    ...options,
  });
  await openLessonDemo(lessonId);
  return device;
}

/** Returns the labels of the keys that are lit, such as "C 4". */
export function listLitKeys(): string[] {
  return screen
    .queryAllByRole('button', {selected: true})
    .map(key => key.props.accessibilityLabel ?? key.props['aria-label']);
}

/** Returns the count of steps that Play shows as done. */
export function getPlayedStepCount(): number {
  return screen.getByRole('progressbar', {name: 'Progress'}).props[
    'aria-valuenow'
  ];
}
