import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {Button} from '../../components/buttons/Button';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, PINK, RADII, SPACING} from '../../config/theme';
import {
  getWholeMinutes,
  isGoalReached,
} from '../../domain/practice/practiceWeek';
import {useAppStore} from '../../store/AppStoreContext';
import {useNarrator} from '../hooks/useNarrator';

const RING_SIZE = 47;

/** Today's practice against the daily goal. A tap explains it. */
export function GoalRing({goalMinutes}: {goalMinutes: number}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const narrator = useNarrator();
  const activeSeconds = useAppStore(state => state.today.activeSeconds);
  const minutes = getWholeMinutes(activeSeconds);
  const isReached = isGoalReached(activeSeconds, goalMinutes);
  const color = isReached ? COLORS.success : PINK.strong;
  return (
    <Button
      label={t('map.goal', {minutes, goalMinutes})}
      onPress={() => narrator.speak([isReached ? 'mapGoalReached' : 'mapGoal'])}
      radius={RADII.pill}
      faceStyle={[styles.face, {height: 58 * scale}]}>
      <View style={styles.ring}>
        <Circle
          size={RING_SIZE * scale}
          progress={Math.min(1, activeSeconds / (goalMinutes * 60))}
          animated={false}
          thickness={7 * scale}
          strokeCap={activeSeconds > 0 ? 'round' : 'butt'}
          borderWidth={0}
          color={color}
          unfilledColor={PINK.light}
        />
        <View style={styles.ringIcon}>
          <Icon
            name={isReached ? 'check' : 'goal'}
            size={21 * scale}
            color={color}
          />
        </View>
      </View>
      <View>
        <AppText
          variant="number"
          style={styles.minutes}>{`${minutes}/${goalMinutes}`}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {t('map.minutes')}
        </AppText>
      </View>
    </Button>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  ring: {alignItems: 'center', justifyContent: 'center'},
  ringIcon: {position: 'absolute'},
  minutes: {marginBottom: -6},
});
