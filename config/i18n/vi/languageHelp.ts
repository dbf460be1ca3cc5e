import type {languageHelp as english} from '../en/languageHelp';

export const languageHelp: typeof english = {
  languageTitle: 'Tiếng Việt hoặc English',
  languageSteps: [
    'Mở mục Solfari trong Cài đặt.',
    'Chạm vào Ngôn ngữ, rồi chọn Tiếng Việt hoặc English.',
    'Quay lại Solfari.',
  ],
  voiceTitle: 'Giọng đọc tiếng Việt rõ hơn',
  voiceNote:
    'Có giọng đọc này, các bạn thú nói tự nhiên hơn, kể cả khi không có mạng. Tên mục có thể hơi khác tùy máy.',
  showSteps: {ios: 'Xem cho iPhone', android: 'Xem cho Android'},
  ios: {
    languageNote:
      'Nếu không thấy mục Ngôn ngữ, hãy thêm cả hai thứ tiếng trong Cài đặt › Cài đặt chung › Ngôn ngữ & Vùng.',
    voiceSteps: [
      'Mở Cài đặt › Trợ năng › Đọc & nói (hoặc Nội dung được đọc).',
      'Chạm vào Giọng nói › Tiếng Việt, rồi tải về một giọng.',
      'Đóng hẳn Solfari rồi mở lại.',
    ],
  },
  android: {
    languageNote:
      'Cần Android 13 trở lên. Trên bản cũ hơn, Solfari dùng ngôn ngữ của thiết bị.',
    voiceSteps: [
      'Mở Cài đặt › Hỗ trợ tiếp cận › Chuyển văn bản sang lời nói.',
      'Chạm vào bánh răng › Cài đặt dữ liệu giọng nói, rồi tải Tiếng Việt.',
      'Đóng hẳn Solfari rồi mở lại.',
    ],
  },
};
