import type {Unsubscribe} from '../../subscription';
import type {BluetoothPairingResult, MidiDevice} from '../InputSource';

export interface MidiPacket {
  /** The `MidiDevice.id` of the port. Each port is a separate byte stream. */
  readonly sourceId: string;
  /** MIDI 1.0 bytes. A message may be split across packets. */
  readonly bytes: number[];
  /** Arrival time on the platform's monotonic clock, whose origin differs from the `Clock`'s. */
  readonly timestampMs: number;
}

export interface MidiTransportListener {
  onPacket(packet: MidiPacket): void;
  /** Receives the whole list: once after `start`, then on every change. */
  onDevicesChange(devices: readonly MidiDevice[]): void;
  /** The platform has no MIDI service. */
  onUnavailable(): void;
}

/** Moves raw MIDI bytes from the platform to TypeScript. */
export interface MidiTransport {
  start(listener: MidiTransportListener): Unsubscribe;
  pairBluetooth(): Promise<BluetoothPairingResult>;
}
