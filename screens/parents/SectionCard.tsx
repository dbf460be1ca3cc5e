import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/art/Icon';
import {Card} from '../../components/Card';
import {IconWell} from '../../components/IconWell';
import {SPACING, type Palette} from '../../config/theme';
import {useColumnLayout} from './useColumnLayout';

interface SectionCardProps {
  title: string;
  icon: IconName;
  palette: Palette;
  children: ReactNode;
}

/** A card under a heading with an icon. */
export function SectionCard({
  title,
  icon,
  palette,
  children,
}: SectionCardProps) {
  const {gap, scale} = useColumnLayout();
  return (
    <Card style={[styles.card, {padding: gap, gap: SPACING.sm * scale}]}>
      <View style={styles.heading}>
        <IconWell
          icon={icon}
          size={30}
          color={palette.dark}
          backgroundColor={palette.light}
        />
        <AppText role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
});
