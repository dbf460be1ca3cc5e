import {act, fireEvent, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {
  BEAT_MS,
  FEEDBACK_MS,
  getTurnTimeMs,
  PHASE_START_BEATS,
} from '../../domain/games/tapAlong';
import {
  advanceTime,
  applyEvent,
  launchAsChild,
  playKeys,
  pressBack,
  queryControl,
  restartApp,
  tap,
} from '../../test/appDriver';
import {
  finishCountdown,
  finishRound,
  getCalledKey,
  startGame,
} from '../../test/gameDriver';

jest.useFakeTimers();

async function openGames(options?) {
  const device = await launchAsChild(options);
  await tap('Games');
  return device;
}

async function findKeys(keyCount, playNote) {
  for (let index = 0; index < keyCount; index += 1) {
    const midi = getCalledKey();
    await act(async () => playNote(midi));
    await advanceTime(1200);
  }
}

function expectScore(score) {
  expect(screen.getByLabelText(`Score: ${score}`)).toBeTruthy();
}

/** Plays one turn from its start: repeats the drum sounds that the app scheduled, `delayMs` late. */
async function echoRhythm(device, playTap, delayMs) {
  const tapTimesMs = device.pianoSampler.sequences
    .at(-1)
    .filter(sound => sound.percussion === 'drum')
    .map(
      sound => sound.startMs + PHASE_START_BEATS.tapping * BEAT_MS + delayMs,
    );
  let nowMs = 0;
  for (const tapMs of tapTimesMs) {
    await advanceTime(tapMs - nowMs);
    await act(async () => playTap());
    nowMs = tapMs;
  }
  await advanceTime(getTurnTimeMs(PHASE_START_BEATS.judged) - nowMs);
  await advanceTime(FEEDBACK_MS);
  return tapTimesMs.length + 2;
}

describe('the shared flow', () => {
  it('speaks the explanation on the first visit only', async () => {
    const device = await openGames();
    await tap(/^Find the Key/);
    for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) {
      await advanceTime(1000);
    }
    expect(device.narration.spokenLineIds.slice(-5)).toEqual([
      'findKeyIntroCall',
      'findKeyMi',
      'findKeyIntroPress',
      'findKeyIntroReward',
      'gameStart',
    ]);
    await tap('Start');
    await pressBack();
    await tap('Leave');
    await tap(/^Find the Key/);
    expect(queryControl('Start')).toBeNull();
  });

  it('offers the explanation again after a round without points', async () => {
    const device = await openGames();
    await startGame('High or Low');
    await finishRound();
    expect(device.narration.spokenLineIds.at(-1)).toBe('gameNoScore');
    await tap('How to play');
    expect(device.narration.spokenLineIds.at(-1)).toBe('highLowIntroListen');
  });

  it('stops the time and the keys while paused', async () => {
    const device = await openGames();
    await startGame('Find the Key');
    const midi = getCalledKey();
    await advanceTime(50_000);
    await tap('Pause');
    await playKeys(device, [midi]);
    await advanceTime(120_000);
    await tap('Keep playing');
    await advanceTime(9000);
    expectScore(0);
    expect(device.narration.spokenLineIds).not.toContain('gameTimeUp');
    await advanceTime(1000);
    expect(device.narration.spokenLineIds).toContain('gameTimeUp');
  });

  it('starts again from no points', async () => {
    const device = await openGames();
    await startGame('Find the Key');
    await playKeys(device, [getCalledKey()]);
    await tap('Pause');
    await tap('Start again');
    expectScore(0);
  });

  it('releases the input, the sounds and the screen lock on leaving', async () => {
    const device = await openGames({
      children: [{name: 'Mai', inputPreference: 'mic'}],
      microphonePermission: 'granted',
    });
    const listenerCount = device.getInputListenerCount();
    await startGame('Tap Along');
    await pressBack();
    await pressBack();
    expect(device.getInputListenerCount()).toBe(listenerCount);
    expect(device.microphone.isListening()).toBe(false);
    expect(device.pianoSampler.getActivePlaybackCount()).toBe(0);
    expect(device.system.isKeptAwake).toBe(false);
  });

  it('keeps a best score through a lower round and a restart, for one child only', async () => {
    const device = await openGames({children: [{name: 'Mai'}, {name: 'Leo'}]});
    await startGame('Find the Key');
    await findKeys(2, device.inputs.screen.pressKey);
    await finishRound();
    await tap('Play again');
    await finishCountdown();
    await findKeys(1, device.inputs.screen.pressKey);
    await finishRound();
    expect(screen.queryByText('New best!')).toBeNull();
    expect(screen.getByText('Best: 2')).toBeTruthy();

    for (const [name, bestScore] of [
      ['Mai', 2],
      ['Leo', 0],
    ]) {
      await restartApp(device);
      await tap(name);
      await tap('Games');
      expect(
        queryControl(`Find the Key, best score ${bestScore}`),
      ).toBeTruthy();
    }
  });
});

