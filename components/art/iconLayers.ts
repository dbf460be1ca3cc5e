/** One path of an icon. Coordinates are centred on (0, 0) in a 28-unit box. */
export interface IconLayer {
  readonly path: string;
  readonly isFilled: boolean;
  readonly strokeWidth: number;
  /** Painted in the icon's `contrastColor`. */
  readonly isCutOut?: boolean;
  readonly opacity?: number;
}

/** Returns a filled layer. A `strokeWidth` above 0 rounds its corners. */
export function fillPath(path: string, strokeWidth = 0): IconLayer {
  return {path, isFilled: true, strokeWidth};
}

export function strokePath(path: string, strokeWidth: number): IconLayer {
  return {path, isFilled: false, strokeWidth};
}

export function cutOutLayer(layer: IconLayer, opacity = 1): IconLayer {
  return {...layer, isCutOut: true, opacity};
}

/** Returns a circle as path data, so that several shapes can share one native node. */
export function traceCircle(x: number, y: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${x} ${y - radius}${arc} ${x} ${y + radius}${arc} ${x} ${y - radius}Z`;
}
