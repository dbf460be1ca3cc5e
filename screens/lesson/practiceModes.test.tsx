import {screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {getBeatDurationMs, selectHand} from '../../domain/music/piece';
import {
  advanceTime,
  applyEvent,
  playKeys,
  playPiece,
  pressBack,
  queryControl,
  tap,
  waitForResult,
} from '../../test/appDriver';
import {
  getPlayedStepCount,
  launchAtDemo,
  listLitKeys,
  startPlaying,
} from '../../test/lessonDriver';

jest.useFakeTimers();

const WRONG_KEY = 71;
const LESSON = getLesson(13);
const LESSON_KEYS = LESSON.notes.map(note => note.midi);

const queryHeadline = name => screen.queryByRole('heading', {name});

/** Options for a child who has passed `passedLessonCount` lessons and plays an acoustic piano. */
const getMicrophoneOptions = passedLessonCount => ({
  children: [{name: 'Mai', passedLessonCount, inputPreference: 'mic'}],
  microphonePermission: 'granted',
});

describe('practising the hard part', () => {
  const SECOND_MEASURE_KEYS = [64, 65, 67];

  async function playWithMissesInSecondMeasure(device, missCount) {
    await playKeys(device, [
      ...LESSON_KEYS.slice(0, 4),
      ...new Array(missCount).fill(WRONG_KEY),
      ...LESSON_KEYS.slice(4),
    ]);
    await waitForResult();
  }

  async function openHardPart() {
    const device = await launchAtDemo(13);
    await startPlaying();
    await playWithMissesInSecondMeasure(device, 3);
    await tap('Practise the hard part');
    return device;
  }

  async function playPass(device, keys) {
    await playKeys(device, keys);
    await waitForResult();
  }

  it('is not offered after a clean attempt', async () => {
    const device = await launchAtDemo(13);
    await startPlaying();
    await playPiece(device, LESSON);
    expect(queryControl('Practise the hard part')).toBeNull();
  });

  it('first plays the measure with the misses', async () => {
    const device = await openHardPart();
    await advanceTime(1000);
    expect(device.pianoSampler.sequences.at(-1).map(note => note.midi)).toEqual(
      SECOND_MEASURE_KEYS,
    );
  });

  it('does not count a pass with a miss', async () => {
    const device = await openHardPart();
    await tap('My turn');
    await playPass(device, SECOND_MEASURE_KEYS);
    await playPass(device, [WRONG_KEY, ...SECOND_MEASURE_KEYS]);
    expect(screen.getByLabelText('Clean passes: 1 of 2')).toBeOnTheScreen();
  });

  it('leads to the whole piece after two clean passes', async () => {
    const device = await openHardPart();
    await tap('My turn');
    await playPass(device, SECOND_MEASURE_KEYS);
    await playPass(device, SECOND_MEASURE_KEYS);
    await advanceTime(2000);
    await playPiece(device, LESSON);
    expect(screen.getByRole('img', {name: '3 stars'})).toBeOnTheScreen();
  });

  it('is the suggested action after two failed attempts', async () => {
    const device = await launchAtDemo(13);
    await startPlaying();
    await playWithMissesInSecondMeasure(device, 20);
    await tap('Play again');
    await playWithMissesInSecondMeasure(device, 20);
    await advanceTime(2000);
    expect(device.narration.spokenLineIds.at(-1)).toBe('actionHardPart');
  });
});

describe('playing one hand', () => {
  const BOTH_HANDS_LESSON = getLesson(89);

  it('lights only that hand’s keys', async () => {
    await launchAtDemo(89);
    await startPlaying('Left hand only');
    expect(listLitKeys()).toEqual(['C 3', 'G 3']);
  });

  it('has the app play the other hand', async () => {
    const device = await launchAtDemo(89);
    await startPlaying('Right hand only');
    await playKeys(device, [67]);
    expect(device.pianoSampler.sequences.at(-1).map(note => note.midi)).toEqual(
      [48, 55],
    );
  });

  it('keeps the other hand silent with the microphone', async () => {
    const device = await launchAtDemo(89, 88, getMicrophoneOptions(88));
    await startPlaying('Right hand only');
    await applyEvent(() => device.microphone.playNote(67));
    expect({
      stepCount: getPlayedStepCount(),
      sequences: device.pianoSampler.sequences,
    }).toEqual({stepCount: 1, sequences: []});
  });

  it('leads on to both hands', async () => {
    const device = await launchAtDemo(89);
    await startPlaying('Left hand only');
    await playPiece(device, selectHand(BOTH_HANDS_LESSON, 'left'));
    await tap('Play with both hands');
    expect(listLitKeys()).toEqual(['C 3', 'G 3', 'G 4']);
  });

  it('does not pass the lesson', async () => {
    const device = await launchAtDemo(89);
    await startPlaying('Left hand only');
    await playPiece(device, selectHand(BOTH_HANDS_LESSON, 'left'));
    await pressBack();
    expect(queryControl(/^Lesson 90: .*locked/)).toBeOnTheScreen();
  });
});

describe('playing in time', () => {
  const SHORT_LESSON = getLesson(1);
  const BEAT_MS = getBeatDurationMs(SHORT_LESSON.tempoBpm);
  const COUNT_IN_MS = 4 * BEAT_MS;

  /** Chooses the full tempo, and has `pressKey` play each note at `changeTime` of its written time. */
  async function playInTime(pressKey, changeTime = timeMs => timeMs) {
    await startPlaying('Play in time');
    for (const note of SHORT_LESSON.notes) {
      setTimeout(
        () => pressKey(note.midi),
        COUNT_IN_MS + changeTime(note.startBeat * BEAT_MS),
      );
    }
    await tap('Full speed');
    await advanceTime(COUNT_IN_MS + 9 * BEAT_MS);
    await waitForResult();
  }

  const tapKeyOn = device => midi => {
    device.inputs.screen.pressKey(midi);
    device.inputs.screen.releaseKey(midi);
  };

  it('is not offered on a lesson that is not passed', async () => {
    await launchAtDemo(13);
    expect(queryControl('Play in time')).toBeNull();
  });

  it('puts a rhythm badge on the tile after a steady run', async () => {
    await playInTime(tapKeyOn(await launchAtDemo(1, 3)));
    await pressBack();
    expect(queryControl(/^Lesson 1: .*rhythm badge/)).toBeOnTheScreen();
  });

  it('compensates a MIDI piano that is 120 ms late', async () => {
    const device = await launchAtDemo(1, 3);
    await applyEvent(() => device.piano.connect());
    await playInTime(device.piano.playNote, timeMs => timeMs + 120);
    expect(queryHeadline('Right on the beat!')).toBeOnTheScreen();
  });

  it('works with the microphone, without sounding the beat', async () => {
    const device = await launchAtDemo(1, 3, getMicrophoneOptions(3));
    await playInTime(device.microphone.playNote);
    expect(queryHeadline('Right on the beat!')).toBeOnTheScreen();
    expect(device.pianoSampler.sequences.flat()).toEqual([]);
  });

  it.each([
    ['A little quick', 0.85],
    ['A little slow', 1.15],
  ])(
    'says "%s" at %f times the written durations',
    async (expectedHeadline, timeRatio) => {
      await playInTime(
        tapKeyOn(await launchAtDemo(1, 3)),
        timeMs => timeMs * timeRatio,
      );
      expect(queryHeadline(expectedHeadline)).toBeOnTheScreen();
    },
  );

  it('moves on without the child, and marks the notes that went by', async () => {
    await launchAtDemo(1, 3);
    await startPlaying('Play in time');
    await tap('Full speed');
    await advanceTime(COUNT_IN_MS + 1.5 * BEAT_MS);
    expect(
      screen.getAllByTestId('step-mark-missed', {includeHiddenElements: true}),
    ).toHaveLength(2);
  });

  it('beats more slowly for the turtle', async () => {
    const device = await launchAtDemo(1, 3);
    await startPlaying('Play in time');
    await tap('Slow');
    expect(device.pianoSampler.sequences.at(-1)[1].startMs).toBeGreaterThan(
      BEAT_MS,
    );
  });

  it('stands still while paused', async () => {
    await launchAtDemo(1, 3);
    await startPlaying('Play in time');
    await tap('Full speed');
    await tap('Pause');
    await advanceTime(60_000);
    await tap('Keep playing');
    expect(getPlayedStepCount()).toBe(0);
  });

  it('is invited after a pass in a rhythm stage', async () => {
    const device = await launchAtDemo(42);
    await startPlaying();
    await playPiece(device, getLesson(42));
    await advanceTime(2000);
    expect(device.narration.spokenLineIds.at(-1)).toBe('inviteInTime');
  });
});

describe('reading', () => {
  async function startReading() {
    const device = await launchAtDemo(13, 13);
    await startPlaying('Read it yourself');
    return device;
  }

  it('lights no key', async () => {
    await startReading();
    expect(listLitKeys()).toEqual([]);
  });

  it('lights the key after a miss', async () => {
    await playKeys(await startReading(), [WRONG_KEY]);
    expect(listLitKeys()).toEqual(['C 4']);
  });

  it('lights the key after a pause', async () => {
    await startReading();
    await advanceTime(7000);
    expect(listLitKeys()).toEqual(['C 4']);
  });

  it('hides the hint again at the next step', async () => {
    await playKeys(await startReading(), [WRONG_KEY, 60]);
    expect(listLitKeys()).toEqual([]);
  });

  it('puts a reading badge on the tile after a run with one hint, played by MIDI', async () => {
    const device = await startReading();
    await applyEvent(() => device.piano.connect());
    for (const midi of [WRONG_KEY, ...LESSON_KEYS]) {
      await applyEvent(() => device.piano.playNote(midi));
    }
    await waitForResult();
    await pressBack();
    expect(queryControl(/^Lesson 13: .*reading badge/)).toBeOnTheScreen();
  });

  it('gives no badge for a hint at every step', async () => {
    await playKeys(
      await startReading(),
      LESSON_KEYS.flatMap(midi => [WRONG_KEY, midi]),
    );
    await waitForResult();
    await pressBack();
    expect(queryControl(/^Lesson 13: .*reading badge/)).toBeNull();
  });
});
