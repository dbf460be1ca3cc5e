import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../components/layout/LayoutContext';
import {SPACING} from '../../../config/theme';
import {MAX_PROFILE_COUNT} from '../../../domain/profile';
import {MIN_CHILD_TAB_WIDTH} from '../ChildTab';
import {Footnote} from '../Footnote';
import {NoChildrenNotice} from '../NoChildrenNotice';
import {ParentScreen} from '../ParentScreen';
import {useColumnLayout} from '../useColumnLayout';
import {ChartCard} from './ChartCard';
import {ChildTabs} from './ChildTabs';
import {LearningInsights} from './LearningInsights';
import {useWeeklyReport, type WeeklyReport} from './useWeeklyReport';
import {WeekStats} from './WeekStats';
import {WeekSwitcher} from './WeekSwitcher';

/** In design points. */
const STATS_WIDTH = 196;
const TAB_WIDTH_FRACTION = 0.21;

function WeekOverview({report}: {report: WeeklyReport}) {
  const {t} = useTranslation();
  const {contentWidth} = useLayout();
  const {gap, scale, textScale, isStacked, isTall} = useColumnLayout();
  const tabWidth = Math.max(
    MIN_CHILD_TAB_WIDTH * textScale,
    contentWidth * TAB_WIDTH_FRACTION,
  );

  if (isStacked) {
    return (
      <>
        <View role="radiogroup" style={[styles.wrappingRow, {gap}]}>
          <ChildTabs
            report={report}
            tabStyle={[styles.growing, {flexBasis: tabWidth}]}
          />
        </View>
        <ChartCard report={report} />
        <View style={[styles.wrappingRow, {gap}]}>
          <WeekStats report={report} />
        </View>
      </>
    );
  }

  const hasRoomForNote = isTall || report.family.length < MAX_PROFILE_COUNT;
  const columnGap = SPACING.sm * scale;
  return (
    <View style={[styles.growing, styles.row, {gap}]}>
      <View role="radiogroup" style={{width: tabWidth, gap: columnGap}}>
        <ChildTabs report={report} />
        {hasRoomForNote && (
          <Footnote
            icon="lock"
            text={t('report.localOnly')}
            style={styles.note}
          />
        )}
      </View>
      <View style={styles.fill}>
        <ChartCard report={report} />
      </View>
      <View style={{width: STATS_WIDTH * textScale, gap: columnGap}}>
        <WeekStats report={report} />
      </View>
    </View>
  );
}

export function WeeklyReportScreen() {
  const {t} = useTranslation();
  const report = useWeeklyReport();
  return (
    <ParentScreen
      title={t('parentsHome.links.WeeklyReport')}
      headerTrailing={report && <WeekSwitcher report={report} />}>
      {report ? (
        <>
          <WeekOverview report={report} />
          <LearningInsights report={report} />
        </>
      ) : (
        <NoChildrenNotice />
      )}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
  row: {flexDirection: 'row'},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap'},
  fill: {flex: 1},
  note: {marginTop: 'auto', padding: SPACING.xs},
});
