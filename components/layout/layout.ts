import type {EdgeInsets} from 'react-native-safe-area-context';

const SMALLEST_PHONE_WIDTH = 667;
/** The window at which a tablet starts to enlarge everything. */
const UNSCALED_WINDOW = {width: 700, height: 430};
const NARROW_CONTENT_WIDTH = 720;
const MAX_SCALE = 1.5;
const MARGINS = {phone: 12, tablet: 16, bottom: 8};

export interface Layout {
  readonly width: number;
  readonly height: number;
  /** The safe-area insets, raised to the minimum margins. */
  readonly insets: EdgeInsets;
  readonly contentWidth: number;
  readonly contentHeight: number;
  /** Multiplier for sizes in design points: 1 on phones, more on tablets, less in narrow windows. */
  readonly scale: number;
  readonly isPortrait: boolean;
  /** Whether the content is as tight, for its scale, as on the smallest phones. */
  readonly isNarrow: boolean;
}

function calculateScale(width: number, height: number): number {
  if (width < SMALLEST_PHONE_WIDTH) {
    return Math.min(1, width / 640);
  }
  const fittingScale = Math.min(
    width / UNSCALED_WINDOW.width,
    height / UNSCALED_WINDOW.height,
    MAX_SCALE,
  );
  return Math.max(1, fittingScale);
}

export function calculateLayout(
  width: number,
  height: number,
  safeArea: EdgeInsets,
): Layout {
  const scale = calculateScale(width, height);
  const sideMargin = (scale > 1 ? MARGINS.tablet : MARGINS.phone) * scale;
  const insets = {
    top: safeArea.top,
    left: Math.max(safeArea.left, sideMargin),
    right: Math.max(safeArea.right, sideMargin),
    bottom: Math.max(safeArea.bottom, MARGINS.bottom),
  };
  const contentWidth = width - insets.left - insets.right;
  return {
    width,
    height,
    insets,
    contentWidth,
    contentHeight: height - insets.top - insets.bottom,
    scale,
    isPortrait: height > width,
    isNarrow: contentWidth < NARROW_CONTENT_WIDTH * scale,
  };
}
