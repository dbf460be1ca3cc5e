import type {BeatRange} from '../music/piece';
import {
  createGlyph,
  getGlyphWidth,
  type GlyphName,
  type GlyphShape,
} from './shapes';
import {MIDDLE_LINE_Y} from './staffPosition';

export interface Rest {
  readonly startBeat: number;
  /** Centred on x = 0. */
  readonly glyph: GlyphShape;
}

interface RestValue {
  readonly name: GlyphName;
  readonly durationBeats: number;
}

const HALF_REST: RestValue = {name: 'restHalf', durationBeats: 2};
const QUARTER_REST: RestValue = {name: 'restQuarter', durationBeats: 1};
const EIGHTH_REST: RestValue = {name: 'rest8th', durationBeats: 0.5};

function createCenteredGlyph(name: GlyphName, y: number): GlyphShape {
  return createGlyph(name, -getGlyphWidth(name) / 2, y);
}

/** Hangs from the fourth line, and fills a silent measure in any meter. */
export const MEASURE_REST = createCenteredGlyph('restWhole', MIDDLE_LINE_Y - 1);

/**
 * Returns the rests that fill `gap`. Each starts on a multiple of its own duration from
 * `downbeat`, and only 4/4 has half rests, so that the beats stay visible.
 */
export function listRests(
  gap: BeatRange,
  downbeat: number,
  beatsPerMeasure: number,
): Rest[] {
  const values =
    beatsPerMeasure === 4 ? [HALF_REST, QUARTER_REST] : [QUARTER_REST];
  const rests: Rest[] = [];
  let startBeat = gap.startBeat;
  const canStart = ({durationBeats}: RestValue) =>
    (startBeat - downbeat) % durationBeats === 0 &&
    startBeat + durationBeats <= gap.endBeat;
  while (startBeat < gap.endBeat) {
    const {name, durationBeats} = values.find(canStart) ?? EIGHTH_REST;
    rests.push({startBeat, glyph: createCenteredGlyph(name, MIDDLE_LINE_Y)});
    startBeat += durationBeats;
  }
  return rests;
}
