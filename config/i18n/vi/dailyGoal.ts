import type {dailyGoal as english} from '../en/dailyGoal';

export const dailyGoal: typeof english = {
  minus: 'Giảm số phút của {{name}}',
  plus: 'Tăng số phút của {{name}}',
  today: 'Hôm nay: {{minutes}} phút',
  todayReached: 'Hôm nay: {{minutes}} phút, đã đạt',
  advice:
    'Mỗi ngày một chút là tốt nhất: bé 5 tuổi chỉ cần 5 đến 10 phút. Ứng dụng chỉ tính lúc bé đang đàn, và sẽ chúc mừng khi bé đạt mục tiêu.',
};
