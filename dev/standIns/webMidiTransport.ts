import type {
  MidiTransport,
  MidiTransportListener,
} from '../../services/input/midi/MidiTransport';

/** ALSA's loopback port, which every Linux machine lists. */
const LOOPBACK_PORT_NAME = /^Midi Through/;

/**
 * Web MIDI. Browsers prompt for it, so ports open at start only when access was granted before.
 * `pairBluetooth` stands in for the system's chooser by asking for access.
 */
export function createWebMidiTransport(): MidiTransport {
  const isSupported = 'requestMIDIAccess' in navigator;
  let listener: MidiTransportListener | null = null;
  let midiAccess: MIDIAccess | null = null;

  function connectInputs(): void {
    const inputs = [...(midiAccess?.inputs.values() ?? [])].filter(
      input =>
        input.state === 'connected' &&
        !LOOPBACK_PORT_NAME.test(input.name ?? ''),
    );
    for (const input of inputs) {
      input.onmidimessage = ({data, timeStamp}) =>
        listener?.onPacket({
          sourceId: input.id,
          bytes: [...(data ?? [])],
          timestampMs: timeStamp,
        });
    }
    listener?.onDevicesChange(
      inputs.map(({id, name}) => ({id, name: name ?? id})),
    );
  }

  async function requestAccess(): Promise<void> {
    midiAccess ??= await navigator.requestMIDIAccess();
    midiAccess.onstatechange = connectInputs;
    connectInputs();
  }

  async function connectWithoutPrompt(): Promise<void> {
    const {state} = await navigator.permissions.query({name: 'midi'});
    if (state === 'granted') {
      await requestAccess();
    } else {
      connectInputs();
    }
  }

  return {
    start(nextListener) {
      listener = nextListener;
      if (isSupported) {
        connectWithoutPrompt().catch(() => listener?.onUnavailable());
      } else {
        listener.onUnavailable();
      }
      return () => {
        listener = null;
      };
    },
    async pairBluetooth() {
      if (!isSupported) {
        return 'unavailable';
      }
      try {
        await requestAccess();
        return 'finished';
      } catch (error) {
        const isDenied =
          error instanceof DOMException && error.name === 'NotAllowedError';
        return isDenied ? 'denied' : 'failed';
      }
    },
  };
}
