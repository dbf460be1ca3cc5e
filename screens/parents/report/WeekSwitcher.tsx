import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/art/Icon';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, RADII, TEAL, TOUCH_TARGETS} from '../../../config/theme';
import {formatWeekRange} from './formatWeekRange';
import type {WeeklyReport} from './useWeeklyReport';

/** Keeps the arrows still while the range changes. */
const MIN_RANGE_WIDTH = 170;

interface ArrowButtonProps {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onPress(): void;
}

function ArrowButton({label, icon, isDisabled, onPress}: ArrowButtonProps) {
  const size = TOUCH_TARGETS.parent * useLayout().scale;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.arrow,
        {width: size, height: size},
        pressed && styles.pressedArrow,
      ]}>
      <Icon
        name={icon}
        size={size / 2}
        color={isDisabled ? COLORS.disabledEdge : TEAL.dark}
      />
    </Pressable>
  );
}

export function WeekSwitcher({report}: {report: WeeklyReport}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return (
    <View style={styles.switcher}>
      <ArrowButton
        label={t('report.previousWeek')}
        icon="chevronLeft"
        isDisabled={report.isFirstWeek}
        onPress={report.showPreviousWeek}
      />
      <AppText
        aria-live="polite"
        align="center"
        style={{minWidth: MIN_RANGE_WIDTH * scale}}>
        {formatWeekRange(report.weekStart, report.today, t)}
      </AppText>
      <ArrowButton
        label={t('report.nextWeek')}
        icon="chevronRight"
        isDisabled={report.isCurrentWeek}
        onPress={report.showNextWeek}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
  },
  arrow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  pressedArrow: {backgroundColor: TEAL.light},
});
