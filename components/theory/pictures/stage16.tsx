import {Arrow} from '../parts/Arrow';
import {FingerNumber} from '../parts/hands';
import {Keys} from '../parts/Keys';
import {ScalePath} from '../parts/ScalePath';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_16_PICTURES = {
  theoryScale: (
    <Scene guide="la" pose="cheer">
      <ScalePath notes="C4 D4 E4 F4 G4 A4 B4 C5" />
    </Scene>
  ),
  theoryThumbUnder: (
    <Scene guide="la">
      <Keys
        edges={[190, 78, 520, 160]}
        range="B3 C5"
        lit="D4 E4 F4"
        right="F4 D4 E4 (F4) (G4)"
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/tunnel" at={key('D#4', 40)} width={104} />
            <Arrow from={key('C4', 54, -6)} to={key('F4', 54, 4)} />
            <FingerNumber
              finger={1}
              hand="right"
              at={key('C4', 54, -18)}
              size={26}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryFingerOver: (
    <Scene guide="la" pose="encourage">
      <Keys
        edges={[190, 78, 520, 160]}
        range="C4 D5"
        lit="E4 F4"
        right="F4 (G4) E4 (A4) (B4)"
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/bridge" at={key('F4', 50)} width={110} />
            <Arrow
              from={key('A4', 44, -12)}
              to={key('E4', 30, -16)}
              rise={22}
            />
            <FingerNumber
              finger={3}
              hand="right"
              at={key('A4', 54)}
              size={26}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryScaleOverChords: (
    <Scene guide="la" pose="sing">
      <StaffCard
        edges={[140, 14, 558, 222]}
        right="C4:1 D4:1 E4:1 F4:1 | G4:1 A4:1 B4:1 C5:1"
        left="C3+E3+G3:4 | C3+E3+G3:4"
        showsNames={false}>
        {note => (
          <>
            {([1, 2, 3, 1, 2, 3, 4, 5] as const).map((finger, index) => (
              <FingerNumber
                key={index}
                finger={finger}
                hand="right"
                at={{x: note(index < 4 ? index + 3 : index + 6).x, y: 32}}
                size={22}
              />
            ))}
            {[1, 8].map(index => (
              <Sprite
                key={index}
                name="scenery/laMotif"
                at={note(index, 70)}
                width={60}
              />
            ))}
          </>
        )}
      </StaffCard>
    </Scene>
  ),
};
