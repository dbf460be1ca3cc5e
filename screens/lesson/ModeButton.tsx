import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/art/Icon';
import {Button} from '../../components/buttons/Button';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, RADII, TOUCH_TARGETS} from '../../config/theme';
import {MODE_STYLES, type ModeButtonKind} from './modeStyles';

/** The picture button of a practice mode. The mode explains itself aloud when it opens. */
export function ModeButton({
  kind,
  onPress,
}: {
  kind: ModeButtonKind;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const size = TOUCH_TARGETS.child * useLayout().scale;
  const {icon, palette} = MODE_STYLES[kind];
  return (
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
  );
}
