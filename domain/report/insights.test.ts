import {createPassedLessons} from '../../test/createPassedLessons';
import {findCurrentStage, getRegister, listMostMissedNotes} from './insights';

it('lists the three most missed notes, the lower first in a tie', () => {
  expect(listMostMissedNotes({60: 1, 62: 4, 64: 9, 65: 4})).toEqual([
    {midi: 64, missCount: 9},
    {midi: 62, missCount: 4},
    {midi: 65, missCount: 4},
  ]);
});

it('leaves out a note without misses', () => {
  expect(listMostMissedNotes({60: 0})).toEqual([]);
});

it('calls only the octave from middle C the middle register', () => {
  expect([59, 60, 71, 72].map(getRegister)).toEqual([
    'low',
    'middle',
    'middle',
    'high',
  ]);
});

it.each([
  ['a new child', 0, false, {stageId: 1, passedLessonCount: 0}],
  ['a finished stage', 10, false, {stageId: 2, passedLessonCount: 0}],
  [
    'the free land without a plan',
    30,
    false,
    {stageId: 3, passedLessonCount: 10},
  ],
  ['the free land with a plan', 30, true, {stageId: 4, passedLessonCount: 0}],
  ['a lapsed plan', 44, false, {stageId: 5, passedLessonCount: 4}],
  ['the finished course', 210, true, {stageId: 21, passedLessonCount: 10}],
])('finds the current stage for %s', (_name, passCount, hasPlan, expected) => {
  const lessons = createPassedLessons(Array(passCount).fill('2027-01-04'));
  expect(findCurrentStage({lessons, hasPlan}, 21)).toEqual(expected);
});
