import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {Icon} from '../../../components/art/Icon';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Pill} from '../../../components/Pill';
import {COLORS, RADII, SPACING} from '../../../config/theme';
import {ROUND_DURATION_MS} from '../../../domain/games/round';
import {useRoundDeadline, type Round} from './useRound';

const STEP_MS = 1000;

/** A bar that empties as the round goes on. */
export function TimerBar({round, color}: {round: Round; color: string}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const [shownElapsedMs, setShownElapsedMs] = useState(0);
  const nextStepMs = shownElapsedMs + STEP_MS;
  useRoundDeadline(
    round,
    nextStepMs <= ROUND_DURATION_MS ? nextStepMs : null,
    () => setShownElapsedMs(nextStepMs),
  );
  const elapsedPercent = (100 * shownElapsedMs) / ROUND_DURATION_MS;
  return (
    <Pill
      accessible
      role="progressbar"
      aria-label={t('games.timeLeft')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 - elapsedPercent)}
      style={styles.pill}>
      <Icon name="clock" size={26 * scale} color={color} />
      <View style={[styles.track, {height: 16 * scale}]}>
        <Animated.View
          style={[
            styles.fill,
            {
              backgroundColor: color,
              transform: [{translateX: `${-elapsedPercent}%`}],
              transitionProperty: 'transform' as const,
              transitionDuration: STEP_MS,
              transitionTimingFunction: 'linear' as const,
            },
          ]}
        />
      </View>
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: {flex: 1, paddingLeft: SPACING.sm},
  track: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.border,
  },
  fill: {flex: 1, borderRadius: RADII.pill},
});
