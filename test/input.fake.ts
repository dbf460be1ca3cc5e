import type {Clock} from '../services/clock/Clock';
import {createInputEmitter} from '../services/input/inputEmitter';
import type {
  BluetoothPairingResult,
  InputSources,
  MicrophoneInputSource,
  MidiDevice,
} from '../services/input/InputSource';
import {STATUS_BY_PERMISSION} from '../services/input/microphone/microphoneStatus';
import {createMidiSource} from '../services/input/midi/midiSource';
import type {
  MidiTransport,
  MidiTransportListener,
} from '../services/input/midi/MidiTransport';
import {createScreenSource} from '../services/input/screen/screenSource';
import type {PermissionService} from '../services/permissions/PermissionService';
import {createEmitter, type Unsubscribe} from '../services/subscription';

const VELOCITY = 80;
/** The platform's clock has another origin than the `Clock`. */
const PLATFORM_CLOCK_OFFSET_MS = 5_000_000;

interface SendOptions {
  /** Defaults to the device that was connected last. */
  sourceId?: string;
  /** How long the packet waited for the JS thread. */
  deliveryDelayMs?: number;
}

function createFakePiano(clock: Clock) {
  let listener: MidiTransportListener | null = null;
  let devices: MidiDevice[] = [];
  let isAvailable = true;
  let pairingResult: BluetoothPairingResult = 'finished';

  function reportDevices(): void {
    if (isAvailable) {
      listener?.onDevicesChange(devices);
    } else {
      listener?.onUnavailable();
    }
  }

  function sendBytes(
    bytes: number[],
    {sourceId = devices.at(-1)?.id, deliveryDelayMs = 0}: SendOptions = {},
  ): void {
    if (sourceId === undefined) {
      throw new Error('sendBytes needs a device: call piano.connect() first');
    }
    const timestampMs =
      clock.getMonotonicMs() + PLATFORM_CLOCK_OFFSET_MS - deliveryDelayMs;
    listener?.onPacket({sourceId, bytes, timestampMs});
  }

  const transport: MidiTransport = {
    start(nextListener) {
      listener = nextListener;
      reportDevices();
      return () => {
        listener = null;
      };
    },
    pairBluetooth: async () => pairingResult,
  };

  const piano = {
    connect(id = 'piano-1', name = 'Digital Piano') {
      devices = [...devices.filter(device => device.id !== id), {id, name}];
      reportDevices();
    },
    /** Without `id`, disconnects every device. */
    disconnect(id?: string) {
      devices = devices.filter(device => id !== undefined && device.id !== id);
      reportDevices();
    },
    sendBytes,
    playNote(midi: number) {
      sendBytes([0x90, midi, VELOCITY]);
      sendBytes([0x80, midi, 0]);
    },
    makeUnavailable() {
      isAvailable = false;
      reportDevices();
    },
    setPairingResult(result: BluetoothPairingResult) {
      pairingResult = result;
    },
    isStarted: () => listener !== null,
  };
  return {transport, piano};
}

function createFakeMicrophone(clock: Clock, permissions: PermissionService) {
  const emitter = createInputEmitter('searching');
  const levels = createEmitter<number>();
  const pitches = createEmitter<number>();
  const sessions = new Set<{tuningOffsetCents: number}>();
  let expectedNotes: readonly number[] = [];

  const isListening = () =>
    sessions.size > 0 && emitter.getStatus() === 'ready';

  function endInterruption(): void {
    if (emitter.getStatus() === 'interrupted') {
      emitter.setStatus('ready');
    }
  }

  const source: MicrophoneInputSource = {
    getStatus: emitter.getStatus,
    subscribe: emitter.subscribe,
    setExpectedNotes(midiNotes) {
      expectedNotes = midiNotes;
    },
    async refreshStatus() {
      const permission = await permissions.checkMicrophone();
      emitter.setStatus(STATUS_BY_PERMISSION[permission]);
    },
    startListening(tuningOffsetCents) {
      const session = {tuningOffsetCents};
      sessions.add(session);
      return () => {
        sessions.delete(session);
        if (sessions.size === 0) {
          endInterruption();
        }
      };
    },
    subscribeToLevel: levels.subscribe,
    subscribeToPitch: pitches.subscribe,
  };

  const microphone = {
    playNote(midi: number) {
      if (isListening()) {
        const timestampMs = clock.getMonotonicMs();
        emitter.emitNoteOn({
          midi,
          velocity: VELOCITY,
          source: 'mic',
          timestampMs,
        });
        emitter.emitNoteOff(midi);
      }
    },
    emitPitch(frequencyHz: number) {
      if (isListening()) {
        pitches.emit(frequencyHz);
      }
    },
    emitLevel(level: number) {
      if (isListening()) {
        levels.emit(level);
      }
    },
    interrupt: () => emitter.setStatus('interrupted'),
    endInterruption,
    isListening,
    /** Of the latest open `startListening` call; undefined when there is none. */
    getTuningOffsetCents: () => [...sessions].at(-1)?.tuningOffsetCents,
    getExpectedNotes: () => expectedNotes,
  };
  return {source, microphone};
}

/** The real screen and MIDI sources, the latter over a scripted piano, and a scripted microphone. */
export function createFakeInputs({
  clock,
  permissions,
}: {
  clock: Clock;
  permissions: PermissionService;
}) {
  const subscriptions = new Set<Unsubscribe>();

  function trackSubscriptions<Listener>(
    subscribe: (listener: Listener) => Unsubscribe,
  ) {
    return (listener: Listener): Unsubscribe => {
      const unsubscribe = subscribe(listener);
      subscriptions.add(unsubscribe);
      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    };
  }

  const {transport, piano} = createFakePiano(clock);
  const {source: mic, microphone} = createFakeMicrophone(clock, permissions);
  const midi = createMidiSource(transport, clock);
  const screen = createScreenSource(clock);
  const inputs: InputSources = {
    midi: {
      ...midi,
      subscribe: trackSubscriptions(midi.subscribe),
      subscribeToDevices: trackSubscriptions(midi.subscribeToDevices),
    },
    mic: {
      ...mic,
      subscribe: trackSubscriptions(mic.subscribe),
      subscribeToLevel: trackSubscriptions(mic.subscribeToLevel),
      subscribeToPitch: trackSubscriptions(mic.subscribeToPitch),
    },
    screen: {...screen, subscribe: trackSubscriptions(screen.subscribe)},
  };
  return {
    inputs,
    piano,
    microphone,
    getListenerCount: () => subscriptions.size,
  };
}
