import {CHARACTER_KEYS} from '../domain/characters';
import {LANGUAGES} from '../domain/language';
import {STICKERS} from './stickers';

it('numbers the stickers from 1 to 56', () => {
  expect(STICKERS.map(sticker => sticker.id)).toEqual(
    Array.from({length: 56}, (_, index) => index + 1),
  );
});

it('gives each character 8 consecutive stickers in scale order', () => {
  expect(STICKERS.map(sticker => sticker.characterKey)).toEqual(
    CHARACTER_KEYS.flatMap(characterKey => Array(8).fill(characterKey)),
  );
});

it('makes only the first 8 stickers free', () => {
  const freeStickers = STICKERS.filter(sticker => sticker.isFree);
  expect(freeStickers).toEqual(STICKERS.slice(0, 8));
});

it.each([
  ['do', [1, 4, 7, 10, 15, 20, 25, 30]],
  ['si', [181, 184, 187, 190, 195, 200, 205, 210]],
])('unlocks the stickers of %s in its own land', (characterKey, expected) => {
  const stickers = STICKERS.filter(item => item.characterKey === characterKey);
  expect(stickers.map(sticker => sticker.unlockLessonId)).toEqual(expected);
});

it.each(LANGUAGES)('gives every sticker a unique title in %s', language => {
  const titles = new Set(STICKERS.map(sticker => sticker.title[language]));
  expect(titles.size).toBe(STICKERS.length);
});
