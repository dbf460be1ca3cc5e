import {useTranslation} from 'react-i18next';
import {IconWell} from '../../../components/IconWell';
import {PALETTES} from '../../../config/theme';
import type {ReminderSettings} from '../../../domain/reminders';
import {SwitchRow} from '../SwitchRow';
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

export function ReminderSwitch({settings, onChange}: ReminderSwitchProps) {
  const {t} = useTranslation();
  const nextReminderText = useNextReminderText();
  const status =
    nextReminderText === null
      ? t(`reminders.${getIdleStatus(settings)}`)
      : t('reminders.next', {when: nextReminderText});
  return (
    <SwitchRow
      label={t('reminders.switchLabel')}
      description={status}
      isOn={settings.enabled}
      onChange={onChange}
      leading={
        <IconWell
          icon="bell"
          color={PALETTES.re.dark}
          backgroundColor={PALETTES.re.light}
        />
      }
    />
  );
}
