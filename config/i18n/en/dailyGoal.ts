export const dailyGoal = {};
