import {createTimestampMapper} from './timestampMapper';

/** Returns the mapped time of each `[sourceTimestampMs, deliveryMs]` pair. */
function mapEvents(...events) {
  let nowMs = 0;
  const mapTimestamp = createTimestampMapper({getMonotonicMs: () => nowMs});
  return events.map(([sourceTimestampMs, deliveryMs]) => {
    nowMs = deliveryMs;
    return mapTimestamp(sourceTimestampMs);
  });
}

it('keeps the spacing of events that are delivered together', () => {
  expect(mapEvents([9000, 0], [9100, 500], [9250, 500])).toEqual([0, 102, 255]);
});

it('never maps an event to the future', () => {
  expect(mapEvents([9000, 300], [9150, 300])).toEqual([300, 300]);
});

it('starts over after the source clock was suspended', () => {
  expect(mapEvents([9000, 0], [9100, 60_000])).toEqual([0, 60_000]);
});
