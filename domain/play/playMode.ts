import type {BeatRange, Hand} from '../music/piece';

export type TempoChoice = 'slow' | 'full';

/** Only 'standard' earns stars and unlocks lessons. */
export type PlayMode =
  | {readonly kind: 'standard'}
  | {readonly kind: 'hardPart'; readonly passage: BeatRange}
  | {readonly kind: 'oneHand'; readonly hand: Hand}
  | {readonly kind: 'inTime'}
  | {readonly kind: 'reading'};

export const STANDARD_MODE: PlayMode = {kind: 'standard'};

const SLOW_TEMPO_RATIO = 0.7;

export function getTempoBpm(fullTempoBpm: number, tempo: TempoChoice): number {
  return tempo === 'slow' ? fullTempoBpm * SLOW_TEMPO_RATIO : fullTempoBpm;
}
