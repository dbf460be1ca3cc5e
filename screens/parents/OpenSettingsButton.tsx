import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/ServicesContext';
import {ExternalLinkButton} from './ExternalLinkButton';

export function OpenSettingsButton() {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <ExternalLinkButton
      icon="settings"
      label={t('parentsHome.settings.open')}
      failureText={t('parentsHome.settings.failed')}
      onOpen={() => links.openAppSettings()}
    />
  );
}
