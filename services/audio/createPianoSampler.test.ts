import {createPianoSampler} from './createPianoSampler';

const SAMPLE_RATE = 1000;
const ENCODER_DELAY_SAMPLE_COUNT = 26;

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

function createFakeContext() {
  const createNode = (nodes, properties) => {
    const node = {connect: jest.fn(), ...properties};
    nodes.push(node);
    return node;
  };
  const context = {
    state: 'running',
    currentTime: 10,
    sources: [],
    gains: [],
    shapers: [],
    resume: jest.fn(async () => {
      context.state = 'running';
    }),
    createBufferSource: () =>
      createNode(context.sources, {
        playbackRate: {value: 1},
        start: jest.fn(),
        stop: jest.fn(),
      }),
    createGain: () =>
      createNode(context.gains, {
        gain: {setValueAtTime: jest.fn(), setTargetAtTime: jest.fn()},
      }),
    createWaveShaper: () => createNode(context.shapers, {}),
  };
  return context;
}

function createSampler() {
  const context = createFakeContext();
  const decodeAsset = jest.fn(async () => ({
    sampleRate: SAMPLE_RATE,
    getChannelData: () =>
      new Float32Array(SAMPLE_RATE).fill(0.5, ENCODER_DELAY_SAMPLE_COUNT),
  }));
  const clock = {getMonotonicMs: () => Date.now()};
  const sampler = createPianoSampler({
    clock,
    createContext: () => context,
    decodeAsset,
  });
  const ownSounds = [];
  sampler.subscribe(sound => ownSounds.push(sound));
  return {sampler, context, decodeAsset, ownSounds};
}

async function loadSampler() {
  const fixture = createSampler();
  await fixture.sampler.load();
  return fixture;
}

const NOTE_THEN_DRUM = [
  {midi: 60, startMs: 0, durationMs: 400},
  {percussion: 'drum', startMs: 500},
];

it('is silent before it has loaded', () => {
  const {sampler, context, ownSounds} = createSampler();
  sampler.startNote(60, 90);
  sampler.playSequence(NOTE_THEN_DRUM).stop();
  expect([context.sources, ownSounds]).toEqual([[], []]);
});

it('loads again only after a failure', async () => {
  const {sampler, context, decodeAsset} = createSampler();
  decodeAsset.mockRejectedValueOnce(new Error('corrupt file'));
  await expect(sampler.load()).rejects.toThrow('corrupt file');
  await sampler.load();
  await sampler.load();
  expect(context.shapers).toHaveLength(1);
});

it.each([
  [60, 1],
  [61, 1.0595],
  [62, 0.9439],
  [24, 0.5],
  [108, 2],
])('plays key %i at rate %f', async (midi, expectedRate) => {
  const {sampler, context} = await loadSampler();
  sampler.startNote(midi, 90);
  expect(context.sources[0].playbackRate.value).toBeCloseTo(expectedRate, 3);
});

it("starts a key at once, past the encoder's delay", async () => {
  const {sampler, context} = await loadSampler();
  sampler.startNote(60, 90);
  expect(context.sources[0].start).toHaveBeenCalledWith(
    10,
    expect.closeTo(0.025, 4),
  );
});

it('starts the drum without lead time', async () => {
  const {sampler, context} = await loadSampler();
  sampler.playDrum();
  expect(context.sources[0].start.mock.calls[0][0]).toBe(10);
});

it('fades a released key and leaves the others sounding', async () => {
  const {sampler, context} = await loadSampler();
  sampler.startNote(60, 90);
  sampler.startNote(64, 90);
  sampler.stopNote(60);
  expect(context.sources.map(source => source.stop.mock.calls)).toEqual([
    [[10.3]],
    [],
  ]);
  expect(
    context.gains.filter(
      ({gain}) => gain.setTargetAtTime.mock.calls.length > 0,
    ),
  ).toHaveLength(1);
});

it('releases a held key that is struck again', async () => {
  const {sampler, context} = await loadSampler();
  sampler.startNote(60, 90);
  sampler.startNote(60, 90);
  expect(context.sources[0].stop).toHaveBeenCalled();
});

it('schedules a sequence on the audio clock from its origin', async () => {
  const {sampler, context} = await loadSampler();
  const {originMs} = sampler.playSequence(NOTE_THEN_DRUM);
  const startTimes = context.sources.map(
    source => source.start.mock.calls[0][0] - originMs / 1000,
  );
  expect(startTimes).toEqual([expect.closeTo(10, 6), expect.closeTo(10.5, 6)]);
});

it('creates the node of a distant sound shortly before it is due', async () => {
  const {sampler, context} = await loadSampler();
  const {originMs} = sampler.playSequence([
    {percussion: 'tick', startMs: 20_000},
  ]);
  expect(context.sources).toEqual([]);
  jest.advanceTimersByTime(19_000);
  expect(context.sources[0].start.mock.calls[0][0]).toBeCloseTo(
    30 + originMs / 1000,
    6,
  );
});

it('frees the sample of a sound that has ended', async () => {
  const {sampler, context} = await loadSampler();
  sampler.startNote(60, 90);
  context.sources[0].onEnded();
  expect(context.sources[0]).toMatchObject({buffer: null, onEnded: null});
});

it('reports each sound before its onset', async () => {
  const {sampler, ownSounds} = await loadSampler();
  const {originMs} = sampler.playSequence(NOTE_THEN_DRUM);
  jest.advanceTimersByTime(originMs + 499);
  expect(ownSounds).toEqual([
    {midi: 60, onsetMs: originMs},
    {midi: null, onsetMs: originMs + 500},
  ]);
});

it('neither plays nor reports the rest of a stopped sequence', async () => {
  const {sampler, context, ownSounds} = await loadSampler();
  const playback = sampler.playSequence(NOTE_THEN_DRUM);
  jest.advanceTimersByTime(400);
  context.currentTime += 0.4;
  playback.stop();
  jest.runAllTimers();
  expect(ownSounds).toHaveLength(1);
  expect(context.sources[1].stop).toHaveBeenCalledWith(context.currentTime);
});

describe('with a suspended context', () => {
  async function loadSuspendedSampler() {
    const fixture = await loadSampler();
    fixture.context.state = 'suspended';
    return fixture;
  }

  it('keeps the origin and skips the sounds that it has missed', async () => {
    const {sampler, context} = await loadSuspendedSampler();
    const {originMs} = sampler.playSequence(NOTE_THEN_DRUM);
    jest.advanceTimersByTime(originMs + 400);
    await Promise.resolve();
    expect(
      context.sources.map(source => source.start.mock.calls[0][0]),
    ).toEqual([expect.closeTo(10.1, 6)]);
  });

  it('does not play a sequence that was stopped meanwhile', async () => {
    const {sampler, context} = await loadSuspendedSampler();
    sampler.playSequence(NOTE_THEN_DRUM).stop();
    await Promise.resolve();
    expect(context.sources).toEqual([]);
  });

  it('plays the next key after a refusal to resume', async () => {
    const {sampler, context} = await loadSuspendedSampler();
    context.resume.mockRejectedValueOnce(new Error('a call is active'));
    sampler.startNote(60, 90);
    sampler.startNote(64, 90);
    await Promise.resolve();
    expect(context.sources).toHaveLength(1);
  });
});

it('limits the output to below full scale', async () => {
  const {context} = await loadSampler();
  expect(Math.max(...context.shapers[0].curve.map(Math.abs))).toBeLessThan(1);
});
