import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {COLORS, PALETTES, RADII} from '../../../config/theme';
import type {GlyphName, Point} from '../../../domain/engraving/shapes';
import {parsePitch} from '../../../domain/music/notation';
import {getPitchCharacter} from '../../../domain/music/pitch';
import {AppText} from '../../AppText';
import {getBoxStyle} from '../../music/boxStyle';
import {MusicGlyph} from '../../music/MusicGlyph';
import {NoteName} from '../../music/NoteName';
import {useNoteNames} from '../../music/useNoteNames';
import {createBeatAnimation} from './animations';
import {getCenteredBox, getOutlineStyle, useScale} from './canvas';

interface LabelProps {
  /** The centre. */
  readonly at: Point;
  readonly size?: number;
}

const TAG_OUTLINE_WIDTH = 1.5;
/** In font sizes. */
const TAG_HEIGHT = 1.4;
const TAG_CHARACTER_WIDTH = 0.5;
const TAG_PADDING = 0.7;

/** The name of `note`, or with `suffix` of the chord on it, on a pill in its colour. */
export function NameTag({
  note,
  suffix = '',
  at,
  size = 14,
}: LabelProps & {readonly note: string; readonly suffix?: string}) {
  const scale = useScale();
  const noteNames = useNoteNames();
  const pitch = parsePitch(note);
  const characterKey = getPitchCharacter(pitch);
  const name = noteNames[characterKey] + suffix;
  const characterCount = name.length + Math.abs(pitch.alteration);
  const width = Math.max(
    TAG_HEIGHT,
    characterCount * TAG_CHARACTER_WIDTH + TAG_PADDING,
  );
  const box = getCenteredBox(at, width * size, TAG_HEIGHT * size);
  return (
    <NoteName
      pitch={pitch}
      noteNames={{...noteNames, [characterKey]: name}}
      fontSize={size * scale}
      style={{
        ...getBoxStyle(box, scale),
        borderRadius: RADII.pill,
        backgroundColor: PALETTES[characterKey].base,
        ...getOutlineStyle(TAG_OUTLINE_WIDTH * scale, COLORS.white),
      }}
    />
  );
}

interface NumeralProps extends LabelProps {
  readonly text: string;
  /** Makes the numeral pulse on this beat of a loop. */
  readonly beat?: {readonly index: number; readonly count: number};
}

/** A count or an arithmetic sign. It has no badge, so that it is not taken for a finger number. */
export function Numeral({text, at, size = 22, beat}: NumeralProps) {
  const scale = useScale();
  const isMotionReduced = useReducedMotion();
  const animation =
    beat && !isMotionReduced && createBeatAnimation(beat.index, beat.count);
  return (
    <Animated.View
      style={[
        styles.centered,
        getBoxStyle(getCenteredBox(at, 2 * size), scale),
        animation,
      ]}>
      <AppText variant="number" size={size * scale}>
        {text}
      </AppText>
    </Animated.View>
  );
}

export function Glyph({
  name,
  at,
  size = 60,
}: LabelProps & {readonly name: GlyphName}) {
  const scale = useScale();
  return (
    <View
      style={[styles.centered, getBoxStyle(getCenteredBox(at, size), scale)]}>
      <MusicGlyph name={name} size={size * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
});
