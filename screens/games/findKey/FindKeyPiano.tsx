import {StyleSheet, View} from 'react-native';
import {CharacterHead} from '../../../components/art/CharacterHead';
import {PointingHand} from '../../../components/buttons/PointingHand';
import {useLayout} from '../../../components/layout/LayoutContext';
import {PALETTES} from '../../../config/theme';
import {CHARACTER_KEYS, type CharacterKey} from '../../../domain/characters';
import {
  getCharacterMidi,
  MIDDLE_C,
  SEMITONES_PER_OCTAVE,
  spellKey,
} from '../../../domain/music/pitch';
import {PlayablePiano} from '../../input/PlayablePiano';
import type {PressedKeysStore} from '../../input/useNoteInput';

const RANGE = {
  lowestMidi: MIDDLE_C,
  highestMidi: MIDDLE_C + SEMITONES_PER_OCTAVE,
};
const WHITE_KEY_CHARACTERS = [...CHARACTER_KEYS, 'do'] as const;

interface FindKeyPianoProps {
  height: number;
  labelOpacity: number;
  /** The character whose key is lit. */
  revealedCharacter: CharacterKey | null;
  hasPointer: boolean;
  pressedKeys: PressedKeysStore;
}

/** One octave whose white keys show their animals, for a child who cannot read the names. */
export function FindKeyPiano({
  height,
  labelOpacity,
  revealedCharacter,
  hasPointer,
  pressedKeys,
}: FindKeyPianoProps) {
  const {insets, contentWidth} = useLayout();
  const keyWidth = contentWidth / WHITE_KEY_CHARACTERS.length;
  const headSize = Math.min(height * 0.27, keyWidth * 0.6);
  const revealedIndex = revealedCharacter
    ? CHARACTER_KEYS.indexOf(revealedCharacter)
    : -1;
  return (
    <>
      <PlayablePiano
        range={RANGE}
        height={height}
        targets={
          revealedCharacter
            ? [spellKey(getCharacterMidi(revealedCharacter))]
            : []
        }
        accentColor={PALETTES.fa.base}
        labelOpacity={labelOpacity}
        pressedKeys={pressedKeys}
      />
      <View
        testID="key-characters"
        style={[
          styles.heads,
          {
            left: insets.left,
            bottom: insets.bottom + height * 0.3,
            opacity: labelOpacity,
          },
        ]}>
        {WHITE_KEY_CHARACTERS.map((characterKey, index) => (
          <View key={index} style={[styles.cell, {width: keyWidth}]}>
            {index !== revealedIndex && (
              <CharacterHead characterKey={characterKey} size={headSize} />
            )}
          </View>
        ))}
      </View>
      {hasPointer && (
        <PointingHand
          delayMs={0}
          style={{
            right:
              insets.right + contentWidth - (revealedIndex + 1.15) * keyWidth,
            bottom: insets.bottom,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heads: {position: 'absolute', flexDirection: 'row', pointerEvents: 'none'},
  cell: {alignItems: 'center'},
});
