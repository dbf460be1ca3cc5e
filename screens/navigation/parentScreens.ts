import type {ComponentType} from 'react';
import {DailyGoalScreen} from '../parents/DailyGoalScreen';
import {InputDeviceScreen} from '../parents/inputDevice/InputDeviceScreen';
import {LanguageHelpScreen} from '../parents/LanguageHelpScreen';
import {LearningPlanScreen} from '../parents/plan/LearningPlanScreen';
import {ParentsHomeScreen} from '../parents/home/ParentsHomeScreen';
import {PrivacyScreen} from '../parents/privacy/PrivacyScreen';
import {ProfileEditorScreen} from '../parents/profiles/ProfileEditorScreen';
import {ProfilesScreen} from '../parents/profiles/ProfilesScreen';
import {RemindersScreen} from '../parents/reminders/RemindersScreen';
import {WeeklyReportScreen} from '../parents/report/WeeklyReportScreen';
import type {ParentRoutes, ScreenProps} from './routes';

export const PARENT_SCREENS = {
  ParentsHome: ParentsHomeScreen,
  Profiles: ProfilesScreen,
  ProfileEditor: ProfileEditorScreen,
  WeeklyReport: WeeklyReportScreen,
  Reminders: RemindersScreen,
  DailyGoal: DailyGoalScreen,
  InputDevice: InputDeviceScreen,
  LearningPlan: LearningPlanScreen,
  LanguageHelp: LanguageHelpScreen,
  Privacy: PrivacyScreen,
} satisfies {[Name in keyof ParentRoutes]: ComponentType<ScreenProps<Name>>};
