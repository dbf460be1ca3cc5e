import {screen} from '@testing-library/react-native';
import {applyEvent, queryControl, tap} from '../../test/appDriver';
import {openGames} from '../../test/gameDriver';

jest.useFakeTimers();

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
