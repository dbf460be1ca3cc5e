import type {faults as english} from '../en/faults';

export const faults: typeof english = {
  crashTitle: 'Ôi! Mình bắt đầu lại nhé',
  crashBody: 'Đã có trục trặc. Sao và hình dán của bé vẫn còn nguyên.',
  newerDataTitle: 'Ba mẹ hãy cập nhật Solfari',
  newerDataBody:
    'Tiến độ trên thiết bị này được lưu bằng phiên bản mới hơn. Dữ liệu vẫn còn nguyên và sẽ mở lại sau khi cập nhật.',
  unsaved: 'Chưa lưu được. Nhờ ba mẹ dọn bớt bộ nhớ nhé.',
  soundFailed: 'Không phát được âm thanh.',
  unreadable_one:
    'Có {{count}} mục đã lưu không đọc được và đã được cất riêng. Mọi dữ liệu khác vẫn an toàn.',
  unreadable_other:
    'Có {{count}} mục đã lưu không đọc được và đã được cất riêng. Mọi dữ liệu khác vẫn an toàn.',
};
