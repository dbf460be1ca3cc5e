import {StyleSheet, View} from 'react-native';
import {Character} from '../../components/art/Character';
import {Picture} from '../../components/art/Picture';
import {useLayout} from '../../components/layout/LayoutContext';
import type {CharacterKey} from '../../domain/characters';
import {useColumnLayout} from './useColumnLayout';

/** Of the content height. */
const LAND_SIZE_FRACTION = 0.3;
const CHARACTER_TO_LAND_RATIO = 0.8;

/** A character beside its land, in the room that a short screen leaves on a tablet. */
export function TabletIllustration({
  characterKey,
}: {
  characterKey: CharacterKey;
}) {
  const {contentHeight, contentWidth} = useLayout();
  const {isTall} = useColumnLayout();
  if (!isTall) {
    return null;
  }
  const landSize = Math.min(
    contentHeight * LAND_SIZE_FRACTION,
    contentWidth / 2,
  );
  return (
    <View style={styles.illustration}>
      <Character
        characterKey={characterKey}
        pose="wave"
        size={landSize * CHARACTER_TO_LAND_RATIO}
      />
      <Picture name={`lands/${characterKey}`} width={landSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
