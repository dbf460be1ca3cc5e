import type {landComplete as english} from '../en/landComplete';

export const landComplete: typeof english = {};
