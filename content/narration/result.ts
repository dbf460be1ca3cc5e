import type {NarrationLines} from './narrationLine';

export const RESULT_LINES = {} as const satisfies NarrationLines;
