import {defineLessons} from './defineLessons';

/** The IV chord, then the progression I-IV-V7-I. */
export const STAGE_15_LESSONS = defineLessons(15, [
  {
    title: {en: 'A New Shell', vi: 'Chiếc vỏ sò mới'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | C3+F3+A3:4 | C3+F3+A3:4 |
        C3+E3+G3:2 C3+E3+G3:2 | C3+F3+A3:2 C3+F3+A3:2 | C3+F3+A3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 521 | 521 | 531531 | 521521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Starfish Waves Hello', vi: 'Sao biển vẫy chào'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 F4:1 G4:2 | A4:1 G4:1 A4:2 | G4:1 F4:1 G4:2 | A4:1 G4:1 A4:2 |
        G4:2 C4:2 | F4:1 G4:1 A4:2 | A4:1 G4:1 F4:1 D4:1 | C4:4 |`,
      fingers: '434 | 545 | 434 | 545 | 41 | 345 | 5432 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+F3+A3:4 | C3+E3+G3:4 | C3+F3+A3:4 |
        C3+E3+G3:4 | C3+F3+A3:4 | C3+F3+A3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: "What's in the Oyster?", vi: 'Trong vỏ trai có gì?'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 D4:1 C4:1 E4:1 | F4:2 F4:2 | E4:1 F4:1 G4:1 E4:1 | D4:4 |
        E4:1 D4:1 C4:1 E4:1 | F4:2 C4:2 | E4:1 G4:1 F4:1 D4:1 | C4:4 |`,
      fingers: '3213 | 44 | 3453 | 2 | 3213 | 41 | 3542 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+F3+A3:4 | C3+E3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | C3+F3+A3:4 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Three Islands', vi: 'Ba hòn đảo'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 E4:1 G4:1 | F4:1 E4:1 F4:1 C4:1 | D4:1 E4:1 F4:1 D4:1 | E4:4 |
        G4:2 E4:1 G4:1 | F4:1 E4:1 F4:1 F4:1 | G4:1 F4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '535 | 4341 | 2342 | 3 | 535 | 4344 | 5422 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+F3+A3:4 | B2+F3+G3:4 | C3+E3+G3:4 |
        C3+E3+G3:4 | C3+F3+A3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 521 | 521 | 531 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Drifting Jellyfish', vi: 'Sứa trôi lững lờ'},
    tempoBpm: 88,
    beatsPerMeasure: 3,
    right: {
      notes: `C4:2 D4:1 | F4:2 G4:1 | A4:2 A4:1 | G4:3 | A4:2 G4:1 | F4:2 C4:1 | D4:1 F4:1 D4:1 | G4:3 |
        C4:2 D4:1 | F4:2 A4:1 | G4:1 F4:1 D4:1 | C4:3 |`,
      fingers: '12 | 34 | 55 | 4 | 54 | 31 | 232 | 4 | 12 | 35 | 432 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:3 | C3+F3+A3:3 | C3+F3+A3:3 | C3+E3+G3:3 |
        C3+F3+A3:3 | C3+F3+A3:3 | B2+F3+G3:3 | C3+E3+G3:3 |
        C3+E3+G3:3 | C3+F3+A3:3 | B2+F3+G3:3 | C3+E3+G3:3 |`,
      fingers: `531 | 521 | 521 | 531 | 521 | 521 | 521 | 531 |
        531 | 521 | 521 | 531 |`,
    },
  },
  {
    title: {en: 'Turtle Takes It Slow', vi: 'Rùa đi thong thả'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `F4:3 G4:1 | A4:2 F4:2 | Bb4:3 A4:1 | G4:4 |
        F4:3 G4:1 | A4:2 C5:2 | Bb4:2 G4:2 | F4:4 |`,
      fingers: '12 | 31 | 43 | 2 | 12 | 35 | 42 | 1 |',
    },
    left: {
      notes: 'F3:4 | F3:4 | G3:4 | C4:4 | A3:4 | F3:4 | G3:2 C4:2 | F3:4 |',
      fingers: '5 | 5 | 4 | 1 | 3 | 5 | 41 | 5 |',
    },
  },
  {
    title: {en: 'Shell Necklace', vi: 'Chuỗi vỏ sò'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:0.5 E4:0.5 F4:1 F4:1 | E4:1 E4:0.5 E4:0.5 D4:2 |
        C4:1 D4:0.5 E4:0.5 F4:1 F4:1 | D4:4 |
        E4:1 E4:0.5 E4:0.5 F4:1 F4:1 | G4:1 G4:0.5 G4:0.5 F4:2 |
        E4:1 D4:0.5 C4:0.5 D4:2 | C4:4 |`,
      fingers: '33344 | 3332 | 12344 | 2 | 33344 | 5554 | 3212 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:2 C3+F3+A3:2 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:2 C3+F3+A3:2 | B2+F3+G3:4 |
        C3+E3+G3:2 C3+F3+A3:2 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |`,
      fingers: `531521 | 531521 | 531521 | 521 |
        531521 | 531521 | 531521 | 531 |`,
    },
  },
  {
    title: {en: 'Wind in the Sails', vi: 'Gió căng cánh buồm'},
    tempoBpm: 92,
    beatsPerMeasure: 4,
    pickupBeats: 1,
    right: {
      notes: `C4:1 | A4:1.5 A4:0.5 A4:1 F4:1 | G4:1.5 G4:0.5 G4:1 C4:1 |
        F4:1.5 G4:0.5 A4:1 F4:1 | G4:2 r:1 C4:1 |
        A4:1.5 A4:0.5 A4:1 F4:1 | G4:1.5 A4:0.5 G4:1 F4:1 |
        D4:1.5 F4:0.5 G4:1 D4:1 | C4:4 |`,
      fingers: '1 | 5553 | 4441 | 3453 | 41 | 5553 | 4543 | 2342 | 1 |',
    },
    left: {
      notes: `r:1 | C3+F3+A3:4 | C3+E3+G3:4 | C3+F3+A3:4 | C3+E3+G3:4 |
        C3+F3+A3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '- | 521 | 531 | 521 | 531 | 521 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Floating Village', vi: 'Làng nổi trên vịnh'},
    tempoBpm: 80,
    beatsPerMeasure: 2,
    right: {
      notes: `G4:1.5 A4:0.5 | G4:1 F4:0.5 D4:0.5 | F4:1.5 G4:0.5 | A4:2 |
        A4:0.5 G4:0.5 F4:0.5 G4:0.5 | A4:1 F4:1 | D4:1.5 F4:0.5 | G4:2 |
        G4:1.5 A4:0.5 | G4:1 F4:0.5 D4:0.5 | F4:0.5 G4:0.5 F4:0.5 D4:0.5 | C4:2 |`,
      fingers: '45 | 432 | 34 | 5 | 5434 | 53 | 23 | 4 | 45 | 432 | 3432 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:2 | C3+E3+G3:2 | C3+F3+A3:2 | C3+F3+A3:2 |
        C3+F3+A3:2 | C3+F3+A3:2 | B2+F3+G3:2 | B2+F3+G3:2 |
        C3+E3+G3:2 | C3+E3+G3:2 | B2+F3+G3:2 | C3+E3+G3:2 |`,
      fingers: `531 | 531 | 521 | 521 | 521 | 521 | 521 | 521 |
        531 | 531 | 521 | 531 |`,
    },
  },
  {
    title: {en: 'Sunset on the Bay', vi: 'Hoàng hôn trên vịnh'},
    tempoBpm: 96,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:2 G4:1.5 F4:0.5 | E4:1 D4:1 C4:2 | F4:2 F4:1.5 E4:0.5 | D4:4 |
        E4:2 G4:1.5 F4:0.5 | E4:1 D4:1 C4:2 | D4:1.5 E4:0.5 F4:1 D4:1 | C4:4 |
        A4:2 A4:1.5 G4:0.5 | F4:1 G4:1 A4:2 | G4:1.5 F4:0.5 G4:1 A4:1 | G4:4 |
        E4:2 G4:1.5 F4:0.5 | E4:1 D4:1 C4:2 | F4:1.5 E4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: `354 | 321 | 443 | 2 | 354 | 321 | 2342 | 1 |
        554 | 345 | 4345 | 4 | 354 | 321 | 4322 | 1 |`,
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | C3+F3+A3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |
        C3+F3+A3:4 | C3+F3+A3:4 | C3+E3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | C3+F3+A3:2 B2+F3+G3:2 | C3+E3+G3:4 |`,
      fingers: `531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |
        521 | 521 | 531 | 521 | 531 | 531 | 521521 | 531 |`,
    },
  },
]);
