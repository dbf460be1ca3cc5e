import {Fragment} from 'react';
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
          const locateStop = (index: number, y: number, offsetX = 0) => ({
            x: note(index).x + offsetX,
            y,
          });
          return (
            <>
              <Arrow from={locateStop(0, 78, 14)} to={locateStop(1, 40, -16)} />
              <Arrow from={locateStop(1, 34, 18)} to={locateStop(2, 50, -18)} />
              <Arrow from={locateStop(2, 50, 18)} to={locateStop(3, 34, -18)} />
              <FingerNumber
                finger={5}
                hand="left"
                at={locateStop(0, 90)}
                size={28}
                color="do"
              />
              <FingerNumber
                finger={1}
                hand="left"
                at={locateStop(1, 26)}
                size={28}
                color="sol"
              />
              <FingerNumber
                finger={3}
                hand="left"
                at={locateStop(2, 58)}
                size={28}
                color="mi"
              />
              <FingerNumber
                finger={1}
                hand="left"
                at={locateStop(3, 26)}
                size={28}
                color="sol"
              />
              <Sprite
                name="theory/firefly"
                at={locateStop(0, 84, -40)}
                width={54}
                route={[
                  locateStop(1, 60),
                  locateStop(2, 92),
                  locateStop(3, 60),
                ]}
              />
            </>
          );
        }}
      </StaffCard>
    </Scene>
  ),
  theoryFourPatterns: (
    <Scene guide="si" pose="cheer">
      <StaffCard
        edges={[140, 16, 345, 114]}
        left="C3+E3+G3:4"
        showsNames={false}
      />
      <Sprite name="theory/frogStack" at={{x: 278, y: 60}} width={50} />
      <StaffCard
        edges={[353, 16, 558, 114]}
        left="C3:1 E3:1 G3:2"
        showsNames={false}
      />
      <Sprite name="theory/starMi" at={{x: 530, y: 24}} width={42} />
      <StaffCard
        edges={[140, 130, 345, 228]}
        left="C3:1 E3+G3:1 E3+G3:1"
        beats={3}
        showsNames={false}
      />
      <Sprite name="theory/moon" at={{x: 332, y: 132}} width={44} />
      <StaffCard
        edges={[353, 130, 558, 228]}
        left="C3:1 G3:1 E3:1 G3:1"
        showsNames={false}
      />
      <Sprite name="theory/firefly" at={{x: 540, y: 126}} width={48} />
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
