import {getLesson, getSong, LESSONS} from '../../content';
import {buildPress} from '../../test/pieceBuilders';
import {createSeededRandom} from '../../test/seededRandom';
import {getBeatDurationMs} from '../music/piece';
import {createPlaySession} from './playSession';
import {applyTimedNoteOn, skipOverdueSteps} from './timedPlay';
import {getStepMarks, judgeTimedPlay} from './timingVerdict';

const JITTER_MS = 50;
const END_OF_TIME_MS = 1e9;

/** Plays `piece` as a child would: `changePresses` turns perfect presses into theirs, to which jitter is added. */
function simulatePlayer(piece, changePresses) {
  const random = createSeededRandom(piece.notes.length);
  const beatMs = getBeatDurationMs(piece.tempoBpm);
  const presses = changePresses(
    piece.notes.map(note => buildPress(note.midi, note.startBeat * beatMs)),
  )
    .map(press => ({
      ...press,
      timestampMs: press.timestampMs + (2 * random() - 1) * JITTER_MS,
    }))
    .sort((first, second) => first.timestampMs - second.timestampMs);
  const start = {
    session: createPlaySession(piece),
    timing: {originMs: 0, beatMs, offsetMsByNote: new Map()},
  };
  const played = presses.reduce(
    (play, press) =>
      applyTimedNoteOn(skipOverdueSteps(play, press.timestampMs), press),
    start,
  );
  return skipOverdueSteps(played, END_OF_TIME_MS);
}

const retime = changeTime => presses =>
  presses.map(press => ({
    ...press,
    timestampMs: changeTime(press.timestampMs),
  }));
const dropPress = droppedIndex => presses =>
  presses.filter((_, index) => index !== droppedIndex);

const PLAYERS = {
  steady: retime(timeMs => timeMs),
  rushing: retime(timeMs => timeMs * 0.88),
  dragging: retime(timeMs => timeMs * 1.14),
  delayed: retime(timeMs => timeMs + 120),
  dropping: dropPress(2),
};

describe.each([
  ['lesson 1', getLesson(1)],
  ['lesson 13', getLesson(13)],
  ['lesson 89, with eighths and fifths', getLesson(89)],
  ['the longest song', getSong(19)],
])('in %s', (_name, piece) => {
  it.each([
    ['a steady player', 'steady', 'steady'],
    ['a rushing player', 'rushing', 'rushing'],
    ['a dragging player', 'dragging', 'dragging'],
    ['a constant delay of 120 ms', 'steady', 'delayed'],
    ['one dropped note', 'steady', 'dropping'],
  ])('judges %s %s', (_player, expectedVerdict, playerKey) => {
    expect(
      judgeTimedPlay(simulatePlayer(piece, PLAYERS[playerKey])).verdict,
    ).toBe(expectedVerdict);
  });

  it('judges a child who plays nothing uneven', () => {
    expect(judgeTimedPlay(simulatePlayer(piece, () => [])).verdict).toBe(
      'uneven',
    );
  });

  it('does not judge hammering on the right keys steady', () => {
    const hammer = presses =>
      presses.flatMap(press =>
        [0, 150, 300].map(delayMs => ({
          ...press,
          timestampMs: press.timestampMs + delayMs,
        })),
      );
    expect(judgeTimedPlay(simulatePlayer(piece, hammer)).verdict).not.toBe(
      'steady',
    );
  });
});

it('judges a delayed steady player steady in every lesson', () => {
  const unsteadyLessons = LESSONS.filter(
    lesson =>
      judgeTimedPlay(simulatePlayer(lesson, PLAYERS.delayed)).verdict !==
      'steady',
  );
  expect(unsteadyLessons.map(lesson => lesson.id)).toEqual([]);
});

describe('marks', () => {
  const listMarks = changePresses => [
    ...getStepMarks(simulatePlayer(getLesson(1), changePresses)).values(),
  ];
  const shiftPress = (shiftedIndex, shiftMs) => presses =>
    presses.map((press, index) =>
      index === shiftedIndex
        ? {...press, timestampMs: press.timestampMs + shiftMs}
        : press,
    );

  it('marks only a dropped note, also among repeated notes', () => {
    expect(listMarks(dropPress(1))).toEqual([
      'onTime',
      'missed',
      'onTime',
      'onTime',
      'onTime',
      'onTime',
    ]);
  });

  it('marks only the note that came early', () => {
    expect(listMarks(shiftPress(3, -350))).toEqual([
      'onTime',
      'onTime',
      'onTime',
      'early',
      'onTime',
      'onTime',
    ]);
  });

  it('marks only the note that came late', () => {
    expect(listMarks(shiftPress(3, 350))).toEqual([
      'onTime',
      'onTime',
      'onTime',
      'late',
      'onTime',
      'onTime',
    ]);
  });

  it('marks every note on time after a key is struck twice', () => {
    expect(
      new Set(listMarks(presses => [...presses, buildPress(60, 200)])),
    ).toEqual(new Set(['onTime']));
  });
});

it('counts no miss for a press during the count-in', () => {
  expect(
    simulatePlayer(getLesson(1), presses => [buildPress(65, -1500), ...presses])
      .session.missCount,
  ).toBe(0);
});
