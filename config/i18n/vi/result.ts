import type {result as english} from '../en/result';

export const result: typeof english = {
  headlines: {
    wonderful: 'Tuyệt vời!',
    brilliant: 'Giỏi quá!',
    beautiful: 'Hay quá!',
    wellDone: 'Giỏi lắm!',
    greatJob: 'Tốt lắm!',
    youDidIt: 'Được rồi!',
    tryAgain: 'Mình thử lại nào!',
    steady: 'Đúng nhịp rồi!',
    rushing: 'Hơi nhanh nhé',
    dragging: 'Hơi chậm nhé',
    uneven: 'Cố lên nào!',
    reader: 'Con đọc được rồi!',
    keepReading: 'Sắp được rồi!',
    oneHand: 'Xong một tay rồi!',
  },
  correctPresses: 'Đúng {{count}} trên {{total}} lần bấm',
  onTimeSteps: 'Đúng nhịp {{count}} trên {{total}}',
  readSteps: 'Tự đọc được {{count}} trên {{total}}',
  newSticker: 'Hình dán mới!',
  actions: {
    map: 'Bản đồ',
    retry: 'Đàn lại',
    next: 'Tiếp theo',
    bothHands: 'Đàn hai tay',
  },
};
