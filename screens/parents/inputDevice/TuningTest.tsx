import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/buttons/TextButton';
import {useNoteNames} from '../../../components/music/useNoteNames';
import {COLORS} from '../../../config/theme';
import {getPitchCharacter, spellKey} from '../../../domain/music/pitch';
import {
  evaluateTuningTest,
  gradeTuning,
  TUNING_TEST_KEYS,
} from '../../../domain/tuning';
import {ButtonRow} from '../ButtonRow';
import {Notice} from '../Notice';
import {Instructions} from './Instructions';
import {ListeningSection} from './ListeningSection';
import {SectionText} from './Section';
import {TestKeyboard} from './TestKeyboard';
import {usePitchListener} from './usePitchListener';

/** Bounds the evaluation, whose cost is quadratic, if someone plays on with the test open. */
const MAX_PITCH_COUNT = 40;

interface TuningTestProps {
  onMeasure(offsetCents: number): void;
  onClose(): void;
}

/** Asks for C to G, and reports the piano's offset as soon as the last key is heard. */
export function TuningTest({onMeasure, onClose}: TuningTestProps) {
  const {t} = useTranslation();
  const noteNames = useNoteNames();
  const [pitches, setPitches] = useState<readonly number[]>([]);
  const {matchedKeyCount, hasMismatch, offsetCents} =
    evaluateTuningTest(pitches);
  const requestedKey = TUNING_TEST_KEYS[matchedKeyCount];
  const handleMeasure = useEffectEvent(onMeasure);

  usePitchListener(pitch => {
    if (offsetCents === null) {
      setPitches(earlierPitches =>
        [...earlierPitches, pitch].slice(-MAX_PITCH_COUNT),
      );
    }
  });
  useEffect(() => {
    if (offsetCents !== null) {
      handleMeasure(offsetCents);
    }
  }, [offsetCents]);

  if (requestedKey === undefined) {
    return (
      <ListeningSection
        title={t(`inputDevice.tuning.grades.${gradeTuning(offsetCents ?? 0)}`)}>
        <Instructions picture="inputDevice/mic">
          <SectionText>{t('inputDevice.tuning.saved')}</SectionText>
          <TextButton label={t('common.continue')} onPress={onClose} />
        </Instructions>
      </ListeningSection>
    );
  }
  const note = noteNames[getPitchCharacter(spellKey(requestedKey))];
  return (
    <ListeningSection
      title={
        matchedKeyCount === 0
          ? t('inputDevice.tuning.playFirst')
          : t('inputDevice.tuning.play', {note})
      }>
      <TestKeyboard highlightedKeys={[requestedKey]} />
      {hasMismatch && (
        <Notice
          tone="warning"
          text={t('inputDevice.tuning.mismatch', {note})}
        />
      )}
      <ButtonRow>
        <TextButton
          tone="secondary"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <TextButton
          tone="secondary"
          icon="retry"
          label={t('inputDevice.tuning.restart')}
          onPress={() => setPitches([])}
        />
        <AppText color={COLORS.textSecondary}>
          {t('inputDevice.tuning.progress', {
            matched: matchedKeyCount,
            total: TUNING_TEST_KEYS.length,
          })}
        </AppText>
      </ButtonRow>
    </ListeningSection>
  );
}
