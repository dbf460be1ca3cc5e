import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {getKeyLabel} from '../../../components/music/keyLabel';
import {COLORS, SPACING, TEAL} from '../../../config/theme';
import type {InputKind} from '../../../domain/input';
import {MIDDLE_C} from '../../../domain/music/pitch';
import {useServices} from '../../../services/ServicesContext';
import {TestKeyboard} from './TestKeyboard';
import {useLiveNotes} from './useLiveNotes';

interface NoteReadoutProps {
  kind: InputKind;
  playsKeySounds?: boolean;
  /** Shown beside the note's name. */
  remark?: string;
}

/** Names the latest note from `kind` and marks it on a keyboard, which is playable for 'screen'. */
export function NoteReadout({
  kind,
  playsKeySounds = false,
  remark,
}: NoteReadoutProps) {
  const {t} = useTranslation();
  const {screen} = useServices().inputs;
  const notes = useLiveNotes(kind, playsKeySounds);
  const names = notes.map(midi =>
    midi === MIDDLE_C ? t('inputDevice.readout.middleC') : getKeyLabel(midi, t),
  );
  const keyHandlers = kind === 'screen' && {
    onKeyDown: screen.pressKey,
    onKeyUp: screen.releaseKey,
  };
  return (
    <>
      <View style={styles.names}>
        {/* A screen reader's announcement would itself reach the microphone. */}
        <AppText
          aria-live={kind === 'midi' ? 'polite' : 'off'}
          variant="button"
          color={TEAL.dark}
          style={styles.name}>
          {names.length > 0
            ? names.join(', ')
            : t('inputDevice.readout.waiting')}
        </AppText>
        {remark && (
          <AppText variant="paragraph" color={COLORS.textSecondary}>
            {remark}
          </AppText>
        )}
      </View>
      <TestKeyboard highlightedKeys={notes} {...keyHandlers} />
    </>
  );
}

const styles = StyleSheet.create({
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: {flexShrink: 1},
});
