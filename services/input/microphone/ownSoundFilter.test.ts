import {createOwnSoundFilter} from './ownSoundFilter';

function isMaskedBy(ownMidi, detection) {
  const filter = createOwnSoundFilter();
  filter.addSound({midi: ownMidi, onsetMs: 1000});
  return filter.isMasked({
    onsetMs: 1020,
    expectedNotes: [],
    tuningOffsetCents: 0,
    ...detection,
  });
}

it.each([
  [
    'the same key, although it is expected',
    60,
    {midi: 60, expectedNotes: [60]},
  ],
  ['the same key through Bluetooth', 60, {midi: 60, onsetMs: 1350}],
  ['an octave above', 60, {midi: 72}],
  ['two octaves below', 60, {midi: 36}],
  ['the third harmonic', 48, {midi: 67, expectedNotes: [67]}],
  [
    'the next key on a piano 100 cents flat',
    60,
    {midi: 61, tuningOffsetCents: -100},
  ],
  ['a wrong key', 60, {midi: 65, expectedNotes: [64]}],
  ['a wrong key during percussion', null, {midi: 65, expectedNotes: [64]}],
  ["a pitch in the drum's range", null, {midi: 50}],
])('masks %s', (_, ownMidi, detection) => {
  expect(isMaskedBy(ownMidi, detection)).toBe(true);
});

it.each([
  ['the same key half a second later', 60, {midi: 60, onsetMs: 1500}],
  ['the same key struck before the sound', 60, {midi: 60, onsetMs: 850}],
  ['a different, expected key', 64, {midi: 65, expectedNotes: [65]}],
  ['a different key when none is expected', 60, {midi: 67}],
  ['an expected key during percussion', null, {midi: 48, expectedNotes: [48]}],
  ['a middle key during percussion when none is expected', null, {midi: 60}],
])('passes %s', (_, ownMidi, detection) => {
  expect(isMaskedBy(ownMidi, detection)).toBe(false);
});
