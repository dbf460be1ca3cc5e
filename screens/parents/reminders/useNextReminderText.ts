import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {getISODay} from 'date-fns/getISODay';
import {min} from 'date-fns/min';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../config/i18n/useLanguage';
import {getNextOccurrence} from '../../../services/reminders/getNextOccurrence';
import {useServices} from '../../../services/ServicesContext';
import {useAppStore} from '../../../store/AppStoreContext';
import {useCurrentDate} from '../useCurrentDate';
import {getWeekdayKey} from '../weekdays';

/** Returns the next reminder in words ("Tomorrow at 17:30"), or null when none is scheduled. */
export function useNextReminderText(): string | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const {locale} = useServices();
  const now = useCurrentDate();
  const {enabled, days, time} = useAppStore(state => state.reminderSettings);
  const reminderFault = useAppStore(state => state.reminderFault);
  if (!enabled || days.length === 0 || reminderFault !== null) {
    return null;
  }

  const nextDate = min(days.map(day => getNextOccurrence(now, day, time)));
  const relativeDays = [t('reminders.today'), t('reminders.tomorrow')];
  return t('reminders.dayAndTime', {
    day:
      relativeDays[differenceInCalendarDays(nextDate, now)] ??
      t(`report.weekdays.${getWeekdayKey(getISODay(nextDate))}`),
    time: nextDate.toLocaleTimeString(language, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: locale.uses24HourClock() ? 'h23' : 'h12',
    }),
  });
}
