import {useWindowDimensions} from 'react-native';
import {useLayout} from '../../../components/layout/LayoutContext';

const MIN_TALL_HEIGHT = 700;
const MIN_TWO_COLUMN_WIDTH = 620;
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function usePlanLayout() {
  const {contentWidth, height, isPortrait, scale} = useLayout();
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  const isTall = height >= MIN_TALL_HEIGHT;
  const hasTwoColumns =
    !isPortrait && !hasLargeText && contentWidth >= MIN_TWO_COLUMN_WIDTH;
  return {
    scale,
    isTall,
    hasTwoColumns,
    hasOfferRows: hasLargeText || (isTall && hasTwoColumns),
  };
}
