import {Fragment} from 'react';
import {getItemAt} from '../../../domain/getItemAt';
import {Arrow} from '../parts/Arrow';
import {Card} from '../parts/Card';
import {FingerNumber} from '../parts/hands';
import {Scene} from '../parts/Scene';
import {Sprite} from '../parts/Sprite';
import {StaffCard} from '../parts/StaffCard';

export const STAGE_21_PICTURES = {
  theoryAlberti: (
    <Scene guide="si">
      <StaffCard
        edges={[160, 112, 546, 230]}
        left="C3:1 G3:1 E3:1 G3:1"
        showsNames={false}>
        {note => {
          const stops = [86, 28, 58, 28].map((y, index) => ({
            x: note(index).x,
            y,
          }));
          return (
            <>
              <Arrow
                from={{x: note(0).x + 14, y: 74}}
                to={{x: note(1).x - 16, y: 40}}
              />
              <Arrow
                from={{x: note(1).x + 18, y: 36}}
                to={{x: note(2).x - 18, y: 52}}
              />
              <Arrow
                from={{x: note(2).x + 18, y: 52}}
                to={{x: note(3).x - 18, y: 36}}
              />
              {([5, 1, 3, 1] as const).map((finger, index) => (
                <FingerNumber
                  key={index}
                  finger={finger}
                  hand="left"
                  at={getItemAt(stops, index)}
                  size={26}
                />
              ))}
              <Sprite
                name="theory/firefly"
                at={{x: note(0).x - 36, y: 80}}
                width={54}
                route={stops.slice(1).map(({x, y}) => ({x, y: y + 32}))}
              />
            </>
          );
        }}
      </StaffCard>
    </Scene>
  ),
  theoryFourPatterns: (
    <Scene guide="si" pose="cheer">
      {(
        [
          ['C3+E3+G3:4', 4, 'theory/frogStack', 30],
          ['C3:1 E3:1 G3:2', 4, 'theory/starMi', 44],
          ['C3:1 E3+G3:1 E3+G3:1', 3, 'theory/moon', 52],
          ['C3:1 G3:1 E3:1 G3:1', 4, 'theory/firefly', 52],
        ] as const
      ).map(([notes, beats, picture, width], index) => {
        const left = 140 + (index % 2) * 213;
        const top = 16 + Math.floor(index / 2) * 114;
        return (
          <StaffCard
            key={notes}
            edges={[left, top, left + 205, top + 98]}
            staffEdges={[left, top + 14, left + 205, top + 98]}
            left={notes}
            beats={beats}
            showsNames={false}>
            {() => (
              <Sprite
                name={picture}
                at={{x: left + 102, y: top + 8}}
                width={width}
              />
            )}
          </StaffCard>
        );
      })}
    </Scene>
  ),
  theoryConcert: (
    <>
      <Sprite name="theory/concert" at={{x: 284, y: 120}} width={568} />
      {(['Sit', 'Breathe', 'Play', 'Bow'] as const).map((step, index) => {
        const x = 137 + 98 * index;
        return (
          <Fragment key={step}>
            <Card edges={[x - 38, 6, x + 38, 82]} />
            <Sprite name={`theory/concert${step}`} at={{x, y: 43}} width={76} />
            {index > 0 && (
              <Arrow from={{x: x - 60, y: 44}} to={{x: x - 40, y: 44}} />
            )}
          </Fragment>
        );
      })}
    </>
  ),
};
