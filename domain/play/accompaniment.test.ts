import {buildPiece} from '../../test/pieceBuilders';
import {getAccompaniment} from './accompaniment';
import {createPlayRun} from './playRun';

const PIECE = buildPiece('C4:2 D4:2 | E4:2 F4:2 |', 'C3:4 | G3:4 |');

function listAccompaniment(hand, stepIndex) {
  const {session} = createPlayRun(PIECE, {kind: 'oneHand', hand});
  return getAccompaniment(PIECE, hand, session, stepIndex).map(
    ({midi, startBeat}) => [midi, startBeat],
  );
}

it('gives the melody up to the next left-hand step, counted from this one', () => {
  expect(listAccompaniment('left', 1)).toEqual([
    [64, 0],
    [65, 2],
  ]);
});

it('gives nothing while the other hand holds its note', () => {
  expect(listAccompaniment('right', 1)).toEqual([]);
});
