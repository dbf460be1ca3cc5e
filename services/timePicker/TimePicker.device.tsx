import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform, Pressable, StyleSheet, Text} from 'react-native';
import {
  PINK,
  RADII,
  SPACING,
  TEXT_VARIANTS,
  TOUCH_TARGETS,
} from '../../config/theme';
import {getTimeOfDay, setTimeOfDay} from './timeOfDay';
import type {TimePickerProps} from './TimePicker';

/** The pickers take a `Date`. This day has no daylight-saving gap, so every time exists on it. */
const REFERENCE_DATE = new Date(2026, 0, 15);

export function DeviceTimePicker({
  time,
  language,
  is24Hour,
  accessibilityLabel,
  onChange,
}: TimePickerProps) {
  const value = setTimeOfDay(REFERENCE_DATE, time);
  const reportChange = (_event: unknown, date: Date) =>
    onChange(getTimeOfDay(date));

  if (Platform.OS === 'ios') {
    // UIDatePicker takes its hour cycle from the locale alone.
    const locale = language === 'en' && is24Hour ? 'en-GB' : language;
    return (
      <DateTimePicker
        mode="time"
        display="compact"
        value={value}
        locale={locale}
        accentColor={PINK.dark}
        accessibilityLabel={accessibilityLabel}
        onValueChange={reportChange}
        style={styles.compactPicker}
      />
    );
  }

  const timeText = value.toLocaleTimeString(language, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
  });
  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour,
      onValueChange: reportChange,
    });
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{text: timeText}}
      onPress={openDialog}
      style={({pressed}) => [styles.button, pressed && styles.pressedButton]}>
      <Text style={styles.timeText}>{timeText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compactPicker: {minHeight: TOUCH_TARGETS.parent},
  button: {
    minHeight: TOUCH_TARGETS.parent,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: PINK.base,
    backgroundColor: PINK.light,
  },
  pressedButton: {opacity: 0.7},
  timeText: {
    ...TEXT_VARIANTS.number,
    color: PINK.dark,
    includeFontPadding: false,
    textAlign: 'center',
  },
});
