import {createTuningTracker} from './tuningTracker';

/** Plays `playedMidi` on a piano that is `detune` semitones off, and reports the key that the tracker hears. */
function playKey(tracker, playedMidi, detune, expectedMidi = playedMidi) {
  const pitch = playedMidi + detune;
  const {offset, keyRadius} = tracker.getTuning();
  const isExpected = Math.abs(pitch - offset - expectedMidi) <= keyRadius;
  const midi = isExpected ? expectedMidi : Math.round(pitch - offset);
  tracker.addNote({midi, pitch}, [expectedMidi]);
  return midi;
}

it('adds the measured drift to the stored offset', () => {
  const tracker = createTuningTracker(-1);
  playKey(tracker, 60, -1.1);
  playKey(tracker, 62, -1.3);
  expect(tracker.getTuning().offset).toBeCloseTo(-1.2);
});

it('accepts a first key that is just over half a semitone flat', () => {
  expect(playKey(createTuningTracker(0), 60, -0.54)).toBe(60);
});

it('does not turn a repeated wrong key into the right one', () => {
  const tracker = createTuningTracker(0);
  const heardKeys = [1, 2, 3, 4].map(() => playKey(tracker, 61, -0.3, 60));
  expect(heardKeys).toEqual([61, 61, 61, 61]);
});

it('recovers when a wrong first key made a flat piano seem sharp', () => {
  const tracker = createTuningTracker(0);
  playKey(tracker, 61, -0.45, 60);
  const heardKeys = [62, 62, 62].map(midi => playKey(tracker, midi, -0.45));
  expect(heardKeys).toEqual([61, 61, 62]);
});
