import type {ReactNode} from 'react';
import {View} from 'react-native';
import {PALETTES, RADII} from '../../../config/theme';
import {getNotePosition} from '../../../domain/engraving/fitScore';
import type {Point} from '../../../domain/engraving/shapes';
import {getItemAt} from '../../../domain/getItemAt';
import {getPitchCharacter} from '../../../domain/music/pitch';
import {getBoxStyle} from '../../music/boxStyle';
import {Measure} from '../../music/Measure';
import {ScoreFrame} from '../../music/ScoreFrame';
import {StaffHeader} from '../../music/StaffHeader';
import {StaffLines} from '../../music/StaffLines';
import {useStaticScore} from '../../music/StaticStaff';
import {useNoteNames} from '../../music/useNoteNames';
import {convertEdges, useScale, type Edges} from './canvas';
import {Card} from './Card';
import {parseExample, type ExampleNotation} from './parseExample';

/** Returns the centre of a notehead, moved by the offsets. Notes are indexed by time, then from low to high. */
type NoteLocator = (
  noteIndex: number,
  offsetX?: number,
  offsetY?: number,
) => Point;

/** Returns the point at `x` and `y` staff spaces from the left end of the top line. */
type StaffLocator = (x: number, y: number) => Point;

interface StaffCardProps extends ExampleNotation {
  readonly edges: Edges;
  /** The staff's area, where it must leave part of the card to `children`. */
  readonly staffEdges?: Edges;
  /** Default true. Without the row of names the staff is larger, and the noteheads keep their colours. */
  readonly showsNames?: boolean;
  /** The index of a note whose line or space is tinted across the staff. */
  readonly markedNoteIndex?: number;
  /** Drawn over the staff lines and under the notes. */
  readonly children?: (
    locateNote: NoteLocator,
    locateOnStaff: StaffLocator,
  ) => ReactNode;
}

const VERTICAL_PADDING = 4;
/** In staff spaces. */
const MARK_HEIGHT = 0.8;
const MARK_OPACITY = 0.4;

/** A card with a few notes on the app's staff. */
export function StaffCard({
  edges,
  staffEdges = edges,
  showsNames = true,
  markedNoteIndex,
  children,
  ...notation
}: StaffCardProps) {
  const scale = useScale();
  const box = convertEdges(staffEdges);
  const boxStyle = getBoxStyle(
    {
      ...box,
      top: box.top + VERTICAL_PADDING,
      bottom: box.bottom - VERTICAL_PADDING,
    },
    scale,
  );
  const piece = parseExample(notation);
  const size = {width: boxStyle.width, height: boxStyle.height};
  const score = useStaticScore({
    piece,
    ...size,
    showsNoteNames: showsNames,
    showsTimeSignature: false,
  });
  const noteNames = useNoteNames();

  const locateNote: NoteLocator = (noteIndex, offsetX = 0, offsetY = 0) => {
    const {x, y} = getNotePosition(score, getItemAt(piece.notes, noteIndex));
    return {
      x: (boxStyle.left + x) / scale + offsetX,
      y: (boxStyle.top + y) / scale + offsetY,
    };
  };

  const locateOnStaff: StaffLocator = (x, y) => {
    const {origin, layout, staffSpace} = score;
    const topLineY = getItemAt(layout.staves, 0).top;
    return {
      x: (boxStyle.left + origin.x + x * staffSpace) / scale,
      y: (boxStyle.top + origin.y + (topLineY + y) * staffSpace) / scale,
    };
  };

  const getMarkStyle = (noteIndex: number) => {
    const note = getItemAt(piece.notes, noteIndex);
    const height = MARK_HEIGHT * score.staffSpace;
    return {
      position: 'absolute',
      left: score.origin.x,
      top: getNotePosition(score, note).y - height / 2,
      width: score.lineLength * score.staffSpace,
      height,
      borderRadius: RADII.pill,
      backgroundColor: PALETTES[getPitchCharacter(note)].base,
      opacity: MARK_OPACITY,
    } as const;
  };

  return (
    <>
      <Card edges={edges} />
      <View style={boxStyle}>
        {markedNoteIndex !== undefined && (
          <View style={getMarkStyle(markedNoteIndex)} />
        )}
        <ScoreFrame score={score} {...size}>
          <StaffLines score={score} />
        </ScoreFrame>
      </View>
      {children?.(locateNote, locateOnStaff)}
      <View style={boxStyle}>
        <ScoreFrame score={score} {...size}>
          <StaffHeader score={score} />
          {score.layout.measures.map(measure => (
            <Measure
              key={measure.startBeat}
              score={score}
              measure={measure}
              currentBeat={0}
              noteNames={noteNames}
            />
          ))}
        </ScoreFrame>
      </View>
    </>
  );
}
