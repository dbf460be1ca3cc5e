import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {TextButton} from '../../../components/buttons/TextButton';
import {useLayout} from '../../../components/layout/LayoutContext';
import {useLanguage} from '../../../config/i18n/useLanguage';
import {COLORS, PALETTES, RADII, SPACING} from '../../../config/theme';
import {useServices} from '../../../services/ServicesContext';
import {useAppStore} from '../../../store/AppStoreContext';
import {Notice} from '../Notice';
import {OpenSettingsButton} from '../OpenSettingsButton';
import {ParentScreen} from '../ParentScreen';
import {SectionCard} from '../SectionCard';
import {TabletIllustration} from '../TabletIllustration';
import {TwoColumns} from '../TwoColumns';
import {ReminderSwitch} from './ReminderSwitch';
import {useReminderSwitch} from './useReminderSwitch';
import {WeekdayToggles} from './WeekdayToggles';

function MessagePreview() {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return (
    <SectionCard
      title={t('reminders.preview')}
      icon="eye"
      palette={PALETTES.si}>
      <View accessible style={[styles.row, styles.message]}>
        <Avatar characterKey="do" size={44 * scale} />
        <View style={styles.text}>
          <AppText variant="badge">{t('reminders.message.title')}</AppText>
          <AppText variant="caption">{t('reminders.message.body')}</AppText>
        </View>
      </View>
    </SectionCard>
  );
}

export function RemindersScreen() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {locale, TimePicker} = useServices();
  const settings = useAppStore(state => state.reminderSettings);
  const updateSettings = useAppStore(state => state.updateReminderSettings);
  const fault = useAppStore(state => state.reminderFault);
  const setEnabled = useReminderSwitch();

  return (
    <ParentScreen title={t('parentsHome.links.Reminders')}>
      <ReminderSwitch settings={settings} onChange={setEnabled} />
      {fault === 'permissionDenied' && (
        <Notice tone="warning" text={t('reminders.permissionDenied')}>
          <OpenSettingsButton />
        </Notice>
      )}
      {fault === 'scheduleFailed' && (
        <Notice tone="warning" text={t('reminders.scheduleFailed')}>
          <TextButton
            icon="retry"
            label={t('common.tryAgain')}
            onPress={() => setEnabled(settings.enabled)}
          />
        </Notice>
      )}
      <WeekdayToggles
        days={settings.days}
        onChange={days => updateSettings({days})}
      />
      <TwoColumns>
        <SectionCard
          title={t('reminders.time')}
          icon="clock"
          palette={PALETTES.la}>
          <View style={styles.time}>
            <TimePicker
              time={settings.time}
              language={language}
              is24Hour={locale.uses24HourClock()}
              accessibilityLabel={t('reminders.timeLabel')}
              onChange={time => updateSettings({time})}
            />
            <AppText variant="caption" color={COLORS.textSecondary}>
              {t('reminders.timeHint')}
            </AppText>
          </View>
        </SectionCard>
        <MessagePreview />
      </TwoColumns>
      <TabletIllustration characterKey="do" />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  time: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  text: {flex: 1},
  message: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.disabledFill,
  },
});
