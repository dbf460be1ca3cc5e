import {render, screen} from '@testing-library/react-native';
import {Character} from './Character';
import {Picture} from './Picture';
import {StickerPicture} from './StickerPicture';

function getPicture(name) {
  return screen.getByTestId(name, {includeHiddenElements: true});
}

it.each([
  [{width: 40}, {width: 40, height: 40}],
  [{height: 30}, {width: 30, height: 30}],
  [
    {width: 40, height: 10},
    {width: 40, height: 10},
  ],
  [{}, {width: '100%', height: '100%'}],
])('sizes a square picture from %j', (size, expected) => {
  render(<Picture name="characters/do-head" {...size} />);
  expect(getPicture('characters/do-head')).toHaveStyle(expected);
});

it('hides a picture from screen readers', () => {
  render(<Picture name="characters/do-head" width={40} />);
  expect(screen.queryByTestId('characters/do-head')).toBeNull();
});

it('shows the outlined version of a character', () => {
  render(<Character characterKey="fa" pose="wave" size={80} hasOutline />);
  expect(getPicture('characters/fa-wave-outline')).toBeOnTheScreen();
});

it('shows the silhouette of a sticker', () => {
  render(<StickerPicture stickerId={56} size={80} isSilhouette />);
  expect(getPicture('stickers/56-silhouette')).toBeOnTheScreen();
});

it('rejects a sticker id that has no picture', () => {
  expect(() => render(<StickerPicture stickerId={57} size={80} />)).toThrow(
    'No picture has the name "stickers/57"',
  );
});
