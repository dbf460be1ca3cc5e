import {PASSED_PROGRESS} from '../../test/progressBuilders';
import {UNPLAYED_PROGRESS} from './pieceProgress';
import {
  countEarnedStickers,
  findNewestSticker,
  isStickerDue,
} from './stickerAwards';

const FREE_STICKER = {id: 1, isFree: true, unlockLessonId: 1};
const PAID_STICKER = {id: 9, isFree: false, unlockLessonId: 31};
const STICKERS = [FREE_STICKER, PAID_STICKER];

const buildAward = stickerAwardedAt => ({...PASSED_PROGRESS, stickerAwardedAt});

it.each([
  ['a free sticker without a plan', FREE_STICKER, false],
  ['a paid sticker with a plan', PAID_STICKER, true],
])('awards %s', (_, sticker, hasPlan) => {
  expect(isStickerDue(sticker, PASSED_PROGRESS, hasPlan)).toBe(true);
});

it.each([
  ['before its lesson is passed', FREE_STICKER, UNPLAYED_PROGRESS],
  ['twice', FREE_STICKER, buildAward(0)],
  ['that is paid, without a plan', PAID_STICKER, PASSED_PROGRESS],
])('awards no sticker %s', (_, sticker, progress) => {
  expect(isStickerDue(sticker, progress, false)).toBe(false);
});

it('does not count a withheld sticker as earned', () => {
  const lessons = {1: buildAward(0), 31: PASSED_PROGRESS};
  expect(countEarnedStickers(STICKERS, lessons)).toBe(1);
});

describe('findNewestSticker', () => {
  it('returns undefined before the first award', () => {
    expect(findNewestSticker(STICKERS, {})).toBeUndefined();
  });

  it('goes by the time of the award', () => {
    const lessons = {1: buildAward(20), 31: buildAward(10)};
    expect(findNewestSticker(STICKERS, lessons)).toBe(FREE_STICKER);
  });

  it('returns the last of the stickers that were awarded together', () => {
    const lessons = {1: buildAward(10), 31: buildAward(10)};
    expect(findNewestSticker(STICKERS, lessons)).toBe(PAID_STICKER);
  });
});
