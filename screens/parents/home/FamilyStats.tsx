import {useTranslation} from 'react-i18next';
import {getLocalDate, getWeekStart} from '../../../domain/calendar';
import {getWholeMinutes} from '../../../domain/practice/practiceWeek';
import {calculateSum} from '../../../domain/statistics';
import {StatCard} from '../StatCard';
import {useChildRecords} from '../useChildRecords';
import {useCurrentDate} from '../useCurrentDate';

/** This week's totals over all children. */
export function FamilyStats() {
  const {t} = useTranslation();
  const weekStart = getWeekStart(getLocalDate(useCurrentDate()));
  const summaries = useChildRecords().map(child =>
    child.readSummary(weekStart),
  );
  const calculateTotal = (
    field: 'activeSeconds' | 'passedLessonCount' | 'goalDayCount',
  ) => calculateSum(summaries.map(summary => summary[field]));

  return (
    <>
      <StatCard
        statName="minutes"
        label={t('parentsHome.stats.minutes')}
        value={t('report.values.minutes', {
          count: getWholeMinutes(calculateTotal('activeSeconds')),
        })}
      />
      <StatCard
        statName="passedLessonCount"
        label={t('parentsHome.stats.passedLessonCount')}
        value={t('report.values.passedLessonCount', {
          count: calculateTotal('passedLessonCount'),
        })}
      />
      <StatCard
        statName="goalDayCount"
        label={t('parentsHome.stats.goalDayCount')}
        value={t('parentsHome.goalCount', {
          count: calculateTotal('goalDayCount'),
        })}
      />
    </>
  );
}
