import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Scenery} from '../../components/art/Scenery';
import {CheeringCast} from '../../components/CheeringCast';
import {useLayout} from '../../components/layout/LayoutContext';
import {CelebrationBackdrop} from '../../components/motion/CelebrationBackdrop';
import {SPACING} from '../../config/theme';
import {getLand, LANDS} from '../../content';
import type {Land} from '../../domain/course';
import {getLandAccess, type AccessContext} from '../../domain/progress/access';
import {useAccessContext} from '../hooks/useAccessContext';
import {useSoundEffects} from '../hooks/useSoundEffects';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {Award} from './Award';
import {calculateLandCompleteLayout} from './landCompleteLayout';
import {NextActions} from './NextActions';
import {SummaryCard} from './SummaryCard';
import type {ScreenProps} from '../navigation/routes';
import {useBackInterceptor} from '../navigation/useBackInterceptor';

function findOpenNextLand(
  landId: number,
  context: AccessContext,
): Land | undefined {
  return LANDS.find(
    land => land.id === landId + 1 && getLandAccess(land, context) === 'open',
  );
}

export function LandCompleteScreen({
  navigation,
  route,
}: ScreenProps<'LandComplete'>) {
  const layout = useLayout();
  const {insets, isPortrait, scale} = layout;
  const context = useAccessContext();
  const land = getLand(route.params.landId);
  const nextLand = findOpenNextLand(land.id, context);
  const isCourseComplete = land.id === LANDS.length;
  const {awardSize, castSize, castPitch, stickerSize} =
    calculateLandCompleteLayout(layout, isCourseComplete);

  const playEffect = useSoundEffects();
  useEffect(() => playEffect('celebration'), [playEffect]);
  const speakPrompt = useSpokenPrompt([
    isCourseComplete ? 'courseCompleteCheer' : 'landCompleteCheer',
    nextLand ? 'landCompleteNextLand' : 'landCompleteSongs',
  ]);
  useBackInterceptor(true, () => navigation.popTo('LandMap'));

  return (
    <View style={styles.fill}>
      <Scenery characterKey={land.characterKey} />
      <CelebrationBackdrop />
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
          },
        ]}>
        <View style={[styles.main, !isPortrait && styles.row]}>
          <Award
            characterKey={land.characterKey}
            isCourseComplete={isCourseComplete}
            size={awardSize}
            onHearAgain={speakPrompt}
          />
          <View style={[styles.panel, {gap: SPACING.md * scale}]}>
            <SummaryCard
              land={land}
              lessons={context.lessons}
              isCourseComplete={isCourseComplete}
              stickerSize={stickerSize}
            />
            <NextActions nextLand={nextLand} navigation={navigation} />
          </View>
        </View>
        {isCourseComplete && (
          <CheeringCast
            size={castSize}
            pitch={castPitch}
            guide={{characterKey: land.characterKey, onPress: speakPrompt}}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  main: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    zIndex: 1,
  },
  row: {flexDirection: 'row'},
  panel: {alignItems: 'center'},
});
