import {useMemo} from 'react';
import {
  getKeyboardRange,
  type KeyboardRange,
} from '../../../domain/music/keyboardRange';
import type {Piece} from '../../../domain/music/piece';

/** Wide enough for a thumb on the smallest phone. A piece with a wider range gets just the keys that it needs. */
const MIN_WHITE_KEY_COUNT = 10;

export function useKeyboardRange(piece: Piece): KeyboardRange {
  return useMemo(
    () => getKeyboardRange(piece.notes, MIN_WHITE_KEY_COUNT),
    [piece],
  );
}
