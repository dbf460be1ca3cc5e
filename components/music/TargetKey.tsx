import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, PALETTES, RADII} from '../../config/theme';
import type {Point} from '../../domain/engraving/shapes';
import {
  getUncoveredSpan,
  type KeyRectangle,
} from '../../domain/music/keyboardGeometry';
import type {Finger, Hand} from '../../domain/music/piece';
import {getPitchCharacter, type Pitch} from '../../domain/music/pitch';
import {CharacterHead} from '../art/CharacterHead';
import {getBoxStyle} from './boxStyle';
import {FingerBadge} from './FingerBadge';
import {getTargetKeyStyle} from './keyStyle';
import {NoteName} from './NoteName';
import type {NoteNames} from './useNoteNames';

export interface KeyTarget extends Pitch {
  readonly finger?: Finger;
  /** Gives the finger badge its shape. The default is the right hand. */
  readonly hand?: Hand;
}

interface TargetKeyProps extends KeyTarget {
  readonly keys: readonly KeyRectangle[];
  readonly rectangle: KeyRectangle;
  readonly noteNames: NoteNames;
  readonly isPressed: boolean;
}

/** In points. The character stays clear of the other keys, because a child taps on it. */
interface TargetLayout {
  readonly nameX: number;
  readonly nameWidth: number;
  readonly nameY: number;
  readonly maximumFontSize: number;
  readonly badgeCenter: Point;
  readonly badgeSize: number;
  readonly discY: number;
  readonly discSize: number;
}

/** A bold character's width, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
const HEAD_SIZE_RATIO = 0.9;
const PRESSED_OFFSET_RATIO = 0.03;

function getWhiteKeyLayout(
  keys: readonly KeyRectangle[],
  key: KeyRectangle,
): TargetLayout {
  const {width, height} = key;
  const span = getUncoveredSpan(keys, key);
  const discSize = Math.min(width * 0.84, height * 0.38);
  const discTop = height * 0.935 - discSize;
  const layout = {
    nameX: span.left + span.width / 2,
    nameY: height * 0.17,
    nameWidth: span.width,
    maximumFontSize: Math.min(height * 0.17, width * 0.45),
    discY: discTop + discSize / 2,
    discSize,
  };
  // A tall key has room for the badge below the black keys.
  if (discTop - width * 0.85 >= height / 2) {
    const badgeCenter = {x: key.left + width / 2, y: discTop - width * 0.47};
    return {...layout, badgeCenter, badgeSize: width * 0.75};
  }
  return {
    ...layout,
    badgeCenter: {x: layout.nameX, y: height * 0.41},
    badgeSize: Math.min(
      Math.max(span.width * 0.9, width * 0.56),
      height * 0.28,
    ),
  };
}

/** A black key is too short for all three parts, so the character looks over its top edge. */
function getBlackKeyLayout({left, width, height}: KeyRectangle): TargetLayout {
  const discSize = Math.min(width * 1.1, height * 0.55);
  return {
    nameX: left + width / 2,
    nameWidth: width * 0.86,
    nameY: height * 0.4,
    maximumFontSize: height * 0.25,
    badgeCenter: {x: left + width / 2, y: height * 0.76},
    badgeSize: Math.min(width * 0.92, height * 0.44),
    discY: height * 0.27 - discSize / 2,
    discSize,
  };
}

function getCenteredStyle(x: number, y: number, width: number, height: number) {
  return getBoxStyle(
    {
      left: x - width / 2,
      top: y - height / 2,
      right: x + width / 2,
      bottom: y + height / 2,
    },
    1,
  );
}

/** The fill of a key to play. */
export const TargetKeyFill = memo(function TargetKeyFillView({
  rectangle,
  isPressed,
  ...pitch
}: Pitch & Pick<TargetKeyProps, 'rectangle' | 'isPressed'>) {
  return (
    <View
      style={getTargetKeyStyle(
        rectangle,
        PALETTES[getPitchCharacter(pitch)],
        isPressed,
      )}
    />
  );
});

const TargetKeyMarks = memo(function TargetKeyMarksView({
  keys,
  rectangle,
  noteNames,
  finger,
  hand = 'right',
  ...pitch
}: Omit<TargetKeyProps, 'isPressed'>) {
  const layout = rectangle.isBlack
    ? getBlackKeyLayout(rectangle)
    : getWhiteKeyLayout(keys, rectangle);
  const {nameX, nameWidth, badgeCenter, discSize} = layout;
  const centerX = rectangle.left + rectangle.width / 2;
  const characterKey = getPitchCharacter(pitch);
  const characterCount =
    noteNames[characterKey].length + Math.abs(pitch.alteration);
  const fontSize = Math.min(
    layout.maximumFontSize,
    nameWidth / (characterCount * CHARACTER_WIDTH_RATIO),
  );
  return (
    <>
      <View
        style={[
          styles.disc,
          getCenteredStyle(centerX, layout.discY, discSize, discSize),
        ]}>
        <CharacterHead
          characterKey={characterKey}
          size={discSize * HEAD_SIZE_RATIO}
        />
      </View>
      <NoteName
        pitch={pitch}
        noteNames={noteNames}
        fontSize={fontSize}
        style={getCenteredStyle(
          nameX,
          layout.nameY,
          rectangle.width * 2,
          fontSize * 2,
        )}
      />
      {finger !== undefined && (
        <FingerBadge
          finger={finger}
          hand={hand}
          center={badgeCenter}
          size={layout.badgeSize}
        />
      )}
    </>
  );
});

/** The name, finger badge and character on a key to play. A press moves them without re-rendering them. */
export const TargetKeyContent = memo(function TargetKeyContentView({
  isPressed,
  isVisible,
  ...markProps
}: TargetKeyProps & {readonly isVisible: boolean}) {
  const top = isPressed ? markProps.rectangle.height * PRESSED_OFFSET_RATIO : 0;
  return (
    <View
      testID="target-marks"
      style={[StyleSheet.absoluteFill, {top}, !isVisible && styles.hidden]}>
      <TargetKeyMarks {...markProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  hidden: {opacity: 0},
  // Sets the character off from a key of its own colour.
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
  },
});
