import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {AccessContext} from '../../domain/progress/access';
import {useAppStoreApi} from '../../store/AppStoreContext';
import {selectAccessContext} from '../../store/selectors';

/** Follows the store only while the screen is focused, so that a saved result does not re-render the screens under Play. */
export function useAccessContext(): AccessContext {
  const store = useAppStoreApi();
  const navigation = useNavigation();
  const selectContext = useShallow(selectAccessContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribes = [
        navigation.addListener('focus', onChange),
        store.subscribe(() => navigation.isFocused() && onChange()),
      ];
      return () => unsubscribes.forEach(unsubscribe => unsubscribe());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selectContext(store.getState()));
}
