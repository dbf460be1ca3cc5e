import {SONGS} from '../songs';
import type {NarrationLines} from './narrationLine';
import {createTitleLines} from './titleLines';

const TITLE_LINES = createTitleLines('songTitle', SONGS);

export const getSongTitleLineId = TITLE_LINES.getLineId;

export const SONG_LINES = {
  ...TITLE_LINES.lines,
  songsPick: {
    en: 'Tap a picture to pick a song. Slide up to see more!',
    vi: 'Con chạm vào một bức tranh để chọn bài hát. Vuốt lên để xem thêm nhé!',
  },
} as const satisfies NarrationLines;
