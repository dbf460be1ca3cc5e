import {addDays} from 'date-fns/addDays';
import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';
import {DAYS_PER_WEEK, type LocalDate} from '../../../domain/calendar';
import {getItemAt} from '../../../domain/getItemAt';

/** Returns "Jan 4 – 10", with the year when the week ended in a year before `today`. */
export function formatWeekRange(
  weekStart: LocalDate,
  today: LocalDate,
  t: TFunction,
): string {
  const start = parseISO(weekStart);
  const end = addDays(start, DAYS_PER_WEEK - 1);
  const getMonthName = (date: Date) =>
    getItemAt(t('report.months', {returnObjects: true}), date.getMonth());
  const isSameMonth = start.getMonth() === end.getMonth();
  const range = t(`report.range.${isSameMonth ? 'sameMonth' : 'twoMonths'}`, {
    startDay: start.getDate(),
    startMonth: getMonthName(start),
    endDay: end.getDate(),
    endMonth: getMonthName(end),
  });
  const year = end.getFullYear();
  return year < parseISO(today).getFullYear()
    ? t('report.range.withYear', {range, year})
    : range;
}
