import {screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../dev/billing.fake';
import {
  applyEvent,
  launchAsChild,
  queryControl,
  tap,
} from '../../test/appDriver';
import {openLessonDemo} from '../../test/lessonDriver';

jest.useFakeTimers();

async function openCurrentLand(passedLessonCount) {
  const device = await launchAsChild({
    children: [{name: 'Mai', passedLessonCount}],
    billing: createFakeBilling('yearly'),
  });
  await tap(/^Play /);
  return device;
}

it('opens the passed lessons and the next one, and locks the rest', async () => {
  await openCurrentLand(4);
  expect(screen.getAllByRole('button', {name: /^Lesson \d+:/})).toHaveLength(
    30,
  );
  expect(
    screen.getAllByRole('button', {name: /^Lesson .*, locked/}),
  ).toHaveLength(25);
});

it("shows each lesson's stars and the land's total", async () => {
  await openCurrentLand(3);
  expect(queryControl(/^Lesson 3: .*, 2 stars$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('8 of 90 stars')).toBeOnTheScreen();
});

it('marks only the stickers that are still to earn', async () => {
  await openCurrentLand(4);
  expect(screen.getAllByRole('button', {name: /with a sticker/})).toHaveLength(
    6,
  );
});

it("has the land's character greet a newcomer", async () => {
  const {narration} = await openCurrentLand(30);
  expect(narration.spokenLineIds.at(-1)).toBe('welcomeRe');
});

it.each([/^Lesson 2:/, /^Stage 2 pictures/])(
  'explains that %s is locked and stays on the list',
  async label => {
    const {narration} = await openCurrentLand(0);
    await tap(label);
    expect(narration.spokenLineIds.at(-1)).toBe('lessonLocked');
    expect(queryControl(label)).toBeOnTheScreen();
  },
);

it('opens the next lesson', async () => {
  await openCurrentLand(1);
  await openLessonDemo(2);
  expect(queryControl('My turn')).toBeOnTheScreen();
});

it('asks for a grown-up when the plan lapses while the list is open', async () => {
  const {billing} = await openCurrentLand(35);
  await applyEvent(() => billing.setOwnedProduct('none'));
  await tap(/^Lesson 31:/);
  expect(
    screen.getByRole('heading', {name: 'Ask a grown-up'}),
  ).toBeOnTheScreen();
});
