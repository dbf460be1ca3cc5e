import {act, fireEvent, screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {getTheoryPages} from '../../content/theory';
import {
  advanceTime,
  applyEvent,
  launchApp,
  launchAsChild,
  passGate,
  playPiece,
  pressBack,
  queryControl,
  tap,
} from '../appDriver';
import {
  getLessonLabel,
  getPlayedStepCount,
  launchAtDemo,
  startPlaying,
} from '../lessonDriver';

jest.useFakeTimers();

const TAP_INTERVAL_MS = 120;

/** Delivers both taps before the app can render in between. */
async function tapTwiceAtOnce(name) {
  const control = queryControl(name);
  await applyEvent(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Taps `firstName`, and then `secondName` on what has appeared under the finger. */
async function tapInQuickSuccession(firstName, secondName) {
  await act(async () => {
    fireEvent.press(queryControl(firstName));
  });
  await advanceTime(TAP_INTERVAL_MS);
  await applyEvent(() => {
    fireEvent.press(queryControl(secondName));
  });
}

it.each(['Play Berry Meadow', 'Songs', 'Games', 'Stickers', 'Parents'])(
  'pushes one screen for a double tap on "%s"',
  async name => {
    await launchAsChild();
    await tapTwiceAtOnce(name);
    await pressBack();
    expect(queryControl('Play Berry Meadow')).toBeOnTheScreen();
  },
);

it('goes back one screen for a double tap on back', async () => {
  await launchAtDemo(3);
  await tapInQuickSuccession('Back', 'Back');
  expect(queryControl(getLessonLabel(3))).toBeOnTheScreen();
});

it('turns one theory page for a double tap on next', async () => {
  await launchAsChild();
  await tap('Play Berry Meadow');
  await tap(getLessonLabel(1));
  await tapInQuickSuccession('Next picture', 'Next picture');
  expect(
    screen.getByRole('heading', {name: getTheoryPages(1)[1].title.en}),
  ).toBeOnTheScreen();
});

it('presses no key with the second tap on "My turn"', async () => {
  await launchAtDemo(1);
  await tapInQuickSuccession('My turn', 'C 4');
  expect(getPlayedStepCount()).toBe(0);
});

it('does not skip the next lesson’s demo with the second tap on "Next"', async () => {
  const device = await launchAtDemo(2);
  await startPlaying();
  await playPiece(device, getLesson(2));
  await tapInQuickSuccession('Next', 'My turn');
  expect(queryControl('My turn')).toBeOnTheScreen();
});

it('creates one profile for a double tap on save', async () => {
  await launchApp({children: [{name: 'Mai'}]});
  await tap('Add a child');
  await passGate();
  fireEvent.changeText(screen.getByLabelText('Child’s name'), 'Leo');
  await tapTwiceAtOnce('Save');
  expect(screen.getAllByRole('button', {name: 'Leo'})).toHaveLength(1);
});
