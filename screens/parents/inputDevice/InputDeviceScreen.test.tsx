import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {convertPitchToHz} from '../../../domain/music/frequency';
import {
  advanceTime,
  applyEvent,
  launchApp,
  launchAsChild,
  openParentArea,
  passGate,
  queryControl,
  restartApp,
  setLifecycle,
  tap,
} from '../../../test/appDriver';
import type {TestDevice, TestDeviceOptions} from '../../../test/testDevice';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function openInputDevice() {
  await openParentArea();
  await tap('Input device');
}

async function launchWithChoice(choice: string, options?: TestDeviceOptions) {
  const device = await launchAsChild(options);
  await openInputDevice();
  await tap(choice);
  return device;
}

async function playPitches(
  device: TestDevice,
  midiNotes: readonly number[],
  detuneCents: number,
) {
  await applyEvent(() =>
    midiNotes.forEach(midi =>
      device.microphone.emitPitch(convertPitchToHz(midi + detuneCents / 100)),
    ),
  );
}

describe('the first set-up', () => {
  async function saveFirstProfile() {
    await launchApp();
    await tap('Add a child');
    await passGate();
    fireEvent.changeText(screen.getByLabelText(/name/i), 'Mai');
    await tap('Save');
  }

  it('welcomes the parent with nothing chosen', async () => {
    await saveFirstProfile();
    expect(screen.getByText('Welcome! How will Mai play?')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', {checked: true})).toBeNull();
  });

  it('can be postponed', async () => {
    await saveFirstProfile();
    await tap('Later');
    expect(queryControl('Mai')).toBeOnTheScreen();
  });

  it('ends with Done after a choice', async () => {
    await saveFirstProfile();
    await tap('On screen');
    expect(queryControl('Later')).toBeNull();
    await tap('Done');
    expect(queryControl('Mai')).toBeOnTheScreen();
  });
});

it("stores each child's preference separately", async () => {
  const device = await launchWithChoice('Digital piano', {
    children: [{name: 'Mai'}, {name: 'An'}],
  });
  await tap('An: On screen');
  await tap('Microphone');
  await restartApp(device);
  await tap('Mai');
  await openInputDevice();
  expect(queryControl('Mai: Digital piano')).toBeChecked();
  expect(queryControl('An: Microphone')).toBeOnTheScreen();
});

it('says that a connected piano outranks another choice', async () => {
  const device = await launchWithChoice('On screen');
  await applyEvent(() => device.piano.connect());
  expect(screen.getByText(/switches to it by itself/)).toBeOnTheScreen();
});

describe('the digital piano', () => {
  it('shows how to connect while none is found', async () => {
    await launchWithChoice('Digital piano');
    expect(screen.getByText('No piano found yet')).toBeOnTheScreen();
    expect(
      screen.getByTestId('inputDevice/cable', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('lists the connected pianos as they come and go', async () => {
    const {piano} = await launchWithChoice('Digital piano');
    await applyEvent(() => piano.connect('usb', 'Roland FP-10'));
    await applyEvent(() => piano.connect('bluetooth', 'Casio CT-S1'));
    expect(screen.getByText('Roland FP-10 Casio CT-S1')).toBeOnTheScreen();
    await applyEvent(() => piano.disconnect('usb'));
    expect(screen.getByText('Casio CT-S1')).toBeOnTheScreen();
  });

  it('names the latest note or chord', async () => {
    const {piano} = await launchWithChoice('Digital piano');
    await applyEvent(() => piano.connect());
    await applyEvent(() => piano.playNote(66));
    expect(screen.getByText('F sharp 4')).toBeOnTheScreen();
    await applyEvent(() => [67, 60, 64].forEach(piano.playNote));
    expect(screen.getByText('Middle C, E 4, G 4')).toBeOnTheScreen();
  });

  it('sounds keys only after the switch is turned on', async () => {
    const {piano, pianoSampler} = await launchWithChoice('Digital piano');
    await applyEvent(() => piano.connect());
    await applyEvent(() => piano.playNote(60));
    await tap('Play key sounds on this device');
    await applyEvent(() => piano.playNote(62));
    expect(pianoSampler.startedNotes).toEqual([62]);
  });

  it('suggests the microphone on a device without MIDI', async () => {
    const {piano} = await launchWithChoice('Digital piano');
    await applyEvent(piano.makeUnavailable);
    expect(screen.getByText(/^Choose Microphone instead/)).toBeOnTheScreen();
    expect(queryControl('Pair a piano')).toBeNull();
  });
});

describe('Bluetooth pairing', () => {
  it.each([
    ['finished', /^No piano is connected yet/],
    ['cancelled', /^Pairing was cancelled/],
    ['denied', /allowed to use Bluetooth/],
    ['unavailable', /Use a USB cable/],
    ['failed', /^Pairing didn’t work/],
  ] as const)('explains the result %s', async (result, expectedText) => {
    const {piano} = await launchWithChoice('Digital piano');
    piano.setPairingResult(result);
    await tap('Pair a piano');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('confirms success once the piano appears', async () => {
    const {piano} = await launchWithChoice('Digital piano');
    await tap('Pair a piano');
    await applyEvent(() => piano.connect());
    expect(screen.getByText(/^A piano is connected/)).toBeOnTheScreen();
  });

  it('reports a rejected call as a failure', async () => {
    const {inputs} = await launchWithChoice('Digital piano');
    jest
      .spyOn(inputs.midi, 'pairBluetooth')
      .mockRejectedValue(new Error('No activity'));
    await tap('Pair a piano');
    expect(screen.getByText(/^Pairing didn’t work/)).toBeOnTheScreen();
  });

  it('stays unlocked, with the button disabled, under a long-open chooser', async () => {
    const device = await launchWithChoice('Digital piano');
    jest
      .spyOn(device.inputs.midi, 'pairBluetooth')
      .mockReturnValue(new Promise(() => {}));
    await tap('Pair a piano');
    await setLifecycle(device, 'background');
    await advanceTime(90_000);
    await setLifecycle(device, 'active');
    expect(queryControl('Pairing…')).toBeDisabled();
  });

  it('mentions Location on Android', async () => {
    await launchWithChoice('On screen');
    jest.replaceProperty(Platform, 'OS', 'android');
    await tap('Digital piano');
    expect(screen.getByText(/^Android needs Location/)).toBeOnTheScreen();
  });
});

describe('the microphone permission', () => {
  const MICROPHONE_CHILD = {
    children: [{name: 'Mai', inputPreference: 'mic'}],
  } as const;

  it('is requested only by a tap', async () => {
    const {permissions, microphone} = await launchAsChild(MICROPHONE_CHILD);
    await openInputDevice();
    expect(permissions.getRequestCount()).toBe(0);
    await tap('Allow the microphone');
    expect(microphone.isListening()).toBe(true);
  });

  it('shows an earlier refusal with the way to the settings', async () => {
    const {system} = await launchAsChild({
      ...MICROPHONE_CHILD,
      microphonePermission: 'denied',
    });
    await openInputDevice();
    await tap('Open Settings');
    expect(system.settingsOpenCount).toBe(1);
  });

  it('remembers a refusal that the check does not report', async () => {
    const device = await launchWithChoice('On screen');
    jest
      .spyOn(device.permissions, 'requestMicrophone')
      .mockResolvedValue('undetermined');
    await tap('Microphone');
    await setLifecycle(device, 'active');
    expect(
      screen.getByText('The microphone is off for Solfari'),
    ).toBeOnTheScreen();
  });

  it('starts the test on return from the settings', async () => {
    const device = await launchWithChoice('Microphone', {
      microphonePermission: 'denied',
    });
    device.permissions.setStatus('granted');
    await setLifecycle(device, 'active');
    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  it('offers a retry while the microphone is unavailable', async () => {
    const device = await launchWithChoice('Microphone', {
      microphonePermission: 'unavailable',
    });
    device.permissions.setStatus('granted');
    await tap('Try again');
    expect(device.microphone.isListening()).toBe(true);
  });
});

describe('the microphone test', () => {
  it('shows the level, the note and a word on tuning', async () => {
    const device = await launchWithChoice('Microphone');
    await applyEvent(() => device.microphone.emitLevel(0.5));
    await applyEvent(() => device.microphone.playNote(64));
    await playPitches(device, [64], -25);
    expect(screen.getByLabelText('Sound level')).toHaveAccessibilityValue({
      now: 4,
      max: 8,
    });
    expect(screen.getByText('E 4')).toBeOnTheScreen();
    expect(screen.getByText('The piano is a little low')).toBeOnTheScreen();
  });

  it('stops capturing in the background', async () => {
    const device = await launchWithChoice('Microphone');
    await setLifecycle(device, 'background');
    expect(device.microphone.isListening()).toBe(false);
    await setLifecycle(device, 'active');
    expect(device.microphone.isListening()).toBe(true);
  });

  it.each(['On screen', 'Back'])('stops capturing after %s', async label => {
    const device = await launchWithChoice('Microphone');
    await tap(label);
    expect(device.microphone.isListening()).toBe(false);
  });

  it('explains an interruption and then resumes', async () => {
    const {microphone} = await launchWithChoice('Microphone');
    await applyEvent(microphone.interrupt);
    expect(screen.getByText(/^A call or another app/)).toBeOnTheScreen();
    expect(screen.queryByText('Listening')).toBeNull();
    await applyEvent(microphone.endInterruption);
    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });
});

describe('the tuning test', () => {
  async function startTuningTest(
    midiNotes: readonly number[],
    detuneCents: number,
  ) {
    const device = await launchWithChoice('Microphone');
    await tap('Check the tuning');
    await playPitches(device, midiNotes, detuneCents);
    return device;
  }

  it.each([-70, -100])('stores an offset of %i cents', async detuneCents => {
    const device = await startTuningTest([60, 62, 64, 65, 67], detuneCents);
    expect(screen.getByText('The piano is tuned low')).toBeOnTheScreen();
    await restartApp(device);
    await tap('Mai');
    await openInputDevice();
    expect(device.microphone.getTuningOffsetCents()).toBe(detuneCents);
  });

  it('asks again after a wrong key', async () => {
    await startTuningTest([60, 64], -70);
    expect(screen.getByText('Now play D')).toBeOnTheScreen();
    expect(screen.getByText(/^That didn’t sound like D/)).toBeOnTheScreen();
  });

  it('can start again', async () => {
    await startTuningTest([60, 62], -70);
    await tap('Start again');
    expect(screen.getByText('Play middle C')).toBeOnTheScreen();
  });

  it('stores nothing when cancelled', async () => {
    const {microphone} = await startTuningTest([60, 62, 64, 65], -70);
    await tap('Cancel');
    expect(microphone.getTuningOffsetCents()).toBe(0);
  });

  it('can be reset', async () => {
    const {microphone} = await startTuningTest([60, 62, 64, 65, 67], -70);
    await tap('Continue');
    await tap('Reset tuning');
    expect(microphone.getTuningOffsetCents()).toBe(0);
  });
});
