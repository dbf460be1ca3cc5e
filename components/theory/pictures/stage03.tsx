import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS, WIDE_CARD} from '../parts/canvas';
import {Card} from '../parts/Card';
import {OpenHand} from '../parts/hands';
import {HandsStaffCard} from '../parts/HandsStaffCard';
import {Highlight} from '../parts/Highlight';
import {Keys} from '../parts/Keys';
import {LEFT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_3_PICTURES = {
  theoryLeftHand: (
    <Scene guide="do" pose="wave">
      <Card edges={WIDE_CARD} />
      <Highlight from={{x: 160, y: 24}} to={{x: 348, y: 212}} color="do" />
      <OpenHand
        hand="left"
        at={{x: 254, y: 120}}
        size={172}
        lit={{1: 'sol', 5: 'do'}}
      />
      <OpenHand
        hand="right"
        at={{x: 450, y: 120}}
        size={172}
        lit={{1: 'do', 5: 'sol'}}
      />
    </Scene>
  ),
  theoryLowC: (
    <Scene guide="do" pose="none">
      <Keys
        edges={[70, 88, 498, 166]}
        range="A2 G4"
        lit="C3 D3 E3 C4"
        left={LEFT_HAND.c}
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/roof" at={key('D3', 54)} width={98} />
            <Sprite name="theory/roof" at={key('D4', 54)} width={98} />
            <Arrow from={key('C4', 30)} to={key('D3', 22, 24)} rise={12} />
            <Sprite
              name="theory/bearWalk"
              at={key('G3', 52, 14)}
              width={76}
              route={[key('F3', 52, 14)]}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryBassClef: (
    <Scene guide="do" pose="sing">
      <StaffCard
        edges={WIDE_CARD}
        staffEdges={[254, 14, 550, 222]}
        left="C3:1 D3:1 E3:1 F3:1"
        markedNoteIndex={3}>
        {(_, staff) => (
          <Highlight from={staff(2.4, -0.15)} to={staff(3.6, 2.15)} />
        )}
      </StaffCard>
      <OpenHand hand="left" at={{x: 206, y: 116}} size={96} lit={{2: 'fa'}} />
    </Scene>
  ),
  theoryTakeTurns: (
    <Scene guide="do">
      <HandsStaffCard
        right="E4:1 C4:1 | r:2"
        left="r:2 | E3:1 C3:1"
        beats={2}
        rightFingers={{1: 'do', 3: 'mi'}}
        leftFingers={{3: 'mi', 5: 'do'}}>
        {note => (
          <Arrow from={note(1, 18, 4)} to={note(2, -4, -16)} rise={10} />
        )}
      </HandsStaffCard>
      <Sprite
        name="scenery/doMotif"
        at={{x: 206, y: 84}}
        width={34}
        route={[{x: 202, y: 186}]}
      />
    </Scene>
  ),
  theoryLowFAndG: (
    <Scene guide="do" pose="encourage">
      <StaffCard edges={SIDE_CARD} left="F3:1 G3:1" beats={2} />
      <Keys edges={SIDE_KEYS} range="B2 A3" lit="F3 G3" left={LEFT_HAND.c} />
    </Scene>
  ),
  theoryEndTogether: (
    <Scene guide="do" pose="cheer">
      <HandsStaffCard
        right="E4:1 D4:1 | C4:2"
        left="r:2 | C3:2"
        beats={2}
        rightFingers={{1: 'do'}}
        leftFingers={{5: 'do'}}>
        {note => <Highlight from={note(3, -22, -56)} to={note(2, 22, 30)} />}
      </HandsStaffCard>
    </Scene>
  ),
};
