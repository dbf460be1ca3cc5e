import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture} from '../../../components/art/Picture';
import {Button} from '../../../components/buttons/Button';
import {PointingHand} from '../../../components/buttons/PointingHand';
import {IconWell} from '../../../components/IconWell';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Pill} from '../../../components/Pill';
import {COLORS, PALETTES, RADII, SPACING} from '../../../config/theme';
import type {Direction} from '../../../domain/games/highLow';
import {Bounce} from '../Bounce';

export const DIRECTION_BUTTON_ASPECT_RATIO = 300 / 130;
const APPEARANCES = {
  high: {icon: 'up', palette: PALETTES.si},
  low: {icon: 'down', palette: PALETTES.sol},
} as const;

interface DirectionButtonProps {
  direction: Direction;
  height: number;
  /** Null until the child has chosen. */
  answer: Direction | null;
  hasPointer: boolean;
  onPress(): void;
}

export function DirectionButton({
  direction,
  height,
  answer,
  hasPointer,
  onPress,
}: DirectionButtonProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {icon, palette} = APPEARANCES[direction];
  const label = t(`games.directions.${direction}`);
  const isAnswer = answer === direction;
  return (
    <Bounce count={isAnswer ? 1 : 0}>
      <Button
        label={label}
        onPress={onPress}
        edgeColor={isAnswer ? COLORS.starOutline : palette.edge}
        edgeHeight={6}
        faceStyle={[
          styles.face,
          {
            width: height * DIRECTION_BUTTON_ASPECT_RATIO,
            height,
            borderWidth: 4 * scale,
            borderColor: isAnswer ? COLORS.star : COLORS.white,
          },
        ]}>
        <View
          style={[
            styles.content,
            {borderRadius: (RADII.card - 4) * scale},
            answer !== null && !isAnswer && styles.faded,
          ]}>
          <Picture name={`games/${direction}`} resizeMode="cover" />
          <View style={styles.sign}>
            <IconWell
              icon={icon}
              size={(height * 0.46) / scale}
              color={palette.dark}
              backgroundColor={COLORS.white}
            />
            <Pill style={styles.label}>
              <AppText variant="button" color={palette.dark}>
                {label}
              </AppText>
            </Pill>
          </View>
        </View>
      </Button>
      {hasPointer && isAnswer && (
        <PointingHand delayMs={0} style={styles.pointer} />
      )}
    </Bounce>
  );
}

const styles = StyleSheet.create({
  face: {overflow: 'hidden'},
  content: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  label: {marginTop: SPACING.xs, paddingVertical: 0},
  faded: {opacity: 0.4},
  sign: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: '7%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pointer: {right: '36%', bottom: 0},
});
