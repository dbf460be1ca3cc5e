import {StyleSheet, View} from 'react-native';
import {Picture} from '../../components/art/Picture';
import {GuideCharacter} from '../../components/GuideCharacter';
import {Entrance, Loop} from '../../components/motion/Motion';
import type {CharacterKey} from '../../domain/characters';

const AWARD_DELAY_MS = 400;

interface AwardProps {
  characterKey: CharacterKey;
  isCourseComplete: boolean;
  size: number;
  onHearAgain(): void;
}

/** A square group: the island with a medal, or the trophy, and the land's character in front. */
export function Award({
  characterKey,
  isCourseComplete,
  size,
  onHearAgain,
}: AwardProps) {
  return (
    <View style={[styles.group, {width: size, height: size}]}>
      <Picture name="props/glow" width={size * 1.3} style={styles.layer} />
      {isCourseComplete ? (
        <Entrance preset="rise" delayMs={AWARD_DELAY_MS} style={styles.trophy}>
          <Picture name="props/trophy" width={size} />
        </Entrance>
      ) : (
        <>
          <Loop preset="float" style={styles.island}>
            <Picture name={`lands/${characterKey}`} width={size * 0.9} />
          </Loop>
          <Entrance preset="rise" delayMs={AWARD_DELAY_MS} style={styles.medal}>
            <Picture name="props/medal" width={size * 0.5} />
          </Entrance>
          <GuideCharacter
            characterKey={characterKey}
            pose="cheer"
            size={size * 0.6}
            onPress={onHearAgain}
            style={styles.character}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {alignItems: 'center', justifyContent: 'center'},
  layer: {position: 'absolute', pointerEvents: 'none'},
  trophy: {position: 'absolute'},
  island: {position: 'absolute', top: '-2%'},
  medal: {position: 'absolute', right: '-2%', bottom: '-2%'},
  character: {position: 'absolute', left: '-4%', bottom: '-6%'},
});
