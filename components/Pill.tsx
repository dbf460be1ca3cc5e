import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLORS, RADII, SPACING} from '../config/theme';
import {useLayout} from './layout/LayoutContext';

interface PillProps extends ViewProps {
  color?: string;
}

/** A badge that lays its children out in a row. */
export function Pill({color = COLORS.white, style, ...viewProps}: PillProps) {
  const {scale} = useLayout();
  const spacing = {
    paddingHorizontal: SPACING.md * scale,
    paddingVertical: SPACING.xs * scale,
    gap: 6 * scale,
  };
  return (
    <View
      {...viewProps}
      style={[styles.pill, spacing, {backgroundColor: color}, style]}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
