import type {stickerBook as english} from '../en/stickerBook';

export const stickerBook: typeof english = {
  earnedCount: '{{earnedCount}} trên {{stickerCount}} hình dán',
  unearned: 'Hình dán bí mật, ở bài {{lessonId}}',
};
