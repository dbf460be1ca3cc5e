import {Arrow} from '../parts/Arrow';
import {WIDE_CARD} from '../parts/canvas';
import {Card} from '../parts/Card';
import {HandsStaffCard} from '../parts/HandsStaffCard';
import {Highlight} from '../parts/Highlight';
import {Glyph, Numeral} from '../parts/labels';
import {RhythmCard} from '../parts/RhythmCard';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';

export const STAGE_14_PICTURES = {
  theoryLongAndShort: (
    <Scene guide="sol" pose="sing">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="1.5 0.5"
        beats={2}
        counts="1•2•"
        sprites={[
          [0.75, 'theory/wave', 176],
          [1.75, 'theory/splash', 50],
        ]}
      />
    </Scene>
  ),
  theoryDot: (
    <Scene guide="sol">
      <Card edges={WIDE_CARD} />
      <Glyph name="noteQuarterUp" at={{x: 204, y: 74}} size={80} />
      <Numeral text="+" at={{x: 262, y: 94}} size={34} />
      <Sprite name="props/glow" at={{x: 308, y: 96}} width={64} />
      <Glyph name="augmentationDot" at={{x: 308, y: 96}} size={12} />
      <Numeral text="=" at={{x: 362, y: 94}} size={34} />
      <Glyph name="noteQuarterUp" at={{x: 440, y: 74}} size={80} />
      <Sprite name="props/glow" at={{x: 470, y: 102}} width={44} />
      <Glyph name="augmentationDot" at={{x: 470, y: 102}} size={10} />
      <Sprite name="theory/melon" at={{x: 204, y: 166}} width={76} />
      <Numeral text="+" at={{x: 262, y: 166}} size={34} />
      <Sprite name="theory/melonHalf" at={{x: 308, y: 166}} width={42} />
      <Numeral text="=" at={{x: 362, y: 166}} size={34} />
      <Sprite name="theory/melon" at={{x: 438, y: 166}} width={76} />
      <Sprite name="theory/melonHalf" at={{x: 504, y: 166}} width={42} />
    </Scene>
  ),
  theoryClapLongShort: (
    <Scene guide="sol" guidePicture="theory/turtleClap">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="1.5 0.5 1.5 0.5"
        counts="1•2•3•4•"
        barColor="sol"
        sprites={[
          [0.4, 'theory/clap', 56],
          [1.75, 'theory/clap', 36],
          [2.4, 'theory/clap', 56],
          [3.75, 'theory/clap', 36],
        ]}>
        {beat =>
          [0, 2].map(start => (
            <Arrow
              key={start}
              from={beat(start + 0.75)}
              to={beat(start + 1.34)}
            />
          ))
        }
      </RhythmCard>
    </Scene>
  ),
  theoryWavesOverChord: (
    <Scene guide="sol" pose="cheer">
      <HandsStaffCard
        right="E4:1.5 D4:0.5 C4:2"
        left="C3+E3+G3:4"
        rightFingers={{1: 'do', 2: 're', 3: 'mi'}}
        leftFingers={{1: 'sol', 3: 'mi', 5: 'do'}}>
        {note => (
          <>
            <Highlight
              from={note(2, -20, -14)}
              to={{x: 524, y: note(0).y + 14}}
              color="sol"
            />
            <Sprite name="theory/boat" at={note(1, 100, -4)} width={60} />
            <Sprite
              name="theory/wave"
              at={{x: note(3).x + 16, y: 30}}
              width={76}
            />
            <Sprite
              name="theory/splash"
              at={{x: note(4).x + 4, y: 29}}
              width={28}
            />
          </>
        )}
      </HandsStaffCard>
    </Scene>
  ),
};
