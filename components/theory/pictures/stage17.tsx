import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS} from '../parts/canvas';
import {ChordShapes} from '../parts/ChordShapes';
import {Highlight} from '../parts/Highlight';
import {Keys} from '../parts/Keys';
import {ScalePath} from '../parts/ScalePath';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_17_PICTURES = {
  theoryKeySignature: (
    <Scene guide="la">
      <StaffCard
        edges={[146, 8, 400, 228]}
        right="G4:1 F#4:1 F#5:1"
        beats={3}
        keySignature={1}>
        {(note, staff) => (
          <>
            <Highlight from={staff(3.3, -1.7)} to={staff(5, 1.7)} />
            <Sprite name="theory/gate" at={staff(4.15, -0.3)} width={66} />
            {[1, 2].map(index => (
              <Sprite
                key={index}
                name="props/glow"
                at={note(index)}
                width={56}
              />
            ))}
          </>
        )}
      </StaffCard>
      <Keys
        edges={[416, 96, 556, 206]}
        range="E4 G4"
        lit="F#4"
        showsHeads={false}>
        {key => (
          <>
            <Arrow from={key('F4', 82, -16)} to={key('F#4', 82)} rise={18} />
            <Sprite
              name="characters/fa-head"
              at={key('F#4', 34, -14)}
              width={46}
            />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryChordsInG: (
    <Scene guide="la" pose="wave">
      <ChordShapes
        range="F3 E4"
        chords={[
          {root: 'G3', notes: 'G3 B3 D4', picture: 'characters/sol-head'},
          {root: 'C4', notes: 'G3 C4 E4', picture: 'characters/do-head'},
          {root: 'D4', notes: 'F#3 C4 D4', picture: 'characters/re-head'},
        ]}
      />
    </Scene>
  ),
  theoryScaleInG: (
    <Scene guide="la" pose="encourage">
      <ScalePath notes="G4 A4 B4 C5 D5 E5 F#5 G5" />
    </Scene>
  ),
  theoryChordIVInG: (
    <Scene guide="la" pose="cheer">
      <StaffCard
        edges={SIDE_CARD}
        left="G3+C4+E4:2"
        beats={2}
        keySignature={1}
      />
      <Keys
        edges={SIDE_KEYS}
        range="F3 F4"
        lit="G3 C4 E4"
        left="E4 C4 B3 A3 G3">
        {key => <Arrow from={key('E4', 196, -10)} to={key('F4', 196)} />}
      </Keys>
    </Scene>
  ),
};
