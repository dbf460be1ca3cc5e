import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/ServicesContext';
import {useAppStoreApi} from '../../store/AppStoreContext';
import {useLifecycleListener} from '../hooks/useLifecycleListener';

/** Starts the services that run for the app's lifetime, and re-reads on each foreground what may have changed meanwhile. */
export function useAppLifecycle() {
  const {billing, inputs, locale, pianoSampler} = useServices();
  const store = useAppStoreApi();
  const {i18n} = useTranslation();

  const refreshExternalState = useCallback(() => {
    const {refreshEntitlement, refreshToday, retryWrites} = store.getState();
    retryWrites();
    refreshToday();
    refreshEntitlement();
    inputs.mic.refreshStatus();
  }, [inputs, store]);

  useEffect(refreshExternalState, [refreshExternalState]);

  useLifecycleListener(state => {
    if (state !== 'active') {
      return;
    }
    refreshExternalState();
    if (locale.getLanguage() !== i18n.language) {
      i18n.changeLanguage(locale.getLanguage());
    }
  });

  useEffect(
    () => billing.subscribe(store.getState().refreshEntitlement),
    [billing, store],
  );

  useEffect(() => {
    pianoSampler
      .load()
      .catch(() => store.getState().setSoundFailure({caption: null}));
  }, [pianoSampler, store]);

  useEffect(() => inputs.midi.start(), [inputs]);

  useEffect(
    () =>
      inputs.midi.subscribe({
        onStatusChange(status) {
          if (status === 'ready') {
            store.getState().selectInputKind('midi');
          }
        },
      }),
    [inputs, store],
  );
}
