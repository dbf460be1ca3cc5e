import type {dailyGoal as english} from '../en/dailyGoal';

export const dailyGoal: typeof english = {};
