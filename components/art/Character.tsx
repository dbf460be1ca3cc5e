import type {CharacterKey} from '../../domain/characters';
import {Picture, type PictureName} from './Picture';

export type CharacterPose =
  'idle' | 'blink' | 'wave' | 'cheer' | 'encourage' | 'sing' | 'point';

type CharacterProps = {
  readonly characterKey: CharacterKey;
  readonly size: number;
} & (
  | {readonly pose: CharacterPose; readonly hasOutline?: false}
  | {readonly pose: 'wave' | 'cheer'; readonly hasOutline?: boolean}
);

/** A square picture of a character. All poses share one frame, so they can be stacked. */
export function Character({
  characterKey,
  pose,
  size,
  hasOutline,
}: CharacterProps) {
  const name: PictureName = hasOutline
    ? `characters/${characterKey}-${pose}-outline`
    : `characters/${characterKey}-${pose}`;
  return <Picture name={name} width={size} />;
}
