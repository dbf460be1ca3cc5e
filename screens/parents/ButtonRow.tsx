import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../config/theme';

/** Buttons side by side. They wrap with large text. */
export function ButtonRow({children}: {children: ReactNode}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
