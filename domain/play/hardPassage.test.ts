import {buildPiece} from '../../test/pieceBuilders';
import {calculateSum} from '../statistics';
import {findHardPassage, selectPassage} from './hardPassage';
import {createPlaySession} from './playSession';

const MEASURE = 'C4:1 D4:1 E4:1 F4:1 | ';
const PIECE = buildPiece(MEASURE.repeat(6));
const PICKUP_PIECE = buildPiece(`G4:1 | ${MEASURE.repeat(2)}`, undefined, 1);

function findPassage(missCountByStep, piece = PIECE) {
  const missCount = calculateSum(Object.values(missCountByStep));
  return findHardPassage(piece, {
    ...createPlaySession(piece),
    hitCount: piece.notes.length,
    missCount,
    missCountByStep,
  });
}

it('finds the one measure that holds the misses', () => {
  expect(findPassage({9: 2, 10: 1})).toEqual({startBeat: 8, endBeat: 12});
});

it('finds two neighbouring measures that share the misses', () => {
  expect(findPassage({11: 2, 12: 2})).toEqual({startBeat: 8, endBeat: 16});
});

it('finds nothing in two misses', () => {
  expect(findPassage({9: 2})).toBeNull();
});

it('finds nothing when the misses of a pass are spread out', () => {
  expect(findPassage({0: 3, 9: 3, 20: 3})).toBeNull();
});

it('finds the worst passage of a failed attempt even when the misses are spread out', () => {
  expect(findPassage({0: 7, 9: 8, 20: 7})).toEqual({startBeat: 8, endBeat: 12});
});

it('joins a pickup to the measure after it', () => {
  expect(findPassage({0: 3}, PICKUP_PIECE)).toEqual({startBeat: 0, endBeat: 5});
});

it('starts a selected passage at beat 0 without the pickup', () => {
  const passage = selectPassage(PICKUP_PIECE, {startBeat: 5, endBeat: 9});
  expect(passage).toMatchObject({
    pickupBeats: 0,
    notes: [{startBeat: 0}, {startBeat: 1}, {startBeat: 2}, {startBeat: 3}],
  });
});
