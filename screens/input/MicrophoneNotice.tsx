import {useTranslation} from 'react-i18next';
import {FloatingNotice} from '../../components/FloatingNotice';
import {useLayout} from '../../components/layout/LayoutContext';

/** Says that the screen stands in for the microphone. It straddles the piano's top edge. */
export function MicrophoneNotice({
  pianoPanelHeight,
}: {
  pianoPanelHeight: number;
}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return (
    <FloatingNotice
      icon="mic"
      text={t('pause.microphoneOff')}
      position={{bottom: pianoPanelHeight - 10 * scale}}
    />
  );
}
