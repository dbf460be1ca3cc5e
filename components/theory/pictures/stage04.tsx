import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS, WIDE_CARD} from '../parts/canvas';
import {Highlight} from '../parts/Highlight';
import {Keys} from '../parts/Keys';
import {LEFT_HAND, RIGHT_HAND} from '../parts/positions';
import {RhythmCard} from '../parts/RhythmCard';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_4_PICTURES = {
  theoryTwoThumbs: (
    <Scene guide="re" pose="cheer">
      <Keys
        edges={[176, 56, 536, 152]}
        range="F3 G4"
        lit="B3 C4"
        left={LEFT_HAND.middleC}
        right={RIGHT_HAND.c}
      />
    </Scene>
  ),
  theoryGrandStaff: (
    <Scene guide="re">
      <StaffCard
        edges={WIDE_CARD}
        staffEdges={[290, 14, 550, 222]}
        right="C4:1 E4:1 G4:1"
        left="C4:1 A3:1 F3:1"
        beats={3}
        showsNames={false}>
        {note => (
          <>
            <Sprite name="theory/tree" at={{x: 224, y: 118}} width={136} />
            <Highlight
              from={note(1, -18, -14)}
              to={note(0, 18, 14)}
              color="do"
            />
            <Sprite
              name="characters/do-head"
              at={{x: 224, y: 128}}
              width={52}
            />
            <Arrow from={{x: 254, y: 128}} to={{x: note(0).x - 22, y: 128}} />
          </>
        )}
      </StaffCard>
    </Scene>
  ),
  theoryQuarterRest: (
    <Scene guide="re" guidePicture="theory/foxQuiet">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="1 1 r1 1"
        counts="1234"
        sprites={[
          [0.5, 'theory/paw', 42],
          [1.5, 'theory/paw', 42],
          [2.5, 'theory/quietFace', 66],
          [3.5, 'theory/paw', 42],
        ]}>
        {beat => (
          <Highlight from={beat(2.05, -122)} to={beat(2.95, 29)} color="la" />
        )}
      </RhythmCard>
    </Scene>
  ),
  theoryLowA: (
    <Scene guide="re" guidePicture="characters/la-wave">
      <StaffCard edges={SIDE_CARD} left="A3:2" beats={2} markedNoteIndex={0} />
      <Keys edges={SIDE_KEYS} range="E3 D4" lit="A3" left={LEFT_HAND.middleC} />
    </Scene>
  ),
  theoryHalfRest: (
    <Scene guide="re" guidePicture="theory/foxQuiet">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="2 r2"
        counts="1212"
        sprites={[
          [1, 'theory/longPaw', 122],
          [2.5, 'theory/quietFace', 66],
          [3.5, 'theory/quietFace', 66],
        ]}>
        {beat => (
          <Highlight from={beat(2.05, -122)} to={beat(3.95, 29)} color="la" />
        )}
      </RhythmCard>
    </Scene>
  ),
};
