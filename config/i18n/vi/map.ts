import type {map as english} from '../en/map';

export const map: typeof english = {
  switchChild: '{{name}}, đổi người chơi',
  goal: 'Hôm nay: {{minutes}} trên {{goalMinutes}} phút',
  minutes: 'phút',
  songs: 'Bài hát',
  games: 'Trò chơi',
  stickers: 'Hình dán',
  parents: 'Phụ huynh',
  playLand: 'Vào {{title}}',
  land: {
    current: '{{title}}',
    complete: '{{title}}, đã hoàn thành',
    locked: '{{title}}, chưa mở',
    paidLocked: '{{title}}, nhờ ba mẹ giúp',
  },
  landStars: '{{starCount}} trên {{maxStarCount}} sao',
  stageTheory: 'Tranh của chặng {{number}}: {{title}}',
  lesson: 'Bài {{id}}: {{title}}',
  locked: 'chưa mở',
  hasSticker: 'có hình dán',
  badges: {rhythm: 'huy hiệu nhịp điệu', reading: 'huy hiệu đọc nhạc'},
};
