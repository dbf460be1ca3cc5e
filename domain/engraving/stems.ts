import {MIDDLE_LINE_Y} from './staffPosition';

/** The sign of y along the stem: -1 is up and 1 is down. */
export type StemDirection = -1 | 1;

export interface Stem {
  readonly direction: StemDirection;
  readonly tipY: number;
}

export const STEM_THICKNESS = 0.13;
const STEM_LENGTH = 3.5;
const MINIMUM_STEM_LENGTH = 2.5;
const BEAMED_STEM_LENGTH = 3.25;
/** A plain stem is shortened where it would end more than one space outside the staff. */
const MAXIMUM_TIP_DISTANCE = MIDDLE_LINE_Y + 1;
const MAXIMUM_BEAM_RISE = 0.5;

/** The notehead farthest from the middle line decides; a tie points down. */
function getStemDirection(noteYs: readonly number[]): StemDirection {
  const centerY = (Math.min(...noteYs) + Math.max(...noteYs)) / 2;
  return centerY > MIDDLE_LINE_Y ? -1 : 1;
}

/** Returns how far the notehead nearest to the tip lies past the middle line, along the stem. */
function getHeadDistance(
  noteYs: readonly number[],
  direction: StemDirection,
): number {
  return Math.max(...noteYs.map(y => (y - MIDDLE_LINE_Y) * direction));
}

/** Every stem reaches at least the middle line. */
function createStem(direction: StemDirection, tipDistance: number): Stem {
  return {
    direction,
    tipY: MIDDLE_LINE_Y + Math.max(tipDistance, 0) * direction,
  };
}

/** Returns the stem of an unbeamed chord whose noteheads are at `noteYs`. */
export function getStem(noteYs: readonly number[], hasFlag: boolean): Stem {
  const direction = getStemDirection(noteYs);
  const headDistance = getHeadDistance(noteYs, direction);
  const shortenedDistance = Math.max(
    headDistance + MINIMUM_STEM_LENGTH,
    MAXIMUM_TIP_DISTANCE,
  );
  const limit = hasFlag ? Infinity : shortenedDistance;
  return createStem(direction, Math.min(headDistance + STEM_LENGTH, limit));
}

/** Returns the stem of a chord that shares a beam with the chord at `partnerYs`. */
export function getBeamedStem(
  noteYs: readonly number[],
  partnerYs: readonly number[],
): Stem {
  const direction = getStemDirection([...noteYs, ...partnerYs]);
  const headDistance = Math.max(
    getHeadDistance(noteYs, direction),
    getHeadDistance(partnerYs, direction) - MAXIMUM_BEAM_RISE,
  );
  return createStem(direction, headDistance + BEAMED_STEM_LENGTH);
}
