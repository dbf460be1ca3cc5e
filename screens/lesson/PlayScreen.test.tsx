import {screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {
  advanceTime,
  applyEvent,
  playKeys,
  playPiece,
  pressBack,
  queryControl,
  setLifecycle,
  tap,
} from '../../test/appDriver';
import {
  getLessonLabel,
  getPlayedStepCount,
  launchAtDemo,
  listLitKeys,
  startPlaying,
} from '../../test/lessonDriver';

jest.useFakeTimers();

const HINT_INTERVAL_MS = 7000;

async function launchInPlay(lessonId = 13) {
  const device = await launchAtDemo(lessonId);
  await startPlaying();
  return device;
}

const queryPauseSheet = () => screen.queryByRole('heading', {name: 'Paused'});

it('lights the next key after a correct press', async () => {
  await launchInPlay();
  await tap('C 4');
  expect(listLitKeys()).toEqual(['D 4']);
});

it('keeps the key lit after a wrong press', async () => {
  await launchInPlay();
  await tap('G 4');
  expect(listLitKeys()).toEqual(['C 4']);
});

it('sounds an on-screen key on touch-down', async () => {
  const device = await launchInPlay();
  await applyEvent(() => device.inputs.screen.pressKey(67));
  expect(device.pianoSampler.startedNotes).toEqual([67]);
});

it.each([
  ['cheer', 60],
  ['encourage', 67],
])('shows the pose "%s" after key %i', async (expectedPose, midi) => {
  const device = await launchInPlay();
  await playKeys(device, [midi]);
  expect(screen.getByTestId(`pose-${expectedPose}`)).not.toHaveStyle({
    opacity: 0,
  });
});

it('keeps the screen awake', async () => {
  const device = await launchInPlay();
  expect(device.system.isKeptAwake).toBe(true);
});

describe('hints', () => {
  it('names the key and the finger after 7 s without input', async () => {
    const device = await launchInPlay();
    await advanceTime(HINT_INTERVAL_MS + 1000);
    expect(device.narration.spokenLineIds.slice(-2)).toEqual([
      'hintDo',
      'hintFinger1',
    ]);
  });

  it('says to tap the screen after two unanswered hints', async () => {
    const device = await launchInPlay();
    await advanceTime(3 * HINT_INTERVAL_MS);
    expect(device.narration.spokenLineIds.at(-1)).toBe('hintTapScreen');
  });

  it('gives none while paused', async () => {
    const device = await launchInPlay();
    await tap('Pause');
    await advanceTime(3 * HINT_INTERVAL_MS);
    expect(device.narration.spokenLineIds.at(-1)).toBe('paused');
  });
});

describe('pausing', () => {
  it('follows the back button', async () => {
    await launchInPlay();
    await pressBack();
    expect(queryPauseSheet()).toBeOnTheScreen();
  });

  it('follows backgrounding', async () => {
    const device = await launchInPlay();
    await setLifecycle(device, 'background');
    await setLifecycle(device, 'active');
    expect(queryPauseSheet()).toBeOnTheScreen();
  });

  it('follows a tap on the input chip', async () => {
    await launchInPlay();
    await tap('Input: Screen');
    expect(queryPauseSheet()).toBeOnTheScreen();
  });

  it('ignores presses and resumes at the same step', async () => {
    const device = await launchInPlay();
    await playKeys(device, [60]);
    await tap('Pause');
    await playKeys(device, [62, 64]);
    await tap('Keep playing');
    expect(getPlayedStepCount()).toBe(1);
  });

  it('can start the piece again', async () => {
    const device = await launchInPlay();
    await playKeys(device, [60, 62]);
    await tap('Pause');
    await tap('Start again');
    expect(getPlayedStepCount()).toBe(0);
  });

  it('records no attempt on leaving', async () => {
    const device = await launchInPlay();
    await playKeys(device, [60, 62]);
    await tap('Pause');
    await tap('Leave');
    expect(
      device.keyValueStore
        .getAllKeys()
        .filter(key => key.endsWith('/lesson/13')),
    ).toEqual([]);
  });
});

describe('result', () => {
  it('reveals the sticker of the first lesson', async () => {
    await playPiece(await launchInPlay(1), getLesson(1));
    expect(screen.getByRole('img', {name: /^New sticker!/})).toBeOnTheScreen();
  });

  it('reveals a sticker only once', async () => {
    const device = await launchInPlay(1);
    await playPiece(device, getLesson(1));
    await tap('Play again');
    await playPiece(device, getLesson(1));
    expect(screen.queryByRole('img', {name: /^New sticker!/})).toBeNull();
  });

  it('keeps the best stars after a worse attempt', async () => {
    const device = await launchInPlay(1);
    await playPiece(device, getLesson(1));
    await tap('Play again');
    await playKeys(device, new Array(9).fill(71));
    await playPiece(device, getLesson(1));
    await pressBack();
    expect(queryControl(/^Lesson 1: .*3 stars/)).toBeOnTheScreen();
  });

  it('leads to the next lesson', async () => {
    await playPiece(await launchInPlay(2), getLesson(2));
    await tap('Next');
    expect(
      screen.getByRole('heading', {name: getLesson(3).title.en}),
    ).toBeOnTheScreen();
  });

  it('is reached although the plan lapses mid-piece', async () => {
    const device = await launchInPlay(32);
    await applyEvent(() => device.billing.setOwnedProduct('none'));
    await playPiece(device, getLesson(32));
    expect(screen.getByRole('img', {name: '3 stars'})).toBeOnTheScreen();
  });

  it.each(['Next', 'Play again'])(
    'asks for a grown-up on "%s" after a lapse',
    async buttonLabel => {
      const device = await launchInPlay(32);
      await playPiece(device, getLesson(32));
      await applyEvent(() => device.billing.setOwnedProduct('none'));
      await tap(buttonLabel);
      expect(
        screen.getByRole('heading', {name: 'Ask a grown-up'}),
      ).toBeOnTheScreen();
    },
  );

  it('returns to the stage list on the back button', async () => {
    await playPiece(await launchInPlay(2), getLesson(2));
    await pressBack();
    expect(queryControl(getLessonLabel(3))).toBeOnTheScreen();
  });
});
