import type {songs as english} from '../en/songs';

export const songs: typeof english = {};
