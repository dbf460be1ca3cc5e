import {Fragment} from 'react';
import type {Finger} from '../../../domain/music/piece';
import type {PictureName} from '../../art/Picture';
import {Keys} from './Keys';
import {NameTag} from './labels';
import {Sprite} from './Sprite';

interface ChordShape {
  readonly root: string;
  readonly notes: string;
  readonly picture: PictureName;
}

interface ChordShapesProps {
  readonly range: string;
  /** The chords I, IV and V7. */
  readonly chords: readonly [ChordShape, ChordShape, ChordShape];
}

const ROW_HEIGHT = 77;
const TONIC_FINGERS: readonly Finger[] = [5, 3, 1];
const INVERSION_FINGERS: readonly Finger[] = [5, 2, 1];

/** A key's three chords on keyboards above one another, so that the shared keys line up. */
export function ChordShapes({range, chords}: ChordShapesProps) {
  return chords.map(({root, notes, picture}, index) => {
    const top = 14 + index * ROW_HEIGHT;
    return (
      <Fragment key={root}>
        <Sprite name={picture} at={{x: 178, y: top + 29}} width={66} />
        <NameTag
          note={root}
          suffix={index === 2 ? '7' : ''}
          at={{x: 240, y: top + 29}}
          size={18}
        />
        <Keys
          edges={[282, top, 550, top + 58]}
          range={range}
          lit={notes}
          leftFingers={index === 0 ? TONIC_FINGERS : INVERSION_FINGERS}
          showsHeads={false}
        />
      </Fragment>
    );
  });
}
