import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../../components/buttons/TextButton';
import {PALETTES, SPACING} from '../../../config/theme';
import {useAppStore} from '../../../store/AppStoreContext';
import type {AppNavigation} from '../../navigation/routes';
import {Notice} from '../Notice';
import {ParentScreen} from '../ParentScreen';
import {useColumnLayout} from '../useColumnLayout';
import {FamilyStats} from './FamilyStats';
import {LinkCard} from './LinkCard';
import {useLinkSubtitles} from './useLinkSubtitles';

const STATS_COLUMN_WIDTH = 180;

const LINKS = [
  {routeName: 'Profiles', icon: 'parents', palette: PALETTES.pink},
  {routeName: 'WeeklyReport', icon: 'chart', palette: PALETTES.sol},
  {routeName: 'Reminders', icon: 'bell', palette: PALETTES.re},
  {routeName: 'DailyGoal', icon: 'goal', palette: PALETTES.si},
  {routeName: 'InputDevice', icon: 'piano', palette: PALETTES.la},
  {routeName: 'LearningPlan', icon: 'crown', palette: PALETTES.mi},
  {routeName: 'LanguageHelp', icon: 'globe', palette: PALETTES.fa},
  {routeName: 'Privacy', icon: 'shield', palette: PALETTES.do},
] as const;

function UnreadableRecordsNotice() {
  const {t} = useTranslation();
  const recordCount = useAppStore(state => state.unreadableRecordCount);
  const acknowledge = useAppStore(state => state.acknowledgeUnreadableRecords);
  if (recordCount === 0) {
    return null;
  }
  return (
    <Notice tone="warning" text={t('faults.unreadable', {count: recordCount})}>
      <TextButton
        tone="secondary"
        label={t('common.close')}
        onPress={acknowledge}
      />
    </Notice>
  );
}

function Dashboard() {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const subtitles = useLinkSubtitles();
  const {gap, textScale, isTall, isStacked} = useColumnLayout();
  const hasStatsColumn = !isTall && !isStacked;
  const cardGap = isTall ? gap : SPACING.sm;

  return (
    <View style={[styles.dashboard, hasStatsColumn && styles.row, {gap}]}>
      <View
        style={[
          hasStatsColumn
            ? {width: STATS_COLUMN_WIDTH * textScale}
            : styles.grid,
          {gap: cardGap},
        ]}>
        <FamilyStats />
      </View>
      <View
        style={[
          styles.grid,
          hasStatsColumn ? styles.linksColumn : styles.dashboard,
          {gap: cardGap},
        ]}>
        {LINKS.map(({routeName, icon, palette}) => (
          <LinkCard
            key={routeName}
            title={t(`parentsHome.links.${routeName}`)}
            subtitle={subtitles[routeName]}
            icon={icon}
            palette={palette}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

export function ParentsHomeScreen() {
  const {t} = useTranslation();
  return (
    <ParentScreen title={t('parentsHome.title')}>
      <UnreadableRecordsNotice />
      <Dashboard />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  dashboard: {flexGrow: 1},
  row: {flexDirection: 'row'},
  grid: {flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch'},
  linksColumn: {flex: 1},
});
