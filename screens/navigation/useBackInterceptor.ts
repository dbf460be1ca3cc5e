import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {AppNavigation} from './routes';

/**
 * While `isEnabled`, calls `onBack` in place of leaving when Android's back button is pressed
 * or `goBack` is called. `pop`, `popTo` and `replace` still leave.
 */
export function useBackInterceptor(isEnabled: boolean, onBack: () => void) {
  const navigation = useNavigation<AppNavigation>();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', event => {
      if (event.data.action.type === 'GO_BACK') {
        event.preventDefault();
        handleBack();
      }
    });
  }, [isEnabled, navigation]);
}
