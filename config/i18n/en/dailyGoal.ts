export const dailyGoal = {
  minus: 'Fewer minutes for {{name}}',
  plus: 'More minutes for {{name}}',
  today: 'Today: {{minutes}} min',
  todayReached: 'Today: {{minutes}} min, goal met',
  advice:
    'A little every day works best: 5 to 10 minutes is plenty at age five. Only time spent playing counts, and meeting the goal starts a celebration.',
};
