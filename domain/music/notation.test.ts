import fc from 'fast-check';
import {parsePiece, parsePitch, type PieceNotation} from './notation';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 200};

function parse(notation: Partial<PieceNotation>) {
  return parsePiece(
    {tempoBpm: 80, beatsPerMeasure: 4, ...notation},
    'lesson 7',
  );
}

describe('parsePitch', () => {
  it.each([
    ['C4', 60, 0],
    ['F#3', 54, 1],
    ['Bb4', 70, -1],
    ['A#4', 70, 1],
    ['A0', 21, 0],
    ['C8', 108, 0],
  ])('reads %s as MIDI %i with alteration %i', (name, midi, alteration) => {
    expect(parsePitch(name)).toEqual({midi, alteration});
  });

  it.each(['', 'H4', 'c4', 'C', 'C##4', 'C44', 'G#0', 'C#8'])(
    'rejects "%s"',
    name => {
      expect(() => parsePitch(name)).toThrow(SyntaxError);
    },
  );
});

describe('parsePiece', () => {
  it('reads a note with the default pickup and key signature', () => {
    expect(parse({right: {notes: 'F#4:4 |', fingers: '3 |'}})).toEqual({
      notes: [
        {
          midi: 66,
          alteration: 1,
          startBeat: 0,
          durationBeats: 4,
          finger: 3,
          hand: 'right',
        },
      ],
      hands: 'right',
      tempoBpm: 80,
      beatsPerMeasure: 4,
      pickupBeats: 0,
      keySignature: 0,
    });
  });

  it('advances over pickups, rests and silent measures', () => {
    const {notes} = parse({
      pickupBeats: 1,
      left: {
        notes: 'G3:1 | r:4 |\n r:1 C3:1.5 D3:0.5 E3:1 |',
        fingers: '1 | - | 543 |',
      },
    });
    expect(notes.map(note => note.startBeat)).toEqual([0, 6, 7.5, 8]);
  });

  it('merges the hands by onset, then by pitch', () => {
    const {notes, hands} = parse({
      right: {notes: 'E4:2 D4:2 |', fingers: '32 |'},
      left: {notes: 'C3+G3:3 B2:1 |', fingers: '515 |'},
    });
    expect(hands).toBe('both');
    expect(notes.map(({midi, finger}) => [midi, finger])).toEqual([
      [48, 5],
      [55, 1],
      [64, 3],
      [62, 2],
      [47, 5],
    ]);
  });

  it.each([
    [
      'C4:4 | H4:4 |',
      '1 | 1 |',
      'lesson 7: right hand, measure 2: token "H4:4": "H4" is not a pitch',
    ],
    ['C4 |', '1 |', 'measure 1: token "C4": expected pitch:beats'],
    ['C4:0.25 |', '1 |', 'measure 1: token "C4:0.25": expected pitch:beats'],
    ['E4+C4:4 |', '31 |', 'token "E4+C4:4": chord pitches must ascend'],
    ['C4:2 D4:1 |', '12 |', 'measure 1: "C4:2 D4:1" has 3 beats, expected 4'],
    ['C4:2 D4:2 |', '1 |', 'measure 1: fingers "1" do not match the 2 notes'],
    ['C4:4 |', '12 |', 'measure 1: fingers "12" do not match'],
    ['C4:4 |', '6 |', 'measure 1: fingers "6" must be digits 1 to 5'],
    ['C4:4 | C4:4 |', '1 |', 'notes has 2 measures, fingers has 1'],
    ['C4:4 | D4:4', '1 |', '"D4:4" must end with |'],
    ['r:4 |', '- |', 'the part has no notes'],
  ])('rejects notes "%s" with fingers "%s"', (notes, fingers, message) => {
    expect(() => parse({right: {notes, fingers}})).toThrow(message);
  });

  it('numbers the pickup as measure 0', () => {
    expect(() =>
      parse({pickupBeats: 1, left: {notes: 'C3:2 |', fingers: '5 |'}}),
    ).toThrow('left hand, measure 0');
  });

  it('rejects a pickup as long as a measure', () => {
    expect(() => parse({pickupBeats: 4})).toThrow('pickupBeats 4');
  });

  it('rejects hands of different lengths', () => {
    expect(() =>
      parse({
        right: {notes: 'C4:4 | C4:4 |', fingers: '1 | 1 |'},
        left: {notes: 'C3:4 |', fingers: '5 |'},
      }),
    ).toThrow('right hand has 2 measures, left hand has 1');
  });

  it('rejects a piece without parts', () => {
    expect(() => parse({})).toThrow('expected a right or a left part');
  });
});

describe('parsePiece properties', () => {
  const keyArbitrary = fc.record({
    pitch: fc.constantFrom(
      {name: 'B2', midi: 47},
      {name: 'C4', midi: 60},
      {name: 'F#4', midi: 66},
      {name: 'Bb4', midi: 70},
    ),
    finger: fc.integer({min: 1, max: 5}),
  });
  const measureArbitrary = fc
    .constantFrom([4], [2, 2], [3, 1], [1.5, 0.5, 2], [0.5, 0.5, 1, 1, 1])
    .chain(rhythm =>
      fc.tuple(
        ...rhythm.map(beats => keyArbitrary.map(key => ({...key, beats}))),
      ),
    );
  const measuresArbitrary = fc.array(measureArbitrary, {
    minLength: 1,
    maxLength: 8,
  });

  type Measure = {pitch: {name: string}; finger: number; beats: number}[];

  function formatPart(measures: Measure[]) {
    return {
      notes: measures
        .map(
          measure =>
            `${measure.map(({pitch, beats}) => `${pitch.name}:${beats}`).join(' ')} |`,
        )
        .join('\n'),
      fingers: measures
        .map(measure => `${measure.map(({finger}) => finger).join('')} |`)
        .join(' '),
    };
  }

  it('returns every written note, each starting where the previous one ends', () => {
    fc.assert(
      fc.property(measuresArbitrary, measures => {
        let endBeat = 0;
        const expectedNotes = measures.flat().map(({pitch, finger, beats}) => {
          endBeat += beats;
          return {
            midi: pitch.midi,
            finger,
            durationBeats: beats,
            startBeat: endBeat - beats,
          };
        });
        expect(parse({right: formatPart(measures)}).notes).toMatchObject(
          expectedNotes,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('names the measure that has a note too many', () => {
    fc.assert(
      fc.property(measuresArbitrary, fc.nat(), (measures, seed) => {
        const brokenIndex = seed % measures.length;
        const brokenMeasures = measures.map((measure, index) =>
          index === brokenIndex ? [...measure, ...measure.slice(-1)] : measure,
        );
        expect(() => parse({right: formatPart(brokenMeasures)})).toThrow(
          `measure ${brokenIndex + 1}:`,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects a stray character anywhere in the notes with a SyntaxError', () => {
    fc.assert(
      fc.property(
        measuresArbitrary,
        fc.nat(),
        fc.constantFrom(...'x:+|9-'),
        (measures, seed, character) => {
          const {notes, fingers} = formatPart(measures);
          const index = seed % (notes.length + 1);
          const brokenNotes =
            notes.slice(0, index) + character + notes.slice(index);
          expect(() => parse({right: {notes: brokenNotes, fingers}})).toThrow(
            SyntaxError,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
