export const GAME_IDS = ['findKey', 'highLow', 'tapAlong'] as const;
export type GameId = (typeof GAME_IDS)[number];
