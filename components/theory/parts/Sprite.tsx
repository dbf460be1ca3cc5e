import Animated, {useReducedMotion} from 'react-native-reanimated';
import {PICTURES} from '../../../assets/images';
import type {Point} from '../../../domain/engraving/shapes';
import {Picture, type PictureName} from '../../art/Picture';
import {getBoxStyle} from '../../music/boxStyle';
import {createRouteAnimation} from './animations';
import {getCenteredBox, useScale} from './canvas';

interface SpriteProps {
  readonly name: PictureName;
  /** The centre. */
  readonly at: Point;
  readonly width: number;
  /** Further centres, which the sprite hops through in a loop. */
  readonly route?: readonly Point[];
}

export function Sprite({name, at, width, route}: SpriteProps) {
  const scale = useScale();
  const isMotionReduced = useReducedMotion();
  const height = width / PICTURES[name].aspectRatio;
  const style = getBoxStyle(getCenteredBox(at, width, height), scale);
  if (!route || isMotionReduced) {
    return <Picture name={name} style={style} />;
  }
  return (
    <Animated.View style={[style, createRouteAnimation(at, route, scale)]}>
      <Picture name={name} />
    </Animated.View>
  );
}
