import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColumnLayout} from './useColumnLayout';

/** Lays a card for each child out in two columns, or stacks them. On a tablet the cards share the spare height. */
export function ProfileGrid({children}: {children: ReactNode}) {
  const {gap, isStacked, isTall} = useColumnLayout();
  return (
    <View style={[styles.grid, isTall && styles.growing, {gap}]}>
      {Children.map(
        children,
        card =>
          card && (
            <View style={isStacked ? styles.fullWidth : styles.halfWidth}>
              {card}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch'},
  growing: {flexGrow: 1},
  fullWidth: {width: '100%'},
  halfWidth: {flexBasis: '40%', flexGrow: 1},
});
