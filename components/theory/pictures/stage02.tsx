import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS, WIDE_CARD} from '../parts/canvas';
import {Keys} from '../parts/Keys';
import {RIGHT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_2_PICTURES = {
  theoryFiveFriends: (
    <Scene guide="do" pose="cheer">
      <Keys
        edges={[176, 56, 536, 152]}
        range="A3 B4"
        lit={RIGHT_HAND.c}
        right={RIGHT_HAND.c}
      />
    </Scene>
  ),
  theoryTrebleStaff: (
    <Scene guide="do" pose="none">
      <Sprite name="theory/ladder" at={{x: 100, y: 122}} width={86} />
      <Sprite
        name="characters/do-cheer"
        at={{x: 100, y: 166}}
        width={120}
        route={[
          {x: 100, y: 130},
          {x: 100, y: 94},
        ]}
      />
      <Arrow from={{x: 36, y: 190}} to={{x: 36, y: 50}} />
      <StaffCard
        edges={WIDE_CARD}
        right="C4:1 D4:1 E4:1 | F4:1 G4:2"
        beats={3}
        markedNoteIndex={4}
      />
    </Scene>
  ),
  theoryStepAndSkip: (
    <Scene guide="do" pose="encourage">
      <StaffCard
        edges={[146, 8, 346, 112]}
        right="C4:1 D4:1"
        beats={2}
        showsNames={false}
      />
      <Keys
        edges={[152, 160, 340, 230]}
        range="C4 F4"
        lit="C4 D4"
        showsHeads={false}>
        {key => (
          <>
            <Arrow from={key('C4', 150)} to={key('D4', 150)} rise={16} />
            <Sprite
              name="scenery/doMotif"
              at={key('C4', 176, -6)}
              width={30}
              route={[key('D4', 176)]}
            />
          </>
        )}
      </Keys>
      <StaffCard
        edges={[358, 8, 558, 112]}
        right="C4:1 E4:1"
        beats={2}
        showsNames={false}
      />
      <Keys
        edges={[364, 160, 552, 230]}
        range="C4 F4"
        lit="C4 E4"
        showsHeads={false}>
        {key => (
          <>
            <Arrow from={key('C4', 150)} to={key('E4', 150)} rise={26} />
            <Sprite
              name="scenery/doMotif"
              at={key('C4', 176, -6)}
              width={30}
              route={[key('E4', 176, 6)]}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryNoteG: (
    <Scene guide="do" guidePicture="characters/sol-wave">
      <StaffCard edges={SIDE_CARD} right="G4:2" beats={2} markedNoteIndex={0} />
      <Keys edges={SIDE_KEYS} range="B3 A4" lit="G4" right={RIGHT_HAND.c} />
    </Scene>
  ),
};
