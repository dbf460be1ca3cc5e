import {STICKERS} from '../stickers';
import type {NarrationLines} from './narrationLine';
import {createTitleLines} from './titleLines';

const TITLE_LINES = createTitleLines('stickerTitle', STICKERS);

export const getStickerTitleLineId = TITLE_LINES.getLineId;

export const STICKER_LINES = {
  ...TITLE_LINES.lines,
  stickerBookTap: {
    en: 'Here are your stickers. Tap one, and it will sing!',
    vi: 'Đây là hình dán của con. Con chạm vào để nghe bạn ấy hát nhé!',
  },
  stickerBookEmptyPage: {
    en: 'This page is waiting for stickers. Play lessons to fill it!',
    vi: 'Trang này đang chờ hình dán đấy. Con học bài để dán đầy trang nhé!',
  },
  stickerBookHowToEarn: {
    en: 'This sticker is hiding in a gift. Pass the lessons with a purple gift to find it!',
    vi: 'Hình dán này đang trốn trong hộp quà. Con đàn xong các bài có hộp quà tím là tìm thấy nhé!',
  },
} as const satisfies NarrationLines;
