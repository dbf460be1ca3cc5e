/** The note characters in scale order. Land N is guided by character N. */
export const CHARACTER_KEYS = [
  'do',
  're',
  'mi',
  'fa',
  'sol',
  'la',
  'si',
] as const;
export type CharacterKey = (typeof CHARACTER_KEYS)[number];
