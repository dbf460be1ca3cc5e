import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../../services/ServicesContext';

/** Playing a real piano involves no touches, so the device would otherwise sleep. */
export function useKeepAwake() {
  const {keepAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
