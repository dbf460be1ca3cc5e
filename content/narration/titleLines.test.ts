import {SONGS, STICKERS} from '../index';
import {NARRATION_LINES} from './index';
import {getSongTitleLineId} from './songs';
import {getStickerTitleLineId} from './stickers';

it.each([
  ['song', SONGS, getSongTitleLineId],
  ['sticker', STICKERS, getStickerTitleLineId],
])('has a line that says the title of every %s', (_, items, getLineId) => {
  expect(items.map(({id}) => NARRATION_LINES[getLineId(id)])).toEqual(
    items.map(({title}) => title),
  );
});

it('refuses an id outside the content', () => {
  expect(() => getSongTitleLineId(20)).toThrow('songTitle20');
});
