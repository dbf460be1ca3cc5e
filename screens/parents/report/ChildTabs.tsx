import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/buttons/Button';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, SPACING, TEAL} from '../../../config/theme';
import type {WeeklyReport} from './useWeeklyReport';

interface ChildTabsProps {
  report: WeeklyReport;
  tabStyle?: StyleProp<ViewStyle>;
}

export function ChildTabs({report, tabStyle}: ChildTabsProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return report.family.map(({profile, readSummary}) => {
    const isSelected = profile.id === report.child.profile.id;
    const minutes = t('report.values.minutes', {
      count: readSummary(report.weekStart).minutes,
    });
    return (
      <Button
        key={profile.id}
        role="radio"
        isChecked={isSelected}
        label={t('report.childTab', {name: profile.name, minutes})}
        onPress={() => report.selectChild(profile.id)}
        hasBorder
        faceColor={isSelected ? TEAL.light : COLORS.white}
        edgeColor={isSelected ? TEAL.strong : COLORS.border}
        style={tabStyle}
        faceStyle={[styles.face, {padding: 6 * scale, gap: 6 * scale}]}>
        <Avatar characterKey={profile.avatarCharacter} size={40 * scale} />
        <View style={styles.text}>
          {/* Vietnamese siblings share the start of their names. */}
          <AppText numberOfLines={1} ellipsizeMode="middle">
            {profile.name}
          </AppText>
          <View style={styles.details}>
            <AppText variant="caption" color={COLORS.textSecondary}>
              {minutes}
            </AppText>
            {isSelected && (
              <Icon name="check" size={14 * scale} color={TEAL.dark} />
            )}
          </View>
        </View>
      </Button>
    );
  });
}

const styles = StyleSheet.create({
  face: {flexDirection: 'row'},
  text: {flex: 1},
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs / 2,
  },
});
