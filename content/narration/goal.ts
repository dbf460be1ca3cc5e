import type {NarrationLines} from './narrationLine';

export const GOAL_LINES = {} as const satisfies NarrationLines;
