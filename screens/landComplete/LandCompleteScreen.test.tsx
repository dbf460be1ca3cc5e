import {screen} from '@testing-library/react-native';
import {getLesson} from '../../content';
import {createFakeBilling} from '../../dev/billing.fake';
import {LESSONS_PER_LAND} from '../../domain/course';
import {
  advanceTime,
  applyEvent,
  launchAsChild,
  playPiece,
  pressBack,
  queryControl,
  tap,
} from '../../test/appDriver';
import {FAKE_CLIP_DURATION_MS} from '../../test/audio.fake';
import {openLesson} from '../../test/lessonDriver';

jest.useFakeTimers();

async function finishLand(landId, ownedProduct = 'none') {
  const lesson = getLesson(landId * LESSONS_PER_LAND);
  const device = await launchAsChild({
    children: [{name: 'Mai', passedLessonCount: lesson.id - 1}],
    billing: createFakeBilling(ownedProduct),
  });
  await openLesson(lesson.id);
  await playPiece(device, lesson);
  await tap('Next');
  return device;
}

describe('after land 1 without a plan', () => {
  it('celebrates, congratulates and points to the songs', async () => {
    const {audioPlayer, narration} = await finishLand(1);
    await advanceTime(FAKE_CLIP_DURATION_MS);
    expect(audioPlayer.playedClipIds.at(-1)).toBe('effect_celebration');
    expect(narration.spokenLineIds.slice(-2)).toEqual([
      'landCompleteCheer',
      'landCompleteSongs',
    ]);
  });

  it("shows the land's stars and stickers", async () => {
    await finishLand(1);
    expect(screen.getByText('Berry Meadow is complete')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^\d+ of 90 stars$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('8 of 8 stickers')).toBeOnTheScreen();
  });

  it('offers only free activities', async () => {
    await finishLand(1);
    const labels = screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel);
    expect(labels).toEqual(['Hear it again', 'Map', 'Games', 'Songs']);
  });

  it.each(['Songs', 'Games'])(
    'opens %s, from where back leads to the map',
    async label => {
      await finishLand(1);
      await tap(label);
      expect(screen.getByRole('heading', {name: label})).toBeOnTheScreen();
      await tap('Back');
      expect(queryControl('Berry Meadow, complete')).toBeOnTheScreen();
    },
  );

  it("leads to the map on Android's back button", async () => {
    await finishLand(1);
    await pressBack();
    expect(queryControl('Berry Meadow, complete')).toBeOnTheScreen();
  });
});

describe('after land 1 with a plan', () => {
  it('opens the next land, from where back leads to the map', async () => {
    await finishLand(1, 'yearly');
    await tap('Play Maple Woods');
    expect(queryControl(/^Lesson 31:/)).toBeOnTheScreen();
    await tap('Back');
    expect(queryControl('Berry Meadow, complete')).toBeOnTheScreen();
  });

  it('offers the songs in place of the next land after a lapse', async () => {
    const {billing} = await finishLand(1, 'yearly');
    await applyEvent(() => billing.setOwnedProduct('none'));
    expect(queryControl('Play Maple Woods')).toBeNull();
    expect(queryControl('Songs')).toBeOnTheScreen();
  });
});

it('ends the course with the trophy and the totals of all lands', async () => {
  await finishLand(7, 'lifetime');
  expect(
    screen.getByTestId('props/trophy', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('56 of 56 stickers')).toBeOnTheScreen();
});
