import {memo} from 'react';
import {View} from 'react-native';
import {PALETTES} from '../../config/theme';
import {
  getUncoveredSpan,
  type KeyRectangle,
} from '../../domain/music/keyboardGeometry';
import type {Finger, Hand} from '../../domain/music/piece';
import {getPitchCharacter, type Pitch} from '../../domain/music/pitch';
import {Picture} from '../art/Picture';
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

/** In points. Every part stays inside the key's own touch area, because a child taps what is drawn. */
interface TargetLayout {
  readonly upperCenterX: number;
  readonly nameWidth: number;
  readonly nameY: number;
  readonly maximumFontSize: number;
  readonly badgeY: number;
  readonly badgeSize: number;
  readonly headY: number;
  readonly headSize: number;
}

/** A bold character's width, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.52;
const PRESSED_OFFSET_RATIO = 0.03;

function getWhiteKeyLayout(
  keys: readonly KeyRectangle[],
  key: KeyRectangle,
): TargetLayout {
  const {width, height} = key;
  const span = getUncoveredSpan(keys, key);
  return {
    upperCenterX: span.left + span.width / 2,
    nameWidth: span.width,
    nameY: height * 0.19,
    maximumFontSize: height * 0.17,
    badgeY: height * 0.43,
    badgeSize: Math.min(
      Math.max(span.width * 0.9, width * 0.56),
      height * 0.28,
    ),
    headY: height * 0.755,
    headSize: Math.min(width * 0.92, height * 0.39),
  };
}

/** A black key is too short for all three parts, so the character looks over its top edge. */
function getBlackKeyLayout({left, width, height}: KeyRectangle): TargetLayout {
  const headSize = Math.min(width * 1.1, height * 0.55);
  return {
    upperCenterX: left + width / 2,
    nameWidth: width * 0.86,
    nameY: height * 0.4,
    maximumFontSize: height * 0.25,
    badgeY: height * 0.76,
    badgeSize: Math.min(width * 0.92, height * 0.44),
    headY: height * 0.27 - headSize / 2,
    headSize,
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

/** The name, finger badge and character on a key to play. */
export const TargetKeyContent = memo(function TargetKeyContentView({
  keys,
  rectangle,
  noteNames,
  isPressed,
  finger,
  hand = 'right',
  ...pitch
}: TargetKeyProps) {
  const layout = rectangle.isBlack
    ? getBlackKeyLayout(rectangle)
    : getWhiteKeyLayout(keys, rectangle);
  const {upperCenterX, nameWidth, headSize} = layout;
  const offsetY = isPressed ? rectangle.height * PRESSED_OFFSET_RATIO : 0;
  const characterKey = getPitchCharacter(pitch);
  const characterCount =
    noteNames[characterKey].length + Math.abs(pitch.alteration);
  const fontSize = Math.min(
    layout.maximumFontSize,
    nameWidth / (characterCount * CHARACTER_WIDTH_RATIO),
  );
  return (
    <>
      <Picture
        name={`characters/${characterKey}-head`}
        style={getCenteredStyle(
          rectangle.left + rectangle.width / 2,
          layout.headY + offsetY,
          headSize,
          headSize,
        )}
      />
      <NoteName
        pitch={pitch}
        noteNames={noteNames}
        fontSize={fontSize}
        style={getCenteredStyle(
          upperCenterX,
          layout.nameY + offsetY,
          rectangle.width * 2,
          fontSize * 2,
        )}
      />
      {finger !== undefined && (
        <FingerBadge
          finger={finger}
          hand={hand}
          center={{x: upperCenterX, y: layout.badgeY + offsetY}}
          size={layout.badgeSize}
        />
      )}
    </>
  );
});
