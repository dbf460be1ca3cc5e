import {Fragment, memo} from 'react';
import {PALETTES, RADII} from '../../config/theme';
import type {Chord} from '../../domain/engraving/engraveChord';
import {LABEL_FONT_SIZE, layOutLabels} from '../../domain/engraving/labels';
import {translateBox} from '../../domain/engraving/shapes';
import type {LabelRow} from '../../domain/engraving/staves';
import {getPitchCharacter} from '../../domain/music/pitch';
import type {StepMark} from '../../domain/play/timingVerdict';
import {Picture} from '../art/Picture';
import {getBoxStyle} from './boxStyle';
import {NoteName} from './NoteName';
import {StepMarkIcon} from './StepMarkIcon';
import type {NoteNames} from './useNoteNames';

interface ChordLabelProps {
  readonly chord: Chord;
  readonly x: number;
  readonly labelRow: LabelRow;
  readonly staffSpace: number;
  /** Absent in reading mode. */
  readonly noteNames?: NoteNames;
  /** Replaces the names once the chord is played. */
  readonly mark?: StepMark;
}

/** In staff spaces. */
const MARK_SIZE = 2;
const LEFT_HAND_CORNER_RADIUS = 0.3;

/** What stands under a chord: each note's character and name, or the mark that it earned. */
export const ChordLabel = memo(function ChordLabelView({
  chord,
  x,
  labelRow,
  staffSpace,
  noteNames,
  mark,
}: ChordLabelProps) {
  if (mark) {
    const size = Math.round(MARK_SIZE * staffSpace);
    const left = x * staffSpace - size / 2;
    const top = (labelRow.top + labelRow.height / 2) * staffSpace - size / 2;
    const style = getBoxStyle(
      {left, top, right: left + size, bottom: top + size},
      1,
    );
    return <StepMarkIcon mark={mark} size={size} style={style} />;
  }
  if (!noteNames) {
    return null;
  }
  const notes = chord.noteheads.map(head => head.note);
  return layOutLabels(notes, labelRow).map(({note, headBox, nameBox}) => {
    const characterKey = getPitchCharacter(note);
    const nameStyle = {
      ...getBoxStyle(translateBox(nameBox, x, labelRow.top), staffSpace),
      backgroundColor: PALETTES[characterKey].base,
      borderRadius:
        note.hand === 'right'
          ? RADII.pill
          : LEFT_HAND_CORNER_RADIUS * staffSpace,
    };
    return (
      <Fragment key={note.midi}>
        <NoteName
          pitch={note}
          noteNames={noteNames}
          fontSize={LABEL_FONT_SIZE * staffSpace}
          style={nameStyle}
        />
        <Picture
          name={`characters/${characterKey}-head`}
          style={getBoxStyle(
            translateBox(headBox, x, labelRow.top),
            staffSpace,
          )}
        />
      </Fragment>
    );
  });
});
