import type {NarrationLines} from './narrationLine';

export const GAME_LINES = {} as const satisfies NarrationLines;
