import fc from 'fast-check';
import {calculateSum} from '../statistics';
import {collectPractice, IDLE_TIMEOUT_MS, registerInput} from './practiceTimer';

const AFTERNOON = new Date(2027, 0, 11, 16);

it('extends a running timer from its start', () => {
  expect(registerInput(registerInput(null, 0), 20_000)).toEqual({
    startMs: 0,
    deadlineMs: 40_000,
  });
});

it('starts again after an idle gap', () => {
  expect(registerInput(registerInput(null, 0), 20_001).startMs).toBe(20_001);
});

it('stops counting 20 s after the latest input', () => {
  expect(collectPractice(registerInput(null, 0), 90_000, AFTERNOON)).toEqual({
    durations: [{date: '2027-01-11', durationMs: 20_000}],
    timer: null,
  });
});

it('splits at local midnight', () => {
  const {durations} = collectPractice(
    registerInput(null, 0),
    5000,
    new Date(2027, 0, 12, 0, 0, 2),
  );
  expect(durations).toEqual([
    {date: '2027-01-11', durationMs: 3000},
    {date: '2027-01-12', durationMs: 2000},
  ]);
});

it('credits the previous day when practice ended before midnight', () => {
  const {durations} = collectPractice(
    registerInput(null, 0),
    60_000,
    new Date(2027, 0, 12, 0, 0, 10),
  );
  expect(durations).toEqual([{date: '2027-01-11', durationMs: 20_000}]);
});

it('counts the same total whenever it is collected and whatever the wall clock says', () => {
  const collection = fc.record({
    gapMs: fc.nat(15_000),
    wallDate: fc.date({
      min: new Date(2020, 0),
      max: new Date(2040, 0),
      noInvalidDate: true,
    }),
  });
  fc.assert(
    fc.property(fc.array(collection), collections => {
      let timer = registerInput(null, 0);
      let nowMs = 0;
      let totalMs = 0;
      for (const {gapMs, wallDate} of collections) {
        nowMs += gapMs;
        if (timer) {
          const collected = collectPractice(timer, nowMs, wallDate);
          timer = collected.timer;
          totalMs += calculateSum(
            collected.durations.map(part => part.durationMs),
          );
        }
      }
      expect(totalMs).toBe(Math.min(nowMs, IDLE_TIMEOUT_MS));
    }),
    {seed: 1},
  );
});
