import {useShallow} from 'zustand/react/shallow';
import type {AccessContext} from '../../domain/progress/access';
import {useAppStore} from '../../store/AppStoreContext';
import {selectAccessContext} from '../../store/selectors';

export function useAccessContext(): AccessContext {
  return useAppStore(useShallow(selectAccessContext));
}
