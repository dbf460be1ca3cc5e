import {parsePiece} from '../music/notation';
import {fitStaticScore, getNotePosition} from './fitScore';
import {BOTH_HANDS, layOutScore} from './layOutScore';
import {getShapeBox} from './shapes';

const OPTIONS = {
  labelledHands: BOTH_HANDS,
  nameLength: 1,
  showsTimeSignature: true,
};

function createPart(notes) {
  const fingers = notes
    .split('|')
    .slice(0, -1)
    .map(
      measure =>
        '12345123'.slice(0, measure.match(/[A-G]/g)?.length ?? 0) || '-',
    );
  return {notes, fingers: `${fingers.join(' | ')} |`};
}

function createPiece({right, left, ...fields}) {
  const parts = {
    right: right && createPart(right),
    left: left && createPart(left),
  };
  return parsePiece(
    {tempoBpm: 80, beatsPerMeasure: 4, ...fields, ...parts},
    'test',
  );
}

const layOutNotation = (notation, options = {}) =>
  layOutScore(createPiece(notation), {...OPTIONS, ...options});
const listColumns = layout =>
  layout.measures.flatMap(measure => measure.columns);
const listChords = notation =>
  listColumns(layOutNotation(notation)).flatMap(column =>
    column.chords.map(({chord}) => chord),
  );
const listGlyphs = (shapes, prefix = '') =>
  shapes.filter(shape => shape.name?.startsWith(prefix));
const listNames = (shapes, prefix = '') =>
  listGlyphs(shapes, prefix).map(glyph => glyph.name);
const listAccidentals = notation =>
  listChords(notation).map(chord =>
    listNames(chord.shapes, 'accidental').join(),
  );
const findStem = chord => chord.shapes.find(shape => shape.kind === 'stem');
const getStemDirection = chord =>
  findStem(chord).top < chord.noteheads[0].y ? 'up' : 'down';

describe('clefs and signatures', () => {
  it.each([
    [{right: 'C4:4 |'}, ['gClef'], false],
    [{left: 'C3:4 |'}, ['fClef'], false],
    [{right: 'C4:4 |', left: 'C3:4 |'}, ['gClef', 'fClef'], true],
  ])('chooses the staves for %j', (notation, expectedClefs, hasBrace) => {
    const layout = layOutNotation(notation, {showsTimeSignature: false});
    expect(listNames(layout.headerShapes)).toEqual(expectedClefs);
    expect(layout.braceWidth > 0).toBe(hasBrace);
  });

  it('writes the meter over a 4', () => {
    const {headerShapes} = layOutNotation({
      beatsPerMeasure: 3,
      right: 'C4:3 |',
    });
    expect(listNames(headerShapes, 'timeSig')).toEqual([
      'timeSig3',
      'timeSig4',
    ]);
  });

  it.each([
    [1, 'accidentalSharp', [0, 1]],
    [-1, 'accidentalFlat', [2, 3]],
  ])(
    'puts key signature %i on its line in both clefs',
    (keySignature, name, expectedYs) => {
      const {headerShapes, staves} = layOutNotation({
        keySignature,
        right: 'G4:4 |',
        left: 'G3:4 |',
      });
      const ys = listGlyphs(headerShapes, name).map((glyph, index) =>
        Math.round(glyph.y - staves[index].top),
      );
      expect(ys).toEqual(expectedYs);
    },
  );
});

