import {STAGES_PER_LAND, type Stage} from '../domain/course';
import type {LocalizedText} from '../domain/language';
import {getTheoryPages} from './theory';

const STAGE_TITLES: readonly LocalizedText[] = [
  {en: 'Hello, Middle C', vi: 'Chào nốt Đô'},
  {en: 'Five Little Fingers', vi: 'Năm ngón tay xinh'},
  {en: 'Wake Up, Left Hand', vi: 'Tay trái thức dậy'},
  {en: 'Two Thumbs, One C', vi: 'Hai ngón cái chung nốt Đô'},
  {en: 'Dancing in Three', vi: 'Nhún nhảy nhịp ba'},
  {en: 'Reach for A', vi: 'Vươn tới nốt La'},
  {en: 'Hands Together', vi: 'Hai tay cùng đàn'},
  {en: 'Running Notes', vi: 'Nốt nhạc chạy nhanh'},
  {en: 'Festival Drums', vi: 'Tiếng trống hội'},
  {en: 'A New Home on G', vi: 'Nhà mới ở nốt Sol'},
  {en: 'The Black Keys', vi: 'Những phím đen'},
  {en: 'My First Chord', vi: 'Hợp âm đầu tiên'},
  {en: 'Away and Home', vi: 'Ra khơi, về bến'},
  {en: 'Long and Short Waves', vi: 'Sóng dài, sóng ngắn'},
  {en: 'Three Chord Friends', vi: 'Ba bạn hợp âm'},
  {en: 'Climbing the Scale', vi: 'Leo thang âm'},
  {en: 'Songs in G', vi: 'Khúc ca giọng Sol'},
  {en: 'Misty Minor', vi: 'Giọng thứ mờ sương'},
  {en: 'Sparkling Chords', vi: 'Hợp âm rải lấp lánh'},
  {en: 'Moonlight Waltz', vi: 'Điệu van dưới trăng'},
  {en: 'Starlight Concert', vi: 'Đêm hòa nhạc ngàn sao'},
];

export const STAGES: readonly Stage[] = STAGE_TITLES.map((title, index) => {
  const id = index + 1;
  return {
    id,
    landId: Math.ceil(id / STAGES_PER_LAND),
    titleKey: `titles.stage${id}`,
    title,
    theoryPages: getTheoryPages(id),
  };
});
