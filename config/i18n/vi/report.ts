import type {report as english} from '../en/report';

export const report: typeof english = {
  weekdays: {
    monday: 'Thứ Hai',
    tuesday: 'Thứ Ba',
    wednesday: 'Thứ Tư',
    thursday: 'Thứ Năm',
    friday: 'Thứ Sáu',
    saturday: 'Thứ Bảy',
    sunday: 'Chủ nhật',
  },
  shortWeekdays: {
    monday: 'T2',
    tuesday: 'T3',
    wednesday: 'T4',
    thursday: 'T5',
    friday: 'T6',
    saturday: 'T7',
    sunday: 'CN',
  },
  previousWeek: 'Tuần trước',
  nextWeek: 'Tuần sau',
  range: {
    sameMonth: 'Ngày {{startDay}} – {{endDay}} tháng {{endMonth}}',
    twoMonths: 'Ngày {{startDay}}/{{startMonth}} – {{endDay}}/{{endMonth}}',
    withYear: '{{range}}, {{year}}',
  },
  childTab: '{{name}}, {{minutes}}',
  localOnly: 'Dữ liệu chỉ lưu trên thiết bị này.',
  chart: {
    title: 'Số phút luyện tập mỗi ngày',
    goal: 'Mục tiêu: {{count}} phút',
    goalReached: 'Đạt mục tiêu',
    day_one: '{{weekday}}: {{count}} phút',
    day_other: '{{weekday}}: {{count}} phút',
    dayWithGoal: '{{day}}, đạt mục tiêu',
  },
  empty: {
    firstWeek: {
      title: 'Tuần đầu tiên bắt đầu rồi',
      body: 'Ba mẹ cùng bé chơi bài đầu tiên, số phút sẽ hiện ở đây.',
    },
    currentWeek: {
      title: 'Tuần này bé chưa tập',
      body: 'Hôm nay chỉ cần một bài ngắn là đủ để bắt đầu.',
    },
    pastWeek: {
      title: 'Tuần đó bé nghỉ tập',
      body: 'Nghỉ một chút cũng không sao. Sao và hình dán vẫn còn nguyên.',
    },
  },
  stats: {
    minutes: 'Thời gian tập',
    passedLessonCount: 'Bài học đã đạt',
    goalDayCount: 'Đạt mục tiêu',
  },
  values: {
    minutes_one: '{{count}} phút',
    minutes_other: '{{count}} phút',
    passedLessonCount_one: '{{count}} bài',
    passedLessonCount_other: '{{count}} bài',
    goalDayCount_one: '{{count}} ngày',
    goalDayCount_other: '{{count}} ngày',
  },
  goalDays: '{{count}}/7 ngày',
  change: {
    firstWeek: 'Tuần đầu tiên',
    same: 'Bằng tuần trước',
    difference: '{{amount}} so với tuần trước',
    up: 'Nhiều hơn tuần trước {{amount}}',
    down: 'Ít hơn tuần trước {{amount}}',
  },
  learning: {
    title: 'Bé đang học',
    position: '{{land}} · Chặng {{stageId}}',
    progress: 'Đã đạt {{count}}/{{total}} bài',
    courseComplete: 'Bé đã học xong cả chương trình!',
  },
  missedNotes: {
    title: 'Nốt bé hay nhầm',
    count_one: '{{count}} lần',
    count_other: '{{count}} lần',
    none: 'Không có nốt nhầm nào trong tuần.',
    source: 'Chỉ tính đàn điện và phím trên màn hình, không tính micrô.',
  },
  tipTitle: 'Ba mẹ cùng bé thử nhé',
};
