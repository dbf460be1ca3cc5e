import type {games as english} from '../en/games';

export const games: typeof english = {};
