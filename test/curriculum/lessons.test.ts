import {getLesson, LESSONS, SONGS, STAGES} from '../../content';
import {getLessonId, LESSONS_PER_STAGE} from '../../domain/course';
import {countFullMeasures} from './analysis';
import {checkFixedFacts, checkUniqueness} from './courseRules';
import {
  checkHarmony,
  checkLeaps,
  checkTune,
  getLargestLeap,
} from './musicalRules';
import {
  checkFingering,
  checkMeasures,
  checkRange,
  checkTaughtFirst,
} from './readingRules';
import {getStageLimits} from './syllabus';

describe('the nine lesson rules', () => {
  it('rule 1 (fixed facts) holds for the course', () => {
    expect(checkFixedFacts(LESSONS)).toEqual([]);
  });

  it.each([
    ['2 (range)', checkRange],
    ['3 (measures)', checkMeasures],
    ['4 (taught first)', checkTaughtFirst],
    ['5 (fingering)', checkFingering],
    ['6 (leaps)', checkLeaps],
    ['7 (tune)', checkTune],
    ['8 (harmony)', checkHarmony],
  ])('rule %s holds for every lesson', (_name, checkRule) => {
    const violations = LESSONS.flatMap(lesson =>
      checkRule(lesson).map(violation => `lesson ${lesson.id}: ${violation}`),
    );
    expect(violations).toEqual([]);
  });

  it('rule 9 (no duplicates) holds across lessons and songs', () => {
    expect(checkUniqueness(LESSONS, SONGS)).toEqual([]);
  });
});

describe.each(STAGES.map(stage => stage.id))('stage %i', stageId => {
  const lessons = LESSONS.filter(lesson => lesson.stageId === stageId);
  const measureCounts = lessons.map(countFullMeasures);
  const tempos = lessons.map(lesson => lesson.tempoBpm);

  it('opens with its shortest and slowest lesson', () => {
    expect(measureCounts[0]).toBe(Math.min(...measureCounts));
    expect(tempos[0]).toBe(Math.min(...tempos));
  });

  it('closes with its longest lesson', () => {
    expect(measureCounts[LESSONS_PER_STAGE - 1]).toBe(
      Math.max(...measureCounts),
    );
  });
});

describe('a leap limit that rises within a stage', () => {
  const increases = STAGES.flatMap(({id}) =>
    Object.entries(getStageLimits(id).leaps)
      .slice(1)
      .map(([order, interval]) => [getLessonId(id, Number(order)), interval]),
  );

  it.each(increases)(
    'is reached by lesson %i, with interval %i',
    (lessonId, interval) => {
      expect(getLargestLeap(getLesson(lessonId))).toBe(interval);
    },
  );
});
