import fc from 'fast-check';
import {createFakeInputs} from '../../../test/input.fake';

function setUp() {
  const clock = {nowMs: 1000, getMonotonicMs: () => clock.nowMs};
  const {inputs, piano} = createFakeInputs({clock, permissions: {}});
  const presses = [];
  const releases = [];
  const statuses = [];
  inputs.midi.subscribe({
    onNoteOn: event => presses.push(event),
    onNoteOff: midi => releases.push(midi),
    onStatusChange: status => statuses.push(status),
  });
  const stop = inputs.midi.start();
  piano.connect('usb');
  return {source: inputs.midi, clock, piano, presses, releases, statuses, stop};
}

describe('presses', () => {
  it("reports a press on the clock's time line", () => {
    const {piano, presses} = setUp();
    piano.sendBytes([0x90, 60, 80]);
    expect(presses).toEqual([
      {midi: 60, velocity: 80, source: 'midi', timestampMs: 1000},
    ]);
  });

  it('dates a press that waited for the JS thread by its arrival', () => {
    const {piano, clock, presses} = setUp();
    piano.sendBytes([0xfe]);
    clock.nowMs = 1500;
    piano.sendBytes([0x90, 60, 80], {deliveryDelayMs: 300});
    expect(presses[0].timestampMs).toBeCloseTo(1200, -1);
  });

  it('accepts a piano that sends only on channel 4', () => {
    const {piano, presses} = setUp();
    piano.sendBytes([0x93, 60, 80]);
    expect(presses).toHaveLength(1);
  });

  it('ignores drums on channel 10', () => {
    const {piano, presses, releases} = setUp();
    piano.sendBytes([0x99, 60, 80, 60, 0]);
    expect([...presses, ...releases]).toEqual([]);
  });

  it('reports nothing for clock and active sensing', () => {
    const {piano, presses, releases} = setUp();
    piano.sendBytes([0xf8, 0xfe]);
    expect([...presses, ...releases]).toEqual([]);
  });

  it('parses each port separately', () => {
    const {piano, presses} = setUp();
    piano.connect('bluetooth');
    piano.sendBytes([0x90, 60], {sourceId: 'usb'});
    piano.sendBytes([0x90, 64, 70], {sourceId: 'bluetooth'});
    piano.sendBytes([80], {sourceId: 'usb'});
    expect(presses.map(event => event.midi)).toEqual([64, 60]);
  });
});

describe('duplicates', () => {
  it('merges one key on two channels, and releases it after both', () => {
    const {piano, presses, releases} = setUp();
    piano.sendBytes([0x90, 60, 80, 0x91, 60, 80, 0x80, 60, 0]);
    expect(releases).toEqual([]);
    piano.sendBytes([0x81, 60, 0]);
    expect([presses.length, releases]).toEqual([1, [60]]);
  });

  it.each([0, 200])(
    'merges one key on two ports 4 ms apart, the second delivered %i ms late',
    deliveryDelayMs => {
      const {piano, clock, presses} = setUp();
      piano.connect('bluetooth');
      piano.sendBytes([0x90, 60, 80], {sourceId: 'usb'});
      clock.nowMs += 4 + deliveryDelayMs;
      piano.sendBytes([0x90, 60, 80], {sourceId: 'bluetooth', deliveryDelayMs});
      expect(presses).toHaveLength(1);
    },
  );

  it('counts a repeat 150 ms later', () => {
    const {piano, clock, presses} = setUp();
    piano.playNote(60);
    clock.nowMs += 150;
    piano.playNote(60);
    expect(presses).toHaveLength(2);
  });

  it('counts a repeat that is delivered together with the first press', () => {
    const {piano, presses} = setUp();
    piano.sendBytes([0x90, 60, 80], {deliveryDelayMs: 150});
    piano.sendBytes([0x90, 60, 80]);
    expect(presses).toHaveLength(2);
  });

  it('reports each strike once, on however many channels it is layered', () => {
    const strike = fc.record({
      midi: fc.integer({min: 60, max: 62}),
      channels: fc.uniqueArray(fc.nat(8), {minLength: 1, maxLength: 4}),
    });
    fc.assert(
      fc.property(fc.array(strike), strikes => {
        const {piano, clock, presses, releases} = setUp();
        for (const {midi, channels} of strikes) {
          for (const velocity of [80, 0]) {
            for (const channel of channels) {
              piano.sendBytes([0x90 + channel, midi, velocity]);
              clock.nowMs += 2;
            }
            clock.nowMs += 70;
          }
        }
        const expectedKeys = strikes.map(({midi}) => midi);
        expect([presses.map(({midi}) => midi), releases]).toEqual([
          expectedKeys,
          expectedKeys,
        ]);
      }),
      {seed: 1},
    );
  });
});

describe('devices', () => {
  it('follows plugging and unplugging', () => {
    const {piano, statuses} = setUp();
    piano.disconnect();
    piano.connect('usb-2');
    expect(statuses).toEqual([
      'disconnected',
      'ready',
      'disconnected',
      'ready',
    ]);
  });

  it('releases held keys on unplugging', () => {
    const {piano, releases} = setUp();
    piano.sendBytes([0x90, 60, 80, 64, 80]);
    piano.disconnect();
    expect(releases).toEqual([60, 64]);
  });

  it('forgets a partial message on unplugging', () => {
    const {piano, presses} = setUp();
    piano.sendBytes([0x90, 60]);
    piano.disconnect();
    piano.connect('usb');
    piano.sendBytes([80]);
    expect(presses).toEqual([]);
  });

  it('keeps the device array until the list changes', () => {
    const {source, piano} = setUp();
    const devices = source.getDevices();
    piano.connect('usb');
    expect(source.getDevices()).toBe(devices);
  });

  it('notifies device listeners of a second piano', () => {
    const {source, piano} = setUp();
    const deviceCounts = [];
    source.subscribeToDevices(() =>
      deviceCounts.push(source.getDevices().length),
    );
    piano.connect('bluetooth');
    expect(deviceCounts).toEqual([2]);
  });

  it('is unavailable without a MIDI service', () => {
    const {source, piano} = setUp();
    piano.makeUnavailable();
    expect([source.getStatus(), source.getDevices()]).toEqual([
      'unavailable',
      [],
    ]);
  });

  it('stops the transport after the last of overlapping starts', () => {
    const {source, piano, stop} = setUp();
    const stopSecond = source.start();
    stop();
    stop();
    expect(piano.isStarted()).toBe(true);
    stopSecond();
    expect(piano.isStarted()).toBe(false);
  });
});
