import {launchApp, queryControl, tap} from '../../test/appDriver';

jest.useFakeTimers();

it.each([
  [[], 'firstRun'],
  [[{name: 'Mai'}], 'pickProfile'],
])(
  'with the children %j, speaks %s and repeats it',
  async (children, lineId) => {
    const {narration} = await launchApp({children});
    await tap('Hear it again');
    expect(narration.spokenLineIds).toEqual([lineId, lineId]);
  },
);

it('offers the plus with three profiles', async () => {
  await launchApp({children: [{name: 'Mai'}, {name: 'An'}, {name: 'Leo'}]});
  expect(queryControl('Add a child')).toBeOnTheScreen();
});

it("opens each child's own progress", async () => {
  await launchApp({
    children: [{name: 'Mai', passedLessonCount: 30}, {name: 'Leo'}],
  });
  await tap('Mai');
  expect(queryControl('Berry Meadow, complete')).toBeOnTheScreen();
  await tap('Mai, change player');
  await tap('Leo');
  expect(queryControl('Play Berry Meadow')).toBeOnTheScreen();
});
