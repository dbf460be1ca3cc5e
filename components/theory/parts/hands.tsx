import {View} from 'react-native';
import {PALETTES} from '../../../config/theme';
import type {CharacterKey} from '../../../domain/characters';
import type {Point} from '../../../domain/engraving/shapes';
import type {Finger, Hand} from '../../../domain/music/piece';
import {getBoxStyle} from '../../music/boxStyle';
import {FingerBadge} from '../../music/FingerBadge';
import {HandDiagram} from '../../music/HandDiagram';
import {getCenteredBox, useScale} from './canvas';

export const FINGERS: readonly Finger[] = [1, 2, 3, 4, 5];

interface HandPartProps {
  readonly hand: Hand;
  /** The centre. */
  readonly at: Point;
  readonly size: number;
}

/** An open hand. `lit` gives the note colour of each finger that plays. */
export function OpenHand({
  hand,
  at,
  size,
  lit = {},
}: HandPartProps & {readonly lit?: Partial<Record<Finger, CharacterKey>>}) {
  const scale = useScale();
  const fingers = FINGERS.flatMap(finger => {
    const characterKey = lit[finger];
    return characterKey ? {finger, characterKey} : [];
  });
  return (
    <View style={getBoxStyle(getCenteredBox(at, size), scale)}>
      <HandDiagram hand={hand} size={size * scale} fingers={fingers} />
    </View>
  );
}

export function FingerNumber({
  finger,
  hand,
  at,
  size,
  color,
}: HandPartProps & {readonly finger: Finger; readonly color?: CharacterKey}) {
  const scale = useScale();
  return (
    <FingerBadge
      finger={finger}
      hand={hand}
      center={{x: at.x * scale, y: at.y * scale}}
      size={size * scale}
      color={color && PALETTES[color].base}
    />
  );
}
