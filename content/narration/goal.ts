import type {NarrationLines} from './narrationLine';

export const GOAL_LINES = {
  goalReached: {
    en: 'Hooray! You reached your goal for today. All your friends are cheering for you!',
    vi: 'Hoan hô! Con đã đạt mục tiêu hôm nay. Các bạn đều chúc mừng con!',
  },
} as const satisfies NarrationLines;
