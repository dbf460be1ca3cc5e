import {Fragment} from 'react';
import {getItemAt} from '../../../domain/getItemAt';
import {parsePitch} from '../../../domain/music/notation';
import type {Finger} from '../../../domain/music/piece';
import {getPitchCharacter} from '../../../domain/music/pitch';
import {Arrow} from './Arrow';
import {FingerNumber} from './hands';
import {Keys} from './Keys';
import {Sprite} from './Sprite';

const SCALE_FINGERS: readonly Finger[] = [1, 2, 3, 1, 2, 3, 4, 5];
/** Match art/theory/terraces.svg, with one terrace above each white key. */
const FIRST_TERRACE = {x: 168, y: 110};
const TERRACE_WIDTH = 52;
const TERRACE_RISE = 10;

/** An ascending octave of `notes`, on eight terraces above its keys, with the right hand's fingering. */
export function ScalePath({notes}: {readonly notes: string}) {
  const noteList = notes.split(' ');
  const range = `${getItemAt(noteList, 0)} ${getItemAt(noteList, noteList.length - 1)}`;
  const locateTerrace = (index: number, offsetY: number) => ({
    x: FIRST_TERRACE.x + index * TERRACE_WIDTH,
    y: FIRST_TERRACE.y - index * TERRACE_RISE + offsetY,
  });
  return (
    <>
      <Sprite name="theory/terraces" at={{x: 350, y: 96}} width={416} />
      {noteList.map((note, index) => (
        <Fragment key={note}>
          <Sprite
            name={`characters/${getPitchCharacter(parsePitch(note))}-head`}
            at={locateTerrace(index, -17)}
            width={44}
          />
          <FingerNumber
            finger={getItemAt(SCALE_FINGERS, index)}
            hand="right"
            at={locateTerrace(index, 18)}
            size={26}
          />
        </Fragment>
      ))}
      <Arrow
        from={locateTerrace(2.2, 28)}
        to={locateTerrace(2.82, 35)}
        rise={-7}
      />
      <Keys
        edges={[142, 156, 558, 230]}
        range={range}
        lit={notes}
        showsHeads={false}
      />
    </>
  );
}
