import {getLocalDate, type LocalDate} from '../calendar';
import type {StarCount} from '../play/scoring';

export const BADGES = ['rhythm', 'reading'] as const;
export type Badge = (typeof BADGES)[number];

/** One child's record of one lesson or song. Times are epoch milliseconds. */
export interface PieceProgress {
  readonly bestStars: StarCount;
  readonly attempts: number;
  /** Failed attempts since the latest pass. */
  readonly failureStreak: number;
  readonly lastPlayedAt: number;
  readonly lastDurationMs: number;
  /** Null until the piece is passed. */
  readonly firstPassedOn: LocalDate | null;
  /** Null until the lesson's sticker, if it has one, is awarded. */
  readonly stickerAwardedAt: number | null;
  readonly badges: readonly Badge[];
}

/** By lesson id or by song id. A piece that was never played has no entry. */
export type ProgressById = Readonly<Record<number, PieceProgress>>;

export const UNPLAYED_PROGRESS: PieceProgress = {
  bestStars: 0,
  attempts: 0,
  failureStreak: 0,
  lastPlayedAt: 0,
  lastDurationMs: 0,
  firstPassedOn: null,
  stickerAwardedAt: null,
  badges: [],
};

export interface Attempt {
  readonly starCount: StarCount;
  readonly durationMs: number;
}

export function isPassed(progress: PieceProgress | undefined): boolean {
  return progress !== undefined && progress.bestStars > 0;
}

export function countPassed(progressById: ProgressById): number {
  return Object.values(progressById).filter(isPassed).length;
}

export function applyAttempt(
  progress: PieceProgress,
  {starCount, durationMs}: Attempt,
  date: Date,
): PieceProgress {
  const isPass = starCount > 0;
  return {
    ...progress,
    bestStars: starCount > progress.bestStars ? starCount : progress.bestStars,
    attempts: progress.attempts + 1,
    failureStreak: isPass ? 0 : progress.failureStreak + 1,
    lastPlayedAt: date.getTime(),
    lastDurationMs: Math.round(durationMs),
    firstPassedOn:
      progress.firstPassedOn ?? (isPass ? getLocalDate(date) : null),
  };
}

export function addBadge(progress: PieceProgress, badge: Badge): PieceProgress {
  return progress.badges.includes(badge)
    ? progress
    : {...progress, badges: [...progress.badges, badge]};
}
