import type {PieceRef} from '../../../domain/play/pieceRef';
import {
  getEarnedBadge,
  type PlayOutcome,
} from '../../../domain/play/playOutcome';
import type {PlaySession} from '../../../domain/play/playSession';
import type {AppState} from '../../../store/appState';
import {
  NO_REWARDS,
  type AttemptRewards,
} from '../../../store/slices/progressSlice';

/** Saves a finished run. Only the standard mode is an attempt; the others can earn a badge. */
export function recordRun(
  actions: AppState,
  pieceRef: PieceRef,
  outcome: PlayOutcome,
  session: PlaySession,
): AttemptRewards {
  if (outcome.kind !== 'standard') {
    const badge = getEarnedBadge(outcome);
    if (badge) {
      actions.awardBadge(pieceRef, badge);
    }
    return NO_REWARDS;
  }

  const attempt = {
    starCount: outcome.starCount,
    durationMs: session.durationMs,
  };
  let rewards = NO_REWARDS;
  if (pieceRef.kind === 'lesson') {
    rewards = actions.recordLessonAttempt(pieceRef.id, attempt);
  } else {
    actions.recordSongAttempt(pieceRef.id, attempt);
  }
  if (session.missCount > 0) {
    actions.recordMissedKeys(session.missCountByKey);
  }
  return rewards;
}
