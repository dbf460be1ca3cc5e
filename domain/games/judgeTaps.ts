/** Just under half the shortest gap between onsets, so that a tap matches one onset at most. */
const HIT_WINDOW_MS = 150;
/** Covers Bluetooth output, microphone input and the child's own lead or lag. */
const DELAY_SEARCH_MS = {minimum: -100, maximum: 450, step: 10};
const SURPLUS_TAP_PENALTY = 2;
const PERFECT_BONUS = 2;

export interface TapJudgement {
  /** For each onset, whether a tap matched it. */
  readonly hits: readonly boolean[];
  readonly points: number;
}

function countHits(hits: readonly boolean[]): number {
  return hits.filter(Boolean).length;
}

/** Returns the hits at the constant delay that gives the most. */
function findBestHits(
  onsetsMs: readonly number[],
  tapTimesMs: readonly number[],
): boolean[] {
  const {minimum, maximum, step} = DELAY_SEARCH_MS;
  let bestHits = onsetsMs.map(() => false);
  for (let delayMs = minimum; delayMs <= maximum; delayMs += step) {
    const hits = onsetsMs.map(onsetMs =>
      tapTimesMs.some(
        tapMs => Math.abs(tapMs - delayMs - onsetMs) <= HIT_WINDOW_MS,
      ),
    );
    if (countHits(hits) > countHits(bestHits)) {
      bestHits = hits;
    }
  }
  return bestHits;
}

/** Onsets [0, 625, 1250] with taps [300, 925, 1550] give 3 hits and 5 points. */
export function judgeTaps(
  onsetsMs: readonly number[],
  tapTimesMs: readonly number[],
): TapJudgement {
  const hits = findBestHits(onsetsMs, tapTimesMs);
  const hitCount = countHits(hits);
  const surplusCount = Math.max(0, tapTimesMs.length - onsetsMs.length);
  const isPerfect = hitCount === onsetsMs.length && surplusCount === 0;
  const points = isPerfect
    ? hitCount + PERFECT_BONUS
    : Math.max(0, hitCount - surplusCount * SURPLUS_TAP_PENALTY);
  return {hits, points};
}
