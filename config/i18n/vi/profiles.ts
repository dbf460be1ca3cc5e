import type {profiles as english} from '../en/profiles';

export const profiles: typeof english = {
  title: 'Hồ sơ',
  edit: 'Sửa hồ sơ {{name}}',
  bornIn: 'Sinh năm {{year}}',
  lessonsPassed_one: 'Đã đạt {{count}} bài',
  lessonsPassed_other: 'Đã đạt {{count}} bài',
  add: 'Thêm bé',
  limit:
    'Mỗi gia đình có tối đa {{count}} hồ sơ. Hãy xóa một hồ sơ để thêm bé khác.',
  localOnly:
    'Hồ sơ và tiến độ chỉ lưu trên thiết bị này. Không có tài khoản và không sao lưu đám mây.',
  newTitle: 'Hồ sơ mới',
  editTitle: 'Sửa hồ sơ',
  name: 'Tên của bé',
  birthYear: 'Năm sinh (không bắt buộc)',
  avatar: 'Bạn thú',
  avatarHint: 'Bé sẽ nhận ra hồ sơ của mình nhờ bạn thú này.',
  avatarTaken:
    '{{name}} đã chọn bạn thú này. Chọn bạn khác sẽ dễ phân biệt hơn.',
  save: 'Lưu',
  nameErrors: {
    empty: 'Hãy nhập tên của bé.',
    tooLong: 'Tên dài tối đa {{maxLength}} ký tự.',
  },
  birthYearError: 'Nhập năm từ {{earliestYear}} đến {{currentYear}}.',
  delete: 'Xóa hồ sơ',
  deleteTitle: 'Xóa hồ sơ {{name}}?',
  deleteWarning:
    'Toàn bộ ngôi sao, hình dán và lịch sử luyện tập của bé sẽ mất vĩnh viễn. Không có bản sao lưu để khôi phục.',
  deleteConfirm: 'Xóa vĩnh viễn',
  discardTitle: 'Thoát mà không lưu?',
  discardWarning: 'Các thay đổi trong hồ sơ này chưa được lưu.',
  discardConfirm: 'Bỏ thay đổi',
};
