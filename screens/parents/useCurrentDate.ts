import {useReducer} from 'react';
import {useServices} from '../../services/ServicesContext';
import {useLifecycleListener} from '../hooks/useLifecycleListener';

/** Returns the wall-clock time, and renders again on each lifecycle change, when the date or time zone may differ. */
export function useCurrentDate(): Date {
  const {clock} = useServices();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useLifecycleListener(() => requestRender());
  return clock.getDate();
}
