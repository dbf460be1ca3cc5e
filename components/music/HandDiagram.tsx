import {Fragment, memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {COLORS, PALETTES} from '../../config/theme';
import type {CharacterKey} from '../../domain/characters';
import type {Point} from '../../domain/engraving/shapes';
import type {Finger, Hand} from '../../domain/music/piece';
import {AppText} from '../AppText';
import {FingerBadge} from './FingerBadge';

interface LitFinger {
  readonly finger: Finger;
  /** The note that the finger plays, which gives its colour. */
  readonly characterKey: CharacterKey;
}

interface HandProps {
  readonly hand: Hand;
  /** Width and height in points. */
  readonly size: number;
}

interface HandDiagramProps extends HandProps {
  readonly fingers: readonly LitFinger[];
}

// Geometry is in view box units, for a right hand with the origin at the centre.
const VIEW_BOX_SIZE = 112;
const FINGERS: readonly Finger[] = [1, 2, 3, 4, 5];
const FINGER_AXES: Record<Finger, {base: Point; tip: Point}> = {
  1: {base: {x: -12, y: 28}, tip: {x: -38, y: 8}},
  2: {base: {x: -12, y: 8}, tip: {x: -25, y: -29}},
  3: {base: {x: 0, y: 4}, tip: {x: -2, y: -39}},
  4: {base: {x: 11, y: 6}, tip: {x: 21, y: -32}},
  5: {base: {x: 17, y: 18}, tip: {x: 38, y: -12}},
};
const FINGERS_PATH = Object.values(FINGER_AXES)
  .map(({base, tip}) => `M${base.x} ${base.y}L${tip.x} ${tip.y}`)
  .join('');
const PALM_PATH =
  'M-19 0Q0 -6 20 0C26 8 27 16 23 25C20 32 16 35 15 42H-13C-16 34 -22 24 -19 0Z';
const FINGER_WIDTH = 16.5;
const SKIN_LAYERS = [
  {color: '#D99562', fingerWidth: FINGER_WIDTH + 4, palmStrokeWidth: 8},
  {color: '#FBD2AB', fingerWidth: FINGER_WIDTH, palmStrokeWidth: 4},
];
const LIT_FINGER_LENGTH = 21;
const BADGE_SIZE = 27;
const NUMBER_FONT_SIZE = 15;

/** Converts view box units to points from the top left corner, mirrored for the left hand. */
function convertPoint({x, y}: Point, {hand, size}: HandProps): Point {
  const scale = size / VIEW_BOX_SIZE;
  return {
    x: size / 2 + (hand === 'right' ? x : -x) * scale,
    y: size / 2 + y * scale,
  };
}

const HandPicture = memo(function HandPictureView({hand, size}: HandProps) {
  const fontSize = (NUMBER_FONT_SIZE * size) / VIEW_BOX_SIZE;
  return (
    <>
      <Svg width={size} height={size} viewBox="-56 -56 112 112">
        <G transform={hand === 'left' ? 'scale(-1 1)' : undefined}>
          {SKIN_LAYERS.map(({color, fingerWidth, palmStrokeWidth}) => (
            <Fragment key={color}>
              <Path
                d={FINGERS_PATH}
                fill="none"
                stroke={color}
                strokeWidth={fingerWidth}
                strokeLinecap="round"
              />
              <Path
                d={PALM_PATH}
                fill={color}
                stroke={color}
                strokeWidth={palmStrokeWidth}
                strokeLinejoin="round"
              />
            </Fragment>
          ))}
          <Rect
            x={-20}
            y={39}
            width={42}
            height={11}
            rx={5}
            fill={hand === 'left' ? COLORS.textPrimary : COLORS.white}
            stroke={COLORS.textPrimary}
            strokeWidth={2}
          />
        </G>
      </Svg>
      {FINGERS.map(finger => {
        const {x, y} = convertPoint(FINGER_AXES[finger].tip, {hand, size});
        const position = {
          left: x - fontSize / 2,
          top: y - fontSize * 0.6,
          width: fontSize,
        };
        return (
          <AppText
            key={finger}
            variant="badge"
            size={fontSize}
            align="center"
            style={[styles.overlay, position]}>
            {finger}
          </AppText>
        );
      })}
    </>
  );
});

const FingerHighlight = memo(function FingerHighlightView({
  finger,
  characterKey,
  hand,
  size,
}: LitFinger & HandProps) {
  const scale = size / VIEW_BOX_SIZE;
  const tip = convertPoint(FINGER_AXES[finger].tip, {hand, size});
  const base = convertPoint(FINGER_AXES[finger].base, {hand, size});
  const color = PALETTES[characterKey].base;
  const thickness = FINGER_WIDTH * scale;
  const length = LIT_FINGER_LENGTH * scale + thickness / 2;
  // A capsule centred on the fingertip, turned towards the palm and moved along the finger.
  const capsuleStyle = {
    left: tip.x - length / 2,
    top: tip.y - thickness / 2,
    width: length,
    height: thickness,
    borderRadius: thickness / 2,
    backgroundColor: color,
    transform: [
      {rotate: `${Math.atan2(base.y - tip.y, base.x - tip.x)}rad`},
      {translateX: (length - thickness / 2) / 2},
    ],
  };
  return (
    <>
      <View style={[styles.overlay, capsuleStyle]} />
      <FingerBadge
        finger={finger}
        hand={hand}
        center={tip}
        size={BADGE_SIZE * scale}
        color={color}
      />
    </>
  );
});

/** A hand with numbered fingers, of which `fingers` are lit in their notes' colours. */
export function HandDiagram({hand, size, fingers}: HandDiagramProps) {
  const {t} = useTranslation();
  const label = [
    t(`music.hands.${hand}`),
    ...fingers.map(({finger}) => finger),
  ].join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={`hand-${hand}`}
      style={{width: size, height: size}}>
      <HandPicture hand={hand} size={size} />
      {fingers.map((litFinger, index) => (
        <FingerHighlight key={index} {...litFinger} hand={hand} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute'},
});
