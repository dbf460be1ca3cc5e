import type {songs as english} from '../en/songs';

export const songs: typeof english = {
  title: 'Bài hát',
  more: 'Xem thêm bài hát',
  playedCount: 'Đã đàn {{passedCount}} trên {{songCount}} bài hát',
  difficulty: {easy: 'dễ', medium: 'vừa', hard: 'khó'},
};
