import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColumnLayout} from './useColumnLayout';

/** Lays two blocks side by side at equal widths, or stacks them. */
export function TwoColumns({children}: {children: [ReactNode, ReactNode]}) {
  const {gap, isStacked} = useColumnLayout();
  const columnStyle = !isStacked && styles.column;
  return (
    <View style={[!isStacked && styles.row, {gap}]}>
      <View style={columnStyle}>{children[0]}</View>
      <View style={columnStyle}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
