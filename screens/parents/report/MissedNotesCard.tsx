import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {useLayout} from '../../../components/layout/LayoutContext';
import {getKeyName} from '../../../components/music/keyLabel';
import {COLORS, PALETTES, SPACING} from '../../../config/theme';
import {getPitchCharacter, spellKey} from '../../../domain/music/pitch';
import type {CountByNumber} from '../../../domain/play/playSession';
import {
  getRegister,
  listMostMissedNotes,
  type MissedNote,
} from '../../../domain/report/insights';
import {SectionCard} from '../SectionCard';

function MissedNoteItem({midi, missCount}: MissedNote) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const characterKey = getPitchCharacter(spellKey(midi));
  const noteName = t(`report.missedNotes.registers.${getRegister(midi)}`, {
    name: getKeyName(midi, t),
  });
  const countText = t('report.missedNotes.count', {count: missCount});
  const animalName = t(`common.characters.${characterKey}`);
  return (
    <View
      accessible
      role="img"
      aria-label={[noteName, animalName, countText].join(', ')}
      style={styles.note}>
      <Avatar characterKey={characterKey} size={40 * scale} />
      <View>
        <AppText variant="badge" color={PALETTES[characterKey].dark}>
          {noteName}
        </AppText>
        <AppText variant="caption">{countText}</AppText>
      </View>
    </View>
  );
}

export function MissedNotesCard({
  missCountByKey,
}: {
  missCountByKey: CountByNumber;
}) {
  const {t} = useTranslation();
  const notes = listMostMissedNotes(missCountByKey);
  return (
    <SectionCard
      title={t('report.missedNotes.title')}
      icon="target"
      palette={PALETTES.pink}>
      <View style={styles.notes}>
        {notes.length === 0 && (
          <AppText variant="paragraph">{t('report.missedNotes.none')}</AppText>
        )}
        {notes.map(note => (
          <MissedNoteItem key={note.midi} {...note} />
        ))}
      </View>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {t('report.missedNotes.source')}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.xs,
  },
  note: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
