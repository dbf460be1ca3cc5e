import type {Sticker} from '../course';
import {isPassed, type PieceProgress, type ProgressById} from './pieceProgress';

export function isStickerEarned(
  sticker: Sticker,
  lessons: ProgressById,
): boolean {
  return (lessons[sticker.unlockLessonId]?.stickerAwardedAt ?? null) !== null;
}

/** `progress` is that of the sticker's lesson. A paid sticker is withheld without a plan. */
export function isStickerDue(
  sticker: Sticker,
  progress: PieceProgress,
  hasPlan: boolean,
): boolean {
  return (
    isPassed(progress) &&
    progress.stickerAwardedAt === null &&
    (sticker.isFree || hasPlan)
  );
}

export function countEarnedStickers(
  stickers: readonly Sticker[],
  lessons: ProgressById,
): number {
  return stickers.filter(sticker => isStickerEarned(sticker, lessons)).length;
}

/** Of stickers that were awarded together, returns the last in `stickers`. */
export function findNewestSticker(
  stickers: readonly Sticker[],
  lessons: ProgressById,
): Sticker | undefined {
  const getAwardTime = (sticker: Sticker) =>
    lessons[sticker.unlockLessonId]?.stickerAwardedAt ?? 0;
  const earned = stickers.filter(sticker => isStickerEarned(sticker, lessons));
  const newestTime = Math.max(...earned.map(getAwardTime));
  return earned.filter(sticker => getAwardTime(sticker) === newestTime).at(-1);
}
