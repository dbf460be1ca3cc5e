import type {lesson as english} from '../en/lesson';

export const lesson: typeof english = {
  previousPage: 'Tranh trước',
  nextPage: 'Tranh tiếp theo',
  pageNumber: 'Tranh {{number}} trên {{count}}',
  listen: 'Nghe mẫu',
  listenSlowly: 'Nghe chậm',
  myTurn: 'Đến lượt con',
  melodyOnly: 'Chỉ giai điệu',
  withLeftHand: 'Có tay trái đệm',
  findKeyTitle: 'Tìm phím này trên đàn của con',
  directions: {higher: 'Cao hơn', lower: 'Thấp hơn', found: 'Đúng rồi!'},
  skip: 'Bỏ qua',
  progress: 'Tiến độ',
  cleanPasses: 'Số lần đàn đúng hết: {{count}} trên {{requiredCount}}',
  getReady: 'Chuẩn bị!',
  beat: 'Phách {{number}}',
  modes: {
    hardPart: 'Tập đoạn khó',
    inTime: 'Đàn theo nhịp',
    reading: 'Tự đọc nhạc',
    left: 'Tập riêng tay trái',
    right: 'Tập riêng tay phải',
  },
  tempos: {slow: 'Chậm', full: 'Đúng tốc độ'},
};
