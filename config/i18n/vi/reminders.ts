import type {reminders as english} from '../en/reminders';

export const reminders: typeof english = {
  switchLabel: 'Nhắc bé tập đàn',
  today: 'Hôm nay',
  tomorrow: 'Ngày mai',
  dayAndTime: '{{day}} lúc {{time}}',
  next: 'Lần nhắc tới: {{when}}',
  off: 'Ba mẹ bật lên, rồi chọn ngày và giờ nhé.',
  noDays: 'Hãy chọn ít nhất một ngày.',
  notScheduled: 'Chưa có lời nhắc nào được đặt.',
  time: 'Giờ nhắc',
  timeLabel: 'Giờ nhắc tập đàn',
  timeHint: 'Giờ cố định giúp bé có thói quen.',
  preview: 'Lời nhắc sẽ hiện như sau',
  permissionDenied:
    'Thông báo của Solfari đang tắt nên ứng dụng không nhắc được. Ba mẹ hãy cho phép trong Cài đặt rồi quay lại.',
  scheduleFailed: 'Chưa đặt được lời nhắc trên thiết bị này.',
  message: {
    title: 'Đến giờ tập đàn rồi!',
    body: 'Gấu Đô và các bạn đang chờ bé. Chỉ vài phút thôi nhé!',
    channelName: 'Nhắc bé tập đàn',
  },
};
