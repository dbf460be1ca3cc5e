import {Arrow} from '../parts/Arrow';
import {WIDE_CARD} from '../parts/canvas';
import {Highlight} from '../parts/Highlight';
import {RhythmCard} from '../parts/RhythmCard';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';

export const STAGE_8_PICTURES = {
  theoryRunningSteps: (
    <Scene guide="mi" guidePicture="theory/catRun">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="1 0.5 0.5"
        beats={2}
        counts="1•2•"
        sprites={[
          [0.25, 'theory/paw', 54],
          [1.25, 'theory/paw', 28],
          [1.75, 'theory/paw', 28],
        ]}>
        {beat => (
          <>
            <Arrow from={beat(0.45)} to={beat(0.9)} />
            <Sprite name="characters/mi-idle" at={beat(0.62, -72)} width={96} />
            <Sprite name="theory/catRun" at={beat(1.53, -58)} width={60} />
          </>
        )}
      </RhythmCard>
    </Scene>
  ),
  theoryBeam: (
    <Scene guide="mi">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="0.5 0.5 0.5 0.5"
        beats={2}
        counts="1•2•"
        barColor="sol"
        sprites={[0.25, 0.75, 1.25, 1.75].map(beat => [
          beat,
          'theory/catRun',
          62,
        ])}>
        {beat =>
          [0, 1].map(start => (
            <Highlight
              key={start}
              from={beat(start + 0.22, -124)}
              to={beat(start + 0.88, -94)}
              color="pink"
            />
          ))
        }
      </RhythmCard>
    </Scene>
  ),
  theoryTwoBeats: (
    <Scene guide="mi" guidePicture="theory/catDrum">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="1 1 | 1 1"
        beats={2}
        counts="1212"
        sprites={[72, 36, 72, 36].map((width, index) => [
          index + 0.5,
          'theory/drum',
          width,
        ])}
      />
    </Scene>
  ),
};
