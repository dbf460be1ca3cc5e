import {defineLessons} from './defineLessons';

/** F sharp in D position, then B flat in F position. Both are written as accidentals. */
export const STAGE_11_LESSONS = defineLessons(11, [
  {
    title: {en: 'One Black Pebble', vi: 'Viên sỏi đen'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `D4:1 E4:1 F#4:2 | F#4:1 G4:1 F#4:2 | E4:1 E4:1 F#4:1 F#4:1 | E4:4 |
        r:4 | r:4 | r:4 | r:4 |`,
      fingers: '123 | 343 | 2233 | 2 | - | - | - | - |',
    },
    left: {
      notes: `r:4 | r:4 | r:4 | r:4 |
        D3:1 E3:1 F#3:2 | F#3:1 G3:1 F#3:2 | F#3:1 F#3:1 E3:1 E3:1 | D3:4 |`,
      fingers: '- | - | - | - | 543 | 323 | 3344 | 5 |',
    },
  },
  {
    title: {en: 'Duckling, Duckling', vi: 'Vịt con, vịt con'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:1 F#4:1 A4:1 F#4:1 | G4:0.5 G4:0.5 F#4:0.5 F#4:0.5 E4:2 | r:4 | r:4 |
        F#4:1 D4:1 F#4:1 D4:1 | E4:0.5 E4:0.5 F#4:0.5 E4:0.5 D4:2 | r:4 | r:4 |`,
      fingers: '5353 | 44332 | - | - | 3131 | 22321 | - | - |',
    },
    left: {
      notes: `r:4 | r:4 | A3:1 F#3:1 A3:1 F#3:1 | G3:0.5 G3:0.5 F#3:0.5 F#3:0.5 E3:2 |
        r:4 | r:4 | F#3:1 D3:1 F#3:1 D3:1 | E3:0.5 E3:0.5 F#3:0.5 E3:0.5 D3:2 |`,
      fingers: '- | - | 1313 | 22334 | - | - | 3535 | 44345 |',
    },
  },
  {
    title: {en: 'Is It Raining?', vi: 'Trời mưa chưa nhỉ?'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `D4:1 F#4:0.5 G4:0.5 A4:1 A4:1 | G4:1 F#4:1 E4:2 | F#4:1 E4:0.5 D4:0.5 E4:1 F#4:1 | E4:4 |
        D4:1 F#4:0.5 G4:0.5 A4:1 A4:1 | G4:1 F#4:1 E4:2 | F#4:1 A4:0.5 G4:0.5 F#4:1 E4:1 | D4:4 |`,
      fingers: '13455 | 432 | 32123 | 2 | 13455 | 432 | 35432 | 1 |',
    },
    left: {
      notes: `D3+A3:4 | E3:2 A3:2 | D3+A3:4 | A3:4 |
        D3+A3:4 | E3:2 A3:2 | A3:4 | D3+A3:4 |`,
      fingers: '51 | 41 | 51 | 1 | 51 | 41 | 1 | 51 |',
    },
  },
  {
    title: {en: 'The Old Catfish', vi: 'Bác cá trê'},
    tempoBpm: 84,
    beatsPerMeasure: 3,
    left: {
      notes: `A3:1 G3:1 F#3:1 | G3:2 E3:1 | F#3:1 E3:1 D3:1 | E3:3 |
        A3:1 G3:1 F#3:1 | G3:2 A3:1 | F#3:1 G3:0.5 F#3:0.5 E3:1 | D3:3 |`,
      fingers: '123 | 24 | 345 | 4 | 123 | 21 | 3234 | 5 |',
    },
  },
  {
    title: {en: 'Water Strider', vi: 'Nhện nước lướt đi'},
    tempoBpm: 80,
    beatsPerMeasure: 2,
    right: {
      notes: `D4:0.5 E4:0.5 F#4:0.5 G4:0.5 | A4:1 r:1 | A4:0.5 G4:0.5 F#4:0.5 G4:0.5 | E4:1 r:1 |
        E4:0.5 F#4:0.5 G4:0.5 A4:0.5 | G4:1 r:1 | G4:0.5 F#4:0.5 E4:0.5 F#4:0.5 | D4:1 r:1 |
        D4:0.5 E4:0.5 F#4:0.5 G4:0.5 | A4:1 A4:1 | G4:0.5 F#4:0.5 E4:1 | D4:2 |`,
      fingers: `1234 | 5 | 5434 | 2 | 2345 | 4 | 4323 | 1 |
        1234 | 55 | 432 | 1 |`,
    },
    left: {
      notes: `D3:2 | D3:2 | D3:2 | A3:2 | A3:2 | E3:2 | E3:2 | D3:2 |
        D3:2 | F#3:2 | E3:1 A3:1 | D3:2 |`,
      fingers: '5 | 5 | 5 | 1 | 1 | 4 | 4 | 5 | 5 | 3 | 41 | 5 |',
    },
  },
  {
    title: {en: 'Snail on a Stem', vi: 'Ốc bò lên cuống sen'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 A4:2 | B4:1 A4:1 G4:2 | B4:2 C5:2 | D5:1 C5:1 B4:2 |
        C5:2 A4:2 | B4:1 A4:1 G4:2 | A4:1 B4:1 C5:1 A4:1 | G4:4 |`,
      fingers: '12 | 321 | 34 | 543 | 42 | 321 | 2342 | 1 |',
    },
    left: {
      notes: `G3:2 D4:2 | G3+D4:4 | G3:2 A3:2 | G3+D4:4 |
        A3:4 | G3:4 | D4:4 | G3+D4:4 |`,
      fingers: '51 | 51 | 54 | 51 | 4 | 5 | 1 | 51 |',
    },
  },
  {
    title: {en: 'Frog Hops Left', vi: 'Ếch nhảy sang trái'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C5:1 Bb4:1 A4:2 | C5:1 Bb4:1 A4:2 | Bb4:1 Bb4:1 A4:1 A4:1 | G4:4 |
        r:4 | r:4 | r:4 | r:4 |`,
      fingers: '543 | 543 | 4433 | 2 | - | - | - | - |',
    },
    left: {
      notes: `r:4 | r:4 | r:4 | r:4 |
        C4:1 Bb3:1 A3:2 | C4:1 Bb3:1 A3:2 | Bb3:1 A3:1 G3:1 G3:1 | F3:4 |`,
      fingers: '- | - | - | - | 123 | 123 | 2344 | 5 |',
    },
  },
  {
    title: {en: 'Visiting Uncle Toad', vi: 'Sang thăm cậu cóc'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `B4:1 B4:0.5 C5:0.5 D5:1 B4:1 | A4:1 A4:1 A4:2 | C5:1 C5:0.5 B4:0.5 A4:1 C5:1 | B4:2 G4:2 |
        F#4:1 F#4:0.5 G4:0.5 A4:1 F#4:1 | D4:1 E4:1 F#4:2 | B4:1 B4:0.5 C5:0.5 B4:1 A4:1 | G4:4 |`,
      fingers: '33453 | 222 | 44324 | 31 | 33453 | 123 | 33432 | 1 |',
    },
    left: {
      notes: 'G3:4 | F#3:4 | A3:4 | G3:4 | D3:4 | D3:4 | G3:2 D3:2 | G3:4 |',
      fingers: '2 | 3 | 1 | 2 | 5 | 5 | 25 | 2 |',
    },
  },
  {
    title: {en: 'Rowing to the Lotus', vi: 'Chèo thuyền hái sen'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `F4:1 G4:0.5 Bb4:0.5 C5:1 C5:1 | Bb4:1 C5:0.5 Bb4:0.5 G4:2 |
        F4:1 G4:1 Bb4:0.5 G4:0.5 F4:1 | G4:4 |
        F4:1 G4:0.5 Bb4:0.5 C5:1 C5:1 | Bb4:1 C5:0.5 Bb4:0.5 G4:2 |
        C5:1 Bb4:0.5 G4:0.5 F4:1 G4:1 | F4:4 |`,
      fingers: '12455 | 4542 | 12421 | 2 | 12455 | 4542 | 54212 | 1 |',
    },
    left: {
      notes: 'F3:4 | G3:4 | A3:4 | C4:4 | F3:4 | G3:4 | F3:3 C4:1 | F3:4 |',
      fingers: '5 | 4 | 3 | 1 | 5 | 4 | 51 | 5 |',
    },
  },
  {
    title: {en: 'Rainbow over the Pond', vi: 'Cầu vồng bên ao sen'},
    tempoBpm: 96,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `F4:1 | A4:2 G4:0.5 A4:0.5 | C5:2 A4:1 | Bb4:2 A4:0.5 Bb4:0.5 | G4:2 G4:1 |
        Bb4:2 A4:0.5 Bb4:0.5 | C5:2 Bb4:1 | A4:1 G4:1 F4:1 | G4:2 F4:1 |
        A4:2 G4:0.5 A4:0.5 | C5:2 Bb4:1 | A4:2 G4:1 | F4:3 |`,
      fingers: `1 | 323 | 53 | 434 | 22 | 434 | 54 | 321 | 21 |
        323 | 54 | 32 | 1 |`,
    },
    left: {
      notes: `r:1 | F3:3 | F3:3 | G3:3 | C4:3 | G3:3 | A3:3 | F3:3 | C4:3 |
        F3:3 | A3:3 | C4:3 | F3:3 |`,
      fingers: '- | 5 | 5 | 4 | 1 | 4 | 3 | 5 | 1 | 5 | 3 | 1 | 5 |',
    },
  },
]);
