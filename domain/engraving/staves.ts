import type {Hand} from '../music/piece';
import type {Chord} from './engraveChord';
import {LABEL_ROW_HEIGHTS, type LabelStyle} from './labels';
import {createClef} from './signatures';
import {getShapeBox, uniteBoxes, type LineShape} from './shapes';
import {STAFF_HEIGHT} from './staffPosition';

export interface LabelRow extends LabelStyle {
  readonly top: number;
  readonly height: number;
}

export interface StaffLayout {
  readonly hand: Hand;
  /** The y of the top line. */
  readonly top: number;
  readonly labelRow?: LabelRow;
}

/** One hand's music over the whole piece. */
export interface StaffContent {
  readonly hand: Hand;
  readonly chords: readonly Chord[];
  readonly labelStyle?: LabelStyle;
}

const VERTICAL_GAP = 0.2;
/** From the highest notehead's centre upwards, for the playhead's pointer. */
const POINTER_CLEARANCE = 1.2;
/** Keeps the right hand's labels from reading as the bass staff's. */
const LOWER_STAFF_CLEARANCE = 0.45;
const MINIMUM_STAFF_DISTANCE = 3;
const STAFF_LINE_THICKNESS = 0.1;
const STAFF_LINE_YS = [0, 1, 2, 3, 4];

/** Stacks the staves and their label rows from y = 0, as tightly as the piece's range allows. */
export function stackStaves(contents: readonly StaffContent[]): {
  staves: StaffLayout[];
  height: number;
} {
  let height = 0;
  let minimumTop = 0;
  const staves = contents.map(
    ({hand, chords, labelStyle}, index): StaffLayout => {
      const clefBox = getShapeBox(createClef(hand, 0));
      const notesBox = uniteBoxes(chords.map(chord => chord.box));
      const highestNoteY = Math.min(
        ...chords.flatMap(chord => chord.noteheads.map(head => head.y)),
      );
      const clearanceTop =
        index === 0
          ? highestNoteY - POINTER_CLEARANCE
          : Math.min(notesBox.top, 0) - LOWER_STAFF_CLEARANCE;
      const overhang = -Math.min(notesBox.top, clefBox.top, clearanceTop);
      const top = Math.max(height + VERTICAL_GAP + overhang, minimumTop);
      const notesBottom =
        top + Math.max(notesBox.bottom, STAFF_HEIGHT) + VERTICAL_GAP;
      const labelRow = labelStyle && {
        ...labelStyle,
        top: notesBottom,
        height: LABEL_ROW_HEIGHTS[labelStyle.arrangement],
      };
      height = Math.max(
        notesBottom + (labelRow?.height ?? 0),
        top + clefBox.bottom,
      );
      minimumTop = top + STAFF_HEIGHT + MINIMUM_STAFF_DISTANCE;
      return {hand, top, labelRow};
    },
  );
  return {staves, height};
}

export function listStaffLines(
  staves: readonly StaffLayout[],
  right: number,
): LineShape[] {
  return staves.flatMap(({top}) =>
    STAFF_LINE_YS.map(y => ({
      kind: 'staffLine',
      left: 0,
      top: top + y - STAFF_LINE_THICKNESS / 2,
      right,
      bottom: top + y + STAFF_LINE_THICKNESS / 2,
    })),
  );
}

/** Returns a bar line through all `staves` that ends at `right`. */
export function createBarLine(
  staves: readonly StaffLayout[],
  right: number,
  thickness = 0.14,
): LineShape {
  const tops = staves.map(staff => staff.top);
  return {
    kind: 'barLine',
    left: right - thickness,
    top: Math.min(...tops) - STAFF_LINE_THICKNESS / 2,
    right,
    bottom: Math.max(...tops) + STAFF_HEIGHT + STAFF_LINE_THICKNESS / 2,
  };
}
