import {inputDevice} from './inputDevice';
import {plan} from './plan';
import {privacy} from './privacy';
import {profiles} from './profiles';

export const parentsHome = {
  title: 'Parent area',
  links: {
    Profiles: profiles.title,
    WeeklyReport: 'Weekly report',
    Reminders: 'Reminders',
    DailyGoal: 'Daily goal',
    InputDevice: inputDevice.title,
    LearningPlan: plan.title,
    LanguageHelp: 'Language help',
    Privacy: privacy.title,
  },
  stats: {
    minutes: 'Played this week',
    passedLessonCount: 'Passed this week',
    goalDayCount: 'Daily goal met',
  },
  goalCount_one: '{{count}} time',
  goalCount_other: '{{count}} times',
  childCount_one: '{{count}} child',
  childCount_other: '{{count}} children',
  noChildren: 'Add a child first',
  settings: {
    open: 'Open Settings',
    failed: 'Settings didn’t open. Open it from your home screen.',
  },
  report: 'Minutes, lessons and tips',
  reminders: {
    off: 'Off',
    permissionDenied: 'Notifications are blocked',
    scheduleFailed: 'Could not be set',
  },
  goal: '{{minutes}} minutes a day',
  inputs: {midi: 'Digital piano', mic: 'Microphone', screen: 'On-screen keys'},
  plan: {
    none: 'The first land is free',
    inactive: 'Not active',
    monthly: 'Monthly plan is active',
    yearly: 'Yearly plan is active',
    lifetime: 'Yours for life',
  },
  language: 'English · Tiếng Việt',
  privacy: 'No ads, no account',
};
