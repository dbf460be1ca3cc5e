import {StyleSheet, View} from 'react-native';
import {Character} from '../../../components/art/Character';
import {Picture} from '../../../components/art/Picture';
import {PointingHand} from '../../../components/buttons/PointingHand';
import {GuideCharacter} from '../../../components/GuideCharacter';
import {useLayout} from '../../../components/layout/LayoutContext';
import {
  BEATS_PER_MEASURE,
  getTurnPhase,
  isTurnPassed,
  judgeTurn,
  PHASE_START_BEATS,
  type TapAlongState,
} from '../../../domain/games/tapAlong';
import {Bounce} from '../Bounce';
import {FestivalBackdrop} from '../gameBackdrops';
import {Praise} from '../Praise';
import {getSceneTop} from '../round/RoundFrame';
import {Drum} from './Drum';
import {LanternString} from './LanternString';
import {getFeedbackLineId} from './tapAlongCues';
import {TurnSign} from './TurnSign';

const POSES = {
  ready: 'idle',
  listening: 'sing',
  countIn: 'point',
  tapping: 'point',
  judged: 'encourage',
} as const;
const PRELOADED_POSES = [...Object.values(POSES), 'cheer'] as const;

/** The cursor crosses the lanterns twice, and sets off half a beat before each measure. */
function getCursorBeat(beat: number): number | null {
  const measureBeats = [
    beat - PHASE_START_BEATS.listening,
    beat - PHASE_START_BEATS.tapping,
  ];
  return (
    measureBeats.find(
      measureBeat =>
        measureBeat >= -0.5 && measureBeat < BEATS_PER_MEASURE - 0.5,
    ) ?? null
  );
}

interface TapAlongSceneProps {
  state: TapAlongState;
  /** Of the whole round, including taps that are not judged. */
  tapCount: number;
  onTap(): void;
  onHearAgain(): void;
}

export function TapAlongScene({
  state,
  tapCount,
  onTap,
  onHearAgain,
}: TapAlongSceneProps) {
  const layout = useLayout();
  const {height, insets, contentWidth, isPortrait, scale} = layout;
  const {beat, rhythm} = state;
  const phase = getTurnPhase(beat);
  const {hits, points} = judgeTurn(state);
  const isCheering = phase === 'judged' && isTurnPassed(state);
  const soundedOnsets = rhythm.map(
    onset => phase === 'listening' && onset <= beat,
  );
  const sceneHeight = height - getSceneTop(layout) - insets.bottom;
  const drumWidth = Math.min(sceneHeight * 0.62, contentWidth * 0.44);
  const characterSize = Math.min(
    sceneHeight * 0.62,
    (contentWidth - drumWidth) / 1.9,
  );

  return (
    <>
      <FestivalBackdrop />
      <View
        style={[
          styles.scene,
          isPortrait && [styles.gathered, {gap: drumWidth * 0.3}],
          {
            paddingTop: getSceneTop(layout) + 12 * scale,
            paddingBottom: isPortrait ? height * 0.05 : insets.bottom,
          },
        ]}>
        <LanternString
          width={Math.min(
            contentWidth * (isPortrait ? 0.9 : 0.8),
            sceneHeight * 1.55,
          )}
          rhythm={rhythm}
          litLanterns={phase === 'listening' ? soundedOnsets : hits}
          cursorBeat={getCursorBeat(beat)}
        />
        <View style={[styles.sign, {height: 50 * scale}]}>
          {phase === 'judged' ? (
            <Praise lineId={getFeedbackLineId(state)} points={points} />
          ) : (
            <TurnSign beat={beat} />
          )}
        </View>
        <View
          style={[
            styles.band,
            {width: contentWidth, height: drumWidth * 0.78},
          ]}>
          <Bounce count={soundedOnsets.filter(Boolean).length}>
            <GuideCharacter
              characterKey="mi"
              pose={isCheering ? 'cheer' : POSES[phase]}
              preloadedPoses={PRELOADED_POSES}
              size={characterSize}
              onPress={onHearAgain}
            />
            <View style={styles.smallDrum}>
              <Picture name="games/drum" width={characterSize * 0.46} />
            </View>
          </Bounce>
          <View>
            <Drum width={drumWidth} tapCount={tapCount} onTap={onTap} />
            {phase === 'tapping' && (
              <PointingHand delayMs={0} style={styles.pointer} />
            )}
          </View>
          <Bounce count={state.tapTimesMs.length}>
            <Character
              characterKey="re"
              pose={isCheering ? 'cheer' : 'wave'}
              size={characterSize}
            />
          </Bounce>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {flex: 1, alignItems: 'center', justifyContent: 'space-around'},
  gathered: {justifyContent: 'flex-end'},
  sign: {justifyContent: 'center', zIndex: 1},
  band: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
  smallDrum: {
    position: 'absolute',
    left: '42%',
    bottom: '2%',
    pointerEvents: 'none',
  },
  pointer: {right: '24%', bottom: '42%'},
});
