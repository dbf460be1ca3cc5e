import type {games as english} from '../en/games';

export const games: typeof english = {
  title: 'Trò chơi',
  names: {
    findKey: 'Tìm phím đàn',
    highLow: 'Cao hay thấp',
    tapAlong: 'Gõ theo nhịp',
  },
  freePlay: 'Đàn tự do',
  tile: '{{name}}, kỷ lục {{bestScore}} điểm',
  start: 'Bắt đầu',
  howToPlay: 'Cách chơi',
  playAgain: 'Chơi lại',
  allGames: 'Các trò chơi',
  score: 'Điểm: {{score}}',
  best: 'Kỷ lục: {{bestScore}}',
  newBest: 'Kỷ lục mới!',
  roundOver: 'Vui quá!',
  timeLeft: 'Thời gian còn lại',
  findNote: 'Tìm phím {{name}}',
  directions: {high: 'Cao', low: 'Thấp'},
  drum: 'Trống',
  listen: 'Con nghe nhé',
  yourTurn: 'Đến lượt con',
};
