import fc from 'fast-check';
import {createMidiParser} from './midiParser';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 200};

function parsePackets(...packets) {
  const presses = [];
  const releases = [];
  const parser = createMidiParser({
    onNoteOn: event => presses.push(event),
    onNoteOff: event => releases.push(event),
  });
  packets.forEach(packet => parser.parseBytes(packet));
  return {presses, releases};
}

const listPressedKeys = (...packets) =>
  parsePackets(...packets).presses.map(event => event.midi);

it('reports the key, velocity and channel of a note-on', () => {
  expect(parsePackets([0x93, 0x3c, 0x50]).presses).toEqual([
    {midi: 60, velocity: 80, channel: 3},
  ]);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'reads running status split at byte %i as three presses',
  index => {
    const bytes = [0x90, 0x3c, 0x50, 0x40, 0x50, 0x43, 0x50];
    expect(listPressedKeys(bytes.slice(0, index), bytes.slice(index))).toEqual([
      60, 64, 67,
    ]);
  },
);

it.each([
  ['a note-on with velocity 0', [0x90, 0x3c, 0x00], 0],
  ['a note-off', [0x80, 0x3c, 0x40], 64],
])('reads %s as a release', (_, bytes, velocity) => {
  expect(parsePackets(bytes)).toEqual({
    presses: [],
    releases: [{midi: 60, velocity, channel: 0}],
  });
});

it('reads a note-on with real-time bytes inside it as one press', () => {
  expect(listPressedKeys([0x90, 0xfe, 0x3c, 0xf8, 0x50])).toEqual([60]);
});

it.each([
  ['a controller', [0xb0, 0x07, 0x64]],
  ['the pedal', [0xb0, 0x40, 0x7f, 0x40, 0x00]],
  ['a program change', [0xc0, 0x3c, 0x50]],
  ['aftertouch', [0xa0, 0x3c, 0x50, 0xd0, 0x3c]],
  ['pitch bend', [0xe0, 0x3c, 0x50]],
  ['SysEx', [0xf0, 0x43, 0x3c, 0x50, 0xf7]],
  ['data after SysEx', [0xf0, 0xf7, 0x3c, 0x50]],
  ['a song position', [0xf2, 0x3c, 0x50]],
  ['clock and active sensing', [0xf8, 0xfe, 0xf8]],
])('adds no event for %s', (_, bytes) => {
  const press = [0x90, 0x30, 0x50];
  expect(parsePackets(press, bytes)).toEqual(parsePackets(press));
});

it('skips data that precedes the first status byte', () => {
  expect(listPressedKeys([0x3c, 0x50, 0x90, 0x40, 0x50])).toEqual([64]);
});

it('drops a message that a new status byte cuts short', () => {
  expect(listPressedKeys([0x90, 0x3c, 0x90, 0x40, 0x50])).toEqual([64]);
});

it('recovers from SysEx that has no end byte', () => {
  expect(listPressedKeys([0xf0, 0x01, 0x90, 0x40, 0x50])).toEqual([64]);
});

describe('for any bytes', () => {
  const bytes = fc.array(
    fc.oneof(fc.nat(0xff), fc.nat(0x7f), fc.constant(0x90)),
    {size: 'medium'},
  );

  it('gives the same events wherever packets are split', () => {
    fc.assert(
      fc.property(fc.array(bytes), packets => {
        expect(parsePackets(...packets)).toEqual(parsePackets(packets.flat()));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same events with a real-time byte after each byte', () => {
    fc.assert(
      fc.property(
        bytes,
        fc.integer({min: 0xf8, max: 0xff}),
        (packet, realTimeByte) => {
          expect(
            parsePackets(packet.flatMap(byte => [byte, realTimeByte])),
          ).toEqual(parsePackets(packet));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('reads a complete note-on that follows them', () => {
    fc.assert(
      fc.property(bytes, fc.nat(127), fc.nat(15), (packet, midi, channel) => {
        const {presses} = parsePackets(packet, [0x90 + channel, midi, 1]);
        expect(presses.at(-1)).toEqual({midi, velocity: 1, channel});
      }),
      PROPERTY_OPTIONS,
    );
  });
});
