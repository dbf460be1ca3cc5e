import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS, WIDE_CARD} from '../parts/canvas';
import {Card} from '../parts/Card';
import {OpenHand} from '../parts/hands';
import {Highlight} from '../parts/Highlight';
import {Keys} from '../parts/Keys';
import {RIGHT_HAND} from '../parts/positions';
import {RhythmCard} from '../parts/RhythmCard';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_1_PICTURES = {
  theoryPosture: (
    <Scene guide="do" pose="none">
      <Sprite name="theory/posture" at={{x: 280, y: 120}} width={340} />
    </Scene>
  ),
  theoryFingerNumbers: (
    <Scene guide="do" pose="wave">
      <Sprite name="theory/roundHand" at={{x: 246, y: 130}} width={220} />
      <Card edges={[370, 24, 556, 214]} />
      <OpenHand
        hand="right"
        at={{x: 464, y: 122}}
        size={170}
        lit={{1: 'do', 2: 're', 3: 'mi', 4: 'fa', 5: 'sol'}}
      />
    </Scene>
  ),
  theoryFindC: (
    <Scene guide="do">
      <Sprite name="theory/wholePiano" at={{x: 284, y: 28}} width={420} />
      <Keys
        edges={[154, 118, 550, 230]}
        range="A3 B4"
        lit="C4"
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/roof" at={key('D4', 83)} width={130} />
            {['C#4', 'D#4'].map(note => (
              <Sprite
                key={note}
                name="theory/starKey"
                at={key(note, 146)}
                width={32}
              />
            ))}
            <Sprite
              name="characters/do-head"
              at={key('C4', 180, -3)}
              width={44}
            />
            <Arrow from={key('C4', 54)} to={key('C4', 150, -10)} />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryQuarterAndHalf: (
    <Scene guide="do">
      <StaffCard edges={SIDE_CARD} right="C4:2" beats={2}>
        {note => (
          <Highlight from={note(0, -24, -13)} to={note(0, 24, 13)} color="do" />
        )}
      </StaffCard>
      <RhythmCard
        edges={[306, 14, 558, 222]}
        rhythm="1 2"
        beats={3}
        counts="112"
        sprites={[
          [0.5, 'theory/paw', 42],
          [2, 'theory/longPaw', 122],
        ]}
      />
    </Scene>
  ),
  theoryNoteD: (
    <Scene guide="do" guidePicture="characters/re-point">
      <StaffCard edges={SIDE_CARD} right="D4:2" beats={2} markedNoteIndex={0} />
      <Keys edges={SIDE_KEYS} range="B3 A4" lit="D4" right={RIGHT_HAND.c} />
    </Scene>
  ),
  theoryNoteE: (
    <Scene guide="do" guidePicture="characters/mi-point">
      <StaffCard edges={SIDE_CARD} right="E4:2" beats={2} markedNoteIndex={0} />
      <Keys edges={SIDE_KEYS} range="B3 A4" lit="E4" right={RIGHT_HAND.c} />
    </Scene>
  ),
  theoryWholeNote: (
    <Scene guide="do" pose="sing">
      <RhythmCard
        edges={WIDE_CARD}
        rhythm="4"
        staffSpace={40}
        counts="1234"
        sprites={[0.5, 1.5, 2.5, 3.5].map(beat => [beat, 'theory/paw', 42])}>
        {beat => <Arrow from={beat(1.05, -73)} to={beat(3.85, -73)} />}
      </RhythmCard>
    </Scene>
  ),
};
