import {getItemAt} from '../../domain/getItemAt';

/** Translation keys, in ISO order. */
export const WEEKDAY_KEYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

/** `isoWeekday` is 1 for Monday. */
export function getWeekdayKey(isoWeekday: number) {
  return getItemAt(WEEKDAY_KEYS, isoWeekday - 1);
}
