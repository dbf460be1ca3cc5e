import {getItemAt} from '../getItemAt';
import type {FittedScore} from './fitScore';
import {COLUMN_PADDING, type Column} from './layOutMeasure';

/** How a score moves under its playhead. All x values are in staff spaces. */
export interface ScrollTrack {
  /** The playhead's fixed distance from the start of the staff lines. */
  readonly playheadX: number;
  /** Ascending beats, and the layout's x that is under the playhead at each. The last note stays there. */
  readonly beats: readonly number[];
  readonly xs: readonly number[];
  /** The columns that the child plays: those with notes on a labelled staff. */
  readonly stepColumns: readonly Column[];
}

/** The share of the scrolling area that lies left of the playhead and shows played notes. */
const PLAYED_AREA_RATIO = 0.24;
/** The longest count-in that scrolls. Before it, the notes wait. */
const LEAD_IN_BEATS = 4;

export function createScrollTrack({
  layout,
  lineLength,
}: FittedScore): ScrollTrack {
  const {headerWidth, beatWidth, measures} = layout;
  const columns = measures.flatMap(measure => measure.columns);
  const xs = columns.map(column => column.x);
  const widestLeft = Math.max(...columns.map(column => column.leftWidth));
  const playedWidth = (lineLength - headerWidth) * PLAYED_AREA_RATIO;
  return {
    playheadX: headerWidth + Math.max(playedWidth, widestLeft + COLUMN_PADDING),
    beats: [-LEAD_IN_BEATS, ...columns.map(column => column.beat)],
    xs: [getItemAt(xs, 0) - LEAD_IN_BEATS * beatWidth, ...xs],
    stepColumns: columns.filter(({chords}) =>
      chords.some(({staff}) => staff.labelRow),
    ),
  };
}

/**
 * Returns the inclusive range of the measures that can be in view while `currentBeat` is the
 * current step: the playhead is then between the step before it and the step after it.
 */
export function getVisibleMeasureRange(
  {layout, lineLength}: FittedScore,
  {playheadX, stepColumns}: ScrollTrack,
  currentBeat: number,
): {firstIndex: number; lastIndex: number} {
  const earlierCount = stepColumns.filter(
    ({beat}) => beat < currentBeat,
  ).length;
  const previousX = stepColumns[earlierCount - 1]?.x ?? 0;
  const nextX =
    stepColumns.find(({beat}) => beat > currentBeat)?.x ?? layout.width;
  const left = previousX - (playheadX - layout.headerWidth);
  const right = nextX + (lineLength - playheadX);
  return {
    firstIndex: layout.measures.findIndex(measure => measure.right > left),
    lastIndex:
      layout.measures.filter(measure => measure.left < right).length - 1,
  };
}
