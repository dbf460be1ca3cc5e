import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Button} from '../../components/buttons/Button';
import {useLayout} from '../../components/layout/LayoutContext';
import {Loop} from '../../components/motion/Motion';
import {COLORS, RADII, TOUCH_TARGETS} from '../../config/theme';
import {MODE_STYLES, type ModeButtonKind} from './modeStyles';

const HALO_WIDTH = 5;

interface ModeButtonProps {
  kind: ModeButtonKind;
  /** Makes it glow, while the character talks about it. */
  isInvited?: boolean;
  onPress(): void;
}

/** The picture button of a practice mode. The mode explains itself aloud when it opens. */
export function ModeButton({
  kind,
  isInvited = false,
  onPress,
}: ModeButtonProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const size = TOUCH_TARGETS.child * scale;
  const {icon, palette} = MODE_STYLES[kind];
  return (
    <View>
      {isInvited && (
        <Loop
          preset="pulse"
          style={[
            styles.halo,
            {
              inset: -HALO_WIDTH * scale,
              borderRadius: (RADII.tile + HALO_WIDTH) * scale,
            },
          ]}
        />
      )}
      <Button
        label={t(`lesson.modes.${kind}`)}
        onPress={onPress}
        radius={RADII.tile}
        faceColor={palette.strong}
        edgeColor={palette.dark}
        faceStyle={{width: size, height: size * 0.93}}>
        <Icon
          name={icon}
          size={size * 0.62}
          color={COLORS.white}
          contrastColor={palette.strong}
        />
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: COLORS.white,
    backgroundColor: COLORS.star,
  },
});
