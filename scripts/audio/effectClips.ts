import {SOUND_EFFECT_CLIP_IDS} from '../../content/clipIds';
import {convertPitchToHz} from '../../domain/music/frequency';
import {CLIP_LOUDNESS_LUFS, type Clip, type Encoding} from './clip';
import {mixLayers, synthesizeStrike, type DampedSine} from './mixer';
import {renderPianoNotes, type PianoNote} from './piano';

/** Increase it after changing how effects are rendered. */
const RECIPE_VERSION = 1;
const ENCODING: Encoding = {
  sampleRate: 44_100,
  kilobitsPerSecond: 64,
  loudnessLufs: CLIP_LOUDNESS_LUFS,
};

interface Strike {
  readonly startSeconds: number;
  readonly partials: readonly DampedSine[];
}

interface Score {
  readonly piano: readonly PianoNote[];
  readonly strikes: readonly Strike[];
}

/** Piano notes that enter `stepSeconds` apart and are all released at `endSeconds`. */
function composeArpeggio(
  keys: readonly number[],
  startSeconds: number,
  stepSeconds: number,
  endSeconds: number,
): PianoNote[] {
  return keys.map((midi, index) => {
    const noteStartSeconds = startSeconds + index * stepSeconds;
    return {
      midi,
      startSeconds: noteStartSeconds,
      holdSeconds: endSeconds - noteStartSeconds,
      gain: 1,
    };
  });
}

/** Glockenspiel notes; the ratios are the first modes of a free bar. */
function composeChimes(
  keys: readonly number[],
  startSeconds: number,
  stepSeconds: number,
): Strike[] {
  return keys.map((midi, index) => {
    const frequencyHz = convertPitchToHz(midi);
    return {
      startSeconds: startSeconds + index * stepSeconds,
      partials: [
        {frequencyHz, gain: 0.1, decaySeconds: 0.16},
        {frequencyHz: frequencyHz * 2.76, gain: 0.02, decaySeconds: 0.06},
      ],
    };
  });
}

/** A bubble's pop: a short tone that slides upwards. */
function composePop(startSeconds: number, frequencyHz: number): Strike {
  return {
    startSeconds,
    partials: [
      {frequencyHz, gain: 0.4, decaySeconds: 0.03, pitchBendRatio: -0.6},
    ],
  };
}

const SCORES: Record<keyof typeof SOUND_EFFECT_CLIP_IDS, Score> = {
  // A C major arpeggio that lands on its chord.
  pass: {
    piano: [
      ...composeArpeggio([60, 64, 67], 0, 0.11, 0.4),
      ...composeArpeggio([48, 64, 67, 72], 0.36, 0.012, 1.2),
    ],
    strikes: composeChimes([84, 88, 91], 0.4, 0.08),
  },
  // It rises and stays open, like a question: a falling phrase would sound like failure.
  retry: {
    piano: [
      ...composeArpeggio([60, 64], 0, 0.01, 0.16),
      ...composeArpeggio([62, 65], 0.2, 0.01, 0.36),
      ...composeArpeggio([55, 62, 67], 0.4, 0.02, 1),
    ],
    strikes: composeChimes([79], 0.44, 0),
  },
  // A pop, then a pentatonic sparkle.
  sticker: {
    piano: composeArpeggio([72, 76, 79], 0.12, 0.05, 0.8),
    strikes: [
      composePop(0, 900),
      ...composeChimes([84, 86, 88, 91, 93, 96], 0.12, 0.055),
    ],
  },
  // A fanfare on the chords C, F, G and C.
  celebration: {
    piano: [
      ...composeArpeggio([55, 60, 64], 0, 0.1, 0.32),
      ...composeArpeggio([48, 64, 67], 0.3, 0.008, 0.56),
      ...composeArpeggio([53, 65, 69], 0.6, 0.008, 0.86),
      ...composeArpeggio([55, 67, 71], 0.9, 0.008, 1.16),
      ...composeArpeggio([48, 55, 64, 67, 72], 1.2, 0.015, 2.4),
    ],
    strikes: [
      composePop(1.2, 700),
      composePop(1.42, 1000),
      ...composeChimes([84, 88, 91, 96, 91, 96], 1.25, 0.09),
    ],
  },
  // Two soft knocks and one neutral fifth.
  padlock: {
    piano: composeArpeggio([55, 62], 0.26, 0.015, 0.42),
    strikes: [composePop(0, 520), composePop(0.13, 440)],
  },
};

async function renderScore({piano, strikes}: Score): Promise<Float32Array> {
  const strikeLayers = strikes.map(({startSeconds, partials}) => ({
    samples: synthesizeStrike(partials),
    startSeconds,
    gain: 1,
  }));
  return mixLayers([...(await renderPianoNotes(piano)), ...strikeLayers]);
}

export function listEffectClips(): Clip[] {
  const effectNames = Object.keys(SCORES) as (keyof typeof SCORES)[];
  return effectNames.map(name => ({
    id: SOUND_EFFECT_CLIP_IDS[name],
    source: name,
    recipe: [RECIPE_VERSION, SCORES[name]],
    encoding: ENCODING,
    renderSamples: () => renderScore(SCORES[name]),
  }));
}
