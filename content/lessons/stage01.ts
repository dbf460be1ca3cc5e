import {defineLessons} from './defineLessons';

/** Middle C, then D and E, with right-hand fingers 1 to 3. */
export const STAGE_1_LESSONS = defineLessons(1, [
  {
    title: {en: 'Knock, Knock!', vi: 'Cốc cốc cốc!'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: 'C4:1 C4:1 C4:2 | C4:1 C4:1 C4:2 |',
      fingers: '111 | 111 |',
    },
  },
  {
    title: {en: 'Who Is There?', vi: 'Ai gọi đó?'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: 'C4:1 C4:1 D4:2 | D4:2 C4:2 |',
      fingers: '112 | 21 |',
    },
  },
  {
    title: {en: 'Bear Says Hello', vi: 'Gấu chào bạn'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 D4:1 C4:1 | D4:1 D4:1 D4:2 |
        C4:1 C4:1 D4:1 C4:1 | D4:1 D4:1 C4:2 |`,
      fingers: '1121 | 222 | 1121 | 221 |',
    },
  },
  {
    title: {en: 'Berries Roll Down', vi: 'Dâu lăn xuống dốc'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:1 D4:2 | D4:1 D4:1 C4:2 |
        D4:1 D4:1 E4:1 E4:1 | D4:2 C4:2 |`,
      fingers: '332 | 221 | 2233 | 21 |',
    },
  },
  {
    title: {en: 'Busy Little Bee', vi: 'Chú ong chăm chỉ'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 C4:1 D4:1 | E4:1 E4:1 E4:2 | D4:1 E4:1 D4:1 E4:1 | D4:1 D4:1 D4:2 |
        E4:1 D4:1 E4:1 D4:1 | C4:2 C4:2 |`,
      fingers: '1212 | 333 | 2323 | 222 | 3232 | 11 |',
    },
  },
  {
    title: {en: 'Tiptoe in the Grass', vi: 'Nhón chân trên cỏ'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: 'D4:2 D4:2 | E4:1 D4:1 C4:2 | D4:2 E4:2 | D4:1 D4:1 C4:2 |',
      fingers: '22 | 321 | 23 | 221 |',
    },
  },
  {
    title: {en: 'Sleepy Snail', vi: 'Ốc sên ngái ngủ'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: 'C4:2 E4:2 | D4:4 | E4:2 D4:2 | C4:4 |',
      fingers: '13 | 2 | 32 | 1 |',
    },
  },
  {
    title: {en: 'Hop to the Basket', vi: 'Nhảy tới giỏ dâu'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 E4:1 C4:1 E4:1 | D4:1 D4:1 D4:2 | C4:1 E4:1 C4:1 E4:1 | D4:4 |
        E4:1 E4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '1313 | 222 | 1313 | 2 | 3322 | 1 |',
    },
  },
  {
    title: {en: "Grandma's Garden", vi: 'Vườn của bà'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:2 D4:1 E4:1 | C4:2 C4:2 | D4:1 D4:1 E4:1 C4:1 | D4:4 |
        E4:2 D4:1 E4:1 | C4:2 D4:2 | E4:1 C4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '323 | 11 | 2231 | 2 | 323 | 12 | 3122 | 1 |',
    },
  },
  {
    title: {en: 'The Berry Song', vi: 'Bài ca quả dâu'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 D4:1 E4:1 | E4:2 C4:2 | D4:1 D4:1 C4:1 D4:1 | E4:4 |
        C4:1 C4:1 D4:1 E4:1 | E4:2 C4:2 | D4:1 E4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '1123 | 31 | 2212 | 3 | 1123 | 31 | 2322 | 1 |',
    },
  },
]);
