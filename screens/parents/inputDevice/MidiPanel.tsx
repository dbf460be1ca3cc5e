import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Pill} from '../../../components/Pill';
import {PALETTES} from '../../../config/theme';
import {useServices} from '../../../services/ServicesContext';
import {useAppStore} from '../../../store/AppStoreContext';
import {useInputStatus} from '../../input/useInputStatus';
import {Footnote} from '../Footnote';
import {SwitchRow} from '../SwitchRow';
import {BluetoothSection} from './BluetoothSection';
import {Instructions} from './Instructions';
import {NoteReadout} from './NoteReadout';
import {
  SearchingSection,
  Section,
  SectionColumn,
  SectionGrid,
  SectionText,
} from './Section';

function ConnectedSection() {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {midi} = useServices().inputs;
  const devices = useSyncExternalStore(
    midi.subscribeToDevices,
    midi.getDevices,
  );
  const playsKeySounds = useAppStore(
    state => state.settings.playsMidiKeySounds,
  );
  return (
    <Section
      icon="midi"
      title={devices.map(device => device.name).join('\n')}
      trailing={
        <Pill color={PALETTES.fa.light}>
          <Icon name="check" size={14 * scale} color={PALETTES.fa.dark} />
          <AppText variant="caption">{t('inputDevice.midi.connected')}</AppText>
        </Pill>
      }>
      <NoteReadout kind="midi" playsKeySounds={playsKeySounds} />
    </Section>
  );
}

function DisconnectedSection() {
  const {t} = useTranslation();
  const steps = t('inputDevice.midi.steps', {returnObjects: true});
  return (
    <Section icon="usb" title={t('inputDevice.midi.noneFound')}>
      <Instructions
        picture="inputDevice/cable"
        steps={[steps.power, steps.cable, steps.adapter]}
      />
      <Footnote icon="info" text={t('inputDevice.midi.fallback')} />
    </Section>
  );
}

function SoundSection() {
  const {t} = useTranslation();
  const playsKeySounds = useAppStore(
    state => state.settings.playsMidiKeySounds,
  );
  const updateSettings = useAppStore(state => state.updateSettings);
  return (
    <Section icon="speaker" title={t('inputDevice.midi.sound')}>
      <SwitchRow
        label={t('inputDevice.midi.keySounds')}
        description={t('inputDevice.midi.keySoundsHint')}
        isOn={playsKeySounds}
        onChange={playsMidiKeySounds => updateSettings({playsMidiKeySounds})}
      />
      <Footnote icon="usb" text={t('inputDevice.midi.usbAudio')} />
    </Section>
  );
}

export function MidiPanel() {
  const {t} = useTranslation();
  const status = useInputStatus('midi');
  if (status === 'unavailable') {
    return (
      <SectionGrid>
        <Section icon="warning" title={t('inputDevice.midi.unavailable')}>
          <Instructions picture="inputDevice/mic">
            <SectionText>{t('inputDevice.midi.unavailableHint')}</SectionText>
          </Instructions>
        </Section>
      </SectionGrid>
    );
  }
  return (
    <SectionGrid>
      {status === 'searching' && (
        <SearchingSection icon="midi" title={t('inputDevice.midi.searching')} />
      )}
      {status === 'disconnected' && <DisconnectedSection />}
      {status === 'ready' && <ConnectedSection />}
      <SectionColumn>
        <BluetoothSection />
        <SoundSection />
      </SectionColumn>
    </SectionGrid>
  );
}
