import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture} from '../../../components/art/Picture';
import {RoundButton} from '../../../components/buttons/RoundButton';
import type {Layout} from '../../../components/layout/layout';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Pill} from '../../../components/Pill';
import {ScreenContent} from '../../../components/ScreenContent';
import {SPACING} from '../../../config/theme';
import type {GameId} from '../../../domain/games/gameId';
import {useAppStore} from '../../../store/AppStoreContext';
import {InputChip} from '../../input/InputChip';
import type {InputSelection} from '../../input/useInputSelection';
import {PauseSheet} from '../../input/PauseSheet';
import {DoubleTapGuard} from '../../navigation/DoubleTapGuard';
import type {AppNavigation} from '../../navigation/routes';
import {Bounce} from '../Bounce';
import {GAME_THEMES} from '../gameThemes';
import {Countdown, TimeUp} from './roundOverlays';
import {TimerBar} from './TimerBar';
import type {Round} from './useRound';

const TOP_BAR_HEIGHT = 68;

/** Returns the top of the area that a scene can use. */
export function getSceneTop({insets, scale}: Layout): number {
  return insets.top + TOP_BAR_HEIGHT * scale;
}

export interface RoundProps {
  gameId: GameId;
  onFinish(score: number): void;
  onRestart(): void;
}

interface RoundFrameProps extends RoundProps {
  round: Round;
  score: number;
  /** Absent in a game that takes no notes. */
  input?: InputSelection;
  children: ReactNode;
}

/** Puts the top bar, the countdown, the pause sheet and the end of the round over a game's scene. */
export function RoundFrame({
  gameId,
  onFinish,
  onRestart,
  round,
  score,
  input,
  children,
}: RoundFrameProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {insets, contentWidth, scale} = useLayout();
  const recordGameScore = useAppStore(state => state.recordGameScore);
  const {guideCharacter, palette} = GAME_THEMES[gameId];
  const {status, pause} = round;

  useEffect(() => {
    if (status === 'over') {
      recordGameScore(gameId, score);
    }
  }, [gameId, recordGameScore, score, status]);

  return (
    <>
      <ScreenContent isCovered={pause.reason !== null}>
        {children}
        {status === 'countdown' && pause.reason === null && (
          <Countdown onEnd={round.start} />
        )}
        {status === 'over' && <TimeUp onEnd={() => onFinish(score)} />}
        <View
          style={[
            styles.topBar,
            {
              top: insets.top,
              left: insets.left,
              width: contentWidth,
              height: TOP_BAR_HEIGHT * scale,
              gap: SPACING.md * scale,
            },
          ]}>
          <RoundButton
            icon="pause"
            label={t('pause.pause')}
            onPress={pause.requestPause}
          />
          <TimerBar round={round} color={palette.strong} />
          <Bounce count={score}>
            <Pill accessible aria-label={t('games.score', {score})}>
              <Picture name="props/starSmall" width={32 * scale} />
              <AppText
                variant="title"
                align="center"
                style={{minWidth: 34 * scale}}>
                {score}
              </AppText>
            </Pill>
          </Bounce>
          {input && (
            <InputChip
              kind={input.activeKind}
              isListening={round.isRunning}
              onPress={pause.requestPause}
            />
          )}
        </View>
      </ScreenContent>
      {/* Mounted when the sheet closes, so that a second tap on its button is not an answer. */}
      {pause.reason === null && <DoubleTapGuard isOverlay />}
      {pause.reason !== null && (
        <PauseSheet
          reason={pause.reason}
          characterKey={guideCharacter}
          onResume={pause.resume}
          onRestart={onRestart}
          onLeave={() => navigation.popTo('Games')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
