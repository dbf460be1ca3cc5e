import {calculateLayout} from './layout';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

it.each([
  ['the smallest phone', 667, 375, 1],
  ['a large phone', 932, 430, 1],
  ['a tablet', 1180, 820, 1.5],
  ['an upright tablet', 840, 1180, 1.2],
  ['a split-screen window', 320, 820, 0.5],
])('scales %s (%dx%d) by %d', (_, width, height, expectedScale) => {
  expect(calculateLayout(width, height, NO_INSETS).scale).toBeCloseTo(
    expectedScale,
  );
});

it('keeps minimum margins without a safe area', () => {
  expect(calculateLayout(667, 375, NO_INSETS).insets).toEqual({
    top: 0,
    right: 12,
    bottom: 8,
    left: 12,
  });
});

it('keeps the content inside an asymmetric safe area', () => {
  const safeArea = {top: 4, right: 0, bottom: 21, left: 47};
  expect(calculateLayout(844, 390, safeArea)).toMatchObject({
    contentWidth: 844 - 47 - 12,
    contentHeight: 390 - 4 - 21,
  });
});

it.each([
  [820, 1180, true],
  [1180, 820, false],
])('gives %dx%d isPortrait %s', (width, height, isPortrait) => {
  expect(calculateLayout(width, height, NO_INSETS).isPortrait).toBe(isPortrait);
});
