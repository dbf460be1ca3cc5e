import {addDays} from 'date-fns/addDays';
import {getISODay} from 'date-fns/getISODay';
import {setTimeOfDay} from '../timePicker/timeOfDay';

const DAYS_PER_WEEK = 7;

/** Returns the first local `time` ("HH:mm") on `isoWeekday` (1 = Monday) that is later than `after`. */
export function getNextOccurrence(
  after: Date,
  isoWeekday: number,
  time: string,
): Date {
  const dayCount =
    (isoWeekday - getISODay(after) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const occurrence = setTimeOfDay(addDays(after, dayCount), time);
  return occurrence > after
    ? occurrence
    : setTimeOfDay(addDays(after, DAYS_PER_WEEK), time);
}
