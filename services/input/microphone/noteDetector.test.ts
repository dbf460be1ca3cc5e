import {createNoiseBurst, createPinkNoise} from '../../../test/audio/noise';
import {renderNotes} from '../../../test/audio/renderNotes';
import {addReverberation} from '../../../test/audio/room';
import {detectNotes} from '../../../test/audio/runDetector';
import {mixInto, scaleToRms} from '../../../test/audio/signal';
import {createSeededRandom} from '../../../test/seededRandom';
import {createSynthesizedPiano} from '../../../test/audio/synthesizedPiano';
import {renderVoice} from '../../../test/audio/synthesizedVoice';
import {convertHzToPitch} from '../../../domain/music/frequency';

const SAMPLE_RATE = 16000;
const [C3, C4, D4, E4, F4, G4, C5] = [48, 60, 62, 64, 65, 67, 72];
const ONSET_SECONDS = 0.3;

function record(samples) {
  return {samples, sampleRate: SAMPLE_RATE};
}

function renderChord(keys, {velocity, ...options} = {}) {
  const notes = keys.map(midi => ({
    midi,
    velocity,
    onsetSeconds: ONSET_SECONDS,
    durationSeconds: 0.3,
  }));
  const {sampleRate = SAMPLE_RATE} = options;
  return {samples: renderNotes(notes, {...options, sampleRate}), sampleRate};
}

function listKeys(recording, options) {
  return detectNotes(recording, options)
    .notes.map(note => note.midi)
    .sort((first, second) => first - second);
}

describe('expected notes', () => {
  it.each([36, C3, C4, C5, 84])('reports MIDI note %i once', midi => {
    expect(listKeys(renderChord([midi]), {expectedNotes: [midi]})).toEqual([
      midi,
    ]);
  });

  it('reports every note of a chord', () => {
    const chord = [C4, E4, G4];
    expect(listKeys(renderChord(chord), {expectedNotes: chord})).toEqual(chord);
  });

  it.each([
    ['third', [C4, G4], [C4, E4, G4]],
    ['root', [E4, G4], [C4, E4, G4]],
    ['upper octave', [C3], [C3, C4]],
    ['lower octave', [C4], [C3, C4]],
  ])(
    'does not report the missing %s of a chord',
    (_, played, expectedNotes) => {
      expect(listKeys(renderChord(played), {expectedNotes})).toEqual(played);
    },
  );

  it('reports a note of a synthesised piano in a noisy room', () => {
    const random = createSeededRandom(1);
    const dry = renderChord([E4], {instrument: createSynthesizedPiano(random)});
    const samples = addReverberation(random, dry, {
      rt60Seconds: 0.7,
      directToReverberantDb: 0,
    });
    mixInto(
      samples,
      scaleToRms(createPinkNoise(random, samples.length), 0.005),
    );
    expect(listKeys(record(samples), {expectedNotes: [E4]})).toEqual([E4]);
  });

  it('reports a note that is played during speech', () => {
    const {samples} = renderChord([G4]);
    const voice = {
      sampleRate: SAMPLE_RATE,
      durationSeconds: 1,
      meanPitchHz: 220,
    };
    mixInto(samples, renderVoice(createSeededRandom(1), voice));
    expect(listKeys(record(samples), {expectedNotes: [G4]})).toEqual([G4]);
  });
});

describe('unexpected notes', () => {
  it.each([
    ['a semitone higher', C4 + 1],
    ['a tone higher', D4],
    ['an octave higher', C5],
    ['an octave lower', C3],
  ])('reports a key %s as itself', (_, midi) => {
    expect(listKeys(renderChord([midi]), {expectedNotes: [C4]})).toEqual([
      midi,
    ]);
  });

  it('reports the wrong key of a chord', () => {
    const played = [C4, F4, G4];
    expect(
      listKeys(renderChord(played), {expectedNotes: [C4, E4, G4]}),
    ).toEqual(played);
  });

  it('reports one miss for a chord of wrong keys', () => {
    expect(listKeys(renderChord([D4, F4]), {expectedNotes: [C4]})).toHaveLength(
      1,
    );
  });

  it('reports every clear note when none is expected', () => {
    expect(listKeys(renderChord([C4, E4]))).toEqual([C4, E4]);
  });
});

