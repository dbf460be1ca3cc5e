import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Character} from '../../../components/art/Character';
import {Card} from '../../../components/Card';
import {useLayout} from '../../../components/layout/LayoutContext';
import {useLanguage} from '../../../config/i18n/useLanguage';
import {CARD_EDGE_COLORS, SPACING} from '../../../config/theme';
import {
  NARRATION_LINES,
  type NarrationLineId,
} from '../../../content/narration';
import type {CharacterKey} from '../../../domain/characters';

/** What the character says, written out for a parent or an early reader, where there is room for it. */
export function PageCaption({
  lineId,
  characterKey,
}: {
  lineId: NarrationLineId;
  characterKey: CharacterKey;
}) {
  const {scale} = useLayout();
  const language = useLanguage();
  return (
    <View style={[styles.row, {height: 240 * scale}]}>
      <Character characterKey={characterKey} pose="point" size={220 * scale} />
      <Card
        edgeColor={CARD_EDGE_COLORS[characterKey]}
        style={[styles.bubble, {padding: SPACING.xl * scale}]}>
        <AppText size={22 * scale}>{NARRATION_LINES[lineId][language]}</AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  bubble: {flex: 1},
});
