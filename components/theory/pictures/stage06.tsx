import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS} from '../parts/canvas';
import {Card} from '../parts/Card';
import {Keys} from '../parts/Keys';
import {Glyph} from '../parts/labels';
import {RIGHT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_6_PICTURES = {
  theoryOpenHand: (
    <Scene guide="re">
      <Keys
        edges={[180, 56, 530, 152]}
        range="A3 C5"
        lit={RIGHT_HAND.open}
        right={RIGHT_HAND.open}>
        {key => (
          <>
            <Sprite name="scenery/reMotif" at={key('E4', 32)} width={28} />
            <Arrow from={key('A4', 184, -6)} to={key('B4', 184, 6)} />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryNoteA: (
    <Scene guide="re" guidePicture="characters/la-cheer">
      <StaffCard
        edges={SIDE_CARD}
        right="G4:1 A4:1"
        beats={2}
        markedNoteIndex={1}
      />
      <Keys edges={SIDE_KEYS} range="C4 B4" lit="A4" right={RIGHT_HAND.open} />
    </Scene>
  ),
  theoryHandHop: (
    <Scene guide="re" pose="none">
      <Keys
        edges={[14, 62, 206, 152]}
        range="C4 A4"
        lit="E4 F4 G4"
        right={RIGHT_HAND.c}
      />
      <Keys
        edges={[362, 62, 554, 152]}
        range="C4 A4"
        lit="F4 G4 A4"
        right={RIGHT_HAND.open}
      />
      <Card edges={[244, 12, 324, 88]} />
      <Glyph name="noteHalfUp" at={{x: 284, y: 50}} />
      <Arrow from={{x: 224, y: 126}} to={{x: 344, y: 126}} rise={22} />
      <Sprite
        name="theory/foxStep"
        at={{x: 266, y: 182}}
        width={112}
        route={[{x: 302, y: 182}]}
      />
    </Scene>
  ),
};
