import {HEADER_HEIGHT} from '../../components/Header';
import type {Layout} from '../../components/layout/layout';
import {SPACING} from '../../config/theme';

const COVER_ASPECT_RATIO = 4 / 3;
/** In design points: the stars, title and origin under a cover, with the tile's edge. */
const CAPTION_HEIGHT = 84;
/** The part of a row that the screen's bottom edge leaves visible, to show that the grid goes on. */
const PARTIAL_ROW_FRACTION = 0.45;

interface SongGridLayout {
  readonly columnCount: number;
  readonly gap: number;
  readonly tileWidth: number;
  readonly tileHeight: number;
  /** The rows on screen before any scrolling, the partial one included. */
  readonly visibleRowCount: number;
}

function getColumnCount(isPortrait: boolean, scale: number): number {
  if (isPortrait) {
    return 3;
  }
  const isTablet = scale > 1;
  return isTablet ? 5 : 4;
}

export function calculateSongGridLayout({
  height,
  insets,
  contentWidth,
  scale,
  isPortrait,
}: Layout): SongGridLayout {
  const columnCount = getColumnCount(isPortrait, scale);
  const gap = SPACING.md * scale;
  const tileWidth = (contentWidth - gap * (columnCount - 1)) / columnCount;
  const viewportHeight = height - insets.top - HEADER_HEIGHT * scale - gap;
  const naturalRowHeight =
    tileWidth / COVER_ASPECT_RATIO + CAPTION_HEIGHT * scale + gap;
  const wholeRowCount = Math.max(
    1,
    Math.round(viewportHeight / naturalRowHeight - PARTIAL_ROW_FRACTION),
  );
  return {
    columnCount,
    gap,
    tileWidth,
    tileHeight: viewportHeight / (wholeRowCount + PARTIAL_ROW_FRACTION) - gap,
    visibleRowCount: wholeRowCount + 1,
  };
}
