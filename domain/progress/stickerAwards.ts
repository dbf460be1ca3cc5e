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
