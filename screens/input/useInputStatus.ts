import {useCallback, useSyncExternalStore} from 'react';
import type {InputKind} from '../../domain/input';
import type {InputStatus} from '../../services/input/InputSource';
import {useServices} from '../../services/ServicesContext';

export function useInputStatus(kind: InputKind): InputStatus {
  const source = useServices().inputs[kind];
  const subscribe = useCallback(
    (onStatusChange: () => void) => source.subscribe({onStatusChange}),
    [source],
  );
  return useSyncExternalStore(subscribe, source.getStatus);
}
