import {COLORS, FONTS, RADII, TEAL, TOUCH_TARGETS} from '../../config/theme';
import type {TimePickerProps} from '../../services/timePicker/TimePicker';

const INPUT_STYLE = {
  height: TOUCH_TARGETS.parent,
  padding: '0 12px',
  border: `2px solid ${COLORS.border}`,
  borderRadius: RADII.tile,
  color: TEAL.dark,
  font: `22px ${FONTS.displayBold}`,
};

export function BrowserTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={time}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}
