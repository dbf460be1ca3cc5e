import {Arrow} from '../parts/Arrow';
import {SIDE_CARD, SIDE_KEYS} from '../parts/canvas';
import {Card} from '../parts/Card';
import {Keys} from '../parts/Keys';
import {Numeral} from '../parts/labels';
import {LEFT_HAND, RIGHT_HAND} from '../parts/positions';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_9_PICTURES = {
  theoryDrumsticks: (
    <Scene guide="mi" guidePicture="theory/catDrum">
      <Keys
        edges={[190, 84, 520, 166]}
        range="A2 B3"
        lit="C3 G3"
        left={LEFT_HAND.c}
        showsHeads={false}>
        {key =>
          ['C3', 'G3'].map(note => (
            <Sprite
              key={note}
              name="theory/drumBeat"
              at={key(note, 38)}
              width={76}
            />
          ))
        }
      </Keys>
    </Scene>
  ),
  theoryFifth: (
    <Scene guide="mi">
      <StaffCard edges={SIDE_CARD} left="C3+G3:2" beats={2} />
      <Keys
        edges={[312, 92, 554, 198]}
        range="C3 A3"
        lit="C3 G3"
        showsHeads={false}>
        {key => (
          <>
            <Card edges={[310, 44, 516, 76]} />
            {['C3', 'D3', 'E3', 'F3', 'G3'].map((note, index) => (
              <Numeral
                key={note}
                text={`${index + 1}`}
                at={key(note, 61)}
                beat={{index, count: 5}}
              />
            ))}
            <Arrow from={key('C3', 38)} to={key('G3', 38)} rise={22} />
          </>
        )}
      </Keys>
    </Scene>
  ),
  theoryFiveLanterns: (
    <Scene guide="mi" pose="cheer">
      <Keys
        edges={[180, 76, 530, 162]}
        range="B3 C5"
        lit={RIGHT_HAND.open}
        right={RIGHT_HAND.open}
        showsHeads={false}>
        {key =>
          (
            [
              ['C4', 'Do'],
              ['D4', 'Re'],
              ['F4', 'Fa'],
              ['G4', 'Sol'],
              ['A4', 'La'],
            ] as const
          ).map(([note, color]) => (
            <Sprite
              key={note}
              name={`theory/lantern${color}`}
              at={key(note, 32)}
              width={52}
            />
          ))
        }
      </Keys>
    </Scene>
  ),
  theoryFifthOnD: (
    <Scene guide="mi" guidePicture="theory/catDrum">
      <StaffCard edges={SIDE_CARD} left="D3+A3:2" beats={2} />
      <Keys edges={SIDE_KEYS} range="C3 B3" lit="D3 A3" left="A3 G3 F3 E3 D3">
        {key => <Arrow from={key('C3', 186, -6)} to={key('D3', 186, 6)} />}
      </Keys>
    </Scene>
  ),
};
