import type {NarrationLines} from './narrationLine';

export const NAVIGATION_LINES = {
  firstRun: {
    en: 'Hello! Ask a grown-up to tap the plus.',
    vi: 'Chào con! Con nhờ ba mẹ bấm vào dấu cộng nhé!',
  },
  pickProfile: {
    en: 'Who is playing? Tap your animal!',
    vi: 'Ai chơi đàn nào? Con chạm vào bạn thú của con nhé!',
  },
} as const satisfies NarrationLines;
