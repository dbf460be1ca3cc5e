import {defineLessons} from './defineLessons';

/** Three beats in a measure, then pickups. */
export const STAGE_5_LESSONS = defineLessons(5, [
  {
    title: {en: 'Big Leaf, Little Leaves', vi: 'Lá to, lá nhỏ'},
    tempoBpm: 84,
    beatsPerMeasure: 3,
    right: {
      notes: `C4:1 C4:1 C4:1 | E4:3 | D4:1 D4:1 D4:1 | F4:3 |
        E4:1 E4:1 E4:1 | G4:1 F4:1 E4:1 | D4:1 D4:1 D4:1 | C4:3 |`,
      fingers: '111 | 3 | 222 | 4 | 333 | 543 | 222 | 1 |',
    },
  },
  {
    title: {en: 'Swinging on a Branch', vi: 'Đu đưa trên cành'},
    tempoBpm: 88,
    beatsPerMeasure: 3,
    right: {
      notes: `E4:1 F4:1 G4:1 | E4:3 | r:3 | r:3 |
        F4:1 E4:1 D4:1 | C4:3 | r:3 | r:3 |`,
      fingers: '345 | 3 | - | - | 432 | 1 | - | - |',
    },
    left: {
      notes: `r:3 | r:3 | E3:1 F3:1 G3:1 | E3:3 |
        r:3 | r:3 | F3:1 E3:1 D3:1 | C3:3 |`,
      fingers: '- | - | 321 | 3 | - | - | 234 | 5 |',
    },
  },
  {
    title: {en: 'Will You Dance, Fox?', vi: 'Cáo nhảy cùng tớ nhé?'},
    tempoBpm: 92,
    beatsPerMeasure: 3,
    right: {
      notes: `C4:2 D4:1 | E4:2 F4:1 | G4:2 E4:1 | D4:3 |
        C4:2 D4:1 | E4:2 C4:1 | r:3 | C4:3 |`,
      fingers: '12 | 34 | 53 | 2 | 12 | 31 | - | 1 |',
    },
    left: {
      notes: 'r:3 | r:3 | r:3 | r:3 | r:3 | r:3 | G3:1 A3:1 B3:1 | r:3 |',
      fingers: '- | - | - | - | - | - | 432 | - |',
    },
  },
  {
    title: {en: "Badger's Slow Dance", vi: 'Bác lửng nhún nhảy'},
    tempoBpm: 92,
    beatsPerMeasure: 3,
    right: {
      notes: `r:3 | r:3 | r:3 | r:3 |
        G4:2 F4:1 | E4:2 F4:1 | E4:1 D4:1 D4:1 | C4:3 |`,
      fingers: '- | - | - | - | 54 | 34 | 322 | 1 |',
    },
    left: {
      notes: `G3:2 F3:1 | E3:2 F3:1 | G3:1 E3:1 C3:1 | D3:3 |
        r:3 | r:3 | r:3 | r:3 |`,
      fingers: '12 | 32 | 135 | 4 | - | - | - | - |',
    },
  },
  {
    title: {en: 'Whirling Leaves', vi: 'Lá xoay tròn'},
    tempoBpm: 100,
    beatsPerMeasure: 3,
    right: {
      notes: `E4:1 F4:1 G4:1 | E4:1 F4:1 G4:1 | F4:1 E4:1 D4:1 | E4:3 |
        D4:1 E4:1 F4:1 | D4:1 E4:1 F4:1 | E4:1 D4:1 C4:1 | D4:3 |
        r:3 | r:3 | r:3 | r:3 |`,
      fingers: '345 | 345 | 432 | 3 | 234 | 234 | 321 | 2 | - | - | - | - |',
    },
    left: {
      notes: `r:3 | r:3 | r:3 | r:3 | r:3 | r:3 | r:3 | r:3 |
        C4:1 B3:1 A3:1 | B3:1 A3:1 G3:1 | A3:2 B3:1 | C4:3 |`,
      fingers: '- | - | - | - | - | - | - | - | 123 | 234 | 32 | 1 |',
    },
  },
  {
    title: {en: "Squirrel's Pantry", vi: 'Kho hạt của sóc'},
    tempoBpm: 92,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 r:1 E4:1 F4:1 | G4:2 E4:2 | D4:1 r:1 D4:1 E4:1 | F4:2 D4:2 |
        E4:1 r:1 E4:1 F4:1 | G4:1 E4:1 C4:2 | D4:1 F4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '334 | 53 | 223 | 42 | 334 | 531 | 2432 | 1 |',
    },
  },
  {
    title: {en: 'Through the Forest Gate', vi: 'Bước qua cổng rừng'},
    tempoBpm: 96,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `r:1 | C4:2 C4:1 | D4:2 D4:1 | E4:1 F4:1 E4:1 | D4:2 r:1 |
        C4:2 C4:1 | D4:2 E4:1 | F4:1 E4:1 D4:1 | C4:3 |`,
      fingers: '- | 11 | 22 | 343 | 2 | 11 | 23 | 432 | 1 |',
    },
    left: {
      notes: 'G3:1 | r:3 | r:3 | r:3 | r:2 G3:1 | r:3 | r:3 | r:3 | r:3 |',
      fingers: '4 | - | - | - | 4 | - | - | - | - |',
    },
  },
  {
    title: {en: 'Acorns Drop', vi: 'Hạt sồi rơi lộp độp'},
    tempoBpm: 100,
    beatsPerMeasure: 3,
    pickupBeats: 2,
    right: {
      notes: `G4:1 F4:1 | E4:1 r:1 E4:1 | E4:1 F4:1 E4:1 | D4:1 r:1 D4:1 | D4:1 E4:1 D4:1 |
        r:3 | r:3 | r:3 | C4:3 |`,
      fingers: '54 | 33 | 343 | 22 | 232 | - | - | - | 1 |',
    },
    left: {
      notes: `r:2 | r:3 | r:3 | r:3 | r:3 |
        C4:1 r:1 C4:1 | B3:1 r:1 B3:1 | A3:1 r:1 B3:1 | r:3 |`,
      fingers: '- | - | - | - | - | 11 | 22 | 32 | - |',
    },
  },
  {
    title: {en: 'Mushroom Lullaby', vi: 'Ru cây nấm nhỏ'},
    tempoBpm: 88,
    beatsPerMeasure: 3,
    right: {
      notes: `r:3 | D4:2 E4:1 | D4:2 C4:1 | r:3 |
        r:3 | E4:2 G4:1 | E4:1 D4:1 D4:1 | C4:3 |`,
      fingers: '- | 23 | 21 | - | - | 35 | 322 | 1 |',
    },
    left: {
      notes: `G3:1 A3:1 C4:1 | r:3 | r:3 | A3:2 G3:1 |
        G3:1 A3:1 C4:1 | r:3 | r:3 | r:3 |`,
      fingers: '431 | - | - | 34 | 431 | - | - | - |',
    },
  },
  {
    title: {en: 'Maple Waltz', vi: 'Điệu van lá phong'},
    tempoBpm: 108,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `E4:1 | G4:2 E4:1 | F4:2 D4:1 | E4:1 D4:1 C4:1 | D4:2 E4:1 |
        G4:2 E4:1 | F4:1 E4:1 D4:1 | r:3 | r:3 |
        r:3 | D4:1 E4:1 F4:1 | E4:2 D4:1 | C4:3 |`,
      fingers: '3 | 53 | 42 | 321 | 23 | 53 | 432 | - | - | - | 234 | 32 | 1 |',
    },
    left: {
      notes: `r:1 | r:3 | r:3 | r:3 | r:3 | r:3 | r:3 | C4:1 B3:1 A3:1 | G3:3 |
        A3:1 B3:1 C4:1 | r:3 | r:3 | r:3 |`,
      fingers: '- | - | - | - | - | - | - | 123 | 4 | 321 | - | - | - |',
    },
  },
]);
