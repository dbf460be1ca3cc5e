import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {Picture} from '../../../components/art/Picture';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {RoundButton} from '../../../components/buttons/RoundButton';
import {Card} from '../../../components/Card';
import {GuideCharacter} from '../../../components/GuideCharacter';
import {useLayout} from '../../../components/layout/LayoutContext';
import {CelebrationBackdrop} from '../../../components/motion/CelebrationBackdrop';
import {Entrance, Loop} from '../../../components/motion/Motion';
import {Pill} from '../../../components/Pill';
import {PALETTES, PINK, SPACING} from '../../../config/theme';
import type {GameId} from '../../../domain/games/gameId';
import {useSoundEffects} from '../../hooks/useSoundEffects';
import {useSpokenPrompt} from '../../hooks/useSpokenPrompt';
import {GAME_THEMES} from '../gameThemes';

const CARD_WIDTH = 270;
const OUTCOMES = {
  newBest: {
    lineId: 'gameNewBest',
    effect: 'celebration',
    pose: 'cheer',
    prize: 'props/trophy',
  },
  scored: {
    lineId: 'gameOver',
    effect: 'pass',
    pose: 'cheer',
    prize: 'props/medal',
  },
  noScore: {
    lineId: 'gameNoScore',
    effect: 'retry',
    pose: 'encourage',
    prize: 'props/medal',
  },
} as const;

interface Scores {
  score: number;
  previousBestScore: number;
}

function getOutcome({score, previousBestScore}: Scores) {
  if (score > previousBestScore) {
    return OUTCOMES.newBest;
  }
  return score > 0 ? OUTCOMES.scored : OUTCOMES.noScore;
}

function ScoreCard({score, previousBestScore}: Scores) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const bestScore = Math.max(score, previousBestScore);
  return (
    <Card
      style={[
        styles.centered,
        {width: CARD_WIDTH * scale, padding: SPACING.md * scale},
      ]}>
      <AppText
        role="heading"
        variant="display"
        color={PINK.dark}
        numberOfLines={1}>
        {t(score > previousBestScore ? 'games.newBest' : 'games.roundOver')}
      </AppText>
      <Entrance preset="popIn" delayMs={250}>
        <View
          accessible
          aria-label={t('games.score', {score})}
          style={styles.row}>
          <Picture name="props/star" width={84 * scale} />
          <AppText variant="display" size={70 * scale}>
            {score}
          </AppText>
        </View>
      </Entrance>
      <Pill color={PALETTES.mi.light}>
        <Icon name="crown" size={24 * scale} color={PALETTES.mi.dark} />
        <AppText variant="number" color={PALETTES.mi.dark}>
          {t('games.best', {bestScore})}
        </AppText>
      </Pill>
    </Card>
  );
}

interface GameResultProps extends Scores {
  gameId: GameId;
  onPlayAgain(): void;
  onExplain(): void;
}

export function GameResult({
  gameId,
  onPlayAgain,
  onExplain,
  ...scores
}: GameResultProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {contentWidth, insets, isPortrait, scale} = useLayout();
  const {guideCharacter, Backdrop, platform} = GAME_THEMES[gameId];
  const outcome = getOutcome(scores);
  const playEffect = useSoundEffects();
  const speakPrompt = useSpokenPrompt([outcome.lineId]);
  useEffect(() => playEffect(outcome.effect), [outcome, playEffect]);
  const sideSize = isPortrait
    ? contentWidth * 0.36
    : (contentWidth - CARD_WIDTH * scale) / 2;

  return (
    <>
      <Backdrop />
      {outcome === OUTCOMES.newBest && <CelebrationBackdrop />}
      <View
        style={[
          styles.content,
          isPortrait ? styles.stack : styles.columns,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View
          style={[
            styles.centered,
            !isPortrait && styles.grounded,
            {width: sideSize, paddingTop: sideSize * 0.76},
          ]}>
          <Picture name={platform} width={sideSize * 0.86} />
          <GuideCharacter
            characterKey={guideCharacter}
            pose={outcome.pose}
            size={sideSize}
            onPress={speakPrompt}
            style={styles.character}
          />
        </View>
        <View style={[styles.centered, {gap: SPACING.xl * scale}]}>
          <ScoreCard {...scores} />
          <View style={[styles.row, {gap: SPACING.xl * scale}]}>
            <RoundButton
              icon="games"
              iconColor={PALETTES.re.strong}
              label={t('games.allGames')}
              onPress={navigation.goBack}
            />
            <RoundButton
              icon="lightbulb"
              iconColor={PALETTES.mi.strong}
              label={t('games.howToPlay')}
              onPress={onExplain}
            />
            <PrimaryButton
              icon="retry"
              label={t('games.playAgain')}
              onPress={onPlayAgain}
            />
          </View>
        </View>
        <Entrance
          preset="rise"
          delayMs={500}
          style={[styles.prize, {width: sideSize, height: sideSize}]}>
          <Loop preset="spin" style={styles.layer}>
            <Picture name="props/rosette" width={sideSize * 0.86} />
          </Loop>
          <Loop preset="pulse">
            <Picture name={outcome.prize} height={sideSize * 0.54} />
          </Loop>
        </Entrance>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  stack: {flexDirection: 'column-reverse', justifyContent: 'space-around'},
  grounded: {alignSelf: 'flex-end', marginBottom: SPACING.lg},
  character: {position: 'absolute', top: 0},
  columns: {flexDirection: 'row'},
  centered: {alignItems: 'center'},
  row: {flexDirection: 'row', alignItems: 'center'},
  prize: {alignItems: 'center', justifyContent: 'center'},
  layer: {position: 'absolute'},
});
