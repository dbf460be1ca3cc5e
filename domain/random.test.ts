import {createSeededRandom} from '../test/seededRandom';
import {pickInteger, pickItem, shuffleItems} from './random';

const LARGEST_RANDOM_VALUE = 1 - Number.EPSILON;

it('picks the minimum for the smallest random value', () => {
  expect(pickInteger(() => 0, -2, 5)).toBe(-2);
});

it('picks the maximum for the largest random value', () => {
  expect(pickInteger(() => LARGEST_RANDOM_VALUE, -2, 5)).toBe(5);
});

it('can pick the last item', () => {
  expect(pickItem(() => LARGEST_RANDOM_VALUE, ['a', 'b', 'c'])).toBe('c');
});

it('refuses to pick from no items', () => {
  expect(() => pickItem(() => 0, [])).toThrow(RangeError);
});

it('shuffles into every permutation and nothing else', () => {
  const random = createSeededRandom(1);
  const orders = Array.from({length: 100}, () =>
    shuffleItems(random, ['a', 'b', 'c']).join(''),
  );
  expect(new Set(orders)).toEqual(
    new Set(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']),
  );
});

it('leaves the shuffled array unchanged', () => {
  const items = [1, 2, 3, 4, 5];
  shuffleItems(createSeededRandom(1), items);
  expect(items).toEqual([1, 2, 3, 4, 5]);
});
