import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {AccessContext} from '../../domain/progress/access';
import {useAppStoreApi} from '../../store/AppStoreContext';
import {selectAccessContext} from '../../store/selectors';

const ignoreChanges = () => () => {};

/** Follows the store only while the screen is focused, so that a saved result does not re-render the screens under Play. */
export function useAccessContext(): AccessContext {
  const store = useAppStoreApi();
  const selectContext = useShallow(selectAccessContext);
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => selectContext(store.getState()));
}
