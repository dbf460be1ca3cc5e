import fc from 'fast-check';
import {buildPiece, buildPress} from '../../test/pieceBuilders';
import {
  applyNoteOn,
  createPlaySession,
  getExpectedNotes,
  isSessionComplete,
} from './playSession';

const MELODY = buildPiece('C4:1 C4:1 D4:2 |');
const CHORD_PIECE = buildPiece('E4:2 G4:2 |', 'C3+G3:4 |');

function playKeys(piece, keys, source = 'screen') {
  return keys.reduce(
    (session, midi) => applyNoteOn(session, buildPress(midi, 0, source)),
    createPlaySession(piece),
  );
}

it('is complete after every note is pressed', () => {
  expect(isSessionComplete(playKeys(MELODY, [60, 60, 62]))).toBe(true);
});

it('waits at a step after a wrong key', () => {
  expect(playKeys(MELODY, [64])).toMatchObject({
    stepIndex: 0,
    hitCount: 0,
    missCount: 1,
  });
});

it('counts a wrong octave as a miss', () => {
  expect(playKeys(MELODY, [72]).missCount).toBe(1);
});

it('needs a new press for a repeated note', () => {
  expect(playKeys(MELODY, [60]).stepIndex).toBe(1);
});

it('takes the notes of a step in any order', () => {
  expect(playKeys(CHORD_PIECE, [64, 48, 55])).toMatchObject({
    stepIndex: 1,
    hitCount: 3,
    missCount: 0,
  });
});

it('expects only the notes of a step that have not been hit', () => {
  expect(getExpectedNotes(playKeys(CHORD_PIECE, [55]))).toEqual([48, 64]);
});

it('ignores a second press of a note in the current step', () => {
  expect(playKeys(CHORD_PIECE, [48, 48])).toMatchObject({
    hitCount: 1,
    missCount: 0,
  });
});

it('ignores a press of an earlier note that is still written as sounding', () => {
  expect(playKeys(CHORD_PIECE, [48, 55, 64, 48]).missCount).toBe(0);
});

it('counts a press of an earlier note that has ended as a miss', () => {
  expect(playKeys(CHORD_PIECE, [48, 55, 64, 64]).missCount).toBe(1);
});

it('counts misses by step', () => {
  expect(playKeys(MELODY, [65, 60, 60, 65, 65]).missCountByStep).toEqual({
    0: 1,
    2: 2,
  });
});

it('attributes a miss to the nearest expected key', () => {
  expect(playKeys(CHORD_PIECE, [57]).missCountByKey).toEqual({55: 1});
});

it('attributes a microphone miss to no key', () => {
  expect(playKeys(MELODY, [65], 'mic').missCountByKey).toEqual({});
});

it('records the time from the first press to the latest', () => {
  const presses = [
    buildPress(60, 1000),
    buildPress(60, 1800),
    buildPress(62, 3500),
  ];
  expect(
    presses.reduce(applyNoteOn, createPlaySession(MELODY)).durationMs,
  ).toBe(2500);
});

it('ignores presses after the last step', () => {
  expect(playKeys(MELODY, [60, 60, 62, 65]).missCount).toBe(0);
});

describe('for any keys', () => {
  const assertForKeys = predicate =>
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(48, 55, 60, 64, 67), {maxLength: 30}),
        keys => predicate(playKeys(CHORD_PIECE, keys), keys),
      ),
      {seed: 1},
    );

  it('is complete exactly when every note has one hit', () => {
    assertForKeys(session => {
      expect(isSessionComplete(session)).toBe(
        session.hitCount === CHORD_PIECE.notes.length,
      );
    });
  });

  it('counts each press at most once', () => {
    assertForKeys((session, keys) => {
      expect(session.hitCount + session.missCount).toBeLessThanOrEqual(
        keys.length,
      );
    });
  });

  it('can still be completed by playing the expected notes', () => {
    assertForKeys(session => {
      const finished = CHORD_PIECE.notes.reduce(
        current =>
          applyNoteOn(current, buildPress(getExpectedNotes(current)[0] ?? 0)),
        session,
      );
      expect(isSessionComplete(finished)).toBe(true);
    });
  });
});
