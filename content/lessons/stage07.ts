import {defineLessons} from './defineLessons';

/** The left hand holds one bass note a measure under the tune, then two. */
export const STAGE_7_LESSONS = defineLessons(7, [
  {
    title: {en: 'Hold the Lantern', vi: 'Cầm chiếc đèn lồng'},
    tempoBpm: 66,
    beatsPerMeasure: 4,
    right: {
      notes: 'C4:1 D4:1 C4:2 | D4:1 E4:1 D4:2 | G4:2 D4:2 | C4:4 |',
      fingers: '121 | 232 | 52 | 1 |',
    },
    left: {
      notes: 'C3:4 | G3:4 | G3:4 | C3:4 |',
      fingers: '5 | 1 | 1 | 5 |',
    },
  },
  {
    title: {en: 'Two Little Lanterns', vi: 'Hai chiếc đèn xinh'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 E4:1 E4:1 | D4:2 D4:2 | C4:1 D4:1 E4:1 E4:1 | D4:2 D4:2 |
        G4:1 F4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '1233 | 22 | 1233 | 22 | 5432 | 1 |',
    },
    left: {
      notes: 'C3:4 | G3:4 | C3:4 | G3:4 | G3:4 | C3:4 |',
      fingers: '5 | 1 | 5 | 1 | 1 | 5 |',
    },
  },
  {
    title: {en: "What's at the Market?", vi: 'Chợ có gì thế?'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 G4:1 E4:1 C4:1 | D4:1 D4:1 D4:2 | E4:1 F4:1 G4:1 E4:1 | D4:4 |
        E4:1 G4:1 E4:1 C4:1 | D4:1 D4:1 D4:2 | D4:1 F4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '3531 | 222 | 3453 | 2 | 3531 | 222 | 2432 | 1 |',
    },
    left: {
      notes: 'C3:4 | G3:4 | C3:4 | G3:4 | C3:4 | G3:4 | G3:4 | C3:4 |',
      fingers: '5 | 1 | 5 | 1 | 5 | 1 | 1 | 5 |',
    },
  },
  {
    title: {en: 'Over the Little Bridge', vi: 'Qua chiếc cầu nhỏ'},
    tempoBpm: 76,
    beatsPerMeasure: 3,
    right: {
      notes: `D4:1 E4:1 F4:1 | E4:3 | G4:1 F4:1 E4:1 | D4:3 |
        D4:1 E4:1 F4:1 | E4:2 G4:1 | G4:1 F4:1 D4:1 | C4:3 |`,
      fingers: '234 | 3 | 543 | 2 | 234 | 35 | 542 | 1 |',
    },
    left: {
      notes: 'G3:3 | C3:3 | C3:3 | G3:3 | G3:3 | C3:3 | G3:3 | C3:3 |',
      fingers: '1 | 5 | 5 | 1 | 1 | 5 | 1 | 5 |',
    },
  },
  {
    title: {en: 'Lighting the Lanterns', vi: 'Thắp đèn lên'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 D4:1 E4:2 | F4:1 E4:1 F4:2 | G4:1 F4:1 G4:2 | G4:4 |
        D4:1 E4:1 F4:2 | E4:1 D4:1 C4:2 | D4:1 E4:1 D4:2 | C4:4 |`,
      fingers: '323 | 434 | 545 | 5 | 234 | 321 | 232 | 1 |',
    },
    left: {
      notes: 'C3:4 | D3:4 | C3:4 | G3:4 | F3:4 | C3:4 | G3:4 | C3:4 |',
      fingers: '5 | 4 | 5 | 1 | 2 | 5 | 1 | 5 |',
    },
  },
  {
    title: {en: "Mi's Morning Stretch", vi: 'Mèo Mi vươn vai'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 F4:1 G4:1 | A4:2 G4:2 | r:4 | r:4 |
        C4:1 D4:1 F4:1 G4:1 | A4:2 A4:2 | G4:1 F4:1 D4:1 D4:1 | F4:4 |`,
      fingers: '1234 | 54 | - | - | 1234 | 55 | 4322 | 3 |',
    },
    left: {
      notes: 'r:4 | r:4 | C3:1 D3:1 F3:1 F3:1 | G3:4 | r:4 | r:4 | r:4 | r:4 |',
      fingers: '- | - | 5422 | 1 | - | - | - | - |',
    },
  },
  {
    title: {en: 'Walking Down the Lane', vi: 'Dạo quanh phố nhỏ'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:2 D4:2 | E4:1 F4:1 G4:2 | F4:2 E4:2 | D4:4 |
        E4:2 D4:2 | E4:1 F4:1 G4:2 | F4:2 D4:2 | C4:4 |`,
      fingers: '32 | 345 | 43 | 2 | 32 | 345 | 42 | 1 |',
    },
    left: {
      notes: `C3:2 G3:2 | C3:4 | D3:2 C3:2 | G3:4 |
        C3:2 G3:2 | C3:4 | D3:2 G3:2 | C3:4 |`,
      fingers: '51 | 5 | 45 | 1 | 51 | 5 | 41 | 5 |',
    },
  },
  {
    title: {en: 'Star Lantern', vi: 'Đèn ông sao'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:1 A4:1 G4:2 | F4:1 G4:1 A4:2 | F4:1 F4:1 D4:1 F4:1 | G4:4 |
        A4:1 A4:1 G4:2 | F4:1 G4:1 A4:1 F4:1 | D4:2 G4:2 | F4:4 |`,
      fingers: '554 | 345 | 3323 | 4 | 554 | 3453 | 24 | 3 |',
    },
    left: {
      notes: `F3:2 C3:2 | F3:4 | D3:4 | C3:4 |
        F3:2 C3:2 | D3:4 | G3:2 C3:2 | F3:4 |`,
      fingers: '25 | 2 | 4 | 5 | 25 | 4 | 15 | 2 |',
    },
  },
  {
    title: {en: 'The Old Tea House', vi: 'Quán trà xưa'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `D4:2 F4:1 G4:1 | A4:2 G4:2 | F4:1 G4:1 F4:1 D4:1 | C4:4 |
        D4:2 F4:1 G4:1 | A4:2 F4:2 | G4:1 A4:1 G4:1 F4:1 | D4:4 |`,
      fingers: '234 | 54 | 3432 | 1 | 234 | 53 | 4543 | 2 |',
    },
    left: {
      notes: 'D3:4 | F3:2 C3:2 | D3:4 | F3:4 | D3:4 | F3:4 | C3:4 | D3:4 |',
      fingers: '4 | 25 | 4 | 2 | 4 | 2 | 5 | 4 |',
    },
  },
  {
    title: {en: 'Lantern Parade', vi: 'Đi rước đèn'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 G4:1 E4:1 G4:1 | F4:1 F4:1 D4:2 | E4:1 E4:1 C4:1 E4:1 | D4:2 G4:2 |
        G4:1 G4:1 E4:1 G4:1 | F4:1 E4:1 D4:1 F4:1 | E4:1 C4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '5535 | 442 | 3313 | 25 | 5535 | 4324 | 3122 | 1 |',
    },
    left: {
      notes: `C3:4 | D3:2 G3:2 | C3:4 | G3:4 |
        C3:4 | D3:4 | C3:2 G3:2 | C3:4 |`,
      fingers: '5 | 41 | 5 | 1 | 5 | 4 | 51 | 5 |',
    },
  },
]);
