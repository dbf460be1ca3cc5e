import {getItemAt} from './getItemAt';

/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** Returns an integer from `minimum` to `maximum`, both included. */
export function pickInteger(
  random: RandomSource,
  minimum: number,
  maximum: number,
): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function pickItem<Item>(
  random: RandomSource,
  items: readonly Item[],
): Item {
  return getItemAt(items, pickInteger(random, 0, items.length - 1));
}

export function shuffleItems<Item>(
  random: RandomSource,
  items: readonly Item[],
): Item[] {
  return items
    .map(item => ({item, sortKey: random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({item}) => item);
}
