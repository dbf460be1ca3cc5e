import type {landComplete as english} from '../en/landComplete';

export const landComplete: typeof english = {
  landTitle: 'Con giỏi quá!',
  landSubtitle: 'Con đã học xong {{title}}',
  courseTitle: 'Nghệ sĩ piano nhí!',
  courseSubtitle: 'Con đã đi hết bảy vùng đất',
  map: 'Bản đồ',
};
