import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {FullScreenMessage} from './components/FullScreenMessage';
import {LayoutProvider} from './components/layout/LayoutContext';
import {createI18n} from './config/i18n/createI18n';
import {TITLED_CONTENT} from './content/titledContent';
import {AppShell} from './screens/shell/AppShell';
import type {Services} from './services/Services';
import {ServicesContext} from './services/ServicesContext';
import {AppStoreContext} from './store/AppStoreContext';
import {createAppStore, hasNewerSchema} from './store/createAppStore';

/** The entry point supplies `services` and the safe-area context. */
export function App({services}: {services: Services}) {
  const [i18n] = useState(() =>
    createI18n(services.locale.getLanguage(), TITLED_CONTENT),
  );
  const [store] = useState(() =>
    hasNewerSchema(services.keyValueStore) ? null : createAppStore(services),
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <LayoutProvider>
            {store ? (
              <AppStoreContext value={store}>
                <AppShell />
              </AppStoreContext>
            ) : (
              <FullScreenMessage
                title={i18n.t('faults.newerDataTitle')}
                body={i18n.t('faults.newerDataBody')}
              />
            )}
          </LayoutProvider>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
