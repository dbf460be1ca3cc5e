import {defineSongs} from './defineSongs';

export const WORLD_SONGS = defineSongs([
  {
    id: 1,
    title: {en: 'Mary Had a Little Lamb', vi: 'Chú cừu nhỏ'},
    origin: {en: 'American traditional', vi: 'Dân ca Mỹ'},
    isFree: true,
    melodyStageId: 2,
    leftHandStageId: 7,
    tempoBpm: 100,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 D4:1 C4:1 D4:1 | E4:1 E4:1 E4:2 | D4:1 D4:1 D4:2 |
        E4:1 G4:1 G4:2 | E4:1 D4:1 C4:1 D4:1 | E4:1 E4:1 E4:1 E4:1 |
        D4:1 D4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '3212 | 333 | 222 | 355 | 3212 | 3333 | 2232 | 1 |',
    },
    left: {
      notes: 'C3:4 | C3:4 | G3:4 | C3:4 | C3:4 | C3:4 | G3:4 | C3:4 |',
      fingers: '5 | 5 | 1 | 5 | 5 | 5 | 1 | 5 |',
    },
  },
  {
    id: 3,
    title: {en: 'Ode to Joy', vi: 'Khúc hoan ca'},
    origin: {en: 'Beethoven, 1824', vi: 'Beethoven, 1824'},
    isFree: true,
    melodyStageId: 2,
    leftHandStageId: 7,
    tempoBpm: 100,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:1 F4:1 G4:1 | G4:1 F4:1 E4:1 D4:1 | C4:1 C4:1 D4:1 E4:1 |
        E4:1 D4:1 D4:2 | E4:1 E4:1 F4:1 G4:1 | G4:1 F4:1 E4:1 D4:1 |
        C4:1 C4:1 D4:1 E4:1 | D4:1 C4:1 C4:2 |`,
      fingers: '3345 | 5432 | 1123 | 322 | 3345 | 5432 | 1123 | 211 |',
    },
    left: {
      notes: 'C3:4 | G3:4 | C3:4 | G3:4 | C3:4 | G3:4 | C3:4 | G3:2 C3:2 |',
      fingers: '5 | 1 | 5 | 1 | 5 | 1 | 5 | 15 |',
    },
  },
  {
    id: 4,
    title: {en: 'Jingle Bells', vi: 'Chuông ngân vang'},
    origin: {en: 'Pierpont, 1857', vi: 'Pierpont, 1857'},
    isFree: true,
    melodyStageId: 2,
    leftHandStageId: 7,
    tempoBpm: 120,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:1 E4:1 E4:2 | E4:1 E4:1 E4:2 | E4:1 G4:1 C4:1 D4:1 | E4:4 |
        F4:1 F4:1 F4:1 F4:1 | F4:1 E4:1 E4:1 E4:1 | E4:1 D4:1 D4:1 E4:1 |
        D4:2 G4:2 | E4:1 E4:1 E4:2 | E4:1 E4:1 E4:2 | E4:1 G4:1 C4:1 D4:1 |
        E4:4 | F4:1 F4:1 F4:1 F4:1 | F4:1 E4:1 E4:1 E4:1 |
        G4:1 G4:1 F4:1 D4:1 | C4:4 |`,
      fingers: `333 | 333 | 3512 | 3 | 4444 | 4333 | 3223 | 25 | 333 | 333 | 3512 | 3 |
        4444 | 4333 | 5542 | 1 |`,
    },
    left: {
      notes: `C3:4 | C3:4 | C3:4 | C3:4 | F3:4 | C3:4 | D3:4 | G3:4 | C3:4 | C3:4 |
        C3:4 | C3:4 | F3:4 | C3:4 | G3:4 | C3:4 |`,
      fingers:
        '5 | 5 | 5 | 5 | 2 | 5 | 4 | 1 | 5 | 5 | 5 | 5 | 2 | 5 | 1 | 5 |',
    },
  },
  {
    id: 5,
    title: {en: 'Twinkle, Twinkle, Little Star', vi: 'Ngôi sao lấp lánh'},
    origin: {en: 'French traditional', vi: 'Dân ca Pháp'},
    isFree: false,
    melodyStageId: 6,
    leftHandStageId: 15,
    tempoBpm: 96,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 G4:1 G4:1 | A4:1 A4:1 G4:2 | F4:1 F4:1 E4:1 E4:1 |
        D4:1 D4:1 C4:2 | G4:1 G4:1 F4:1 F4:1 | E4:1 E4:1 D4:2 |
        G4:1 G4:1 F4:1 F4:1 | E4:1 E4:1 D4:2 | C4:1 C4:1 G4:1 G4:1 |
        A4:1 A4:1 G4:2 | F4:1 F4:1 E4:1 E4:1 | D4:1 D4:1 C4:2 |`,
      fingers: `1144 | 554 | 4433 | 221 | 5544 | 332 | 5544 | 332 | 1144 | 554 | 4433 |
        221 |`,
    },
    left: {
      notes: `C3+E3+G3:4 | C3+F3+A3:2 C3+E3+G3:2 | C3+F3+A3:2 C3+E3+G3:2 |
        B2+F3+G3:2 C3+E3+G3:2 | C3+E3+G3:2 C3+F3+A3:2 | C3+E3+G3:2 B2+F3+G3:2 |
        C3+E3+G3:2 C3+F3+A3:2 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |
        C3+F3+A3:2 C3+E3+G3:2 | C3+F3+A3:2 C3+E3+G3:2 | B2+F3+G3:2 C3+E3+G3:2 |`,
      fingers: `531 | 521531 | 521531 | 521531 | 531521 | 531521 | 531521 | 531521 |
        531 | 521531 | 521531 | 521531 |`,
    },
  },
  {
    id: 7,
    title: {en: 'Are You Sleeping?', vi: 'Kìa con bướm vàng'},
    origin: {en: 'French traditional', vi: 'Dân ca Pháp'},
    isFree: false,
    melodyStageId: 8,
    leftHandStageId: 9,
    tempoBpm: 104,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 E4:1 C4:1 | C4:1 D4:1 E4:1 C4:1 | E4:1 F4:1 G4:2 |
        E4:1 F4:1 G4:2 | G4:0.5 A4:0.5 G4:0.5 F4:0.5 E4:1 C4:1 |
        G4:0.5 A4:0.5 G4:0.5 F4:0.5 E4:1 C4:1 | C4:1 G3:1 C4:2 |
        C4:1 G3:1 C4:2 |`,
      fingers: '1231 | 1231 | 234 | 234 | 454321 | 454321 | 313 | 313 |',
    },
    left: {
      notes: `C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3:4 |
        C3:4 |`,
      fingers: '51 | 51 | 51 | 51 | 51 | 51 | 5 | 5 |',
    },
  },
  {
    id: 9,
    title: {en: 'Sakura', vi: 'Hoa anh đào'},
    origin: {en: 'Japanese traditional', vi: 'Dân ca Nhật Bản'},
    isFree: false,
    melodyStageId: 10,
    leftHandStageId: 10,
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:1 A4:1 B4:2 | A4:1 A4:1 B4:2 | A4:1 B4:1 C5:1 B4:1 |
        A4:1 B4:0.5 A4:0.5 F4:2 | E4:1 C4:1 E4:1 F4:1 |
        E4:1 E4:0.5 C4:0.5 B3:2 | A4:1 B4:1 C5:1 B4:1 |
        A4:1 B4:0.5 A4:0.5 F4:2 | E4:1 C4:1 E4:1 F4:1 |
        E4:1 E4:0.5 C4:0.5 B3:2 | A4:1 A4:1 B4:2 | A4:1 A4:1 B4:2 |
        E4:1 F4:1 B4:0.5 A4:0.5 F4:1 | E4:4 |`,
      fingers: `223 | 223 | 2343 | 2321 | 4245 | 4421 | 2343 | 2321 | 4245 | 4421 |
        223 | 223 | 12542 | 1 |`,
    },
    left: {
      notes: `A3:4 | A3:4 | A3:4 | D3:4 | A3:4 | E3:4 | A3:4 | D3:4 | A3:4 | E3:4 |
        A3:4 | A3:4 | D3:4 | E3:4 |`,
      fingers: '1 | 1 | 1 | 5 | 1 | 4 | 1 | 5 | 1 | 4 | 1 | 1 | 5 | 4 |',
    },
  },
  {
    id: 10,
    title: {en: 'Happy Birthday', vi: 'Chúc mừng sinh nhật'},
    origin: {en: 'Hill, 1893', vi: 'Hill, 1893'},
    isFree: false,
    melodyStageId: 11,
    leftHandStageId: 11,
    tempoBpm: 96,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    keySignature: -1,
    right: {
      notes: `C4:0.5 C4:0.5 | D4:1 C4:1 F4:1 | E4:2 C4:0.5 C4:0.5 | D4:1 C4:1 G4:1 |
        F4:2 C4:0.5 C4:0.5 | C5:1 A4:1 F4:1 | E4:1 D4:1 Bb4:0.5 Bb4:0.5 |
        A4:1 F4:1 G4:1 | F4:3 |`,
      fingers: '11 | 214 | 311 | 215 | 411 | 543 | 2144 | 312 | 1 |',
    },
    left: {
      notes:
        'r:1 | F3:3 | C3:3 | C3:3 | F3:3 | F3:3 | Bb3:3 | F3:2 C3:1 | F3:3 |',
      fingers: '- | 2 | 5 | 5 | 2 | 2 | 1 | 25 | 2 |',
    },
  },
  {
    id: 11,
    title: {en: 'London Bridge', vi: 'Cầu Luân Đôn'},
    origin: {en: 'English traditional', vi: 'Dân ca Anh'},
    isFree: false,
    melodyStageId: 14,
    leftHandStageId: 14,
    tempoBpm: 108,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1.5 A4:0.5 G4:1 F4:1 | E4:1 F4:1 G4:2 | D4:1 E4:1 F4:2 |
        E4:1 F4:1 G4:2 | G4:1.5 A4:0.5 G4:1 F4:1 | E4:1 F4:1 G4:2 | D4:2 G4:2 |
        E4:1 C4:3 |`,
      fingers: '4543 | 234 | 123 | 234 | 4543 | 234 | 25 | 31 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 | C3+E3+G3:4 |
        C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 521 | 531 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    id: 15,
    title: {en: 'Minuet in G', vi: 'Minuet giọng Sol trưởng'},
    origin: {en: 'Petzold, about 1725', vi: 'Petzold, khoảng 1725'},
    isFree: false,
    melodyStageId: 17,
    leftHandStageId: 17,
    tempoBpm: 100,
    beatsPerMeasure: 3,
    keySignature: 1,
    right: {
      notes: `D5:1 G4:0.5 A4:0.5 B4:0.5 C5:0.5 | D5:1 G4:1 G4:1 |
        E5:1 C5:0.5 D5:0.5 E5:0.5 F#5:0.5 | G5:1 G4:1 G4:1 |
        C5:1 D5:0.5 C5:0.5 B4:0.5 A4:0.5 | B4:1 C5:0.5 B4:0.5 A4:0.5 G4:0.5 |
        F#4:1 G4:0.5 A4:0.5 B4:0.5 G4:0.5 | A4:3 |
        D5:1 G4:0.5 A4:0.5 B4:0.5 C5:0.5 | D5:1 G4:1 G4:1 |
        E5:1 C5:0.5 D5:0.5 E5:0.5 F#5:0.5 | G5:1 G4:1 G4:1 |
        C5:1 D5:0.5 C5:0.5 B4:0.5 A4:0.5 | B4:1 C5:0.5 B4:0.5 A4:0.5 G4:0.5 |
        A4:1 B4:0.5 A4:0.5 G4:0.5 F#4:0.5 | G4:3 |`,
      fingers: `51234 | 511 | 31234 | 511 | 45432 | 34321 | 21231 | 2 | 51234 | 511 |
        31234 | 511 | 45432 | 34321 | 23212 | 1 |`,
    },
    left: {
      notes: `G3:3 | B3:3 | C4:3 | B3:3 | A3:3 | G3:3 | D4:3 | D4:3 | G3:3 | B3:3 |
        C4:3 | B3:3 | A3:3 | G3:3 | D4:3 | G3:3 |`,
      fingers:
        '5 | 3 | 2 | 3 | 4 | 5 | 1 | 1 | 5 | 3 | 2 | 3 | 4 | 5 | 1 | 5 |',
    },
  },
  {
    id: 17,
    title: {en: 'Silent Night', vi: 'Đêm thánh vô cùng'},
    origin: {en: 'Gruber, 1818', vi: 'Gruber, 1818'},
    isFree: false,
    melodyStageId: 18,
    leftHandStageId: 18,
    tempoBpm: 84,
    beatsPerMeasure: 3,
    right: {
      notes: `G4:1.5 A4:0.5 G4:1 | E4:3 | G4:1.5 A4:0.5 G4:1 | E4:3 | D5:2 D5:1 |
        B4:3 | C5:2 C5:1 | G4:3 | A4:2 A4:1 | C5:1.5 B4:0.5 A4:1 |
        G4:1.5 A4:0.5 G4:1 | E4:3 | A4:2 A4:1 | C5:1.5 B4:0.5 A4:1 |
        G4:1.5 A4:0.5 G4:1 | E4:3 | D5:2 D5:1 | F5:1.5 D5:0.5 B4:1 | C5:3 |
        E5:3 | C5:1 G4:1 E4:1 | G4:1.5 F4:0.5 D4:1 | C4:3 |`,
      fingers: `232 | 1 | 232 | 1 | 55 | 3 | 44 | 1 | 33 | 543 | 232 | 1 | 33 | 543 |
        232 | 1 | 33 | 531 | 2 | 4 | 532 | 432 | 1 |`,
    },
    left: {
      notes: `E3+G3:3 | E3+G3:3 | E3+G3:3 | E3+G3:3 | F3+G3:3 | F3+G3:3 | E3+G3:3 |
        E3+G3:3 | F3+A3:3 | F3+A3:3 | E3+G3:3 | E3+G3:3 | F3+A3:3 | F3+A3:3 |
        E3+G3:3 | E3+G3:3 | F3+G3:3 | F3+G3:3 | E3+G3:3 | E3+G3:3 | E3+G3:3 |
        F3+G3:3 | E3+G3:3 |`,
      fingers: `31 | 31 | 31 | 31 | 21 | 21 | 31 | 31 | 21 | 21 | 31 | 31 | 21 | 21 |
        31 | 31 | 21 | 21 | 31 | 31 | 31 | 21 | 31 |`,
    },
  },
  {
    id: 18,
    title: {en: 'Für Elise', vi: 'Thư gửi Elise'},
    origin: {en: 'Beethoven, 1810', vi: 'Beethoven, 1810'},
    isFree: false,
    melodyStageId: 19,
    leftHandStageId: 19,
    tempoBpm: 96,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `E5:0.5 D#5:0.5 | E5:0.5 D#5:0.5 E5:0.5 B4:0.5 D5:0.5 C5:0.5 |
        A4:1.5 C4:0.5 E4:0.5 A4:0.5 | B4:1.5 E4:0.5 G#4:0.5 B4:0.5 |
        C5:1.5 E4:0.5 E5:0.5 D#5:0.5 |
        E5:0.5 D#5:0.5 E5:0.5 B4:0.5 D5:0.5 C5:0.5 |
        A4:1.5 C4:0.5 E4:0.5 A4:0.5 | B4:1.5 E4:0.5 C5:0.5 B4:0.5 | A4:3 |`,
      fingers: '54 | 545243 | 1124 | 5134 | 5154 | 545243 | 1124 | 5154 | 3 |',
    },
    left: {
      notes: 'r:1 | r:3 | A3:3 | E3:3 | A3:3 | r:3 | A3:3 | E3:3 | A3:3 |',
      fingers: '- | - | 1 | 4 | 1 | - | 1 | 4 | 1 |',
    },
  },
]);
