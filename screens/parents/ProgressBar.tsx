import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, RADII, SPACING} from '../../config/theme';

/** Decorative: the text beside it gives the value. `fraction` is capped at 1. */
export function ProgressBar({
  fraction,
  color,
}: {
  fraction: number;
  color: string;
}) {
  const height = SPACING.sm * useLayout().scale;
  const width = `${Math.min(fraction, 1) * 100}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, {width, height, backgroundColor: color}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: RADII.pill, backgroundColor: COLORS.border},
  fill: {borderRadius: RADII.pill},
});
