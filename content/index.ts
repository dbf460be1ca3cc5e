import type {Land, Lesson, Song, Stage} from '../domain/course';
import {LANDS} from './lands';
import {LESSONS} from './lessons';
import {SONGS} from './songs';
import {STAGES} from './stages';

export {LANDS, LESSONS, SONGS, STAGES};
export {STICKERS} from './stickers';

/** Every content array is ordered by id, from 1 and without gaps. */
function getById<Item>(items: readonly Item[], id: number, kind: string): Item {
  const item = items[id - 1];
  if (item === undefined) {
    throw new RangeError(`${kind} id ${id} is outside 1..${items.length}`);
  }
  return item;
}

export function getLand(id: number): Land {
  return getById(LANDS, id, 'land');
}

export function getStage(id: number): Stage {
  return getById(STAGES, id, 'stage');
}

export function getLesson(id: number): Lesson {
  return getById(LESSONS, id, 'lesson');
}

export function getSong(id: number): Song {
  return getById(SONGS, id, 'song');
}
