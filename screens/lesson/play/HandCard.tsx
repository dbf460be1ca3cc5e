import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {useLayout} from '../../../components/layout/LayoutContext';
import {HandDiagram} from '../../../components/music/HandDiagram';
import {CARD_EDGE_COLORS, COLORS} from '../../../config/theme';
import type {CharacterKey} from '../../../domain/characters';
import type {Hand} from '../../../domain/music/piece';
import {getPitchCharacter} from '../../../domain/music/pitch';
import {useBatchedStore} from '../../hooks/useBatchedStore';
import type {PlayStore} from './playStore';
import {selectLitNotes} from './selectLitNotes';

function LiveHandDiagram({
  store,
  hand,
  size,
}: {
  store: PlayStore;
  hand: Hand;
  size: number;
}) {
  const notes = useBatchedStore(
    store,
    useShallow(run => selectLitNotes(run).filter(note => note.hand === hand)),
  );
  const fingers = notes.map(note => ({
    finger: note.finger,
    characterKey: getPitchCharacter(note),
  }));
  return <HandDiagram hand={hand} size={size} fingers={fingers} />;
}

interface HandCardProps {
  store: PlayStore;
  hand: Hand;
  width: number;
  /** Leaves out the caption, where two cards and the character share the columns. */
  isCompact: boolean;
  characterKey: CharacterKey;
}

export function HandCard({
  store,
  hand,
  width,
  isCompact,
  characterKey,
}: HandCardProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return (
    <Card
      edgeColor={CARD_EDGE_COLORS[characterKey]}
      style={[styles.card, {width, height: width * (isCompact ? 1.1 : 1.55)}]}>
      <LiveHandDiagram store={store} hand={hand} size={width - 8 * scale} />
      {!isCompact && (
        <AppText size={13 * scale} color={COLORS.textSecondary}>
          {t(`music.hands.${hand}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', justifyContent: 'space-evenly'},
});
