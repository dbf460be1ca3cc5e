import {Arrow} from '../parts/Arrow';
import {SIDE_CARD} from '../parts/canvas';
import {HandsStaffCard} from '../parts/HandsStaffCard';
import {Highlight} from '../parts/Highlight';
import {Keys} from '../parts/Keys';
import {LEFT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_12_PICTURES = {
  theoryChord: (
    <Scene guide="fa" pose="none">
      <Sprite name="theory/frogStack" at={{x: 70, y: 120}} width={124} />
      <StaffCard
        edges={SIDE_CARD}
        left="C3+E3+G3:2"
        beats={2}
        showsNames={false}
      />
      <Keys
        edges={[312, 106, 554, 216]}
        range="C3 G3"
        lit="C3 E3 G3"
        showsHeads={false}>
        {key =>
          ['C3', 'E3', 'G3'].map(note => (
            <Sprite
              key={note}
              name="characters/fa-sing"
              at={key(note, 68)}
              width={84}
            />
          ))
        }
      </Keys>
    </Scene>
  ),
  theoryChordFingers: (
    <Scene guide="fa" guidePicture="theory/frogHop">
      <Keys
        edges={[190, 76, 520, 162]}
        range="A2 B3"
        lit="C3 E3 G3"
        left={LEFT_HAND.c}>
        {key =>
          ['C3', 'E3', 'G3'].map(note => (
            <Arrow key={note} from={key(note, 8)} to={key(note, 26)} />
          ))
        }
      </Keys>
    </Scene>
  ),
  theoryTuneOverChord: (
    <Scene guide="fa" pose="sing">
      <HandsStaffCard
        right="E4:1 F4:1 G4:2"
        left="C3+E3+G3:4"
        rightFingers={{3: 'mi', 4: 'fa', 5: 'sol'}}
        leftFingers={{1: 'sol', 3: 'mi', 5: 'do'}}>
        {note => (
          <>
            <Highlight
              from={note(2, -20, -14)}
              to={{x: 524, y: note(0).y + 14}}
              color="fa"
            />
            <Sprite name="theory/lilyPad" at={note(1, 96, 2)} width={130} />
            <Sprite
              name="characters/fa-sing"
              at={note(1, 96, -24)}
              width={70}
            />
          </>
        )}
      </HandsStaffCard>
    </Scene>
  ),
};
