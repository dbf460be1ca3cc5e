import type {Note, Piece} from '../music/piece';
import {BOTH_HANDS, layOutScore, type ScoreLayout} from './layOutScore';
import {getShapeBox, type Point} from './shapes';

/** In points. */
export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A layout with its scale and position in a view. */
export interface FittedScore {
  readonly layout: ScoreLayout;
  /** Points per staff space. */
  readonly staffSpace: number;
  /** The layout's origin in the view, in points. */
  readonly origin: Point;
  /** The visible length of the staff lines, in staff spaces. */
  readonly lineLength: number;
}

export interface StaticScoreOptions extends Size {
  readonly showsNoteNames: boolean;
  readonly showsTimeSignature: boolean;
  readonly nameLength: number;
}

/** Margins are in staff spaces. The bottom one holds the playhead's outline. */
const SIDE_MARGIN = 0.6;
const TOP_MARGIN = 0.1;
const BOTTOM_MARGIN = 0.55;
/** A tall card does not enlarge the notes past the point where fewer beats than this fit. */
const MINIMUM_VISIBLE_BEATS = 5.5;
const MINIMUM_STRETCH = 0.75;
const MAXIMUM_STRETCH = 2;
/** Layouts converge on the available width, because only the duration-based distances stretch. */
const STRETCH_PASS_COUNT = 4;

/** Returns the largest scale at which the layout's height and `lineLength` fit in `size`. */
function getStaffSpace(
  layout: ScoreLayout,
  size: Size,
  lineLength: number,
): number {
  return Math.min(
    size.height / (layout.height + TOP_MARGIN + BOTTOM_MARGIN),
    size.width / (layout.braceWidth + lineLength + 2 * SIDE_MARGIN),
  );
}

function getAvailableLength(
  layout: ScoreLayout,
  size: Size,
  staffSpace: number,
): number {
  return size.width / staffSpace - layout.braceWidth - 2 * SIDE_MARGIN;
}

function centerScore(
  layout: ScoreLayout,
  size: Size,
  staffSpace: number,
  lineLength: number,
): FittedScore {
  const origin = {
    x: (size.width - (lineLength - layout.braceWidth) * staffSpace) / 2,
    y:
      (size.height -
        (layout.height + BOTTOM_MARGIN - TOP_MARGIN) * staffSpace) /
      2,
  };
  return {layout, staffSpace, origin, lineLength};
}

/** Fits the layout's height in `size`, for a staff whose notes scroll. */
export function fitScrollingScore(
  layout: ScoreLayout,
  size: Size,
): FittedScore {
  const minimumLength =
    layout.headerWidth + MINIMUM_VISIBLE_BEATS * layout.beatWidth;
  const staffSpace = getStaffSpace(layout, size, minimumLength);
  return centerScore(
    layout,
    size,
    staffSpace,
    getAvailableLength(layout, size, staffSpace),
  );
}

/** Fits the whole piece in the box, and spreads its notes over the spare width. */
export function fitStaticScore(
  piece: Piece,
  options: StaticScoreOptions,
): FittedScore {
  const scoreOptions = {
    ...options,
    labelledHands: options.showsNoteNames ? BOTH_HANDS : [],
  };
  let stretch = MINIMUM_STRETCH;
  let layout = layOutScore(piece, {...scoreOptions, stretch});
  const staffSpace = getStaffSpace(layout, options, layout.width);
  const availableLength = getAvailableLength(layout, options, staffSpace);
  if (layout.measures.length === 0) {
    return centerScore(layout, options, staffSpace, availableLength);
  }
  for (let pass = 0; pass < STRETCH_PASS_COUNT; pass++) {
    const ratio =
      (availableLength - layout.headerWidth) /
      (layout.width - layout.headerWidth);
    stretch = Math.min(stretch * ratio, MAXIMUM_STRETCH);
    layout = layOutScore(piece, {...scoreOptions, stretch});
  }
  return centerScore(layout, options, staffSpace, layout.width);
}

/** Returns the centre of a note's head in the view, in points. `note` is an item of the piece's `notes`. */
export function getNotePosition(
  {layout, staffSpace, origin}: FittedScore,
  note: Note,
): Point {
  for (const column of layout.measures.flatMap(measure => measure.columns)) {
    for (const {chord, staff} of column.chords) {
      const notehead = chord.noteheads.find(head => head.note === note);
      if (notehead) {
        const {left, right} = getShapeBox(notehead);
        return {
          x: origin.x + (column.x + (left + right) / 2) * staffSpace,
          y: origin.y + (staff.top + notehead.y) * staffSpace,
        };
      }
    }
  }
  throw new RangeError(
    `note ${note.midi} at beat ${note.startBeat} is not in the score`,
  );
}
