import {defineLessons} from './defineLessons';

/** The dotted quarter and its eighth: right hand alone, then over chords. */
export const STAGE_14_LESSONS = defineLessons(14, [
  {
    title: {en: 'Big Wave, Little Splash', vi: 'Sóng to, sóng nhỏ'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1.5 C4:0.5 C4:2 | D4:1.5 D4:0.5 D4:2 | E4:1.5 E4:0.5 E4:1 F4:1 | G4:4 |
        F4:1.5 F4:0.5 F4:2 | E4:1.5 E4:0.5 E4:2 | D4:1.5 D4:0.5 E4:1 D4:1 | C4:4 |`,
      fingers: '111 | 222 | 3334 | 5 | 444 | 333 | 2232 | 1 |',
    },
  },
  {
    title: {en: 'The Seashell Echoes', vi: 'Tiếng vọng vỏ ốc'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1.5 F4:0.5 E4:2 | G4:1.5 F4:0.5 E4:2 | D4:1.5 E4:0.5 F4:1 G4:1 | E4:4 |
        F4:1.5 E4:0.5 D4:2 | F4:1.5 E4:0.5 D4:2 | E4:1.5 F4:0.5 E4:1 D4:1 | C4:4 |`,
      fingers: '543 | 543 | 2345 | 3 | 432 | 432 | 3432 | 1 |',
    },
  },
  {
    title: {en: 'How Deep Is the Sea?', vi: 'Biển sâu bao nhiêu?'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `F4:1.5 G4:0.5 A4:1 A4:1 | G4:1.5 F4:0.5 D4:2 | F4:1.5 D4:0.5 C4:1 D4:1 | G4:4 |
        F4:1.5 G4:0.5 A4:1 A4:1 | G4:1.5 F4:0.5 D4:2 | C4:1.5 D4:0.5 F4:1 G4:1 | F4:4 |`,
      fingers: '3455 | 432 | 3212 | 4 | 3455 | 432 | 1234 | 3 |',
    },
  },
  {
    title: {en: 'The Tide Comes In', vi: 'Thủy triều lên'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1.5 D4:0.5 E4:2 | D4:1.5 E4:0.5 F4:2 | E4:1.5 F4:0.5 G4:1 G4:1 | G4:2 D4:2 |
        C4:1.5 D4:0.5 E4:2 | D4:1.5 E4:0.5 F4:2 | G4:1.5 F4:0.5 E4:1 D4:1 | C4:4 |`,
      fingers: '123 | 234 | 3455 | 52 | 123 | 234 | 5432 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | B2+F3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Dolphin Dives', vi: 'Cá heo nhào lộn'},
    tempoBpm: 84,
    beatsPerMeasure: 3,
    right: {
      notes: `C4:1.5 E4:0.5 G4:1 | G4:1.5 F4:0.5 E4:1 | F4:1.5 G4:0.5 F4:1 | D4:3 |
        C4:1.5 E4:0.5 G4:1 | G4:1.5 F4:0.5 E4:1 | F4:1.5 E4:0.5 D4:1 | C4:3 |`,
      fingers: '135 | 543 | 454 | 2 | 135 | 543 | 432 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:3 | C3+E3+G3:3 | B2+F3+G3:3 | B2+F3+G3:3 |
        C3+E3+G3:3 | C3+E3+G3:3 | B2+F3+G3:3 | C3+E3+G3:3 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Sandcastle', vi: 'Lâu đài cát'},
    tempoBpm: 80,
    beatsPerMeasure: 2,
    right: {
      notes: `C4:0.5 C4:0.5 D4:0.5 D4:0.5 | E4:1 C4:1 | D4:0.5 D4:0.5 E4:0.5 E4:0.5 | F4:1 D4:1 |
        E4:0.5 E4:0.5 F4:0.5 F4:0.5 | G4:1 E4:1 | F4:1 D4:1 | C4:2 |`,
      fingers: '1122 | 31 | 2233 | 42 | 3344 | 53 | 42 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:2 | C3+E3+G3:2 | B2+F3+G3:2 | B2+F3+G3:2 |
        C3+E3+G3:2 | C3+E3+G3:2 | B2+F3+G3:2 | C3+E3+G3:2 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Bobbing Buoy', vi: 'Chiếc phao dập dềnh'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:1 G4:1.5 F4:0.5 | E4:2 C4:2 | D4:1 D4:1 F4:1.5 E4:0.5 | D4:4 |
        E4:1 E4:1 G4:1.5 F4:0.5 | E4:1.5 D4:0.5 C4:1.5 E4:0.5 | D4:2 F4:1.5 D4:0.5 | C4:4 |`,
      fingers: '3354 | 31 | 2243 | 2 | 3354 | 3213 | 242 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Captain Sol', vi: 'Thuyền trưởng Sol'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    pickupBeats: 1,
    right: {
      notes: `C4:1 | G4:1.5 G4:0.5 G4:1 E4:1 | F4:1.5 F4:0.5 F4:1 D4:1 |
        E4:1.5 F4:0.5 G4:1 E4:1 | D4:2 r:1 C4:1 |
        G4:1.5 G4:0.5 G4:1 E4:1 | F4:1.5 F4:0.5 F4:1 D4:1 |
        E4:1.5 C4:0.5 D4:1.5 D4:0.5 | C4:4 |`,
      fingers: '1 | 5553 | 4442 | 3453 | 21 | 5553 | 4442 | 3122 | 1 |',
    },
    left: {
      notes: `r:1 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |`,
      fingers: '- | 531 | 521 | 531 | 521 | 531 | 521 | 531521 | 531 |',
    },
  },
  {
    title: {en: "Fisherman's Lullaby", vi: 'Lời ru làng chài'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 A4:1.5 G4:0.5 | F4:1.5 D4:0.5 F4:2 | G4:1.5 F4:0.5 D4:1 C4:1 | D4:4 |
        G4:2 A4:1.5 G4:0.5 | F4:1.5 D4:0.5 F4:1 G4:1 | D4:1.5 F4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '454 | 323 | 4321 | 2 | 454 | 3234 | 2322 | 1 |',
    },
    left: {
      notes: `C3+G3:4 | D3+A3:4 | C3+G3:4 | D3+A3:4 |
        C3+G3:4 | D3+A3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '51 | 51 | 51 | 51 | 51 | 51 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Emerald Waves', vi: 'Sóng xanh ngọc bích'},
    tempoBpm: 96,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1.5 F4:0.5 G4:1 G4:1 | G4:1.5 E4:0.5 C4:2 | D4:1.5 E4:0.5 F4:1 F4:1 | E4:2 D4:2 |
        E4:1.5 F4:0.5 G4:1 G4:1 | G4:1.5 E4:0.5 C4:2 | A4:1.5 G4:0.5 F4:1 A4:1 | G4:4 |
        F4:1.5 E4:0.5 D4:1 F4:1 | E4:1.5 D4:0.5 C4:1 E4:1 | D4:1.5 E4:0.5 F4:1 D4:1 | C4:4 |`,
      fingers: `3455 | 531 | 2344 | 32 | 3455 | 531 | 5435 | 4 |
        4324 | 3213 | 2342 | 1 |`,
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:2 B2+F3+G3:2 |
        C3+E3+G3:4 | C3+E3+G3:4 | F3:4 | C3+E3+G3:4 |
        B2+F3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: `531 | 531 | 521 | 531521 | 531 | 531 | 2 | 531 |
        521 | 531 | 521 | 531 |`,
    },
  },
]);
