import type {TFunction} from 'i18next';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReminderSettings} from '../../../domain/reminders';
import type {ReminderService} from '../../../services/reminders/ReminderService';
import {useServices} from '../../../services/ServicesContext';
import {useAppStoreApi} from '../../../store/AppStoreContext';
import type {ReminderFault} from '../../../store/slices/settingsSlice';

/** Never prompts and never rejects: it resolves to the fault to show, if any. */
async function applySchedule(
  reminders: ReminderService,
  {enabled, days, time}: ReminderSettings,
  t: TFunction,
): Promise<ReminderFault | null> {
  try {
    const isDenied = enabled && !(await reminders.hasPermission());
    if (enabled && !isDenied && days.length > 0) {
      const message = t('reminders.message', {returnObjects: true});
      await reminders.schedule(days, time, message);
    } else {
      await reminders.cancelAll();
    }
    return isDenied ? 'permissionDenied' : null;
  } catch {
    return 'scheduleFailed';
  }
}

/**
 * Keeps the device's reminders equal to the settings. Each foreground reschedules too,
 * because the time zone or the permission may have changed meanwhile.
 */
export function useReminderSchedule() {
  const {lifecycle, reminders} = useServices();
  const store = useAppStoreApi();
  const {t} = useTranslation();

  const lastUpdateRef = useRef(Promise.resolve());

  // `t` changes with the language.
  useEffect(() => {
    // One at a time: an earlier update that finished last would restore outdated settings.
    function enqueueUpdate() {
      lastUpdateRef.current = lastUpdateRef.current.then(async () => {
        const {reminderSettings, setReminderFault} = store.getState();
        setReminderFault(await applySchedule(reminders, reminderSettings, t));
      });
    }

    enqueueUpdate();
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (state.reminderSettings !== previousState.reminderSettings) {
        enqueueUpdate();
      }
    });
    const unsubscribeFromLifecycle = lifecycle.subscribe(state => {
      if (state === 'active') {
        enqueueUpdate();
      }
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
    };
  }, [lifecycle, reminders, store, t]);
}
