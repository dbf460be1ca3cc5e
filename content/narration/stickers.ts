import type {NarrationLines} from './narrationLine';

export const STICKER_LINES = {} as const satisfies NarrationLines;
