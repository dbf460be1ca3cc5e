/** Square coverage bitmaps, one byte a pixel. */
type Mask = Uint8Array;

const OPAQUE = 255;
const HALF_OPAQUE = 128;

function isCovered(mask: Mask, index: number): boolean {
  return (mask[index] ?? 0) >= HALF_OPAQUE;
}

function listNeighbors(index: number, size: number): number[] {
  const x = index % size;
  return [
    x > 0 ? index - 1 : -1,
    x < size - 1 ? index + 1 : -1,
    index - size,
    index + size,
  ].filter(neighbor => neighbor >= 0 && neighbor < size * size);
}

function fillDisc(mask: Mask, size: number, center: number, radius: number) {
  const centerX = center % size;
  const centerY = Math.floor(center / size);
  const wholeRadius = Math.ceil(radius);
  const lastX = Math.min(size - 1, centerX + wholeRadius);
  const lastY = Math.min(size - 1, centerY + wholeRadius);
  for (let y = Math.max(0, centerY - wholeRadius); y <= lastY; y++) {
    for (let x = Math.max(0, centerX - wholeRadius); x <= lastX; x++) {
      const distance = Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2);
      const coverage = Math.min(1, radius + 1 - distance) * OPAQUE;
      const index = y * size + x;
      mask[index] = Math.max(mask[index] ?? 0, coverage);
    }
  }
}

function dilateMask(mask: Mask, size: number, radius: number): Mask {
  const result = mask.map(value => (value >= HALF_OPAQUE ? OPAQUE : 0));
  for (let index = 0; index < mask.length; index++) {
    const isBoundary =
      isCovered(mask, index) &&
      listNeighbors(index, size).some(other => !isCovered(mask, other));
    if (isBoundary) {
      fillDisc(result, size, index, radius);
    }
  }
  return result;
}

/** Returns the uncovered area that connects to the top left corner. */
function findExterior(mask: Mask, size: number): Mask {
  const exterior = new Uint8Array(mask.length);
  const stack = [0];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (!isCovered(exterior, index) && !isCovered(mask, index)) {
      exterior[index] = OPAQUE;
      stack.push(...listNeighbors(index, size));
    }
  }
  return exterior;
}

/**
 * Returns `mask` grown by `borderPx`, without holes, and with its notches
 * rounded to `filletPx`. The mask needs an empty margin of their sum.
 */
export function createDieCutMask(
  mask: Mask,
  size: number,
  borderPx: number,
  filletPx: number,
): Mask {
  const grown = dilateMask(mask, size, borderPx + filletPx);
  const exterior = dilateMask(findExterior(grown, size), size, filletPx);
  return exterior.map(value => OPAQUE - value);
}
