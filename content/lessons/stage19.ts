import {defineLessons} from './defineLessons';

/** Broken chords in C, then in G and A minor. */
export const STAGE_19_LESSONS = defineLessons(19, [
  {
    title: {en: 'Stars Come Out', vi: 'Sao lên rồi'},
    tempoBpm: 72,
    beatsPerMeasure: 3,
    left: {
      notes: `C3:1 E3:1 G3:1 | C3:1 E3:1 G3:1 | C3:1 F3:1 A3:1 | C3:1 F3:1 A3:1 |
        C3:1 E3:1 G3:1 | B2:1 F3:1 G3:1 | B2:1 F3:1 G3:1 | C3+E3+G3:3 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Blink, Little Firefly', vi: 'Đom đóm lập lòe'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 G4:2 | E4:4 | G4:2 G4:2 | E4:4 |
        F4:2 F4:2 | D4:4 | D4:2 D4:2 | C4:4 |`,
      fingers: '55 | 3 | 55 | 3 | 44 | 2 | 22 | 1 |',
    },
    left: {
      notes: `C3:1 E3:1 G3:2 | C3:1 E3:1 G3:2 | C3:1 E3:1 G3:2 | C3:1 E3:1 G3:2 |
        C3:1 F3:1 A3:2 | B2:1 F3:1 G3:2 | B2:1 F3:1 G3:2 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 531 | 531 | 521 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'How Many Stars?', vi: 'Có bao nhiêu vì sao?'},
    tempoBpm: 80,
    beatsPerMeasure: 3,
    right: {
      notes: `E4:2 F4:1 | G4:3 | F4:2 E4:1 | D4:3 |
        E4:2 F4:1 | G4:2 E4:1 | D4:2 D4:1 | C4:3 |`,
      fingers: '34 | 5 | 43 | 2 | 34 | 53 | 22 | 1 |',
    },
    left: {
      notes: `C3:1 E3:1 G3:1 | C3:1 E3:1 G3:1 | C3:1 F3:1 A3:1 | B2:1 F3:1 G3:1 |
        C3:1 E3:1 G3:1 | C3:1 E3:1 G3:1 | B2:1 F3:1 G3:1 | C3+E3+G3:3 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Falling Star', vi: 'Ngôi sao băng'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C5:2 C5:1 B4:1 | A4:4 | G4:2 G4:1 F4:1 | E4:4 |
        F4:2 F4:1 E4:1 | D4:4 | D4:2 E4:1 D4:1 | C4:4 |`,
      fingers: '554 | 3 | 221 | 3 | 443 | 2 | 232 | 1 |',
    },
    left: {
      notes: `C3:1 E3:1 G3:2 | C3:1 F3:1 A3:2 | C3:1 E3:1 G3:2 | C3:1 E3:1 G3:2 |
        C3:1 F3:1 A3:2 | B2:1 F3:1 G3:2 | B2:1 F3:1 G3:2 | C3+E3+G3:4 |`,
      fingers: '531 | 521 | 531 | 531 | 521 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Rocking the Moon', vi: 'Ru trăng ngủ'},
    tempoBpm: 80,
    beatsPerMeasure: 3,
    right: {
      notes: `G4:2 A4:1 | G4:2 C4:1 | F4:2 G4:1 | A4:3 | G4:2 A4:1 | G4:2 F4:1 | D4:2 F4:1 | G4:3 |
        A4:2 G4:1 | F4:2 C4:1 | D4:2 D4:1 | C4:3 |`,
      fingers: '45 | 41 | 34 | 5 | 45 | 43 | 23 | 4 | 54 | 31 | 22 | 1 |',
    },
    left: {
      notes: `C3:1 E3:1 G3:1 | C3:1 E3:1 G3:1 | C3:1 F3:1 A3:1 | C3:1 F3:1 A3:1 |
        C3:1 E3:1 G3:1 | C3:1 E3:1 G3:1 | B2:1 F3:1 G3:1 | C3:1 E3:1 G3:1 |
        C3:1 F3:1 A3:1 | C3:1 F3:1 A3:1 | B2:1 F3:1 G3:1 | C3+E3+G3:3 |`,
      fingers: `531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |
        521 | 521 | 521 | 531 |`,
    },
  },
  {
    title: {en: 'Owl Wakes Up', vi: 'Cú thức giấc'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:1 r:1 C5:1 r:1 | B4:1 B4:0.5 C5:0.5 B4:2 |
        B4:1 r:1 D5:1 r:1 | C5:1 C5:0.5 D5:0.5 C5:2 |
        E5:1.5 D5:0.5 C5:1 A4:1 | D5:1.5 C5:0.5 B4:2 |
        C5:1 B4:0.5 A4:0.5 B4:1 B4:1 | A4:4 |`,
      fingers: '13 | 2232 | 24 | 3343 | 5431 | 432 | 32122 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:4 | G#3+D4+E4:4 | G#3+D4+E4:4 | A3+C4+E4:4 |
        A3+C4+E4:4 | A3+D4+F4:2 G#3+D4+E4:2 | A3+C4+E4:2 G#3+D4+E4:2 | A3+C4+E4:4 |`,
      fingers: '531 | 521 | 521 | 531 | 531 | 521521 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Two Constellations', vi: 'Hai chòm sao'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `B4:2 D5:2 | D5:1 C5:1 B4:2 | A4:2 C5:2 | C5:1 B4:1 A4:2 |
        B4:2 D5:2 | C5:2 A4:2 | A4:2 B4:1 A4:1 | G4:4 |`,
      fingers: '35 | 543 | 24 | 432 | 35 | 42 | 232 | 1 |',
    },
    left: {
      notes: `G3:1 B3:1 D4:2 | G#3:1 D4:1 E4:2 | A3:1 C4:1 E4:2 | F#3:1 C4:1 D4:2 |
        G3:1 B3:1 D4:2 | A3:1 C4:1 E4:2 | F#3:1 C4:1 D4:2 | G3+B3+D4:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Moon Behind the Clouds', vi: 'Trăng khuất sau mây'},
    tempoBpm: 84,
    beatsPerMeasure: 3,
    right: {
      notes: `C5:2 B4:1 | A4:2 E5:1 | D5:1.5 C5:0.5 D5:1 | E5:3 |
        C5:2 B4:1 | A4:2 D5:1 | B4:1.5 C5:0.5 B4:1 | A4:3 |`,
      fingers: '32 | 15 | 434 | 5 | 32 | 14 | 232 | 1 |',
    },
    left: {
      notes: `A3:1 C4:1 E4:1 | A3:1 C4:1 E4:1 | A3:1 D4:1 F4:1 | G#3:1 D4:1 E4:1 |
        A3:1 C4:1 E4:1 | A3:1 D4:1 F4:1 | G#3:1 D4:1 E4:1 | A3+C4+E4:3 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 521 | 521 | 531 |',
    },
  },
  {
    title: {en: 'The Boy in the Moon', vi: 'Chú Cuội cung trăng'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `D5:2 E5:1 D5:0.5 E5:0.5 | G5:2 E5:2 | D5:1.5 E5:0.5 D5:2 | A4:4 |
        B4:2 A4:1 G4:0.5 A4:0.5 | B4:2 G4:2 | A4:1.5 B4:0.5 A4:2 | G4:4 |`,
      fingers: '2323 | 53 | 232 | 2 | 3212 | 31 | 232 | 1 |',
    },
    left: {
      notes: `G3:1 B3:1 D4:2 | G3:1 C4:1 E4:2 | G3:1 B3:1 D4:2 | F#3:1 C4:1 D4:2 |
        G3:1 B3:1 D4:2 | G3:1 B3:1 D4:2 | F#3:1 C4:1 D4:2 | G3+B3+D4:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'The Milky Way', vi: 'Dải Ngân Hà'},
    tempoBpm: 96,
    beatsPerMeasure: 3,
    right: {
      notes: `E4:2 F4:1 | G4:2 G4:1 | A4:1 B4:1 A4:1 | G4:3 |
        A4:1 G4:1 F4:1 | E4:2 C4:1 | D4:1.5 E4:0.5 F4:1 | G4:3 |
        E4:2 F4:1 | G4:2 C5:1 | C5:1 B4:1 A4:1 | A4:3 |
        G4:1.5 A4:0.5 G4:1 | G4:1 F4:1 E4:1 | D4:1 E4:1 D4:1 | C4:3 |`,
      fingers: `31 | 22 | 343 | 2 | 321 | 31 | 234 | 5 |
        31 | 25 | 543 | 3 | 232 | 213 | 232 | 1 |`,
    },
    left: {
      notes: `C3:1 E3:1 G3:1 | C3:1 E3:1 G3:1 | C3:1 F3:1 A3:1 | C3:1 E3:1 G3:1 |
        C3:1 F3:1 A3:1 | C3:1 E3:1 G3:1 | B2:1 F3:1 G3:1 | B2:1 F3:1 G3:1 |
        C3:1 E3:1 G3:1 | C3:1 E3:1 G3:1 | C3:1 F3:1 A3:1 | C3:1 F3:1 A3:1 |
        C3:1 E3:1 G3:1 | C3:1 E3:1 G3:1 | B2:1 F3:1 G3:1 | C3+E3+G3:3 |`,
      fingers: `531 | 531 | 521 | 531 | 521 | 531 | 521 | 521 |
        531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |`,
    },
  },
]);
