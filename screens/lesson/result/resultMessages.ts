import type {NarrationLineId} from '../../../content/narration';
import type {PlayOutcome} from '../../../domain/play/playOutcome';
import type {ResultActions} from '../../../domain/play/resultActions';
import {pickItem, type RandomSource} from '../../../domain/random';

/** Each headline of `result.headlines`, with what the character says to it. */
const HEADLINE_LINE_IDS = {
  wonderful: 'praiseWonderful',
  brilliant: 'praiseBrilliant',
  beautiful: 'praiseBeautiful',
  wellDone: 'praiseWellDone',
  greatJob: 'praiseGreatJob',
  youDidIt: 'praiseYouDidIt',
  tryAgain: 'resultTryAgain',
  steady: 'resultSteady',
  rushing: 'resultRushing',
  dragging: 'resultDragging',
  uneven: 'resultUneven',
  reader: 'resultReader',
  keepReading: 'resultKeepReading',
  oneHand: 'resultOneHand',
} as const satisfies Record<string, NarrationLineId>;

export type Headline = keyof typeof HEADLINE_LINE_IDS;

const HEADLINES_BY_STAR_COUNT = {
  0: ['tryAgain'],
  1: ['youDidIt'],
  2: ['wellDone', 'greatJob'],
  3: ['wonderful', 'brilliant', 'beautiful'],
} as const;

const PRIMARY_LINE_IDS = {
  next: 'actionNext',
  retry: 'actionRetry',
  hardPart: 'actionHardPart',
  bothHands: 'actionBothHands',
} as const;
const INVITATION_LINE_IDS = {
  hardPart: 'inviteHardPart',
  inTime: 'inviteInTime',
  reading: 'inviteReading',
} as const;

export function pickHeadline(
  outcome: PlayOutcome,
  random: RandomSource,
): Headline {
  switch (outcome.kind) {
    case 'standard':
      return pickItem<Headline>(
        random,
        HEADLINES_BY_STAR_COUNT[outcome.starCount],
      );
    case 'inTime':
      return outcome.verdict;
    case 'reading':
      return outcome.earnsBadge ? 'reader' : 'keepReading';
    case 'oneHand':
      return 'oneHand';
  }
}

export function getResultLineIds(
  headline: Headline,
  {primary, invited}: ResultActions,
  hasNewSticker: boolean,
): NarrationLineId[] {
  const stickerLineIds: NarrationLineId[] = hasNewSticker
    ? ['resultNewSticker']
    : [];
  return [
    HEADLINE_LINE_IDS[headline],
    ...stickerLineIds,
    invited ? INVITATION_LINE_IDS[invited] : PRIMARY_LINE_IDS[primary],
  ];
}
