import {NARRATION_LINES} from '../../content/narration';
import {createFakeAudio} from '../../test/audio.fake';
import {createNarrationService} from './createNarrationService';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp() {
  const {audioPlayer} = createFakeAudio({clock: {}});
  const systemVoice = jest.fn(() => ({stop() {}}));
  const narration = createNarrationService(audioPlayer, {vi: systemVoice});
  const callbacks = {onStart: jest.fn(), onEnd: jest.fn(), onError: jest.fn()};
  return {audioPlayer, systemVoice, narration, callbacks};
}

it('speaks an English line from its clip', () => {
  const {narration, audioPlayer, callbacks} = setUp();
  narration.speak('firstRun', 'en', callbacks);
  expect([audioPlayer.playedClipIds, narration.isSpeaking()]).toEqual([
    ['en_first_run'],
    true,
  ]);
  jest.runAllTimers();
  expect([callbacks.onEnd.mock.calls.length, narration.isSpeaking()]).toEqual([
    1,
    false,
  ]);
});

it('stops the previous line without its callbacks', () => {
  const {narration, callbacks} = setUp();
  narration.speak('firstRun', 'en', callbacks);
  narration.speak('pickProfile', 'en', {});
  jest.runAllTimers();
  expect(callbacks.onEnd).not.toHaveBeenCalled();
});

it('keeps speaking when a replaced line is stopped', () => {
  const {narration} = setUp();
  const replacedLine = narration.speak('firstRun', 'en', {});
  narration.speak('pickProfile', 'en', {});
  replacedLine.stop();
  expect(narration.isSpeaking()).toBe(true);
});

it('speaks a line that onEnd starts', () => {
  const {narration} = setUp();
  narration.speak('firstRun', 'en', {
    onEnd: () => narration.speak('pickProfile', 'en', {}),
  });
  jest.advanceTimersByTime(1500);
  expect(narration.isSpeaking()).toBe(true);
});

it('reports a missing clip and stops speaking', () => {
  const {narration, audioPlayer, callbacks} = setUp();
  audioPlayer.setMissingClips();
  narration.speak('firstRun', 'en', callbacks);
  jest.runAllTimers();
  expect([callbacks.onError.mock.calls.length, narration.isSpeaking()]).toEqual(
    [1, false],
  );
});

it('prefers the system voice', () => {
  const {narration, audioPlayer, systemVoice} = setUp();
  narration.speak('firstRun', 'vi', {});
  expect([systemVoice.mock.calls[0][0], audioPlayer.playedClipIds]).toEqual([
    NARRATION_LINES.firstRun.vi,
    [],
  ]);
});

it('falls back to the clip when the system voice fails, and starts only once', () => {
  const {narration, audioPlayer, systemVoice, callbacks} = setUp();
  narration.speak('firstRun', 'vi', callbacks);
  systemVoice.mock.calls[0][1].onStart();
  systemVoice.mock.calls[0][1].onError(new Error('engine died'));
  jest.runAllTimers();
  expect(audioPlayer.playedClipIds).toEqual(['vi_first_run']);
  expect(
    Object.values(callbacks).map(callback => callback.mock.calls.length),
  ).toEqual([1, 1, 0]);
});

it('stops the fallback clip', () => {
  const {narration, audioPlayer, systemVoice} = setUp();
  const line = narration.speak('firstRun', 'vi', {});
  systemVoice.mock.calls[0][1].onError(new Error('no voice'));
  line.stop();
  expect(audioPlayer.getActivePlaybackCount()).toBe(0);
});
