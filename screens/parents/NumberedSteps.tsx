import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACING, TEAL} from '../../config/theme';

/** Renders a row a step; the parent view sets the gap between them. */
export function NumberedSteps({steps}: {steps: readonly string[]}) {
  return steps.map((step, index) => (
    <View key={step} accessible style={styles.step}>
      <AppText variant="badge" color={TEAL.dark}>
        {index + 1}.
      </AppText>
      <AppText variant="paragraph" style={styles.text}>
        {step}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm},
  text: {flex: 1},
});
