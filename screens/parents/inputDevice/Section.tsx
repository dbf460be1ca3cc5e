import type {ComponentProps, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {COLORS, SPACING, TEAL} from '../../../config/theme';
import {SectionCard} from '../SectionCard';
import {useColumnLayout} from '../useColumnLayout';

/** In design points. Two sections share a row where both fit. */
const MIN_SECTION_WIDTH = 380;

type SectionProps = Omit<ComponentProps<typeof SectionCard>, 'style'>;

function useCellStyle() {
  const flexBasis = MIN_SECTION_WIDTH * useColumnLayout().textScale;
  return [styles.cell, {flexBasis}];
}

/** A `SectionCard` that is a cell of a `SectionGrid`. */
export function Section(props: SectionProps) {
  return <SectionCard {...props} style={useCellStyle()} />;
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
  const {gap} = useColumnLayout();
  return <View style={[styles.grid, {gap}]}>{children}</View>;
}

/** Keeps its sections in one column of a `SectionGrid`. */
export function SectionColumn({children}: {children: ReactNode}) {
  return (
    <View style={useCellStyle()}>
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

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
  },
  cell: {flexGrow: 1, flexShrink: 1},
  spinner: {flexGrow: 1, padding: SPACING.xl},
});
