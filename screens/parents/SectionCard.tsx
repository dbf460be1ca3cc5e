import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/art/Icon';
import {Card} from '../../components/Card';
import {IconWell} from '../../components/IconWell';
import {SPACING, TEAL, type Palette} from '../../config/theme';
import {useColumnLayout} from './useColumnLayout';

interface SectionCardProps {
  title: string;
  icon: IconName;
  palette?: Palette;
  /** Shown after the title. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card under a heading with an icon. */
export function SectionCard({
  title,
  icon,
  palette = TEAL,
  trailing,
  style,
  children,
}: SectionCardProps) {
  const {gap, scale} = useColumnLayout();
  return (
    <Card style={[styles.card, {padding: gap, gap: SPACING.sm * scale}, style]}>
      <View style={styles.heading}>
        <IconWell
          icon={icon}
          size={30}
          color={palette.dark}
          backgroundColor={palette.light}
        />
        <AppText role="heading" aria-live="polite" style={styles.title}>
          {title}
        </AppText>
        {trailing}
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
