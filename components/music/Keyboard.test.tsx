import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {
  GestureHandlerRootView,
  GestureStateManager,
} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {createI18n} from '../../config/i18n/createI18n';
import {PINK} from '../../config/theme';
import {Keyboard} from './Keyboard';

const INCLUDE_HIDDEN = {includeHiddenElements: true};
// Touches on a keyboard from C4 to G4 with white keys of 100 by 200 points.
const C_TOUCH = {id: 0, x: 50, y: 150};
const E_TOUCH = {id: 1, x: 250, y: 150};

beforeEach(() =>
  jest.spyOn(GestureStateManager, 'fail').mockReset().mockImplementation(),
);

function renderKeyboard(props = {}, i18n = createI18n('en')) {
  const events = [];
  const createTree = overrides => (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <Keyboard
          range={{lowestMidi: 60, highestMidi: 67}}
          width={500}
          height={200}
          targets={[]}
          pressedKeys={[]}
          accentColor={PINK.base}
          onKeyDown={midi => events.push(`down ${midi}`)}
          onKeyUp={midi => events.push(`up ${midi}`)}
          {...props}
          {...overrides}
        />
      </GestureHandlerRootView>
    </I18nextProvider>
  );
  render(createTree({}));
  return {
    events,
    setProps: overrides => screen.rerender(createTree(overrides)),
  };
}

function sendTouches(callbackName, ...changedTouches) {
  return act(async () =>
    getByGestureTestId('keyboard').config[callbackName]({changedTouches}),
  );
}

it('presses a key for each finger and releases each on its own', async () => {
  const {events} = renderKeyboard();
  await sendTouches('onTouchesDown', C_TOUCH, E_TOUCH);
  await sendTouches('onTouchesUp', E_TOUCH);
  expect(events).toEqual(['down 60', 'down 64', 'up 64']);
});

it('keeps a finger on its key when it wobbles onto the next', async () => {
  const {events} = renderKeyboard();
  await sendTouches('onTouchesDown', C_TOUCH);
  await sendTouches('onTouchesUp', {...C_TOUCH, x: 120});
  expect(events).toEqual(['down 60', 'up 60']);
});

it('releases a key when its touch is cancelled', async () => {
  const {events} = renderKeyboard();
  await sendTouches('onTouchesDown', C_TOUCH);
  await sendTouches('onTouchesCancel', C_TOUCH);
  expect(events).toEqual(['down 60', 'up 60']);
});

it.each([
  ['onTouchesUp', 1, 0],
  ['onTouchesUp', 0, 1],
  ['onTouchesCancel', 1, 1],
])(
  'on %s with %i touches left, ends its gesture %i times',
  (callbackName, numberOfTouches, expectedCount) => {
    renderKeyboard();
    const {config} = getByGestureTestId('keyboard');
    config[callbackName]({changedTouches: [], numberOfTouches});
    expect(GestureStateManager.fail).toHaveBeenCalledTimes(expectedCount);
  },
);

it('counts two fingers on one key as one press, until both lift', async () => {
  const {events} = renderKeyboard();
  await sendTouches('onTouchesDown', C_TOUCH, {...C_TOUCH, id: 1});
  await sendTouches('onTouchesUp', C_TOUCH);
  expect(events).toEqual(['down 60']);
});

it('keeps a key held across new handlers and a new size', async () => {
  const {events, setProps} = renderKeyboard();
  await sendTouches('onTouchesDown', C_TOUCH);
  setProps({width: 400, onKeyUp: midi => events.push(`latest up ${midi}`)});
  await sendTouches('onTouchesUp', C_TOUCH);
  expect(events).toEqual(['down 60', 'latest up 60']);
});

it('releases the held keys when it unmounts', async () => {
  const {events} = renderKeyboard();
  await sendTouches('onTouchesDown', C_TOUCH);
  screen.unmount();
  expect(events).toEqual(['down 60', 'up 60']);
});

it.each(['press', 'accessibilityTap', 'accessibilityAction'])(
  'plays a key once on %s',
  eventName => {
    const {events} = renderKeyboard();
    fireEvent(screen.getByRole('button', {name: 'F sharp 4'}), eventName);
    expect(events).toEqual(['down 66', 'up 66']);
  },
);

it('labels the keys in Vietnamese and marks the target as selected', () => {
  renderKeyboard({targets: [{midi: 60, alteration: 0}]}, createI18n('vi'));
  expect(screen.getByRole('button', {selected: true})).toHaveAccessibleName(
    'Đô 4',
  );
});

it("shows a black target's finger and character", () => {
  renderKeyboard({targets: [{midi: 66, alteration: 1, finger: 3}]});
  expect(screen.getByText('3', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(
    screen.getByTestId('characters/fa-head', INCLUDE_HIDDEN),
  ).toBeOnTheScreen();
});

it('dims the targets and restores them when pulseCount changes', () => {
  jest.useFakeTimers();
  const {setProps} = renderKeyboard({targets: [{midi: 60, alteration: 0}]});
  const getOpacity = () =>
    getAnimatedStyle(screen.getByTestId('target-keys')).opacity;
  setProps({pulseCount: 1});
  act(() => jest.advanceTimersByTime(170));
  expect(getOpacity()).toBeLessThan(0.5);
  act(() => jest.advanceTimersByTime(1000));
  expect(getOpacity()).toBe(1);
  jest.useRealTimers();
});

it('has no buttons without handlers', () => {
  renderKeyboard({onKeyDown: undefined, onKeyUp: undefined});
  expect(screen.queryAllByRole('button')).toEqual([]);
});

it("keeps an upcoming target's marks invisible until it is the target", () => {
  const target = {midi: 64, alteration: 0, finger: 3};
  const {setProps} = renderKeyboard({upcomingTargets: [target]});
  const marks = screen.getByTestId('target-marks', INCLUDE_HIDDEN);
  expect(marks).toHaveStyle({opacity: 0});
  setProps({targets: [target]});
  expect(marks).not.toHaveStyle({opacity: 0});
});
