import type {ViewStyle} from 'react-native';
import {COLORS, RADII, type Palette} from '../../config/theme';
import type {KeyRectangle} from '../../domain/music/keyboardGeometry';

interface KeyColors {
  readonly face: string;
  readonly edge: string;
}

const WHITE_KEY_GAP = 3;
/** The front edge's share of the key's height. A pressed key shows less of it. */
const EDGE_RATIOS = {white: 0.05, black: 0.13, pressed: 0.02};
const BLACK_KEY_BEVEL_RATIO = 0.07;
const WHITE_KEY_COLORS = {face: COLORS.white, edge: COLORS.disabledEdge};
const BLACK_KEY_COLORS = {face: '#3F4460', edge: '#1F2435'};
const BLACK_KEY_SHADOW = '1px 2px 0px #0000001F';
/** The accent strip's shadow on the white keys. */
const WHITE_KEY_SHADOW = 'inset 0px 8px 0px #0000001A';

function getShapeStyle(
  {isBlack, left, width, height}: KeyRectangle,
  isPressed: boolean,
  {face, edge}: KeyColors,
): ViewStyle {
  const gap = isBlack ? 0 : Math.min(WHITE_KEY_GAP, width * 0.08);
  const bevelWidth = isBlack ? width * BLACK_KEY_BEVEL_RATIO : 0;
  const radius = Math.min(RADII.key, width * 0.2);
  const restingEdgeRatio = isBlack ? EDGE_RATIOS.black : EDGE_RATIOS.white;
  return {
    position: 'absolute',
    top: 0,
    left: left + gap / 2,
    width: width - gap,
    height,
    backgroundColor: face,
    borderColor: edge,
    borderLeftWidth: bevelWidth,
    borderRightWidth: bevelWidth,
    borderBottomWidth:
      height * (isPressed ? EDGE_RATIOS.pressed : restingEdgeRatio),
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
  };
}

/** Returns an inset shadow that blends `color` into the upper part of the key. */
function getTopGradient({height}: KeyRectangle, color: string): string {
  return `inset 0px ${height * 0.5}px ${height * 0.35}px ${-height * 0.25}px ${color}`;
}

/** Returns the style of a key that is not a target. A pressed key takes its note's colour. */
export function getKeyStyle(
  key: KeyRectangle,
  palette: Palette,
  isPressed: boolean,
): ViewStyle {
  if (isPressed) {
    const face = key.isBlack ? palette.dark : palette.light;
    const edge = key.isBlack ? BLACK_KEY_COLORS.edge : palette.edge;
    return {
      ...getShapeStyle(key, true, {face, edge}),
      boxShadow: getTopGradient(key, palette.base),
    };
  }
  return {
    ...getShapeStyle(
      key,
      false,
      key.isBlack ? BLACK_KEY_COLORS : WHITE_KEY_COLORS,
    ),
    boxShadow: key.isBlack ? BLACK_KEY_SHADOW : WHITE_KEY_SHADOW,
  };
}

export function getTargetKeyStyle(
  key: KeyRectangle,
  palette: Palette,
  isPressed: boolean,
): ViewStyle {
  const edge = key.isBlack ? palette.dark : palette.edge;
  return {
    ...getShapeStyle(key, isPressed, {face: palette.base, edge}),
    boxShadow: getTopGradient(key, isPressed ? palette.dark : palette.light),
  };
}
