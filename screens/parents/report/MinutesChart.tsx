import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconWell} from '../../../components/IconWell';
import {COLORS, RADII, SPACING, TEAL} from '../../../config/theme';
import type {LocalDate} from '../../../domain/calendar';
import {calculateAxisMaximum} from '../../../domain/report/chartAxis';
import type {DaySummary} from '../../../domain/report/weekSummary';
import {useColumnLayout} from '../useColumnLayout';
import {getWeekdayKey} from '../weekdays';
import {ChartBars, formatPercent, getBarFraction} from './ChartBars';

/** In design points. */
const AXIS_WIDTH = 26;
const MIN_PLOT_HEIGHT = 150;
const CHECK_SIZE = 18;
const TICK_LABEL_HEIGHT = 18;
/** Below this share of the axis, the goal's label would overlap the zero. */
const MIN_TICK_FRACTION = 0.12;

interface DayColumnProps {
  day: DaySummary;
  isoWeekday: number;
  axisMaximum: number;
}

/** The value and the check of one bar, and its description for screen readers. */
function DayColumn({day, isoWeekday, axisMaximum}: DayColumnProps) {
  const {t} = useTranslation();
  const description = t('report.chart.day', {
    weekday: t(`report.weekdays.${getWeekdayKey(isoWeekday)}`),
    count: day.minutes,
  });
  const label = day.isGoalReached
    ? t('report.chart.dayWithGoal', {day: description})
    : description;
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <AppText variant="badge" numberOfLines={1} style={styles.value}>
        {day.minutes}
      </AppText>
      <View
        style={[
          styles.bar,
          day.isGoalReached && styles.checkedBar,
          {height: formatPercent(getBarFraction(day, axisMaximum))},
        ]}>
        {day.isGoalReached && (
          <IconWell
            icon="check"
            size={CHECK_SIZE}
            color={TEAL.dark}
            backgroundColor={COLORS.white}
          />
        )}
      </View>
    </View>
  );
}

interface MinutesChartProps {
  days: readonly DaySummary[];
  goalMinutes: number;
  today: LocalDate;
}

export function MinutesChart({days, goalMinutes, today}: MinutesChartProps) {
  const {t} = useTranslation();
  const {textScale} = useColumnLayout();
  const axisWidth = AXIS_WIDTH * textScale;
  const axisMaximum = calculateAxisMaximum(
    days.map(day => day.minutes),
    goalMinutes,
  );
  const ticks = [0, goalMinutes, axisMaximum].filter(
    tick => tick === 0 || tick / axisMaximum >= MIN_TICK_FRACTION,
  );

  return (
    <>
      <View style={[styles.plot, {minHeight: MIN_PLOT_HEIGHT * textScale}]}>
        <View aria-hidden style={[styles.axis, {width: axisWidth}]}>
          {ticks.map(tick => (
            <AppText
              key={tick}
              variant="caption"
              color={COLORS.textSecondary}
              style={[
                styles.tick,
                {
                  bottom: formatPercent(tick / axisMaximum),
                  marginBottom: (-TICK_LABEL_HEIGHT / 2) * textScale,
                },
              ]}>
              {tick}
            </AppText>
          ))}
        </View>
        <View style={[styles.bars, {left: axisWidth}]}>
          <ChartBars
            days={days}
            goalMinutes={goalMinutes}
            axisMaximum={axisMaximum}
          />
          {days.map((day, dayIndex) =>
            day.date > today && day.minutes === 0 ? (
              <View key={day.date} style={styles.column} />
            ) : (
              <DayColumn
                key={day.date}
                day={day}
                isoWeekday={dayIndex + 1}
                axisMaximum={axisMaximum}
              />
            ),
          )}
        </View>
      </View>
      <View aria-hidden style={[styles.weekdays, {marginLeft: axisWidth}]}>
        {days.map(({date}, dayIndex) => (
          <AppText
            key={date}
            variant="caption"
            align="center"
            color={date === today ? TEAL.dark : COLORS.textSecondary}
            style={[styles.weekday, date === today && styles.today]}>
            {t(`report.shortWeekdays.${getWeekdayKey(dayIndex + 1)}`)}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plot: {flexGrow: 1, marginTop: SPACING.md},
  axis: {position: 'absolute', top: 0, bottom: 0},
  tick: {position: 'absolute', right: SPACING.xs},
  bars: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
  },
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  // Hides the goal line where it crosses the value.
  value: {
    marginBottom: SPACING.xs / 2,
    paddingHorizontal: SPACING.xs / 2,
    backgroundColor: COLORS.white,
  },
  bar: {justifyContent: 'flex-end'},
  checkedBar: {minHeight: CHECK_SIZE + SPACING.sm, paddingBottom: SPACING.xs},
  weekdays: {flexDirection: 'row', marginTop: SPACING.xs},
  weekday: {flex: 1},
  today: {
    overflow: 'hidden',
    borderRadius: RADII.key,
    backgroundColor: TEAL.light,
  },
});
