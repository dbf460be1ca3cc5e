import {screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {
  launchAsChild,
  playKeys,
  playPiece,
  pressBack,
  queryControl,
  tap,
  waitForResult,
} from '../appDriver';
import {openLesson} from '../lessonDriver';

jest.useFakeTimers();

describe('acceptance check 3: passing a lesson', () => {
  async function playFirstLesson() {
    await launchAsChild();
    await openLesson(1);
    for (let pressCount = 0; pressCount < 6; pressCount += 1) {
      await tap('C 4');
    }
    await waitForResult();
  }

  it('gives 3 stars for lesson 1 on the screen with no wrong key', async () => {
    await playFirstLesson();
    expect(screen.getByRole('img', {name: '3 stars'})).toBeOnTheScreen();
  });

  it('unlocks lesson 2', async () => {
    await playFirstLesson();
    await pressBack();
    expect(queryControl('Lesson 2: Who Is There?')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: failing a lesson', () => {
  async function playSecondLessonWithFiveMisses() {
    const device = await launchAsChild({
      children: [{name: 'Mai', passedLessonCount: 1}],
    });
    await openLesson(2);
    await playKeys(device, [71, 71, 71, 71, 71]);
    await playPiece(device, getLesson(2));
  }

  it('shows 50% and no star for 5 wrong and 5 correct keys', async () => {
    await playSecondLessonWithFiveMisses();
    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: '0 stars'})).toBeOnTheScreen();
  });

  it('keeps lesson 3 locked', async () => {
    await playSecondLessonWithFiveMisses();
    await pressBack();
    expect(queryControl(/^Lesson 3: .*, locked$/)).toBeOnTheScreen();
  });
});