describe('notes', () => {
  it('writes MIDI 70 in F major on the middle line without an accidental', () => {
    const [chord] = listChords({keySignature: -1, right: 'Bb4:4 |'});
    expect(chord.noteheads).toMatchObject([{y: 2, note: {midi: 70}}]);
    expect(chord.shapes).toEqual([]);
  });

  it('chooses the notehead by duration', () => {
    const chords = listChords({
      right: 'E4:4 | E4:3 E4:1 | E4:2 E4:1.5 E4:0.5 |',
    });
    expect(
      chords.map(chord => chord.noteheads[0].name.replace('notehead', '')),
    ).toEqual(['Whole', 'Half', 'Black', 'Half', 'Black', 'Black']);
  });

  it.each([
    [{right: 'D4:4 |'}, []],
    [{right: 'C4:4 |'}, [5]],
    [{right: 'G3:4 |'}, [5, 6]],
    [{right: 'A5:4 |'}, [-1]],
    [{left: 'C4:4 |'}, [-1]],
  ])('draws the ledger lines of %j', (notation, expectedYs) => {
    const [{shapes}] = listChords(notation);
    expect(shapes.map(line => Math.round(line.top))).toEqual(expectedYs);
  });

  it('points stems up below the middle line and down from it', () => {
    const chords = listChords({right: 'C4:1 A4:1 B4:1 C5:1 |'});
    expect(chords.map(getStemDirection)).toEqual(['up', 'up', 'down', 'down']);
  });

  it('puts the dot of a note on a line in the space above', () => {
    const chords = listChords({beatsPerMeasure: 3, right: 'G4:3 | A4:3 |'});
    expect(
      chords.map(chord => listGlyphs(chord.shapes, 'augmentationDot')[0].y),
    ).toEqual([2.5, 2.5]);
  });

  it('beams eighth notes in pairs that fill a beat', () => {
    const [measure] = layOutNotation({
      right: 'C4:0.5 D4:0.5 E4:0.5 F4:0.5 G4:2 |',
    }).measures;
    expect(measure.beams.map(beam => beam.lastBeat)).toEqual([0.5, 1.5]);
  });

  it('gives both notes of a beam one stem direction', () => {
    const chords = listChords({right: 'G4:0.5 C5:0.5 r:1 r:2 |'});
    expect(chords.map(getStemDirection)).toEqual(['up', 'up']);
  });

  it('flags an eighth note that has no partner in its beat', () => {
    const chords = listChords({right: 'G4:1.5 A4:0.5 G4:0.5 F4:0.5 E4:1 |'});
    expect(chords.map(chord => listNames(chord.shapes, 'flag').length)).toEqual(
      [0, 1, 0, 0, 0],
    );
  });
});

describe('accidentals', () => {
  it('writes an accidental once a measure', () => {
    expect(listAccidentals({right: 'F#4:2 F#4:2 | F#4:4 |'})).toEqual([
      'accidentalSharp',
      '',
      'accidentalSharp',
    ]);
  });

  it('cancels an accidental with a natural', () => {
    expect(listAccidentals({right: 'D#5:1 D5:1 D5:2 |'})).toEqual([
      'accidentalSharp',
      'accidentalNatural',
      '',
    ]);
  });

  it('restores the key signature after a natural', () => {
    expect(
      listAccidentals({keySignature: 1, right: 'F#4:1 F4:1 F#4:2 |'}),
    ).toEqual(['', 'accidentalNatural', 'accidentalSharp']);
  });

  it('does not carry an accidental to another octave', () => {
    expect(listAccidentals({right: 'F#4:2 F#5:2 |'})).toEqual([
      'accidentalSharp',
      'accidentalSharp',
    ]);
  });

  it("stacks a chord's accidentals leftwards from the top", () => {
    const [chord] = listChords({left: 'D#3+F#3:4 |'});
    const [upper, lower] = listGlyphs(chord.shapes, 'accidental').map(
      getShapeBox,
    );
    expect(lower.top).toBeGreaterThan(upper.top);
    expect(lower.right).toBeLessThan(upper.left);
  });
});

describe('chords', () => {
  it.each([
    [{right: 'C4+F4+G4:2 r:2 |'}, [0, 0, 1]],
    [{left: 'B2+F3+G3:2 r:2 |'}, [0, -1, 0]],
    [{left: 'C3+E3+G3:2 r:2 |'}, [0, 0, 0]],
  ])(
    'moves one notehead of a second across the stem in %j',
    (notation, expectedSides) => {
      const [{noteheads}] = listChords(notation);
      expect(noteheads.map(head => Math.sign(head.x - noteheads[0].x))).toEqual(
        expectedSides,
      );
    },
  );
});

