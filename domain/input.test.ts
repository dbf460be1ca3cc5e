import {resolveInputKind} from './input';

it.each([
  [
    'a ready selection first',
    'screen',
    'mic',
    ['midi', 'mic', 'screen'],
    'screen',
  ],
  [
    'a connected piano over the preference',
    null,
    'mic',
    ['midi', 'mic', 'screen'],
    'midi',
  ],
  ['the preference without a piano', null, 'mic', ['mic', 'screen'], 'mic'],
  [
    'the preference when the selection is not ready',
    'midi',
    'mic',
    ['mic', 'screen'],
    'mic',
  ],
  [
    'the screen over a microphone that was not chosen',
    null,
    'midi',
    ['mic', 'screen'],
    'screen',
  ],
  ['the screen when nothing is ready', 'mic', 'midi', [], 'screen'],
])('chooses %s', (_, selectedKind, preferredKind, readyKinds, expectedKind) => {
  expect(resolveInputKind({selectedKind, preferredKind, readyKinds})).toBe(
    expectedKind,
  );
});
