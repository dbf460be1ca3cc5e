import * as v from 'valibot';

export const countSchema = v.pipe(v.number(), v.minValue(0));

export const localDateSchema = v.pipe(v.string(), v.isoDate());

export function createRangeSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}
