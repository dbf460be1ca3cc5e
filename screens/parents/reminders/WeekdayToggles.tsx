import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {Button} from '../../../components/buttons/Button';
import {
  COLORS,
  RADII,
  SPACING,
  TEAL,
  TOUCH_TARGETS,
} from '../../../config/theme';
import {useColumnLayout} from '../useColumnLayout';
import {WEEKDAY_KEYS} from '../weekdays';

interface WeekdayTogglesProps {
  /** ISO weekdays. */
  days: readonly number[];
  onChange(days: number[]): void;
}

export function WeekdayToggles({days, onChange}: WeekdayTogglesProps) {
  const {t} = useTranslation();
  const {scale, textScale, isTall} = useColumnLayout();
  const minHeight = (isTall ? 72 : TOUCH_TARGETS.parent) * scale;
  return (
    <View style={[styles.row, {gap: SPACING.sm * scale}]}>
      {WEEKDAY_KEYS.map((weekdayKey, dayIndex) => {
        const isoWeekday = dayIndex + 1;
        const isChecked = days.includes(isoWeekday);
        const color = isChecked ? COLORS.white : COLORS.textSecondary;
        const toggledDays = isChecked
          ? days.filter(day => day !== isoWeekday)
          : [...days, isoWeekday].sort();
        return (
          <Button
            key={weekdayKey}
            role="checkbox"
            isChecked={isChecked}
            label={t(`report.weekdays.${weekdayKey}`)}
            onPress={() => onChange(toggledDays)}
            radius={RADII.tile}
            faceColor={isChecked ? TEAL.dark : COLORS.white}
            edgeColor={isChecked ? COLORS.tealShade : COLORS.disabledEdge}
            style={[styles.toggle, {flexBasis: 70 * textScale}]}
            faceStyle={[styles.face, {minHeight}]}>
            {isChecked && <Icon name="check" size={16 * scale} color={color} />}
            <AppText color={color}>
              {t(`report.shortWeekdays.${weekdayKey}`)}
            </AppText>
          </Button>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  toggle: {flexGrow: 1},
  face: {flexDirection: 'row', gap: SPACING.xs},
});
