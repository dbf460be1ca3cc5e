import {TextInput} from 'react-native';
import {createFakeBilling, type FakeBilling} from '../dev/billing.fake';
import {seedFamily, type SampleChild} from '../dev/sampleFamily';
import type {Language} from '../domain/language';
import type {RandomSource} from '../domain/random';
import type {LifecycleState} from '../services/lifecycle/AppLifecycle';
import type {PermissionStatus} from '../services/permissions/PermissionService';
import type {Services} from '../services/Services';
import {createEmitter} from '../services/subscription';
import type {TimePickerProps} from '../services/timePicker/TimePicker';
import {createFakeAudio} from './audio.fake';
import {createFakeClock} from './clock.fake';
import {createFakeInputs} from './input.fake';
import {createFakeKeyValueStore} from './keyValueStore.fake';
import {createFakePermissions} from './permissions.fake';
import {createFakeReminders} from './reminders.fake';
import {createSeededRandom} from './seededRandom';

/** A Monday afternoon, in local time. */
const DEFAULT_DATE = new Date(2027, 0, 11, 16);

export interface TestDeviceOptions {
  children?: readonly SampleChild[];
  storedEntries?: Record<string, string>;
  /** Pass one fake to two devices to share a store account. */
  billing?: FakeBilling;
  microphonePermission?: PermissionStatus;
  language?: Language;
  date?: Date;
  random?: RandomSource;
}

function FakeTimePicker({time, accessibilityLabel, onChange}: TimePickerProps) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={time}
      onChangeText={onChange}
    />
  );
}

/** A phone for whole-app tests: every service as a fake. It outlives a launch, so a test can restart the app on it. */
export function createTestDevice(options: TestDeviceOptions = {}) {
  const clock = createFakeClock(options.date ?? DEFAULT_DATE);
  const keyValueStore = createFakeKeyValueStore(options.storedEntries);
  if (options.children) {
    seedFamily(keyValueStore, options.children, clock.getDate());
  }
  const permissions = createFakePermissions(options.microphonePermission);
  const {inputs, piano, microphone, getListenerCount} = createFakeInputs({
    clock,
    permissions,
  });
  const system = {
    language: options.language ?? 'en',
    isKeptAwake: false,
    openedUrls: [] as string[],
    settingsOpenCount: 0,
  };

  const services = {
    ...createFakeAudio({clock}),
    billing: options.billing ?? createFakeBilling(),
    clock,
    inputs,
    keepAwake: {
      activate() {
        system.isKeptAwake = true;
      },
      deactivate() {
        system.isKeptAwake = false;
      },
    },
    keyValueStore,
    lifecycle: createEmitter<LifecycleState>(),
    links: {
      async openUrl(url) {
        system.openedUrls.push(url);
      },
      async openAppSettings() {
        system.settingsOpenCount += 1;
      },
    },
    locale: {getLanguage: () => system.language, uses24HourClock: () => true},
    permissions,
    random: options.random ?? createSeededRandom(1),
    reminders: createFakeReminders(),
    TimePicker: FakeTimePicker,
  } satisfies Services;

  return {
    ...services,
    piano,
    microphone,
    system,
    getInputListenerCount: getListenerCount,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
