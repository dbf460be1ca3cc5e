import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/art/Icon';
import {Card} from '../../../components/Card';
import {IconWell} from '../../../components/IconWell';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, SPACING, TEAL} from '../../../config/theme';

/** In design points. Two sections share a row where both fit. */
const MIN_SECTION_WIDTH = 380;

interface SectionProps {
  icon: IconName;
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A titled card, for use inside a `SectionGrid`. */
export function Section({icon, title, trailing, children}: SectionProps) {
  const {scale} = useLayout();
  const spacing = {
    flexBasis: MIN_SECTION_WIDTH * scale,
    padding: SPACING.md * scale,
    gap: SPACING.sm * scale,
  };
  return (
    <Card style={[styles.section, spacing]}>
      <View style={styles.row}>
        <IconWell
          icon={icon}
          size={28}
          color={TEAL.dark}
          backgroundColor={TEAL.light}
        />
        <AppText role="heading" aria-live="polite" style={styles.text}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

export function SearchingSection({
  icon,
  title,
}: Pick<SectionProps, 'icon' | 'title'>) {
  return (
    <Section icon={icon} title={title}>
      <ActivityIndicator
        size="large"
        color={TEAL.dark}
        style={styles.spinner}
      />
    </Section>
  );
}

export function SectionGrid({children}: {children: ReactNode}) {
  const gap = SPACING.md * useLayout().scale;
  return <View style={[styles.grid, {gap}]}>{children}</View>;
}

/** Keeps its sections in one column of a `SectionGrid`. */
export function SectionColumn({children}: {children: ReactNode}) {
  const flexBasis = MIN_SECTION_WIDTH * useLayout().scale;
  return (
    <View style={[styles.section, {flexBasis}]}>
      <SectionGrid>{children}</SectionGrid>
    </View>
  );
}

export function SectionText({children}: {children: string}) {
  return (
    <AppText variant="paragraph" color={COLORS.textSecondary}>
      {children}
    </AppText>
  );
}

export function Footnote({icon, text}: {icon: IconName; text: string}) {
  const {scale} = useLayout();
  return (
    <View style={styles.row}>
      <Icon
        name={icon}
        size={18 * scale}
        color={COLORS.textSecondary}
        contrastColor={COLORS.white}
      />
      <AppText
        variant="caption"
        color={COLORS.textSecondary}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function ButtonRow({children}: {children: ReactNode}) {
  return <View style={[styles.row, styles.buttons]}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
  },
  section: {flexGrow: 1, flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  buttons: {flexWrap: 'wrap'},
  text: {flex: 1},
  spinner: {flexGrow: 1, padding: SPACING.xl},
});
