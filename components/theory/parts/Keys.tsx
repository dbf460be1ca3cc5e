import type {ReactNode} from 'react';
import {View} from 'react-native';
import {COLORS, PALETTES, RADII} from '../../../config/theme';
import type {Point} from '../../../domain/engraving/shapes';
import {getItemAt} from '../../../domain/getItemAt';
import {
  listKeyRectangles,
  type KeyRectangle,
} from '../../../domain/music/keyboardGeometry';
import {parsePitch} from '../../../domain/music/notation';
import type {Finger, Hand} from '../../../domain/music/piece';
import {getPitchCharacter} from '../../../domain/music/pitch';
import {getBoxStyle} from '../../music/boxStyle';
import {KeyNames} from '../../music/KeyNames';
import {getKeyStyle, getTargetKeyStyle} from '../../music/keyStyle';
import {useNoteNames} from '../../music/useNoteNames';
import {convertEdges, getOutlineStyle, useScale, type Edges} from './canvas';
import {FingerNumber, FINGERS} from './hands';
import {NameTag} from './labels';
import {PlayingHand, type Fingertip} from './PlayingHand';
import {Sprite} from './Sprite';

/** Returns the point at canvas height `y` on the centre line of the key `note`, moved by `offsetX`. */
type KeyLocator = (note: string, y: number, offsetX?: number) => Point;

interface KeysProps {
  readonly edges: Edges;
  /** The lowest and the highest key, such as 'C4 B4'. */
  readonly range: string;
  /** The coloured and named keys, such as 'C4 E4'. */
  readonly lit: string;
  /** The keys under fingers 1 to 5; see positions.ts. */
  readonly right?: string;
  readonly left?: string;
  /** Left-hand finger numbers, which replace the names of the lit keys. */
  readonly leftFingers?: readonly Finger[];
  /** Whether each lit white key's character looks over the top edge. Default true. */
  readonly showsHeads?: boolean;
  /** Whether a hand covers the front of the keys, which moves the names to the case. */
  readonly isFrontCovered?: boolean;
  readonly children?: (locateKey: KeyLocator) => ReactNode;
}

const CASE_WIDTH = 6;
const RING_WIDTH = 4;
const MAXIMUM_HAND_UNIT = 36;
const MAXIMUM_HEAD_SIZE = 42;
const MAXIMUM_NAME_SIZE = 17;
/** How far fingers 1 to 5 reach past the keys' front edge, in hand units. */
const FINGER_REACHES = [0.2, 1.05, 1.25, 1.1, 0.7];
/** How far a hand moves into the keys when a finger is on a black key, in hand units. */
const BLACK_KEY_ADVANCE = 0.35;
/** Moves two thumbs on one key apart, in hand units. */
const SHARED_KEY_OFFSET = 0.38;

function findKey(keys: readonly KeyRectangle[], note: string): KeyRectangle {
  return getItemAt(keys, parsePitch(note).midi - getItemAt(keys, 0).midi);
}

