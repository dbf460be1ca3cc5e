import {useState} from 'react';
import {useLifecycleListener} from './useLifecycleListener';

export function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useLifecycleListener(state => setIsInBackground(state === 'background'));
  return isInBackground;
}
