export const goal = {
  title: 'Goal reached!',
  minutes: '{{minutes}} minutes today',
};
