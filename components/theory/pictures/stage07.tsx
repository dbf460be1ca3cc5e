import {Arrow} from '../parts/Arrow';
import {SIDE_CARD} from '../parts/canvas';
import {HandsStaffCard} from '../parts/HandsStaffCard';
import {Highlight} from '../parts/Highlight';
import {Keys} from '../parts/Keys';
import {LEFT_HAND, RIGHT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_7_PICTURES = {
  theoryStackedNotes: (
    <Scene guide="mi" pose="none">
      <StaffCard
        edges={[12, 14, 162, 222]}
        right="E4:2"
        left="C3:2"
        beats={2}
        showsNames={false}>
        {note => <Highlight from={note(1, -20, -56)} to={note(0, 20, 26)} />}
      </StaffCard>
      <Keys
        edges={[178, 92, 556, 172]}
        range="B2 A4"
        lit="C3 E4"
        left={LEFT_HAND.c}
        right={RIGHT_HAND.c}>
        {key => (
          <>
            <Sprite name="characters/mi-cheer" at={key('A3', 48)} width={88} />
            <Arrow from={key('G3', 40, -16)} to={key('C3', 54, 16)} rise={12} />
            <Arrow from={key('B3', 40, 16)} to={key('E4', 54, -16)} rise={12} />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryHoldAndWalk: (
    <Scene guide="mi">
      <HandsStaffCard
        right="C4:1 D4:1 E4:1 C4:1"
        left="C3:4"
        rightFingers={{1: 'do', 2: 're', 3: 'mi'}}
        leftFingers={{5: 'do'}}>
        {note => (
          <>
            <Highlight
              from={note(0, -18, -12)}
              to={{x: 526, y: note(0).y + 12}}
              color="do"
            />
            <Sprite name="theory/lanternDo" at={note(0, 90, -6)} width={56} />
            {[1, 2, 3, 4].map(index => (
              <Sprite
                key={index}
                name="theory/paw"
                at={{x: note(index).x, y: 30}}
                width={22}
              />
            ))}
          </>
        )}
      </HandsStaffCard>
    </Scene>
  ),
  theoryHomeAndBridge: (
    <Scene guide="mi" pose="wave">
      <Keys
        edges={[190, 84, 520, 166]}
        range="A2 B3"
        lit="C3 G3"
        left={LEFT_HAND.c}
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/house" at={key('C3', 40)} width={84} />
            <Sprite name="theory/bridge" at={key('G3', 52)} width={116} />
            <Arrow from={key('D3', 34, 8)} to={key('F3', 26, -8)} rise={10} />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryBassDAndF: (
    <Scene guide="mi" pose="encourage">
      <StaffCard edges={SIDE_CARD} left="D3:1 F3:1" beats={2} />
      <Keys
        edges={[312, 74, 554, 160]}
        range="B2 A3"
        lit="D3 F3"
        left={LEFT_HAND.c}
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/lanternRe" at={key('D3', 32)} width={54} />
            <Sprite name="theory/lanternFa" at={key('F3', 32)} width={54} />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryTwoBassNotes: (
    <Scene guide="mi" pose="cheer">
      <HandsStaffCard
        right="E4:1 E4:1 D4:1 D4:1"
        left="C3:2 G3:2"
        rightFingers={{2: 're', 3: 'mi'}}
        leftFingers={{1: 'sol', 5: 'do'}}>
        {note => (
          <>
            <Highlight
              from={note(0, -16, -12)}
              to={note(0, 84, 12)}
              color="do"
            />
            <Highlight
              from={note(3, -16, -12)}
              to={note(3, 84, 12)}
              color="sol"
            />
            <Sprite name="theory/lanternDo" at={note(0, 50, -2)} width={48} />
            <Sprite name="theory/lanternSol" at={note(3, 50, -2)} width={48} />
          </>
        )}
      </HandsStaffCard>
    </Scene>
  ),
};
