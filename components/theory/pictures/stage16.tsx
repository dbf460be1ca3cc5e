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
        showsHeads={false}
        isFrontCovered>
        {key => (
          <>
            <Sprite name="theory/tunnel" at={key('D#4', 36)} width={104} />
            <Arrow from={key('C4', 50, -6)} to={key('F4', 50, 14)} />
            <FingerNumber
              finger={1}
              hand="right"
              at={key('C4', 50, -18)}
              size={26}
              color="fa"
            />
            <Sprite
              name="theory/thumbUnder"
              at={{x: 340, y: 165}}
              width={220}
            />
            <FingerNumber
              finger={2}
              hand="right"
              at={key('D4', 114)}
              size={26}
            />
            <FingerNumber
              finger={3}
              hand="right"
              at={key('E4', 110)}
              size={26}
            />
            <FingerNumber
              finger={1}
              hand="right"
              at={key('F4', 142)}
              size={30}
              color="fa"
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
        showsHeads={false}
        isFrontCovered>
        {key => (
          <>
            <Sprite name="theory/bridge" at={key('F4', 48)} width={110} />
            <Arrow
              from={key('A4', 44, -12)}
              to={key('E4', 36, -22)}
              rise={26}
            />
            <FingerNumber
              finger={3}
              hand="right"
              at={key('A4', 54)}
              size={26}
              color="mi"
            />
            <Sprite
              name="theory/fingerOver"
              at={{x: 340, y: 165}}
              width={220}
            />
            <FingerNumber
              finger={1}
              hand="right"
              at={key('F4', 116)}
              size={26}
            />
            <FingerNumber
              finger={3}
              hand="right"
              at={key('E4', 142)}
              size={30}
              color="mi"
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryScaleOverChords: (
    <Scene guide="la" pose="sing">
      <StaffCard
        edges={[140, 10, 558, 226]}
        staffEdges={[140, 34, 558, 226]}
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
                at={{x: note(index < 4 ? index + 3 : index + 6).x, y: 28}}
                size={22}
              />
            ))}
            {[1, 8].map(index => (
              <Sprite
                key={index}
                name="theory/mountainSun"
                at={note(index, 68)}
                width={92}
              />
            ))}
          </>
        )}
      </StaffCard>
    </Scene>
  ),
};
