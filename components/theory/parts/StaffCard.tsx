import type {ReactNode} from 'react';
import {View} from 'react-native';
import {PALETTES, RADII} from '../../../config/theme';
import {getNotePosition} from '../../../domain/engraving/fitScore';
import type {Point} from '../../../domain/engraving/shapes';
import {getItemAt} from '../../../domain/getItemAt';
import {getPitchCharacter} from '../../../domain/music/pitch';
import {getBoxStyle} from '../../music/boxStyle';
import {StaticStaff, useStaticScore} from '../../music/StaticStaff';
import {convertEdges, useScale, type Edges} from './canvas';
import {Card} from './Card';
import {parseExample, type ExampleNotation} from './parseExample';

/** Returns the centre of a notehead, moved by the offsets. Notes are indexed by time, then from low to high. */
export type NoteLocator = (
  noteIndex: number,
  offsetX?: number,
  offsetY?: number,
) => Point;

interface StaffCardProps extends ExampleNotation {
  readonly edges: Edges;
  /** The staff's area, where it must leave part of the card to `children`. */
  readonly staffEdges?: Edges;
  readonly showsMeter?: boolean;
  /** The index of a note whose line or space is tinted across the staff. */
  readonly markedNoteIndex?: number;
  /** Drawn on the card, under the notation. */
  readonly children?: (locateNote: NoteLocator) => ReactNode;
}

const VERTICAL_PADDING = 4;
/** In staff spaces. */
const MARK_HEIGHT = 0.8;
const MARK_OPACITY = 0.4;

/** A card with a few notes on the app's staff. */
export function StaffCard({
  edges,
  staffEdges = edges,
  showsMeter = false,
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
  const staffProps = {
    piece,
    width: boxStyle.width,
    height: boxStyle.height,
    showsTimeSignature: showsMeter,
  };
  const score = useStaticScore(staffProps);

  const locateNote: NoteLocator = (noteIndex, offsetX = 0, offsetY = 0) => {
    const {x, y} = getNotePosition(score, getItemAt(piece.notes, noteIndex));
    return {
      x: (boxStyle.left + x) / scale + offsetX,
      y: (boxStyle.top + y) / scale + offsetY,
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
      {children?.(locateNote)}
      <View style={boxStyle}>
        {markedNoteIndex !== undefined && (
          <View style={getMarkStyle(markedNoteIndex)} />
        )}
        <StaticStaff {...staffProps} />
      </View>
    </>
  );
}
