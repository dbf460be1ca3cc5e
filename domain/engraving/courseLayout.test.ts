import {LESSONS, SONGS} from '../../content';
import {selectHand} from '../music/piece';
import {fitScrollingScore} from './fitScore';
import {LABEL_FONT_SIZE, layOutLabels} from './labels';
import {BOTH_HANDS, layOutScore} from './layOutScore';
import {createScrollTrack, getVisibleMeasureRange} from './scrolling';
import {doBoxesOverlap, getShapeBox, translateBox, uniteBoxes} from './shapes';
import {getSmallestStaffCard} from './smallestCard.fixture';
import {listStaffLines} from './staves';

const MINIMUM_STAFF_SPACE_POINTS = 8;
const MINIMUM_FONT_SIZE_POINTS = 9.5;
/** The kinds of shape that join each other by design, within one chord or beam. */
const JOINED_KINDS = ['notehead', 'stem', 'ledgerLine', 'flag', 'beam'];

const PIECES = [
  ...LESSONS.map(lesson => ({name: `lesson ${lesson.id}`, piece: lesson})),
  ...SONGS.flatMap(song => [
    {name: `song ${song.id}`, piece: song},
    {name: `song ${song.id} melody`, piece: selectHand(song, 'right')},
  ]),
];

function createItem(shape, group, x = 0, y = 0) {
  const kind = shape.name ?? shape.kind;
  const isJoined = JOINED_KINDS.some(prefix => kind.startsWith(prefix));
  return {
    kind,
    group: isJoined ? group : undefined,
    box: translateBox(getShapeBox(shape), x, y),
  };
}

/** Returns everything that a measure draws. Items of one `group` may touch. */
function listItems(measure) {
  const chordItems = measure.columns.flatMap(({beat, x, chords}) =>
    chords.flatMap(({chord, staff}) => {
      const group = `${staff.hand} ${chord.beamAnchor ? Math.floor(beat) : beat}`;
      const labels = layOutLabels(
        chord.noteheads.map(head => head.note),
        staff.labelRow,
      );
      return [
        ...[...chord.noteheads, ...chord.shapes].map(shape =>
          createItem(shape, group, x, staff.top),
        ),
        ...labels.map(({headBox, nameBox}) => ({
          kind: 'label',
          box: translateBox(
            uniteBoxes([headBox, nameBox]),
            x,
            staff.labelRow.top,
          ),
        })),
      ];
    }),
  );
  return [
    ...chordItems,
    ...measure.beams.map(beam =>
      createItem(beam, `${beam.staff.hand} ${Math.floor(beam.lastBeat)}`),
    ),
    ...measure.shapes.map(shape => createItem(shape, undefined)),
  ];
}

function listCollisions(items) {
  return items.flatMap((item, index) =>
    items
      .slice(index + 1)
      .filter(
        other =>
          (!item.group || item.group !== other.group) &&
          doBoxesOverlap(item.box, other.box),
      )
      .map(other => `${item.kind} and ${other.kind}`),
  );
}

describe.each([
  ['English', 1],
  ['Vietnamese', 3],
])('every piece on the smallest phone in %s', (_, nameLength) => {
  const scores = PIECES.map(({name, piece}) => {
    const card = getSmallestStaffCard(piece);
    const layout = layOutScore(piece, {
      labelledHands: BOTH_HANDS,
      nameLength,
      showsTimeSignature: true,
    });
    return {name, piece, card, ...fitScrollingScore(layout, card)};
  });
  const listFailingNames = isValid =>
    scores.filter(score => !isValid(score)).map(score => score.name);

  it('draws each note once', () => {
    const countNoteheads = layout =>
      layout.measures
        .flatMap(listItems)
        .filter(item => item.kind.startsWith('notehead')).length;
    expect(
      listFailingNames(
        ({layout, piece}) => countNoteheads(layout) === piece.notes.length,
      ),
    ).toEqual([]);
  });

  it('has no collisions', () => {
    const collisions = scores.flatMap(({name, layout}) =>
      layout.measures.flatMap(measure =>
        listCollisions(listItems(measure)).map(
          kinds => `${name}, beat ${measure.startBeat}: ${kinds}`,
        ),
      ),
    );
    expect(collisions).toEqual([]);
  });

  it('keeps labels off the staff lines', () => {
    const isValid = ({layout}) =>
      listStaffLines(layout.staves, layout.width).every(line =>
        layout.staves.every(
          ({labelRow}) =>
            line.bottom < labelRow.top ||
            line.top > labelRow.top + labelRow.height,
        ),
      );
    expect(listFailingNames(isValid)).toEqual([]);
  });

  it('stays inside its measures and the card', () => {
    const isValid = ({layout, origin, staffSpace, card}) =>
      origin.y >= 0 &&
      origin.y + layout.height * staffSpace <= card.height &&
      layout.measures.every(measure => {
        const {left, top, right, bottom} = uniteBoxes(
          listItems(measure).map(item => item.box),
        );
        return (
          left >= measure.left &&
          right <= measure.right &&
          top >= 0 &&
          bottom <= layout.height + 1e-9
        );
      });
    expect(listFailingNames(isValid)).toEqual([]);
  });

  it('stays large enough to read', () => {
    const isValid = ({staffSpace}) =>
      staffSpace >= MINIMUM_STAFF_SPACE_POINTS &&
      staffSpace * LABEL_FONT_SIZE >= MINIMUM_FONT_SIZE_POINTS;
    expect(listFailingNames(isValid)).toEqual([]);
  });

  it('mounts at most 6 measures, which include the current step', () => {
    const isValid = score => {
      const track = createScrollTrack(score);
      return track.stepColumns.every(column => {
        const {firstIndex, lastIndex} = getVisibleMeasureRange(
          score,
          track,
          column.beat,
        );
        const measures = score.layout.measures.slice(firstIndex, lastIndex + 1);
        return (
          measures.length <= 6 &&
          measures.some(measure => measure.columns.includes(column))
        );
      });
    };
    expect(listFailingNames(isValid)).toEqual([]);
  });
});
