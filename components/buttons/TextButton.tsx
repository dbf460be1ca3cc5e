import {StyleSheet} from 'react-native';
import {
  COLORS,
  PALETTES,
  RADII,
  SPACING,
  TEAL,
  TOUCH_TARGETS,
} from '../../config/theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../art/Icon';
import {useLayout} from '../layout/LayoutContext';
import {Button, type ButtonBaseProps} from './Button';

const TONES = {
  primary: {face: TEAL.dark, edge: COLORS.tealShade, text: COLORS.white},
  secondary: {face: COLORS.white, edge: COLORS.disabledEdge, text: TEAL.dark},
  destructive: {
    face: PALETTES.do.dark,
    edge: COLORS.redShade,
    text: COLORS.white,
  },
};

interface TextButtonProps extends ButtonBaseProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** A button for readers: it shows its `label`. */
export function TextButton({
  tone = 'primary',
  icon,
  ...buttonProps
}: TextButtonProps) {
  const {scale} = useLayout();
  const colors = TONES[tone];
  return (
    <Button
      {...buttonProps}
      radius={RADII.tile}
      faceColor={colors.face}
      edgeColor={colors.edge}
      faceStyle={[styles.face, {minHeight: TOUCH_TARGETS.parent * scale}]}>
      {icon && (
        <Icon
          name={icon}
          size={20 * scale}
          color={colors.text}
          contrastColor={colors.face}
        />
      )}
      <AppText color={colors.text} align="center" style={styles.label}>
        {buttonProps.label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: {flexShrink: 1},
});
