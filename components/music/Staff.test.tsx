import {act, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {getAnimatedStyle, makeMutable} from 'react-native-reanimated';
import {createI18n} from '../../config/i18n/createI18n';
import {parsePiece} from '../../domain/music/notation';
import {HandDiagram} from './HandDiagram';
import {Staff} from './Staff';
import {StaticStaff} from './StaticStaff';

const INCLUDE_HIDDEN = {includeHiddenElements: true};
const METER = {tempoBpm: 80, beatsPerMeasure: 4} as const;
const PIECE = parsePiece(
  {
    ...METER,
    right: {notes: 'C4:1 D4:1 E4:2 |', fingers: '123 |'},
    left: {notes: 'G3:4 |', fingers: '1 |'},
  },
  'test',
);
const LONG_PIECE = parsePiece(
  {
    ...METER,
    right: {
      notes: `C4:4 | ${'D4:4 | '.repeat(30)}E4:4 |`,
      fingers: '1 | '.repeat(32),
    },
  },
  'test',
);

function renderTranslated(element, i18n = createI18n('en')) {
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);
}

function renderStaff(props = {}, i18n = createI18n('en')) {
  renderTranslated(
    <Staff
      piece={PIECE}
      width={427}
      height={202}
      playheadBeat={makeMutable(0)}
      currentBeat={0}
      {...props}
    />,
    i18n,
  );
}

const listNames = () =>
  screen.queryAllByText(/./).map(text => text.props.children);
const listTestIds = pattern =>
  screen
    .queryAllByTestId(pattern, INCLUDE_HIDDEN)
    .map(element => element.props.testID);

it("labels each note with its name in the user's language and its character", () => {
  renderStaff({}, createI18n('vi'));
  expect(listNames()).toEqual(['Đô', 'Sol', 'Rê', 'Mi']);
  expect(listTestIds(/-head$/)).toEqual(
    ['do', 'sol', 're', 'mi'].map(key => `characters/${key}-head`),
  );
});

it('replaces the labels of played notes with stars', () => {
  renderStaff({currentBeat: 1});
  expect(listNames()).toEqual(['D', 'E']);
  expect(listTestIds(/^step-mark/)).toEqual([
    'step-mark-onTime',
    'step-mark-onTime',
  ]);
});

it('shows a timing mark in place of the star', () => {
  renderStaff({
    currentBeat: 2,
    mutedHand: 'left',
    stepMarks: new Map([[1, 'late']]),
  });
  expect(listTestIds(/^step-mark/)).toEqual([
    'step-mark-onTime',
    'step-mark-late',
  ]);
});

it('hides names and characters in reading mode', () => {
  renderStaff({showsNoteNames: false});
  expect([...listNames(), ...listTestIds(/-head$/)]).toEqual([]);
});

it("drops the muted hand's labels", () => {
  renderStaff({mutedHand: 'left'});
  expect(listNames()).toEqual(['C', 'D', 'E']);
});

it('mounts only the measures near the current step', () => {
  renderStaff({piece: LONG_PIECE, currentBeat: 60});
  expect(new Set(listNames())).toEqual(new Set(['D']));
  expect(listNames().length).toBeLessThan(8);
});

it('slides the notes left as the playhead goes from the count-in into the piece', () => {
  jest.useFakeTimers();
  const playheadBeat = makeMutable(0);
  renderStaff({playheadBeat});
  const offsets = [-2, 0, 0.5, 2].map(beat => {
    act(() => {
      playheadBeat.set(beat);
      jest.advanceTimersByTime(50);
    });
    return getAnimatedStyle(screen.getByTestId('staff-notes')).transform[0]
      .translateX;
  });
  jest.useRealTimers();
  expect(offsets).toEqual(
    [...new Set(offsets)].sort((first, second) => second - first),
  );
});

it('draws every measure of a static staff', () => {
  renderTranslated(<StaticStaff piece={LONG_PIECE} width={600} height={120} />);
  expect(listNames()).toHaveLength(32);
});

it("names the hand diagram's lit fingers for screen readers", () => {
  const fingers = [
    {finger: 5, characterKey: 'do'},
    {finger: 1, characterKey: 'sol'},
  ] as const;
  renderTranslated(<HandDiagram hand="left" size={96} fingers={fingers} />);
  expect(screen.getByRole('img', {name: 'Left hand, 5, 1'})).toBeOnTheScreen();
});
