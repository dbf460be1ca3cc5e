import {TurboModuleRegistry} from 'react-native';
import type {CodegenTypes, TurboModule} from 'react-native';

type PacketEvent = {
  sourceId: string;
  /** MIDI 1.0 bytes, 0 to 255. */
  bytes: number[];
  timestampMs: number;
};

type DevicesEvent = {
  /** One entry for each open port. */
  devices: {id: string; name: string}[];
};

export interface Spec extends TurboModule {
  /** Opens every hardware port, now and on hot-plug. Resolves to false when the platform has no MIDI service. */
  start(): Promise<boolean>;
  stop(): void;
  /** Shows the system's chooser. Resolves to a `BluetoothPairingResult`. */
  pairBluetooth(): Promise<string>;

  readonly onPacket: CodegenTypes.EventEmitter<PacketEvent>;
  /** Emitted once after `start`, then on every change. */
  readonly onDevicesChange: CodegenTypes.EventEmitter<DevicesEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMidiInput');
