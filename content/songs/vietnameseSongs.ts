import {defineSongs} from './defineSongs';

/** The sources are in 2/4. Durations are doubled here so that no note is shorter than an eighth, hence the high tempos. */
export const VIETNAMESE_SONGS = defineSongs([
  {
    id: 2,
    title: {en: 'Inh La Oi', vi: 'Inh lả ơi'},
    origin: {en: 'Thái folk song, Vietnam', vi: 'Dân ca Thái'},
    isFree: true,
    melodyStageId: 2,
    leftHandStageId: 7,
    tempoBpm: 132,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 D4:1 F4:1 | G4:4 | F4:2 F4:1 D4:1 | C4:4 | G4:2 D4:2 | C4:2 D4:2 |
        G4:2 G4:1 F4:1 | D4:2 F4:2 | C4:2 D4:2 | G4:2 D4:2 | F4:2 F4:1 D4:1 |
        C4:4 | G4:2 D4:1 F4:1 | G4:4 | F4:2 F4:1 D4:1 | F4:4 |`,
      fingers: `524 | 5 | 442 | 1 | 52 | 12 | 554 | 24 | 12 | 52 | 442 | 1 | 524 | 5 |
        442 | 4 |`,
    },
    left: {
      notes: `G3:4 | G3:4 | F3:4 | C3:4 | G3:4 | C3:4 | G3:4 | D3:4 | F3:4 | G3:4 |
        F3:4 | C3:4 | G3:4 | G3:4 | F3:4 | F3:4 |`,
      fingers:
        '1 | 1 | 2 | 5 | 1 | 5 | 1 | 4 | 2 | 1 | 2 | 5 | 1 | 1 | 2 | 2 |',
    },
  },
  {
    id: 6,
    title: {en: 'Flower Dance', vi: 'Xòe hoa'},
    origin: {en: 'Thái folk song, Vietnam', vi: 'Dân ca Thái'},
    isFree: false,
    melodyStageId: 6,
    leftHandStageId: 7,
    tempoBpm: 144,
    beatsPerMeasure: 4,
    pickupBeats: 1,
    right: {
      notes: `C4:1 | F4:2 A4:2 | G4:2 G4:1 G4:1 | A4:2 D4:1 F4:1 | F4:2 G4:1 A4:1 |
        G4:1 F4:1 D4:1 C4:1 | C4:2 G4:1 A4:1 | D4:1 F4:1 G4:1 F4:1 |
        D4:2 G4:1 A4:1 | G4:1 F4:1 D4:1 C4:1 | F4:4 |`,
      fingers:
        '1 | 35 | 444 | 523 | 345 | 4321 | 145 | 2343 | 245 | 4321 | 3 |',
    },
    left: {
      notes: `r:1 | F3:4 | C3:4 | D3:4 | F3:4 | C3:4 | C3:4 | D3:4 | D3:4 | C3:4 |
        F3:4 |`,
      fingers: '- | 2 | 5 | 4 | 2 | 5 | 5 | 4 | 4 | 5 | 2 |',
    },
  },
  {
    id: 8,
    title: {en: 'The Green Tree', vi: 'Lý cây xanh'},
    origin: {en: 'Southern Vietnamese folk song', vi: 'Dân ca Nam Bộ'},
    isFree: false,
    melodyStageId: 10,
    leftHandStageId: 10,
    tempoBpm: 144,
    beatsPerMeasure: 4,
    pickupBeats: 1,
    right: {
      notes: `A4:1 | G4:2 G4:2 | G4:2 r:1 E4:1 | C5:2 A4:2 | G4:2 r:1 G4:1 |
        E4:1 G4:1 E4:1 D4:1 | C4:2 r:1 G4:1 | C5:2 A4:2 | G4:2 r:1 A4:1 |
        G4:1 E4:1 G4:1 A4:1 | G4:2 r:1 A4:1 | G4:1 E4:1 G4:1 A4:1 | G4:4 |`,
      fingers:
        '3 | 22 | 21 | 53 | 25 | 3532 | 12 | 53 | 23 | 2123 | 23 | 2123 | 2 |',
    },
    left: {
      notes: `r:1 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 |
        C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 | C3+G3:4 |`,
      fingers:
        '- | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 | 51 |',
    },
  },
  {
    id: 12,
    title: {en: 'Bac Kim Thang', vi: 'Bắc kim thang'},
    origin: {en: 'Southern Vietnamese folk song', vi: 'Dân ca Nam Bộ'},
    isFree: false,
    melodyStageId: 14,
    leftHandStageId: 14,
    tempoBpm: 144,
    beatsPerMeasure: 4,
    pickupBeats: 2,
    right: {
      notes: `A4:1 G4:1 | F4:1.5 C4:0.5 F4:1 G4:0.5 F4:0.5 | D4:2 D4:1 F4:1 |
        C4:1.5 C4:0.5 C4:1 F4:1 | D4:2 A4:1 A4:1 | C4:1.5 D4:0.5 C4:1 D4:1 |
        A4:2 A4:1 A4:1 | A4:1.5 A4:0.5 D4:1 D4:0.5 F4:0.5 | G4:2 G4:1 G4:1 |
        G4:1.5 A4:0.5 A4:1 D4:0.5 F4:0.5 | C4:2 F4:1 C4:1 |
        D4:1 D4:0.5 F4:0.5 C4:1 A4:1 | F4:1 C4:1 F4:2 |`,
      fingers: `54 | 31343 | 223 | 1113 | 255 | 1212 | 555 | 55223 | 444 | 45523 |
        131 | 22315 | 313 |`,
    },
    left: {
      notes: `r:2 | F3:4 | D3:4 | F3:4 | D3:4 | F3:4 | F3:4 | D3:4 | C3:4 | C3:4 |
        F3:4 | D3:4 | F3:4 |`,
      fingers: '- | 2 | 4 | 2 | 4 | 2 | 2 | 4 | 5 | 5 | 2 | 4 | 2 |',
    },
  },
  {
    id: 13,
    title: {en: 'The Flying Stork', vi: 'Cò lả'},
    origin: {en: 'Northern Vietnamese folk song', vi: 'Dân ca Bắc Bộ'},
    isFree: false,
    melodyStageId: 16,
    leftHandStageId: 16,
    tempoBpm: 112,
    beatsPerMeasure: 4,
    pickupBeats: 1,
    right: {
      notes: `C5:1 | G4:2 G4:1 C5:1 | G4:1 C5:1 G4:0.5 C5:0.5 A4:0.5 G4:0.5 |
        A4:3 A4:0.5 G4:0.5 | F4:2 F4:1 F4:0.5 G4:0.5 | C5:3 A4:0.5 G4:0.5 |
        A4:1.5 G4:0.5 A4:0.5 G4:0.5 A4:0.5 C5:0.5 | F4:2 F4:1 G4:0.5 C5:0.5 |
        A4:1.5 G4:0.5 A4:0.5 G4:0.5 A4:0.5 C5:0.5 | F4:2 G4:1 F4:1 |
        F4:2 G4:1 F4:1 | G4:1.5 A4:0.5 C4:1 F4:0.5 G4:0.5 |
        A4:1.5 G4:0.5 A4:0.5 C5:0.5 A4:0.5 G4:0.5 | F4:2 C4:1 F4:0.5 G4:0.5 |
        A4:1.5 G4:0.5 A4:0.5 C5:0.5 A4:0.5 G4:0.5 | F4:4 |`,
      fingers: `5 | 225 | 252532 | 332 | 1112 | 532 | 323235 | 1125 | 323235 | 121 |
        343 | 45123 | 434543 | 2123 | 434543 | 2 |`,
    },
    left: {
      notes: `r:1 | C3:4 | C3:4 | F3:4 | D3:4 | F3:4 | F3:4 | D3:4 | F3:4 | D3:4 |
        D3:4 | C3:4 | F3:4 | D3:4 | C3:4 | F3:4 |`,
      fingers:
        '- | 5 | 5 | 2 | 4 | 2 | 2 | 4 | 2 | 4 | 4 | 5 | 2 | 4 | 5 | 2 |',
    },
  },
  {
    id: 14,
    title: {en: 'Drifting Clouds', vi: 'Bèo dạt mây trôi'},
    origin: {en: 'Northern Vietnamese folk song', vi: 'Dân ca Bắc Bộ'},
    isFree: false,
    melodyStageId: 16,
    leftHandStageId: 16,
    tempoBpm: 104,
    beatsPerMeasure: 4,
    pickupBeats: 2,
    right: {
      notes: `C4:2 | C4:2 G4:1 E4:0.5 F4:0.5 | G4:2 A4:1 G4:1 | G4:2 E4:2 |
        E4:2 E4:0.5 D4:0.5 E4:0.5 G4:0.5 | C4:2 C4:0.5 E4:0.5 D4:0.5 C4:0.5 |
        G3:4 | G4:1 C5:1 E4:1 F4:1 | G4:2 E4:2 |
        E4:2 E4:0.5 D4:0.5 E4:0.5 G4:0.5 | C4:2 C4:0.5 E4:0.5 D4:0.5 C4:0.5 |
        G3:4 | A3:1 C4:1 C4:1 D4:0.5 E4:0.5 | E4:3 D4:1 | E4:2 E4:1 D4:1 |
        C4:1.5 D4:0.5 E4:0.5 D4:0.5 E4:0.5 G4:0.5 | C4:1 G3:2 C4:1 |
        G3:1 C4:1 D4:1 E4:0.5 D4:0.5 | C4:4 |`,
      fingers: `1 | 1423 | 454 | 53 | 33235 | 13543 | 1 | 2512 | 31 | 33235 | 13543 |
        1 | 23345 | 52 | 332 | 123235 | 213 | 13454 | 3 |`,
    },
    left: {
      notes: `r:2 | C3:4 | C3:4 | E3:4 | E3:4 | C3:4 | D3:4 | C3:4 | E3:4 | E3:4 |
        C3:4 | D3:4 | F3:4 | C3:4 | C3:4 | C3:4 | C3:4 | D3:4 | C3:4 |`,
      fingers: `- | 5 | 5 | 3 | 3 | 5 | 4 | 5 | 3 | 3 | 5 | 4 | 2 | 5 | 5 | 5 | 5 | 4 |
        5 |`,
    },
  },
  {
    id: 16,
    title: {en: 'The Flower Song', vi: 'Lý cây bông'},
    origin: {en: 'Southern Vietnamese folk song', vi: 'Dân ca Nam Bộ'},
    isFree: false,
    melodyStageId: 18,
    leftHandStageId: 18,
    tempoBpm: 120,
    beatsPerMeasure: 4,
    pickupBeats: 2,
    right: {
      notes: `A4:1 G4:1 | A4:2 A4:1 G4:0.5 A4:0.5 | C5:1 E4:1 G4:1 E4:1 |
        G4:2 A4:0.5 G4:0.5 E4:0.5 G4:0.5 | A4:3 A4:1 | A4:1 G4:1 C4:1 G4:1 |
        E4:1.5 G4:0.5 A4:0.5 G4:0.5 E4:0.5 G4:0.5 | A4:3 D4:1 |
        E4:1.5 G4:0.5 E4:0.5 D4:0.5 C4:1 | A3:4 |
        C4:1 G3:1 A3:0.5 C4:0.5 D4:0.5 E4:0.5 | D4:3 D4:1 |
        E4:1.5 G4:0.5 E4:1 D4:0.5 C4:0.5 | A3:4 |
        C4:1 G3:1 A3:0.5 C4:0.5 D4:0.5 E4:0.5 | D4:4 |`,
      fingers: `32 | 3323 | 5121 | 23212 | 35 | 5414 | 245424 | 53 | 45432 | 1 |
        312345 | 43 | 45432 | 1 | 312345 | 4 |`,
    },
    left: {
      notes: `r:2 | C3+E3:4 | C3+E3:4 | C3+E3:4 | C3+E3:4 | C3+E3:4 | C3+E3:4 |
        D3:4 | C3+E3:4 | C3+E3:4 | C3:4 | D3:4 | C3+E3:4 | C3+E3:4 | C3:4 |
        D3:4 |`,
      fingers: `- | 53 | 53 | 53 | 53 | 53 | 53 | 4 | 53 | 53 | 5 | 4 | 53 | 53 | 5 |
        4 |`,
    },
  },
  {
    id: 19,
    title: {en: 'The Rice Drum', vi: 'Trống cơm'},
    origin: {en: 'Quan họ folk song, Bắc Ninh', vi: 'Dân ca quan họ Bắc Ninh'},
    isFree: false,
    melodyStageId: 21,
    leftHandStageId: 21,
    tempoBpm: 132,
    beatsPerMeasure: 4,
    pickupBeats: 1,
    right: {
      notes: `G4:1 | G4:1 C5:1 C5:1 D5:0.5 C5:0.5 | G4:1 G4:1 G4:1 C5:1 |
        C5:1 C5:0.5 C5:0.5 G4:1 G4:0.5 F4:0.5 |
        G4:1 C5:0.5 C5:0.5 G4:1 G4:0.5 F4:0.5 | G4:2 r:1 C5:1 |
        C5:1.5 D5:0.5 C5:1 D5:1 | E5:2 r:1 C5:1 | C5:1.5 D5:0.5 C5:1 D5:1 |
        E5:1 E5:0.5 E5:0.5 G4:1.5 A4:0.5 |
        G4:1.5 A4:0.5 G4:0.5 A4:0.5 G4:0.5 A4:0.5 |
        C5:1 C5:0.5 C5:0.5 A4:0.5 G4:0.5 A4:0.5 C5:0.5 | G4:1 A4:1 C5:1 A4:1 |
        G4:3 G4:0.5 G4:0.5 | C5:1 C5:0.5 C5:0.5 G4:0.5 A4:0.5 G4:0.5 A4:0.5 |
        C5:3 G4:0.5 G4:0.5 | C5:1 C5:0.5 C5:0.5 G4:0.5 A4:0.5 G4:0.5 A4:0.5 |
        C5:3 C5:1 | C5:1.5 D5:0.5 C5:1 D5:1 | G4:2 G5:1.5 A5:0.5 |
        G5:1.5 G5:0.5 G5:1 E5:0.5 D5:0.5 | E5:3 E5:0.5 D5:0.5 |
        E5:1.5 G5:0.5 G5:1 E5:0.5 D5:0.5 | C5:1 A4:1 C5:1 A4:1 |
        G4:3 A4:0.5 G4:0.5 | E4:1 G4:1 E4:0.5 G4:0.5 E4:0.5 D4:0.5 |
        C4:3 A4:0.5 G4:0.5 | E4:1 G4:1 E4:0.5 G4:0.5 E4:0.5 D4:0.5 | C4:4 |`,
      fingers: `2 | 24454 | 2224 | 444221 | 244221 | 23 | 3434 | 53 | 3434 | 55512 |
        121212 | 3332123 | 1232 | 111 | 3331212 | 311 | 3331212 | 33 | 3434 |
        145 | 44421 | 221 | 24421 | 3232 | 154 | 353532 | 154 | 353532 | 1 |`,
    },
    left: {
      notes: `r:1 | C4:4 | G3:4 | C4:4 | G3:4 | G3:4 | C4:4 | C4:4 | C4:4 | C4:4 |
        G3:4 | A3:4 | G3:4 | G3:4 | C4:4 | C4:4 | C4:4 | C4:4 | C4:4 | G3:4 |
        G3:4 | C4:4 | C4:4 | A3:4 | G3:4 | G3:4 | r:4 | G3:4 | r:4 |`,
      fingers: `- | 2 | 5 | 2 | 5 | 5 | 2 | 2 | 2 | 2 | 5 | 4 | 5 | 5 | 2 | 2 | 2 | 2 |
        2 | 5 | 5 | 2 | 2 | 4 | 5 | 5 | - | 5 | - |`,
    },
  },
]);
