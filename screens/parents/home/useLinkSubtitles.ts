import {useTranslation} from 'react-i18next';
import {useAppStore} from '../../../store/AppStoreContext';
import {selectActiveProfile, selectHasPlan} from '../../../store/selectors';
import {useNextReminderText} from '../reminders/useNextReminderText';

function usePlanSubtitle(): string {
  const {t} = useTranslation();
  const hasPlan = useAppStore(selectHasPlan);
  const {productType, wasEverActive} = useAppStore(state => state.entitlement);
  if (hasPlan) {
    return t(`parentsHome.plan.${productType}`);
  }
  return t(`parentsHome.plan.${wasEverActive ? 'inactive' : 'none'}`);
}

function useRemindersSubtitle(): string {
  const {t} = useTranslation();
  const nextReminderText = useNextReminderText();
  const reminderFault = useAppStore(state => state.reminderFault);
  return (
    nextReminderText ?? t(`parentsHome.reminders.${reminderFault ?? 'off'}`)
  );
}

function useGoalSubtitle(): string {
  const {t} = useTranslation();
  const profiles = useAppStore(state => state.profiles);
  if (profiles.length === 0) {
    return t('parentsHome.noChildren');
  }
  const goals = profiles.map(profile => profile.dailyGoalMinutes);
  const minutes = new Set([Math.min(...goals), Math.max(...goals)]);
  return t('parentsHome.goal', {minutes: [...minutes].join('–')});
}

/** Returns the current state of each destination, by route name. */
export function useLinkSubtitles() {
  const {t} = useTranslation();
  const profileCount = useAppStore(state => state.profiles.length);
  const inputPreference = useAppStore(
    state =>
      selectActiveProfile(state)?.inputPreference ??
      state.settings.latestInputPreference,
  );
  return {
    Profiles: t('parentsHome.childCount', {count: profileCount}),
    WeeklyReport: t('parentsHome.report'),
    Reminders: useRemindersSubtitle(),
    DailyGoal: useGoalSubtitle(),
    InputDevice: t(`parentsHome.inputs.${inputPreference}`),
    LearningPlan: usePlanSubtitle(),
    LanguageHelp: t('parentsHome.language'),
    Privacy: t('parentsHome.privacy'),
  };
}
