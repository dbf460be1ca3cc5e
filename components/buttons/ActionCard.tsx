import {StyleSheet} from 'react-native';
import {COLORS, SPACING, type Palette} from '../../config/theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../art/Icon';
import {IconWell} from '../IconWell';
import {useLayout} from '../layout/LayoutContext';
import {Button, type ButtonBaseProps} from './Button';

const FACE_HEIGHT = 57;

interface ActionCardProps extends ButtonBaseProps {
  icon: IconName;
  palette: Palette;
  /** Stacks the label under the icon, where a row does not fit. */
  isCompact?: boolean;
}

/** A solid card with an icon and a label. */
export function ActionCard({
  icon,
  palette,
  isCompact = false,
  ...buttonProps
}: ActionCardProps) {
  const {scale} = useLayout();
  return (
    <Button
      {...buttonProps}
      faceColor={palette.strong}
      edgeColor={palette.dark}
      edgeHeight={5}
      faceStyle={[
        !isCompact && styles.row,
        {height: FACE_HEIGHT * scale, paddingHorizontal: 9 * scale},
      ]}>
      {isCompact ? (
        <Icon
          name={icon}
          size={25 * scale}
          color={COLORS.white}
          contrastColor={palette.strong}
        />
      ) : (
        <IconWell
          icon={icon}
          color={COLORS.white}
          backgroundColor={palette.dark}
        />
      )}
      <AppText
        variant="button"
        color={COLORS.white}
        numberOfLines={1}
        style={isCompact ? styles.stackedLabel : styles.rowLabel}>
        {buttonProps.label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  rowLabel: {marginRight: 2},
  stackedLabel: {marginHorizontal: SPACING.xs, marginBottom: -SPACING.xs},
});
