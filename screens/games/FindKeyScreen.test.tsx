import {screen} from '@testing-library/react-native';
import {applyEvent, playKeys} from '../../test/appDriver';
import {
  expectScore,
  findKeys,
  finishRound,
  getCalledKey,
  openGames,
  startGame,
} from '../../test/gameDriver';

jest.useFakeTimers();

it('is played to a new best, with varied praise', async () => {
  const device = await openGames();
  await startGame('Find the Key');
  await findKeys(5, device.inputs.screen.pressKey);
  await finishRound();
  expectScore(5);
  expect(screen.getByText('New best!')).toBeTruthy();
  expect(
    new Set(
      device.narration.spokenLineIds.filter(id => id.startsWith('gamePraise')),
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
