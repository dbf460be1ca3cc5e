import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS, RADII, TEAL, type Palette} from '../../config/theme';
import {IconWell} from '../IconWell';
import {Button} from './Button';

interface ChoiceButtonProps extends Omit<
  ComponentProps<typeof Button>,
  'role' | 'isChecked' | 'faceColor' | 'edgeColor' | 'hasBorder'
> {
  isSelected: boolean;
  palette?: Palette;
}

/** A radio button. The selected one is tinted and has a check mark, so colour is not its only cue. */
export function ChoiceButton({
  isSelected,
  palette = TEAL,
  radius = RADII.tile,
  children,
  ...buttonProps
}: ChoiceButtonProps) {
  return (
    <Button
      {...buttonProps}
      role="radio"
      isChecked={isSelected}
      radius={radius}
      hasBorder
      faceColor={isSelected ? palette.light : COLORS.white}
      edgeColor={isSelected ? palette.strong : COLORS.disabledEdge}>
      {children}
      {isSelected && (
        <IconWell
          icon="check"
          size={20}
          color={COLORS.white}
          backgroundColor={palette.dark}
          style={styles.check}
        />
      )}
    </Button>
  );
}

const styles = StyleSheet.create({
  check: {position: 'absolute', top: -7, right: -6},
});
