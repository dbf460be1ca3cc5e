import type {Song} from '../../domain/course';
import {VIETNAMESE_SONGS} from './vietnameseSongs';
import {WORLD_SONGS} from './worldSongs';

export const SONGS: readonly Song[] = [
  ...VIETNAMESE_SONGS,
  ...WORLD_SONGS,
].sort((a, b) => a.id - b.id);
