import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getLesson} from '../../content';
import {getLessonIntroPages, getTheoryPages} from '../../content/theory';
import {
  advanceTime,
  applyEvent,
  launchAsChild,
  queryControl,
  tap,
} from '../../test/appDriver';
import {
  getLessonLabel,
  launchAtDemo,
  listLitKeys,
  openSongDemo,
  tapThroughTheory,
} from '../../test/lessonDriver';

jest.useFakeTimers();

const [FIRST_PAGE, SECOND_PAGE] = getTheoryPages(1);
const NARRATION_MS = 1000;

async function openIntro(lessonId) {
  const device = await launchAsChild({
    children: [{name: 'Mai', passedLessonCount: lessonId - 1}],
  });
  await tap('Play Berry Meadow');
  await tap(getLessonLabel(lessonId));
  return device;
}

const queryPage = page => screen.queryByRole('heading', {name: page.title.en});

describe('theory', () => {
  it('narrates the first page of a stage', async () => {
    const device = await openIntro(1);
    expect(device.narration.spokenLineIds.at(-1)).toBe(FIRST_PAGE.audioKey);
  });

  it('turns forward and back with the arrow buttons', async () => {
    await openIntro(1);
    await tap('Next picture');
    expect(queryPage(SECOND_PAGE)).toBeOnTheScreen();
    await tap('Previous picture');
    expect(queryPage(FIRST_PAGE)).toBeOnTheScreen();
  });

  it('turns forward on a leftward swipe', async () => {
    await openIntro(1);
    await applyEvent(() =>
      fireGestureHandler(getByGestureTestId('swipe'), [
        {translationX: 0},
        {translationX: -120},
      ]),
    );
    expect(queryPage(SECOND_PAGE)).toBeOnTheScreen();
  });

  it('explains an idea that starts mid-stage in its own lesson', async () => {
    await openIntro(7);
    expect(queryPage(getLessonIntroPages(7)[0])).toBeOnTheScreen();
  });

  it('is left out of a lesson with no new idea', async () => {
    await openIntro(3);
    expect(queryControl('My turn')).toBeOnTheScreen();
  });

  it('reopens from the stage picture and returns to the stage list', async () => {
    await launchAsChild();
    await tap('Play Berry Meadow');
    await tap(/^Stage 1 pictures/);
    expect(queryPage(FIRST_PAGE)).toBeOnTheScreen();
    await tapThroughTheory();
    expect(queryControl(getLessonLabel(1))).toBeOnTheScreen();
  });
});

describe('demo', () => {
  it('plays the lesson’s clip after the spoken introduction', async () => {
    const device = await launchAtDemo(13);
    await advanceTime(NARRATION_MS);
    expect(device.audioPlayer.playedClipIds).toEqual(['lesson_13']);
  });

  it('shows the finger of each note as it sounds', async () => {
    await launchAtDemo(13);
    await tap('Listen');
    await advanceTime(1500);
    const [visibleMarks] = screen
      .getAllByTestId('target-marks', {includeHiddenElements: true})
      .filter(marks => StyleSheet.flatten(marks.props.style).opacity !== 0);
    expect(visibleMarks).toHaveTextContent('E3');
  });

  it('invites the child to play when it ends', async () => {
    const device = await launchAtDemo(1);
    await advanceTime(10_000);
    expect(device.narration.spokenLineIds.at(-1)).toBe('yourTurn');
  });

  it('replays more slowly on the sampler', async () => {
    const device = await launchAtDemo(13);
    await tap('Listen slowly');
    expect(device.pianoSampler.sequences[0][1].startMs).toBeGreaterThan(
      60_000 / getLesson(13).tempoBpm,
    );
  });

  it('plays on the sampler when the clip is missing', async () => {
    const device = await launchAtDemo(13);
    device.audioPlayer.setMissingClips();
    await tap('Listen');
    expect(device.pianoSampler.sequences[0]).toHaveLength(
      getLesson(13).notes.length,
    );
  });

  it('stops when the child goes back', async () => {
    const device = await launchAtDemo(13);
    await tap('Listen slowly');
    await tap('Back');
    expect(device.pianoSampler.getActivePlaybackCount()).toBe(0);
  });
});

describe('song', () => {
  async function openFirstSong() {
    const device = await launchAsChild();
    await tap('Songs');
    await openSongDemo(1);
    return device;
  }

  it('plays the melody alone by default', async () => {
    await openFirstSong();
    await tap('My turn');
    expect(listLitKeys()).toEqual(['E 4']);
  });

  it('adds the left hand on request', async () => {
    await openFirstSong();
    await tap('With the left hand');
    await tap('My turn');
    expect(listLitKeys()).toEqual(['C 3', 'E 4']);
  });

  it('plays the clip of the chosen arrangement', async () => {
    const device = await openFirstSong();
    await tap('With the left hand');
    await tap('Listen');
    expect(device.audioPlayer.playedClipIds.at(-1)).toBe('song_1_both');
  });
});
