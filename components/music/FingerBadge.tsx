import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/theme';
import type {Point} from '../../domain/engraving/shapes';
import type {Finger, Hand} from '../../domain/music/piece';
import {AppText} from '../AppText';

interface FingerBadgeProps {
  readonly finger: Finger;
  readonly hand: Hand;
  readonly center: Point;
  readonly size: number;
  /** A note's base colour. Without it the right hand's badge is white and the left hand's dark. */
  readonly color?: string;
}

const FONT_SIZE_RATIO = 0.7;
const BORDER_WIDTH_RATIO = 0.07;
const CORNER_RADIUS_RATIOS: Record<Hand, number> = {right: 0.5, left: 0.26};

/** A finger number: round for the right hand and square for the left. */
export function FingerBadge({
  finger,
  hand,
  center,
  size,
  color,
}: FingerBadgeProps) {
  const isDark = hand === 'left' && color === undefined;
  const badgeStyle = {
    left: center.x - size / 2,
    top: center.y - size / 2,
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_RATIOS[hand],
    borderWidth: size * BORDER_WIDTH_RATIO,
    borderColor: isDark ? COLORS.white : COLORS.textPrimary,
    backgroundColor: isDark ? COLORS.textPrimary : (color ?? COLORS.white),
  };
  return (
    <View style={[styles.badge, badgeStyle]}>
      <AppText
        variant="number"
        size={size * FONT_SIZE_RATIO}
        color={isDark ? COLORS.white : COLORS.textOnNote}>
        {finger}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
