import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACING} from '../config/theme';
import {AppText} from './AppText';
import {Character} from './art/Character';
import {Scenery} from './art/Scenery';
import {Card} from './Card';
import {useLayout} from './layout/LayoutContext';

interface FullScreenMessageProps {
  title: string;
  body: string;
  children?: ReactNode;
}

/** Replaces the whole app when it cannot go on. It needs neither the store nor the navigator. */
export function FullScreenMessage({
  title,
  body,
  children,
}: FullScreenMessageProps) {
  const {scale} = useLayout();
  return (
    <View style={styles.screen}>
      <Scenery characterKey="do" />
      <Character characterKey="do" pose="encourage" size={210 * scale} />
      <Card style={[styles.card, {width: 360 * scale}]}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText
          variant="paragraph"
          color={COLORS.textSecondary}
          align="center">
          {body}
        </AppText>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {alignItems: 'center', gap: SPACING.md, padding: SPACING.xl},
});
