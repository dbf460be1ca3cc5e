import type {parentsHome as english} from '../en/parentsHome';

export const parentsHome: typeof english = {};
