import type {Hand, Piece} from '../music/piece';
import {
  createGlyph,
  getGlyphWidth,
  getShapeBox,
  uniteBoxes,
  type GlyphShape,
} from './shapes';

const SIGNATURE_GAP = 0.45;
const KEY_ACCIDENTAL_ADVANCE = 1.1;
/** Positions on the treble staff, in key signature order. The bass staff's are one space lower. */
const SHARP_YS = [0, 1.5, -0.5, 1, 2.5, 0.5, 2];
const FLAT_YS = [2, 0.5, 2.5, 1, 3, 1.5, 3.5];

/** The treble clef's origin is on the G line, and the bass clef's on the F line. */
export function createClef(hand: Hand, x: number): GlyphShape {
  return hand === 'right'
    ? createGlyph('gClef', x, 3)
    : createGlyph('fClef', x, 1);
}

/** Returns a staff's clef, key signature and time signature, from the staff's top left corner. */
export function listSignatureGlyphs(
  {keySignature, beatsPerMeasure}: Piece,
  hand: Hand,
  showsTimeSignature: boolean,
): GlyphShape[] {
  const keyLeft = SIGNATURE_GAP + getGlyphWidth('fClef') + SIGNATURE_GAP;
  const keyGlyphs = (keySignature > 0 ? SHARP_YS : FLAT_YS)
    .slice(0, Math.abs(keySignature))
    .map((y, index) =>
      createGlyph(
        keySignature > 0 ? 'accidentalSharp' : 'accidentalFlat',
        keyLeft + index * KEY_ACCIDENTAL_ADVANCE,
        hand === 'right' ? y : y + 1,
      ),
    );
  const glyphs = [createClef(hand, SIGNATURE_GAP), ...keyGlyphs];
  if (!showsTimeSignature) {
    return glyphs;
  }
  const keyRight = uniteBoxes(keyGlyphs.map(getShapeBox)).right;
  const timeLeft = Math.max(keyLeft, keyRight + SIGNATURE_GAP);
  const upperName = `timeSig${beatsPerMeasure}` as const;
  const upperInset = (getGlyphWidth('timeSig4') - getGlyphWidth(upperName)) / 2;
  return [
    ...glyphs,
    createGlyph(upperName, timeLeft + upperInset, 1),
    createGlyph('timeSig4', timeLeft, 3),
  ];
}
