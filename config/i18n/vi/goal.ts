import type {goal as english} from '../en/goal';

export const goal: typeof english = {
  title: 'Đạt mục tiêu rồi!',
  minutes: '{{minutes}} phút hôm nay',
};
