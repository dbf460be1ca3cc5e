import {AppRegistry} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from './App';
import {name as appName} from './app.json';
import {registerReminderBackgroundHandler} from './services/reminders/reminders.device';
import type {Services} from './services/Services';

/**
 * Registers the root component of a phone build. `createServices` runs once, when a window
 * first opens: Android also loads the entry without one, to deliver a reminder.
 */
export function registerApp(createServices: () => Services): void {
  let cachedServices: Services | undefined;

  registerReminderBackgroundHandler();
  AppRegistry.registerComponent(appName, () => {
    const services = cachedServices ?? createServices();
    cachedServices = services;
    return function Root() {
      return (
        <SafeAreaProvider>
          <App services={services} />
        </SafeAreaProvider>
      );
    };
  });
}
