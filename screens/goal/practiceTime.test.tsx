import {addDays} from 'date-fns/addDays';
import {createAppStore} from '../../store/createAppStore';
import {
  advanceTime,
  launchAsChild,
  playKeys,
  pressBack,
  setLifecycle,
  tap,
} from '../../test/appDriver';
import {finishRound, startGame} from '../../test/gameDriver';

jest.useFakeTimers();

/** Reads storage alone, as the next launch would if the app were killed now. */
function readStoredSeconds(
  device,
  childIndex = 0,
  date = device.clock.getDate(),
) {
  const clock = {...device.clock, getDate: () => date};
  const {profiles, readToday} = createAppStore({...device, clock}).getState();
  return readToday(profiles[childIndex].id).activeSeconds;
}

async function startPractice(options?) {
  const device = await launchAsChild(options);
  await tap('Games');
  await startGame('Find the Key');
  await playKeys(device, [60]);
  return device;
}

it('counts nothing for a round without input', async () => {
  const device = await launchAsChild();
  await tap('Games');
  await startGame('Find the Key');
  await finishRound();
  expect(readStoredSeconds(device)).toBe(0);
});

it('stops 20 s after the latest input', async () => {
  const device = await startPractice();
  await finishRound();
  expect(readStoredSeconds(device)).toBe(20);
});

it.each([
  ['paused', () => tap('Pause')],
  ['in the background', device => setLifecycle(device, 'background')],
])('counts nothing while %s', async (_, interrupt) => {
  const device = await startPractice();
  await advanceTime(3000);
  await interrupt(device);
  await playKeys(device, [60]);
  await advanceTime(30_000);
  expect(readStoredSeconds(device)).toBe(3);
});

it('loses less than 5 s when the app is killed', async () => {
  const device = await startPractice();
  await advanceTime(19_000);
  expect(readStoredSeconds(device)).toBe(15);
});

it('splits a round at midnight', async () => {
  const device = await startPractice();
  device.clock.setDate(new Date(2027, 0, 10, 23, 59, 52, 200));
  await finishRound();
  const mondaySeconds = readStoredSeconds(device);
  const sundaySeconds = readStoredSeconds(
    device,
    0,
    addDays(device.clock.getDate(), -1),
  );
  expect([sundaySeconds, mondaySeconds]).toEqual([8, 12]);
});

it('credits only the child who played', async () => {
  const device = await startPractice({
    children: [{name: 'Mai'}, {name: 'Leo'}],
  });
  await advanceTime(4000);
  await pressBack();
  await tap('Leave');
  await tap('Back');
  await tap(/Mai/);
  await tap('Leo');
  await advanceTime(30_000);
  expect([0, 1].map(index => readStoredSeconds(device, index))).toEqual([4, 0]);
});

it('does not count Free play', async () => {
  const device = await launchAsChild();
  await tap('Games');
  await tap('Free play');
  await playKeys(device, [60, 62]);
  await advanceTime(30_000);
  expect(readStoredSeconds(device)).toBe(0);
});
