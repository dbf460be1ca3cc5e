import {addHours} from 'date-fns/addHours';
import {createFakeClock} from '../test/clock.fake';
import {createPracticeRecorder} from './practiceRecorder';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startPractice(date = new Date(2027, 0, 11, 16)) {
  const clock = createFakeClock(date);
  const savedMsByDate = {};
  const recorder = createPracticeRecorder(clock, duration => {
    savedMsByDate[duration.date] =
      (savedMsByDate[duration.date] ?? 0) + duration.durationMs;
  });
  recorder.registerInput();
  return {clock, recorder, savedMsByDate};
}

it('leaves out an idle gap', () => {
  const {recorder, savedMsByDate} = startPractice();
  jest.advanceTimersByTime(61_000);
  recorder.registerInput();
  jest.advanceTimersByTime(3000);
  recorder.stop();
  expect(savedMsByDate).toEqual({'2027-01-11': 23_000});
});

it('keeps the unsaved time of a timer that expired between two saves', () => {
  const {recorder, savedMsByDate} = startPractice();
  jest.advanceTimersByTime(1000);
  recorder.registerInput();
  jest.advanceTimersByTime(22_000);
  recorder.registerInput();
  expect(savedMsByDate).toEqual({'2027-01-11': 21_000});
});

it('counts nothing and holds no timer after it stops', () => {
  const {recorder, savedMsByDate} = startPractice();
  jest.advanceTimersByTime(2000);
  recorder.stop();
  expect(jest.getTimerCount()).toBe(0);
  jest.advanceTimersByTime(10_000);
  recorder.stop();
  expect(savedMsByDate).toEqual({'2027-01-11': 2000});
});

it('saves every 5 s without being stopped', () => {
  const {savedMsByDate} = startPractice();
  jest.advanceTimersByTime(14_900);
  expect(savedMsByDate).toEqual({'2027-01-11': 10_000});
});

it('splits a session at midnight', () => {
  const {savedMsByDate} = startPractice(new Date(2027, 0, 11, 23, 59, 53));
  jest.advanceTimersByTime(30_000);
  expect(savedMsByDate).toEqual({'2027-01-11': 7000, '2027-01-12': 13_000});
});

it.each([
  [3, {'2027-01-11': 20_000}],
  [-3, {'2027-01-11': 20_000}],
  [12, {'2027-01-11': 10_000, '2027-01-12': 10_000}],
  [-24, {'2027-01-10': 10_000, '2027-01-11': 10_000}],
])(
  'adds no time when the clock or the time zone moves by %i hours',
  (hourCount, expectedMsByDate) => {
    const {clock, savedMsByDate} = startPractice();
    jest.advanceTimersByTime(10_000);
    clock.setDate(addHours(clock.getDate(), hourCount));
    jest.advanceTimersByTime(30_000);
    expect(savedMsByDate).toEqual(expectedMsByDate);
  },
);
