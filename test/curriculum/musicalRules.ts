import type {Lesson} from '../../domain/course';
import {listMeasures, type Note, type Piece} from '../../domain/music/piece';
import {SEMITONES_PER_OCTAVE} from '../../domain/music/pitch';
import {
  countFullMeasures,
  getChordName,
  getContour,
  getInterval,
  getLast,
  getNoteEndBeat,
  getPitchName,
  getToneName,
  groupByMeasure,
  isOverlapping,
  listHandNotes,
  listLeftFigures,
  listLeftSingleNotes,
  listMelodyNotes,
  listPairs,
  listSoundingNotes,
  type Figure,
} from './analysis';
import {findPositions} from './positions';
import {getMaxLeap} from './syllabus';
import {listViolations} from './violations';

const EIGHTH_BEATS = 0.5;
const MAX_LEAP_RUN = 2;
const MAX_REPEAT_RUN = 6;
const MAX_SOUNDING_NOTES = 4;
const MIN_CONSONANT_SHARE = 0.75;
/** Unison, 3rds, perfect 5th and 6ths. */
const CONSONANT_SEMITONES = [0, 3, 4, 7, 8, 9];
const TONIC_CHORDS = [
  'C3+E3+G3',
  'G3+B3+D4',
  'A3+C4+E4',
  'C3+G3',
  'D3+A3',
  'G3+D4',
];

function countLongestRun(flags: readonly boolean[]): number {
  let runLength = 0;
  return Math.max(
    0,
    ...flags.map(flag => (runLength = flag ? runLength + 1 : 0)),
  );
}

/** In the pentatonic position D to F is a step, from finger 2 to finger 3. */
function isStepOrRepeat([from, to]: [Note, Note]): boolean {
  const keys = [from, to].map(note => `${getPitchName(note)}:${note.finger}`);
  return (
    getInterval(from, to) <= 2 ||
    (keys.includes('D4:2') && keys.includes('F4:3'))
  );
}

function checkLineMotion(line: readonly Note[]): string[] {
  const pairs = listPairs(line);
  return listViolations({
    'more than two leaps in a row':
      countLongestRun(pairs.map(pair => getInterval(...pair) >= 4)) >
      MAX_LEAP_RUN,
    'fewer than half of the intervals are repeats or steps':
      pairs.filter(isStepOrRepeat).length < pairs.length / 2,
    'an eighth note moves by more than a 3rd': pairs.some(
      pair =>
        pair.some(note => note.durationBeats === EIGHTH_BEATS) &&
        getInterval(...pair) > 3,
    ),
  });
}

/** Returns the largest melodic interval within one hand, bass lines included. */
export function getLargestLeap(piece: Piece): number {
  const pairs = [
    listHandNotes(piece, 'right'),
    listLeftSingleNotes(piece),
  ].flatMap(listPairs);
  return Math.max(1, ...pairs.map(pair => getInterval(...pair)));
}

/** Rule 6. A melody that the hands share must pass as a whole and in each hand. */
export function checkLeaps(lesson: Lesson): string[] {
  const melody = listMelodyNotes(lesson);
  const lines = [
    melody,
    melody.filter(note => note.hand === 'right'),
    melody.filter(note => note.hand === 'left'),
  ];
  const leap = getLargestLeap(lesson);
  return [
    ...listViolations({
      [`interval ${leap} exceeds the stage's limit`]: leap > getMaxLeap(lesson),
    }),
    ...new Set(lines.flatMap(checkLineMotion)),
  ];
}

/** The tonic is that of the position in which the melody ends, and the root of a final chord. */
function endsOnTonic(lesson: Lesson, melody: readonly Note[]): boolean {
  const lastNote = getLast(melody);
  const tone = getToneName(lastNote);
  const line = melody.filter(note => note.hand === lastNote.hand);
  const finalPositions = line
    .map((_, index) => findPositions(line.slice(index), lesson.id))
    .find(positions => positions.length > 0);
  const [bassNote] = listSoundingNotes(
    lesson.notes,
    getNoteEndBeat(lastNote) - 1,
  );
  return (
    finalPositions?.some(({tonics}) => tonics.includes(tone)) === true &&
    (lesson.keySignature === 0 || tone === 'G') &&
    getToneName(bassNote ?? lastNote) === tone
  );
}

