import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createFakeBilling} from '../../dev/billing.fake';
import {
  applyEvent,
  launchAsChild,
  queryControl,
  tap,
} from '../../test/appDriver';

jest.useFakeTimers();

async function openBook(passedLessonCount, ownedProduct = 'none') {
  const device = await launchAsChild({
    children: [{name: 'Mai', passedLessonCount}],
    billing: createFakeBilling(ownedProduct),
  });
  await tap('Stickers');
  return device;
}

const getSelectedTab = () => screen.getByRole('tab', {selected: true});
const listSilhouettes = () =>
  screen.queryAllByRole('button', {name: /^Hidden sticker/});

it('opens on the first page, all silhouettes, for a new child', async () => {
  const {narration} = await openBook(0);
  expect(getSelectedTab()).toHaveAccessibleName('Do the Bear');
  expect(listSilhouettes()).toHaveLength(8);
  expect(narration.spokenLineIds.at(-1)).toBe('stickerBookEmptyPage');
});

it('opens on the page of the newest sticker', async () => {
  await openBook(64, 'yearly');
  expect(getSelectedTab()).toHaveAccessibleName('Mi the Cat');
  expect(screen.getByLabelText('2 of 8 stickers')).toBeOnTheScreen();
});

it('shows all 56 stickers through the seven tabs', async () => {
  await openBook(210, 'yearly');
  const pictureNames = new Set();
  for (const tab of screen.getAllByRole('tab')) {
    await tap(tab.props.accessibilityLabel);
    screen
      .getAllByTestId(/^stickers\/\d+$/, {includeHiddenElements: true})
      .forEach(picture => pictureNames.add(picture.props.testID));
  }
  expect(pictureNames.size).toBe(56);
});

it('turns the page on a swipe', async () => {
  await openBook(0);
  await applyEvent(() =>
    fireEvent.scroll(screen.getByTestId('albumPager'), {
      nativeEvent: {contentOffset: {x: Dimensions.get('window').width * 0.6}},
    }),
  );
  expect(screen.getByRole('heading')).toHaveTextContent('Re the Fox');
});

it("answers an earned sticker with its character's note and its name", async () => {
  const {narration, pianoSampler} = await openBook(31, 'yearly');
  await tap('Giant Acorn');
  expect(pianoSampler.sequences).toMatchObject([[{midi: 62}]]);
  expect(narration.spokenLineIds.at(-1)).toBe('stickerTitle9');
});

it("stops a sticker's note on leaving", async () => {
  const {pianoSampler} = await openBook(1);
  fireEvent.press(queryControl('Berry Basket'));
  await tap('Back');
  expect(pianoSampler.getActivePlaybackCount()).toBe(0);
});

it('says how to earn a silhouette', async () => {
  const {narration} = await openBook(1);
  await tap('Hidden sticker, from lesson 4');
  expect(narration.spokenLineIds.at(-1)).toBe('stickerBookHowToEarn');
});

it.each(['Ask a grown-up', 'Hidden sticker, from lesson 31'])(
  'opens the padlock sheet from "%s" on a paid page without a plan',
  async label => {
    await openBook(30);
    await tap('Re the Fox');
    await tap(label);
    expect(
      screen.getByRole('heading', {name: 'Ask a grown-up'}),
    ).toBeOnTheScreen();
  },
);

it('keeps earned stickers after a lapse', async () => {
  const {billing} = await openBook(31, 'yearly');
  await applyEvent(() => billing.setOwnedProduct('none'));
  expect(queryControl('Giant Acorn')).toBeOnTheScreen();
});
