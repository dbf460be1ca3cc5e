import type {ReactNode} from 'react';
import type {CharacterKey} from '../../../domain/characters';
import {Backdrop} from '../../art/Backdrop';
import type {CharacterPose} from '../../art/Character';
import type {PictureName} from '../../art/Picture';
import {CANVAS_WIDTH} from './canvas';
import {Sprite} from './Sprite';

const SKY_GRADIENTS: Record<CharacterKey, readonly string[]> = {
  do: ['#C9EBFF', '#F4FBFF'],
  re: ['#FFE0B3', '#FFFAEC'],
  mi: ['#FFD3B0', '#FFFBE0'],
  fa: ['#BFEBFF', '#F4FEF7'],
  sol: ['#AEE7F5', '#F6FEFA'],
  la: ['#B9DDFF', '#F6FBFF'],
  si: ['#4B3C9F', '#C9A6EE'],
};
/** Sky and ground are wider than the canvas, so that their landmarks stay clear of the explanation. */
const SKY_WIDTH = 760;
const SKY_CENTER = {x: CANVAS_WIDTH / 2, y: 80};
const GROUND_WIDTH = 690;
const GROUND_CENTER = {x: CANVAS_WIDTH / 2 - 12, y: 128};
const GUIDE_CENTER = {x: 69, y: 156};
const GUIDE_SIZE = 168;

interface SceneProps {
  /** The guide character of the land whose scenery is shown. */
  readonly guide: CharacterKey;
  /** `none` is for a picture that places the character itself. */
  readonly pose?: CharacterPose | 'none';
  /** Replaces the pose with a drawing in the same frame. */
  readonly guidePicture?: PictureName;
  readonly children: ReactNode;
}

export function Scene({
  guide,
  pose = 'point',
  guidePicture,
  children,
}: SceneProps) {
  return (
    <Backdrop colors={SKY_GRADIENTS[guide]}>
      <Sprite name={`scenery/${guide}Sky`} at={SKY_CENTER} width={SKY_WIDTH} />
      <Sprite
        name={`scenery/${guide}Ground`}
        at={GROUND_CENTER}
        width={GROUND_WIDTH}
      />
      {pose !== 'none' && (
        <Sprite
          name={guidePicture ?? `characters/${guide}-${pose}`}
          at={GUIDE_CENTER}
          width={GUIDE_SIZE}
        />
      )}
      {children}
    </Backdrop>
  );
}