function hasDuplicate(values: readonly string[]): boolean {
  return new Set(values).size < values.length;
}

/** Rule 7. */
export function checkTune(lesson: Lesson): string[] {
  const melody = listMelodyNotes(lesson);
  if (melody.length === 0) {
    const {notes, chord} = getLast(listLeftFigures(lesson));
    return listViolations({
      'does not end on the tonic chord': !TONIC_CHORDS.includes(
        chord?.name ?? getChordName(notes),
      ),
    });
  }
  const measureCount = countFullMeasures(lesson);
  const measures = groupByMeasure(lesson, melody)
    .slice(-measureCount)
    .filter(measure => measure.length > 0);
  const rhythms = measures.map(measure =>
    measure
      .map(
        note =>
          `${note.startBeat % lesson.beatsPerMeasure}:${note.durationBeats}`,
      )
      .join(),
  );
  // Any two one-note measures are transpositions of each other, so they do not count.
  const contours = measures
    .filter(measure => measure.length > 1)
    .map(getContour);
  const repeatCount = countLongestRun(
    listPairs(melody).map(([from, to]) => from.midi === to.midi),
  );
  return listViolations({
    'does not end on the tonic': !endsOnTonic(lesson, melody),
    'the last note is shorter than 2 beats': getLast(melody).durationBeats < 2,
    'no rhythm recurs': measureCount >= 4 && !hasDuplicate(rhythms),
    'all measures have the same rhythm':
      measureCount >= 4 && new Set(rhythms).size < 2,
    'no measure recurs': measureCount >= 8 && !hasDuplicate(contours),
    'a pitch sounds more than 6 times in a row':
      lesson.id >= 3 && repeatCount + 1 > MAX_REPEAT_RUN,
  });
}

/** The part of rule 8 that also holds for songs. */
export function checkHandOrder(piece: Piece): string[] {
  const rightNotes = listHandNotes(piece, 'right');
  return listViolations({
    'the left hand is not below the right': listHandNotes(piece, 'left').some(
      left =>
        rightNotes.some(
          right => isOverlapping(left, right) && left.midi >= right.midi,
        ),
    ),
  });
}

function isConsonant(note: Note, {notes, chord}: Figure): boolean {
  if (chord) {
    return chord.tones.includes(getToneName(note));
  }
  const bassMidi = Math.min(...notes.map(({midi}) => midi));
  return CONSONANT_SEMITONES.includes(
    (note.midi - bassMidi) % SEMITONES_PER_OCTAVE,
  );
}

/** Rule 8. */
export function checkHarmony(piece: Piece): string[] {
  const figures = listLeftFigures(piece);
  const rightNotes = listHandNotes(piece, 'right');
  const downbeatResults = listMeasures(piece)
    .slice(-countFullMeasures(piece))
    .flatMap(({startBeat}) => {
      const [note] = listSoundingNotes(rightNotes, startBeat);
      const figure = figures.find(
        ({notes}) => notes[0]?.startBeat === startBeat,
      );
      return note && figure ? [isConsonant(note, figure)] : [];
    });
  return [
    ...checkHandOrder(piece),
    ...listViolations({
      'more than 4 notes sound at once': piece.notes.some(
        note =>
          listSoundingNotes(piece.notes, note.startBeat).length >
          MAX_SOUNDING_NOTES,
      ),
      'over a quarter of the downbeats are dissonant':
        downbeatResults.filter(Boolean).length <
        downbeatResults.length * MIN_CONSONANT_SHARE,
    }),
  ];
}
