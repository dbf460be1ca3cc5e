import {Arrow} from '../parts/Arrow';
import {Card} from '../parts/Card';
import {Keys} from '../parts/Keys';
import {Glyph, NameTag} from '../parts/labels';
import {LEFT_HAND, RIGHT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_11_PICTURES = {
  theorySharp: (
    <Scene guide="fa" pose="none">
      <Card edges={[14, 60, 104, 180]} />
      <Glyph name="accidentalSharp" at={{x: 59, y: 120}} size={92} />
      <StaffCard edges={[114, 36, 296, 204]} right="F4:1 F#4:1" beats={2} />
      <Keys
        edges={[312, 106, 554, 226]}
        range="E4 A4"
        lit="F#4"
        showsHeads={false}>
        {key => (
          <>
            <NameTag note="F4" at={key('F4', 204)} size={17} />
            <Arrow
              from={key('F4', 26, -16)}
              to={key('F#4', 26, 22)}
              rise={12}
            />
            <Sprite
              name="theory/frogHop"
              at={key('F4', 68, -10)}
              width={84}
              route={[key('F#4', 68)]}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryFlat: (
    <Scene guide="fa" pose="none">
      <Card edges={[14, 60, 104, 180]} />
      <Glyph name="accidentalFlat" at={{x: 59, y: 120}} size={92} />
      <StaffCard edges={[114, 36, 296, 204]} right="B4:1 Bb4:1" beats={2} />
      <Keys
        edges={[312, 106, 554, 226]}
        range="G4 C5"
        lit="Bb4"
        showsHeads={false}>
        {key => (
          <>
            <NameTag note="B4" at={key('B4', 204)} size={17} />
            <Arrow
              from={key('B4', 26, 16)}
              to={key('Bb4', 26, -22)}
              rise={12}
            />
            <Sprite
              name="theory/frogHop"
              at={key('B4', 68, 10)}
              width={84}
              route={[key('Bb4', 68)]}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theorySlideForward: (
    <Scene guide="fa" pose="encourage">
      <Keys
        edges={[146, 58, 556, 160]}
        range="C3 B4"
        lit="D3 F#3 D4 F#4"
        left={LEFT_HAND.d}
        right={RIGHT_HAND.d}>
        {key => <Arrow from={key('B3', 228, 14)} to={key('B3', 178, 14)} />}
      </Keys>
    </Scene>
  ),
};
