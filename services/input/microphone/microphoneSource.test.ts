import {convertPitchToHz} from '../../../domain/music/frequency';
import {createFakeAudio} from '../../../test/audio.fake';
import {createMicrophoneSource} from './microphoneSource';

const CHUNK_MS = 20;
const HARMONIC_GAINS = [1, 0.6, 0.35, 0.25, 0.15, 0.1];

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

function getToneSample(frequencyHz, seconds) {
  const sum = HARMONIC_GAINS.reduce(
    (total, gain, index) =>
      total +
      gain * Math.sin(2 * Math.PI * frequencyHz * (index + 1) * seconds),
    0,
  );
  return 0.05 * sum * Math.exp(-4 * seconds);
}

async function setUp(permission = 'granted') {
  const clock = {getMonotonicMs: () => Date.now()};
  const {pianoSampler, narration} = createFakeAudio({clock});
  const permissions = {checkMicrophone: jest.fn(async () => permission)};
  const capture = {
    listener: null,
    start: jest.fn(listener => {
      capture.listener = listener;
      return () => {
        capture.listener = null;
      };
    }),
  };
  const source = createMicrophoneSource({
    microphoneCapture: capture,
    permissions,
    clock,
    pianoSampler,
    narration,
  });
  const presses = [];
  const releases = [];
  source.subscribe({
    onNoteOn: event => presses.push(event),
    onNoteOff: midi => releases.push(midi),
  });
  const stop = source.startListening(0);
  await jest.advanceTimersByTimeAsync(0);

  function feedSignal(durationMs, getSample, sampleRate = 16_000) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CHUNK_MS) {
      const chunk = new Float32Array((sampleRate * CHUNK_MS) / 1000).map(
        (_, index) => getSample(elapsedMs / 1000 + index / sampleRate),
      );
      jest.advanceTimersByTime(CHUNK_MS);
      capture.listener?.onSamples(chunk, sampleRate);
    }
  }
  const feedSilence = sampleRate => feedSignal(600, () => 0, sampleRate);
  function feedNote(midi, sampleRate) {
    const frequencyHz = convertPitchToHz(midi);
    feedSignal(600, seconds => getToneSample(frequencyHz, seconds), sampleRate);
  }
  const listPressedKeys = () => presses.map(event => event.midi);

  feedSilence();
  return {
    source,
    capture,
    permissions,
    pianoSampler,
    narration,
    presses,
    releases,
    stop,
    feedSilence,
    feedNote,
    listPressedKeys,
  };
}

describe('notes', () => {
  it('dates a press at its onset, and releases it', async () => {
    const {feedNote, presses, releases} = await setUp();
    const onsetMs = Date.now();
    feedNote(60);
    expect(presses).toMatchObject([{midi: 60, source: 'mic'}]);
    expect(presses[0].timestampMs).toBeCloseTo(onsetMs, -2);
    expect(releases).toEqual([60]);
  });

  it('follows a change of sample rate', async () => {
    const {feedSilence, feedNote, listPressedKeys} = await setUp();
    feedSilence(48_000);
    feedNote(64, 48_000);
    expect(listPressedKeys()).toEqual([64]);
  });

  it('applies the tuning of the latest session', async () => {
    const {source, feedSilence, feedNote, listPressedKeys} = await setUp();
    source.startListening(-100);
    feedSilence();
    feedNote(59);
    expect(listPressedKeys()).toEqual([60]);
  });

  it("ignores the sampler's sound, although its key is expected", async () => {
    const {source, pianoSampler, feedNote, presses} = await setUp();
    source.setExpectedNotes([60]);
    pianoSampler.startNote(60, 90);
    feedNote(60);
    expect(presses).toEqual([]);
  });

  it.each([
    ['passes an expected note', 64, [64]],
    ['drops a wrong note', 67, []],
  ])('%s while narration speaks', async (_, midi, expectedKeys) => {
    const {source, narration, feedNote, listPressedKeys} = await setUp();
    source.setExpectedNotes([64]);
    narration.speak('firstRun', 'en', {});
    feedNote(midi);
    expect(listPressedKeys()).toEqual(expectedKeys);
  });

  it('reports a wrong note after narration has ended', async () => {
    const {source, narration, feedSilence, feedNote, listPressedKeys} =
      await setUp();
    source.setExpectedNotes([64]);
    narration.speak('firstRun', 'en', {});
    [1, 2, 3].forEach(() => feedSilence());
    feedNote(67);
    expect(listPressedKeys()).toEqual([67]);
  });

  it('reports the pitch of a note', async () => {
    const {source, feedNote} = await setUp();
    const listener = jest.fn();
    source.subscribeToPitch(listener);
    feedNote(69);
    expect(listener.mock.calls[0][0]).toBeCloseTo(440, -1);
  });

  it('reports ten levels a second, 0 in silence', async () => {
    const {source, feedSilence, feedNote} = await setUp();
    const levels = [];
    source.subscribeToLevel(level => levels.push(level));
    feedSilence();
    expect(levels).toEqual([0, 0, 0, 0, 0, 0]);
    feedNote(60);
    expect(levels[6]).toBeGreaterThan(0.5);
  });
});

describe('capture', () => {
  it('is shared by overlapping sessions', async () => {
    const {source, capture, stop} = await setUp();
    const stopSecond = source.startListening(0);
    stop();
    expect(capture.listener).not.toBeNull();
    stopSecond();
    expect(capture.listener).toBeNull();
    expect(capture.start).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['undetermined', 'denied'],
    ['denied', 'denied'],
    ['unavailable', 'unavailable'],
  ])('does not start when the permission is %s', async (permission, status) => {
    const {source, capture} = await setUp(permission);
    expect(source.getStatus()).toBe(status);
    expect(capture.start).not.toHaveBeenCalled();
  });

  it('starts when the permission is granted during a session', async () => {
    const {source, capture, permissions} = await setUp('denied');
    permissions.checkMicrophone.mockResolvedValue('granted');
    await source.refreshStatus();
    expect(capture.listener).not.toBeNull();
  });

  it('is interrupted until samples resume', async () => {
    const {source, capture, feedSilence} = await setUp();
    capture.listener.onInterruption();
    expect(source.getStatus()).toBe('interrupted');
    feedSilence();
    expect(source.getStatus()).toBe('ready');
  });

  it('is unavailable after an error, until the status is refreshed', async () => {
    const {source, capture} = await setUp();
    capture.listener.onError(new Error('input is busy'));
    await jest.advanceTimersByTimeAsync(0);
    expect([source.getStatus(), capture.listener]).toEqual([
      'unavailable',
      null,
    ]);
    await source.refreshStatus();
    expect(capture.start).toHaveBeenCalledTimes(2);
  });
});
