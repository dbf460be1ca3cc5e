import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../../components/buttons/TextButton';
import {useServices} from '../../../services/ServicesContext';
import {Notice} from '../Notice';

export function OpenSettingsButton() {
  const {t} = useTranslation();
  const {links} = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <TextButton
        icon="settings"
        label={t('inputDevice.settings.open')}
        onPress={() => links.openAppSettings().catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <Notice tone="warning" text={t('inputDevice.settings.failed')} />
      )}
    </>
  );
}
