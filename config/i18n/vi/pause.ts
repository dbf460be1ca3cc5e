import type {pause as english} from '../en/pause';

export const pause: typeof english = {
  pause: 'Tạm dừng',
  title: 'Tạm nghỉ',
  lost: {midi: 'Đàn bị ngắt kết nối', mic: 'Micrô đã ngừng nghe'},
  resume: 'Chơi tiếp',
  restart: 'Chơi lại từ đầu',
  leave: 'Thoát',
  listenAgain: 'Thử lại micrô',
  useScreen: 'Đàn trên màn hình',
  inputChip: 'Cách đàn: {{source}}',
  listening: 'Đang nghe',
  microphoneOff: 'Micrô đang tắt. Con đàn trên màn hình nhé.',
};
