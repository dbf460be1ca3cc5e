import {screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {
  advanceTime,
  launchAsChild,
  openParentArea,
  playKeys,
  restartApp,
  tap,
} from '../appDriver';
import {openLesson} from '../lessonDriver';
import type {TestDevice} from '../testDevice';

jest.useFakeTimers();

const MONDAY = new Date(2027, 0, 11, 16);
const WRONG_KEY = 64;

/** Plays a lesson, with `durationSeconds` from its first note to its last, and restarts on the map. */
async function playSession(
  device: TestDevice,
  lessonId: number,
  durationSeconds: number,
) {
  const [firstKey, ...laterKeys] = getLesson(lessonId).notes.map(
    note => note.midi,
  );
  await playKeys(device, [firstKey]);
  for (const key of laterKeys) {
    await advanceTime((durationSeconds * 1000) / laterKeys.length);
    await playKeys(device, [key]);
  }
  await advanceTime(2000);
  await advanceTime(1000);
  await restartApp(device);
  await tap('Mai');
}

async function openReport() {
  await openParentArea();
  await tap('Weekly report');
}

it('acceptance check 12: after 2 sessions on Monday, Monday shows the summed minutes', async () => {
  const device = await launchAsChild({date: MONDAY});
  // Rounded separately, the sessions would give 1 + 0 minutes.
  await openLesson(1);
  await playSession(device, 1, 85);
  await openLesson(2);
  await playSession(device, 2, 45);

  await openReport();

  expect(screen.getByLabelText('Monday: 2 minutes')).toBeOnTheScreen();
  expect(screen.getByText('2 lessons')).toBeOnTheScreen();
});

it('reports the note that was expected at a wrong press', async () => {
  const device = await launchAsChild({date: MONDAY});
  await openLesson(1);
  await playKeys(device, [WRONG_KEY, WRONG_KEY]);
  await playSession(device, 1, 5);

  await openReport();

  expect(screen.getByLabelText('C, Do the Bear, 2 times')).toBeOnTheScreen();
});
