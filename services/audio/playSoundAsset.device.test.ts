import {Image} from 'react-native';
import Sound from 'react-native-sound';
import {createAudioPlayer} from './createAudioPlayer';
import {playSoundAsset} from './playSoundAsset.device';

jest.mock('react-native-sound', () =>
  jest.fn(() => ({play: jest.fn(), release: jest.fn(), getDuration: () => 2})),
);

beforeEach(() => {
  jest.useFakeTimers();
  Sound.mockClear();
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({uri: 'resource_name'});
});
afterEach(() => jest.useRealTimers());

function playClip(clipId = 'effect_pass') {
  const events = [];
  const playback = createAudioPlayer(playSoundAsset).play(clipId, {
    onStart: () => events.push('start'),
    onEnd: () => events.push('end'),
    onError: () => events.push('error'),
  });
  const sound = Sound.mock.results[0]?.value;
  return {
    events,
    playback,
    sound,
    finishLoading: (error = null) => Sound.mock.calls[0][2](error),
    finishPlaying: isSuccess => sound.play.mock.calls[0][0](isSuccess),
  };
}

it('passes the resolved URI, an empty base path and a callback', () => {
  playClip();
  expect(Sound).toHaveBeenCalledWith('resource_name', '', expect.any(Function));
});

it.each([
  [true, 'end'],
  [false, 'error'],
])(
  'releases a clip whose success is %s and reports its %s once',
  (isSuccess, lastEvent) => {
    const {events, sound, finishLoading, finishPlaying} = playClip();
    finishLoading();
    finishPlaying(isSuccess);
    jest.runAllTimers();
    expect(events).toEqual(['start', lastEvent]);
    expect(sound.release).toHaveBeenCalledTimes(1);
  },
);

it('releases a clip that was stopped while loading, once it has loaded', () => {
  const {events, playback, sound, finishLoading} = playClip();
  playback.stop();
  sound.release.mockClear();
  finishLoading();
  expect(sound.release).toHaveBeenCalled();
  expect([events, sound.play.mock.calls]).toEqual([[], []]);
});

it('runs no callback after stop', () => {
  const {events, playback, finishLoading, finishPlaying} = playClip();
  finishLoading();
  playback.stop();
  finishPlaying(true);
  jest.runAllTimers();
  expect(events).toEqual(['start']);
});

it('ends a clip that the system paused', () => {
  const {events, finishLoading} = playClip();
  finishLoading();
  jest.runAllTimers();
  expect(events).toEqual(['start', 'end']);
});

it('reports a load error', () => {
  const {events, finishLoading} = playClip();
  finishLoading({code: -1});
  expect(events).toEqual(['error']);
});

it('reports a missing clip after play has returned', () => {
  const {events} = playClip('unknown_clip');
  expect(events).toEqual([]);
  jest.runAllTimers();
  expect(events).toEqual(['error']);
});
