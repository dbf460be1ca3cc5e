import Tts from '@iternio/react-native-tts';
import {Platform} from 'react-native';
import {createSystemVoice} from './systemVoice.device';

// A call to any other method, such as one that reconfigures the audio session, throws.
jest.mock('@iternio/react-native-tts', () => ({}));

const OFFLINE_VOICE = {id: 'offline', language: 'vi-VN', quality: 300};
const UNUSABLE_VOICES = [
  {id: 'english', language: 'en-US', quality: 500},
  {
    id: 'network',
    language: 'vi-VN',
    quality: 500,
    networkConnectionRequired: true,
  },
  {id: 'notInstalled', language: 'vi-VN', quality: 500, notInstalled: true},
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function setUp(voices = [...UNUSABLE_VOICES, OFFLINE_VOICE]) {
  const listeners = new Set();
  Object.assign(Tts, {
    getInitStatus: async () => true,
    voices: jest.fn(async () => voices),
    setDefaultVoice: jest.fn(async () => true),
    setDefaultRate: async () => true,
    speak: jest.fn(async text => text),
    stop: jest.fn(async () => true),
    addEventListener(name, handler) {
      const listener = {name, handler};
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  });
  const events = [];
  const speakText = createSystemVoice('vi');
  const startLine = () =>
    speakText('Chào con', {
      onStart: () => events.push('start'),
      onEnd: () => events.push('end'),
      onError: () => events.push('error'),
    });
  /** Speaks a line, then delivers the engine's events for it. */
  async function speakLine(eventNames = [], utteranceId = 'Chào con') {
    const playback = startLine();
    await jest.advanceTimersByTimeAsync(0);
    for (const eventName of eventNames) {
      await Promise.all(
        [...listeners]
          .filter(({name}) => name === eventName)
          .map(({handler}) => handler({utteranceId})),
      );
    }
    return playback;
  }
  return {events, listeners, startLine, speakLine};
}

it('speaks with the installed offline voice', async () => {
  const {events, listeners, speakLine} = setUp();
  await speakLine(['tts-start', 'tts-finish']);
  expect(Tts.setDefaultVoice.mock.calls).toEqual([['offline']]);
  expect([events, listeners.size]).toEqual([['start', 'end'], 0]);
});

it('fails without speaking when every voice is unusable', async () => {
  const {events, speakLine} = setUp(UNUSABLE_VOICES);
  await speakLine();
  expect([events, Tts.speak.mock.calls]).toEqual([['error'], []]);
});

it('stops asking the engine after two failures', async () => {
  const {events, speakLine} = setUp([]);
  await speakLine();
  await speakLine();
  await speakLine();
  expect([events.length, Tts.voices.mock.calls.length]).toEqual([3, 2]);
});

it("ignores another utterance's events", async () => {
  const {events, speakLine} = setUp();
  await speakLine(['tts-start', 'tts-finish'], 'another id');
  expect(events).toEqual([]);
});

it("fails on Android's error event", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {events, speakLine} = setUp();
  await speakLine(['tts-error']);
  expect(events).toEqual(['error']);
});

it.each([
  ['never starts', [], ['error']],
  ['never finishes', ['tts-start'], ['start', 'end']],
])('stops an utterance that %s', async (_, eventNames, expectedEvents) => {
  const {events, speakLine} = setUp();
  await speakLine(eventNames);
  jest.runAllTimers();
  expect(events).toEqual(expectedEvents);
  expect(Tts.stop).toHaveBeenCalledTimes(1);
});

it('does not speak a line that was stopped during voice selection', async () => {
  const {events, startLine} = setUp();
  startLine().stop();
  await jest.runAllTimersAsync();
  expect([events, Tts.speak.mock.calls]).toEqual([[], []]);
});
