import type {NarrationLines} from './narrationLine';

export const LESSON_LINES = {} as const satisfies NarrationLines;
