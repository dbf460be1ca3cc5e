import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture} from '../../../components/art/Picture';
import {useLayout} from '../../../components/layout/LayoutContext';
import {SPACING, TEAL} from '../../../config/theme';

const PICTURE_WIDTHS = {phone: 150, tablet: 250};

interface InstructionsProps {
  picture: ComponentProps<typeof Picture>['name'];
  /** Numbered in order, above `children`. */
  steps?: readonly string[];
  children?: ReactNode;
}

export function Instructions({
  picture,
  steps = [],
  children,
}: InstructionsProps) {
  const {scale} = useLayout();
  return (
    <View style={[styles.columns, {gap: SPACING.md * scale}]}>
      <Picture
        name={picture}
        width={PICTURE_WIDTHS[scale > 1 ? 'tablet' : 'phone']}
      />
      <View style={styles.text}>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <AppText variant="badge" color={TEAL.dark}>
              {index + 1}.
            </AppText>
            <AppText variant="paragraph" style={styles.text}>
              {step}
            </AppText>
          </View>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1, gap: SPACING.xs},
  step: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
});
