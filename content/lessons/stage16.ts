import {defineLessons} from './defineLessons';

/** The C major scale with thumb under and finger 3 over, then with chords. */
export const STAGE_16_LESSONS = defineLessons(16, [
  {
    title: {en: 'Eight Rice Terraces', vi: 'Tám thửa ruộng bậc thang'},
    tempoBpm: 66,
    beatsPerMeasure: 4,
    right: {
      notes: 'C4:2 D4:2 | E4:2 F4:2 | G4:2 A4:1 B4:1 | C5:4 |',
      fingers: '12 | 31 | 234 | 5 |',
    },
  },
  {
    title: {en: 'Through the Tunnel', vi: 'Chui qua đường hầm'},
    tempoBpm: 72,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:1 E4:1 F4:1 | E4:2 C4:2 | C4:1 D4:1 E4:1 F4:1 | G4:2 G4:2 |
        A4:1 G4:1 F4:1 E4:1 | D4:2 C4:2 |`,
      fingers: '1231 | 31 | 1231 | 22 | 3213 | 21 |',
    },
  },
  {
    title: {en: 'How High Is the Hill?', vi: 'Đồi cao đến đâu?'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:0.5 D4:0.5 E4:1 F4:1 | G4:1 A4:1 G4:2 | A4:1 A4:1 G4:1 F4:1 | G4:4 |
        C4:1 C4:0.5 D4:0.5 E4:1 F4:1 | G4:1 A4:1 G4:2 | A4:1 G4:1 A4:1 B4:1 | C5:4 |`,
      fingers: '11231 | 232 | 3321 | 2 | 11231 | 232 | 3234 | 5 |',
    },
  },
  {
    title: {en: 'Elephant Comes Down', vi: 'Voi xuống núi'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `C5:1 C5:1 B4:1 A4:1 | G4:2 G4:2 | A4:1 A4:1 G4:1 F4:1 | E4:2 E4:2 |
        F4:1 G4:1 A4:1 G4:1 | F4:1 E4:1 D4:2 | E4:1 F4:1 E4:1 D4:1 | C4:4 |`,
      fingers: '5543 | 22 | 3321 | 33 | 1232 | 132 | 3432 | 1 |',
    },
  },
  {
    title: {en: 'Climb Up, Slide Down', vi: 'Leo lên, trượt xuống'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 C4:1 D4:1 D4:1 | E4:1 E4:1 F4:1 F4:1 | G4:1 G4:1 A4:1 B4:1 | C5:4 |
        C5:1 B4:0.5 A4:0.5 G4:1 F4:1 | E4:1 D4:0.5 C4:0.5 D4:2 | E4:1 D4:0.5 C4:0.5 D4:2 | C4:4 |`,
      fingers: '1122 | 3311 | 2234 | 5 | 54321 | 3212 | 3212 | 1 |',
    },
  },
  {
    title: {en: 'Buffalo Bell', vi: 'Mõ trâu lốc cốc'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 D4:1 G4:1 r:1 | A4:1 A4:0.5 G4:0.5 F4:2 |
        G4:1 D4:1 G4:1 r:1 | F4:1 F4:0.5 D4:0.5 C4:2 |
        D4:1 F4:1 G4:1 A4:1 | G4:1.5 F4:0.5 D4:2 |
        F4:1 F4:0.5 D4:0.5 C4:1 D4:1 | C4:4 |`,
      fingers: '424 | 5543 | 424 | 3321 | 2345 | 432 | 33212 | 1 |',
    },
    left: {
      notes: `C3+G3:4 | D3+A3:4 | C3+G3:4 | D3+A3:2 C3+G3:2 |
        D3+A3:4 | C3+G3:4 | D3+A3:2 C3+G3:2 | C3+G3:4 |`,
      fingers: '51 | 51 | 51 | 5151 | 51 | 51 | 5151 | 51 |',
    },
  },
  {
    title: {en: 'From Valley to Peak', vi: 'Từ thung lũng lên đỉnh'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:2 C5:2 | C5:1 B4:1 A4:1 G4:1 | F4:1 G4:1 A4:1 F4:1 | G4:4 |
        C4:2 C5:2 | C5:1 B4:1 A4:1 G4:1 | F4:1 G4:1 A4:1 B4:1 | C5:4 |`,
      fingers: '15 | 5432 | 1231 | 2 | 15 | 5432 | 1234 | 5 |',
    },
    left: {
      notes: `C3+E3+G3:4 | C3+E3+G3:4 | C3+F3+A3:4 | B2+F3+G3:4 |
        C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: '531 | 531 | 521 | 521 | 531 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Mountain Stream', vi: 'Suối trên núi'},
    tempoBpm: 84,
    beatsPerMeasure: 3,
    right: {
      notes: `E4:1.5 F4:0.5 G4:1 | A4:1.5 B4:0.5 C5:1 | B4:1.5 A4:0.5 G4:1 | C5:3 |
        A4:1.5 G4:0.5 F4:1 | E4:1.5 D4:0.5 C4:1 | D4:1.5 E4:0.5 D4:1 | C4:3 |`,
      fingers: '312 | 345 | 432 | 5 | 321 | 321 | 232 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:3 | C3+F3+A3:3 | B2+F3+G3:3 | C3+E3+G3:3 |
        C3+F3+A3:3 | C3+E3+G3:3 | B2+F3+G3:3 | C3+E3+G3:3 |`,
      fingers: '531 | 521 | 521 | 531 | 521 | 531 | 521 | 531 |',
    },
  },
  {
    title: {en: 'Bamboo Flute', vi: 'Tiếng sáo trúc'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:1 A4:0.5 C5:0.5 C5:1 A4:1 | G4:1 A4:0.5 G4:0.5 G4:2 |
        E4:1 D4:0.5 E4:0.5 C4:1 E4:1 | D4:4 |
        G4:1 A4:0.5 C5:0.5 C5:1 A4:1 | G4:1 A4:0.5 G4:0.5 G4:2 |
        E4:1 D4:0.5 C4:0.5 D4:1 D4:0.5 E4:0.5 | C4:4 |`,
      fingers: '23553 | 2322 | 32313 | 2 | 23553 | 2322 | 321223 | 1 |',
    },
    left: {
      notes: `C3+E3+G3:2 C3+F3+A3:2 | C3+E3+G3:4 | C3+E3+G3:4 | B2+F3+G3:4 |
        C3+E3+G3:2 C3+F3+A3:2 | C3+E3+G3:4 | C3+E3+G3:2 B2+F3+G3:2 | C3+E3+G3:4 |`,
      fingers: '531521 | 531 | 531 | 521 | 531521 | 531 | 531521 | 531 |',
    },
  },
  {
    title: {en: 'Golden Terraces', vi: 'Mùa vàng trên núi'},
    tempoBpm: 92,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 D4:0.5 E4:0.5 F4:1 G4:1 | A4:2 G4:2 | A4:1 B4:0.5 C5:0.5 B4:1 A4:1 | G4:4 |
        F4:1 G4:0.5 A4:0.5 G4:1 F4:1 | E4:2 C4:2 | D4:1 E4:0.5 F4:0.5 E4:1 C4:1 | D4:4 |
        C4:1 D4:0.5 E4:0.5 F4:1 G4:1 | A4:2 C5:2 | B4:1 A4:0.5 G4:0.5 A4:1 B4:1 | C5:4 |`,
      fingers: `12312 | 32 | 34543 | 2 | 12321 | 31 | 23431 | 2 |
        12312 | 35 | 43234 | 5 |`,
    },
    left: {
      notes: `C3+E3+G3:4 | C3+F3+A3:2 C3+E3+G3:2 | C3+F3+A3:4 | C3+E3+G3:4 |
        B2+F3+G3:4 | C3+E3+G3:4 | B2+F3+G3:2 C3+E3+G3:2 | B2+F3+G3:4 |
        C3+E3+G3:4 | C3+F3+A3:4 | B2+F3+G3:4 | C3+E3+G3:4 |`,
      fingers: `531 | 521531 | 521 | 531 | 521 | 531 | 521531 | 521 |
        531 | 521 | 521 | 531 |`,
    },
  },
]);
