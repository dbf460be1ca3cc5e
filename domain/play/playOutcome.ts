import type {BeatRange, Hand} from '../music/piece';
import type {Badge} from '../progress/pieceProgress';
import type {AttemptCounts, StarCount} from './scoring';

export type TimingVerdict = 'steady' | 'rushing' | 'dragging' | 'uneven';

interface StandardOutcome extends AttemptCounts {
  readonly kind: 'standard';
  readonly starCount: StarCount;
  /** The measures to practise, if misses clustered or the attempt failed. */
  readonly hardPassage: BeatRange | null;
}

export interface TimedOutcome {
  readonly kind: 'inTime';
  readonly verdict: TimingVerdict;
  readonly onTimeCount: number;
  readonly stepCount: number;
}

interface ReadingOutcome {
  readonly kind: 'reading';
  readonly hintCount: number;
  readonly stepCount: number;
  readonly earnsBadge: boolean;
}

interface OneHandOutcome extends AttemptCounts {
  readonly kind: 'oneHand';
  readonly hand: Hand;
}

/** What the Result screen shows. Practising a hard part has none: it leads to the whole piece. */
export type PlayOutcome =
  StandardOutcome | TimedOutcome | ReadingOutcome | OneHandOutcome;

export function getEarnedBadge(outcome: PlayOutcome): Badge | null {
  if (outcome.kind === 'inTime' && outcome.verdict === 'steady') {
    return 'rhythm';
  }
  return outcome.kind === 'reading' && outcome.earnsBadge ? 'reading' : null;
}

/** Whether the run reached what its mode asks for. One hand alone has no pass mark. */
export function isSuccess(outcome: PlayOutcome): boolean {
  if (outcome.kind === 'standard') {
    return outcome.starCount > 0;
  }
  return outcome.kind === 'oneHand' || getEarnedBadge(outcome) !== null;
}
