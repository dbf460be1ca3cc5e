import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {App} from '../App';
import {getItemAt} from '../domain/getItemAt';
import type {Piece} from '../domain/music/piece';
import {DOUBLE_TAP_WINDOW_MS} from '../screens/navigation/DoubleTapGuard';
import type {LifecycleState} from '../services/lifecycle/AppLifecycle';
import {solveGateQuestion} from './solveGateQuestion';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './testDevice';

// Drives the whole app as a user does. Test files call `jest.useFakeTimers()` first.

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const TAPPABLE_ROLES = /^(button|radio|checkbox|switch|link|tab)$/;
const KEY_INTERVAL_MS = 200;

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
const backListeners = new Set<BackListener>();

BackHandler.addEventListener = (_eventName, listener) => {
  backListeners.add(listener);
  return {remove: () => backListeners.delete(listener)};
};

/** Advances the fake timers, and lets promises and effects settle. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a change that comes from outside the app, then waits until the screen takes touches. */
export async function applyEvent(event: () => void) {
  await act(async () => event());
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

async function renderApp(device: TestDevice) {
  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <App services={device} />
    </SafeAreaInsetsContext>,
  );
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

export async function launchApp(
  options?: TestDeviceOptions,
): Promise<TestDevice> {
  const device = createTestDevice(options);
  await renderApp(device);
  return device;
}

export async function restartApp(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
}

/** Finds a visible control by its accessibility label. */
export function queryControl(name: string | RegExp) {
  return screen.queryByRole(TAPPABLE_ROLES, {name});
}

export async function tap(name: string | RegExp) {
  const control = screen.getByRole(TAPPABLE_ROLES, {name});
  // The block discards an async handler's promise, which may depend on the fake timers.
  await applyEvent(() => {
    fireEvent.press(control);
  });
}

/** Presses Android's back button, and returns whether the app handled it. */
export async function pressBack(): Promise<boolean> {
  let isHandled = false;
  await applyEvent(() => {
    const event = {type: 'hardwareBackPress', timeStamp: Date.now()};
    isHandled = [...backListeners].reverse().some(listener => listener(event));
  });
  return isHandled;
}

export async function setLifecycle(device: TestDevice, state: LifecycleState) {
  await applyEvent(() => device.lifecycle.emit(state));
}

/** Launches on the land map of the first of `options.children`, by default a new child named Mai. */
export async function launchAsChild(
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const children = options.children ?? [{name: 'Mai'}];
  const device = await launchApp({...options, children});
  await tap(children[0]?.name ?? '');
  return device;
}

export function getGateAnswer(): number {
  return solveGateQuestion(
    String(screen.getByText(/ (times|nhân) /).props.children),
  );
}

export function getWrongGateChoice(): string {
  const choices = screen
    .getAllByText(/^\d+$/)
    .map(choice => String(choice.props.children));
  return getItemAt(
    choices.filter(choice => Number(choice) !== getGateAnswer()),
    0,
  );
}

export async function passGate() {
  await tap(String(getGateAnswer()));
}

/** From the land map. */
export async function openParentArea() {
  await tap(/^(Parents|Phụ huynh)$/);
  await passGate();
}

/** Plays keys one after another through the screen input source. */
export async function playKeys(
  device: TestDevice,
  midiNotes: readonly number[],
) {
  for (const midi of midiNotes) {
    await act(async () => {
      device.inputs.screen.pressKey(midi);
      device.inputs.screen.releaseKey(midi);
    });
    await advanceTime(KEY_INTERVAL_MS);
  }
}

/** Plays every note of `piece`, and waits for the screen that follows. */
export async function playPiece(device: TestDevice, piece: Piece) {
  await playKeys(
    device,
    piece.notes.map(note => note.midi),
  );
  await waitForResult();
}

/** Waits while the last note of a piece rings, until the next screen takes touches. */
export async function waitForResult() {
  await advanceTime(1000);
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}
