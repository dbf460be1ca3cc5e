import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DeviceTimePicker} from './TimePicker.device';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: {open: jest.fn()},
}));

const PICKED_DATE = new Date(2027, 0, 11, 7, 5);

function renderPicker(platform, props = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <DeviceTimePicker
      time="17:30"
      language="en"
      is24Hour={false}
      accessibilityLabel="Time"
      onChange={onChange}
      {...props}
    />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [false, /^5:30\sPM$/],
  [true, /^17:30$/],
])('shows the time on Android with is24Hour %s', (is24Hour, expectedText) => {
  renderPicker('android', {is24Hour});
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("opens Android's dialog at the current time and reports the picked one", () => {
  const onChange = renderPicker('android');
  fireEvent.press(screen.getByRole('button', {name: 'Time'}));
  const [{value, onValueChange}] = DateTimePickerAndroid.open.mock.lastCall;
  onValueChange({}, PICKED_DATE);
  expect([value.getHours(), value.getMinutes()]).toEqual([17, 30]);
  expect(onChange).toHaveBeenCalledWith('07:05');
});

it('reports the time that is picked on iOS', () => {
  const onChange = renderPicker('ios');
  fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, PICKED_DATE);
  expect(onChange).toHaveBeenCalledWith('07:05');
});
