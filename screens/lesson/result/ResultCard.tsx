import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/art/Icon';
import {Picture} from '../../../components/art/Picture';
import {Card} from '../../../components/Card';
import {IconWell} from '../../../components/IconWell';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Entrance} from '../../../components/motion/Motion';
import {Pill} from '../../../components/Pill';
import {COLORS, PALETTES, PINK, SPACING} from '../../../config/theme';
import {isSuccess, type PlayOutcome} from '../../../domain/play/playOutcome';
import {calculateAccuracyPercent} from '../../../domain/play/scoring';
import {MODE_STYLES} from '../modeStyles';
import type {Headline} from './resultMessages';

const STAR_INTERVAL_MS = 250;
const STARS = [
  {size: 92, rotate: '-14deg', marginBottom: -8},
  {size: 126, rotate: '0deg', marginBottom: 0},
  {size: 92, rotate: '14deg', marginBottom: -8},
];
const LONG_HEADLINE_LENGTH = 12;

function Stars({starCount}: {starCount: number}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.starCount', {count: starCount})}
      style={styles.stars}>
      {STARS.map(({size, rotate, marginBottom}, index) => (
        <View
          key={index}
          style={{
            transform: [{rotate}],
            marginBottom: marginBottom * scale,
            marginHorizontal: -7 * scale,
          }}>
          <Picture name="props/starEmpty" width={size * scale} />
          {index < starCount && (
            <Entrance
              preset="popIn"
              delayMs={index * STAR_INTERVAL_MS}
              style={styles.earnedStar}>
              <Picture name="props/star" width={size * scale} />
            </Entrance>
          )}
        </View>
      ))}
    </View>
  );
}

/** The mode's picture: on a gold rosette when the run succeeded, and plain otherwise. */
function ModeEmblem({
  outcome,
}: {
  outcome: Exclude<PlayOutcome, {kind: 'standard'}>;
}) {
  const size = 126 * useLayout().scale;
  const {icon, palette} =
    MODE_STYLES[outcome.kind === 'oneHand' ? outcome.hand : outcome.kind];
  const isEarned = isSuccess(outcome);
  return (
    <Entrance
      preset="popIn"
      style={[styles.emblem, {width: size, height: size}]}>
      {isEarned && (
        <Picture name="props/rosette" width={size} style={styles.earnedStar} />
      )}
      <IconWell
        icon={icon}
        size={84}
        color={isEarned ? COLORS.white : palette.dark}
        backgroundColor={isEarned ? palette.strong : palette.light}
        style={styles.emblemWell}
      />
    </Entrance>
  );
}

function getTally(outcome: PlayOutcome): {
  icon: IconName;
  labelKey: 'correctPresses' | 'onTimeSteps' | 'readSteps';
  count: number;
  total: number;
} {
  switch (outcome.kind) {
    case 'inTime':
      return {
        icon: 'metronome',
        labelKey: 'onTimeSteps',
        count: outcome.onTimeCount,
        total: outcome.stepCount,
      };
    case 'reading':
      return {
        icon: 'eye',
        labelKey: 'readSteps',
        count: outcome.stepCount - outcome.hintCount,
        total: outcome.stepCount,
      };
    default:
      return {
        icon: 'check',
        labelKey: 'correctPresses',
        count: outcome.hitCount,
        total: outcome.hitCount + outcome.missCount,
      };
  }
}

export function ResultCard({
  outcome,
  headline,
}: {
  outcome: PlayOutcome;
  headline: Headline;
}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {icon, labelKey, count, total} = getTally(outcome);
  const headlineText = t(`result.headlines.${headline}`);
  return (
    <View style={styles.column}>
      <View style={[styles.crest, {marginBottom: -52 * scale}]}>
        {outcome.kind === 'standard' ? (
          <Stars starCount={outcome.starCount} />
        ) : (
          <ModeEmblem outcome={outcome} />
        )}
      </View>
      <Card
        style={[
          styles.card,
          {width: 292 * scale, height: 168 * scale, paddingTop: 50 * scale},
        ]}>
        <AppText
          role="heading"
          variant={
            headlineText.length > LONG_HEADLINE_LENGTH ? 'title' : 'display'
          }
          color={PINK.dark}
          numberOfLines={1}>
          {headlineText}
        </AppText>
        <View style={styles.tallies}>
          <Pill
            accessible
            aria-label={t(`result.${labelKey}`, {count, total})}
            color={PALETTES.fa.light}
            style={styles.tally}>
            <IconWell
              icon={icon}
              size={25}
              color={COLORS.white}
              backgroundColor={COLORS.success}
            />
            <AppText
              variant="number"
              color={PALETTES.fa.dark}>{`${count}/${total}`}</AppText>
          </Pill>
          {outcome.kind === 'standard' && (
            <Pill color={PALETTES.mi.light}>
              <AppText
                variant="number"
                color={
                  PALETTES.mi.dark
                }>{`${calculateAccuracyPercent(outcome)}%`}</AppText>
            </Pill>
          )}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center'},
  crest: {zIndex: 1},
  stars: {flexDirection: 'row', alignItems: 'flex-end'},
  earnedStar: {position: 'absolute'},
  emblem: {alignItems: 'center', justifyContent: 'center'},
  emblemWell: {borderWidth: 4, borderColor: COLORS.white},
  card: {alignItems: 'center', justifyContent: 'space-evenly'},
  tallies: {flexDirection: 'row', gap: SPACING.sm},
  tally: {paddingLeft: SPACING.sm},
});
