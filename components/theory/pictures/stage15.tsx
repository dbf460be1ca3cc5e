import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS} from '../parts/canvas';
import {ChordShapes} from '../parts/ChordShapes';
import {Keys} from '../parts/Keys';
import {NameTag} from '../parts/labels';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_15_PICTURES = {
  theoryChordIV: (
    <Scene guide="sol" pose="encourage">
      <StaffCard
        edges={SIDE_CARD}
        left="C3+F3+A3:2"
        beats={2}
        showsNames={false}
      />
      <NameTag note="F3" at={{x: 217, y: 38}} size={22} />
      <Keys
        edges={SIDE_KEYS}
        range="B2 B3"
        lit="C3 F3 A3"
        left="A3 F3 E3 D3 C3">
        {key => <Arrow from={key('A3', 196, -10)} to={key('B3', 196)} />}
      </Keys>
    </Scene>
  ),
  theoryThreeShells: (
    <Scene guide="sol">
      <ChordShapes
        range="B2 A3"
        chords={[
          {root: 'C3', notes: 'C3 E3 G3', picture: 'theory/shellDo'},
          {root: 'F3', notes: 'C3 F3 A3', picture: 'theory/shellFa'},
          {root: 'G3', notes: 'B2 F3 G3', picture: 'theory/shellSol'},
        ]}
      />
    </Scene>
  ),
  theoryRoundTrip: (
    <Scene guide="sol" pose="cheer">
      <Sprite name="theory/roundTrip" at={{x: 352, y: 120}} width={412} />
      <NameTag note="C3" at={{x: 222, y: 160}} size={20} />
      <NameTag note="F3" at={{x: 400, y: 86}} size={20} />
      <NameTag note="G3" suffix="7" at={{x: 446, y: 196}} size={20} />
      <Arrow from={{x: 250, y: 84}} to={{x: 334, y: 46}} rise={12} />
      <Arrow from={{x: 490, y: 72}} to={{x: 512, y: 122}} rise={12} />
      <Arrow from={{x: 372, y: 198}} to={{x: 272, y: 186}} rise={-14} />
      <Sprite
        name="theory/boat"
        at={{x: 322, y: 128}}
        width={62}
        route={[
          {x: 372, y: 116},
          {x: 356, y: 158},
        ]}
      />
    </Scene>
  ),
};
