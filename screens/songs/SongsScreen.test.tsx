import {fireEvent, screen} from '@testing-library/react-native';
import {SONGS} from '../../content';
import {createFakeBilling} from '../../dev/billing.fake';
import {
  advanceTime,
  applyEvent,
  launchApp,
  queryControl,
  tap,
} from '../../test/appDriver';
import {STORED_DATA} from '../../test/storeDriver';

jest.useFakeTimers();

async function openSongs(ownedProduct = 'none') {
  const device = await launchApp({
    storedEntries: STORED_DATA,
    billing: createFakeBilling(ownedProduct),
  });
  await tap('Bảo An');
  await tap('Songs');
  return device;
}

const listTileLabels = () =>
  screen
    .getAllByRole('button', {name: /, (easy|medium|hard)/})
    .map(tile => tile.props.accessibilityLabel);

/** Reports a viewport that is tall enough for every row. */
async function showAllRows() {
  const grid = screen.getByTestId('songGrid');
  const size = {width: 750, height: 3000};
  await applyEvent(() => {
    fireEvent(grid, 'layout', {nativeEvent: {layout: size}});
    fireEvent(grid, 'contentSizeChange', size.width, size.height);
  });
  await advanceTime(1000);
}

it('mounts only the first rows at first', async () => {
  await openSongs();
  expect(listTileLabels().length).toBeLessThan(SONGS.length);
});

it.each([
  ['none', 15],
  ['yearly', 0],
])(
  'with the plan %s, lists 19 songs and locks %d',
  async (ownedProduct, lockedCount) => {
    await openSongs(ownedProduct);
    await showAllRows();
    const labels = listTileLabels();
    expect(labels).toHaveLength(19);
    expect(
      labels.filter(label => label.endsWith('Ask a grown-up')),
    ).toHaveLength(lockedCount);
  },
);

it('labels a tile with its title, origin, difficulty, stars and badges', async () => {
  await openSongs();
  expect(listTileLabels()[0]).toBe(
    'Mary Had a Little Lamb, American traditional, easy, 3 stars, rhythm badge, reading badge',
  );
});

it('keeps the stars of a paid song after a lapse', async () => {
  await openSongs();
  expect(queryControl(/^Twinkle.*2 stars.*Ask a grown-up$/)).toBeOnTheScreen();
});

it('asks for a grown-up and shows no price for a paid song', async () => {
  await openSongs();
  await tap(/^Twinkle/);
  expect(
    screen.getByRole('heading', {name: 'Ask a grown-up'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/\$/, {includeHiddenElements: true})).toBeNull();
});

it.each([
  ['Ode to Joy', 'none'],
  ['Flower Dance', 'yearly'],
])('opens %s with the plan %s', async (title, ownedProduct) => {
  await openSongs(ownedProduct);
  await tap(new RegExp(`^${title}`));
  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
});

it('offers the scroll button only at the top', async () => {
  await openSongs();
  expect(queryControl('More songs')).toBeOnTheScreen();
  fireEvent.scroll(screen.getByTestId('songGrid'), {
    nativeEvent: {
      contentOffset: {x: 0, y: 300},
      contentSize: {width: 750, height: 3000},
      layoutMeasurement: {width: 750, height: 1200},
    },
  });
  expect(queryControl('More songs')).toBeNull();
});
