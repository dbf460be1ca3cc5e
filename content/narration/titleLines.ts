import type {Titled} from '../../domain/course';
import type {LocalizedText} from '../../domain/language';

type Digit = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

/** A finite union, because spreading into `NARRATION_LINES` drops an index signature. */
type TitleLineId<Prefix extends string> = `${Prefix}${'' | Digit}${Digit}`;

/** Builds one line an item that says its title. The line id is `prefix` followed by the item's id. */
export function createTitleLines<Prefix extends string>(
  prefix: Prefix,
  items: readonly (Titled & {readonly id: number})[],
) {
  const lines = Object.fromEntries(
    items.map(({id, title}) => [`${prefix}${id}`, title]),
  ) as Record<TitleLineId<Prefix>, LocalizedText>;

  function isLineId(lineId: string): lineId is TitleLineId<Prefix> {
    return lineId in lines;
  }

  function getLineId(id: number): TitleLineId<Prefix> {
    const lineId = `${prefix}${id}`;
    if (!isLineId(lineId)) {
      throw new RangeError(`No narration line has the id "${lineId}"`);
    }
    return lineId;
  }

  return {lines, getLineId};
}
