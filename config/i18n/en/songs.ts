export const songs = {
  title: 'Songs',
  more: 'More songs',
  playedCount: '{{passedCount}} of {{songCount}} songs played',
  difficulty: {easy: 'easy', medium: 'medium', hard: 'hard'},
};
