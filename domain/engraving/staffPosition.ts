import type {Hand} from '../music/piece';
import {getDiatonicIndex, type Pitch} from '../music/pitch';

/** A staff's y runs from 0 on its top line to this value on its bottom line. */
export const STAFF_HEIGHT = 4;
export const MIDDLE_LINE_Y = STAFF_HEIGHT / 2;

/** F5 in the treble clef and A3 in the bass clef. */
const TOP_LINE_DIATONIC_INDEX: Record<Hand, number> = {right: 45, left: 33};

/** Returns a pitch's y on the hand's staff: B flat 4 in the right hand gives 2, the middle line. */
export function getStaffY(pitch: Pitch, hand: Hand): number {
  return (TOP_LINE_DIATONIC_INDEX[hand] - getDiatonicIndex(pitch)) / 2;
}
