import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';

/** A day in the device's time zone, as "yyyy-MM-dd". Such strings sort by date. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

export function getLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the Monday of the week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return getLocalDate(startOfISOWeek(parseISO(localDate)));
}

export function addLocalDays(
  localDate: LocalDate,
  dayCount: number,
): LocalDate {
  return getLocalDate(addDays(parseISO(localDate), dayCount));
}
