import {StyleSheet, View} from 'react-native';
import {PALETTES, RADII} from '../config/theme';
import type {CharacterKey} from '../domain/characters';
import {CharacterHead} from './art/CharacterHead';

/** A character's head on a disc of its light colour. */
export function Avatar({
  characterKey,
  size,
}: {
  characterKey: CharacterKey;
  size: number;
}) {
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: PALETTES[characterKey].light,
        },
      ]}>
      <CharacterHead characterKey={characterKey} size={size * 0.86} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
