import {StyleSheet, View, type ViewStyle} from 'react-native';
import {COLORS} from '../../config/theme';
import {ACCIDENTAL_GLYPHS} from '../../domain/engraving/accidentals';
import {getPitchCharacter, type Pitch} from '../../domain/music/pitch';
import {AppText} from '../AppText';
import {MusicGlyph} from './MusicGlyph';
import type {NoteNames} from './useNoteNames';

interface NoteNameProps {
  readonly pitch: Pitch;
  readonly noteNames: NoteNames;
  readonly fontSize: number;
  /** The box in which the name is centred. */
  readonly style: ViewStyle;
}

/** A note's name with its sharp or flat, which the text fonts lack. */
export function NoteName({pitch, noteNames, fontSize, style}: NoteNameProps) {
  return (
    <View style={[styles.box, style]}>
      <AppText variant="badge" size={fontSize} color={COLORS.textOnNote}>
        {noteNames[getPitchCharacter(pitch)]}
      </AppText>
      {pitch.alteration !== 0 && (
        <MusicGlyph
          name={ACCIDENTAL_GLYPHS[pitch.alteration]}
          size={fontSize}
          color={COLORS.textOnNote}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
});
