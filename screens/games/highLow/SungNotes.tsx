import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {IconWell} from '../../../components/IconWell';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Entrance} from '../../../components/motion/Motion';
import {SPRING_EASING} from '../../../components/motion/motionPresets';
import {COLORS, PALETTES, PINK, RADII} from '../../../config/theme';
import type {Direction} from '../../../domain/games/highLow';

const REVEAL_MS = 450;
const OFFSET_RATIOS = {high: -0.9, low: 0.9};

interface SungNotesProps {
  size: number;
  hasSecondNote: boolean;
  /** Moves the second note up or down. Until then, the two are level. */
  answer: Direction | null;
}

export function SungNotes({size, hasSecondNote, answer}: SungNotesProps) {
  const {scale} = useLayout();
  const transitionDuration = useReducedMotion() ? 0 : REVEAL_MS;
  const renderNote = (backgroundColor: string) => (
    <IconWell
      icon="noteSingle"
      size={size / scale}
      color={COLORS.white}
      backgroundColor={backgroundColor}
      style={styles.ring}
    />
  );
  return (
    <View aria-hidden style={[styles.row, {gap: size * 0.15}]}>
      <Entrance preset="popIn">{renderNote(PALETTES.la.strong)}</Entrance>
      {hasSecondNote && (
        <Entrance preset="popIn">
          <Animated.View
            style={{
              transform: [
                {translateY: answer ? size * OFFSET_RATIOS[answer] : 0},
              ],
              transitionProperty: 'transform' as const,
              transitionDuration,
              transitionTimingFunction: SPRING_EASING,
            }}>
            {answer ? (
              renderNote(PINK.strong)
            ) : (
              <View
                style={[
                  styles.question,
                  styles.ring,
                  {width: size, height: size},
                ]}>
                <AppText
                  variant="display"
                  size={size * 0.62}
                  color={COLORS.white}>
                  ?
                </AppText>
              </View>
            )}
          </Animated.View>
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  ring: {borderWidth: 3, borderColor: COLORS.white},
  question: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PINK.strong,
  },
});
