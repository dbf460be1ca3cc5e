import {defineLessons} from './defineLessons';

/** Left-hand fifths, like festival drums, under pentatonic tunes. */
export const STAGE_9_LESSONS = defineLessons(9, [
  {
    title: {en: 'The Big Drum', vi: 'Chiếc trống cái'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    left: {
      notes: `C3+G3:2 C3+G3:2 | C3+G3:4 | C3+G3:2 C3+G3:2 | C3+G3:4 |
        C3+G3:1 C3+G3:1 C3+G3:2 | C3+G3:1 C3+G3:1 C3+G3:2 |
        C3+G3:2 C3+G3:2 | C3+G3:4 |`,
      fingers: '5151 | 51 | 5151 | 51 | 515151 | 515151 | 5151 | 51 |',
    },
  },
  {
    title: {en: 'Boom, Boom, Clang!', vi: 'Tùng, tùng, cheng!'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 G4:2 | C4:1 C4:1 G4:2 | G4:1 A4:1 G4:1 F4:1 | G4:4 |
        C4:1 C4:1 G4:2 | G4:1 G4:1 A4:2 | G4:1 F4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '114 | 114 | 4543 | 4 | 114 | 445 | 4322 | 1 |',
    },
    left: {
      notes: `C3+G3:1 C3+G3:1 C3+G3:2 | C3+G3:1 C3+G3:1 C3+G3:2 | C3+G3:4 | C3+G3:4 |
        C3+G3:1 C3+G3:1 C3+G3:2 | C3+G3:1 C3+G3:1 C3+G3:2 | C3+G3:4 | C3+G3:4 |`,
      fingers: '515151 | 515151 | 51 | 51 | 515151 | 515151 | 51 | 51 |',
    },
  },
  {
    title: {en: 'Is the Lion Awake?', vi: 'Lân dậy chưa nhỉ?'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:0.5 G4:0.5 E4:1 D4:1 | C4:1 D4:1 E4:2 | C4:1 C4:1 D4:1 E4:1 | G4:4 |
        E4:1 E4:0.5 G4:0.5 E4:1 D4:1 | C4:1 D4:1 E4:2 | G4:1 E4:0.5 D4:0.5 E4:1 D4:1 | C4:4 |`,
      fingers: '33532 | 123 | 1123 | 5 | 33532 | 123 | 53232 | 1 |',
    },
    left: {
      notes: `C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:2 C3+G3:2 |
        C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 |`,
      fingers: '51 | 51 | 51 | 5151 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    title: {en: 'Ribbon Dance', vi: 'Điệu múa lụa'},
    tempoBpm: 84,
    beatsPerMeasure: 3,
    right: {
      notes: `A4:2 G4:0.5 F4:0.5 | G4:2 D4:1 | C4:1 D4:1 F4:1 | G4:3 |
        A4:2 G4:0.5 F4:0.5 | G4:2 D4:1 | C4:1 D4:0.5 F4:0.5 D4:1 | C4:3 |`,
      fingers: '543 | 42 | 123 | 4 | 543 | 42 | 1232 | 1 |',
    },
    left: {
      notes: `C3+G3:3 | C3+G3:3 | C3+G3:3 | C3+G3:3 |
        C3+G3:3 | C3+G3:3 | C3+G3:3 | C3+G3:3 |`,
      fingers: '51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    title: {en: 'The Lion Leaps', vi: 'Lân nhảy cao'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:0.5 D4:0.5 C4:1 G4:1 | D4:1 D4:0.5 F4:0.5 D4:1 A4:1 |
        A4:1 G4:0.5 F4:0.5 D4:1 F4:1 | G4:4 |
        C4:1 C4:0.5 D4:0.5 C4:1 G4:1 | D4:1 D4:0.5 F4:0.5 D4:1 A4:1 |
        G4:1 F4:0.5 D4:0.5 F4:1 D4:1 | C4:4 |`,
      fingers: '11214 | 22325 | 54323 | 4 | 11214 | 22325 | 43232 | 1 |',
    },
    left: {
      notes: `C3+G3:4 | D3+A3:4 | D3+A3:4 | C3+G3:4 |
        C3+G3:4 | D3+A3:4 | C3+G3:4 | C3+G3:4 |`,
      fingers: '51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    title: {en: 'Paper Fans', vi: 'Quạt giấy'},
    tempoBpm: 80,
    beatsPerMeasure: 2,
    right: {
      notes: `E4:1 E4:0.5 D4:0.5 | C4:1 E4:1 | F4:1 F4:0.5 E4:0.5 | D4:2 |
        E4:1 E4:0.5 D4:0.5 | C4:1 G4:1 | F4:0.5 E4:0.5 D4:1 | C4:2 |`,
      fingers: '332 | 13 | 443 | 2 | 332 | 15 | 432 | 1 |',
    },
    left: {
      notes: 'C3:2 | C3:2 | D3:2 | G3:2 | C3:2 | C3:2 | D3:1 G3:1 | C3:2 |',
      fingers: '5 | 5 | 4 | 1 | 5 | 5 | 41 | 5 |',
    },
  },
  {
    title: {en: 'Dragon Dance', vi: 'Múa rồng'},
    tempoBpm: 84,
    beatsPerMeasure: 2,
    right: {
      notes: `D4:1 D4:0.5 F4:0.5 | A4:1 A4:1 | G4:0.5 A4:0.5 G4:0.5 F4:0.5 | G4:2 |
        D4:1 D4:0.5 F4:0.5 | A4:1 F4:1 | G4:0.5 F4:0.5 D4:0.5 C4:0.5 | D4:2 |
        A4:1 A4:0.5 A4:0.5 | G4:1 G4:0.5 G4:0.5 | F4:0.5 D4:0.5 C4:1 | D4:2 |`,
      fingers: `223 | 55 | 4543 | 4 | 223 | 53 | 4321 | 2 |
        555 | 444 | 321 | 2 |`,
    },
    left: {
      notes: `D3+A3:1 D3+A3:1 | D3+A3:1 D3+A3:1 | C3+G3:1 C3+G3:1 | C3+G3:2 |
        D3+A3:1 D3+A3:1 | D3+A3:1 D3+A3:1 | C3+G3:1 C3+G3:1 | D3+A3:2 |
        D3+A3:1 D3+A3:1 | C3+G3:1 C3+G3:1 | D3+A3:1 C3+G3:1 | D3+A3:2 |`,
      fingers: `5151 | 5151 | 5151 | 51 | 5151 | 5151 | 5151 | 51 |
        5151 | 5151 | 5151 | 51 |`,
    },
  },
  {
    title: {en: 'Fireworks', vi: 'Pháo hoa'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:0.5 D4:0.5 F4:0.5 G4:0.5 A4:1 r:1 | A4:1 r:1 A4:1 r:1 |
        G4:0.5 A4:0.5 G4:0.5 F4:0.5 G4:1 F4:1 | D4:4 |
        C4:0.5 D4:0.5 F4:0.5 G4:0.5 A4:1 r:1 | A4:1 r:1 G4:1 r:1 |
        F4:0.5 G4:0.5 A4:0.5 G4:0.5 F4:1 D4:1 | C4:4 |`,
      fingers: '12345 | 55 | 454343 | 2 | 12345 | 54 | 345432 | 1 |',
    },
    left: {
      notes: `C3+G3:4 | D3+A3:4 | C3+G3:4 | D3+A3:2 D3+A3:2 |
        C3+G3:4 | D3+A3:2 C3+G3:2 | D3+A3:4 | C3+G3:4 |`,
      fingers: '51 | 51 | 51 | 5151 | 51 | 5151 | 51 | 51 |',
    },
  },
  {
    title: {en: 'Lantern Boats', vi: 'Thả đèn hoa đăng'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 A4:0.5 G4:0.5 F4:1 G4:1 | D4:1 F4:1 G4:2 | A4:1 A4:0.5 G4:0.5 F4:1 A4:1 | G4:4 |
        G4:1 A4:0.5 G4:0.5 F4:1 G4:1 | D4:1 F4:1 A4:2 | G4:1 G4:0.5 F4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '45434 | 234 | 55435 | 4 | 45434 | 235 | 44322 | 1 |',
    },
    left: {
      notes: `C3+G3:4 | D3+A3:4 | D3+A3:4 | C3+G3:4 |
        C3+G3:4 | D3+A3:4 | C3+G3:4 | C3+G3:4 |`,
      fingers: '51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    title: {en: 'Full Moon Festival', vi: 'Đêm hội trăng rằm'},
    tempoBpm: 96,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:0.5 D4:0.5 F4:1 G4:1 | A4:2 A4:2 |
        G4:1 G4:0.5 A4:0.5 G4:1 F4:1 | D4:4 |
        C4:1 C4:0.5 D4:0.5 F4:1 G4:1 | A4:2 F4:2 |
        D4:1 D4:0.5 F4:0.5 G4:1 A4:1 | G4:4 |
        A4:1 A4:0.5 A4:0.5 G4:1 G4:0.5 G4:0.5 | F4:1 F4:0.5 G4:0.5 A4:1 F4:1 |
        G4:1 F4:0.5 D4:0.5 C4:1 D4:1 | C4:4 |`,
      fingers: `11234 | 55 | 44543 | 2 | 11234 | 53 | 22345 | 4 |
        555444 | 33453 | 43212 | 1 |`,
    },
    left: {
      notes: `C3+G3:4 | D3+A3:2 D3+A3:2 | C3+G3:4 | D3+A3:2 D3+A3:2 |
        C3+G3:4 | D3+A3:2 D3+A3:2 | D3+A3:4 | C3+G3:2 C3+G3:2 |
        D3+A3:2 C3+G3:2 | D3+A3:4 | C3+G3:4 | C3+G3:4 |`,
      fingers: `51 | 5151 | 51 | 5151 | 51 | 5151 | 51 | 5151 |
        5151 | 51 | 51 | 51 |`,
    },
  },
]);
