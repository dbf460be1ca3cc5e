export const stickerBook = {};
