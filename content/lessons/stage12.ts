import {defineLessons} from './defineLessons';

/** The C major chord in the left hand: alone, then under a tune. */
export const STAGE_12_LESSONS = defineLessons(12, [
  {
    title: {en: 'Three Frogs on a Log', vi: 'Ba chú ếch trên khúc gỗ'},
    tempoBpm: 66,
    beatsPerMeasure: 4,
    left: {
      notes: 'C3+E3+G3:4 | C3+E3+G3:4 | C3+E3+G3:2 C3+E3+G3:2 | C3+E3+G3:4 |',
      fingers: '531 | 531 | 531531 | 531 |',
    },
  },
  {
    title: {en: 'The Frog Choir', vi: 'Dàn đồng ca ếch'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    left: {
      notes: `C3+E3+G3:1 C3+E3+G3:1 C3+E3+G3:2 | C3+E3+G3:2 r:2 |
        C3+E3+G3:1 C3+E3+G3:1 C3+E3+G3:2 | C3+E3+G3:4 |`,
      fingers: '531531531 | 531 | 531531531 | 531 |',
    },
  },
  {
    title: {en: 'Who Lives in the Pond?', vi: 'Ai sống trong ao?'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 E4:1 E4:1 | G4:1 F4:1 E4:2 | E4:1 D4:1 E4:1 F4:1 | G4:4 |
        C4:1 C4:1 E4:1 E4:1 | G4:1 F4:1 E4:2 | E4:1 D4:1 C4:1 D4:1 | C4:4 |`,
      fingers: '1133 | 543 | 3234 | 5 | 1133 | 543 | 3212 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | C3+E3+G3:4 | C3+E3+G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | C3+E3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 531 | 531 | 531 | 531 | 531 | 531 |',
    },
  },
  {
    title: {en: 'A Dewdrop Slides', vi: 'Giọt sương lăn'},
    tempoBpm: 80,
    beatsPerMeasure: 3,
    right: {
      notes: `G4:1 G4:1 F4:1 | E4:2 F4:1 | G4:1 E4:1 C4:1 | E4:3 |
        G4:1 G4:1 F4:1 | E4:2 D4:1 | E4:1 F4:1 D4:1 | C4:3 |`,
      fingers: '554 | 34 | 531 | 3 | 554 | 32 | 342 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:3 | C3+E3+G3:3 | C3+E3+G3:3 | C3+E3+G3:3 |
        C3+E3+G3:3 | C3+E3+G3:3 | C3+E3+G3:3 | C3+E3+G3:3 |`,
      fingers: '531 | 531 | 531 | 531 | 531 | 531 | 531 | 531 |',
    },
  },
  {
    title: {en: 'Splash!', vi: 'Nhảy tõm xuống ao'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:0.5 E4:0.5 F4:1 F4:1 | G4:2 C4:2 | E4:1 E4:0.5 F4:0.5 G4:1 G4:1 | G4:2 C4:2 |
        E4:0.5 F4:0.5 G4:1 E4:0.5 F4:0.5 G4:1 | E4:1 r:1 E4:1 r:1 | G4:1 F4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '12344 | 51 | 33455 | 51 | 345345 | 33 | 5432 | 1 |',
    },
    left: {
      notes: `r:4 | r:2 C3+E3+G3:2 | r:4 | r:2 C3+E3+G3:2 |
        C3+E3+G3:4 | C3+E3+G3:1 r:1 C3+E3+G3:1 r:1 | r:4 | C3+E3+G3:4 |`,
      fingers: '- | 531 | - | 531 | 531 | 531531 | - | 531 |',
    },
  },
  {
    title: {en: 'Ducklings in a Row', vi: 'Đàn vịt nối đuôi'},
    tempoBpm: 80,
    beatsPerMeasure: 2,
    right: {
      notes: `D4:1 F#4:1 | A4:0.5 A4:0.5 F#4:1 | G4:0.5 G4:0.5 F#4:0.5 F#4:0.5 | E4:2 |
        D4:1 F#4:1 | A4:0.5 A4:0.5 F#4:1 | G4:0.5 F#4:0.5 E4:0.5 E4:0.5 | D4:2 |`,
      fingers: '13 | 553 | 4433 | 2 | 13 | 553 | 4322 | 1 |',
    },
    left: {
      notes: `D3+A3:2 | D3+A3:2 | E3:2 | A3:2 |
        D3+A3:2 | D3+A3:2 | E3:1 A3:1 | D3+A3:2 |`,
      fingers: '51 | 51 | 4 | 1 | 51 | 51 | 41 | 51 |',
    },
  },
  {
    title: {en: 'Lily Pad Bounce', vi: 'Nhún trên lá súng'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:0.5 F4:0.5 G4:1 E4:1 | C4:1 D4:0.5 E4:0.5 D4:2 |
        E4:1 E4:0.5 F4:0.5 G4:1 E4:1 | D4:4 |
        E4:1 E4:0.5 F4:0.5 G4:1 E4:1 | C4:1 D4:0.5 E4:0.5 F4:2 |
        E4:1 C4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '33453 | 1232 | 33453 | 2 | 33453 | 1234 | 3122 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:2 C3+E3+G3:2 | C3+E3+G3:2 G3:2 | C3+E3+G3:2 C3+E3+G3:2 | G3:4 |
        C3+E3+G3:2 C3+E3+G3:2 | C3+E3+G3:2 D3:2 | C3+E3+G3:2 G3:2 | C3+E3+G3:4 |`,
      fingers: '531531 | 5311 | 531531 | 1 | 531531 | 5314 | 5311 | 531 |',
    },
  },
  {
    title: {en: 'A Cloud Passes By', vi: 'Đám mây bay qua'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 F4:1 G4:1 E4:1 | C4:1 D4:1 E4:2 | F#4:1 G4:1 A4:1 F#4:1 | G4:4 |
        E4:1 F4:1 G4:1 E4:1 | C4:1 D4:1 E4:2 | D4:1 F4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '3453 | 123 | 3453 | 4 | 3453 | 123 | 2432 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | D3+A3:4 | G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 51 | 1 | 531 | 531 | 1 | 531 |',
    },
  },
  {
    title: {en: 'Lotus Seed Soup', vi: 'Chè hạt sen'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 E4:0.5 G4:0.5 E4:2 | E4:0.5 D4:0.5 C4:0.5 D4:0.5 E4:2 |
        G4:1 E4:0.5 G4:0.5 E4:1 C4:1 | D4:4 |
        G4:1 E4:0.5 G4:0.5 E4:2 | E4:0.5 D4:0.5 C4:0.5 D4:0.5 E4:1 G4:1 |
        E4:1 D4:0.5 C4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '5353 | 32123 | 53531 | 2 | 5353 | 321235 | 32122 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | C3+E3+G3:4 | G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | C3+E3+G3:2 G3:2 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 531 | 1 | 531 | 531 | 5311 | 531 |',
    },
  },
  {
    title: {en: 'Song of Lotus Pond', vi: 'Bài ca Ao Sen'},
    tempoBpm: 92,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:2 E4:0.5 F4:0.5 G4:1 | G4:2 E4:2 | F4:1 F4:0.5 E4:0.5 D4:1 F4:1 | E4:4 |
        D4:1 D4:1 D4:0.5 E4:0.5 F4:1 | E4:1 E4:1 E4:0.5 F4:0.5 G4:1 | F4:1 E4:1 D4:1 C4:1 | D4:4 |
        C4:2 E4:0.5 F4:0.5 G4:1 | G4:2 E4:2 | F4:1 E4:0.5 D4:0.5 E4:1 D4:1 | C4:4 |`,
      fingers: `1345 | 53 | 44324 | 3 | 22234 | 33345 | 4321 | 2 |
        1345 | 53 | 43232 | 1 |`,
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | D3:4 | C3+E3+G3:4 | G3:4 | C3+E3+G3:4 | D3:4 | G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | D3:2 G3:2 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 4 | 531 | 1 | 531 | 4 | 1 | 531 | 531 | 41 | 531 |',
    },
  },
]);
