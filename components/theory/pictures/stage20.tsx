import {Arrow} from '../parts/Arrow';
import {WIDE_CARD} from '../parts/canvas';
import {Card} from '../parts/Card';
import {OpenHand} from '../parts/hands';
import {Highlight} from '../parts/Highlight';
import {Keys} from '../parts/Keys';
import {Numeral} from '../parts/labels';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_20_PICTURES = {
  theoryOomPahPah: (
    <Scene guide="si" pose="sing">
      <StaffCard
        edges={[170, 96, 534, 228]}
        left="C3:1 E3+G3:1 E3+G3:1"
        beats={3}
        showsNames={false}>
        {note => (
          <>
            <Sprite name="theory/moon" at={{x: note(0).x, y: 50}} width={96} />
            {[1, 3].map(index => (
              <Sprite
                key={index}
                name="props/star"
                at={{x: note(index).x, y: 56}}
                width={46}
              />
            ))}
          </>
        )}
      </StaffCard>
    </Scene>
  ),
  theoryWaltzFingers: (
    <Scene guide="si" pose="encourage">
      <Card edges={WIDE_CARD} />
      <Highlight from={{x: 158, y: 22}} to={{x: 286, y: 214}} color="si" />
      <Sprite name="theory/moon" at={{x: 222, y: 60}} width={72} />
      <OpenHand hand="left" at={{x: 222, y: 152}} size={112} lit={{5: 'do'}} />
      {[354, 484].map(x => (
        <Sprite key={x} name="props/starSmall" at={{x, y: 62}} width={40} />
      ))}
      {[354, 484].map(x => (
        <OpenHand
          key={x}
          hand="left"
          at={{x, y: 152}}
          size={112}
          lit={{1: 'sol', 3: 'mi'}}
        />
      ))}
    </Scene>
  ),
  theoryWaltzDance: (
    <Scene guide="si" pose="none">
      <Arrow from={{x: 190, y: 70}} to={{x: 280, y: 90}} rise={22} />
      <Arrow from={{x: 360, y: 90}} to={{x: 430, y: 90}} rise={14} />
      <Sprite name="theory/owlDance" at={{x: 130, y: 100}} width={190} />
      <Sprite name="characters/si-cheer" at={{x: 318, y: 128}} width={112} />
      <Sprite name="theory/owlDance" at={{x: 468, y: 128}} width={112} />
      <Card edges={[70, 186, 520, 228]} />
      {[130, 318, 468].map((x, index) => (
        <Numeral
          key={x}
          text={`${index + 1}`}
          at={{x, y: 208}}
          size={index === 0 ? 34 : 22}
          beat={{index, count: 3}}
        />
      ))}
    </Scene>
  ),
  theoryWaltzInNewKeys: (
    <Scene guide="si" guidePicture="theory/owlDance">
      <StaffCard
        edges={[146, 10, 346, 134]}
        left="G3:1 B3+D4:1 B3+D4:1"
        beats={3}
        keySignature={1}
        showsNames={false}
      />
      <Keys
        edges={[152, 166, 340, 230]}
        range="G3 D4"
        lit="G3 B3 D4"
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/moon" at={key('G3', 146)} width={50} />
            {['B3', 'D4'].map(note => (
              <Sprite
                key={note}
                name="props/star"
                at={key(note, 150)}
                width={28}
              />
            ))}
          </>
        )}
      </Keys>
      <StaffCard
        edges={[358, 10, 558, 134]}
        left="A3:1 C4+E4:1 C4+E4:1"
        beats={3}
        showsNames={false}
      />
      <Keys
        edges={[364, 166, 552, 230]}
        range="A3 E4"
        lit="A3 C4 E4"
        showsHeads={false}>
        {key => (
          <>
            <Sprite name="theory/moon" at={key('A3', 146)} width={50} />
            {['C4', 'E4'].map(note => (
              <Sprite
                key={note}
                name="props/star"
                at={key(note, 150)}
                width={28}
              />
            ))}
          </>
        )}
      </Keys>
    </Scene>
  ),
};
