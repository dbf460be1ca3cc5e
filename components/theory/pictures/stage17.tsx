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
        edges={[146, 10, 400, 226]}
        staffEdges={[146, 56, 400, 226]}
        right="G4:1 F#4:1 F#5:1"
        beats={3}
        keySignature={1}>
        {(note, staff) => (
          <>
            <Sprite name="theory/gate" at={staff(4.15, -3.6)} width={44} />
            <Highlight from={staff(3.3, -1.7)} to={staff(5, 1.7)} color="fa" />
            <Arrow from={staff(5.4, -1.6)} to={note(2, -10, -16)} rise={16} />
            {[1, 2].map(index => (
              <Highlight
                key={index}
                from={note(index, -15, -13)}
                to={note(index, 15, 13)}
                color="fa"
              />
            ))}
          </>
        )}
      </StaffCard>
      <Keys
        edges={[416, 100, 556, 210]}
        range="F4 B4"
        lit="F#4"
        showsHeads={false}>
        {key => (
          <Sprite name="characters/fa-head" at={key('F#4', 68)} width={56} />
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
        showsNames={false}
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
