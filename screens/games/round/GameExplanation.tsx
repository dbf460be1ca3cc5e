import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Scenery} from '../../../components/art/Scenery';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {HEADER_HEIGHT} from '../../../components/Header';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, getShadow, RADII, SPACING} from '../../../config/theme';
import type {GameId} from '../../../domain/games/gameId';
import {ChildHeader} from '../../ChildHeader';
import {GAME_THEMES} from '../gameThemes';
import {useDemo, type DemoStep} from './useDemo';

const BUTTON_AREA_SIZE = 112;
const FRAME_WIDTH = 6;

interface GameExplanationProps {
  gameId: GameId;
  steps: readonly DemoStep[];
  onStart(): void;
}

/** Shows the game playing itself, in a scaled-down copy of its scene. */
export function GameExplanation({
  gameId,
  steps,
  onStart,
}: GameExplanationProps) {
  const {t} = useTranslation();
  const {
    width,
    height,
    insets,
    contentWidth,
    contentHeight,
    isPortrait,
    scale,
  } = useLayout();
  const {scene, restartDemo} = useDemo(steps);
  const {guideCharacter, palette} = GAME_THEMES[gameId];
  const buttonAreaSize = BUTTON_AREA_SIZE * scale;
  const availableWidth = contentWidth - (isPortrait ? 0 : buttonAreaSize);
  const availableHeight =
    contentHeight -
    (HEADER_HEIGHT + SPACING.xxl) * scale -
    (isPortrait ? buttonAreaSize : 0);
  const sceneScale = Math.min(availableWidth / width, availableHeight / height);

  return (
    <>
      <Scenery characterKey={guideCharacter} variant="calm" />
      <ChildHeader
        color={palette.strong}
        title={t(`games.names.${gameId}`)}
        isTitleCentered
        onHearAgain={restartDemo}
      />
      <View
        style={[
          styles.content,
          !isPortrait && styles.row,
          {paddingBottom: insets.bottom, gap: SPACING.lg * scale},
        ]}>
        <View
          aria-hidden
          style={[
            styles.frame,
            {
              width: width * sceneScale + 2 * FRAME_WIDTH,
              height: height * sceneScale + 2 * FRAME_WIDTH,
              borderRadius: RADII.card * scale,
              boxShadow: getShadow(palette.dark),
            },
          ]}>
          <View
            style={[
              styles.scene,
              {width, height, transform: [{scale: sceneScale}]},
            ]}>
            {scene}
          </View>
        </View>
        <PrimaryButton icon="play" label={t('games.start')} onPress={onStart} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row'},
  frame: {
    overflow: 'hidden',
    borderWidth: FRAME_WIDTH,
    borderColor: COLORS.white,
    pointerEvents: 'none',
  },
  scene: {position: 'absolute', top: 0, left: 0, transformOrigin: 'top left'},
});
