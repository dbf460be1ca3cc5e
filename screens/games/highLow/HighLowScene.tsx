import {StyleSheet, View} from 'react-native';
import {Picture} from '../../../components/art/Picture';
import {GuideCharacter} from '../../../components/GuideCharacter';
import type {Layout} from '../../../components/layout/layout';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Loop} from '../../../components/motion/Motion';
import {SPACING} from '../../../config/theme';
import {
  DIRECTIONS,
  getDirection,
  type Direction,
  type HighLowState,
} from '../../../domain/games/highLow';
import {getGroundHeight, SeaBackdrop} from '../gameBackdrops';
import {getPraiseLineId, Praise} from '../Praise';
import {getSceneTop} from '../round/RoundFrame';
import {
  DIRECTION_BUTTON_ASPECT_RATIO,
  DirectionButton,
} from './DirectionButton';
import {SungNotes} from './SungNotes';

const POSES = {
  firstNote: 'sing',
  choosing: 'point',
  interrupted: 'encourage',
  correct: 'cheer',
  incorrect: 'encourage',
} as const;
const PRELOADED_POSES = Object.values(POSES);

/** The buttons are beside the singer in landscape and above the singer in portrait. */
function calculateSceneLayout(layout: Layout) {
  const {width, height, insets, contentWidth, isPortrait, scale} = layout;
  const top = getSceneTop(layout);
  const singerSize = contentWidth * (isPortrait ? 0.38 : 0.27);
  const boatBottom = getGroundHeight(layout) * (isPortrait ? 0.3 : 0.44);
  const buttonsBottom = isPortrait
    ? boatBottom + singerSize * 1.3
    : insets.bottom;
  const buttonsWidth = contentWidth * (isPortrait ? 1 : 0.5);
  return {
    singerSize,
    boatBottom,
    singerLeft: isPortrait ? width / 2 - singerSize * 0.9 : insets.left,
    buttonArea: {
      top,
      bottom: buttonsBottom,
      right: insets.right,
      width: buttonsWidth,
    },
    buttonHeight: Math.min(
      (height - top - buttonsBottom) / 2 - SPACING.lg * scale,
      buttonsWidth / DIRECTION_BUTTON_ASPECT_RATIO,
    ),
  };
}

interface HighLowSceneProps {
  state: Pick<
    HighLowState,
    'phase' | 'questionIndex' | 'notes' | 'streakPoints'
  >;
  /** Points at the answer, once it shows. */
  hasPointer: boolean;
  onChoose(direction: Direction): void;
  onHearAgain(): void;
}

export function HighLowScene({
  state,
  hasPointer,
  onChoose,
  onHearAgain,
}: HighLowSceneProps) {
  const {singerSize, singerLeft, boatBottom, buttonArea, buttonHeight} =
    calculateSceneLayout(useLayout());
  const {phase, questionIndex, notes, streakPoints} = state;
  const isAnswered = phase === 'correct' || phase === 'incorrect';
  const answer = isAnswered ? getDirection(notes) : null;

  return (
    <>
      <SeaBackdrop />
      <Loop
        preset="float"
        style={[styles.item, {left: singerLeft, bottom: boatBottom}]}>
        <Picture
          name="games/boat"
          width={singerSize}
          style={[styles.item, styles.boat]}
        />
        <GuideCharacter
          characterKey="la"
          pose={POSES[phase]}
          preloadedPoses={PRELOADED_POSES}
          size={singerSize}
          onPress={onHearAgain}
          style={{marginBottom: singerSize * 0.16}}
        />
      </Loop>
      <View
        style={[
          styles.item,
          {
            left: singerLeft + singerSize,
            bottom: boatBottom + singerSize * 0.52,
          },
        ]}>
        {phase !== 'interrupted' && (
          <SungNotes
            key={questionIndex}
            size={singerSize * 0.34}
            hasSecondNote={phase !== 'firstNote'}
            answer={answer}
          />
        )}
      </View>
      <View style={[styles.item, styles.buttons, buttonArea]}>
        {DIRECTIONS.map(direction => (
          <DirectionButton
            key={direction}
            direction={direction}
            height={buttonHeight}
            answer={answer}
            hasPointer={hasPointer}
            onPress={() => onChoose(direction)}
          />
        ))}
      </View>
      {phase === 'correct' && (
        <View
          style={[
            styles.item,
            styles.praise,
            {left: singerLeft, width: singerSize * 1.8, height: boatBottom},
          ]}>
          <Praise
            lineId={getPraiseLineId(questionIndex)}
            points={streakPoints}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {position: 'absolute'},
  boat: {bottom: 0},
  buttons: {alignItems: 'center', justifyContent: 'space-evenly'},
  praise: {bottom: 0, alignItems: 'center', justifyContent: 'center'},
});
