import {defineLessons} from './defineLessons';

/** The Alberti bass, then concert pieces that use every pattern. */
export const STAGE_21_LESSONS = defineLessons(21, [
  {
    title: {en: "Firefly's Flight", vi: 'Đom đóm bay'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    left: {
      notes: `C3:1 G3:1 E3:1 G3:1 | C3:1 G3:1 E3:1 G3:1 | C3:1 A3:1 F3:1 A3:1 | C3:1 G3:1 E3:1 G3:1 |
        B2:1 G3:1 F3:1 G3:1 | C3:1 G3:1 E3:1 G3:1 | B2:1 G3:1 F3:1 G3:1 | C3+E3+G3:4 |`,
      fingers: '5131 | 5131 | 5121 | 5131 | 5121 | 5131 | 5121 | 531 |',
    },
  },
  {
    title: {en: 'Tuning Up', vi: 'So dây đàn'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:2 G4:2 | G4:4 | C4:2 G4:2 | G4:4 |
        F4:2 D4:2 | E4:2 C4:2 | D4:2 D4:2 | C4:4 |`,
      fingers: '15 | 5 | 15 | 5 | 42 | 31 | 22 | 1 |',
    },
    left: {
      notes: `C3:1 G3:1 E3:1 G3:1 | B2:1 G3:1 F3:1 G3:1 | C3:1 G3:1 E3:1 G3:1 | C3:1 G3:1 E3:1 G3:1 |
        B2:1 G3:1 F3:1 G3:1 | C3:1 G3:1 E3:1 G3:1 | B2:1 G3:1 F3:1 G3:1 | C3+E3+G3:4 |`,
      fingers: '5131 | 5121 | 5131 | 5131 | 5121 | 5131 | 5121 | 531 |',
    },
  },
  {
    title: {en: 'Is Everyone Ready?', vi: 'Sẵn sàng chưa nào?'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 E4:1 F4:1 | G4:1 G4:1 C4:2 | F4:2 F4:1 E4:1 | D4:4 |
        G4:2 E4:1 F4:1 | G4:1 G4:1 C4:2 | D4:1 E4:1 F4:1 D4:1 | C4:4 |`,
      fingers: '534 | 551 | 443 | 2 | 534 | 551 | 2342 | 1 |',
    },
    left: {
      notes: `C3:1 G3:1 E3:1 G3:1 | C3:1 G3:1 E3:1 G3:1 | C3:1 A3:1 F3:1 A3:1 | B2:1 G3:1 F3:1 G3:1 |
        C3:1 G3:1 E3:1 G3:1 | C3:1 G3:1 E3:1 G3:1 | B2:1 G3:1 F3:1 G3:1 | C3+E3+G3:4 |`,
      fingers: '5131 | 5131 | 5121 | 5121 | 5131 | 5131 | 5121 | 531 |',
    },
  },
  {
    title: {en: 'The Curtain Rises', vi: 'Màn nhung mở ra'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `G4:2 B4:1 C5:1 | D5:2 D5:2 | C5:2 A4:1 B4:1 | C5:2 C5:2 |
        B4:2 G4:1 A4:1 | B4:1 C5:1 D5:1 B4:1 | A4:2 C5:1 A4:1 | G4:4 |`,
      fingers: '134 | 55 | 423 | 44 | 312 | 3453 | 242 | 1 |',
    },
    left: {
      notes: `G3:1 D4:1 B3:1 D4:1 | G3:1 D4:1 B3:1 D4:1 | F#3:1 D4:1 C4:1 D4:1 | F#3:1 D4:1 C4:1 D4:1 |
        G3:1 D4:1 B3:1 D4:1 | G3:1 D4:1 B3:1 D4:1 | F#3:1 D4:1 C4:1 D4:1 | G3+B3+D4:4 |`,
      fingers: '5131 | 5131 | 5121 | 5121 | 5131 | 5131 | 5121 | 531 |',
    },
  },
  {
    title: {en: 'The Comet', vi: 'Sao chổi'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:2 C5:1 D5:0.5 E5:0.5 | E5:2 A5:2 | A5:1 G5:0.5 F5:0.5 D5:2 | E5:4 |
        A4:2 C5:1 D5:0.5 E5:0.5 | F5:2 D5:2 | B4:1.5 C5:0.5 B4:2 | A4:4 |`,
      fingers: '1312 | 25 | 5431 | 2 | 1312 | 31 | 232 | 1 |',
    },
    left: {
      notes: `A3:1 E4:1 C4:1 E4:1 | A3:1 E4:1 C4:1 E4:1 | A3:1 F4:1 D4:1 F4:1 | G#3:1 E4:1 D4:1 E4:1 |
        A3:1 E4:1 C4:1 E4:1 | A3:1 F4:1 D4:1 F4:1 | G#3:1 E4:1 D4:1 E4:1 | A3+C4+E4:4 |`,
      fingers: '5131 | 5131 | 5121 | 5121 | 5131 | 5121 | 5121 | 531 |',
    },
  },
  {
    title: {en: "Do and Re's March", vi: 'Hành khúc Gấu và Cáo'},
    tempoBpm: 96,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1.5 C4:0.5 C4:1 E4:1 | G4:1 G4:1 E4:2 | F4:1.5 F4:0.5 F4:1 F4:1 | E4:2 D4:2 |
        C4:1.5 C4:0.5 C4:1 E4:1 | G4:1 G4:1 E4:2 | F4:1.5 E4:0.5 D4:1 G4:1 | C4:4 |`,
      fingers: '1113 | 553 | 4444 | 32 | 1113 | 553 | 4325 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | C3+F3+A3:4 | C3+E3+G3:2 B2+F3+G3:2 |
        C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 521 | 531521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: "Mi and Fa's Waltz", vi: 'Điệu van của Mèo và Ếch'},
    tempoBpm: 104,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `G4:1 | C5:1.5 B4:0.5 C5:1 | G4:2 G4:1 | A4:1.5 G4:0.5 A4:1 | F4:2 F4:1 |
        F4:1 G4:1 F4:1 | E4:2 C4:1 | D4:1 E4:1 F4:1 | G4:2 G4:1 |
        C5:1.5 B4:0.5 C5:1 | A4:2 A4:1 | G4:1 A4:1 B4:1 | C5:3 |`,
      fingers: `2 | 545 | 22 | 323 | 11 | 121 | 31 | 231 | 22 |
        545 | 33 | 234 | 5 |`,
    },
    left: {
      notes: `r:1 | C3:1 E3+G3:1 E3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        C3:1 F3+A3:1 F3+A3:1 | C3:1 F3+A3:1 F3+A3:1 |
        B2:1 F3+G3:1 F3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | B2:1 F3+G3:1 F3+G3:1 |
        C3:1 E3+G3:1 E3+G3:1 | C3:1 F3+A3:1 F3+A3:1 |
        B2:1 F3+G3:1 F3+G3:1 | C3+E3+G3:3 |`,
      fingers: `- | 53131 | 53131 | 52121 | 52121 | 52121 | 53131 | 52121 | 52121 |
        53131 | 52121 | 52121 | 531 |`,
    },
  },
  {
    title: {en: "Sol and La's Serenade", vi: 'Dạ khúc của Rùa và Voi'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `E5:2 C5:1.5 B4:0.5 | A4:1 B4:1 C5:2 |
        D5:2 D5:1.5 C5:0.5 | B4:4 |
        C5:1 C5:0.5 D5:0.5 E5:1 C5:1 | D5:1 D5:0.5 C5:0.5 D5:2 |
        E5:1 D#5:0.5 E5:0.5 C5:1 A4:1 | B4:2 E5:2 |
        E5:2 C5:1.5 B4:0.5 | A4:1 B4:1 C5:2 |
        B4:1 A4:1 G#4:2 | A4:4 |`,
      fingers: `532 | 123 | 443 | 2 | 33453 | 4434 | 54531 | 25 |
        532 | 123 | 212 | 1 |`,
    },
    left: {
      notes: `A3:1 C4:1 E4:2 | A3:1 C4:1 E4:2 | A3:1 D4:1 F4:2 | G#3:1 D4:1 E4:2 |
        A3:1 E4:1 C4:1 E4:1 | A3:1 F4:1 D4:1 F4:1 | A3:1 E4:1 C4:1 E4:1 | G#3:1 E4:1 D4:1 E4:1 |
        A3:1 C4:1 E4:2 | A3:1 C4:1 E4:2 | G#3:1 D4:1 E4:2 | A3+C4+E4:4 |`,
      fingers: `531 | 531 | 521 | 521 | 5131 | 5121 | 5131 | 5121 |
        531 | 531 | 521 | 531 |`,
    },
  },
  {
    title: {en: "Si's Lullaby", vi: 'Lời ru của Cú Si'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:2 D4:0.5 F4:0.5 G4:1 | A4:1.5 G4:0.5 F4:2 | G4:2 F4:0.5 D4:0.5 C4:1 | D4:4 |
        C4:2 D4:0.5 F4:0.5 G4:1 | A4:1.5 G4:0.5 F4:1 A4:1 | G4:1.5 F4:0.5 D4:1 F4:1 | G4:4 |
        A4:2 A4:0.5 G4:0.5 F4:1 | G4:2 C4:2 | D4:1.5 F4:0.5 D4:2 | C4:4 |`,
      fingers: `1234 | 543 | 4321 | 2 | 1234 | 5435 | 4323 | 4 |
        5543 | 41 | 232 | 1 |`,
    },
    left: {
      notes: `C3:1 E3:1 G3:2 | C3:1 F3:1 A3:2 | C3:1 E3:1 G3:2 | B2:1 F3:1 G3:2 |
        C3:1 E3:1 G3:2 | C3:1 F3:1 A3:2 | B2:1 F3:1 G3:2 | C3:1 E3:1 G3:2 |
        C3:1 A3:1 F3:1 A3:1 | C3:1 G3:1 E3:1 G3:1 | B2:1 F3:1 G3:2 | C3+E3+G3:4 |`,
      fingers: `531 | 521 | 531 | 521 | 531 | 521 | 521 | 531 |
        5121 | 5131 | 521 | 531 |`,
    },
  },
  {
    title: {en: "Seven Friends' Finale", vi: 'Bảy người bạn cùng hát'},
    tempoBpm: 100,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 C4:2 | E4:1 E4:0.5 F4:0.5 G4:2 | A4:1.5 G4:0.5 F4:1 A4:1 | G4:4 |
        F4:1 G4:0.5 A4:0.5 G4:1 F4:1 | E4:2 C4:2 | D4:1 D4:0.5 E4:0.5 F4:1 E4:1 | D4:4 |
        C4:1 C4:1 C4:2 | E4:1 E4:0.5 F4:0.5 G4:2 | A4:1.5 B4:0.5 C5:1 A4:1 | G4:4 |
        C4:1 D4:0.5 E4:0.5 F4:1 G4:1 | A4:2 A4:2 | G4:1.5 A4:0.5 B4:1 B4:1 | C5:4 |`,
      fingers: `111 | 3312 | 3213 | 2 | 12321 | 31 | 22343 | 2 |
        111 | 3312 | 3453 | 2 | 12312 | 33 | 2344 | 5 |`,
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | C3+F3+A3:4 | C3+E3+G3:4 |
        B2:1 F3:1 G3:2 | C3:1 E3:1 G3:2 | B2:1 F3:1 G3:2 | B2:1 F3:1 G3:2 |
        C3:1 G3:1 E3:1 G3:1 | C3:1 G3:1 E3:1 G3:1 | C3:1 A3:1 F3:1 A3:1 | C3:1 G3:1 E3:1 G3:1 |
        C3:1 G3:1 E3:1 G3:1 | C3:1 A3:1 F3:1 A3:1 | B2+F3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |`,
      fingers: `531 | 531 | 521 | 531 | 521 | 531 | 521 | 521 |
        5131 | 5131 | 5121 | 5131 | 5131 | 5121 | 521521 | 531 |`,
    },
  },
]);
