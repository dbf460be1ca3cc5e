import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {TextButton} from '../../../components/buttons/TextButton';
import {useServices} from '../../../services/ServicesContext';
import {useInputStatus} from '../../input/useInputStatus';
import {Footnote} from '../Footnote';
import {OpenSettingsButton} from '../OpenSettingsButton';
import {Instructions} from './Instructions';
import {MicrophoneTest} from './MicrophoneTest';
import {SearchingSection, Section, SectionGrid, SectionText} from './Section';
import type {MicrophonePermission} from './useMicrophonePermission';

function RequestSection({onRequest}: {onRequest(): void}) {
  const {t} = useTranslation();
  return (
    <Section icon="mic" title={t('inputDevice.mic.ask')}>
      <Instructions picture="inputDevice/mic">
        <SectionText>{t('inputDevice.mic.purpose')}</SectionText>
        <TextButton label={t('inputDevice.mic.allow')} onPress={onRequest} />
      </Instructions>
    </Section>
  );
}

function RefusedSection() {
  const {t} = useTranslation();
  const steps = t('inputDevice.mic.steps', {returnObjects: true});
  const allowStep =
    Platform.OS === 'android' ? steps.allowAndroid : steps.allowIos;
  return (
    <Section icon="lock" title={t('inputDevice.mic.denied')}>
      <Instructions
        picture="inputDevice/permission"
        steps={[steps.open, allowStep, steps.return]}>
        <OpenSettingsButton />
      </Instructions>
      <Footnote icon="info" text={t('inputDevice.mic.fallback')} />
    </Section>
  );
}

function UnavailableSection() {
  const {t} = useTranslation();
  const {mic} = useServices().inputs;
  return (
    <Section icon="warning" title={t('inputDevice.mic.unavailable')}>
      <Instructions picture="inputDevice/screen">
        <SectionText>{t('inputDevice.mic.unavailableHint')}</SectionText>
        <TextButton
          icon="retry"
          label={t('common.tryAgain')}
          onPress={mic.refreshStatus}
        />
      </Instructions>
    </Section>
  );
}

export function MicrophonePanel({
  permission,
}: {
  permission: MicrophonePermission;
}) {
  const {t} = useTranslation();
  const status = useInputStatus('mic');
  const isDenied = status === 'denied';
  return (
    <SectionGrid>
      {status === 'searching' && (
        <SearchingSection icon="mic" title={t('inputDevice.mic.searching')} />
      )}
      {isDenied && permission.isRefused && <RefusedSection />}
      {isDenied && !permission.isRefused && (
        <RequestSection onRequest={permission.requestAccess} />
      )}
      {status === 'unavailable' && <UnavailableSection />}
      {(status === 'ready' || status === 'interrupted') && <MicrophoneTest />}
    </SectionGrid>
  );
}
