import {ErrorBoundary} from '../../components/ErrorBoundary';
import {AppNavigator} from '../navigation/AppNavigator';
import {usePeriodicEntitlementRefresh} from '../parents/plan/usePeriodicEntitlementRefresh';
import {useReminderSchedule} from '../parents/reminders/useReminderSchedule';
import {FaultBanner} from './FaultBanner';
import {useAppLifecycle} from './useAppLifecycle';
import {useParentAreaTimeout} from './useParentAreaTimeout';

/** The navigator, with everything that outlives a screen. */
export function AppShell() {
  useAppLifecycle();
  useParentAreaTimeout();
  usePeriodicEntitlementRefresh();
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
