import NativeBilling from '../specs/NativeBilling';
import NativeMicrophone from '../specs/NativeMicrophone';
import NativeMidiInput from '../specs/NativeMidiInput';
import {createAudioServices} from './audio/audioServices.device';
import {createStoreBilling} from './billing/storeBilling.device';
import {systemClock as clock} from './clock/systemClock';
import {createInputSources} from './input/createInputSources';
import {createMicrophoneCapture} from './input/microphone/microphoneCapture.device';
import {createMidiTransport} from './input/midi/midiTransport.device';
import {deviceKeepAwake} from './keepAwake/keepAwake.device';
import {systemLifecycle} from './lifecycle/systemLifecycle';
import {deviceLinks} from './links/links.device';
import {deviceLocale} from './locale/locale.device';
import {createPermissions} from './permissions/permissions.device';
import {createReminders} from './reminders/reminders.device';
import type {Services} from './Services';
import {createKeyValueStore} from './storage/keyValueStore.device';
import {DeviceTimePicker} from './timePicker/TimePicker.device';

export function createDeviceServices(): Services {
  const {audioPlayer, pianoSampler, narration} = createAudioServices({clock});
  const permissions = createPermissions();
  return {
    audioPlayer,
    billing: createStoreBilling(NativeBilling),
    clock,
    inputs: createInputSources({
      midiTransport: createMidiTransport(NativeMidiInput),
      microphoneCapture: createMicrophoneCapture(NativeMicrophone),
      permissions,
      clock,
      pianoSampler,
      narration,
    }),
    keepAwake: deviceKeepAwake,
    keyValueStore: createKeyValueStore(),
    lifecycle: systemLifecycle,
    links: deviceLinks,
    locale: deviceLocale,
    narration,
    permissions,
    pianoSampler,
    random: Math.random,
    reminders: createReminders(clock),
    TimePicker: DeviceTimePicker,
  };
}
