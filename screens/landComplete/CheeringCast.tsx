import {StyleSheet, View} from 'react-native';
import {Character} from '../../components/art/Character';
import {GuideCharacter} from '../../components/GuideCharacter';
import {Loop} from '../../components/motion/Motion';
import {CHARACTER_KEYS, type CharacterKey} from '../../domain/characters';

const HOP_STAGGER_MS = 130;

interface CheeringCastProps {
  /** The character that is the hear-again button. */
  guideCharacter: CharacterKey;
  /** Of one character. */
  size: number;
  onHearAgain(): void;
}

/** All seven characters in a row, hopping in a wave. */
export function CheeringCast({
  guideCharacter,
  size,
  onHearAgain,
}: CheeringCastProps) {
  return (
    <View style={styles.row}>
      {CHARACTER_KEYS.map((characterKey, index) => (
        <Loop
          key={characterKey}
          preset="hop"
          delayMs={index * HOP_STAGGER_MS}
          style={styles.column}>
          {characterKey === guideCharacter ? (
            <GuideCharacter
              characterKey={characterKey}
              pose="cheer"
              size={size}
              onPress={onHearAgain}
            />
          ) : (
            <Character characterKey={characterKey} pose="cheer" size={size} />
          )}
        </Loop>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', pointerEvents: 'box-none'},
  column: {flex: 1, alignItems: 'center'},
});
