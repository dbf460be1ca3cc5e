import {act, screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {createFakeBilling} from '../../dev/billing.fake';
import type {InputKind} from '../../domain/input';
import {groupIntoSteps} from '../../domain/play/steps';
import {createAppStore} from '../../store/createAppStore';
import {
  advanceTime,
  applyEvent,
  launchAsChild,
  openParentArea,
  playKeys,
  playPiece,
  queryControl,
  setLifecycle,
  tap,
} from '../../test/appDriver';
import {openLesson, openLessonDemo} from '../../test/lessonDriver';
import type {TestDevice} from '../../test/testDevice';

jest.useFakeTimers();

const [C4, D4, E4] = [60, 62, 64];
/** C C D D C. */
const MELODY_LESSON_ID = 2;
const CHORD_LESSON_ID = 81;
const STEP_INTERVAL_MS = 200;
const REAL_PIANO_KINDS = ['midi', 'mic'] as const;
type RealPianoKind = (typeof REAL_PIANO_KINDS)[number];

/** Launches on the land map, with `kind` ready to play and `lessonId` unlocked. */
async function launchWithInput(kind: InputKind, lessonId = MELODY_LESSON_ID) {
  const device = await launchAsChild({
    children: [
      {name: 'Mai', inputPreference: kind, passedLessonCount: lessonId - 1},
    ],
    microphonePermission: 'granted',
    billing: createFakeBilling('lifetime'),
  });
  if (kind === 'midi') {
    await applyEvent(() => device.piano.connect());
  }
  return device;
}

async function startLesson(kind: InputKind, lessonId = MELODY_LESSON_ID) {
  const device = await launchWithInput(kind, lessonId);
  await openLesson(lessonId);
  return device;
}

/** Each step is a key or a chord. */
async function playSteps(
  device: TestDevice,
  kind: RealPianoKind,
  steps: readonly (number | number[])[],
) {
  const {playNote} = kind === 'midi' ? device.piano : device.microphone;
  for (const step of steps) {
    await act(async () => [step].flat().forEach(playNote));
    await advanceTime(STEP_INTERVAL_MS);
  }
}

function getStepIndex() {
  return screen.getByLabelText('Progress').props['aria-valuenow'];
}

async function findResult(hitCount: number, pressCount: number) {
  await advanceTime(1000);
  return screen.getByLabelText(`${hitCount} of ${pressCount} presses right`);
}

/** Reads what the app has stored, once backgrounding has flushed it. */
async function readPracticeSeconds(device: TestDevice) {
  await setLifecycle(device, 'background');
  const {profiles, readToday} = createAppStore(device).getState();
  return readToday(profiles[0].id).activeSeconds;
}

describe('plugging in a piano', () => {
  it.each(['screen', 'mic'] as const)(
    'switches a lesson from %s to MIDI',
    async kind => {
      const device = await startLesson(kind);
      await applyEvent(() => device.piano.connect());
      await playSteps(device, 'midi', [C4]);
      expect(queryControl('Input: MIDI')).toBeOnTheScreen();
      expect(getStepIndex()).toBe(1);
      expect(device.microphone.isListening()).toBe(false);
    },
  );
});

describe('unplugging the piano mid-lesson', () => {
  async function unplugAfterTwoHitsAndOneMiss() {
    const device = await startLesson('midi');
    await playSteps(device, 'midi', [C4, E4, C4]);
    await applyEvent(() => device.piano.disconnect());
    return device;
  }

  it('pauses with a spoken prompt', async () => {
    const {narration} = await unplugAfterTwoHitsAndOneMiss();
    expect(screen.getByText('The piano is unplugged')).toBeOnTheScreen();
    expect(narration.spokenLineIds.at(-1)).toBe('pianoUnplugged');
  });

  it('offers to finish on the screen', async () => {
    const device = await unplugAfterTwoHitsAndOneMiss();
    await tap('Play on the screen');
    expect(queryControl('Input: Screen')).toBeOnTheScreen();
    await playKeys(device, [D4, D4, C4]);
    expect(await findResult(5, 6)).toBeOnTheScreen();
  });

  it.each(['piano-1', 'piano-2'])(
    'resumes at the same step and score when it returns as %s',
    async deviceId => {
      const device = await unplugAfterTwoHitsAndOneMiss();
      await applyEvent(() => device.piano.connect(deviceId));
      expect(getStepIndex()).toBe(2);
      await playSteps(device, 'midi', [D4, D4, C4]);
      expect(await findResult(5, 6)).toBeOnTheScreen();
    },
  );

  it('accepts a key that was down when the cable came out', async () => {
    const device = await startLesson('midi');
    await applyEvent(() => device.piano.sendBytes([0x90, C4, 80]));
    await applyEvent(() => device.piano.disconnect());
    await applyEvent(() => device.piano.connect());
    await playSteps(device, 'midi', [C4]);
    expect(getStepIndex()).toBe(2);
  });

  it('does not pause while another piano remains', async () => {
    const device = await startLesson('midi');
    await applyEvent(() => device.piano.connect('piano-2'));
    await applyEvent(() => device.piano.disconnect('piano-1'));
    await playSteps(device, 'midi', [C4]);
    expect(getStepIndex()).toBe(1);
  });
});

it('runs a lesson on a device with no MIDI service', async () => {
  const device = await launchAsChild({
    children: [{name: 'Mai', inputPreference: 'midi'}],
  });
  await applyEvent(device.piano.makeUnavailable);
  await openLesson(1);
  await playPiece(device, getLesson(1));
  expect(await findResult(6, 6)).toBeOnTheScreen();
});

it('does not count clock or active sensing as practice', async () => {
  const device = await startLesson('midi');
  await applyEvent(() => device.piano.playNote(C4));
  for (let count = 0; count < 12; count += 1) {
    await applyEvent(() => device.piano.sendBytes([0xf8, 0xfe]));
    await advanceTime(5000);
  }
  expect(getStepIndex()).toBe(1);
  // Only the idle timeout that follows the one key.
  expect(await readPracticeSeconds(device)).toBeCloseTo(20);
});

describe.each(REAL_PIANO_KINDS)('with %s', kind => {
  it('finishes a chord lesson', async () => {
    const {notes} = getLesson(CHORD_LESSON_ID);
    const device = await startLesson(kind, CHORD_LESSON_ID);
    const steps = groupIntoSteps(notes).map(step =>
      step.notes.map(note => note.midi).reverse(),
    );
    await playSteps(device, kind, steps);
    expect(await findResult(notes.length, notes.length)).toBeOnTheScreen();
  });

  it('still accepts and sounds the on-screen keys', async () => {
    const device = await startLesson(kind);
    await playKeys(device, [C4]);
    expect(getStepIndex()).toBe(1);
    expect(device.pianoSampler.startedNotes).toEqual([C4]);
  });

  it("does not sound the piano's keys by default", async () => {
    const device = await startLesson(kind);
    await playSteps(device, kind, [C4]);
    expect(device.pianoSampler.startedNotes).toEqual([]);
  });

  describe('the starting-key help', () => {
    async function openStartingKeyHelp() {
      const device = await launchWithInput(kind);
      await openLessonDemo(MELODY_LESSON_ID);
      await tap('My turn');
      return device;
    }

    it.each([
      [48, 'Higher', 'goHigher'],
      [72, 'Lower', 'goLower'],
    ])('answers key %i with %s', async (midi, text, lineId) => {
      const device = await openStartingKeyHelp();
      await playSteps(device, kind, [midi]);
      expect(screen.getByText(text)).toBeOnTheScreen();
      expect(device.narration.spokenLineIds.at(-1)).toBe(lineId);
    });

    it('is unscored', async () => {
      const device = await openStartingKeyHelp();
      await playSteps(device, kind, [48, 72, 59, C4]);
      await advanceTime(1000);
      expect(getStepIndex()).toBe(0);
      await playSteps(device, kind, [C4, C4, D4, D4, C4]);
      expect(await findResult(5, 5)).toBeOnTheScreen();
    });

    it('can be skipped', async () => {
      await openStartingKeyHelp();
      await tap('Skip');
      expect(getStepIndex()).toBe(0);
    });
  });
});

it('has no starting-key help for the on-screen keys', async () => {
  await launchWithInput('screen');
  await openLessonDemo(MELODY_LESSON_ID);
  await tap('My turn');
  expect(getStepIndex()).toBe(0);
});

it('sounds MIDI keys once the switch is on', async () => {
  const device = await launchWithInput('midi');
  await openParentArea();
  await tap('Input device');
  await tap('Play key sounds on this device');
  await tap('Back');
  await tap('Back');
  await openLesson(MELODY_LESSON_ID);
  await playSteps(device, 'midi', [C4]);
  expect(device.pianoSampler.startedNotes).toEqual([C4]);
  expect(device.pianoSampler.stoppedNotes).toEqual([C4]);
});

describe('the microphone', () => {
  it('captures only while a screen waits for notes', async () => {
    const device = await launchWithInput('mic');
    const {isListening} = device.microphone;
    const onMap = isListening();
    await openLessonDemo(MELODY_LESSON_ID);
    const inDemo = isListening();
    await tap('My turn');
    const inStartingKeyHelp = isListening();
    await tap('Skip');
    const inPlay = isListening();
    await playSteps(device, 'mic', [C4, C4, D4, D4, C4]);
    await findResult(5, 5);
    expect({
      onMap,
      inDemo,
      inStartingKeyHelp,
      inPlay,
      onResult: isListening(),
    }).toEqual({
      onMap: false,
      inDemo: false,
      inStartingKeyHelp: true,
      inPlay: true,
      onResult: false,
    });
  });

  it('is off during a pause', async () => {
    const {microphone} = await startLesson('mic');
    await tap('Pause');
    expect(microphone.isListening()).toBe(false);
    await tap('Keep playing');
    expect(microphone.isListening()).toBe(true);
  });

  it('is off in the background', async () => {
    const device = await startLesson('mic');
    await setLifecycle(device, 'background');
    expect(device.microphone.isListening()).toBe(false);
  });

  it('is told which notes remain in the step', async () => {
    const device = await startLesson('mic', CHORD_LESSON_ID);
    const [firstStep] = groupIntoSteps(getLesson(CHORD_LESSON_ID).notes);
    const [playedKey, ...remainingKeys] = firstStep.notes.map(
      note => note.midi,
    );
    await playSteps(device, 'mic', [playedKey]);
    expect(device.microphone.getExpectedNotes()).toEqual(remainingKeys);
  });

  it('pauses the lesson when a call interrupts it', async () => {
    const {microphone, narration} = await startLesson('mic');
    await applyEvent(microphone.interrupt);
    expect(narration.spokenLineIds.at(-1)).toBe('microphoneStopped');
    expect(queryControl('Play on the screen')).toBeOnTheScreen();
  });

  it('listens again on request after an interruption', async () => {
    const {microphone} = await startLesson('mic');
    await applyEvent(microphone.interrupt);
    await tap('Try the microphone again');
    expect(microphone.isListening()).toBe(true);
  });
});
