import type {Note} from '../music/piece';
import type {Box} from './shapes';

/** The character's head is above the name, or on its left where height is scarce. */
export type LabelArrangement = 'stacked' | 'inline';

export interface LabelStyle {
  readonly arrangement: LabelArrangement;
  /** Character count of the language's longest note name. */
  readonly nameLength: number;
}

/** A note's character and name. x = 0 is the chord's centre, and y = 0 the top of the label row. */
export interface Label {
  readonly note: Note;
  readonly headBox: Box;
  readonly nameBox: Box;
}

export const LABEL_FONT_SIZE = 1.15;
const LABEL_ACCIDENTAL_WIDTH = 0.55;
const HEAD_SIZE = 2;
const NAME_HEIGHT = 1.45;
const NAME_PADDING = 0.2;
const NAME_CHARACTER_WIDTH = LABEL_FONT_SIZE / 2;
/** The head's image has a transparent margin, which the name may cover. */
const HEAD_OVERLAP = 0.3;
const CHORD_LABEL_GAP = 0.05;

export const LABEL_ROW_HEIGHTS: Record<LabelArrangement, number> = {
  stacked: HEAD_SIZE - HEAD_OVERLAP + NAME_HEIGHT,
  inline: HEAD_SIZE,
};

function getNameWidth(nameLength: number, isAltered: boolean): number {
  const textWidth = nameLength * NAME_CHARACTER_WIDTH + 2 * NAME_PADDING;
  return (
    Math.max(textWidth, NAME_HEIGHT) + (isAltered ? LABEL_ACCIDENTAL_WIDTH : 0)
  );
}

export function getLabelWidth(
  {arrangement, nameLength}: LabelStyle,
  isAltered: boolean,
): number {
  const nameWidth = getNameWidth(nameLength, isAltered);
  return arrangement === 'stacked'
    ? Math.max(HEAD_SIZE, nameWidth)
    : HEAD_SIZE - HEAD_OVERLAP / 2 + nameWidth;
}

export function getChordLabelWidth(
  notes: readonly Note[],
  style: LabelStyle,
): number {
  return notes.reduce(
    (width, note) =>
      width + getLabelWidth(style, note.alteration !== 0) + CHORD_LABEL_GAP,
    -CHORD_LABEL_GAP,
  );
}

function createBox(
  left: number,
  top: number,
  width: number,
  height: number,
): Box {
  return {left, top, right: left + width, bottom: top + height};
}

/** Returns the labels of a chord's `notes`, side by side in the order of the keys. */
export function layOutLabels(
  notes: readonly Note[],
  style: LabelStyle,
): Label[] {
  let nextLeft = -getChordLabelWidth(notes, style) / 2;
  return notes.map(note => {
    const left = nextLeft;
    const width = getLabelWidth(style, note.alteration !== 0);
    const nameWidth = getNameWidth(style.nameLength, note.alteration !== 0);
    nextLeft += width + CHORD_LABEL_GAP;
    if (style.arrangement === 'inline') {
      return {
        note,
        headBox: createBox(left, 0, HEAD_SIZE, HEAD_SIZE),
        nameBox: createBox(
          left + width - nameWidth,
          (HEAD_SIZE - NAME_HEIGHT) / 2,
          nameWidth,
          NAME_HEIGHT,
        ),
      };
    }
    return {
      note,
      headBox: createBox(
        left + (width - HEAD_SIZE) / 2,
        0,
        HEAD_SIZE,
        HEAD_SIZE,
      ),
      nameBox: createBox(
        left + (width - nameWidth) / 2,
        HEAD_SIZE - HEAD_OVERLAP,
        nameWidth,
        NAME_HEIGHT,
      ),
    };
  });
}
