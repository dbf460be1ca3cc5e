import type {goal as english} from '../en/goal';

export const goal: typeof english = {};
