import type {Layout} from '../../../components/layout/layout';
import type {Hands} from '../../../domain/music/piece';
import {getPianoPanelHeight} from '../../input/PianoPanel';

/** In window points; a style for an absolutely positioned view. */
export interface Frame {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export interface StageLayout {
  /** Between the corner button and the trailing control. */
  readonly topBar: Frame;
  readonly staff: Frame;
  /** Beside the staff, or under it on an upright tablet. */
  readonly leftColumn: Frame;
  readonly rightColumn: Frame;
  readonly keyboardHeight: number;
  readonly pianoPanelHeight: number;
}

export type StageKind = Hands | 'demo';

/** In design points, except `keyboardRatio`, a share of the content's height. */
const PROPORTIONS = {
  oneHand: {topBarHeight: 52, keyboardRatio: 0.335, rightColumnWidth: 102},
  both: {topBarHeight: 46, keyboardRatio: 0.27, rightColumnWidth: 102},
  demo: {topBarHeight: 66, keyboardRatio: 0.25, rightColumnWidth: 118},
};
const LEFT_COLUMN_WIDTH = {narrow: 96, wide: 112};
const MAX_KEYBOARD_HEIGHT = {landscape: 150, portrait: 220};
const PORTRAIT_STAFF_SHARE = 0.6;
const GAP = 8;

export function calculateStageLayout(
  layout: Layout,
  kind: StageKind,
): StageLayout {
  const {insets, contentWidth, contentHeight, scale, isPortrait, isNarrow} =
    layout;
  const proportions =
    PROPORTIONS[kind === 'left' || kind === 'right' ? 'oneHand' : kind];
  const gap = GAP * scale;
  const maxKeyboardHeight =
    MAX_KEYBOARD_HEIGHT[isPortrait ? 'portrait' : 'landscape'] * scale;
  const keyboardHeight = Math.min(
    contentHeight * proportions.keyboardRatio,
    maxKeyboardHeight,
  );
  const pianoPanelHeight = getPianoPanelHeight(keyboardHeight, layout);

  const leftWidth =
    LEFT_COLUMN_WIDTH[isNarrow && kind !== 'demo' ? 'narrow' : 'wide'] * scale;
  const rightWidth = proportions.rightColumnWidth * scale;
  const middle = {
    left: insets.left + leftWidth + gap,
    width: contentWidth - leftWidth - rightWidth - 2 * gap,
  };
  const topBar = {
    ...middle,
    top: insets.top,
    height: (isPortrait ? PROPORTIONS.demo : proportions).topBarHeight * scale,
  };
  const top = topBar.top + topBar.height;
  const height = layout.height - pianoPanelHeight - gap - top;
  const shared = {topBar, keyboardHeight, pianoPanelHeight};

  if (isPortrait) {
    const staff = {
      left: insets.left,
      top: top + gap,
      width: contentWidth,
      height: height * PORTRAIT_STAFF_SHARE,
    };
    const row = {
      top: staff.top + staff.height + gap,
      height: height - staff.height - 2 * gap,
    };
    return {
      ...shared,
      staff,
      leftColumn: {...row, left: insets.left, width: contentWidth / 3},
      rightColumn: {
        ...row,
        left: insets.left + contentWidth / 3,
        width: (2 * contentWidth) / 3,
      },
    };
  }
  return {
    ...shared,
    staff: {...middle, top, height},
    leftColumn: {left: insets.left, top, width: leftWidth, height},
    rightColumn: {
      left: insets.left + contentWidth - rightWidth,
      top,
      width: rightWidth,
      height,
    },
  };
}

/** A character's picture has a clear margin, so it may be wider than its column. */
export function getCharacterSize(column: Frame): number {
  return Math.min(column.width * 1.35, column.height * 0.9);
}
