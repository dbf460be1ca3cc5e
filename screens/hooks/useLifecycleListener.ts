import {useEffect, useEffectEvent} from 'react';
import type {LifecycleState} from '../../services/lifecycle/AppLifecycle';
import {useServices} from '../../services/ServicesContext';

export function useLifecycleListener(
  onChange: (state: LifecycleState) => void,
) {
  const {lifecycle} = useServices();
  const handleChange = useEffectEvent(onChange);
  useEffect(
    () => lifecycle.subscribe(state => handleChange(state)),
    [lifecycle],
  );
}
