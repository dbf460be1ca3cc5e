import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {ChildTab} from '../ChildTab';
import type {WeeklyReport} from './useWeeklyReport';

interface ChildTabsProps {
  report: WeeklyReport;
  tabStyle?: StyleProp<ViewStyle>;
}

export function ChildTabs({report, tabStyle}: ChildTabsProps) {
  const {t} = useTranslation();
  return report.family.map(({profile, readSummary}) => {
    const minutes = t('report.values.minutes', {
      count: readSummary(report.weekStart).minutes,
    });
    return (
      <ChildTab
        key={profile.id}
        profile={profile}
        detail={minutes}
        label={t('report.childTab', {name: profile.name, minutes})}
        isSelected={profile.id === report.child.profile.id}
        onPress={() => report.selectChild(profile.id)}
        style={tabStyle}
      />
    );
  });
}
