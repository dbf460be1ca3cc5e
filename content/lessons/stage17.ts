import {defineLessons} from './defineLessons';

/** G major with its key signature: the three chords, then the scale. */
export const STAGE_17_LESSONS = defineLessons(17, [
  {
    title: {en: 'The Sharp at the Gate', vi: 'Dấu thăng bên cổng'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `B4:2 B4:2 | B4:2 G4:2 | A4:2 A4:2 | A4:4 |
        B4:2 B4:2 | D5:2 B4:2 | A4:2 A4:2 | G4:4 |`,
      fingers: '33 | 31 | 22 | 2 | 33 | 53 | 22 | 1 |',
    },
    left: {
      notes: `G3+B3+D4:4 | G3+B3+D4:4 | F#3+C4+D4:4 | F#3+C4+D4:4 |
        G3+B3+D4:4 | G3+B3+D4:4 | F#3+C4+D4:4 | G3+B3+D4:4 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Hello, Mountain!', vi: 'Núi ơi, chào núi!'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `G4:1 B4:1 D5:2 | G4:1 B4:1 D5:2 | C5:1 B4:1 A4:1 B4:1 | A4:4 |
        A4:1 B4:1 C5:2 | A4:1 B4:1 C5:2 | B4:1 A4:1 G4:1 A4:1 | G4:4 |`,
      fingers: '135 | 135 | 4323 | 2 | 234 | 234 | 3212 | 1 |',
    },
    left: {
      notes: `G3+B3+D4:4 | G3+B3+D4:4 | F#3+C4+D4:4 | F#3+C4+D4:4 |
        F#3+C4+D4:4 | F#3+C4+D4:4 | G3+B3+D4:4 | G3+B3+D4:4 |`,
      fingers: '531 | 531 | 521 | 521 | 521 | 521 | 531 | 531 |',
    },
  },
  {
    title: {en: 'Where Do Clouds Sleep?', vi: 'Mây ngủ ở đâu?'},
    tempoBpm: 84,
    beatsPerMeasure: 3,
    keySignature: 1,
    right: {
      notes: `B4:2 G4:1 | D5:2 B4:1 | C5:1 B4:1 C5:1 | A4:2 A4:1 |
        B4:2 G4:1 | D5:2 B4:1 | A4:1 B4:0.5 C5:0.5 A4:1 | G4:3 |`,
      fingers: '31 | 53 | 434 | 22 | 31 | 53 | 2342 | 1 |',
    },
    left: {
      notes: `G3+B3+D4:3 | G3+B3+D4:3 | F#3+C4+D4:3 | F#3+C4+D4:3 |
        G3+B3+D4:3 | G3+B3+D4:3 | F#3+C4+D4:3 | G3+B3+D4:3 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Pony on the Path', vi: 'Ngựa con xuống dốc'},
    tempoBpm: 80,
    beatsPerMeasure: 2,
    pickupBeats: 1,
    keySignature: 1,
    right: {
      notes: `D5:0.5 C5:0.5 | B4:1 B4:0.5 B4:0.5 | B4:1 C5:0.5 B4:0.5 |
        A4:1 A4:0.5 A4:0.5 | A4:1 B4:0.5 C5:0.5 |
        D5:1 D5:0.5 D5:0.5 | D5:1 C5:0.5 B4:0.5 |
        A4:1 C5:0.5 A4:0.5 | G4:2 |`,
      fingers: '54 | 333 | 343 | 222 | 234 | 555 | 543 | 242 | 1 |',
    },
    left: {
      notes: `r:1 | G3+B3+D4:2 | G3+B3+D4:2 | F#3+C4+D4:2 | F#3+C4+D4:2 |
        G3+B3+D4:2 | G3+B3+D4:2 | F#3+C4+D4:2 | G3+B3+D4:2 |`,
      fingers: '- | 531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: "Elephant's Bath", vi: 'Voi tắm suối'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `G4:1.5 A4:0.5 B4:1 G4:1 | C5:1 C5:1 C5:2 |
        B4:1.5 C5:0.5 D5:1 B4:1 | A4:1 A4:1 A4:2 |
        G4:1.5 A4:0.5 B4:1 G4:1 | C5:1 C5:0.5 C5:0.5 C5:1 r:1 |
        D5:0.5 C5:0.5 B4:0.5 C5:0.5 A4:1 A4:1 | G4:4 |`,
      fingers: '1231 | 444 | 3453 | 222 | 1231 | 4444 | 543422 | 1 |',
    },
    left: {
      notes: `G3+B3+D4:4 | G3+C4+E4:4 | G3+B3+D4:4 | F#3+C4+D4:4 |
        G3+B3+D4:4 | G3+C4+E4:4 | F#3+C4+D4:4 | G3+B3+D4:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Warm Corn Cakes', vi: 'Bánh ngô nóng hổi'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 E4:1 E4:0.5 F4:0.5 G4:1 | F4:1 C4:1 F4:2 | F4:1 D4:1 D4:0.5 E4:0.5 F4:1 | E4:2 C4:2 |
        G4:1 E4:1 E4:0.5 F4:0.5 G4:1 | F4:1 C4:1 F4:2 | D4:1 D4:0.5 E4:0.5 F4:1 D4:1 | C4:4 |`,
      fingers: '53345 | 414 | 42234 | 31 | 53345 | 414 | 22342 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+F3+A3:4 | B2+F3+G3:4 | C3+E3+G3:4 |
        C3+E3+G3:4 | C3+F3+A3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 521 | 521 | 531 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Path to the Summit', vi: 'Đường lên đỉnh núi'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `G4:1 A4:1 B4:1 C5:1 | D5:2 D5:2 | E5:1 E5:1 F#5:1 F#5:1 | G5:4 |
        G5:1 F#5:1 E5:1 D5:1 | C5:2 C5:2 | B4:1 B4:1 A4:1 A4:1 | G4:4 |`,
      fingers: '1231 | 22 | 3344 | 5 | 5432 | 11 | 3322 | 1 |',
    },
    left: {
      notes: `G3+B3+D4:4 | G3+B3+D4:4 | G3+C4+E4:2 F#3+C4+D4:2 | G3+B3+D4:4 |
        G3+B3+D4:4 | G3+C4+E4:4 | G3+B3+D4:2 F#3+C4+D4:2 | G3+B3+D4:4 |`,
      fingers: '531 | 531 | 521521 | 531 | 531 | 521 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Kite over the Valley', vi: 'Diều bay qua thung lũng'},
    tempoBpm: 88,
    beatsPerMeasure: 3,
    keySignature: 1,
    right: {
      notes: `G5:2 F#5:1 | E5:1.5 F#5:0.5 G5:1 | D5:2 C5:1 | B4:3 |
        A4:1.5 B4:0.5 C5:1 | D5:2 D5:1 | E5:2 F#5:1 | G5:3 |`,
      fingers: '54 | 345 | 21 | 3 | 231 | 22 | 34 | 5 |',
    },
    left: {
      notes: `G3+B3+D4:3 | G3+C4+E4:3 | F#3+C4+D4:3 | G3+B3+D4:3 |
        F#3+C4+D4:3 | G3+B3+D4:3 | G3+C4+E4:2 F#3+C4+D4:1 | G3+B3+D4:3 |`,
      fingers: '531 | 521 | 521 | 531 | 521 | 531 | 521521 | 531 |',
    },
  },
  {
    title: {en: 'Bamboo Pipe Dance', vi: 'Điệu khèn vùng cao'},
    tempoBpm: 84,
    beatsPerMeasure: 2,
    keySignature: 1,
    right: {
      notes: `D5:1 E5:0.5 G5:0.5 | E5:1 D5:1 | E5:0.5 G5:0.5 E5:0.5 D5:0.5 | D5:2 |
        B4:1 A4:0.5 B4:0.5 | G4:1 B4:1 | A4:0.5 B4:0.5 A4:0.5 G4:0.5 | A4:2 |
        E5:1 G5:0.5 E5:0.5 | D5:2 | B4:1 A4:0.5 B4:0.5 | G4:2 |`,
      fingers: `235 | 32 | 3532 | 2 | 323 | 13 | 2321 | 2 |
        353 | 2 | 323 | 1 |`,
    },
    left: {
      notes: `G3+B3+D4:2 | G3+C4+E4:2 | G3+C4+E4:2 | G3+B3+D4:2 |
        G3+B3+D4:2 | G3+B3+D4:2 | F#3+C4+D4:2 | F#3+C4+D4:2 |
        G3+C4+E4:2 | G3+B3+D4:2 | G3+B3+D4:1 F#3+C4+D4:1 | G3+B3+D4:2 |`,
      fingers: `531 | 521 | 521 | 531 | 531 | 531 | 521 | 521 |
        521 | 531 | 531521 | 531 |`,
    },
  },
  {
    title: {en: 'Above the Clouds', vi: 'Trên biển mây'},
    tempoBpm: 96,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `G4:2 B4:1.5 C5:0.5 | D5:2 B4:2 | C5:1.5 B4:0.5 A4:1 G4:1 | A4:4 |
        G4:2 B4:1.5 C5:0.5 | D5:2 B4:2 | A4:1.5 B4:0.5 C5:1 A4:1 | G4:4 |
        E5:2 E5:1.5 F#5:0.5 | G5:2 D5:2 | E5:1.5 D5:0.5 C5:1 E5:1 | D5:4 |
        G4:2 B4:1.5 C5:0.5 | D5:2 B4:2 | C5:1.5 B4:0.5 A4:1 A4:1 | G4:4 |`,
      fingers: `134 | 53 | 4321 | 2 | 134 | 53 | 2342 | 1 |
        334 | 52 | 3213 | 2 | 134 | 53 | 4322 | 1 |`,
    },
    left: {
      notes: `G3+B3+D4:4 | G3+B3+D4:4 | G3+C4+E4:4 | F#3+C4+D4:4 |
        G3+B3+D4:4 | G3+B3+D4:4 | F#3+C4+D4:4 | G3+B3+D4:4 |
        G3+C4+E4:4 | G3+B3+D4:4 | G3+C4+E4:4 | F#3+C4+D4:4 |
        G3+B3+D4:4 | G3+B3+D4:4 | G3+C4+E4:2 F#3+C4+D4:2 | G3+B3+D4:4 |`,
      fingers: `531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |
        521 | 531 | 521 | 521 | 531 | 531 | 521521 | 531 |`,
    },
  },
]);
