import {useTranslation} from 'react-i18next';
import {StyleSheet, Switch, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/buttons/Button';
import {IconWell} from '../../../components/IconWell';
import {COLORS, PALETTES, SPACING, TEAL} from '../../../config/theme';
import type {ReminderSettings} from '../../../domain/reminders';
import {useColumnLayout} from '../useColumnLayout';
import {useNextReminderText} from './useNextReminderText';

function getIdleStatus({enabled, days}: ReminderSettings) {
  if (!enabled) {
    return 'off';
  }
  return days.length === 0 ? 'noDays' : 'notScheduled';
}

interface ReminderSwitchProps {
  settings: ReminderSettings;
  onChange(enabled: boolean): void;
}

/** The whole row is the control, because the platform's switch is under 44 points tall. */
export function ReminderSwitch({settings, onChange}: ReminderSwitchProps) {
  const {t} = useTranslation();
  const {gap, scale} = useColumnLayout();
  const when = useNextReminderText();
  const status =
    when === null
      ? t(`reminders.${getIdleStatus(settings)}`)
      : t('reminders.next', {when});
  return (
    <Button
      role="switch"
      isChecked={settings.enabled}
      label={t('reminders.switchLabel')}
      hint={status}
      onPress={() => onChange(!settings.enabled)}
      edgeColor={settings.enabled ? TEAL.strong : COLORS.border}
      faceStyle={[
        styles.face,
        {gap, paddingHorizontal: gap, paddingVertical: SPACING.sm * scale},
      ]}>
      <IconWell
        icon="bell"
        color={PALETTES.re.dark}
        backgroundColor={PALETTES.re.light}
      />
      <View style={styles.text}>
        <AppText variant="button">{t('reminders.switchLabel')}</AppText>
        <AppText
          variant="paragraph"
          aria-live="polite"
          color={when === null ? COLORS.textSecondary : TEAL.dark}>
          {status}
        </AppText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={settings.enabled}
          trackColor={{false: COLORS.muted, true: TEAL.strong}}
          ios_backgroundColor={COLORS.muted}
          thumbColor={COLORS.white}
        />
      </View>
    </Button>
  );
}

const styles = StyleSheet.create({
  face: {flexDirection: 'row'},
  text: {flex: 1},
  indicator: {pointerEvents: 'none'},
});
