import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ScreenContentProps {
  /** Whether a `Sheet` lies over it. */
  isCovered: boolean;
  children: ReactNode;
}

/** Keeps screen readers out of what a sheet covers: Android does not honour `aria-modal`. */
export function ScreenContent({isCovered, children}: ScreenContentProps) {
  return (
    // If it were collapsible, each change of `aria-hidden` would reparent the screen's native views.
    <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
