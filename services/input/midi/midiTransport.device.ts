import {Platform} from 'react-native';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';
import type {Spec} from '../../../specs/NativeMidiInput';
import type {BluetoothPairingResult} from '../InputSource';
import type {MidiTransport} from './MidiTransport';

/** Android 12, the first version in which `BLUETOOTH_CONNECT` is a runtime permission. */
const BLUETOOTH_CONNECT_API_LEVEL = 31;

const PAIRING_RESULTS: readonly BluetoothPairingResult[] = [
  'finished',
  'cancelled',
  'denied',
  'unavailable',
];

/** On iOS the system's chooser shows the permission prompt itself. */
async function requestBluetoothPermission(): Promise<boolean> {
  if (
    Platform.OS !== 'android' ||
    Platform.Version < BLUETOOTH_CONNECT_API_LEVEL
  ) {
    return true;
  }
  const status = await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  return status === RESULTS.GRANTED;
}

export function createMidiTransport(nativeMidiInput: Spec): MidiTransport {
  return {
    start(listener) {
      let isStarted = true;
      const reportUnavailable = () => {
        if (isStarted) {
          listener.onUnavailable();
        }
      };
      const subscriptions = [
        nativeMidiInput.onPacket(packet => listener.onPacket(packet)),
        nativeMidiInput.onDevicesChange(({devices}) =>
          listener.onDevicesChange(devices),
        ),
      ];
      nativeMidiInput.start().then(isAvailable => {
        if (!isAvailable) {
          reportUnavailable();
        }
      }, reportUnavailable);
      return () => {
        isStarted = false;
        subscriptions.forEach(subscription => subscription.remove());
        nativeMidiInput.stop();
      };
    },

    async pairBluetooth() {
      if (!(await requestBluetoothPermission())) {
        return 'denied';
      }
      const nativeResult = await nativeMidiInput.pairBluetooth();
      return (
        PAIRING_RESULTS.find(result => result === nativeResult) ?? 'failed'
      );
    },
  };
}
