import type {BeatRange, Hand} from '../music/piece';
import type {TempoChoice} from './playMode';
import type {AttemptCounts, StarCount} from './scoring';

export type TimingVerdict = 'steady' | 'rushing' | 'dragging' | 'uneven';

export interface StandardOutcome extends AttemptCounts {
  readonly kind: 'standard';
  readonly starCount: StarCount;
  /** The measures to practise, if misses clustered or the attempt failed. */
  readonly hardPassage: BeatRange | null;
}

export interface TimedOutcome {
  readonly kind: 'inTime';
  readonly tempo: TempoChoice;
  readonly verdict: TimingVerdict;
  readonly onTimeCount: number;
  readonly stepCount: number;
}

export interface ReadingOutcome {
  readonly kind: 'reading';
  readonly hintCount: number;
  readonly stepCount: number;
  readonly earnsBadge: boolean;
}

export interface OneHandOutcome extends AttemptCounts {
  readonly kind: 'oneHand';
  readonly hand: Hand;
}

/** What the Result screen shows. Practising a hard part has none: it leads to the whole piece. */
export type PlayOutcome =
  StandardOutcome | TimedOutcome | ReadingOutcome | OneHandOutcome;
