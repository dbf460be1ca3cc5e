import {defineLessons} from './defineLessons';

/** The V7 chord, and changing between I and V7. */
export const STAGE_13_LESSONS = defineLessons(13, [
  {
    title: {en: 'Out and Back', vi: 'Đi rồi lại về'},
    tempoBpm: 66,
    beatsPerMeasure: 4,
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Ahoy! Ahoy!', vi: 'Thuyền ơi! Thuyền ơi!'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:2 G4:2 | F4:4 | E4:2 G4:2 | F4:4 |
        E4:2 E4:2 | D4:2 F4:2 | D4:2 D4:2 | C4:4 |`,
      fingers: '35 | 4 | 35 | 4 | 33 | 24 | 22 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | B2+F3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Where Does the Boat Go?', vi: 'Thuyền đi đâu thế?'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 E4:1 D4:1 C4:1 | G4:2 G4:2 | F4:1 F4:1 E4:1 F4:1 | D4:4 |
        C4:1 E4:1 D4:1 C4:1 | G4:2 E4:2 | F4:1 G4:1 F4:1 D4:1 | C4:4 |`,
      fingers: '1321 | 55 | 4434 | 2 | 1321 | 53 | 4542 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Back to the Harbor', vi: 'Quay về bến'},
    tempoBpm: 80,
    beatsPerMeasure: 3,
    right: {
      notes: `F4:1 E4:1 D4:1 | E4:2 C4:1 | F4:1 E4:1 D4:1 | G4:3 |
        F4:1 E4:1 D4:1 | E4:1 F4:1 G4:1 | D4:2 D4:1 | C4:3 |`,
      fingers: '432 | 31 | 432 | 5 | 432 | 345 | 22 | 1 |',
    },
    left: {
      notes: `B2+F3+G3:3 | C3+E3+G3:3 | B2+F3+G3:3 | C3+E3+G3:3 |
        B2+F3+G3:3 | C3+E3+G3:3 | B2+F3+G3:3 | C3+E3+G3:3 |`,
      fingers: '521 | 531 | 521 | 531 | 521 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Row, Turtle, Row', vi: 'Rùa ơi, chèo nào'},
    tempoBpm: 76,
    beatsPerMeasure: 2,
    right: {
      notes: `E4:1 D4:0.5 C4:0.5 | D4:1 D4:1 | F4:1 E4:0.5 D4:0.5 | E4:1 E4:1 |
        G4:1 F4:0.5 E4:0.5 | F4:1 F4:1 | D4:1 E4:0.5 F4:0.5 | G4:2 |
        E4:1 D4:0.5 C4:0.5 | D4:1 D4:1 | F4:0.5 E4:0.5 D4:0.5 E4:0.5 | C4:2 |`,
      fingers: `321 | 22 | 432 | 33 | 543 | 44 | 234 | 5 |
        321 | 22 | 4323 | 1 |`,
    },
    left: {
      notes: `C3+E3+G3:2 | B2+F3+G3:2 | B2+F3+G3:2 | C3+E3+G3:2 |
        C3+E3+G3:2 | B2+F3+G3:2 | B2+F3+G3:2 | B2+F3+G3:2 |
        C3+E3+G3:2 | B2+F3+G3:2 | B2+F3+G3:2 | C3+E3+G3:2 |`,
      fingers: `531 | 521 | 521 | 531 | 531 | 521 | 521 | 521 |
        531 | 521 | 521 | 531 |`,
    },
  },
  {
    title: {en: 'Seagulls', vi: 'Chim hải âu'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:2 F4:2 | G4:1 A4:0.5 G4:0.5 F4:1 D4:1 | F4:2 D4:2 | C4:1 D4:0.5 F4:0.5 G4:2 |
        A4:2 F4:2 | G4:1 A4:0.5 G4:0.5 F4:1 D4:1 | C4:1 D4:1 F4:0.5 D4:0.5 C4:1 | D4:4 |`,
      fingers: '53 | 45432 | 32 | 1234 | 53 | 45432 | 12321 | 2 |',
    },
    left: {
      notes: `D3+A3:4 | C3+G3:4 | D3+A3:4 | C3+G3:4 |
        D3+A3:4 | C3+G3:4 | C3+G3:4 | D3+A3:4 |`,
      fingers: '51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    title: {en: 'Rocking Boat', vi: 'Thuyền tròng trành'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:1 D4:1 D4:1 | C4:1 D4:0.5 E4:0.5 D4:2 | G4:1 G4:1 F4:1 F4:1 | E4:4 |
        E4:1 E4:1 D4:1 D4:1 | E4:1 F4:0.5 G4:0.5 F4:2 | E4:2 D4:2 | C4:4 |`,
      fingers: '3322 | 1232 | 5544 | 3 | 3322 | 3454 | 32 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |
        C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |`,
      fingers: `531521 | 531521 | 531521 | 531 |
        531521 | 531521 | 531521 | 531 |`,
    },
  },
  {
    title: {en: 'Little Crab Scuttles', vi: 'Cua con bò ngang'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    pickupBeats: 1,
    right: {
      notes: `E4:0.5 F4:0.5 | G4:1 r:1 G4:1 F4:0.5 E4:0.5 | F4:1 r:1 F4:1 E4:0.5 D4:0.5 |
        E4:1 C4:1 E4:1 G4:1 | D4:2 r:1 E4:0.5 F4:0.5 |
        G4:1 r:1 G4:1 F4:0.5 E4:0.5 | F4:1 r:1 F4:1 E4:0.5 D4:0.5 |
        E4:1 G4:1 F4:1 D4:1 | C4:4 |`,
      fingers: '34 | 5543 | 4432 | 3135 | 234 | 5543 | 4432 | 3542 | 1 |',
    },
    left: {
      notes: `r:1 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |`,
      fingers: '- | 531 | 521 | 531 | 521 | 531 | 521 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Pulling In the Nets', vi: 'Hò kéo lưới'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 G4:1 G4:2 | F4:0.5 G4:0.5 F4:0.5 D4:0.5 F4:2 |
        C4:1 G4:1 G4:1 F4:1 | D4:4 |
        C4:1 G4:1 G4:2 | F4:0.5 G4:0.5 F4:0.5 D4:0.5 F4:1 G4:1 |
        F4:1 D4:0.5 C4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '155 | 45424 | 1554 | 2 | 155 | 454245 | 42122 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | B2+F3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Sailing Home', vi: 'Căng buồm về nhà'},
    tempoBpm: 92,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `C4:1 | E4:2 E4:0.5 F4:0.5 | G4:2 E4:1 | F4:2 F4:0.5 E4:0.5 | D4:2 D4:1 |
        F4:2 F4:0.5 E4:0.5 | D4:1 E4:1 F4:1 | G4:2 F4:1 | E4:2 C4:1 |
        E4:2 E4:0.5 F4:0.5 | G4:2 E4:1 | F4:1 E4:1 D4:1 | C4:3 |`,
      fingers: `1 | 334 | 53 | 443 | 22 | 443 | 234 | 54 | 31 |
        334 | 53 | 432 | 1 |`,
    },
    left: {
      notes: `r:1 | C3+E3+G3:3 | C3+E3+G3:3 | B2+F3+G3:3 | B2+F3+G3:3 |
        B2+F3+G3:3 | B2+F3+G3:3 | B2+F3+G3:3 | C3+E3+G3:3 |
        C3+E3+G3:3 | C3+E3+G3:3 | B2+F3+G3:3 | C3+E3+G3:3 |`,
      fingers: `- | 531 | 531 | 521 | 521 | 521 | 521 | 521 | 531 |
        531 | 531 | 521 | 531 |`,
    },
  },
]);
