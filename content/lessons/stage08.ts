import {defineLessons} from './defineLessons';

/** Eighth notes in pairs, then two beats in a measure. */
export const STAGE_8_LESSONS = defineLessons(8, [
  {
    title: {en: 'Kitten Steps', vi: 'Bước chân mèo con'},
    tempoBpm: 66,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 C4:0.5 C4:0.5 C4:1 | D4:1 D4:1 D4:0.5 D4:0.5 D4:1 |
        E4:0.5 E4:0.5 E4:0.5 E4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '11111 | 22222 | 333322 | 1 |',
    },
  },
  {
    title: {en: 'Pitter-Patter Paws', vi: 'Chân mèo lon ton'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:0.5 F4:0.5 G4:2 | r:4 | F4:1 E4:0.5 E4:0.5 D4:0.5 D4:0.5 D4:1 | r:4 |
        D4:1 D4:0.5 E4:0.5 C4:2 | r:4 |`,
      fingers: '3345 | - | 433222 | - | 2231 | - |',
    },
    left: {
      notes: `r:4 | E3:1 E3:0.5 F3:0.5 G3:2 | r:4 | F3:1 E3:0.5 E3:0.5 D3:0.5 D3:0.5 D3:1 |
        r:4 | D3:1 D3:0.5 E3:0.5 C3:2 |`,
      fingers: '- | 3321 | - | 233444 | - | 4435 |',
    },
  },
  {
    title: {en: 'Who Wants Sticky Rice?', vi: 'Ai mua xôi nào?'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:0.5 E4:0.5 E4:0.5 F4:0.5 G4:1 G4:1 | F4:1 E4:1 D4:2 |
        D4:0.5 D4:0.5 D4:0.5 E4:0.5 F4:1 F4:1 | E4:2 D4:2 |
        E4:0.5 E4:0.5 E4:0.5 F4:0.5 G4:1 G4:1 | F4:1 E4:1 D4:2 |
        D4:0.5 E4:0.5 F4:0.5 E4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '333455 | 432 | 222344 | 32 | 333455 | 432 | 234322 | 1 |',
    },
    left: {
      notes: 'C3:4 | D3:4 | G3:4 | C3:2 G3:2 | C3:4 | D3:4 | G3:4 | C3:4 |',
      fingers: '5 | 4 | 1 | 51 | 5 | 4 | 1 | 5 |',
    },
  },
  {
    title: {en: 'Rolling Ball of Yarn', vi: 'Cuộn len lăn tròn'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 G4:0.5 F4:0.5 E4:1 E4:1 | F4:1 F4:0.5 E4:0.5 D4:1 D4:1 |
        E4:1 E4:0.5 D4:0.5 C4:1 E4:1 | D4:4 |
        G4:1 G4:0.5 F4:0.5 E4:1 E4:1 | F4:1 F4:0.5 E4:0.5 D4:1 F4:1 |
        E4:0.5 D4:0.5 C4:0.5 E4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '55433 | 44322 | 33213 | 2 | 55433 | 44324 | 321322 | 1 |',
    },
    left: {
      notes: 'C3:4 | D3:4 | C3:4 | G3:4 | C3:4 | D3:4 | C3:2 G3:2 | C3:4 |',
      fingers: '5 | 4 | 5 | 1 | 5 | 4 | 51 | 5 |',
    },
  },
  {
    title: {en: 'Cat and Mouse', vi: 'Mèo đuổi chuột'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:0.5 D4:0.5 E4:0.5 F4:0.5 G4:1 r:1 | G4:1 r:1 E4:1 r:1 |
        F4:0.5 E4:0.5 D4:0.5 E4:0.5 F4:1 r:1 | F4:1 r:1 D4:1 r:1 |
        C4:0.5 D4:0.5 E4:0.5 F4:0.5 G4:1 r:1 | G4:0.5 F4:0.5 E4:0.5 F4:0.5 G4:0.5 F4:0.5 E4:0.5 D4:0.5 |
        E4:1 r:1 D4:1 r:1 | C4:4 |`,
      fingers: '12345 | 53 | 43234 | 42 | 12345 | 54345432 | 32 | 1 |',
    },
    left: {
      notes: `C3:4 | C3:4 | D3:4 | D3:2 G3:2 |
        C3:4 | C3:4 | C3:2 G3:2 | C3:4 |`,
      fingers: '5 | 5 | 4 | 41 | 5 | 5 | 51 | 5 |',
    },
  },
  {
    title: {en: 'Nap on the Roof', vi: 'Ngủ trưa trên mái ngói'},
    tempoBpm: 80,
    beatsPerMeasure: 3,
    right: {
      notes: `F4:2 A4:1 | G4:3 | F4:1 G4:1 F4:1 | D4:3 |
        F4:2 A4:1 | A4:1 G4:1 F4:1 | G4:2 G4:1 | F4:3 |`,
      fingers: '35 | 4 | 343 | 2 | 35 | 543 | 44 | 3 |',
    },
    left: {
      notes: 'F3:3 | C3:3 | D3:3 | G3:3 | F3:3 | D3:3 | C3:3 | F3:3 |',
      fingers: '2 | 5 | 4 | 1 | 2 | 4 | 5 | 2 |',
    },
  },
  {
    title: {en: 'Tap the Little Drum', vi: 'Gõ chiếc trống con'},
    tempoBpm: 76,
    beatsPerMeasure: 2,
    right: {
      notes: `C4:1 C4:0.5 C4:0.5 | E4:1 C4:1 | D4:0.5 D4:0.5 D4:0.5 E4:0.5 | D4:2 |
        C4:1 C4:0.5 C4:0.5 | E4:1 G4:1 | G4:0.5 F4:0.5 E4:0.5 D4:0.5 | C4:2 |`,
      fingers: '111 | 31 | 2223 | 2 | 111 | 35 | 5432 | 1 |',
    },
    left: {
      notes: 'C3:2 | C3:2 | G3:2 | G3:2 | C3:2 | C3:2 | G3:2 | C3:2 |',
      fingers: '5 | 5 | 1 | 1 | 5 | 5 | 1 | 5 |',
    },
  },
  {
    title: {en: 'Busy Night Market', vi: 'Chợ đêm nhộn nhịp'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:0.5 F4:0.5 G4:1 E4:0.5 F4:0.5 G4:1 | F4:1 D4:1 D4:2 |
        D4:0.5 E4:0.5 F4:1 D4:0.5 E4:0.5 D4:1 | E4:1 C4:1 C4:2 |
        E4:0.5 F4:0.5 G4:1 E4:0.5 F4:0.5 G4:1 | F4:1 E4:0.5 D4:0.5 E4:1 C4:1 |
        D4:1 E4:0.5 F4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '345345 | 422 | 234232 | 311 | 345345 | 43231 | 23422 | 1 |',
    },
    left: {
      notes: `C3:4 | D3:2 G3:2 | F3:2 G3:2 | C3:4 |
        C3:4 | D3:2 C3:2 | F3:2 G3:2 | C3:4 |`,
      fingers: '5 | 41 | 21 | 5 | 5 | 45 | 21 | 5 |',
    },
  },
  {
    title: {en: 'Mooncakes', vi: 'Bánh dẻo, bánh nướng'},
    tempoBpm: 80,
    beatsPerMeasure: 2,
    right: {
      notes: `G4:1 G4:0.5 A4:0.5 | G4:1 F4:1 | D4:0.5 F4:0.5 D4:0.5 C4:0.5 | D4:2 |
        F4:1 F4:0.5 G4:0.5 | A4:1 G4:1 | A4:0.5 G4:0.5 F4:0.5 D4:0.5 | C4:2 |
        G4:1 G4:0.5 A4:0.5 | G4:1 D4:1 | F4:0.5 G4:0.5 A4:0.5 G4:0.5 | F4:2 |`,
      fingers: `445 | 43 | 2321 | 2 | 334 | 54 | 5432 | 1 |
        445 | 42 | 3454 | 3 |`,
    },
    left: {
      notes: `C3:2 | C3:2 | D3:2 | G3:2 | D3:2 | F3:2 | F3:2 | C3:2 |
        C3:2 | G3:2 | D3:1 C3:1 | F3:2 |`,
      fingers: '5 | 5 | 4 | 1 | 4 | 2 | 2 | 5 | 5 | 1 | 45 | 2 |',
    },
  },
  {
    title: {en: 'Mi Goes to Market', vi: 'Mèo Mi đi chợ'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 E4:0.5 F4:0.5 G4:1 E4:1 | F4:0.5 F4:0.5 E4:0.5 E4:0.5 D4:2 |
        D4:1 D4:0.5 E4:0.5 F4:1 D4:1 | E4:2 G4:2 |
        A4:1 A4:0.5 G4:0.5 F4:1 A4:1 | G4:2 C4:2 |
        F4:1 F4:0.5 G4:0.5 A4:1 F4:1 | G4:2 D4:2 |
        C4:1 E4:0.5 F4:0.5 G4:1 E4:1 | F4:0.5 F4:0.5 E4:0.5 E4:0.5 D4:2 |
        G4:1 F4:0.5 E4:0.5 D4:1 D4:0.5 E4:0.5 | C4:4 |`,
      fingers: `13453 | 44332 | 22342 | 35 | 55435 | 41 | 33453 | 42 |
        13453 | 44332 | 543223 | 1 |`,
    },
    left: {
      notes: `C3:4 | D3:2 G3:2 | G3:4 | C3:4 | F3:4 | C3:4 | D3:4 | G3:4 |
        C3:4 | D3:2 G3:2 | G3:4 | C3:4 |`,
      fingers: '5 | 41 | 1 | 5 | 2 | 5 | 4 | 1 | 5 | 41 | 1 | 5 |',
    },
  },
]);
