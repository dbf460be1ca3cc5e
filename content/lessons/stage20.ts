import {defineLessons} from './defineLessons';

/** The waltz bass in C, then in G and A minor. */
export const STAGE_20_LESSONS = defineLessons(20, [
  {
    title: {en: 'Oom-Pah-Pah', vi: 'Bùm chát chát'},
    tempoBpm: 84,
    beatsPerMeasure: 3,
    left: {
      notes: `C3:1 E3+G3:1 E3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        C3:1 E3+G3:1 E3+G3:1 | B2:1 F3+G3:1 F3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | C3+E3+G3:3 |`,
      fingers: '53131 | 53131 | 52121 | 53131 | 53131 | 52121 | 52121 | 531 |',
    },
  },
  {
    title: {en: 'Take a Bow', vi: 'Cúi chào nhau'},
    tempoBpm: 88,
    beatsPerMeasure: 3,
    right: {
      notes: `C4:2 D4:1 | E4:3 | C4:2 D4:1 | E4:3 |
        F4:2 E4:1 | D4:3 | D4:2 E4:1 | C4:3 |`,
      fingers: '12 | 3 | 12 | 3 | 43 | 2 | 23 | 1 |',
    },
    left: {
      notes: `C3:1 E3+G3:1 E3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        C3:1 E3+G3:1 E3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | B2:1 F3+G3:1 F3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | C3+E3+G3:3 |`,
      fingers: '53131 | 53131 | 53131 | 53131 | 52121 | 52121 | 52121 | 531 |',
    },
  },
  {
    title: {en: 'May I Have This Dance?', vi: 'Mình cùng nhảy nhé?'},
    tempoBpm: 92,
    beatsPerMeasure: 3,
    right: {
      notes: `G4:2 G4:1 | G4:1 F4:1 E4:1 | F4:2 F4:1 | D4:3 |
        G4:2 G4:1 | G4:1 F4:1 E4:1 | D4:1 E4:1 D4:1 | C4:3 |`,
      fingers: '55 | 543 | 44 | 2 | 55 | 543 | 232 | 1 |',
    },
    left: {
      notes: `C3:1 E3+G3:1 E3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | B2:1 F3+G3:1 F3+G3:1 |
        C3:1 E3+G3:1 E3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | C3+E3+G3:3 |`,
      fingers: '53131 | 53131 | 52121 | 52121 | 53131 | 53131 | 52121 | 531 |',
    },
  },
  {
    title: {en: 'Twirl the Other Way', vi: 'Xoay vòng ngược lại'},
    tempoBpm: 92,
    beatsPerMeasure: 3,
    right: {
      notes: `A4:1 G4:1 F4:1 | G4:2 G4:1 | F4:1 G4:1 F4:1 | D4:3 |
        A4:1 G4:1 F4:1 | G4:2 C4:1 | D4:1 F4:1 D4:1 | C4:3 |`,
      fingers: '543 | 44 | 343 | 2 | 543 | 41 | 232 | 1 |',
    },
    left: {
      notes: `C3:1 F3+A3:1 F3+A3:1 | C3:1 E3+G3:1 E3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | B2:1 F3+G3:1 F3+G3:1 |
        C3:1 F3+A3:1 F3+A3:1 | C3:1 E3+G3:1 E3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | C3+E3+G3:3 |`,
      fingers: '52121 | 53131 | 52121 | 52121 | 52121 | 53131 | 52121 | 531 |',
    },
  },
  {
    title: {en: "Owl's Waltz", vi: 'Điệu van của Cú'},
    tempoBpm: 96,
    beatsPerMeasure: 3,
    right: {
      notes: `E4:2 G4:1 | G4:1 F4:1 E4:1 | D4:2 F4:1 | F4:1 E4:1 D4:1 |
        E4:2 G4:1 | F4:1 E4:1 F4:1 | G4:1 F4:1 D4:1 | C4:3 |`,
      fingers: '35 | 543 | 24 | 432 | 35 | 434 | 542 | 1 |',
    },
    left: {
      notes: `C3:1 E3+G3:1 E3+G3:1 | C3:1 E3+G3:1 E3+G3:1 |
        B2:1 F3+G3:1 F3+G3:1 | B2:1 F3+G3:1 F3+G3:1 |
        C3:1 E3+G3:1 E3+G3:1 | C3:1 F3+A3:1 F3+A3:1 |
        B2:1 F3+G3:1 F3+G3:1 | C3+E3+G3:3 |`,
      fingers: '53131 | 53131 | 52121 | 52121 | 53131 | 52121 | 52121 | 531 |',
    },
  },
  {
    title: {en: 'Moon Rabbit', vi: 'Thỏ ngọc'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 r:1 G4:1 r:1 | E4:1 E4:0.5 F4:0.5 E4:2 |
        D4:1 r:1 G4:1 r:1 | F4:1 F4:0.5 E4:0.5 D4:2 |
        C4:1 r:1 G4:1 r:1 | E4:1 E4:0.5 F4:0.5 G4:1 E4:1 |
        F4:1 E4:0.5 D4:0.5 D4:1 D4:1 | C4:4 |`,
      fingers: '15 | 3343 | 25 | 4432 | 15 | 33453 | 43222 | 1 |',
    },
    left: {
      notes: `C3:1 E3:1 G3:2 | C3:1 E3:1 G3:2 | B2:1 F3:1 G3:2 | B2:1 F3:1 G3:2 |
        C3:1 E3:1 G3:2 | C3:1 E3:1 G3:2 | B2:1 F3:1 G3:2 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Planets Go Round', vi: 'Hành tinh quay tròn'},
    tempoBpm: 96,
    beatsPerMeasure: 3,
    keySignature: 1,
    right: {
      notes: `G4:1 A4:1 B4:1 | D5:2 B4:1 | C5:1 B4:1 A4:1 | B4:3 |
        A4:1 B4:1 C5:1 | C5:2 A4:1 | D5:1 C5:1 B4:1 | C5:3 |
        G4:1 A4:1 B4:1 | D5:2 B4:1 | A4:1 B4:1 A4:1 | G4:3 |`,
      fingers: '123 | 53 | 432 | 3 | 234 | 42 | 543 | 4 | 123 | 53 | 232 | 1 |',
    },
    left: {
      notes: `G3:1 B3+D4:1 B3+D4:1 | G3:1 B3+D4:1 B3+D4:1 |
        F#3:1 C4+D4:1 C4+D4:1 | G3:1 B3+D4:1 B3+D4:1 |
        A3:1 C4+E4:1 C4+E4:1 | A3:1 C4+E4:1 C4+E4:1 |
        G#3:1 D4+E4:1 D4+E4:1 | A3:1 C4+E4:1 C4+E4:1 |
        G3:1 B3+D4:1 B3+D4:1 | G3:1 B3+D4:1 B3+D4:1 |
        F#3:1 C4+D4:1 C4+D4:1 | G3+B3+D4:3 |`,
      fingers: `53131 | 53131 | 52121 | 53131 | 53131 | 53131 | 52121 | 53131 |
        53131 | 53131 | 52121 | 531 |`,
    },
  },
  {
    title: {en: 'Shadow Waltz', vi: 'Điệu van bóng đêm'},
    tempoBpm: 96,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `C5:1 | E5:2 D#5:0.5 E5:0.5 | C5:2 A4:1 | D5:2 C5:0.5 D5:0.5 | B4:2 C5:1 |
        E5:2 D#5:0.5 E5:0.5 | C5:2 A4:1 | B4:1.5 C5:0.5 B4:1 | A4:3 |`,
      fingers: '3 | 545 | 31 | 434 | 23 | 545 | 31 | 232 | 1 |',
    },
    left: {
      notes: `r:1 | A3:1 C4+E4:1 C4+E4:1 | A3:1 C4+E4:1 C4+E4:1 |
        A3:1 D4+F4:1 D4+F4:1 | G#3:1 D4+E4:1 D4+E4:1 |
        A3:1 C4+E4:1 C4+E4:1 | A3:1 C4+E4:1 C4+E4:1 |
        G#3:1 D4+E4:1 D4+E4:1 | A3+C4+E4:3 |`,
      fingers: `- | 53131 | 53131 | 52121 | 52121 |
        53131 | 53131 | 52121 | 531 |`,
    },
  },
  {
    title: {en: 'Lady of the Moon', vi: 'Chị Hằng Nga'},
    tempoBpm: 96,
    beatsPerMeasure: 3,
    keySignature: 1,
    right: {
      notes: `D5:2 B4:0.5 A4:0.5 | G4:2 A4:1 | B4:1 D5:0.5 B4:0.5 G4:1 | A4:3 |
        D5:2 B4:0.5 A4:0.5 | G4:2 B4:1 | A4:1 B4:0.5 A4:0.5 A4:1 | G4:3 |`,
      fingers: '532 | 12 | 3531 | 2 | 532 | 13 | 2322 | 1 |',
    },
    left: {
      notes: `G3:1 B3+D4:1 B3+D4:1 | G3:1 B3+D4:1 B3+D4:1 |
        G3:1 B3+D4:1 B3+D4:1 | F#3:1 C4+D4:1 C4+D4:1 |
        G3:1 B3+D4:1 B3+D4:1 | G3:1 B3+D4:1 B3+D4:1 |
        F#3:1 C4+D4:1 C4+D4:1 | G3+B3+D4:3 |`,
      fingers: '53131 | 53131 | 53131 | 52121 | 53131 | 53131 | 52121 | 531 |',
    },
  },
  {
    title: {en: 'The Moonlight Ball', vi: 'Dạ hội đêm trăng'},
    tempoBpm: 108,
    beatsPerMeasure: 3,
    keySignature: 1,
    right: {
      notes: `B4:1.5 C5:0.5 D5:1 | D5:1 E5:1 D5:1 | E5:1.5 D5:0.5 C5:1 | D5:3 |
        C5:1.5 B4:0.5 A4:1 | B4:2 G4:1 | A4:1 B4:1 C5:1 | D5:3 |
        B4:1.5 C5:0.5 D5:1 | D5:1 E5:1 D5:1 | E5:1.5 F#5:0.5 G5:1 | D5:3 |
        E5:1 D5:1 C5:1 | B4:2 G4:1 | A4:1.5 B4:0.5 A4:1 | G4:3 |`,
      fingers: `312 | 232 | 321 | 2 | 132 | 31 | 231 | 2 |
        312 | 232 | 345 | 2 | 321 | 31 | 232 | 1 |`,
    },
    left: {
      notes: `G3:1 B3+D4:1 B3+D4:1 | G3:1 B3+D4:1 B3+D4:1 |
        G3:1 C4+E4:1 C4+E4:1 | G3:1 B3+D4:1 B3+D4:1 |
        F#3:1 C4+D4:1 C4+D4:1 | G3:1 B3+D4:1 B3+D4:1 |
        F#3:1 C4+D4:1 C4+D4:1 | F#3:1 C4+D4:1 C4+D4:1 |
        G3:1 B3+D4:1 B3+D4:1 | G3:1 B3+D4:1 B3+D4:1 |
        G3:1 C4+E4:1 C4+E4:1 | G3:1 B3+D4:1 B3+D4:1 |
        G3:1 C4+E4:1 C4+E4:1 | G3:1 B3+D4:1 B3+D4:1 |
        F#3:1 C4+D4:1 C4+D4:1 | G3+B3+D4:3 |`,
      fingers: `53131 | 53131 | 52121 | 53131 | 52121 | 53131 | 52121 | 52121 |
        53131 | 53131 | 52121 | 53131 | 52121 | 53131 | 52121 | 531 |`,
    },
  },
]);
