import {defineLessons} from './defineLessons';

/** Both hands move to G position: apart, then together. */
export const STAGE_10_LESSONS = defineLessons(10, [
  {
    title: {en: 'A New Lily Pad', vi: 'Chiếc lá sen mới'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 G4:1 A4:1 A4:1 | B4:2 B4:2 | B4:1 B4:1 C5:1 C5:1 | D5:4 |
        D5:1 D5:1 C5:1 C5:1 | B4:2 B4:2 | A4:1 B4:1 A4:1 A4:1 | G4:4 |`,
      fingers: '1122 | 33 | 3344 | 5 | 5544 | 33 | 2322 | 1 |',
    },
  },
  {
    title: {en: 'Ribbit, Ribbit', vi: 'Ếch kêu ộp ộp'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `B4:1 B4:1 G4:1 r:1 | r:4 | C5:1 C5:1 A4:1 r:1 | r:4 |
        D5:1 C5:1 B4:1 A4:1 | r:4 | B4:1 A4:1 G4:2 | r:4 |`,
      fingers: '331 | - | 442 | - | 5432 | - | 321 | - |',
    },
    left: {
      notes: `r:4 | B3:1 B3:1 G3:1 r:1 | r:4 | C4:1 C4:1 A3:1 r:1 |
        r:4 | D4:1 C4:1 B3:1 A3:1 | r:4 | B3:1 A3:1 G3:2 |`,
      fingers: '- | 335 | - | 224 | - | 1234 | - | 345 |',
    },
  },
  {
    title: {en: 'Where Is Mother Duck?', vi: 'Vịt mẹ đâu rồi?'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 A4:0.5 B4:0.5 C5:1 B4:1 | A4:1 A4:1 D5:2 | B4:1 B4:0.5 C5:0.5 D5:1 B4:1 | A4:4 |
        r:4 | r:4 | r:4 | r:4 |`,
      fingers: '12343 | 225 | 33453 | 2 | - | - | - | - |',
    },
    left: {
      notes: `r:4 | r:4 | r:4 | r:4 |
        G3:1 A3:0.5 B3:0.5 C4:1 B3:1 | A3:1 A3:1 D4:2 | C4:1 B3:0.5 A3:0.5 B3:1 A3:1 | G3:4 |`,
      fingers: '- | - | - | - | 54323 | 441 | 23434 | 5 |',
    },
  },
  {
    title: {en: 'Diving Down Deep', vi: 'Lặn xuống đáy ao'},
    tempoBpm: 88,
    beatsPerMeasure: 3,
    left: {
      notes: `D4:2 C4:1 | B3:1 A3:1 B3:1 | D4:2 C4:1 | A3:3 |
        C4:2 B3:1 | A3:1 G3:1 A3:1 | B3:2 A3:1 | G3:3 |`,
      fingers: '12 | 343 | 12 | 4 | 23 | 454 | 34 | 5 |',
    },
  },
  {
    title: {en: 'Rain on the Lotus', vi: 'Mưa trên lá sen'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `D5:1 r:1 D5:1 r:1 | B4:1 r:1 B4:1 r:1 |
        D5:0.5 D5:0.5 C5:0.5 C5:0.5 B4:0.5 B4:0.5 A4:0.5 A4:0.5 | B4:4 |
        D5:1 r:1 D5:1 r:1 | B4:1 r:1 G4:1 r:1 |
        B4:0.5 B4:0.5 C5:0.5 C5:0.5 B4:0.5 B4:0.5 A4:0.5 A4:0.5 | G4:4 |`,
      fingers: '55 | 33 | 55443322 | 3 | 55 | 31 | 33443322 | 1 |',
    },
    left: {
      notes: `G3+D4:4 | G3+D4:4 | G3+D4:4 | G3+D4:4 |
        G3+D4:4 | G3+D4:4 | G3+D4:4 | G3+D4:4 |`,
      fingers: '51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    title: {en: 'Wiggly Tadpole', vi: 'Nòng nọc ngoe nguẩy'},
    tempoBpm: 80,
    beatsPerMeasure: 2,
    right: {
      notes: `E4:0.5 F4:0.5 E4:0.5 D4:0.5 | C4:1 E4:1 | F4:0.5 G4:0.5 F4:0.5 E4:0.5 | F4:1 D4:1 |
        E4:0.5 F4:0.5 E4:0.5 D4:0.5 | E4:1 G4:1 | G4:1 F4:0.5 D4:0.5 | C4:2 |`,
      fingers: '3432 | 13 | 4543 | 42 | 3432 | 35 | 542 | 1 |',
    },
    left: {
      notes: 'C3:2 | C3:2 | D3:2 | D3:2 | C3:2 | C3:2 | G3:2 | C3:2 |',
      fingers: '5 | 5 | 4 | 4 | 5 | 5 | 1 | 5 |',
    },
  },
  {
    title: {en: 'Dragonfly', vi: 'Chuồn chuồn bay'},
    tempoBpm: 92,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `G4:1 | D5:2 C5:0.5 B4:0.5 | C5:2 A4:1 | B4:2 A4:0.5 G4:0.5 | A4:2 G4:1 |
        D5:2 C5:0.5 B4:0.5 | C5:2 B4:0.5 A4:0.5 | B4:2 A4:1 | G4:3 |`,
      fingers: '1 | 543 | 42 | 321 | 21 | 543 | 432 | 32 | 1 |',
    },
    left: {
      notes: 'r:1 | G3:3 | A3:3 | G3:3 | D4:3 | G3:3 | A3:3 | D4:3 | G3:3 |',
      fingers: '- | 5 | 4 | 5 | 1 | 5 | 4 | 1 | 5 |',
    },
  },
  {
    title: {en: 'From Pad to Pad', vi: 'Nhảy qua từng chiếc lá'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 G4:0.5 A4:0.5 B4:1 G4:1 | D5:1 D5:1 B4:2 | B4:1 A4:0.5 B4:0.5 A4:1 A4:1 | G4:4 |
        C4:1 C4:0.5 D4:0.5 E4:1 C4:1 | G4:1 G4:1 E4:2 | E4:1 D4:0.5 E4:0.5 D4:1 D4:1 | G4:4 |
        G4:1 G4:0.5 A4:0.5 B4:1 G4:1 | D5:1 D5:1 B4:2 | D5:1 C5:0.5 B4:0.5 A4:1 A4:1 | G4:4 |`,
      fingers: `11231 | 553 | 32322 | 1 | 11231 | 553 | 32322 | 5 |
        11231 | 553 | 54322 | 1 |`,
    },
    left: {
      notes: `G3+D4:4 | G3+D4:4 | G3+D4:4 | G3+D4:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 |
        G3+D4:4 | G3+D4:4 | G3+D4:4 | G3+D4:4 |`,
      fingers: '51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    title: {en: 'Lotus in Bloom', vi: 'Hoa sen nở'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `B4:2 A4:0.5 B4:0.5 D5:1 | B4:1 A4:0.5 G4:0.5 A4:2 |
        G4:1 A4:0.5 B4:0.5 D5:1 B4:1 | A4:4 |
        B4:2 A4:0.5 B4:0.5 D5:1 | B4:1 A4:0.5 G4:0.5 A4:2 |
        B4:1 D5:0.5 B4:0.5 A4:1 A4:0.5 B4:0.5 | G4:4 |`,
      fingers: '3235 | 3212 | 12353 | 2 | 3235 | 3212 | 353223 | 1 |',
    },
    left: {
      notes: `G3+D4:4 | G3:2 D4:2 | G3+D4:4 | D4:4 |
        G3+D4:4 | G3:2 D4:2 | G3:2 D4:2 | G3+D4:4 |`,
      fingers: '51 | 51 | 51 | 1 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    title: {en: "Fa's Pond Party", vi: 'Ếch Fa mở hội'},
    tempoBpm: 100,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 B4:1 D5:0.5 D5:0.5 D5:1 | C5:0.5 C5:0.5 B4:0.5 B4:0.5 A4:2 |
        A4:1 B4:1 C5:0.5 C5:0.5 C5:1 | B4:2 A4:2 |
        D5:1 r:1 B4:1 r:1 | C5:1 r:1 A4:1 r:1 |
        B4:0.5 C5:0.5 D5:0.5 C5:0.5 B4:1 G4:1 | A4:4 |
        G4:1 B4:1 D5:0.5 D5:0.5 D5:1 | C5:0.5 C5:0.5 B4:0.5 B4:0.5 A4:2 |
        B4:1 D5:0.5 C5:0.5 B4:1 A4:1 | G4:4 |`,
      fingers: `13555 | 44332 | 23444 | 32 | 53 | 42 | 345431 | 2 |
        13555 | 44332 | 35432 | 1 |`,
    },
    left: {
      notes: `G3+D4:4 | A3:2 D4:2 | D4:4 | G3:2 D4:2 | G3:4 | A3:4 | G3:4 | D4:4 |
        G3+D4:4 | A3:2 D4:2 | G3:2 D4:2 | G3+D4:4 |`,
      fingers: '51 | 41 | 1 | 51 | 5 | 4 | 5 | 1 | 51 | 41 | 51 | 51 |',
    },
  },
]);
