import type {ReactNode} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/buttons/Button';
import {COLORS, SPACING, TEAL} from '../../config/theme';
import {useColumnLayout} from './useColumnLayout';

interface SwitchRowProps {
  label: string;
  /** The line under `label`. Screen readers announce its changes. */
  description: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  leading?: ReactNode;
}

/** The whole row is the control, because the platform's switch is under 44 points tall. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  leading,
}: SwitchRowProps) {
  const {gap, scale} = useColumnLayout();
  return (
    <Button
      role="switch"
      isChecked={isOn}
      label={label}
      hint={description}
      onPress={() => onChange(!isOn)}
      edgeColor={isOn ? TEAL.strong : COLORS.border}
      faceStyle={[
        styles.face,
        {gap, paddingHorizontal: gap, paddingVertical: SPACING.sm * scale},
      ]}>
      {leading}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        <AppText
          variant="paragraph"
          aria-live="polite"
          color={COLORS.textSecondary}>
          {description}
        </AppText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{false: COLORS.muted, true: TEAL.strong}}
          ios_backgroundColor={COLORS.muted}
          thumbColor={COLORS.white}
        />
      </View>
    </Button>
  );
}

const styles = StyleSheet.create({
  face: {flexDirection: 'row'},
  text: {flex: 1},
  indicator: {pointerEvents: 'none'},
});