describe('other sounds', () => {
  it.each([130, 262, 390])(
    'ignores speech around %i Hz, even at the expected pitch',
    meanPitchHz => {
      const voice = {sampleRate: SAMPLE_RATE, durationSeconds: 3, meanPitchHz};
      const samples = renderVoice(createSeededRandom(meanPitchHz), voice);
      const expectedNotes = [Math.round(convertHzToPitch(meanPitchHz))];
      expect(detectNotes(record(samples), {expectedNotes})).toEqual({
        notes: [],
        pitchesHz: [],
      });
    },
  );

  it('ignores claps', () => {
    const random = createSeededRandom(1);
    const samples = new Float32Array(2 * SAMPLE_RATE);
    for (const seconds of [0.3, 0.8, 1.3]) {
      mixInto(
        samples,
        createNoiseBurst(random, 0.1 * SAMPLE_RATE),
        seconds * SAMPLE_RATE,
        0.5,
      );
    }
    expect(listKeys(record(samples), {expectedNotes: [C4]})).toEqual([]);
  });

  it('ignores digital silence', () => {
    const silence = record(new Float32Array(SAMPLE_RATE));
    expect(listKeys(silence, {expectedNotes: [C4]})).toEqual([]);
  });
});

describe('input format', () => {
  it.each([8000, 22050, 44100, 48000, 96000])('works at %i Hz', sampleRate => {
    expect(listKeys(renderChord([C4], {sampleRate}))).toEqual([C4]);
  });

  it.each([7, 1000, 100000])(
    'finds the same onset in chunks of %i samples',
    chunkLength => {
      const recording = renderChord([C4]);
      const [reference] = detectNotes(recording).notes;
      const {notes} = detectNotes(recording, {chunkLength});
      expect(notes).toEqual([
        expect.objectContaining({
          midi: C4,
          onsetMs: expect.closeTo(reference.onsetMs),
        }),
      ]);
    },
  );

  it('works on a very quiet input', () => {
    const samples = scaleToRms(renderChord([C4]).samples, 0.0005);
    expect(listKeys(record(samples))).toEqual([C4]);
  });

  it('recovers from samples that are not numbers', () => {
    const {samples} = renderChord([C4]);
    samples.fill(NaN, 100, 200);
    expect(listKeys(record(samples))).toEqual([C4]);
  });

  it.each([0, -1, NaN])('rejects the sample rate %d', sampleRate => {
    const samples = new Float32Array(1);
    expect(() => detectNotes({samples, sampleRate})).toThrow(RangeError);
  });
});

describe('event fields', () => {
  it('dates the onset through latencyMs', () => {
    const [{onsetMs}] = detectNotes(renderChord([C4])).notes;
    expect(Math.abs(onsetMs - 1000 * ONSET_SECONDS)).toBeLessThan(25);
  });

  it('gives a louder note a higher velocity', () => {
    const [soft, loud] = [40, 120].map(
      velocity => detectNotes(renderChord([C4], {velocity})).notes[0].velocity,
    );
    expect(soft).toBeLessThan(loud);
  });
});

describe('onPitch', () => {
  it.each([-150, -50, 0, 150])(
    'measures a note that is %i cents off',
    detuneCents => {
      const {pitchesHz} = detectNotes(renderChord([E4], {detuneCents}));
      expect(pitchesHz.map(convertHzToPitch)).toEqual([
        expect.closeTo(E4 + detuneCents / 100, 0.7),
      ]);
    },
  );

  it('does not depend on the tuning offset or the expected notes', () => {
    const recording = renderChord([C4]);
    const options = {expectedNotes: [C4 + 1], tuningOffsetCents: -100};
    expect(detectNotes(recording, options).pitchesHz).toEqual(
      detectNotes(recording).pitchesHz,
    );
  });

  it('is not called for a chord', () => {
    expect(detectNotes(renderChord([C4, E4])).pitchesHz).toEqual([]);
  });
});
