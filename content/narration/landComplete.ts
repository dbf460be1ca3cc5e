import type {NarrationLines} from './narrationLine';

export const LAND_COMPLETE_LINES = {} as const satisfies NarrationLines;
