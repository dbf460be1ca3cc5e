import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS} from '../parts/canvas';
import {FingerNumber} from '../parts/hands';
import {Keys} from '../parts/Keys';
import {LEFT_HAND, RIGHT_HAND} from '../parts/positions';
import {ScalePath} from '../parts/ScalePath';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_18_PICTURES = {
  theoryMajorAndMinor: (
    <Scene guide="la" pose="sing">
      <Sprite name="theory/mountainSun" at={{x: 246, y: 80}} width={204} />
      <Keys
        edges={[154, 144, 338, 228]}
        range="C3 G3"
        lit="C3 E3 G3"
        showsHeads={false}
      />
      <Sprite name="theory/mountainMist" at={{x: 460, y: 80}} width={204} />
      <Keys
        edges={[368, 144, 552, 228]}
        range="A3 E4"
        lit="A3 C4 E4"
        showsHeads={false}
      />
    </Scene>
  ),
  theoryHandsOnA: (
    <Scene guide="la" pose="cheer">
      <Keys
        edges={[146, 66, 556, 156]}
        range="G3 F5"
        lit="A3 A4"
        left={LEFT_HAND.a}
        right={RIGHT_HAND.a}
      />
    </Scene>
  ),
  theoryGSharp: (
    <Scene guide="la">
      <StaffCard
        edges={SIDE_CARD}
        left="G#3+D4+E4:2"
        beats={2}
        showsNames={false}
      />
      <Keys
        edges={SIDE_KEYS}
        range="F3 F4"
        lit="G#3 D4 E4"
        left="E4 D4 C4 B3 G#3">
        {key => (
          <>
            <Sprite
              name="characters/la-head"
              at={key('A3', 31, 14)}
              width={38}
            />
            <Sprite
              name="characters/sol-head"
              at={key('G#3', 31, -18)}
              width={36}
              route={[key('G#3', 31, -2)]}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryMinorChordIV: (
    <Scene guide="la" pose="wave">
      <StaffCard
        edges={SIDE_CARD}
        left="A3+D4+F4:2"
        beats={2}
        showsNames={false}
      />
      <Keys
        edges={SIDE_KEYS}
        range="G3 G4"
        lit="A3 D4 F4"
        left="F4 D4 C4 B3 A3">
        {key => <Arrow from={key('F4', 196, -10)} to={key('G4', 196)} />}
      </Keys>
    </Scene>
  ),
  theoryMinorScale: (
    <Scene guide="la" pose="sing">
      <Sprite name="theory/mountainMist" at={{x: 194, y: 38}} width={110} />
      <ScalePath notes="A4 B4 C5 D5 E5 F5 G5 A5" />
    </Scene>
  ),
  theoryDSharp: (
    <Scene guide="la" pose="encourage">
      <StaffCard edges={SIDE_CARD} right="E5:1 D#5:1" beats={2} />
      <Keys edges={[312, 66, 554, 220]} range="C5 F5" lit="D#5 E5">
        {key => (
          <>
            <FingerNumber
              finger={4}
              hand="right"
              at={key('D#5', 122)}
              size={30}
            />
            <FingerNumber
              finger={5}
              hand="right"
              at={key('E5', 164)}
              size={30}
            />
            <Sprite
              name="characters/re-head"
              at={key('D#5', 42, -12)}
              width={42}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
};
