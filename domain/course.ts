import type {CharacterKey} from './characters';
import type {LocalizedText} from './language';
import type {Piece} from './music/piece';

export const LESSONS_PER_STAGE = 10;
export const STAGES_PER_LAND = 3;
export const LESSONS_PER_LAND = LESSONS_PER_STAGE * STAGES_PER_LAND;

/** `order` counts from 1: stage 2, order 3 gives 13. */
export function getLessonId(stageId: number, order: number): number {
  return (stageId - 1) * LESSONS_PER_STAGE + order;
}

/** A translation key. The i18n instance registers `title` under it. */
type TitleKey = `titles.${string}`;

export interface Titled {
  readonly titleKey: TitleKey;
  readonly title: LocalizedText;
}

export interface Land extends Titled {
  readonly id: number;
  readonly characterKey: CharacterKey;
  readonly isFree: boolean;
}

export interface TheoryPage extends Titled {
  /** Selects the picture. */
  readonly imageKey: string;
  /** Id of the narration line. */
  readonly audioKey: string;
}

export interface Stage extends Titled {
  readonly id: number;
  readonly landId: number;
  readonly theoryPages: readonly TheoryPage[];
}

export interface Lesson extends Titled, Piece {
  readonly id: number;
  readonly stageId: number;
  /** Position in the stage, 1 to 10. */
  readonly order: number;
}

/** `notes` holds both hands; the melody is the right hand. */
export interface Song extends Titled, Piece {
  readonly id: number;
  readonly isFree: boolean;
  readonly origin: LocalizedText;
  /** The stage after which all of the melody has been taught. Advice, not a lock. */
  readonly melodyStageId: number;
  readonly leftHandStageId: number;
}

export interface Sticker extends Titled {
  readonly id: number;
  readonly characterKey: CharacterKey;
  readonly isFree: boolean;
  readonly unlockLessonId: number;
}
