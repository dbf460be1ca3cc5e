import {Arrow} from '../parts/Arrow';
import {Card} from '../parts/Card';
import {Keys} from '../parts/Keys';
import {Glyph} from '../parts/labels';
import {RIGHT_HAND} from '../parts/positions';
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
        lit="F4 F#4"
        showsHeads={false}>
        {key => (
          <>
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
        lit="B4 Bb4"
        showsHeads={false}>
        {key => (
          <>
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
        edges={[190, 56, 520, 166]}
        range="B3 C5"
        lit={RIGHT_HAND.d}
        right={RIGHT_HAND.d}>
        {key =>
          ['C4', 'B4'].map(note => (
            <Arrow key={note} from={key(note, 226)} to={key(note, 184)} />
          ))
        }
      </Keys>
    </Scene>
  ),
};
