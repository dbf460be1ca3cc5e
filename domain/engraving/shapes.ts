import {GLYPHS} from './glyphs.generated';

export type GlyphName = keyof typeof GLYPHS;

/** All engraving coordinates are in staff spaces, with y pointing down. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** A Bravura glyph with its SMuFL origin at the point. */
export interface GlyphShape extends Point {
  readonly kind: 'glyph';
  readonly name: GlyphName;
}

export interface LineShape extends Box {
  readonly kind: 'stem' | 'ledgerLine' | 'staffLine' | 'barLine';
}

/** A parallelogram, given by the ends of its centre line. */
export interface BeamShape {
  readonly kind: 'beam';
  readonly start: Point;
  readonly end: Point;
}

export type Shape = GlyphShape | LineShape | BeamShape;

const BEAM_THICKNESS = 0.5;

export function createGlyph(name: GlyphName, x: number, y: number): GlyphShape {
  return {kind: 'glyph', name, x, y};
}

export function getGlyphWidth(name: GlyphName): number {
  return GLYPHS[name].box.right;
}

export function translateBox(box: Box, x: number, y: number): Box {
  return {
    left: box.left + x,
    top: box.top + y,
    right: box.right + x,
    bottom: box.bottom + y,
  };
}

export function getShapeBox(shape: Shape): Box {
  if (shape.kind === 'glyph') {
    return translateBox(GLYPHS[shape.name].box, shape.x, shape.y);
  }
  if (shape.kind !== 'beam') {
    return shape;
  }
  const {start, end} = shape;
  return {
    left: start.x,
    top: Math.min(start.y, end.y) - BEAM_THICKNESS / 2,
    right: end.x,
    bottom: Math.max(start.y, end.y) + BEAM_THICKNESS / 2,
  };
}

/** Returns the smallest box that contains all `boxes`. */
export function uniteBoxes(boxes: readonly Box[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const box of boxes) {
    left = Math.min(left, box.left);
    top = Math.min(top, box.top);
    right = Math.max(right, box.right);
    bottom = Math.max(bottom, box.bottom);
  }
  return {left, top, right, bottom};
}

/** Returns false for boxes that only touch. */
export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 1000) / 1000} ${Math.round(y * 1000) / 1000}`;
}

// Lines and beams run counterclockwise like Bravura's outlines, so overlaps in one path stay filled.
function formatShape(shape: Shape, {x, y}: Point): string {
  if (shape.kind === 'glyph') {
    return `M${formatPoint(shape.x + x, shape.y + y)}${GLYPHS[shape.name].path}`;
  }
  if (shape.kind === 'beam') {
    const {start, end} = shape;
    const corner = formatPoint(start.x + x, start.y + y - BEAM_THICKNESS / 2);
    const slope = formatPoint(end.x - start.x, end.y - start.y);
    return `M${corner}v${BEAM_THICKNESS}l${slope}v${-BEAM_THICKNESS}z`;
  }
  const {left, top, right, bottom} = translateBox(shape, x, y);
  return `M${formatPoint(left, top)}L${formatPoint(left, bottom)} ${formatPoint(right, bottom)} ${formatPoint(right, top)}z`;
}

/** Returns one SVG path for all `shapes`, translated by `origin`. */
export function formatPath(
  shapes: readonly Shape[],
  origin: Point = {x: 0, y: 0},
): string {
  return shapes.map(shape => formatShape(shape, origin)).join('');
}
