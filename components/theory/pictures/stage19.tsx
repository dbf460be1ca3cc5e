import {Arrow} from '../parts/Arrow';
import {HandsStaffCard} from '../parts/HandsStaffCard';
import {Highlight} from '../parts/Highlight';
import {Keys} from '../parts/Keys';
import {LEFT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_19_PICTURES = {
  theoryBrokenChord: (
    <Scene guide="si">
      <StaffCard
        edges={[144, 100, 288, 228]}
        left="C3+E3+G3:2"
        beats={2}
        showsNames={false}>
        {note =>
          (['Do', 'Mi', 'Sol'] as const).map((color, index) => (
            <Sprite
              key={color}
              name={`theory/star${color}`}
              at={{x: note(0).x, y: 78 - 29 * index}}
              width={40}
            />
          ))
        }
      </StaffCard>
      <Arrow from={{x: 276, y: 52}} to={{x: 370, y: 52}} />
      <StaffCard
        edges={[304, 100, 558, 228]}
        left="C3:1 E3:1 G3:2"
        showsNames={false}>
        {note =>
          (['Do', 'Mi', 'Sol'] as const).map((color, index) => (
            <Sprite
              key={color}
              name={`theory/star${color}`}
              at={{x: note(index).x, y: 72 - 20 * index}}
              width={46}
            />
          ))
        }
      </StaffCard>
    </Scene>
  ),
  theoryBrokenFingers: (
    <Scene guide="si" pose="encourage">
      <Keys
        edges={[190, 76, 520, 162]}
        range="A2 B3"
        lit="C3 E3 G3"
        left={LEFT_HAND.c}
        showsHeads={false}>
        {key => (
          <>
            <Arrow from={key('C3', 28, 8)} to={key('E3', 28, -10)} rise={12} />
            <Arrow from={key('E3', 28, 8)} to={key('G3', 28, -10)} rise={12} />
            <Sprite
              name="props/glow"
              at={key('C3', 48)}
              width={76}
              route={[key('E3', 48), key('G3', 48)]}
            />
            <Sprite name="theory/starDo" at={key('C3', 47)} width={38} />
            <Sprite name="theory/starMi" at={key('E3', 47)} width={38} />
            <Sprite name="theory/starSol" at={key('G3', 47)} width={38} />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryTuneOverStars: (
    <Scene guide="si" pose="sing">
      <HandsStaffCard
        right="G4:4"
        left="C3:1 E3:1 G3:2"
        rightFingers={{5: 'sol'}}
        leftFingers={{1: 'sol', 3: 'mi', 5: 'do'}}>
        {note => (
          <>
            <Highlight
              from={note(1, -18, -12)}
              to={{x: 526, y: note(1).y + 12}}
              color="sol"
            />
            <Sprite name="theory/moon" at={note(1, 96, -8)} width={78} />
            <Sprite
              name="theory/starDo"
              at={{x: note(0).x, y: 207}}
              width={24}
            />
            <Sprite
              name="theory/starMi"
              at={{x: note(2).x + 8, y: 207}}
              width={24}
            />
            <Sprite
              name="theory/starSol"
              at={{x: note(3).x, y: 207}}
              width={24}
            />
          </>
        )}
      </HandsStaffCard>
    </Scene>
  ),
  theoryBrokenInNewKeys: (
    <Scene guide="si" pose="cheer">
      <StaffCard
        edges={[146, 10, 346, 134]}
        left="G3:1 B3:1 D4:1"
        beats={3}
        keySignature={1}
      />
      <Keys
        edges={[152, 154, 340, 228]}
        range="G3 D4"
        lit="G3 B3 D4"
        leftFingers={[5, 3, 1]}
        showsHeads={false}
      />
      <StaffCard edges={[358, 10, 558, 134]} left="A3:1 C4:1 E4:1" beats={3} />
      <Keys
        edges={[364, 154, 552, 228]}
        range="A3 E4"
        lit="A3 C4 E4"
        leftFingers={[5, 3, 1]}
        showsHeads={false}
      />
    </Scene>
  ),
};
