import {defineLessons} from './defineLessons';

/** All five right-hand fingers: steps, then skips. */
export const STAGE_2_LESSONS = defineLessons(2, [
  {
    title: {en: 'Hello, Fa!', vi: 'Chào bạn Fa!'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: 'C4:1 D4:1 E4:1 F4:1 | F4:2 F4:2 | F4:1 E4:1 D4:1 D4:1 | C4:4 |',
      fingers: '1234 | 44 | 4322 | 1 |',
    },
  },
  {
    title: {en: 'Echo in the Meadow', vi: 'Tiếng vọng đồng xanh'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 F4:1 G4:1 F4:1 | E4:2 E4:2 | E4:1 F4:1 G4:1 F4:1 | E4:2 E4:2 |
        D4:1 E4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '3454 | 33 | 3454 | 33 | 2322 | 1 |',
    },
  },
  {
    title: {en: 'Bear Climbs the Hill', vi: 'Gấu leo đồi'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 E4:2 | E4:1 F4:1 G4:2 | G4:1 F4:1 E4:1 D4:1 | E4:2 D4:2 |
        C4:1 D4:1 E4:2 | E4:1 F4:1 G4:2 | F4:1 E4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '123 | 345 | 5432 | 32 | 123 | 345 | 4322 | 1 |',
    },
  },
  {
    title: {en: 'Down the Grassy Slide', vi: 'Cầu trượt cỏ xanh'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 F4:1 E4:2 | F4:1 E4:1 D4:2 | E4:1 C4:1 D4:1 E4:1 | F4:2 F4:2 |
        G4:1 F4:1 E4:2 | F4:1 E4:1 D4:2 | E4:2 D4:2 | C4:4 |`,
      fingers: '543 | 432 | 3123 | 44 | 543 | 432 | 32 | 1 |',
    },
  },
  {
    title: {en: 'Grasshopper Hops', vi: 'Châu chấu nhảy'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 E4:1 E4:2 | D4:1 F4:1 F4:2 | E4:1 G4:1 G4:1 G4:1 | G4:4 |
        G4:1 E4:1 E4:2 | F4:1 D4:1 D4:2 | E4:1 E4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '133 | 244 | 3555 | 5 | 533 | 422 | 3322 | 1 |',
    },
  },
  {
    title: {en: 'Honey for Breakfast', vi: 'Bữa sáng có mật ong'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 C4:1 E4:2 | D4:1 D4:1 D4:2 |
        E4:1 C4:1 E4:1 E4:1 | D4:2 C4:2 |`,
      fingers: '313 | 222 | 3133 | 21 |',
    },
  },
  {
    title: {en: "Bear's Big Jump", vi: 'Gấu nhảy thật xa'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 G4:2 | G4:1 F4:1 E4:2 | D4:1 D4:1 G4:2 | F4:1 E4:1 D4:2 |
        C4:1 C4:1 G4:2 | G4:1 F4:1 E4:2 | D4:1 D4:1 G4:2 | C4:4 |`,
      fingers: '115 | 543 | 225 | 432 | 115 | 543 | 225 | 1 |',
    },
  },
  {
    title: {en: 'Butterfly, Come Back', vi: 'Bướm ơi, về đây'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 E4:2 | G4:2 E4:2 | F4:1 F4:1 E4:1 E4:1 | D4:4 |
        F4:2 D4:2 | F4:2 D4:2 | G4:1 F4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '53 | 53 | 4433 | 2 | 42 | 42 | 5432 | 1 |',
    },
  },
  {
    title: {en: 'Picking Berries', vi: 'Đi hái dâu'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `D4:1 F4:1 G4:2 | G4:1 F4:1 G4:2 | F4:1 G4:1 F4:1 D4:1 | D4:4 |
        D4:1 F4:1 G4:2 | G4:1 F4:1 D4:2 | F4:1 D4:1 C4:1 D4:1 | C4:4 |`,
      fingers: '245 | 545 | 4542 | 2 | 245 | 542 | 4212 | 1 |',
    },
  },
  {
    title: {en: 'Picnic Day', vi: 'Ngày đi dã ngoại'},
    tempoBpm: 92,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 D4:1 C4:1 E4:1 | G4:1 G4:1 G4:2 | F4:1 F4:1 E4:1 E4:1 | D4:1 C4:1 D4:2 |
        E4:1 D4:1 C4:1 E4:1 | G4:1 G4:1 G4:2 | F4:1 D4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '3213 | 555 | 4433 | 212 | 3213 | 555 | 4232 | 1 |',
    },
  },
]);