describe('rests and measures', () => {
  it.each([
    [{right: 'C4:1 r:1 r:2 |'}, ['restQuarter', 'restHalf']],
    [{right: 'C4:1 r:2 C4:1 |'}, ['restQuarter', 'restQuarter']],
    [{right: 'C4:1.5 r:0.5 C4:2 |'}, ['rest8th']],
    [{beatsPerMeasure: 3, right: 'r:2 C4:1 |'}, ['restQuarter', 'restQuarter']],
    [
      {beatsPerMeasure: 3, right: 'C4:3 | C4:3 |', left: 'r:3 | C3:3 |'},
      ['restWhole'],
    ],
    [
      {pickupBeats: 2, right: 'C4:2 | C4:4 |', left: 'r:2 | C3:4 |'},
      ['restHalf'],
    ],
  ])('fills the first measure of %j with rests', (notation, expectedNames) => {
    expect(listNames(layOutNotation(notation).measures[0].shapes)).toEqual(
      expectedNames,
    );
  });

  it('closes a pickup with a bar line and the piece with a double one', () => {
    const {measures} = layOutNotation({pickupBeats: 1, right: 'C4:1 | C4:4 |'});
    expect(
      measures.map(({endBeat, shapes}) => [endBeat, shapes.length]),
    ).toEqual([
      [1, 1],
      [5, 2],
    ]);
  });
});

describe('spacing', () => {
  it.each([1, 3])(
    'gives longer notes more space with names of %i characters',
    nameLength => {
      const xs = listColumns(
        layOutNotation(
          {right: 'C4:0.5 C4:0.5 C4:1 C4:2 | C4:4 |'},
          {nameLength},
        ),
      ).map(column => column.x);
      expect(xs[1] - xs[0]).toBeLessThan(xs[3] - xs[2]);
      expect(xs[3] - xs[2]).toBeLessThan(xs[4] - xs[3]);
    },
  );

  it('puts the notes that both hands start together in one column', () => {
    const columns = listColumns(
      layOutNotation({right: 'E4:2 D4:2 |', left: 'C3:4 |'}),
    );
    expect(columns.map(column => column.chords.length)).toEqual([2, 1]);
  });
});

describe('a static score', () => {
  const piece = createPiece({right: 'E4:2 G4:2 |'});
  const options = {
    height: 120,
    showsNoteNames: true,
    showsTimeSignature: true,
    nameLength: 3,
  };

  it.each([90, 260, 900])(
    'stays inside a box that is %i points wide',
    width => {
      const {origin, lineLength, staffSpace, layout} = fitStaticScore(piece, {
        ...options,
        width,
      });
      expect(Math.min(origin.x, origin.y)).toBeGreaterThanOrEqual(0);
      expect(origin.x + lineLength * staffSpace).toBeLessThanOrEqual(width);
      expect(origin.y + layout.height * staffSpace).toBeLessThanOrEqual(120);
    },
  );

  it('reports where each note is', () => {
    const score = fitStaticScore(piece, {...options, width: 260});
    const [first, second] = piece.notes.map(note =>
      getNotePosition(score, note),
    );
    expect(first.y - second.y).toBeCloseTo(score.staffSpace);
    expect(second.x).toBeGreaterThan(first.x);
  });

  it('rejects a note of another piece', () => {
    const score = fitStaticScore(piece, {...options, width: 260});
    expect(() => getNotePosition(score, {...piece.notes[0], midi: 61})).toThrow(
      'note 61 at beat 0',
    );
  });

  it('draws an empty staff for a piece without notes', () => {
    const score = fitStaticScore(
      {...piece, notes: []},
      {...options, width: 260},
    );
    expect(score.lineLength).toBeGreaterThan(score.layout.headerWidth);
  });
});
