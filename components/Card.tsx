import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLORS, RADII} from '../config/theme';
import {useLayout} from './layout/LayoutContext';

export const CARD_BORDER_WIDTH = 2;
export const CARD_EDGE_HEIGHT = 6;

interface CardProps extends ViewProps {
  edgeColor?: string;
}

/** A white panel with a thick bottom edge. */
export function Card({
  edgeColor = COLORS.border,
  style,
  ...viewProps
}: CardProps) {
  const borderRadius = RADII.card * useLayout().scale;
  return (
    <View
      {...viewProps}
      style={[styles.card, {borderRadius, borderColor: edgeColor}, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.white,
    borderWidth: CARD_BORDER_WIDTH,
    borderBottomWidth: CARD_EDGE_HEIGHT,
  },
});
