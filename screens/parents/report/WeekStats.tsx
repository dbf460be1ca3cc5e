import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, PALETTES, SPACING} from '../../../config/theme';
import {
  compareWeeks,
  type WeekChange,
} from '../../../domain/report/compareWeeks';
import {StatCard, type StatName} from '../StatCard';
import type {WeeklyReport} from './useWeeklyReport';

const STAT_NAMES = ['minutes', 'passedLessonCount', 'goalDayCount'] as const;

interface ChangeLineProps {
  statName: StatName;
  change: WeekChange;
}

function ChangeLine({statName, change: {kind, amount}}: ChangeLineProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const values = {amount: t(`report.values.${statName}`, {count: amount})};
  const description = t(`report.change.${kind}`, values);
  const hasArrow = kind === 'up' || kind === 'down';
  const color = kind === 'up' ? PALETTES.fa.dark : COLORS.textSecondary;
  return (
    <View style={styles.change}>
      {hasArrow && <Icon name={kind} size={13 * scale} color={color} />}
      <AppText
        variant="caption"
        color={color}
        aria-label={description}
        style={styles.changeText}>
        {hasArrow ? t('report.change.difference', values) : description}
      </AppText>
    </View>
  );
}

export function WeekStats({report}: {report: WeeklyReport}) {
  const {t} = useTranslation();
  const {summary, previousSummary, isCurrentWeek} = report;
  return STAT_NAMES.map(statName => {
    const count = summary[statName];
    const previousCount = previousSummary?.[statName] ?? null;
    return (
      <StatCard
        key={statName}
        statName={statName}
        label={t(`report.stats.${statName}`)}
        value={
          statName === 'goalDayCount'
            ? t('report.goalDays', {count})
            : t(`report.values.${statName}`, {count})
        }>
        <ChangeLine
          statName={statName}
          change={compareWeeks(count, previousCount, !isCurrentWeek)}
        />
      </StatCard>
    );
  });
}

const styles = StyleSheet.create({
  change: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  changeText: {flexShrink: 1},
});
