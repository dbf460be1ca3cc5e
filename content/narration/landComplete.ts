import type {NarrationLines} from './narrationLine';

export const LAND_COMPLETE_LINES = {
  landCompleteCheer: {
    en: 'Hooray! You played every lesson in this land. This medal is for you!',
    vi: 'Hoan hô! Con đã đàn hết các bài của vùng đất này. Huy chương này tặng con!',
  },
  courseCompleteCheer: {
    en: 'Hooray! You finished all seven lands. You are a real pianist, and this trophy is for you!',
    vi: 'Hoan hô! Con đã đi hết bảy vùng đất. Con là nghệ sĩ piano thật rồi, chiếc cúp này tặng con!',
  },
  landCompleteNextLand: {
    en: 'A new friend is waiting. Tap the pink button to visit the next land!',
    vi: 'Một người bạn mới đang chờ con. Con chạm vào nút màu hồng để sang vùng đất tiếp theo nhé!',
  },
  landCompleteSongs: {
    en: 'Now tap the pink button to play a song, or try a game!',
    vi: 'Giờ con chạm vào nút màu hồng để đàn một bài hát, hoặc thử một trò chơi nhé!',
  },
} as const satisfies NarrationLines;
