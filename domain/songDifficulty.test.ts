import {getSongDifficulty} from './songDifficulty';

it.each([
  [7, 'easy'],
  [8, 'medium'],
  [14, 'medium'],
  [15, 'hard'],
])('rates a melody of stage %d as %s', (melodyStageId, expectedDifficulty) => {
  expect(getSongDifficulty({melodyStageId})).toBe(expectedDifficulty);
});
