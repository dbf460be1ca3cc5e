import {getLesson, getSong, LESSONS} from '../../content';
import type {Lesson} from '../../domain/course';
import {parsePiece, type PieceNotation} from '../../domain/music/notation';
import {checkFixedFacts, checkUniqueness} from './courseRules';
import {checkHarmony, checkLeaps, checkTune} from './musicalRules';
import {
  checkFingering,
  checkMeasures,
  checkRange,
  checkTaughtFirst,
} from './readingRules';

/** Parses 'notes / fingers'. */
function parsePart(text: string) {
  const [notes = '', fingers = ''] = text.split('/');
  return text ? {notes, fingers} : undefined;
}

/** Returns lesson `id` with other music, in 4/4 at 80 unless `overrides` differ. */
function createLesson(
  id: number,
  right: string,
  left = '',
  overrides: Partial<PieceNotation> = {},
): Lesson {
  const notation: PieceNotation = {
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: parsePart(right),
    left: parsePart(left),
    ...overrides,
  };
  return {...getLesson(id), ...parsePiece(notation, 'test piece')};
}

/** The expected violation, the lesson id, the right hand and the left hand. */
type Case = [string, number, string, string?];

function testRejections(
  checkRule: (lesson: Lesson) => string[],
  cases: Case[],
) {
  it.each(cases)('reports "%s"', (...[violation, id, right, left]) => {
    expect(checkRule(createLesson(id, right, left))).toContainEqual(
      expect.stringContaining(violation),
    );
  });
}

describe('rule 1', () => {
  it.each([
    ['lesson count is not 210', LESSONS.slice(0, -1)],
    ['lessons are not numbered 10 a stage', [...LESSONS].reverse()],
    [
      'lesson 1 does not start on MIDI 60',
      [createLesson(1, 'D4:4 | / 2 |'), ...LESSONS.slice(1)],
    ],
    [
      'lesson 2 does not have 5 notes',
      [getLesson(1), createLesson(2, 'C4:4 | / 1 |'), ...LESSONS.slice(2)],
    ],
  ])('reports "%s"', (violation, lessons) => {
    expect(checkFixedFacts(lessons)).toContain(violation);
  });
});

describe('rule 2', () => {
  testRejections(checkRange, [
    ['spans 17 white keys', 170, 'D5:4 | / 5 |', 'B2:4 | / 5 |'],
    ['spans 17 white keys', 170, 'A5:4 | / 5 |', 'F#3:4 | / 5 |'],
  ]);
});

describe('rule 3', () => {
  testRejections(checkMeasures, [
    ['measure count 3 is odd', 5, 'C4:4 | D4:4 | C4:4 | / 1 | 2 | 1 |'],
    ['measure count 2 is out of range', 15, 'D4:4 | C4:4 | / 2 | 1 |'],
    ['tempo 80 is out of range', 45, 'C4:4 | / 1 |'],
    ['the last measure is incomplete', 5, 'C4:2 r:2 | / 1 |'],
    [
      'lasts over 60 seconds',
      5,
      `${'C4:4 |'.repeat(22)} / ${'1 |'.repeat(22)}`,
    ],
  ]);

  it('reports a note that crosses a bar line', () => {
    const lesson: Lesson = {...getLesson(1), beatsPerMeasure: 3};
    expect(checkMeasures(lesson)).toContain('a note crosses a bar line');
  });

  it('reports overlapping notes in one hand', () => {
    const notes = getLesson(1).notes.map(note => ({...note, durationBeats: 2}));
    expect(checkMeasures({...getLesson(1), notes})).toContain(
      'notes of one hand overlap',
    );
  });
});

describe('rule 4', () => {
  testRejections(checkTaughtFirst, [
    ['pitch E4 is not taught', 3, 'D4:2 E4:2 | / 23 |'],
    ['value 4 is not taught', 6, 'C4:4 | / 1 |'],
    ['rest 1 is not taught', 36, 'C4:1 r:1 C4:2 | / 11 |'],
    ['rest 2 is not taught', 37, 'r:2 C4:2 | / 1 |', 'B3:2 r:2 | / 2 |'],
    ['accompaniment is not taught', 60, 'E4:2 C4:2 | / 31 |', 'C3:4 | / 5 |'],
    [
      'moving bass is not taught',
      66,
      'E4:2 D4:1 C4:1 | / 321 |',
      'C3:2 G3:2 | / 51 |',
    ],
    [
      'lone eighth note is not taught',
      80,
      'C4:0.5 D4:1 E4:0.5 C4:2 | / 1231 |',
    ],
    ['chord C3+F3+A3 is not taught', 140, '', 'C3+F3+A3:4 | / 521 |'],
    ['broken in G is not taught', 186, '', 'G3:1 B3:1 D4:2 | / 531 |'],
    ['Alberti is not taught', 200, '', 'C3:1 G3:1 E3:1 G3:1 | / 5131 |'],
    ['pitch F4 is introduced but unused', 11, 'C4:4 | / 1 |'],
  ]);

  it('reports a meter before its stage', () => {
    const lesson = createLesson(40, 'C4:2 C4:1 | / 11 |', '', {
      beatsPerMeasure: 3,
    });
    expect(checkTaughtFirst(lesson)).toEqual(['meter 3/4 is not taught yet']);
  });
});

