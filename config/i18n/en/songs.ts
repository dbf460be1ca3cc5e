export const songs = {
  title: 'Songs',
  more: 'More songs',
  playedCount: '{{passedCount}} of {{songCount}} songs played',
  difficulty: {1: 'easy', 2: 'medium', 3: 'hard'},
};
