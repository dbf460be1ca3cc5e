import {defineLessons} from './defineLessons';

/** Both thumbs on middle C share one tune. The hands change at bar lines until rests arrive in lesson 7. */
export const STAGE_4_LESSONS = defineLessons(4, [
  {
    title: {en: 'Thumbs Say Hello', vi: 'Hai ngón cái chào nhau'},
    tempoBpm: 76,
    beatsPerMeasure: 4,
    right: {
      notes: 'C4:1 D4:1 C4:2 | r:4 | E4:1 D4:1 C4:1 D4:1 | r:4 |',
      fingers: '121 | - | 3212 | - |',
    },
    left: {
      notes: 'r:4 | C4:1 B3:1 C4:2 | r:4 | C4:1 B3:1 C4:2 |',
      fingers: '- | 121 | - | 121 |',
    },
  },
  {
    title: {en: 'Fox Calls Back', vi: 'Cáo đáp lời'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: 'E4:1 D4:1 C4:2 | r:4 | E4:1 D4:1 C4:2 | r:4 | r:4 | C4:4 |',
      fingers: '321 | - | 321 | - | - | 1 |',
    },
    left: {
      notes: `r:4 | C4:1 B3:1 A3:2 | r:4 | C4:1 B3:1 A3:2 |
        A3:1 A3:1 B3:1 B3:1 | r:4 |`,
      fingers: '- | 123 | - | 123 | 3322 | - |',
    },
  },
  {
    title: {en: 'Where Are You, Fox?', vi: 'Cáo ơi, bạn ở đâu?'},
    tempoBpm: 80,
    beatsPerMeasure: 4,
    right: {
      notes: `r:4 | C4:1 D4:1 E4:2 | E4:1 E4:1 D4:1 C4:1 | D4:4 |
        r:4 | C4:1 D4:1 E4:2 | F4:1 D4:1 E4:1 D4:1 | r:4 |`,
      fingers: '- | 123 | 3321 | 2 | - | 123 | 4232 | - |',
    },
    left: {
      notes: `C4:1 B3:1 A3:1 B3:1 | r:4 | r:4 | r:4 |
        C4:1 B3:1 A3:1 B3:1 | r:4 | r:4 | C4:4 |`,
      fingers: '1232 | - | - | - | 1232 | - | - | 1 |',
    },
  },
  {
    title: {en: 'Up the Maple Tree', vi: 'Trèo lên cây phong'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `r:4 | C4:2 E4:2 | r:4 | D4:2 F4:2 |
        E4:1 F4:1 G4:1 E4:1 | F4:1 E4:1 D4:2 | r:4 | C4:4 |`,
      fingers: '- | 13 | - | 24 | 3453 | 432 | - | 1 |',
    },
    left: {
      notes: `G3:1 G3:1 A3:1 B3:1 | r:4 | A3:1 A3:1 B3:1 C4:1 | r:4 |
        r:4 | r:4 | G3:1 G3:1 A3:1 B3:1 | r:4 |`,
      fingers: '4432 | - | 3321 | - | - | - | 4432 | - |',
    },
  },
  {
    title: {en: 'A Leaf Floats Down', vi: 'Chiếc lá rơi'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `G4:2 F4:1 E4:1 | F4:2 E4:1 D4:1 | E4:2 D4:1 C4:1 | D4:4 |
        r:4 | r:4 | r:4 | r:4 |`,
      fingers: '543 | 432 | 321 | 2 | - | - | - | - |',
    },
    left: {
      notes: `r:4 | r:4 | r:4 | r:4 |
        C4:2 B3:1 A3:1 | B3:2 A3:1 G3:1 | A3:2 B3:2 | C4:4 |`,
      fingers: '- | - | - | - | 123 | 234 | 32 | 1 |',
    },
  },
  {
    title: {en: 'Acorn Soup', vi: 'Nồi súp hạt sồi'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    left: {
      notes: `E3:1 E3:1 G3:1 E3:1 | D3:1 D3:1 F3:1 D3:1 | C3:1 D3:1 E3:1 F3:1 | G3:2 G3:2 |
        E3:1 E3:1 G3:1 E3:1 | D3:1 D3:1 F3:2 | E3:2 D3:2 | C3:4 |`,
      fingers: '3313 | 4424 | 5432 | 11 | 3313 | 442 | 34 | 5 |',
    },
  },
  {
    title: {en: 'Shh! Fox Is Hiding', vi: 'Suỵt! Cáo đang trốn'},
    tempoBpm: 84,
    beatsPerMeasure: 4,
    right: {
      notes: `C4:1 r:1 C4:1 r:1 | D4:1 E4:1 D4:1 r:1 | r:4 | r:4 |
        E4:1 r:1 E4:1 r:1 | F4:1 E4:1 D4:1 r:1 | r:4 | C4:4 |`,
      fingers: '11 | 232 | - | - | 33 | 432 | - | 1 |',
    },
    left: {
      notes: `r:4 | r:4 | B3:1 r:1 B3:1 r:1 | A3:1 B3:1 C4:1 r:1 |
        r:4 | r:4 | G3:1 A3:1 B3:1 r:1 | r:4 |`,
      fingers: '- | - | 22 | 321 | - | - | 432 | - |',
    },
  },
  {
    title: {en: 'Peekaboo!', vi: 'Ú òa!'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `r:2 C4:2 | E4:1 D4:1 C4:2 | r:2 D4:2 | F4:1 E4:1 D4:2 |
        G4:1 E4:1 r:2 | F4:1 D4:1 r:2 | r:4 | C4:4 |`,
      fingers: '1 | 321 | 2 | 432 | 53 | 42 | - | 1 |',
    },
    left: {
      notes: `G3:1 G3:1 r:2 | r:4 | A3:1 A3:1 r:2 | r:4 |
        r:4 | r:4 | G3:1 A3:1 B3:2 | r:4 |`,
      fingers: '44 | - | 33 | - | - | - | 432 | - |',
    },
  },
  {
    title: {en: 'Autumn Wind', vi: 'Gió mùa thu'},
    tempoBpm: 88,
    beatsPerMeasure: 4,
    right: {
      notes: `E4:2 D4:1 C4:1 | r:4 | r:2 D4:1 E4:1 | D4:4 |
        E4:2 G4:1 E4:1 | D4:1 C4:1 r:2 | r:2 D4:1 E4:1 | C4:4 |`,
      fingers: '321 | - | 23 | 2 | 353 | 21 | 23 | 1 |',
    },
    left: {
      notes: `r:4 | A3:2 G3:2 | G3:1 A3:1 r:2 | r:4 |
        r:4 | r:2 A3:2 | G3:1 A3:1 r:2 | r:4 |`,
      fingers: '- | 34 | 43 | - | - | 3 | 43 | - |',
    },
  },
  {
    title: {en: 'Hide-and-Seek', vi: 'Chơi trốn tìm'},
    tempoBpm: 96,
    beatsPerMeasure: 4,
    right: {
      notes: `r:4 | E4:1 r:1 C4:1 r:1 | r:4 | r:4 |
        r:4 | E4:1 F4:1 G4:1 E4:1 | F4:1 D4:1 r:2 | C4:4 |`,
      fingers: '- | 31 | - | - | - | 3453 | 42 | 1 |',
    },
    left: {
      notes: `C4:1 C4:1 B3:1 C4:1 | r:4 | C4:1 C4:1 B3:1 A3:1 | B3:1 r:1 G3:1 r:1 |
        C4:1 C4:1 B3:1 C4:1 | r:4 | r:2 B3:1 B3:1 | r:4 |`,
      fingers: '1121 | - | 1123 | 24 | 1121 | - | 22 | - |',
    },
  },
]);
