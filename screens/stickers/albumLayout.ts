import type {Layout} from '../../components/layout/layout';
import {SPACING} from '../../config/theme';

/** In design points, as are the two below. */
export const TAB_BAR_HEIGHT = 66;
export const COVER_BORDER = 8;
export const PAPER_PADDING = 22;
/** The inside cover's share of the album's width, or of its height on an upright tablet. */
const INSIDE_COVER_FRACTION = 0.25;

interface AlbumLayout {
  readonly height: number;
  /** The inside cover's width, or its height on an upright tablet. */
  readonly insideCoverLength: number;
  readonly slotWidth: number;
  readonly slotHeight: number;
}

export function calculateAlbumLayout({
  contentWidth,
  contentHeight,
  scale,
  isPortrait,
}: Layout): AlbumLayout {
  const height = contentHeight - TAB_BAR_HEIGHT * scale;
  const innerWidth = contentWidth - 2 * COVER_BORDER * scale;
  const innerHeight = height - 2 * COVER_BORDER * scale;
  const insideCoverLength =
    (isPortrait ? innerHeight : innerWidth) * INSIDE_COVER_FRACTION;
  const boundLength = insideCoverLength + PAPER_PADDING * scale;
  const margin = 2 * SPACING.xs * scale;
  const grid = isPortrait
    ? {
        width: innerWidth,
        height: innerHeight - boundLength,
        columnCount: 3,
        rowCount: 3,
      }
    : {
        width: innerWidth - boundLength,
        height: innerHeight,
        columnCount: 4,
        rowCount: 2,
      };
  return {
    height,
    insideCoverLength,
    slotWidth: Math.floor((grid.width - margin) / grid.columnCount),
    slotHeight: Math.floor((grid.height - margin) / grid.rowCount),
  };
}
