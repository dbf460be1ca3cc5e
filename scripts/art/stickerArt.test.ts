import fs from 'node:fs';
import path from 'node:path';
import {STICKERS} from '../../content/stickers';
import {ART_DIRECTORY} from './paths';
import {listDescendants, parseElement} from './svgDom';

const characters = STICKERS.map(({id}) => {
  const filePath = path.join(ART_DIRECTORY, `stickers/${id}.svg`);
  return listDescendants(parseElement(fs.readFileSync(filePath, 'utf8'))).find(
    element => element.hasAttribute('data-character'),
  );
});

it('shows the character of each sticker', () => {
  expect(characters.map(item => item.getAttribute('data-character'))).toEqual(
    STICKERS.map(sticker => sticker.characterKey),
  );
});

it('gives every sticker a different pose', () => {
  const poses = characters.map(character =>
    ['data-arm-left', 'data-arm-right', 'data-head']
      .map(attribute => character.getAttribute(attribute))
      .join(),
  );
  expect(poses).toEqual([...new Set(poses)]);
});
