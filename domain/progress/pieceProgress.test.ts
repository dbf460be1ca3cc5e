import {
  addBadge,
  applyAttempt,
  countPassed,
  UNPLAYED_PROGRESS,
} from './pieceProgress';

/** Plays one attempt a day, late in the evening, from 4 January 2027. */
function applyAttempts(...starCounts) {
  return starCounts.reduce(
    (progress, starCount, index) =>
      applyAttempt(
        progress,
        {starCount, durationMs: 1234.6},
        new Date(2027, 0, 4 + index, 23, 59),
      ),
    UNPLAYED_PROGRESS,
  );
}

it('raises the best stars', () => {
  expect(applyAttempts(1, 3).bestStars).toBe(3);
});

it('never lowers the best stars', () => {
  expect(applyAttempts(2, 1, 0).bestStars).toBe(2);
});

it('counts every attempt and keeps the time of the latest', () => {
  expect(applyAttempts(0, 3)).toMatchObject({
    attempts: 2,
    lastPlayedAt: new Date(2027, 0, 5, 23, 59).getTime(),
    lastDurationMs: 1235,
  });
});

it('has no first-pass date before a pass', () => {
  expect(applyAttempts(0).firstPassedOn).toBeNull();
});

it('keeps the local date of the first pass', () => {
  expect(applyAttempts(0, 1, 3, 0).firstPassedOn).toBe('2027-01-05');
});

it('counts only the failures since the latest pass', () => {
  expect(applyAttempts(0, 1, 0, 0).failureStreak).toBe(2);
});

it('counts a piece as passed from one star', () => {
  expect(countPassed({1: applyAttempts(1), 2: applyAttempts(0)})).toBe(1);
});

it('adds each badge once', () => {
  const progress = ['rhythm', 'reading', 'rhythm'].reduce(
    addBadge,
    UNPLAYED_PROGRESS,
  );
  expect(progress.badges).toEqual(['rhythm', 'reading']);
});
