import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS} from '../parts/canvas';
import {Keys} from '../parts/Keys';
import {NameTag} from '../parts/labels';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_13_PICTURES = {
  theoryChordV7: (
    <Scene guide="sol">
      <StaffCard
        edges={SIDE_CARD}
        left="B2+F3+G3:2"
        beats={2}
        showsNames={false}
      />
      <NameTag note="G3" suffix="7" at={{x: 217, y: 38}} size={22} />
      <Keys
        edges={SIDE_KEYS}
        range="A2 A3"
        lit="B2 F3 G3"
        left="G3 F3 E3 D3 B2">
        {key => <Arrow from={key('C3', 196, -10)} to={key('B2', 196, -20)} />}
      </Keys>
    </Scene>
  ),
  theorySailHome: (
    <Scene guide="sol" pose="wave">
      <StaffCard
        edges={[150, 114, 554, 228]}
        left="C3+E3+G3:2 | B2+F3+G3:2 | C3+E3+G3:2"
        beats={2}
        showsNames={false}>
        {note => (
          <>
            <Sprite name="theory/house" at={{x: note(0).x, y: 62}} width={76} />
            <Sprite name="theory/boat" at={{x: note(3).x, y: 52}} width={84} />
            <Sprite name="theory/house" at={{x: note(6).x, y: 62}} width={76} />
            <Arrow
              from={{x: note(0).x + 16, y: 24}}
              to={{x: note(3).x - 30, y: 22}}
              rise={10}
            />
            <Arrow
              from={{x: note(3).x + 26, y: 22}}
              to={{x: note(6).x - 20, y: 24}}
              rise={10}
            />
            <NameTag note="C3" at={{x: note(0).x, y: 108}} size={18} />
            <NameTag
              note="G3"
              suffix="7"
              at={{x: note(3).x, y: 108}}
              size={18}
            />
            <NameTag note="C3" at={{x: note(6).x, y: 108}} size={18} />
          </>
        )}
      </StaffCard>
    </Scene>
  ),
  theoryMatchChords: (
    <Scene guide="sol" pose="encourage">
      <StaffCard
        edges={[140, 10, 360, 226]}
        staffEdges={[140, 36, 360, 226]}
        right="C4:1 E4:1 G4:1"
        left="C3+E3+G3:3"
        beats={3}
        showsNames={false}>
        {note => (
          <>
            <Sprite name="theory/house" at={note(1, 62)} width={56} />
            {(['do', 'mi', 'sol'] as const).map((name, index) => (
              <Sprite
                key={name}
                name={`characters/${name}-head`}
                at={{x: note(index + 3).x, y: 32}}
                width={38}
              />
            ))}
          </>
        )}
      </StaffCard>
      <StaffCard
        edges={[370, 10, 558, 226]}
        staffEdges={[370, 36, 558, 226]}
        right="D4:1 F4:1"
        left="B2+F3+G3:2"
        beats={2}
        showsNames={false}>
        {note => (
          <>
            <Sprite name="theory/boat" at={note(1, 48, 6)} width={48} />
            {(['re', 'fa'] as const).map((name, index) => (
              <Sprite
                key={name}
                name={`characters/${name}-head`}
                at={{x: note(index + 3).x, y: 32}}
                width={38}
              />
            ))}
          </>
        )}
      </StaffCard>
    </Scene>
  ),
};
