import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {MaxFontScaleContext} from '../../components/AppText';
import {useLayout} from '../../components/layout/LayoutContext';
import {SPACING} from '../../config/theme';
import {clamp} from '../../domain/statistics';

/** In design points. */
const MIN_WIDTH_FOR_COLUMNS = 560;
const MIN_TALL_HEIGHT = 480;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** Describes the room inside `ParentScreen`, where large text takes as much of it as a narrow window. */
export function useColumnLayout() {
  const {contentWidth, contentHeight, isPortrait, scale} = useLayout();
  const {fontScale} = useWindowDimensions();
  const maxFontScale = useContext(MaxFontScaleContext);
  const textScale = scale * clamp(fontScale, 1, maxFontScale);
  const isNarrow = contentWidth / textScale < MIN_WIDTH_FOR_COLUMNS;
  return {
    scale,
    /** Multiplier for sizes that hold text. */
    textScale,
    gap: SPACING.md * scale,
    /** Cards take the full width: they must, or there is height to spare. */
    isStacked: isNarrow || isPortrait,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
    isTall: contentHeight / scale >= MIN_TALL_HEIGHT,
  };
}
