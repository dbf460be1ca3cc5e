import {buildPassedLessons} from '../../test/progressBuilders';
import {
  findNextLessonId,
  getLandAccess,
  getLandId,
  getLessonAccess,
  getSongAccess,
} from './access';
import {UNPLAYED_PROGRESS} from './pieceProgress';

const buildLand = id => ({id, isFree: id === 1});

it.each([
  [1, 1],
  [30, 1],
  [31, 2],
  [210, 7],
])('puts lesson %d in land %d', (lessonId, expectedLandId) => {
  expect(getLandId(lessonId)).toBe(expectedLandId);
});

describe('findNextLessonId', () => {
  it('returns the first lesson of the land that is not passed', () => {
    expect(findNextLessonId(2, buildPassedLessons(44, 33))).toBe(33);
  });

  it('returns undefined for a complete land', () => {
    expect(findNextLessonId(1, buildPassedLessons(30))).toBeUndefined();
  });
});

describe('getLandAccess', () => {
  it.each([
    [1, 0, false, 'open'],
    [2, 0, false, 'paidLocked'],
    [2, 30, false, 'paidLocked'],
    [2, 45, false, 'paidLocked'],
    [2, 29, true, 'locked'],
    [2, 30, true, 'open'],
    [3, 30, true, 'locked'],
  ])(
    'gives land %d, after %d lessons and with hasPlan %s, the access %s',
    (landId, passedCount, hasPlan, expectedAccess) => {
      const context = {lessons: buildPassedLessons(passedCount), hasPlan};
      expect(getLandAccess(buildLand(landId), context)).toBe(expectedAccess);
    },
  );

  it('keeps a started land open when a record of the previous land is lost', () => {
    const context = {lessons: buildPassedLessons(35, 5), hasPlan: true};
    expect(getLandAccess(buildLand(2), context)).toBe('open');
  });
});

describe('getLessonAccess', () => {
  const getAccess = (lessonId, lessons, hasPlan = true) =>
    getLessonAccess(lessonId, buildLand(getLandId(lessonId)), {
      lessons,
      hasPlan,
    });

  it.each([
    [1, 0, 'open'],
    [2, 0, 'locked'],
    [2, 1, 'open'],
    [11, 9, 'locked'],
    [11, 10, 'open'],
    [31, 29, 'locked'],
    [31, 30, 'open'],
  ])(
    'gives lesson %d, after %d lessons, the access %s',
    (lessonId, passedCount, expectedAccess) => {
      expect(getAccess(lessonId, buildPassedLessons(passedCount))).toBe(
        expectedAccess,
      );
    },
  );

  it('keeps the next lesson locked after a failed attempt', () => {
    expect(getAccess(2, {1: {...UNPLAYED_PROGRESS, attempts: 3}})).toBe(
      'locked',
    );
  });

  it('locks a passed paid lesson after a lapse', () => {
    expect(getAccess(31, buildPassedLessons(40), false)).toBe('paidLocked');
  });

  it('keeps a passed lesson open when the record before it is lost', () => {
    expect(getAccess(6, buildPassedLessons(10, 5))).toBe('open');
  });
});

it.each([
  [true, false, 'open'],
  [false, false, 'paidLocked'],
  [false, true, 'open'],
])(
  'gives a song with isFree %s and hasPlan %s the access %s',
  (isFree, hasPlan, expectedAccess) => {
    expect(getSongAccess({isFree}, {lessons: {}, hasPlan})).toBe(
      expectedAccess,
    );
  },
);
