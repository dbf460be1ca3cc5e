import {useRef} from 'react';
import {useServices} from '../../../services/ServicesContext';
import {useAppStoreApi} from '../../../store/AppStoreContext';

/**
 * Returns a function that turns reminders on or off. They stay on after a refused prompt,
 * so that allowing notifications in the system settings is all that remains to do.
 */
export function useReminderSwitch() {
  const {reminders} = useServices();
  const store = useAppStoreApi();
  const isPromptOpenRef = useRef(false);

  return async function setEnabled(enabled: boolean) {
    const {runWithSystemSheet, setReminderFault, updateReminderSettings} =
      store.getState();
    if (isPromptOpenRef.current) {
      return;
    }
    try {
      if (enabled) {
        isPromptOpenRef.current = true;
        await runWithSystemSheet(() => reminders.requestPermission());
      }
      updateReminderSettings({enabled});
    } catch {
      setReminderFault('scheduleFailed');
    } finally {
      isPromptOpenRef.current = false;
    }
  };
}
