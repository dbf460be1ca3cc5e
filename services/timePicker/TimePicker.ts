import type {ComponentType} from 'react';
import type {Language} from '../../domain/language';

export interface TimePickerProps {
  /** "HH:mm". */
  time: string;
  language: Language;
  is24Hour: boolean;
  accessibilityLabel: string;
  onChange(time: string): void;
}

/** Shows the time, and lets the user change it with the platform's picker. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
