import {getLessonId, LESSONS_PER_STAGE} from '../../domain/course';
import {FIRST_LESSON_IDS} from '../../test/curriculum/syllabus';
import {THEORY_LINES} from '../narration/theory';
import {STAGES} from '../stages';
import {getLessonIntroPages, getTheoryPages, THEORY_PAGES} from '.';

const MAXIMUM_TITLE_LENGTH = 38;
const stageIds = STAGES.map(stage => stage.id);

describe('getTheoryPages', () => {
  it.each(stageIds)('gives stage %i two to four pages', stageId => {
    expect([2, 3, 4]).toContain(getTheoryPages(stageId).length);
  });
});

describe('getLessonIntroPages', () => {
  it("opens each stage's first lesson with the stage's pages", () => {
    expect(
      stageIds.map(stageId => getLessonIntroPages(getLessonId(stageId, 1))),
    ).toEqual(stageIds.map(getTheoryPages));
  });

  it.each(
    [...FIRST_LESSON_IDS].filter(
      ([, lessonId]) => lessonId % LESSONS_PER_STAGE !== 1,
    ),
  )(
    'has one page for %s, which starts mid-stage in lesson %i',
    (_item, lessonId) => {
      expect(getLessonIntroPages(lessonId)).toHaveLength(1);
    },
  );

  it("repeats the stage's page for an idea that has one", () => {
    const [page] = getLessonIntroPages(getLessonId(11, 7));
    expect(page).toEqual(
      getTheoryPages(11).find(({imageKey}) => imageKey === 'theoryFlat'),
    );
  });

  it('has no page for a lesson without a new idea', () => {
    expect(getLessonIntroPages(getLessonId(1, 3))).toEqual([]);
  });
});

describe('THEORY_PAGES', () => {
  it('uses every narration line once', () => {
    expect(THEORY_PAGES.map(page => page.audioKey).sort()).toEqual(
      Object.keys(THEORY_LINES).sort(),
    );
  });

  it('keeps every title short enough for the header', () => {
    const titles = THEORY_PAGES.flatMap(page => Object.values(page.title));
    expect(titles.filter(title => title.length > MAXIMUM_TITLE_LENGTH)).toEqual(
      [],
    );
  });
});