describe('Find the Key', () => {
  it('is played to a new best, with varied praise', async () => {
    const device = await openGames();
    await startGame('Find the Key');
    await findKeys(5, device.inputs.screen.pressKey);
    await finishRound();
    expectScore(5);
    expect(screen.getByText('New best!')).toBeTruthy();
    expect(
      new Set(
        device.narration.spokenLineIds.filter(id =>
          id.startsWith('gamePraise'),
        ),
      ).size,
    ).toBe(5);
  });

  it('lights the called key after a wrong one', async () => {
    const device = await openGames();
    await startGame('Find the Key');
    expect(screen.queryByRole('button', {selected: true})).toBeNull();
    await playKeys(device, [61]);
    expect(screen.getByRole('button', {selected: true})).toBeTruthy();
  });

  it('takes keys from a MIDI piano', async () => {
    const device = await openGames();
    await applyEvent(() => device.piano.connect());
    await startGame('Find the Key');
    await findKeys(2, device.piano.playNote);
    expectScore(2);
  });

  it('tells the microphone the called key, and plays no effect while it listens', async () => {
    const device = await openGames({
      children: [{name: 'Mai', inputPreference: 'mic'}],
      microphonePermission: 'granted',
    });
    await startGame('Find the Key');
    await findKeys(2, device.microphone.playNote);
    expectScore(2);
    expect(device.microphone.getExpectedNotes()).toEqual([getCalledKey()]);
    expect(device.audioPlayer.playedClipIds).toEqual([]);
  });
});

describe('High or Low', () => {
  async function answerByEar(device, isCorrect) {
    await advanceTime(800);
    const [first, second] = device.pianoSampler.sequences.at(-1);
    await tap(second.midi > first.midi === isCorrect ? 'High' : 'Low');
  }

  it('is played to its end by ear', async () => {
    const device = await openGames();
    await startGame('High or Low');
    for (let index = 0; index < 4; index += 1) {
      await answerByEar(device, true);
      await advanceTime(850);
    }
    await finishRound();
    expectScore(9);
  });

  it('says the answer and repeats the notes after a wrong choice', async () => {
    const device = await openGames();
    await startGame('High or Low');
    await answerByEar(device, false);
    await advanceTime(1000);
    const {sequences} = device.pianoSampler;
    expect(device.narration.spokenLineIds.at(-1)).toMatch(/^highLowWent/);
    expect(sequences.at(-1)).toEqual(sequences.at(-2));
  });

  it('says what to do after 7 s without a choice', async () => {
    const {narration} = await openGames();
    await startGame('High or Low');
    await advanceTime(800);
    await advanceTime(7000);
    expect(narration.spokenLineIds.at(-1)).toBe('highLowQuestion');
  });

  it('repeats the notes from the hear-again button', async () => {
    const {pianoSampler} = await openGames();
    await startGame('High or Low');
    const sequenceCount = pianoSampler.sequences.length;
    await tap('Hear it again');
    expect(pianoSampler.sequences.slice(sequenceCount)).toEqual([
      pianoSampler.sequences[sequenceCount - 1],
    ]);
  });
});

describe('Tap Along', () => {
  it('gives full points for six turns on the drum, 300 ms late', async () => {
    const device = await openGames();
    await startGame('Tap Along');
    let fullScore = 0;
    for (let turnIndex = 0; turnIndex < 6; turnIndex += 1) {
      fullScore += await echoRhythm(
        device,
        () => getByGestureTestId('drum').config.onTouchesDown({}),
        300,
      );
    }
    expect(device.narration.spokenLineIds.at(-1)).toBe('gameTimeUp');
    await finishRound();
    expectScore(fullScore);
  });

  it('ends after the turn in progress, however often it is replayed', async () => {
    const {narration} = await openGames();
    await startGame('Tap Along');
    for (let replayIndex = 0; replayIndex < 14; replayIndex += 1) {
      await advanceTime(4650);
      await tap('Hear it again');
    }
    expect(narration.spokenLineIds).toContain('gameTimeUp');
  });

  it('takes any key of a piano', async () => {
    const device = await openGames();
    await applyEvent(() => device.piano.connect());
    await startGame('Tap Along');
    expectScore(await echoRhythm(device, () => device.piano.playNote(43), 0));
  });

  it('plays the same rhythm again after a pause', async () => {
    const device = await openGames();
    await startGame('Tap Along');
    await advanceTime(6000);
    await tap('Pause');
    await act(async () => fireEvent.press(queryControl('Keep playing')));
    const {sequences} = device.pianoSampler;
    expect(sequences.at(-1)).toEqual(sequences.at(-2));
    expectScore(
      await echoRhythm(device, () => device.inputs.screen.pressKey(60), 0),
    );
  });
});

describe('Free play', () => {
  it.each([
    ['screen', (device, midi) => device.inputs.screen.pressKey(midi)],
    ['midi', (device, midi) => device.piano.playNote(midi)],
    ['mic', (device, midi) => device.microphone.playNote(midi)],
  ])(
    'makes the character of a note sing with %s input',
    async (inputPreference, playNote) => {
      const device = await openGames({
        children: [{name: 'Mai', inputPreference}],
        microphonePermission: 'granted',
      });
      if (inputPreference === 'midi') {
        await applyEvent(() => device.piano.connect());
      }
      await tap('Free play');
      await applyEvent(() => playNote(device, 53));
      expect(
        screen.getByRole('button', {selected: true}).props.accessibilityLabel,
      ).toBe('Fa the Frog');
    },
  );

  it('switches to the next ready input from the chip', async () => {
    await openGames({microphonePermission: 'granted'});
    await tap('Free play');
    await tap('Input: Screen');
    expect(queryControl('Input: Mic')).toBeTruthy();
  });
});