describe('rule 5', () => {
  testRejections(checkFingering, [
    ['no taught position holds C4(2)', 5, 'C4:4 | / 2 |'],
    ['no taught position holds E4(3) A4(5)', 56, 'E4:2 A4:2 | / 35 |'],
    ['no taught position holds E4(3) A4(5)', 57, 'E4:1 A4:3 | / 35 |'],
    ['no taught position holds E4(3) F4(1)', 150, 'E4:1 F4:3 | / 31 |'],
    ['no taught position holds D4(2) A4(3)', 160, 'D4:1 A4:3 | / 23 |'],
    ['C3+E3+G3 has the wrong fingers', 120, '', 'C3+E3+G3:4 | / 421 |'],
  ]);
});

describe('rule 6', () => {
  testRejections(checkLeaps, [
    ['interval 3 exceeds', 6, 'C4:2 E4:2 | / 13 |'],
    ['more than two leaps in a row', 20, 'C4:1 G4:1 C4:1 G4:1 | / 1515 |'],
    ['fewer than half', 20, 'C4:1 E4:1 G4:1 F4:1 | / 1354 |'],
    ['an eighth note moves', 80, 'C4:0.5 C4:0.5 F4:3 | / 114 |'],
  ]);

  it('counts D to F as a step only in the pentatonic position', () => {
    expect(checkLeaps(createLesson(60, 'D4:2 F4:2 | / 23 |'))).toEqual([]);
    expect(checkLeaps(createLesson(60, 'D4:2 F4:2 | / 24 |'))).toHaveLength(1);
  });
});

describe('rule 7', () => {
  testRejections(checkTune, [
    ['does not end on the tonic', 20, 'E4:2 D4:2 | / 32 |'],
    ['does not end on the tonic chord', 130, '', 'B2+F3+G3:4 | / 521 |'],
    ['shorter than 2 beats', 50, 'D4:3 C4:1 | / 21 |'],
    [
      'no rhythm recurs',
      50,
      'C4:3 D4:1 | E4:1 D4:3 | E4:2 D4:2 | C4:4 | / 12 | 32 | 32 | 1 |',
    ],
    [
      'all measures have the same rhythm',
      20,
      `${'E4:2 D4:2 | D4:2 C4:2 |'.repeat(2)} / ${'32 | 21 |'.repeat(2)}`,
    ],
    [
      'no measure recurs',
      20,
      `${'D4:4 | C4:4 |'.repeat(4)} / ${'2 | 1 |'.repeat(4)}`,
    ],
    [
      'more than 6 times',
      3,
      'C4:1 C4:1 C4:1 C4:1 | C4:1 C4:1 C4:2 | / 1111 | 111 |',
    ],
  ]);
});

describe('rule 8', () => {
  testRejections(checkHarmony, [
    ['not below the right', 70, 'C4:4 | / 1 |', 'C4:4 | / 1 |'],
    ['more than 4 notes', 120, 'C4+E4:4 | / 13 |', 'C3+E3+G3:4 | / 531 |'],
    ['downbeats are dissonant', 70, 'F4:4 | / 4 |', 'C3:4 | / 5 |'],
    ['downbeats are dissonant', 120, 'A4:4 | / 5 |', 'C3+E3+G3:4 | / 531 |'],
    [
      'downbeats are dissonant',
      190,
      'E4:4 | / 3 |',
      'C3:1 F3:1 A3:2 | / 521 |',
    ],
  ]);
});

describe('rule 9', () => {
  it('reports a transposed lesson', () => {
    const transposed = createLesson(
      91,
      'G4:1 G4:1 A4:2 | A4:2 G4:2 | / 112 | 21 |',
    );
    expect(checkUniqueness([getLesson(2), transposed], [])).toEqual([
      'titles.lesson91 repeats the melody of titles.lesson2',
    ]);
  });

  it("reports a lesson with a song's melody", () => {
    const lesson = {...getLesson(70), notes: getSong(1).notes};
    expect(checkUniqueness([lesson], [getSong(1)])).toEqual([
      'titles.song1 repeats the melody of titles.lesson70',
    ]);
  });

  it('reports a title that repeats in one language', () => {
    const lesson = {
      ...getLesson(2),
      title: {...getLesson(1).title, en: 'Other'},
    };
    expect(checkUniqueness([getLesson(1), lesson], [])).toEqual([
      'titles.lesson2 repeats the vi title of titles.lesson1',
    ]);
  });

  it('reports a title of 29 characters', () => {
    const lesson = {
      ...getLesson(1),
      title: {en: 'x'.repeat(29), vi: 'x'.repeat(28)},
    };
    expect(checkUniqueness([lesson], [])).toEqual([
      'titles.lesson1 exceeds 28 characters in en',
    ]);
  });
});
