import {LESSONS, SONGS, STICKERS} from '../../content';
import type {PieceRef} from '../../domain/play/pieceRef';
import {getLandId, isLandComplete} from '../../domain/progress/access';
import {
  addBadge,
  applyAttempt,
  UNPLAYED_PROGRESS,
  type Attempt,
  type Badge,
  type PieceProgress,
  type ProgressById,
} from '../../domain/progress/pieceProgress';
import {isStickerDue} from '../../domain/progress/stickerAwards';
import type {SliceContext} from '../appState';
import {getPieceRecord} from '../persistence/profileRecords';
import {requireActiveProfileId, selectHasPlan} from '../selectors';

type ChildProgress = Readonly<Record<PieceRef['kind'], ProgressById>>;

export interface AttemptRewards {
  readonly stickerId: number | null;
  /** The land that this attempt finished. */
  readonly completedLandId: number | null;
}

export const NO_REWARDS: AttemptRewards = {
  stickerId: null,
  completedLandId: null,
};

export interface ProgressSlice {
  /** Of the active profile. */
  readonly progress: ChildProgress;
  readProgress(profileId: string): ChildProgress;
  /** Writes the stars, the first-pass date and the sticker in one record. */
  recordLessonAttempt(lessonId: number, attempt: Attempt): AttemptRewards;
  recordSongAttempt(songId: number, attempt: Attempt): void;
  awardBadge(pieceRef: PieceRef, badge: Badge): void;
  /** Awards the active child the stickers of lessons that were passed during a lapse. */
  awardWithheldStickers(): void;
}

type PieceKey = Pick<PieceRef, 'kind' | 'id'>;

export function createProgressSlice({
  records,
  clock,
  get,
  set,
}: SliceContext): ProgressSlice {
  function readPieces(
    profileId: string,
    kind: PieceRef['kind'],
    pieces: readonly {id: number}[],
  ): ProgressById {
    const progressById: Record<number, PieceProgress> = {};
    for (const {id} of pieces) {
      const progress = records.read(getPieceRecord(profileId, {kind, id}));
      if (progress) {
        progressById[id] = progress;
      }
    }
    return progressById;
  }

  function getPieceProgress({kind, id}: PieceKey): PieceProgress {
    return get().progress[kind][id] ?? UNPLAYED_PROGRESS;
  }

  function savePieceProgress(
    {kind, id}: PieceKey,
    pieceProgress: PieceProgress,
  ) {
    const {progress} = get();
    records.write(
      getPieceRecord(requireActiveProfileId(get()), {kind, id}),
      pieceProgress,
    );
    set({
      progress: {...progress, [kind]: {...progress[kind], [id]: pieceProgress}},
    });
  }

  function addSticker(progress: PieceProgress): PieceProgress {
    return {...progress, stickerAwardedAt: clock.getDate().getTime()};
  }

  return {
    progress: {lesson: {}, song: {}},

    readProgress: profileId => ({
      lesson: readPieces(profileId, 'lesson', LESSONS),
      song: readPieces(profileId, 'song', SONGS),
    }),

    recordLessonAttempt(lessonId, attempt) {
      const key = {kind: 'lesson', id: lessonId} as const;
      const landId = getLandId(lessonId);
      const wasLandComplete = isLandComplete(landId, get().progress.lesson);
      const progress = applyAttempt(
        getPieceProgress(key),
        attempt,
        clock.getDate(),
      );
      const dueSticker = STICKERS.find(
        sticker =>
          sticker.unlockLessonId === lessonId &&
          isStickerDue(sticker, progress, selectHasPlan(get())),
      );
      savePieceProgress(key, dueSticker ? addSticker(progress) : progress);
      const hasCompletedLand =
        !wasLandComplete && isLandComplete(landId, get().progress.lesson);
      return {
        stickerId: dueSticker?.id ?? null,
        completedLandId: hasCompletedLand ? landId : null,
      };
    },

    recordSongAttempt(songId, attempt) {
      const key = {kind: 'song', id: songId} as const;
      savePieceProgress(
        key,
        applyAttempt(getPieceProgress(key), attempt, clock.getDate()),
      );
    },

    awardBadge: (pieceRef, badge) =>
      savePieceProgress(pieceRef, addBadge(getPieceProgress(pieceRef), badge)),

    awardWithheldStickers() {
      if (get().activeProfileId === null) {
        return;
      }
      for (const sticker of STICKERS) {
        const key = {kind: 'lesson', id: sticker.unlockLessonId} as const;
        const progress = getPieceProgress(key);
        if (isStickerDue(sticker, progress, selectHasPlan(get()))) {
          savePieceProgress(key, addSticker(progress));
        }
      }
    },
  };
}
