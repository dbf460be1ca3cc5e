import {memo, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {COLORS, PALETTES} from '../config/theme';
import type {CharacterKey} from '../domain/characters';
import {Character, type CharacterPose} from './art/Character';
import {IconWell} from './IconWell';
import {Loop} from './motion/Motion';

/** Closed eyes for 120 ms of every 4 s. */
const BLINK_ANIMATION = {
  animationName: css.keyframes({
    from: {opacity: 0},
    '96.9%': {opacity: 0},
    '97%': {opacity: 1},
    to: {opacity: 1},
  }),
  animationDuration: 4000,
  animationIterationCount: 'infinite',
} as const;

interface GuideCharacterProps {
  characterKey: CharacterKey;
  size: number;
  pose?: CharacterPose;
  /** The other poses that `pose` will switch to. They stay mounted, so a switch never waits for an image. */
  preloadedPoses?: readonly CharacterPose[];
  /** Repeats the screen's spoken prompt. */
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

const PoseLayer = memo(function PoseLayerView({
  characterKey,
  pose,
  size,
}: {
  characterKey: CharacterKey;
  pose: CharacterPose;
  size: number;
}) {
  const isReducedMotion = useReducedMotion();
  return (
    <>
      <Character characterKey={characterKey} pose={pose} size={size} />
      {pose === 'idle' && !isReducedMotion && (
        <Animated.View style={[styles.layer, styles.hidden, BLINK_ANIMATION]}>
          <Character characterKey={characterKey} pose="blink" size={size} />
        </Animated.View>
      )}
    </>
  );
});

/** The animal that speaks on a screen. It breathes and blinks, and is the hear-again button. */
export function GuideCharacter({
  characterKey,
  size,
  pose = 'idle',
  preloadedPoses = [],
  onPress,
  style,
}: GuideCharacterProps) {
  const {t} = useTranslation();
  // The hidden poses mount after the screen's first render.
  const isPreloading = useDeferredValue(true, preloadedPoses.length === 0);
  const poses = isPreloading ? [...new Set([...preloadedPoses, pose])] : [pose];
  return (
    <Pressable
      role="button"
      aria-label={t('common.hearAgain')}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}>
      <Loop preset="breathe" style={{width: size, height: size}}>
        {poses.map(layerPose => (
          <View
            key={layerPose}
            testID={`pose-${layerPose}`}
            style={[styles.layer, layerPose !== pose && styles.hidden]}>
            <PoseLayer
              characterKey={characterKey}
              pose={layerPose}
              size={size}
            />
          </View>
        ))}
      </Loop>
      <IconWell
        icon="speaker"
        size={26}
        color={PALETTES[characterKey].dark}
        backgroundColor={COLORS.white}
        style={[
          styles.speaker,
          {
            left: size * 0.12,
            bottom: size * 0.06,
            borderColor: PALETTES[characterKey].edge,
          },
        ]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
  hidden: {opacity: 0},
  pressed: {transform: [{scale: 0.95}]},
  speaker: {position: 'absolute', borderWidth: 1.5},
});
