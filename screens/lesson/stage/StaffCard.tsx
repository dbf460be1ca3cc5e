import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  CARD_BORDER_WIDTH,
  CARD_EDGE_HEIGHT,
} from '../../../components/Card';
import {Staff} from '../../../components/music/Staff';
import {CARD_EDGE_COLORS} from '../../../config/theme';
import type {CharacterKey} from '../../../domain/characters';
import type {Frame} from './stageLayout';

interface StaffCardProps extends Omit<
  ComponentProps<typeof Staff>,
  'width' | 'height'
> {
  frame: Frame;
  characterKey: CharacterKey;
}

export function StaffCard({
  frame,
  characterKey,
  ...staffProps
}: StaffCardProps) {
  return (
    <Card
      edgeColor={CARD_EDGE_COLORS[characterKey]}
      style={[styles.card, frame]}>
      <Staff
        {...staffProps}
        width={frame.width - 2 * CARD_BORDER_WIDTH}
        height={frame.height - CARD_BORDER_WIDTH - CARD_EDGE_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {position: 'absolute'},
});
