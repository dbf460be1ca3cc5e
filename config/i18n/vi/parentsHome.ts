import type {parentsHome as english} from '../en/parentsHome';
import {inputDevice} from './inputDevice';
import {plan} from './plan';
import {privacy} from './privacy';
import {profiles} from './profiles';

export const parentsHome: typeof english = {
  title: 'Góc phụ huynh',
  links: {
    Profiles: profiles.title,
    WeeklyReport: 'Báo cáo tuần',
    Reminders: 'Nhắc tập đàn',
    DailyGoal: 'Mục tiêu mỗi ngày',
    InputDevice: inputDevice.title,
    LearningPlan: plan.title,
    LanguageHelp: 'Trợ giúp ngôn ngữ',
    Privacy: privacy.title,
  },
  stats: {
    minutes: 'Tuần này đã tập',
    passedLessonCount: 'Tuần này đã đạt',
    goalDayCount: 'Đạt mục tiêu',
  },
  goalCount_one: '{{count}} lần',
  goalCount_other: '{{count}} lần',
  childCount_one: '{{count}} bé',
  childCount_other: '{{count}} bé',
  noChildren: 'Hãy thêm bé trước',
  settings: {
    open: 'Mở Cài đặt',
    failed: 'Không mở được Cài đặt. Ba mẹ mở từ màn hình chính nhé.',
  },
  report: 'Số phút, bài học, gợi ý',
  reminders: {
    off: 'Đang tắt',
    permissionDenied: 'Thông báo đang bị chặn',
    scheduleFailed: 'Chưa đặt được lời nhắc',
  },
  goal: '{{minutes}} phút mỗi ngày',
  inputs: {midi: 'Đàn điện', mic: 'Micrô', screen: 'Phím trên màn hình'},
  plan: {
    none: 'Vùng đất đầu miễn phí',
    inactive: 'Không còn hiệu lực',
    monthly: 'Đang dùng gói tháng',
    yearly: 'Đang dùng gói năm',
    lifetime: 'Đang dùng gói trọn đời',
  },
  language: 'Tiếng Việt · English',
  privacy: 'Không có quảng cáo',
};
