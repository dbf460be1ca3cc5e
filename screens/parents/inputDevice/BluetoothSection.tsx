import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {TextButton} from '../../../components/buttons/TextButton';
import type {BluetoothPairingResult} from '../../../services/input/InputSource';
import {useServices} from '../../../services/ServicesContext';
import {useAppStore} from '../../../store/AppStoreContext';
import {useInputStatus} from '../../input/useInputStatus';
import {Footnote} from '../Footnote';
import {Notice} from '../Notice';
import {OpenSettingsButton} from '../OpenSettingsButton';
import {Section, SectionText} from './Section';

const RESULT_TONES = {
  connected: 'success',
  finished: 'info',
  cancelled: 'info',
  denied: 'warning',
  unavailable: 'warning',
  failed: 'warning',
} as const;

function PairingNotice({result}: {result: BluetoothPairingResult}) {
  const {t} = useTranslation();
  const isConnected = useInputStatus('midi') === 'ready';
  // iOS reports 'finished' whenever its chooser closes, with or without a piano.
  const outcome = result === 'finished' && isConnected ? 'connected' : result;
  return (
    <Notice
      tone={RESULT_TONES[outcome]}
      text={t(`inputDevice.bluetooth.results.${outcome}`)}
    />
  );
}

export function BluetoothSection() {
  const {t} = useTranslation();
  const {midi} = useServices().inputs;
  const runWithSystemSheet = useAppStore(state => state.runWithSystemSheet);
  const [result, setResult] = useState<
    BluetoothPairingResult | 'pending' | null
  >(null);
  const isPending = result === 'pending';

  function pairPiano() {
    setResult('pending');
    runWithSystemSheet(midi.pairBluetooth).then(setResult, () =>
      setResult('failed'),
    );
  }

  return (
    <Section icon="bluetooth" title={t('inputDevice.bluetooth.title')}>
      {result === null || isPending ? (
        <SectionText>{t('inputDevice.bluetooth.hint')}</SectionText>
      ) : (
        <PairingNotice result={result} />
      )}
      {result === 'denied' && <OpenSettingsButton />}
      <TextButton
        tone="secondary"
        icon="bluetooth"
        label={t(
          isPending
            ? 'inputDevice.bluetooth.pairing'
            : 'inputDevice.bluetooth.pair',
        )}
        isDisabled={isPending}
        onPress={pairPiano}
      />
      {Platform.OS === 'android' && (
        <Footnote icon="info" text={t('inputDevice.bluetooth.location')} />
      )}
    </Section>
  );
}
