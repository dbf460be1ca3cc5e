import {defineLessons} from './defineLessons';

/** The right hand opens to reach A, then changes position during long notes. */
export const STAGE_6_LESSONS = defineLessons(6, [
  {
    title: {en: 'Reach for the Apple', vi: 'Với tay hái táo'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `F4:1 G4:1 A4:2 | A4:1 G4:1 F4:2 | F4:1 G4:1 A4:1 A4:1 | G4:4 |
        F4:1 G4:1 A4:2 | A4:1 G4:1 F4:2 | D4:1 D4:1 C4:1 D4:1 | F4:4 |`,
      fingers: '345 | 543 | 3455 | 4 | 345 | 543 | 2212 | 3 |',
    },
  },
  {
    title: {en: 'Woodpecker', vi: 'Chim gõ kiến'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:1 A4:1 A4:1 r:1 | G4:1 F4:1 G4:2 | A4:1 A4:1 A4:1 r:1 | G4:1 F4:1 D4:2 |
        F4:1 F4:1 F4:1 r:1 | D4:1 C4:1 D4:2 | F4:1 F4:1 F4:1 r:1 | G4:1 G4:1 F4:2 |`,
      fingers: '555 | 434 | 555 | 432 | 333 | 212 | 333 | 443 |',
    },
  },
  {
    title: {en: 'Who Took My Acorn?', vi: 'Ai lấy hạt sồi rồi?'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 F4:1 F4:1 | G4:1 A4:1 G4:2 | F4:1 D4:1 F4:1 A4:1 | G4:4 |
        C4:1 D4:1 F4:1 F4:1 | G4:1 A4:1 G4:2 | A4:1 G4:1 F4:1 D4:1 | F4:4 |`,
      fingers: '1233 | 454 | 3235 | 4 | 1233 | 454 | 5432 | 3 |',
    },
  },
  {
    title: {en: 'Down to the Stream', vi: 'Xuống bờ suối'},
    tempoBpm: 92,
    beatsPerMeasure: 3,
    right: {
      notes: `A4:2 G4:1 | F4:2 D4:1 | F4:1 D4:1 C4:1 | D4:3 | r:3 | r:3 | r:3 | r:3 |
        A4:2 G4:1 | F4:2 D4:1 | C4:2 C4:1 | D4:3 |`,
      fingers: '54 | 32 | 321 | 2 | - | - | - | - | 54 | 32 | 11 | 2 |',
    },
    left: {
      notes: `r:3 | r:3 | r:3 | r:3 | G3:2 F3:1 | D3:2 C3:1 | D3:1 F3:1 F3:1 | G3:3 |
        r:3 | r:3 | r:3 | r:3 |`,
      fingers: '- | - | - | - | 12 | 45 | 422 | 1 | - | - | - | - |',
    },
  },
  {
    title: {en: 'Squirrel Climbs Up', vi: 'Sóc leo cây'},
    tempoBpm: 96,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 D4:1 D4:1 | F4:1 r:1 F4:1 r:1 | D4:1 D4:1 F4:1 F4:1 | G4:1 r:1 G4:1 r:1 |
        F4:1 F4:1 G4:1 G4:1 | A4:4 | A4:1 G4:1 F4:1 D4:1 | C4:1 D4:1 F4:2 |`,
      fingers: '1122 | 33 | 2233 | 44 | 3344 | 5 | 5432 | 123 |',
    },
  },
  {
    title: {en: "Hedgehog's Nap", vi: 'Nhím con ngủ trưa'},
    tempoBpm: 88,
    beatsPerMeasure: 3,
    right: {
      notes: `E4:1 E4:1 D4:1 | C4:2 E4:1 | G4:2 F4:1 | E4:3 |
        r:3 | r:3 | r:3 | r:3 |`,
      fingers: '332 | 13 | 54 | 3 | - | - | - | - |',
    },
    left: {
      notes: `r:3 | r:3 | r:3 | r:3 |
        E3:1 E3:1 D3:1 | C3:2 E3:1 | D3:2 D3:1 | C3:3 |`,
      fingers: '- | - | - | - | 334 | 53 | 44 | 5 |',
    },
  },
  {
    title: {en: 'Hop to a New Branch', vi: 'Chuyền sang cành mới'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 E4:1 E4:1 | E4:1 D4:1 C4:2 | A4:1 A4:1 G4:1 F4:1 | G4:4 |
        C4:1 D4:1 E4:1 E4:1 | E4:1 D4:1 C4:2 | A4:1 G4:1 F4:1 D4:1 | C4:4 |`,
      fingers: '1233 | 321 | 5543 | 4 | 1233 | 321 | 5432 | 1 |',
    },
  },
  {
    title: {en: "Fox's Fancy Tail", vi: 'Chiếc đuôi điệu đà'},
    tempoBpm: 100,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `C4:1 | A4:2 A4:1 | G4:1 F4:1 G4:1 | F4:2 D4:1 | C4:2 C4:1 |
        A4:2 A4:1 | G4:1 F4:1 G4:1 | A4:2 G4:1 | F4:3 |`,
      fingers: '1 | 55 | 434 | 32 | 11 | 55 | 434 | 54 | 3 |',
    },
  },
  {
    title: {en: 'Gathering Firewood', vi: 'Vào rừng nhặt củi'},
    tempoBpm: 96,
    beatsPerMeasure: 4,
    right: {
      notes: `D4:1 G4:1 G4:2 | A4:1 G4:1 F4:1 G4:1 | D4:2 C4:1 D4:1 | F4:2 D4:2 |
        r:4 | r:4 | F4:1 G4:1 A4:1 F4:1 | G4:4 |`,
      fingers: '244 | 5434 | 212 | 32 | - | - | 3453 | 4 |',
    },
    left: {
      notes: `r:4 | r:4 | r:4 | r:4 |
        D3:1 G3:1 G3:2 | F3:1 D3:1 C3:1 D3:1 | r:4 | r:4 |`,
      fingers: '- | - | - | - | 411 | 2454 | - | - |',
    },
  },
  {
    title: {en: 'Song of Maple Woods', vi: 'Bài ca Rừng Lá Phong'},
    tempoBpm: 104,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:2 E4:1 F4:1 | G4:2 E4:2 | A4:1 A4:1 G4:1 F4:1 | G4:4 | r:4 | r:4 | r:4 | r:4 |
        E4:2 E4:1 F4:1 | G4:2 C4:2 | A4:1 G4:1 F4:1 D4:1 | C4:4 |`,
      fingers: '334 | 53 | 5543 | 4 | - | - | - | - | 334 | 51 | 5432 | 1 |',
    },
    left: {
      notes: `r:4 | r:4 | r:4 | r:4 | E3:2 E3:1 F3:1 | G3:2 C3:2 | F3:1 E3:1 D3:1 C3:1 | D3:4 |
        r:4 | r:4 | r:4 | C3:4 |`,
      fingers: '- | - | - | - | 332 | 15 | 2345 | 4 | - | - | - | 5 |',
    },
  },
]);
