import type {lesson as english} from '../en/lesson';

export const lesson: typeof english = {};
