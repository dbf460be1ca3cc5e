import type {gate as english} from '../en/gate';

export const gate: typeof english = {
  title: 'Dành cho phụ huynh',
  instruction: 'Ba mẹ trả lời để tiếp tục',
  question: '{{first}} nhân {{second}} bằng bao nhiêu?',
  factors: {'6': 'sáu', '7': 'bảy', '8': 'tám', '9': 'chín'},
  blockedTitle: 'Xin chờ một lát',
  blocked_one: 'Đã trả lời sai ba lần. Ba mẹ thử lại sau {{count}} giây.',
  blocked_other: 'Đã trả lời sai ba lần. Ba mẹ thử lại sau {{count}} giây.',
};
