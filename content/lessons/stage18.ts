import {defineLessons} from './defineLessons';

/** A minor: its three chords, G sharp, the natural minor scale and D sharp. */
export const STAGE_18_LESSONS = defineLessons(18, [
  {
    title: {en: 'Morning Mist', vi: 'Sương sớm'},
    tempoBpm: 66,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:3 B4:1 | C5:4 | C5:3 B4:1 | A4:4 |
        C5:3 D5:1 | E5:4 | C5:3 B4:1 | A4:4 |`,
      fingers: '12 | 3 | 32 | 1 | 34 | 5 | 32 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 |
        A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 |`,
      fingers: '531 | 531 | 531 | 531 | 531 | 531 | 531 | 531 |',
    },
  },
  {
    title: {en: 'Echo in the Cave', vi: 'Tiếng vọng trong hang'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `E5:1 C5:1 E5:2 | E5:1 C5:1 E5:2 | C5:1 B4:1 A4:1 B4:1 | C5:4 |
        C5:1 A4:1 C5:2 | C5:1 A4:1 C5:2 | C5:1 D5:1 C5:1 B4:1 | A4:4 |`,
      fingers: '535 | 535 | 3212 | 3 | 313 | 313 | 3432 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 |
        A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 |`,
      fingers: '531 | 531 | 531 | 531 | 531 | 531 | 531 | 531 |',
    },
  },
  {
    title: {en: 'Who Is in the Fog?', vi: 'Ai trong sương mù?'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:1 B4:1 C5:1 A4:1 | B4:2 B4:2 | C5:1 D5:1 E5:1 C5:1 | B4:4 |
        A4:1 B4:1 C5:1 A4:1 | D5:2 B4:2 | A4:2 G#4:2 | A4:4 |`,
      fingers: '1231 | 22 | 3453 | 2 | 1231 | 42 | 12 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:4 | G#3+D4+E4:4 | A3+C4+E4:4 | G#3+D4+E4:4 |
        A3+C4+E4:4 | G#3+D4+E4:4 | A3+C4+E4:2 G#3+D4+E4:2 | A3+C4+E4:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Evening Falls', vi: 'Chiều buông'},
    tempoBpm: 80,
    beatsPerMeasure: 3,
    right: {
      notes: `E5:2 D5:1 | C5:1 B4:1 A4:1 | D5:2 C5:1 | B4:3 |
        E5:2 D5:1 | C5:1 B4:1 A4:1 | B4:1 C5:1 B4:1 | A4:3 |`,
      fingers: '54 | 321 | 43 | 2 | 54 | 321 | 232 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:3 | A3+C4+E4:3 | G#3+D4+E4:3 | G#3+D4+E4:3 |
        A3+C4+E4:3 | A3+C4+E4:3 | G#3+D4+E4:3 | A3+C4+E4:3 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Lost Little Goat', vi: 'Dê con lạc đường'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E5:1 E5:0.5 E5:0.5 E5:1 r:1 | D5:1 D5:0.5 D5:0.5 D5:1 r:1 |
        C5:1 B4:1 A4:1 C5:1 | B4:2 r:2 |
        E5:1 E5:0.5 E5:0.5 E5:1 r:1 | D5:1 D5:0.5 D5:0.5 D5:1 A4:1 |
        C5:1 r:1 B4:1 r:1 | A4:4 |`,
      fingers: '5555 | 4444 | 3213 | 2 | 5555 | 44441 | 32 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:4 | A3+D4+F4:4 | A3+C4+E4:4 | G#3+D4+E4:4 |
        A3+C4+E4:4 | A3+D4+F4:4 | A3+C4+E4:2 G#3+D4+E4:2 | A3+C4+E4:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Sun Breaks Through', vi: 'Nắng lên rồi'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    keySignature: 1,
    right: {
      notes: `D5:1 D5:1 B4:1 G4:1 | C5:1 C5:1 C5:2 | B4:1 B4:1 A4:1 G4:1 | A4:2 D5:2 |
        D5:1 D5:1 B4:1 G4:1 | C5:1 C5:0.5 D5:0.5 C5:2 | B4:1 G4:1 A4:1 A4:1 | G4:4 |`,
      fingers: '5531 | 444 | 3321 | 25 | 5531 | 4454 | 3122 | 1 |',
    },
    left: {
      notes: `G3+B3+D4:4 | G3+C4+E4:4 | G3+B3+D4:4 | F#3+C4+D4:4 |
        G3+B3+D4:4 | G3+C4+E4:4 | G3+B3+D4:2 F#3+C4+D4:2 | G3+B3+D4:4 |`,
      fingers: '531 | 521 | 531 | 521 | 531 | 521 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Stairs in the Mist', vi: 'Bậc đá trong sương'},
    tempoBpm: 80,
    beatsPerMeasure: 3,
    right: {
      notes: `A4:1 B4:1 C5:1 | D5:2 E5:1 | F5:2 G5:1 | A5:3 |
        A5:1 G5:1 F5:1 | E5:2 D5:1 | C5:2 B4:1 | A4:3 |`,
      fingers: '123 | 12 | 34 | 5 | 543 | 21 | 32 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:3 | A3+D4+F4:3 | A3+D4+F4:3 | A3+C4+E4:3 |
        A3+D4+F4:3 | A3+C4+E4:3 | A3+C4+E4:2 G#3+D4+E4:1 | A3+C4+E4:3 |`,
      fingers: '531 | 521 | 521 | 531 | 521 | 531 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Flickering Campfire', vi: 'Bếp lửa bập bùng'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `E5:1 D#5:1 E5:1 C5:1 | A4:1 B4:1 C5:2 | E5:1 D#5:1 E5:1 C5:1 | B4:4 |
        E5:1 E5:0.5 D#5:0.5 E5:2 | D5:1 C5:1 B4:2 | C5:1 A4:1 B4:1 B4:1 | A4:4 |`,
      fingers: '5453 | 123 | 5453 | 2 | 5545 | 432 | 3122 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:4 | A3+C4+E4:4 | A3+C4+E4:4 | G#3+D4+E4:4 |
        A3+C4+E4:4 | A3+D4+F4:2 G#3+D4+E4:2 | A3+C4+E4:2 G#3+D4+E4:2 | A3+C4+E4:4 |`,
      fingers: '531 | 531 | 531 | 521 | 531 | 521521 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Song of the Highlands', vi: 'Khúc hát vùng cao'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `A4:1 C5:0.5 D5:0.5 E5:1 E5:1 | D5:1 E5:0.5 D5:0.5 C5:2 |
        A4:1 C5:0.5 D5:0.5 C5:1 A4:1 | D5:4 |
        A4:1 C5:0.5 D5:0.5 E5:1 E5:1 | D5:1 E5:0.5 D5:0.5 C5:1 D5:1 |
        E5:1 D5:0.5 C5:0.5 A4:1 C5:1 | A4:4 |`,
      fingers: '13455 | 4543 | 13431 | 4 | 13455 | 45434 | 54313 | 1 |',
    },
    left: {
      notes: `A3+C4+E4:4 | A3+D4+F4:2 A3+C4+E4:2 | A3+C4+E4:4 | A3+D4+F4:4 |
        A3+C4+E4:4 | A3+D4+F4:4 | A3+C4+E4:4 | A3+C4+E4:4 |`,
      fingers: '531 | 521531 | 531 | 521 | 531 | 521 | 531 | 531 |',
    },
  },
  {
    title: {en: "La's Mountain Tale", vi: 'Voi La kể chuyện núi'},
    tempoBpm: 92,
    beatsPerMeasure: 3,
    pickupBeats: 1,
    right: {
      notes: `A4:1 | C5:1.5 B4:0.5 A4:1 | E5:2 E5:1 | D5:1.5 C5:0.5 B4:1 | C5:2 A4:1 |
        C5:1.5 B4:0.5 A4:1 | E5:2 E5:1 | D5:1.5 C5:0.5 D5:1 | E5:3 |
        F5:1.5 G5:0.5 A5:1 | E5:2 E5:1 | F5:1.5 E5:0.5 D5:1 | E5:3 |
        D5:1.5 C5:0.5 B4:1 | C5:2 A4:1 | B4:3 | A4:3 |`,
      fingers: `1 | 321 | 55 | 432 | 31 | 321 | 55 | 434 | 5 |
        345 | 22 | 321 | 2 | 432 | 31 | 2 | 1 |`,
    },
    left: {
      notes: `r:1 | A3+C4+E4:3 | A3+C4+E4:3 | G#3+D4+E4:3 | A3+C4+E4:3 |
        A3+C4+E4:3 | A3+C4+E4:3 | A3+D4+F4:3 | G#3+D4+E4:3 |
        A3+D4+F4:3 | A3+C4+E4:3 | A3+D4+F4:3 | A3+C4+E4:3 |
        G#3+D4+E4:3 | A3+C4+E4:3 | G#3+D4+E4:3 | A3+C4+E4:3 |`,
      fingers: `- | 531 | 531 | 521 | 531 | 531 | 531 | 521 | 521 |
        521 | 531 | 521 | 531 | 521 | 531 | 521 | 531 |`,
    },
  },
]);
