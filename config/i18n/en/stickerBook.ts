export const stickerBook = {
  earnedCount: '{{earnedCount}} of {{stickerCount}} stickers',
  unearned: 'Hidden sticker, from lesson {{lessonId}}',
};
