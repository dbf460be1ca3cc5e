import {defineLessons} from './defineLessons';

/** The left hand plays melodies from low C, then the hands take turns. */
export const STAGE_3_LESSONS = defineLessons(3, [
  {
    title: {en: 'Good Morning, Left Hand', vi: 'Chào buổi sáng, tay trái'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    left: {
      notes: 'C3:2 C3:2 | D3:2 D3:2 | E3:1 E3:1 D3:1 D3:1 | C3:4 |',
      fingers: '55 | 44 | 3344 | 5 |',
    },
  },
  {
    title: {en: 'Heavy Bear Paws', vi: 'Bước chân bác gấu'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    left: {
      notes: 'C3:1 C3:1 E3:2 | C3:1 C3:1 E3:2 | D3:1 D3:1 E3:1 D3:1 | C3:4 |',
      fingers: '553 | 553 | 4434 | 5 |',
    },
  },
  {
    title: {en: 'Where Is the Honey?', vi: 'Mật ong ở đâu?'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    left: {
      notes: `C3:1 D3:1 E3:1 F3:1 | G3:1 G3:1 G3:2 | F3:1 F3:1 E3:1 E3:1 | D3:4 |
        C3:1 D3:1 E3:1 F3:1 | G3:1 G3:1 E3:2 | D3:1 E3:1 F3:1 D3:1 | C3:4 |`,
      fingers: '5432 | 111 | 2233 | 4 | 5432 | 113 | 4324 | 5 |',
    },
  },
  {
    title: {en: 'Down to the Den', vi: 'Xuống hang gấu'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    left: {
      notes: `G3:1 G3:1 F3:1 F3:1 | E3:1 F3:1 G3:2 | F3:1 F3:1 E3:1 E3:1 | D3:1 E3:1 F3:2 |
        G3:1 G3:1 F3:1 F3:1 | E3:2 C3:2 | D3:1 E3:1 D3:2 | C3:4 |`,
      fingers: '1122 | 321 | 2233 | 432 | 1122 | 35 | 434 | 5 |',
    },
  },
  {
    title: {en: 'Pass the Berry', vi: 'Chuyền quả dâu'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 E4:2 | r:4 | E4:1 F4:1 G4:2 | r:4 |
        F4:2 D4:2 | r:4 | E4:1 D4:1 C4:2 | r:4 |`,
      fingers: '123 | - | 345 | - | 42 | - | 321 | - |',
    },
    left: {
      notes: `r:4 | C3:1 D3:1 E3:2 | r:4 | E3:1 F3:1 G3:2 |
        r:4 | F3:2 D3:2 | r:4 | E3:1 D3:1 C3:2 |`,
      fingers: '- | 543 | - | 321 | - | 24 | - | 345 |',
    },
  },
  {
    title: {en: 'Daisy Chain', vi: 'Vòng hoa cúc'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 F4:1 E4:2 | D4:1 E4:1 D4:2 | C4:1 D4:1 E4:1 F4:1 | G4:2 E4:2 |
        E4:1 F4:1 E4:2 | D4:1 E4:1 D4:2 | C4:1 E4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '343 | 232 | 1234 | 53 | 343 | 232 | 1322 | 1 |',
    },
  },
  {
    title: {en: 'The Bumblebee Hums', vi: 'Ong bầu vo ve'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    left: {
      notes: `C3:2 G3:2 | G3:1 F3:1 E3:1 D3:1 | C3:2 G3:2 | G3:4 |
        F3:1 F3:1 E3:2 | D3:1 D3:1 G3:2 | F3:1 E3:1 D3:1 G3:1 | C3:4 |`,
      fingers: '51 | 1234 | 51 | 1 | 223 | 441 | 2341 | 5 |',
    },
  },
  {
    title: {en: 'Big Bear, Little Bear', vi: 'Gấu lớn, gấu con'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `r:4 | r:4 | G4:1 E4:1 G4:1 E4:1 | F4:1 E4:1 D4:2 |
        r:4 | r:4 | F4:1 D4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '- | - | 5353 | 432 | - | - | 4232 | 1 |',
    },
    left: {
      notes: `C3:1 C3:1 G3:1 G3:1 | E3:1 D3:1 C3:2 | r:4 | r:4 |
        C3:1 C3:1 G3:1 G3:1 | E3:1 F3:1 G3:2 | r:4 | r:4 |`,
      fingers: '5511 | 345 | - | - | 5511 | 321 | - | - |',
    },
  },
  {
    title: {en: 'Evening in the Meadow', vi: 'Chiều trên đồng cỏ'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 E4:1 G4:1 | D4:1 D4:1 E4:2 | r:4 | r:4 |
        G4:2 E4:1 G4:1 | E4:1 D4:1 C4:1 D4:1 | E4:2 D4:2 | C4:4 |`,
      fingers: '535 | 223 | - | - | 535 | 3212 | 32 | 1 |',
    },
    left: {
      notes: 'r:4 | r:4 | G3:2 E3:1 D3:1 | D3:4 | r:4 | r:4 | r:4 | C3:4 |',
      fingers: '- | - | 134 | 4 | - | - | - | 5 |',
    },
  },
  {
    title: {en: 'Berry Meadow Party', vi: 'Hội vui Đồng Cỏ Dâu'},
    tempoBpm: 92,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 E4:1 G4:1 G4:1 | F4:1 E4:1 D4:2 | r:4 | r:4 |
        C4:1 E4:1 G4:1 G4:1 | r:4 | F4:1 E4:1 D4:1 D4:1 | C4:4 |`,
      fingers: '1355 | 432 | - | - | 1355 | - | 4322 | 1 |',
    },
    left: {
      notes: `r:4 | r:4 | G3:1 F3:1 E3:1 D3:1 | E3:1 F3:1 G3:2 |
        r:4 | F3:1 E3:1 F3:1 G3:1 | r:4 | C3:4 |`,
      fingers: '- | - | 1234 | 321 | - | 2321 | - | 5 |',
    },
  },
]);
