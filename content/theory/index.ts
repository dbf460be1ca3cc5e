import {
  getLessonId,
  LESSONS_PER_STAGE,
  type TheoryPage,
} from '../../domain/course';
import {SYLLABUS_BY_STAGE_ID, type TheoryPageId} from './syllabus';
import {THEORY_TITLES} from './titles';

export type TheoryImageKey = TheoryPageId;

export interface NarratedTheoryPage extends TheoryPage {
  readonly imageKey: TheoryImageKey;
  readonly audioKey: TheoryPageId;
  /** MIDI numbers of the chords that are played after the narration. */
  readonly chords: readonly (readonly number[])[];
}

const CHORDS_BY_PAGE_ID: Partial<Record<TheoryPageId, number[][]>> = {
  theoryMajorAndMinor: [
    [60, 64, 67],
    [57, 60, 64],
  ],
};

function createPage(id: TheoryPageId): NarratedTheoryPage {
  return {
    titleKey: `titles.${id}`,
    title: THEORY_TITLES[id],
    imageKey: id,
    audioKey: id,
    chords: CHORDS_BY_PAGE_ID[id] ?? [],
  };
}

/** Every page once, in stage order. */
export const THEORY_PAGES: readonly NarratedTheoryPage[] = Object.values(
  SYLLABUS_BY_STAGE_ID,
)
  .flatMap(({pageIds, introPageIds = {}}) => [
    ...new Set([...pageIds, ...Object.values(introPageIds)]),
  ])
  .map(createPage);

export function getTheoryPages(stageId: number): readonly NarratedTheoryPage[] {
  return SYLLABUS_BY_STAGE_ID[stageId]?.pageIds.map(createPage) ?? [];
}

/** Returns the stage's pages for its first lesson, the one page of an idea that starts in a later lesson, or none. */
export function getLessonIntroPages(
  lessonId: number,
): readonly NarratedTheoryPage[] {
  const stageId = Math.ceil(lessonId / LESSONS_PER_STAGE);
  const order = lessonId - getLessonId(stageId, 1) + 1;
  if (order === 1) {
    return getTheoryPages(stageId);
  }
  const pageId = SYLLABUS_BY_STAGE_ID[stageId]?.introPageIds?.[order];
  return pageId ? [createPage(pageId)] : [];
}
