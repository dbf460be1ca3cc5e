import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS} from '../parts/canvas';
import {Keys} from '../parts/Keys';
import {LEFT_HAND, RIGHT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_10_PICTURES = {
  theoryFindG: (
    <Scene guide="fa">
      <Keys
        edges={[160, 108, 548, 228]}
        range="C4 D5"
        lit="G4"
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/roof" at={key('G#4', 61)} width={176} />
            {['F#4', 'G#4', 'A#4'].map(note => (
              <Sprite
                key={note}
                name="theory/starKey"
                at={key(note, 138)}
                width={32}
              />
            ))}
            <Sprite name="characters/sol-head" at={key('G4', 178)} width={42} />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryHopToG: (
    <Scene guide="fa" pose="none">
      <Keys
        edges={[90, 96, 478, 172]}
        range="B3 E5"
        lit="C4 G4"
        right={RIGHT_HAND.g}
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/lilyPad" at={key('C4', 68)} width={92} />
            <Sprite name="theory/lilyPad" at={key('G4', 68)} width={92} />
            <Arrow from={key('D4', 44)} to={key('G4', 44, -24)} rise={24} />
            <Sprite
              name="theory/frogHop"
              at={key('C4', 42)}
              width={76}
              route={[key('G4', 42)]}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryHighNotes: (
    <Scene guide="fa" pose="sing">
      <StaffCard
        edges={[132, 36, 306, 204]}
        right="B4:1 C5:1 D5:1"
        beats={3}
        markedNoteIndex={0}
      />
      <Keys
        edges={[320, 54, 556, 152]}
        range="F4 E5"
        lit="B4 C5 D5"
        right={RIGHT_HAND.g}
      />
    </Scene>
  ),
  theoryLeftHandOnG: (
    <Scene guide="fa" pose="wave">
      <StaffCard edges={SIDE_CARD} left="G3:1 D4:1" beats={2} />
      <Keys
        edges={SIDE_KEYS}
        range="F3 E4"
        lit="G3 A3 B3 C4 D4"
        left={LEFT_HAND.g}
      />
    </Scene>
  ),
  theoryFifthOnG: (
    <Scene guide="fa" pose="cheer">
      <Keys
        edges={[146, 66, 556, 156]}
        range="F3 E5"
        lit="G3 D4 G4 A4 B4 C5 D5"
        left={LEFT_HAND.g}
        right={RIGHT_HAND.g}>
        {key => <Sprite name="theory/drumBeat" at={key('B3', 32)} width={56} />}
      </Keys>
    </Scene>
  ),
};
