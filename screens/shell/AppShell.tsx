import {ErrorBoundary} from '../../components/ErrorBoundary';
import {AppNavigator} from '../navigation/AppNavigator';
import {useReminderSchedule} from '../parents/reminders/useReminderSchedule';
import {FaultBanner} from './FaultBanner';
import {useAppLifecycle} from './useAppLifecycle';
import {useParentAreaTimeout} from './useParentAreaTimeout';

/** The navigator, with everything that outlives a screen. */
export function AppShell() {
  useAppLifecycle();
  useParentAreaTimeout();
  useReminderSchedule();
  return (
    <>
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
      <FaultBanner />
    </>
  );
}
