import {createReportHistory} from './reportHistory';

function createSnapshot(timeMs) {
  return {onset: {timeMs}, endTimeMs: timeMs + 64};
}

function createHistory(expectedNotes, reportedNotes) {
  const history = createReportHistory();
  history.setExpectedNotes(expectedNotes);
  reportedNotes.forEach(midi => history.addReport(createSnapshot(0), midi));
  return history;
}

it('closes a strike that completed the step, before the next step is known', () => {
  const history = createHistory([60], [60]);
  expect(history.isOpen(createSnapshot(100))).toBe(false);
  expect(history.canReport(createSnapshot(200), 60)).toBe(true);
});

it('closes a reported strike when new notes become expected', () => {
  const history = createHistory([], [60]);
  history.setExpectedNotes([72]);
  expect(history.canReport(createSnapshot(0), 72)).toBe(false);
});

it('keeps a strike open when the expected notes narrow', () => {
  const history = createHistory([60, 64], [60]);
  history.setExpectedNotes([64]);
  expect(history.canReport(createSnapshot(0), 64)).toBe(true);
  expect(history.listExpectedNotes(createSnapshot(0))).toEqual([64, 60]);
});

it('gives no miss for the late upper key of an octave that was accepted early', () => {
  const history = createHistory([48, 60], [48, 60]);
  history.setExpectedNotes([62]);
  expect(history.canReport(createSnapshot(800), 60)).toBe(false);
  expect(history.canReport(createSnapshot(800), 48)).toBe(true);
  expect(history.canReport(createSnapshot(3000), 60)).toBe(true);
});
