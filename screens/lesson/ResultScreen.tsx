import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Scenery} from '../../components/art/Scenery';
import {GuideCharacter} from '../../components/GuideCharacter';
import {EnlargedInPortrait} from '../../components/layout/EnlargedInPortrait';
import {useLayout} from '../../components/layout/LayoutContext';
import {CelebrationBackdrop} from '../../components/motion/CelebrationBackdrop';
import {SPACING} from '../../config/theme';
import {getPlayablePiece} from '../../content/pieces';
import {isSuccess} from '../../domain/play/playOutcome';
import {useServices} from '../../services/ServicesContext';
import {WithGoalCelebration} from '../goal/WithGoalCelebration';
import {useSoundEffects} from '../hooks/useSoundEffects';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import type {Routes, ScreenProps} from '../navigation/routes';
import {ResultButtons} from './result/ResultButtons';
import {ResultCard} from './result/ResultCard';
import {getResultLineIds, pickHeadline} from './result/resultMessages';
import {StickerReveal} from './result/StickerReveal';
import {useResultActions} from './result/useResultActions';

/** Where the scenery leaves ground for the character and the gift, as fractions of the window's width. */
const GROUND_SPOT = {sideOffset: 0.175, bottom: 0.05, size: 0.25};
const PORTRAIT_SIZE_RATIO = 0.32;

function Result(params: Routes['Result']) {
  const {pieceRef, outcome, rewards} = params;
  const {width, insets, scale, isPortrait} = useLayout();
  const {random} = useServices();
  const {guideCharacter} = getPlayablePiece(pieceRef);
  const {actions, runAction} = useResultActions(params);
  const [headline] = useState(() => pickHeadline(outcome, random));
  const speakResult = useSpokenPrompt(
    getResultLineIds(headline, actions, rewards.stickerId !== null),
  );
  const playEffect = useSoundEffects();
  const hasSucceeded = isSuccess(outcome);
  useEffect(
    () => playEffect(hasSucceeded ? 'pass' : 'retry'),
    [hasSucceeded, playEffect],
  );

  const spotSize =
    width * (isPortrait ? PORTRAIT_SIZE_RATIO : GROUND_SPOT.size);
  const characterSize = spotSize * 1.15;
  const spotCenter = width * GROUND_SPOT.sideOffset;
  const spotBottom = width * GROUND_SPOT.bottom;

  return (
    <>
      <Scenery characterKey={guideCharacter} />
      {hasSucceeded && <CelebrationBackdrop />}
      <GuideCharacter
        characterKey={guideCharacter}
        pose={hasSucceeded ? 'cheer' : 'encourage'}
        size={characterSize}
        onPress={speakResult}
        style={[
          styles.spot,
          {
            left: spotCenter - characterSize * 0.55,
            bottom: spotBottom - characterSize * 0.04,
          },
        ]}
      />
      {rewards.stickerId !== null && (
        <View
          style={[
            styles.decoration,
            {
              right: spotCenter - spotSize * 0.55,
              bottom: spotBottom + SPACING.sm,
            },
          ]}>
          <StickerReveal stickerId={rewards.stickerId} size={spotSize * 0.95} />
        </View>
      )}
      <View
        style={[
          styles.center,
          {
            paddingTop: insets.top,
            paddingBottom: isPortrait ? spotSize : insets.bottom,
            gap: SPACING.lg * scale,
          },
        ]}>
        <EnlargedInPortrait factor={1.55}>
          <ResultCard outcome={outcome} headline={headline} />
          <ResultButtons actions={actions} onAction={runAction} />
        </EnlargedInPortrait>
      </View>
    </>
  );
}

export function ResultScreen({route}: ScreenProps<'Result'>) {
  return (
    <WithGoalCelebration>
      <Result {...route.params} />
    </WithGoalCelebration>
  );
}

const styles = StyleSheet.create({
  decoration: {position: 'absolute', pointerEvents: 'none'},
  spot: {position: 'absolute'},
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
