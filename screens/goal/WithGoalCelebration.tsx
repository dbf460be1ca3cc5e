import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useState, type ReactNode} from 'react';
import {useAppStore, useAppStoreApi} from '../../store/AppStoreContext';
import {selectIsCelebrationDue} from '../../store/selectors';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import {GoalCelebration} from './GoalCelebration';

/** Shows the daily goal's celebration in place of `children` when it is due and the screen is focused. */
export function WithGoalCelebration({children}: {children: ReactNode}) {
  const store = useAppStoreApi();
  const isFocused = useIsFocused();
  const isDue = useAppStore(selectIsCelebrationDue) && isFocused;
  const [isCelebrating, setIsCelebrating] = useState(false);

  useLayoutEffect(() => {
    if (!isDue) {
      return;
    }
    // After midnight, yesterday's total must not use up today's celebration.
    store.getState().refreshToday();
    if (selectIsCelebrationDue(store.getState())) {
      setIsCelebrating(true);
      store.getState().recordGoalCelebration();
    }
  }, [isDue, store]);

  if (isCelebrating) {
    return (
      <DoubleTapGuard key="celebration">
        <GoalCelebration onDismiss={() => setIsCelebrating(false)} />
      </DoubleTapGuard>
    );
  }
  return isDue ? null : <DoubleTapGuard>{children}</DoubleTapGuard>;
}
