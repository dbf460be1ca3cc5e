import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLORS, RADII, SPACING} from '../config/theme';
import {useLayout} from './layout/LayoutContext';

interface PillProps extends ViewProps {
  color?: string;
  /** Outlines the pill, where it stands on scenery. */
  edgeColor?: string;
}

/** A badge that lays its children out in a row. */
export function Pill({
  color = COLORS.white,
  edgeColor,
  style,
  ...viewProps
}: PillProps) {
  const {scale} = useLayout();
  const spacing = {
    paddingHorizontal: SPACING.md * scale,
    paddingVertical: SPACING.xs * scale,
    gap: 6 * scale,
  };
  return (
    <View
      {...viewProps}
      style={[
        styles.pill,
        spacing,
        {backgroundColor: color},
        edgeColor !== undefined && [styles.edge, {borderColor: edgeColor}],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  edge: {borderWidth: 1, borderBottomWidth: 3},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
