import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../../components/buttons/TextButton';
import {estimateOffsetCents, gradeTuning} from '../../../domain/tuning';
import {useServices} from '../../../services/ServicesContext';
import {useAppStore} from '../../../store/AppStoreContext';
import {useIsInBackground} from '../../hooks/useIsInBackground';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useExpectedNote} from '../../input/useExpectedNote';
import {DoubleTapGuard} from '../../navigation/DoubleTapGuard';
import {ButtonRow} from '../ButtonRow';
import {Footnote} from '../Footnote';
import {Notice} from '../Notice';
import {ListeningSection} from './ListeningSection';
import {NoteReadout} from './NoteReadout';
import {Section, SectionText} from './Section';
import {TuningTest} from './TuningTest';
import {usePitchListener} from './usePitchListener';

/** The word on tuning follows the median of this many notes. */
const GRADED_PITCH_COUNT = 5;

/** Captures while the screen is focused and the app is in the foreground. */
function useCapture(tuningOffsetCents: number) {
  const {mic} = useServices().inputs;
  const isInBackground = useIsInBackground();
  useExpectedNote(null);
  useFocusEffect(
    useCallback(() => {
      if (isInBackground) {
        return undefined;
      }
      return mic.startListening(tuningOffsetCents);
    }, [isInBackground, mic, tuningOffsetCents]),
  );
}

function ReadoutSection({storedOffsetCents}: {storedOffsetCents: number}) {
  const {t} = useTranslation();
  const [pitches, setPitches] = useState<readonly number[]>([]);
  usePitchListener(pitch =>
    setPitches(earlierPitches =>
      [...earlierPitches, pitch].slice(-GRADED_PITCH_COUNT),
    ),
  );
  const grade = gradeTuning(estimateOffsetCents(pitches, storedOffsetCents));
  return (
    <ListeningSection title={t('inputDevice.mic.test')}>
      <NoteReadout
        kind="mic"
        remark={
          pitches.length > 0
            ? t(`inputDevice.tuning.grades.${grade}`)
            : undefined
        }
      />
      <Footnote icon="shield" text={t('inputDevice.mic.privacy')} />
    </ListeningSection>
  );
}

interface TuningSectionProps {
  offsetCents: number;
  onStart(): void;
  onReset(): void;
}

function TuningSection({offsetCents, onStart, onReset}: TuningSectionProps) {
  const {t} = useTranslation();
  const storedKey = offsetCents < 0 ? 'storedFlat' : 'storedSharp';
  return (
    <Section icon="ear" title={t('inputDevice.tuning.title')}>
      <SectionText>{t('inputDevice.tuning.hint')}</SectionText>
      {offsetCents !== 0 && (
        <Notice
          tone="info"
          icon="check"
          text={t(`inputDevice.tuning.${storedKey}`, {
            percent: Math.abs(offsetCents),
          })}
        />
      )}
      <ButtonRow>
        <TextButton label={t('inputDevice.tuning.start')} onPress={onStart} />
        {offsetCents !== 0 && (
          <TextButton
            tone="secondary"
            label={t('inputDevice.tuning.reset')}
            onPress={onReset}
          />
        )}
      </ButtonRow>
      <Footnote icon="lightbulb" text={t('inputDevice.mic.placement')} />
    </Section>
  );
}

export function MicrophoneTest() {
  const offsetCents = useAppStore(state => state.settings.tuningOffsetCents);
  const updateSettings = useAppStore(state => state.updateSettings);
  const [isTuning, setIsTuning] = useState(false);
  const saveOffset = (tuningOffsetCents: number) =>
    updateSettings({tuningOffsetCents});
  useCapture(offsetCents);
  useKeepAwake();

  return (
    <>
      {isTuning ? (
        <TuningTest onMeasure={saveOffset} onClose={() => setIsTuning(false)} />
      ) : (
        <>
          <ReadoutSection storedOffsetCents={offsetCents} />
          <TuningSection
            offsetCents={offsetCents}
            onStart={() => setIsTuning(true)}
            onReset={() => saveOffset(0)}
          />
        </>
      )}
      {/* The second tap of a double tap would otherwise land on Cancel or Reset. */}
      <DoubleTapGuard key={String(isTuning)} isOverlay />
    </>
  );
}
