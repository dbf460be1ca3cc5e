import type {Clock} from '../../clock/Clock';
import {createEmitter, type Unsubscribe} from '../../subscription';
import {createInputEmitter} from '../inputEmitter';
import type {InputStatus, MidiDevice, MidiInputSource} from '../InputSource';
import {createTimestampMapper} from '../timestampMapper';
import {createKeyTracker} from './keyTracker';
import {createMidiParser} from './midiParser';
import type {MidiPacket, MidiTransport} from './MidiTransport';

/** General MIDI's channel 10, on which keyboards send their rhythm accompaniment. */
const DRUM_CHANNEL_INDEX = 9;

type PacketParser = (packet: MidiPacket) => void;

function areDeviceListsEqual(
  first: readonly MidiDevice[],
  second: readonly MidiDevice[],
): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({id, name}, index) =>
        id === second[index]?.id && name === second[index]?.name,
    )
  );
}

export function createMidiSource(
  transport: MidiTransport,
  clock: Clock,
): MidiInputSource {
  const emitter = createInputEmitter('searching');
  const deviceChanges = createEmitter();
  const keyTracker = createKeyTracker(emitter.emitNoteOff);
  const mapTimestamp = createTimestampMapper(clock);
  const packetParsers = new Map<string, PacketParser>();
  const startTokens = new Set<symbol>();
  let devices: readonly MidiDevice[] = [];
  let stopTransport: Unsubscribe | null = null;

  function createPacketParser(sourceId: string): PacketParser {
    let platformTimestampMs = 0;
    let timestampMs = 0;
    const parser = createMidiParser({
      onNoteOn({midi, velocity, channel}) {
        // Duplicates are judged by the platform's time, which a busy JS thread does not distort.
        if (
          channel !== DRUM_CHANNEL_INDEX &&
          keyTracker.registerNoteOn(
            midi,
            {sourceId, channel},
            platformTimestampMs,
          )
        ) {
          emitter.emitNoteOn({midi, velocity, source: 'midi', timestampMs});
        }
      },
      onNoteOff: ({midi, channel}) =>
        keyTracker.registerNoteOff(midi, {sourceId, channel}),
    });
    return packet => {
      platformTimestampMs = packet.timestampMs;
      timestampMs = mapTimestamp(packet.timestampMs);
      parser.parseBytes(packet.bytes);
    };
  }

  function handlePacket(packet: MidiPacket): void {
    const parsePacket =
      packetParsers.get(packet.sourceId) ?? createPacketParser(packet.sourceId);
    packetParsers.set(packet.sourceId, parsePacket);
    parsePacket(packet);
  }

  function setDevices(
    nextDevices: readonly MidiDevice[],
    statusWhenEmpty: InputStatus,
  ): void {
    for (const sourceId of packetParsers.keys()) {
      if (!nextDevices.some(device => device.id === sourceId)) {
        packetParsers.delete(sourceId);
        keyTracker.removeSource(sourceId);
      }
    }
    const hasChanged = !areDeviceListsEqual(devices, nextDevices);
    if (hasChanged) {
      devices = nextDevices;
    }
    emitter.setStatus(devices.length > 0 ? 'ready' : statusWhenEmpty);
    if (hasChanged) {
      deviceChanges.emit();
    }
  }

  return {
    getStatus: emitter.getStatus,
    subscribe: emitter.subscribe,
    setExpectedNotes() {},
    start() {
      const token = Symbol();
      startTokens.add(token);
      if (startTokens.size === 1) {
        stopTransport = transport.start({
          onPacket: handlePacket,
          onDevicesChange: nextDevices =>
            setDevices(nextDevices, 'disconnected'),
          onUnavailable: () => setDevices([], 'unavailable'),
        });
      }
      return () => {
        if (startTokens.delete(token) && startTokens.size === 0) {
          stopTransport?.();
          setDevices([], 'searching');
        }
      };
    },
    getDevices: () => devices,
    subscribeToDevices: deviceChanges.subscribe,
    pairBluetooth: () => transport.pairBluetooth(),
  };
}
