import {systemClock as clock} from '../services/clock/systemClock';
import {createInputSources} from '../services/input/createInputSources';
import {systemLifecycle} from '../services/lifecycle/systemLifecycle';
import type {Services} from '../services/Services';
import {createFakeKeyValueStore} from '../test/keyValueStore.fake';
import {createFakePermissions} from '../test/permissions.fake';
import {createFakeReminders} from '../test/reminders.fake';
import {createFakeBilling} from './billing.fake';
import type {PreviewOptions} from './previewOptions';
import {SAMPLE_FAMILIES, seedFamily} from './sampleFamily';
import {browserStore} from './standIns/browserStore';
import {BrowserTimePicker} from './standIns/BrowserTimePicker';
import {createWebAudioServices} from './standIns/webAudioServices';
import {createWebMicrophoneCapture} from './standIns/webMicrophoneCapture';
import {createWebMidiTransport} from './standIns/webMidiTransport';
import {createWebPermissions} from './standIns/webPermissions';

function createKeyValueStore({family, storedEntries = {}}: PreviewOptions) {
  if (family === undefined) {
    return browserStore;
  }
  const store = createFakeKeyValueStore();
  seedFamily(
    store,
    typeof family === 'string' ? SAMPLE_FAMILIES[family] : family,
    clock.getDate(),
  );
  Object.entries(storedEntries).forEach(([key, value]) =>
    store.setString(key, value),
  );
  return store;
}

export function createPreviewServices(options: PreviewOptions) {
  const billing = createFakeBilling(options.plan);
  billing.configure(options.billing ?? {});
  const reminders = createFakeReminders();
  reminders.setPermissionResult(options.notifications !== 'denied');
  const permissions = options.microphone
    ? createFakePermissions(options.microphone)
    : createWebPermissions();
  const audio = createWebAudioServices({clock});
  const language = options.language ?? 'en';

  return {
    ...audio,
    billing,
    clock,
    inputs: createInputSources({
      ...audio,
      midiTransport: createWebMidiTransport(),
      microphoneCapture: createWebMicrophoneCapture(),
      permissions,
      clock,
    }),
    keepAwake: {activate() {}, deactivate() {}},
    keyValueStore: createKeyValueStore(options),
    lifecycle: systemLifecycle,
    links: {
      async openUrl(url) {
        window.open(url);
      },
      async openAppSettings() {
        console.info('A phone opens its settings for Solfari here.');
      },
    },
    locale: {
      getLanguage: () => language,
      uses24HourClock: () => language === 'vi',
    },
    permissions,
    random: Math.random,
    reminders,
    TimePicker: BrowserTimePicker,
  } satisfies Services;
}

type PreviewServices = ReturnType<typeof createPreviewServices>;

declare global {
  interface Window {
    /** For the preview's panel and for browser tests. */
    previewServices: PreviewServices;
  }
}
