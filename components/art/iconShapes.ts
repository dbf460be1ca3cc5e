import {
  cutOutLayer,
  fillPath,
  strokePath,
  traceCircle,
  type IconLayer,
} from './iconLayers';

const MAP_PIN = 'M4.5 5C-6 -5 -1 -13 4.5 -13C10 -13 15 -5 4.5 5Z';

// prettier-ignore
export const ICON_SHAPES = {
  // Navigation and transport
  play: [fillPath('M-5 -8L9 0L-5 8Z', 4)],
  pause: [fillPath('M-5.6 -6.6h1.2v13.2h-1.2ZM4.4 -6.6h1.2v13.2h-1.2Z', 4.8)],
  skip: [fillPath('M-8.5 -7L2.5 0L-8.5 7ZM8.5 -7.5V7.5', 3.8)],
  back: [strokePath('M9 0H-8M-1 -8L-9 0L-1 8', 3.8)],
  next: [strokePath('M-9 0H8M1 -8L9 0L1 8', 4.2)],
  up: [strokePath('M0 8V-7M-6.5 -1L0 -7.5L6.5 -1', 3.6)],
  down: [strokePath('M0 -8V7M-6.5 1L0 7.5L6.5 1', 3.6)],
  chevronLeft: [strokePath('M3 -8L-5 0L3 8', 4.2)],
  chevronRight: [strokePath('M-3 -8L5 0L-3 8', 4.2)],
  retry: [
    strokePath('M-7.5 -4A8.5 8.5 0 1 1 -7 5.5', 3.8),
    fillPath('M-10.5 -9.5V-1L-2.5 -2.5Z', 1.8),
  ],
  externalLink: [strokePath('M-3 -8H-6Q-9 -8 -9 -5V6Q-9 9 -6 9H5Q8 9 8 6V3M-1 1L9 -9M3 -9.5H9.5V-3', 3)],

  // Editing
  plus: [strokePath('M-9 0H9M0 -9V9', 4.4)],
  minus: [strokePath('M-9 0H9', 4.4)],
  check: [strokePath('M-7 0.5L-2 5.5L7.5 -5', 4)],
  edit: [
    fillPath('M-9.5 9.5L-8.2 3.4L4 -8.8Q5.5 -10.3 7 -8.8L8.8 -7Q10.3 -5.5 8.8 -4L-3.4 8.2Z', 2),
    cutOutLayer(strokePath('M1.5 -7.2L7.2 -1.5', 1.6)),
  ],
  trash: [
    fillPath('M-6.5 -2H6.5L5.5 10H-5.5ZM-9 -7H9M-2.5 -7V-10H2.5V-7', 2.8),
    cutOutLayer(strokePath('M-2.4 0.5V7.5M2.4 0.5V7.5', 1.8)),
  ],

  // Destinations
  map: [
    fillPath('M-12 -3L-4 -5.5L4 -3L12 -5.5V9L4 11.5L-4 9L-12 11.5Z', 2),
    cutOutLayer(fillPath('M-4 -6L4 -3.5V12L-4 9.5Z'), 0.3),
    cutOutLayer(fillPath(`${MAP_PIN}M-9 7h0.1M-6 5.2h0.1M-3 4.4h0.1M0 4.8h0.1`, 2.2)),
    fillPath(`${MAP_PIN}M4.5 -8.8a2.3 2.3 0 1 0 0.01 0Z`),
  ],
  songs: [
    fillPath('M-10.8 8.6a4.6 3.6 -20 0 1 8.6 -3.2a4.6 3.6 -20 0 1 -8.6 3.2ZM1.7 6.6a4.6 3.6 -20 0 1 8.6 -3.2a4.6 3.6 -20 0 1 -8.6 3.2Z'),
    fillPath('M-3.2 6V-8L9.3 -10.4V4V-6.2L-3.2 -3.8Z', 2.4),
  ],
  games: [
    fillPath('M-6 -8H6C13 -8 15 9 10 9C7 9 6 5 3 5H-3C-6 5 -7 9 -10 9C-15 9 -13 -8 -6 -8Z'),
    cutOutLayer(fillPath(`M-9 -1.5H-3M-6 -4.5V1.5${traceCircle(4.6, 0.2, 0.6)}${traceCircle(8, -3, 0.6)}`, 2)),
  ],
  stickers: [
    fillPath('M11 1A11 11 0 1 0 1 11Q1 1 11 1ZM10.5 3Q3 3 3 10.5Z'),
    cutOutLayer(fillPath('M-1.5 -7L0.2 -3.8L3.7 -3.2L1.2 -0.6L1.7 3L-1.5 1.4L-4.7 3L-4.2 -0.6L-6.7 -3.2L-3.2 -3.8Z', 1.4)),
  ],
  parents: [fillPath(`${traceCircle(-4.5, -7, 4.4)}M-12 11V6A7.5 7.5 0 0 1 3 6V11Z${traceCircle(8, -0.5, 3.2)}M4.4 11V7.5A4 4 0 0 1 12.4 7.5V11Z`)],
  settings: [
    strokePath('M0 -9.5V9.5M-8.2 -4.75L8.2 4.75M-8.2 4.75L8.2 -4.75', 5.2),
    fillPath(traceCircle(0, 0, 8.6)),
    cutOutLayer(fillPath(traceCircle(0, 0, 3.8))),
  ],
  chart: [strokePath('M-8 8V2M0 8V-8M8 8V-3', 5.4)],
  book: [fillPath('M-2 -6Q-6 -9 -11 -8V7Q-6 6 -2 9ZM2 -6Q6 -9 11 -8V7Q6 6 2 9Z', 2.2)],

  // Rewards and goals
  star: [fillPath('M0 -9.5L2.9 -4L9.04 -2.94L4.7 1.53L5.58 7.69L0 4.94L-5.58 7.69L-4.7 1.53L-9.04 -2.94L-2.9 -4Z', 3)],
  gift: [
    fillPath('M-8.5 -4H8.5V-1.5H7V8.5H-7V-1.5H-8.5Z', 3),
    cutOutLayer(fillPath('M-1.5 -5.5h3v15.5h-3Z')),
    strokePath('M0 -6C2 -13 10 -10 5 -6M0 -6C-2 -13 -10 -10 -5 -6', 2.2),
  ],
  goal: [fillPath('M-7 10V-10M-7 -8.6H8.5L5 -4L8.5 0.6H-7Z', 2.8)],
  crown: [fillPath('M-10.5 -5.5L-5 -1L0 -9L5 -1L10.5 -5.5L8 4.5H-8ZM-8 9H8', 2.8)],
  target: [
    strokePath(traceCircle(0, 0, 10.4) + traceCircle(0, 0, 5.6), 2.6),
    fillPath(traceCircle(0, 0, 2.2)),
  ],

  // Time
  clock: [strokePath(`${traceCircle(0, 0, 9)}M0 -4.5V0.5L3.5 2.5`, 2.7)],
  bell: [fillPath('M0 -11V-9C-9 -9 -4.5 1 -9.5 5.5H9.5C4.5 1 9 -9 0 -9ZM-1.8 9.5Q0 12 1.8 9.5Z', 2.4)],

  // Input and sound
  speaker: [
    fillPath('M-10 -3.5H-6L0 -8.5V8.5L-6 3.5H-10Z', 2.4),
    strokePath('M4.5 -4Q7.5 0 4.5 4M8 -8Q14 0 8 8', 2.4),
  ],
  midi: [
    fillPath('M-8.5 -5h17v10h-17Z', 7),
    cutOutLayer(fillPath('M-9.5 -3h3.4v5.5h0.9v3.5h-4.3ZM-3.3 -3h1.9v5.5h0.9v3.5h-3.7v-3.5h0.9ZM1.4 -3h2.8v9h-3.7v-3.5h0.9ZM5.2 -3h4.3v9h-4.3Z')),
  ],
  mic: [
    strokePath('M0 -7V-1', 8),
    strokePath('M-7.5 -1A7.5 7.5 0 0 0 7.5 -1M0 7V11', 2.4),
  ],
  screen: [
    strokePath('M-8 -7.5H8q3 0 3 3v9q0 3 -3 3H-8q-3 0 -3 -3v-9q0 -3 3 -3Z', 2.6),
    fillPath(traceCircle(0, 0, 3)),
  ],
  bluetooth: [strokePath('M-6.5 -5.5L6 5L-0.5 10.5V-10.5L6 -5L-6.5 5.5', 2.8)],
  usb: [
    strokePath('M0 -8V8M0 5L-7 0.5V-3M0 2.5L7 -1.5V-4', 2.4),
    fillPath(`M0 -12L2.6 -8H-2.6Z${traceCircle(0, 9, 2.4)}${traceCircle(-7, -3.6, 1.8)}M5.3 -7h3.4v3.4h-3.4Z`, 1.4),
  ],
  ear: [strokePath('M-7.5 -3.5A7.7 7.7 0 0 1 8 -3.5C8 2 3 3 2.5 7A4.3 4.3 0 0 1 -5.5 8M3 -3.5A2.8 2.8 0 0 0 -2.6 -3.5V-2Q1 0 -2.6 2.5', 2.8)],
  eye: [
    fillPath('M-12 0Q-7 -7.5 0 -7.5T12 0Q7 7.5 0 7.5T-12 0Z', 2),
    cutOutLayer(strokePath(traceCircle(0, 0, 4.2), 2.6)),
  ],

  // Music
  noteSingle: [fillPath('M0.5 6V-10.5Q3 -7 6 -6Q9 -4 7.5 0Q6.5 -4 0.5 -5ZM-7.3 8.2a4 3 -20 0 1 7.6 -2.8a4 3 -20 0 1 -7.6 2.8Z', 2.4)],
  piano: [
    strokePath('M-9 -9.5H9q2.5 0 2.5 2.5V7q0 2.5 -2.5 2.5H-9q-2.5 0 -2.5 -2.5V-7q0 -2.5 2.5 -2.5Z', 2.6),
    fillPath('M-5.4 -9h3v10.5h-3ZM2.4 -9h3v10.5h-3ZM-3.9 1V9M3.9 1V9', 1.8),
  ],
  drum: [
    fillPath('M-10 -1A10 3.8 0 0 1 10 -1V7A10 3.8 0 0 1 -10 7ZM-10 -11.5L-4 -7.5M10 -11.5L4 -7.5', 2.4),
    cutOutLayer(fillPath('M-8.6 -1A8.6 2.7 0 0 1 8.6 -1A8.6 2.7 0 0 1 -8.6 -1Z')),
    cutOutLayer(strokePath('M-8 3.5L-4 8.5L0 4.5L4 8.5L8 3.5', 1.5)),
  ],
  metronome: [
    fillPath('M-3 -10H3L8.5 10H-8.5Z', 3),
    cutOutLayer(fillPath('M-2 -8.5H2L5.5 4.5H-5.5Z')),
    fillPath(`M0 4L10 -8.5${traceCircle(7.8, -5.8, 1.3)}`, 2.2),
  ],
  turtle: [
    fillPath(`M-10 3A8 9.5 0 0 1 6 3ZM-10 3L-12.5 3.5${traceCircle(9.8, -1.4, 2.4)}`, 2.4),
    strokePath('M-6.5 4V7M2.5 4V7M6 2L9 -1', 4),
    cutOutLayer(strokePath('M-5.5 2L-4.2 -2.2H0.2L1.5 2M-4.2 -2.2L-6 -4.5M0.2 -2.2L2 -4.5M10.5 -2h0.1', 1.4)),
  ],
  leftHand: [
    strokePath('M-7.5 3L-9.5 -5M-4 1L-4.7 -9M0 1V-10.5M3.5 2L4.7 -8.5M4 7.5L10.5 1.5', 3.8),
    fillPath('M-9 0H5.5V7Q4 12 -1.5 12Q-9 12 -9 2Z'),
  ],
  rightHand: [
    strokePath('M7.5 3L9.5 -5M4 1L4.7 -9M0 1V-10.5M-3.5 2L-4.7 -8.5M-4 7.5L-10.5 1.5', 3.8),
    fillPath('M9 0H-5.5V7Q-4 12 1.5 12Q9 12 9 2Z'),
  ],
  bothHands: [
    strokePath('M-12 3L-12.8 -3M-9.7 2L-10 -6M-7.3 2L-7.2 -7M-5 2L-4.4 -5.5M-5 6L-1.6 2M12 3L12.8 -3M9.7 2L10 -6M7.3 2L7.2 -7M5 2L4.4 -5.5M5 6L1.6 2', 2.3),
    fillPath('M-13.3 1H-3.8V6Q-5 9 -8.5 9Q-13 9 -13.3 1ZM13.3 1H3.8V6Q5 9 8.5 9Q13 9 13.3 1Z'),
  ],

  // Status
  lock: [
    strokePath('M-4.6 -2V-5.5A4.6 4.6 0 0 1 4.6 -5.5V-2', 3),
    fillPath('M-5 1h10v6.5h-10Z', 7),
    cutOutLayer(fillPath(`${traceCircle(0, 3, 1.1)}M0 3V6.7`, 1.8)),
  ],
  shield: [fillPath('M0 -10.5L9 -7V0Q9 8 0 11.5Q-9 8 -9 0V-7Z', 2.4), cutOutLayer(strokePath('M-4 0.5L-1 3.5L4.5 -3', 2.8))],
  warning: [
    fillPath('M0 -9L10.5 8.5H-10.5Z', 4),
    cutOutLayer(strokePath('M0 -4V1.8M0 6.4v0.1', 3)),
  ],
  info: [
    fillPath(traceCircle(0, 0, 11.5)),
    cutOutLayer(strokePath('M0 -0.5V6M0 -5.6v0.1', 3.4)),
  ],
  lightbulb: [
    fillPath('M-3 4.5C-3 1 -7 0 -7 -4.5A7 7 0 0 1 7 -4.5C7 0 3 1 3 4.5ZM-3 8.2H3M-1.2 11.2H1.2', 2.4),
    cutOutLayer(strokePath('M-4 -4.5Q-4 -8 -0.5 -8.4', 1.8)),
  ],
  globe: [strokePath(`${traceCircle(0, 0, 10.5)}M-10 0H10M0 -10.5C-6.5 -5 -6.5 5 0 10.5C6.5 5 6.5 -5 0 -10.5`, 2.3)],
  offline: [
    fillPath('M-7 8A5.5 5.5 0 0 1 -7.5 -3A7.7 7.7 0 0 1 7.5 -1.5A4.8 4.8 0 0 1 7.5 8Z'),
    cutOutLayer(strokePath('M-8.5 -9L9.5 10', 5.6)),
    strokePath('M-9 -9.5L10 10.5', 2.6),
  ],
} satisfies Record<string, readonly IconLayer[]>;

export type IconName = keyof typeof ICON_SHAPES;
