import {createDieCutMask} from './dieCut';

const SIZE = 61;
const CENTER = 30;

/** Returns the cut's coverage by distance from the centre, for a ring of the given radii. */
function getRingCoverage(innerRadius, outerRadius) {
  const mask = Uint8Array.from({length: SIZE * SIZE}, (_, index) => {
    const x = (index % SIZE) - CENTER;
    const y = Math.floor(index / SIZE) - CENTER;
    const distance = Math.hypot(x, y);
    return distance >= innerRadius && distance <= outerRadius ? 255 : 0;
  });
  return createDieCutMask(mask, SIZE, 5, 3).slice(CENTER * SIZE + CENTER);
}

it('grows the shape by the border width', () => {
  const coverage = getRingCoverage(0, 10);
  expect([coverage[14], coverage[17]]).toEqual([255, 0]);
});

it('fills a hole that is wider than the border', () => {
  expect(getRingCoverage(16, 18)[0]).toBe(255);
});
