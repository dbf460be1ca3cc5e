import {screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {NARRATION_LINES} from '../../content/narration';
import {
  advanceTime,
  launchApp,
  launchAsChild,
  playPiece,
  queryControl,
  tap,
} from '../appDriver';
import {launchAtDemo, openLesson} from '../lessonDriver';

jest.useFakeTimers();

describe('a render error', () => {
  /** The gate draws its question from the random source while it renders. */
  async function crashOnGate() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchAsChild({
      children: [{name: 'Mai', passedLessonCount: 2}],
      random() {
        throw new Error('random source failed');
      },
    });
    await tap('Parents');
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows a way on', async () => {
    await crashOnGate();
    expect(queryControl('Try again')).toBeOnTheScreen();
  });

  it('loses no progress', async () => {
    await crashOnGate();
    await tap('Try again');
    await tap('Mai');
    await tap('Play Berry Meadow');
    expect(screen.getByLabelText('6 of 90 stars')).toBeOnTheScreen();
  });
});

describe('missing clips', () => {
  it('show a narration line as a caption', async () => {
    const device = await launchApp({children: [{name: 'Mai'}]});
    device.narration.setMissingClips();
    await tap('Hear it again');
    expect(screen.getByText(NARRATION_LINES.pickProfile.en)).toBeOnTheScreen();
  });

  it('do not keep the demo from starting', async () => {
    const device = await launchAtDemo(2);
    device.narration.setMissingClips();
    await tap('Back');
    await tap(/^Lesson 1:/);
    for (let pageCount = 0; pageCount < 4; pageCount += 1) {
      await tap('Next picture');
    }
    await advanceTime(100);
    expect(device.audioPlayer.playedClipIds.at(-1)).toBe('lesson_1');
  });

  it('do not keep a lesson from being passed', async () => {
    const device = await launchAsChild();
    device.narration.setMissingClips();
    device.audioPlayer.setMissingClips();
    await openLesson(1);
    await playPiece(device, getLesson(1));
    expect(screen.getByRole('img', {name: '3 stars'})).toBeOnTheScreen();
  });
});
