import {NAVIGATION_LINES} from './navigation';

export const NARRATION_LINES = {
  ...NAVIGATION_LINES,
};

export type NarrationLineId = keyof typeof NARRATION_LINES;
