import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';
import {COLORS} from '../../../config/theme';
import type {CharacterKey} from '../../../domain/characters';
import {engraveVoice, type Voice} from '../../../domain/engraving/engraveVoice';
import {
  formatPath,
  type Point,
  type Shape,
} from '../../../domain/engraving/shapes';
import {MIDDLE_LINE_Y} from '../../../domain/engraving/staffPosition';
import {STEM_THICKNESS} from '../../../domain/engraving/stems';
import {getItemAt} from '../../../domain/getItemAt';
import {listMeasures} from '../../../domain/music/piece';
import type {PictureName} from '../../art/Picture';
import {ScoreCanvas} from '../../music/ScoreCanvas';
import {convertEdges, useScale, type Edges} from './canvas';
import {Card} from './Card';
import {Highlight} from './Highlight';
import {Numeral} from './labels';
import {parseExample, type ExampleNotation} from './parseExample';
import {Sprite} from './Sprite';

/** Returns the point on the duration bars at a time in beats, moved by `offsetY`. */
type BeatLocator = (beat: number, offsetY?: number) => Point;

interface RhythmCardProps extends Pick<
  ExampleNotation,
  'beats' | 'pickupBeats'
> {
  readonly edges: Edges;
  /** Durations in beats, with `r` before a rest and `|` between measures: '1 r1 2'. */
  readonly rhythm: string;
  /** Characters at equal intervals under the bars: '123', or '1•2•' with half beats. */
  readonly counts: string;
  /** Pictures on the bars: the beat at each centre, the picture and its width. */
  readonly sprites: readonly (readonly [
    beat: number,
    name: PictureName,
    width: number,
  ])[];
  readonly barColor?: CharacterKey;
  /** The size of the notes. */
  readonly staffSpace?: number;
  readonly children?: (locateBeat: BeatLocator) => ReactNode;
}

const DEFAULT_STAFF_SPACE = 19;
const SIDE_PADDING = 14;
const BAR_HALF_HEIGHT = 29;
const BAR_GAP = 4;
/** Heights above the card's bottom edge. */
const COUNT_OFFSET = 21;
const BAR_OFFSET = 70;
/** In staff spaces, from the staff's top line to the top of the bars. */
const NOTATION_HEIGHT = 4.6;
/** Has an upward stem, no ledger line and its dot at its own height. */
const RHYTHM_PITCH = 'F4';

/** Returns a voice's notes and rests in staff spaces, with each at `getX` of its start. */
function formatVoice(
  {chords, rests}: Voice,
  getX: (startBeat: number) => number,
): string {
  const beamEnds: Point[] = [];
  const paths = chords.map(({startBeat, shapes, noteheads, beamAnchor}) => {
    const x = getX(startBeat);
    if (beamAnchor) {
      beamEnds.push({
        x: x + beamAnchor.x + (beamEnds.length % 2) * STEM_THICKNESS,
        y: beamAnchor.y,
      });
    }
    return formatPath([...shapes, ...noteheads], {x, y: 0});
  });
  for (let index = 1; index < beamEnds.length; index += 2) {
    paths.push(
      formatPath([
        {
          kind: 'beam',
          start: getItemAt(beamEnds, index - 1),
          end: getItemAt(beamEnds, index),
        },
      ]),
    );
  }
  // A half rest is told from a whole rest by the line that it sits on.
  const restLine: Shape = {
    kind: 'ledgerLine',
    left: -1.1,
    top: MIDDLE_LINE_Y,
    right: 1.1,
    bottom: MIDDLE_LINE_Y + 0.15,
  };
  for (const {startBeat, glyph} of rests) {
    const shapes = glyph.name === 'restHalf' ? [glyph, restLine] : [glyph];
    paths.push(formatPath(shapes, {x: getX(startBeat), y: 0.4}));
  }
  return paths.join('');
}

/** Note values without pitch, above bars whose lengths are proportional to their durations. */
export function RhythmCard({
  edges,
  rhythm,
  counts,
  sprites,
  barColor,
  staffSpace = DEFAULT_STAFF_SPACE,
  children,
  ...meter
}: RhythmCardProps) {
  const scale = useScale();
  const box = convertEdges(edges);
  const right = rhythm.replace(
    /(r?)([\d.]+)/g,
    (_, rest, beats) => `${rest || RHYTHM_PITCH}:${beats}`,
  );
  const piece = parseExample({...meter, right});
  const measures = listMeasures(piece);
  const beatCount = getItemAt(measures, measures.length - 1).endBeat;
  const beatWidth = (box.right - box.left - 2 * SIDE_PADDING) / beatCount;
  const countIntervalBeats = beatCount / counts.length;
  const locateBeat: BeatLocator = (beat, offsetY = 0) => ({
    x: box.left + SIDE_PADDING + beat * beatWidth,
    y: box.bottom - BAR_OFFSET + offsetY,
  });

  const getX = (startBeat: number) =>
    locateBeat(startBeat + countIntervalBeats / 2).x / staffSpace;
  const measurePaths = measures.map(measure => {
    const notes = piece.notes.filter(
      ({startBeat}) =>
        startBeat >= measure.startBeat && startBeat < measure.endBeat,
    );
    const x = locateBeat(measure.startBeat).x / staffSpace;
    const barLines: Shape[] =
      measure.startBeat > 0
        ? [
            {
              kind: 'barLine',
              left: x - 0.07,
              top: 0,
              right: x + 0.07,
              bottom: 9,
            },
          ]
        : [];
    return (
      formatVoice(engraveVoice(notes, measure, piece), getX) +
      formatPath(barLines)
    );
  });
  const topLineY =
    locateBeat(0, -BAR_HALF_HEIGHT).y - NOTATION_HEIGHT * staffSpace;

  return (
    <>
      <Card edges={edges} />
      {piece.notes.map(({startBeat, durationBeats}) => (
        <Highlight
          key={startBeat}
          color={barColor}
          from={locateBeat(startBeat + BAR_GAP / beatWidth, -BAR_HALF_HEIGHT)}
          to={locateBeat(
            startBeat + durationBeats - BAR_GAP / beatWidth,
            BAR_HALF_HEIGHT,
          )}
        />
      ))}
      {children?.(locateBeat)}
      {sprites.map(([beat, name, width]) => (
        <Sprite key={beat} name={name} at={locateBeat(beat)} width={width} />
      ))}
      <ScoreCanvas box={box} staffSpace={scale}>
        <Path
          d={measurePaths.join('')}
          transform={`matrix(${staffSpace} 0 0 ${staffSpace} 0 ${topLineY})`}
          fill={COLORS.textPrimary}
        />
      </ScoreCanvas>
      {[...counts].map((text, index) => (
        <Numeral
          key={index}
          text={text}
          at={locateBeat(
            (index + 0.5) * countIntervalBeats,
            BAR_OFFSET - COUNT_OFFSET,
          )}
          beat={{index: index * countIntervalBeats, count: beatCount}}
        />
      ))}
    </>
  );
}
