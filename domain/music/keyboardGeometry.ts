import {
  countWhiteKeys,
  getWhiteKeyIndex,
  type KeyboardRange,
} from './keyboardRange';
import {isBlackKey} from './pitch';

/** A key's touch area in points. Every key starts at the keyboard's top edge. */
export interface KeyRectangle {
  readonly midi: number;
  readonly isBlack: boolean;
  readonly left: number;
  readonly width: number;
  readonly height: number;
}

const BLACK_KEY_WIDTH_RATIO = 0.58;
const BLACK_KEY_HEIGHT_RATIO = 0.5;

/** Returns the keys of `range` in ascending order, filling `width` by `height`. */
export function listKeyRectangles(
  range: KeyboardRange,
  width: number,
  height: number,
): KeyRectangle[] {
  const whiteWidth = width / countWhiteKeys(range);
  const blackWidth = whiteWidth * BLACK_KEY_WIDTH_RATIO;
  const firstIndex = getWhiteKeyIndex(range.lowestMidi);
  const keys: KeyRectangle[] = [];
  for (let midi = range.lowestMidi; midi <= range.highestMidi; midi++) {
    const whiteLeft = (getWhiteKeyIndex(midi) - firstIndex) * whiteWidth;
    keys.push(
      isBlackKey(midi)
        ? {
            midi,
            isBlack: true,
            left: whiteLeft + whiteWidth - blackWidth / 2,
            width: blackWidth,
            height: height * BLACK_KEY_HEIGHT_RATIO,
          }
        : {midi, isBlack: false, left: whiteLeft, width: whiteWidth, height},
    );
  }
  return keys;
}

/** Returns the key at a point. A black key wins over the white keys under it. */
export function findKeyAt(
  keys: readonly KeyRectangle[],
  x: number,
  y: number,
): KeyRectangle | undefined {
  const candidates = keys.filter(
    ({left, width, height}) =>
      x >= left && x <= left + width && y >= 0 && y <= height,
  );
  return candidates.find(key => key.isBlack) ?? candidates[0];
}

/** Returns the horizontal part of a key's upper half that no black key covers. */
export function getUncoveredSpan(
  keys: readonly KeyRectangle[],
  key: KeyRectangle,
): {left: number; width: number} {
  const findBlackKey = (midi: number) =>
    keys.find(other => other.isBlack && other.midi === midi);
  const lowerKey = findBlackKey(key.midi - 1);
  const left = lowerKey ? lowerKey.left + lowerKey.width : key.left;
  const right = findBlackKey(key.midi + 1)?.left ?? key.left + key.width;
  return {left, width: right - left};
}
