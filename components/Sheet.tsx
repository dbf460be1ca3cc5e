import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACING} from '../config/theme';
import {Card} from './Card';
import {useLayout} from './layout/LayoutContext';
import {Entrance} from './motion/Motion';

interface SheetProps {
  edgeColor?: string;
  children: ReactNode;
}

/** A card over a dimmed screen. Put what it covers in a `ScreenContent`. */
export function Sheet({edgeColor, children}: SheetProps) {
  const {contentWidth, contentHeight, scale} = useLayout();
  const spacing = {
    padding: SPACING.lg * scale,
    gap: SPACING.md * scale,
    maxWidth: contentWidth,
    maxHeight: contentHeight,
  };
  return (
    <View aria-modal style={styles.scrim}>
      <Entrance preset="popIn">
        <Card edgeColor={edgeColor} style={[styles.card, spacing]}>
          {children}
        </Card>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.scrim,
  },
  card: {alignItems: 'center'},
});
