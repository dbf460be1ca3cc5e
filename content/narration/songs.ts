import type {NarrationLines} from './narrationLine';

export const SONG_LINES = {} as const satisfies NarrationLines;
