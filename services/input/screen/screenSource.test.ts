import {createScreenSource} from './screenSource';

it('reports a press and its release to a listener until it unsubscribes', () => {
  const source = createScreenSource({getMonotonicMs: () => 250});
  const listener = {onNoteOn: jest.fn(), onNoteOff: jest.fn()};
  const unsubscribe = source.subscribe(listener);
  source.pressKey(60);
  source.releaseKey(60);
  unsubscribe();
  source.pressKey(62);
  expect(listener.onNoteOn.mock.calls).toEqual([
    [{midi: 60, velocity: 90, source: 'screen', timestampMs: 250}],
  ]);
  expect(listener.onNoteOff.mock.calls).toEqual([[60]]);
});
