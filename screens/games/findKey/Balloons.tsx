import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Picture} from '../../../components/art/Picture';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Entrance, Loop} from '../../../components/motion/Motion';
import type {CharacterKey} from '../../../domain/characters';
import {getItemAt} from '../../../domain/getItemAt';
import {getSceneTop} from '../round/RoundFrame';

/** Fractions of the sky's width and height, clear of the caller. Later balloons replace earlier ones. */
// prettier-ignore
const SLOTS = [
  [0.13, 0.1], [0.88, 0.15], [0.03, 0.45], [0.98, 0.5], [0.2, 0.7], [0.81, 0.75],
  [0.05, 0], [0.96, 0], [0.1, 0.9], [0.9, 0.95], [0.21, 0.05], [0.8, 0],
] as const;

interface BalloonsProps {
  characterKeys: readonly CharacterKey[];
  skyHeight: number;
}

export const Balloons = memo(function BalloonsView({
  characterKeys,
  skyHeight,
}: BalloonsProps) {
  const layout = useLayout();
  const width = layout.contentWidth * (layout.isPortrait ? 0.11 : 0.075);
  return characterKeys
    .map((characterKey, index) => {
      const [x, y] = getItemAt(SLOTS, index % SLOTS.length);
      const position = {
        left: layout.insets.left + x * (layout.contentWidth - width),
        top: getSceneTop(layout) + y * (skyHeight - width * 1.8),
      };
      return (
        <Entrance key={index} preset="rise" style={[styles.balloon, position]}>
          <Loop preset="float">
            <Picture name={`games/balloon-${characterKey}`} width={width} />
          </Loop>
        </Entrance>
      );
    })
    .slice(-SLOTS.length);
});

const styles = StyleSheet.create({
  balloon: {position: 'absolute', pointerEvents: 'none'},
});
