import {getLand, getLesson, getSong} from '../content';
import {getLandId} from '../domain/progress/access';
import {queryControl, tap} from './appDriver';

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
