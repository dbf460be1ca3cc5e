import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconWell} from '../../components/IconWell';
import {COLORS, PALETTES, SPACING, TEAL} from '../../config/theme';
import {useColumnLayout} from './useColumnLayout';

const STAT_STYLES = {
  minutes: {icon: 'clock', palette: TEAL},
  passedLessonCount: {icon: 'star', palette: PALETTES.re},
  goalDayCount: {icon: 'goal', palette: PALETTES.si},
} as const;

export type StatName = keyof typeof STAT_STYLES;

interface StatCardProps {
  statName: StatName;
  label: string;
  value: string;
  /** A line under the value. */
  children?: ReactNode;
}

export function StatCard({statName, label, value, children}: StatCardProps) {
  const {scale, isTall} = useColumnLayout();
  const {icon, palette} = STAT_STYLES[statName];
  const padding = {
    paddingHorizontal: 10 * scale,
    paddingVertical: (isTall ? SPACING.sm : SPACING.xs) * scale,
  };
  return (
    <Card accessible style={[styles.card, padding]}>
      <View style={styles.row}>
        <IconWell
          icon={icon}
          size={isTall ? 40 : 34}
          color={palette.dark}
          backgroundColor={palette.light}
        />
        <View style={styles.text}>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {label}
          </AppText>
          <AppText variant="number">{value}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flexShrink: 1},
});
