import type {Layout} from '../../components/layout/layout';
import {CHARACTER_KEYS} from '../../domain/characters';

/** In design points: the card's text and totals, and the row of buttons. */
const PANEL_FIXED_HEIGHT = 254;
const MAX_STICKER_SIZE = 84;
/** A character's picture has empty margins, so neighbours can overlap. */
const CAST_OVERLAP_RATIO = 1.25;
const MAX_CAST_HEIGHT_FRACTION = 0.3;

export function calculateLandCompleteLayout(
  {contentWidth, contentHeight, scale, isPortrait}: Layout,
  isCourseComplete: boolean,
) {
  const castPitch = contentWidth / CHARACTER_KEYS.length;
  const castSize = Math.min(
    castPitch * CAST_OVERLAP_RATIO,
    contentHeight * MAX_CAST_HEIGHT_FRACTION,
  );
  const mainHeight = contentHeight - (isCourseComplete ? castSize : 0);
  const awardSize = isPortrait
    ? Math.min(contentWidth * 0.8, mainHeight * 0.44)
    : Math.min(contentWidth * 0.46, mainHeight * 0.9);
  const panelHeight = mainHeight - (isPortrait ? awardSize : 0);
  const stickerSize = Math.min(
    (panelHeight - PANEL_FIXED_HEIGHT * scale) / 2,
    MAX_STICKER_SIZE * scale,
  );
  return {awardSize, castSize, castPitch, stickerSize: Math.floor(stickerSize)};
}
