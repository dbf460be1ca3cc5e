import {Arrow} from '../parts/Arrow';
import {WIDE_CARD} from '../parts/canvas';
import {RhythmCard} from '../parts/RhythmCard';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';

export const STAGE_5_PICTURES = {
  theoryThreeBeats: (
    <Scene guide="re" pose="cheer">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="1 1 1 | 1 1 1"
        beats={3}
        counts="123123"
        sprites={[58, 28, 28, 58, 28, 28].map((width, index) => [
          index + 0.5,
          'scenery/reMotif',
          width,
        ])}
      />
    </Scene>
  ),
  theoryDottedHalf: (
    <Scene guide="re" pose="sing">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="3"
        beats={3}
        counts="123"
        sprites={[58, 34, 34].map((width, index) => [
          index + 0.5,
          'scenery/reMotif',
          width,
        ])}>
        {beat => (
          <>
            <Sprite name="props/glow" at={beat(0.67, -50)} width={54} />
            <Arrow from={beat(0.95, -50)} to={beat(2.85, -50)} />
          </>
        )}
      </RhythmCard>
    </Scene>
  ),
  theoryPickup: (
    <Scene guide="re" pose="none">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="1 | 1 1 1"
        beats={3}
        pickupBeats={1}
        counts="3123"
        sprites={[
          [0.5, 'theory/paw', 36],
          [1.5, 'scenery/reMotif', 58],
          [2.5, 'scenery/reMotif', 28],
          [3.5, 'scenery/reMotif', 28],
        ]}>
        {beat => <Sprite name="theory/gate" at={beat(1, -100)} width={54} />}
      </RhythmCard>
      <Sprite
        name="theory/foxStep"
        at={{x: 56, y: 154}}
        width={168}
        route={[{x: 74, y: 154}]}
      />
    </Scene>
  ),
};
