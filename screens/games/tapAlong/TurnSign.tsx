import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Entrance} from '../../../components/motion/Motion';
import {NumberBadge} from '../../../components/NumberBadge';
import {Pill} from '../../../components/Pill';
import {COLORS, PALETTES, PINK, SPACING} from '../../../config/theme';
import {
  BEATS_PER_MEASURE,
  getTurnPhase,
  PHASE_START_BEATS,
} from '../../../domain/games/tapAlong';

const COUNTS = Array.from({length: BEATS_PER_MEASURE}, (_, index) => index + 1);
const SIGNS = {
  listen: {icon: 'ear', color: COLORS.white, textColor: PALETTES.si.dark},
  yourTurn: {icon: 'drum', color: PINK.strong, textColor: COLORS.white},
} as const;

/** Tells the child to listen, counts in, then tells the child to tap. */
export function TurnSign({beat}: {beat: number}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const phase = getTurnPhase(beat);

  if (phase === 'countIn') {
    const currentCount = Math.floor(beat - PHASE_START_BEATS.countIn) + 1;
    return (
      <View style={styles.counts}>
        {COUNTS.map(count => (
          <NumberBadge
            key={count}
            value={count}
            diameter={(count === currentCount ? 48 : 36) * scale}
            color={count <= currentCount ? COLORS.star : PALETTES.si.light}
            textColor={COLORS.textOnNote}
          />
        ))}
      </View>
    );
  }
  const signKey = phase === 'tapping' ? 'yourTurn' : 'listen';
  const {icon, color, textColor} = SIGNS[signKey];
  return (
    <Entrance preset="popIn">
      <Pill color={color}>
        <Icon
          name={icon}
          size={30 * scale}
          color={textColor}
          contrastColor={color}
        />
        <AppText variant="number" color={textColor}>
          {t(`games.${signKey}`)}
        </AppText>
      </Pill>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
