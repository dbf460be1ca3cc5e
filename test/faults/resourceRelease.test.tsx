import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  launchAsChild,
  playKeys,
  pressBack,
  queryControl,
  setLifecycle,
  tap,
} from '../appDriver';
import {
  openLesson,
  openLessonDemo,
  openSongDemo,
  startPlaying,
} from '../lessonDriver';

jest.useFakeTimers();

/** Long enough for the map's spoken prompt and every one-off animation. */
const SETTLE_MS = 2000;
const MAX_BACK_PRESS_COUNT = 6;

const OPTIONS = {
  children: [{name: 'Mai', passedLessonCount: 13, inputPreference: 'mic'}],
  microphonePermission: 'granted',
};

function readResources(device) {
  return {
    inputListenerCount: device.getInputListenerCount(),
    lifecycleListenerCount: device.lifecycle.getListenerCount(),
    timerCount: jest.getTimerCount(),
    playbackCount: [
      device.audioPlayer,
      device.narration,
      device.pianoSampler,
    ].map(player => player.getActivePlaybackCount()),
    isMicrophoneOn: device.microphone.isListening(),
    isKeptAwake: device.system.isKeptAwake,
  };
}

async function openGame(name) {
  await tap('Games');
  await tap(name);
  await advanceTime(30_000);
}

const VISITS = {
  async 'a slow demo'() {
    await openLessonDemo(13);
    await tap('Listen slowly');
  },
  async 'Play with the microphone'(device) {
    await openLesson(13);
    await playKeys(device, [60, 62]);
  },
  async 'playing in time'() {
    await openLessonDemo(13);
    await startPlaying('Play in time');
    await tap('Slow');
  },
  async 'a song'() {
    await tap('Songs');
    await openSongDemo(1);
    await tap('Listen');
  },
  'the sticker book': () => tap('Stickers'),
  'Find the Key': () => openGame(/^Find the Key/),
  'High or Low': () => openGame(/^High or Low/),
  'Tap Along': () => openGame(/^Tap Along/),
  'free play': () => openGame('Free play'),
};

it.each(Object.keys(VISITS))(
  'releases everything on leaving %s',
  async visitName => {
    const device = await launchAsChild(OPTIONS);
    await advanceTime(SETTLE_MS);
    const resourcesOnMap = readResources(device);

    await VISITS[visitName](device);
    for (
      let pressCount = 0;
      pressCount < MAX_BACK_PRESS_COUNT && !queryControl('Parents');
      pressCount += 1
    ) {
      await pressBack();
    }
    await advanceTime(SETTLE_MS);

    expect(readResources(device)).toEqual(resourcesOnMap);
  },
);

it('silences a demo on backgrounding', async () => {
  const device = await launchAsChild(OPTIONS);
  await VISITS['a slow demo']();
  await setLifecycle(device, 'background');
  expect(readResources(device).playbackCount).toEqual([0, 0, 0]);
});

it('stops listening for MIDI when the app ends', async () => {
  const device = await launchAsChild();
  screen.unmount();
  expect(device.piano.isStarted()).toBe(false);
});
