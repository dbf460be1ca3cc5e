import {advanceTime, tap} from '../../test/appDriver';
import {
  expectScore,
  finishRound,
  openGames,
  startGame,
} from '../../test/gameDriver';

jest.useFakeTimers();

async function answerByEar(device, isCorrect) {
  await advanceTime(800);
  const [first, second] = device.pianoSampler.sequences.at(-1);
  await tap(second.midi > first.midi === isCorrect ? 'High' : 'Low');
}

it('is played to its end by ear', async () => {
  const device = await openGames();
  await startGame('High or Low');
  for (let index = 0; index < 4; index += 1) {
    await answerByEar(device, true);
    await advanceTime(850);
  }
  await finishRound();
  expectScore(9);
});

it('says the answer and repeats the notes after a wrong choice', async () => {
  const device = await openGames();
  await startGame('High or Low');
  await answerByEar(device, false);
  await advanceTime(1000);
  const {sequences} = device.pianoSampler;
  expect(device.narration.spokenLineIds.at(-1)).toMatch(/^highLowWent/);
  expect(sequences.at(-1)).toEqual(sequences.at(-2));
});

it('says what to do after 7 s without a choice', async () => {
  const {narration} = await openGames();
  await startGame('High or Low');
  await advanceTime(800);
  await advanceTime(7000);
  expect(narration.spokenLineIds.at(-1)).toBe('highLowQuestion');
});

it('repeats the notes from the hear-again button', async () => {
  const {pianoSampler} = await openGames();
  await startGame('High or Low');
  const sequenceCount = pianoSampler.sequences.length;
  await tap('Hear it again');
  expect(pianoSampler.sequences.slice(sequenceCount)).toEqual([
    pianoSampler.sequences[sequenceCount - 1],
  ]);
});