/** A keyboard with lit keys, and the hands that play them. */
export function Keys({
  edges,
  range,
  lit,
  right,
  left,
  leftFingers,
  showsHeads = true,
  isFrontCovered = Boolean(right ?? left),
  children,
}: KeysProps) {
  const scale = useScale();
  const noteNames = useNoteNames();
  const box = convertEdges(edges);
  const boxStyle = getBoxStyle(box, scale);
  const rangeMidis = range.split(' ').map(note => parsePitch(note).midi);
  const keys = listKeyRectangles(
    {
      lowestMidi: getItemAt(rangeMidis, 0),
      highestMidi: getItemAt(rangeMidis, 1),
    },
    boxStyle.width,
    boxStyle.height,
  );
  const keyWidth = getItemAt(keys, 0).width / scale;
  const handUnit = Math.min(keyWidth, MAXIMUM_HAND_UNIT);
  const litNotes = lit.split(' ');
  const litPitches = litNotes.map(parsePitch);

  const locateKey: KeyLocator = (note, y, offsetX = 0) => {
    const key = findKey(keys, note);
    return {x: box.left + (key.left + key.width / 2) / scale + offsetX, y};
  };

  const renderKey = (key: KeyRectangle) => {
    const pitch = litPitches.find(({midi}) => midi === key.midi);
    const restingStyle = getKeyStyle(key, PALETTES.pink, false);
    if (!pitch) {
      return <View key={key.midi} style={restingStyle} />;
    }
    const palette = PALETTES[getPitchCharacter(pitch)];
    // The narration calls it a black key, so it stays black inside a coloured ring.

    const style = key.isBlack
      ? {...restingStyle, ...getOutlineStyle(RING_WIDTH * scale, palette.base)}
      : getTargetKeyStyle(key, palette, false);
    return <View key={key.midi} style={style} />;
  };

  const renderLabel = (note: string, index: number) => {
    const size = Math.min(keyWidth * 0.43, MAXIMUM_NAME_SIZE);
    const whiteKeyY = isFrontCovered ? box.top - 2 : box.bottom - size * 1.25;
    const y = findKey(keys, note).isBlack ? box.top + size / 2 : whiteKeyY;
    const finger = leftFingers?.[index];
    if (finger) {
      return (
        <FingerNumber
          key={note}
          finger={finger}
          hand="left"
          at={locateKey(note, y)}
          size={size * 1.6}
        />
      );
    }
    return (
      <NameTag key={note} note={note} at={locateKey(note, y)} size={size} />
    );
  };

  const renderHead = (note: string) => {
    const size = Math.min(keyWidth * 1.12, MAXIMUM_HEAD_SIZE);
    const y = box.top - size * (isFrontCovered ? 0.75 : 0.54);
    const name =
      `characters/${getPitchCharacter(parsePitch(note))}-head` as const;
    return (
      !findKey(keys, note).isBlack && (
        <Sprite key={note} name={name} at={locateKey(note, y)} width={size} />
      )
    );
  };

  const renderHand = (hand: Hand, position: string) => {
    const notes = position.split(' ');
    const hasBlackKey = notes.some(note => findKey(keys, note).isBlack);
    const frontY =
      box.bottom - (hasBlackKey ? BLACK_KEY_ADVANCE * handUnit : 0);
    const sharesThumbKey = right?.split(' ')[0] === left?.split(' ')[0];
    const thumbOffset = sharesThumbKey ? SHARED_KEY_OFFSET * handUnit : 0;
    const fingertips = FINGERS.map((finger, index): Fingertip => {
      const note = getItemAt(notes, index);
      const key = findKey(keys, note);
      const y = key.isBlack
        ? box.top + key.height / scale - 0.2 * handUnit
        : frontY - getItemAt(FINGER_REACHES, index) * handUnit;
      const offsetX = finger === 1 ? thumbOffset : 0;
      return {
        ...locateKey(note, y, hand === 'right' ? offsetX : -offsetX),
        finger,
        isPressing: litNotes.includes(note),
      };
    });
    return (
      <PlayingHand
        hand={hand}
        fingertips={fingertips}
        frontY={frontY}
        unit={handUnit}
      />
    );
  };

  const caseStyle = {
    backgroundColor: COLORS.piano,
    borderRadius: (RADII.key / 2) * scale,
    ...getOutlineStyle(CASE_WIDTH * scale, COLORS.piano),
  };
  return (
    <>
      <View style={[boxStyle, caseStyle]}>
        {keys.filter(key => !key.isBlack).map(renderKey)}
        {keys.filter(key => key.isBlack).map(renderKey)}
        <KeyNames keys={keys} noteNames={noteNames} opacity={0} />
      </View>
      {showsHeads && litNotes.map(renderHead)}
      {left && renderHand('left', left)}
      {right && renderHand('right', right)}
      {children?.(locateKey)}
      {litNotes.map(renderLabel)}
    </>
  );
}
