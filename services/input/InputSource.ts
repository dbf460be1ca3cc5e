import type {NoteOnEvent} from '../../domain/input';
import type {Unsubscribe} from '../subscription';

export type InputStatus =
  /** Notes can arrive. For the microphone: permission is granted, whether or not capture runs. */
  | 'ready'
  /** The first device listing or permission check has not finished. */
  | 'searching'
  /** MIDI: no piano is connected. */
  | 'disconnected'
  /** Microphone: permission is not granted. */
  | 'denied'
  /** Microphone: a call or another app stopped the capture. */
  | 'interrupted'
  /** The device has no such hardware or service. */
  | 'unavailable';

export interface InputListener {
  onNoteOn?(event: NoteOnEvent): void;
  /** The microphone reports a release shortly after each note-on. */
  onNoteOff?(midi: number): void;
  onStatusChange?(status: InputStatus): void;
}

export interface InputSource {
  getStatus(): InputStatus;
  subscribe(listener: InputListener): Unsubscribe;
  /** The keys that the screen is waiting for. Only the microphone uses the hint. */
  setExpectedNotes(midiNotes: readonly number[]): void;
}

export interface ScreenInputSource extends InputSource {
  pressKey(midi: number): void;
  releaseKey(midi: number): void;
}

export interface MidiDevice {
  readonly id: string;
  readonly name: string;
}

export type BluetoothPairingResult =
  'finished' | 'cancelled' | 'denied' | 'unavailable' | 'failed';

export interface MidiInputSource extends InputSource {
  /** Connects to every piano, now and when one is plugged in, until the returned function is called. */
  start(): Unsubscribe;
  /** Returns the same array until the list changes. */
  getDevices(): readonly MidiDevice[];
  subscribeToDevices(listener: () => void): Unsubscribe;
  /** Opens the system's chooser. May prompt, so call it only behind the parental gate. */
  pairBluetooth(): Promise<BluetoothPairingResult>;
}

export interface MicrophoneInputSource extends InputSource {
  /** Reads the permission again without prompting, and updates the status. */
  refreshStatus(): Promise<void>;
  /** Captures until the returned function is called. Never prompts. */
  startListening(tuningOffsetCents: number): Unsubscribe;
  /** Input level from 0 to 1, about ten times a second while listening. */
  subscribeToLevel(listener: (level: number) => void): Unsubscribe;
  /** Frequency of each struck single note while listening, for the tuning test. */
  subscribeToPitch(listener: (frequencyHz: number) => void): Unsubscribe;
}

export interface InputSources {
  readonly midi: MidiInputSource;
  readonly mic: MicrophoneInputSource;
  readonly screen: ScreenInputSource;
}
