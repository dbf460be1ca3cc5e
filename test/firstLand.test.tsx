import {screen} from '@testing-library/react-native';
import {LESSONS} from '../content';
import {launchAsChild, playPiece, restartApp, tap} from './appDriver';
import {openLessonDemo, startPlaying, tapThroughTheory} from './lessonDriver';

jest.useFakeTimers();

const LAND_TIMEOUT_MS = 400_000;

it(
  'keeps all 90 stars of Berry Meadow, played with only the primary buttons, after a restart',
  async () => {
    const device = await launchAsChild({
      children: [{name: 'Mai', dailyGoalMinutes: 60}],
    });
    await openLessonDemo(1);
    for (const lesson of LESSONS.slice(0, 30)) {
      await tapThroughTheory();
      await startPlaying();
      await playPiece(device, lesson);
      await tap('Next');
    }

    await restartApp(device);
    await tap('Mai');
    await tap('Berry Meadow, complete');
    expect(screen.getByLabelText('90 of 90 stars')).toBeOnTheScreen();
  },
  LAND_TIMEOUT_MS,
);
