import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {Character} from '../../../components/art/Character';
import {Card} from '../../../components/Card';
import {IconWell} from '../../../components/IconWell';
import {COLORS, SPACING, TEAL} from '../../../config/theme';
import {useColumnLayout} from '../useColumnLayout';
import {GOAL_LINE_STYLE} from './ChartBars';
import {MinutesChart} from './MinutesChart';
import type {WeeklyReport} from './useWeeklyReport';

function getEmptyState({isCurrentWeek, isFirstWeek}: WeeklyReport) {
  if (!isCurrentWeek) {
    return 'pastWeek';
  }
  return isFirstWeek ? 'firstWeek' : 'currentWeek';
}

function EmptyWeek({report}: {report: WeeklyReport}) {
  const {t} = useTranslation();
  const {scale, isTall} = useColumnLayout();
  const emptyState = getEmptyState(report);
  return (
    <View style={styles.emptyWeek}>
      <Character
        characterKey={report.child.profile.avatarCharacter}
        pose={emptyState === 'firstWeek' ? 'wave' : 'encourage'}
        size={(isTall ? 170 : 130) * scale}
      />
      <AppText role="heading" variant="button" align="center">
        {t(`report.empty.${emptyState}.title`)}
      </AppText>
      <AppText variant="paragraph" color={COLORS.textSecondary} align="center">
        {t(`report.empty.${emptyState}.body`)}
      </AppText>
    </View>
  );
}

function Legend({goalMinutes}: {goalMinutes: number}) {
  const {t} = useTranslation();
  return (
    <View style={styles.legend}>
      <View style={styles.legendItem}>
        <Svg width={18} height={4} aria-hidden>
          <Line x1={1} x2={17} y1={2} y2={2} {...GOAL_LINE_STYLE} />
        </Svg>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {t('report.chart.goal', {count: goalMinutes})}
        </AppText>
      </View>
      <View aria-hidden style={styles.legendItem}>
        <View style={styles.barSwatch}>
          <IconWell
            icon="check"
            size={14}
            color={TEAL.dark}
            backgroundColor={COLORS.white}
          />
        </View>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {t('report.chart.goalReached')}
        </AppText>
      </View>
    </View>
  );
}

export function ChartCard({report}: {report: WeeklyReport}) {
  const {t} = useTranslation();
  const {gap, scale} = useColumnLayout();
  const {days, activeSeconds, passedLessonCount} = report.summary;
  const goalMinutes = report.child.profile.dailyGoalMinutes;
  const padding = {paddingHorizontal: gap, paddingVertical: SPACING.sm * scale};
  return (
    <Card style={[styles.card, padding]}>
      {activeSeconds === 0 && passedLessonCount === 0 ? (
        <EmptyWeek report={report} />
      ) : (
        <>
          <AppText role="heading">{t('report.chart.title')}</AppText>
          <Legend goalMinutes={goalMinutes} />
          <MinutesChart
            days={days}
            goalMinutes={goalMinutes}
            today={report.today}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  emptyWeek: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
  barSwatch: {padding: 3, borderRadius: 6, backgroundColor: TEAL.strong},
});
