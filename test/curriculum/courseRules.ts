import {
  getLessonId,
  LESSONS_PER_STAGE,
  type Lesson,
  type Song,
} from '../../domain/course';
import {LANGUAGES} from '../../domain/language';
import {MIDDLE_C} from '../../domain/music/pitch';
import {getContour, listMelodyNotes} from './analysis';
import {listViolations} from './violations';

const LESSON_COUNT = 210;
const MAX_TITLE_LENGTH = 28;

/** Rule 1. */
export function checkFixedFacts(lessons: readonly Lesson[]): string[] {
  return listViolations({
    [`lesson count is not ${LESSON_COUNT}`]: lessons.length !== LESSON_COUNT,
    [`lessons are not numbered ${LESSONS_PER_STAGE} a stage`]: lessons.some(
      ({id, stageId, order}, index) =>
        id !== index + 1 ||
        order !== (index % LESSONS_PER_STAGE) + 1 ||
        id !== getLessonId(stageId, order),
    ),
    'lesson 1 does not start on MIDI 60':
      lessons[0]?.notes[0]?.midi !== MIDDLE_C,
    'lesson 2 does not have 5 notes': lessons[1]?.notes.length !== 5,
  });
}

function findDuplicates(
  pieces: readonly (Lesson | Song)[],
  property: string,
  getValue: (piece: Lesson | Song) => string,
): string[] {
  const values = pieces.map(getValue);
  return values.flatMap((value, index) => {
    const firstIndex = values.indexOf(value);
    return firstIndex === index
      ? []
      : [
          `${pieces[index]?.titleKey} repeats the ${property} of ${pieces[firstIndex]?.titleKey}`,
        ];
  });
}

/** Rule 9. */
export function checkUniqueness(
  lessons: readonly Lesson[],
  songs: readonly Song[],
): string[] {
  const pieces = [...lessons, ...songs];
  return [
    ...findDuplicates(pieces, 'melody', piece => {
      const melody = listMelodyNotes(piece);
      return getContour(melody.length > 0 ? melody : piece.notes);
    }),
    ...LANGUAGES.flatMap(language => [
      ...findDuplicates(pieces, `${language} title`, ({title}) =>
        title[language].toLowerCase(),
      ),
      ...lessons
        .filter(({title}) => title[language].length > MAX_TITLE_LENGTH)
        .map(
          ({titleKey}) =>
            `${titleKey} exceeds ${MAX_TITLE_LENGTH} characters in ${language}`,
        ),
    ]),
  ];
}
