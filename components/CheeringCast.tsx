import {StyleSheet, View} from 'react-native';
import {CHARACTER_KEYS, type CharacterKey} from '../domain/characters';
import {Character} from './art/Character';
import {GuideCharacter} from './GuideCharacter';
import {Entrance, Loop} from './motion/Motion';

const STAGGER_MS = 120;

interface CheeringCastProps {
  characterKeys?: readonly CharacterKey[];
  /** Of one character. */
  size: number;
  /** The distance between neighbours. It can be less than `size`: the pictures have transparent margins. */
  pitch: number;
  /** Makes one character the hear-again button. */
  guide?: {characterKey: CharacterKey; onPress(): void};
}

/** A row of characters that rise and then hop in a wave. */
export function CheeringCast({
  characterKeys = CHARACTER_KEYS,
  size,
  pitch,
  guide,
}: CheeringCastProps) {
  return (
    <View style={styles.row}>
      {characterKeys.map((characterKey, index) => (
        <Entrance
          key={characterKey}
          preset="rise"
          delayMs={index * STAGGER_MS}
          style={{marginHorizontal: (pitch - size) / 2}}>
          <Loop preset="hop" delayMs={index * STAGGER_MS}>
            {characterKey === guide?.characterKey ? (
              <GuideCharacter {...guide} pose="cheer" size={size} />
            ) : (
              <Character
                characterKey={characterKey}
                pose="cheer"
                hasOutline={!guide}
                size={size}
              />
            )}
          </Loop>
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
});
