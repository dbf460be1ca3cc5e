import {convertHzToPitch} from './music/frequency';
import {createNoteDetector} from '../services/input/microphone/noteDetector';
import {renderNotes} from '../test/audio/renderNotes';
import {
  estimateOffsetCents,
  evaluateTuningTest,
  gradeTuning,
  TUNING_TEST_KEYS,
} from './tuning';

function evaluateKeys(midiNotes: readonly number[], detuneCents = 0) {
  return evaluateTuningTest(midiNotes.map(midi => midi + detuneCents / 100));
}

describe.each([-150, -100, -70, 0, 100, 150])(
  'a piano detuned by %i cents',
  detuneCents => {
    it.each([
      ['C to G', [60, 62, 64, 65, 67]],
      ['a wrong first key', [59, 60, 62, 64, 65, 67]],
      ['a wrong key in the middle', [60, 62, 63, 64, 66, 65, 67]],
      ['repeated keys', [60, 60, 62, 62, 64, 65, 65, 67]],
      ['an octave error', [60, 74, 64, 53, 67]],
      [
        'a wrong key, a repeat and an octave error',
        [60, 61, 62, 62, 76, 65, 67],
      ],
    ])('is measured from %s', (_description, midiNotes) => {
      expect(evaluateKeys(midiNotes, detuneCents).offsetCents).toBeCloseTo(
        detuneCents,
      );
    });
  },
);

describe('evaluateTuningTest', () => {
  it('requests the first key before any pitch', () => {
    expect(evaluateKeys([])).toEqual({
      matchedKeyCount: 0,
      hasMismatch: false,
      offsetCents: null,
    });
  });

  it('has no offset before the last key', () => {
    expect(evaluateKeys([60, 62, 64, 65])).toMatchObject({
      matchedKeyCount: 4,
      offsetCents: null,
    });
  });

  it('reports a wrong key without advancing', () => {
    expect(evaluateKeys([60, 62, 65])).toMatchObject({
      matchedKeyCount: 2,
      hasMismatch: true,
    });
  });

  it('does not report a repeated key as wrong', () => {
    expect(evaluateKeys([60, 62, 62], -100)).toMatchObject({
      matchedKeyCount: 2,
      hasMismatch: false,
    });
  });

  it('does not take five white keys from B for a flat piano', () => {
    expect(evaluateKeys([59, 60, 62, 64, 65]).offsetCents).toBeNull();
  });

  it('does not take five white keys from D on a flat piano for a sharp one', () => {
    expect(evaluateKeys([62, 64, 65, 67, 69], -100).offsetCents).toBeNull();
  });

  it('takes the median of unevenly tuned keys', () => {
    expect(
      evaluateTuningTest([59.3, 61.1, 63.35, 64.28, 66.6]).offsetCents,
    ).toBe(-70);
  });

  it('limits the offset to 150 cents', () => {
    expect(evaluateKeys(TUNING_TEST_KEYS, -157).offsetCents).toBe(-150);
  });

  it('gives no offset for a piano that is a whole tone flat', () => {
    expect(evaluateKeys(TUNING_TEST_KEYS, -200).offsetCents).toBeNull();
  });

  it('keeps its result when more keys follow', () => {
    expect(evaluateKeys([...TUNING_TEST_KEYS, 69, 59], -70).offsetCents).toBe(
      -70,
    );
  });
});

describe('estimateOffsetCents', () => {
  it('measures from the nearest key', () => {
    expect(estimateOffsetCents([59.8, 66.8, 71.9], 0)).toBeCloseTo(-20);
  });

  it('finds the nearest key with the stored offset', () => {
    expect(estimateOffsetCents([59.25], -70)).toBeCloseTo(-75);
  });
});

it.each([
  [-70, 'flat'],
  [-25, 'slightlyFlat'],
  [10, 'inTune'],
  [25, 'slightlySharp'],
  [45, 'sharp'],
])('grades %i cents as %s', (offsetCents, grade) => {
  expect(gradeTuning(offsetCents)).toBe(grade);
});

describe.each([-70, -100])(
  'audio of a piano detuned by %i cents',
  detuneCents => {
    const sampleRate = 16_000;

    function detectKeys(
      midiNotes: readonly number[],
      tuningOffsetCents: number,
    ) {
      const pitches: number[] = [];
      const detectedNotes: number[] = [];
      const notes = midiNotes.map((midi, index) => ({
        midi,
        onsetSeconds: 0.5 + 0.7 * index,
        durationSeconds: 0.6,
      }));
      createNoteDetector({
        sampleRate,
        tuningOffsetCents,
        onNoteOn: ({midi}) => detectedNotes.push(midi),
        onPitch: frequencyHz => pitches.push(convertHzToPitch(frequencyHz)),
      }).processSamples(renderNotes(notes, {sampleRate, detuneCents}));
      return {pitches, detectedNotes};
    }

    it('gives an offset with which the detector names the right keys', () => {
      const {pitches} = detectKeys([60, 62, 62, 63, 64, 77, 67], 0);
      const offsetCents = evaluateTuningTest(pitches).offsetCents ?? NaN;
      expect(Math.abs(offsetCents - detuneCents)).toBeLessThan(10);
      expect(detectKeys([64, 60, 69], offsetCents).detectedNotes).toEqual([
        64, 60, 69,
      ]);
    });
  },
);
