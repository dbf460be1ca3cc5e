import type {stickerBook as english} from '../en/stickerBook';

export const stickerBook: typeof english = {};
