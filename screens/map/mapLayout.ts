import type {Layout} from '../../components/layout/layout';
import {getItemAt} from '../../domain/getItemAt';

export interface MapPoint {
  readonly x: number;
  readonly y: number;
}

export interface MapLayout {
  /** Where the path meets each land, in window points. */
  readonly anchors: readonly MapPoint[];
  readonly islandWidth: number;
  /** One SVG curve from each land to the next. */
  readonly pathSegments: readonly string[];
}

const TOP_BAR_HEIGHT = 72;

/** Anchors are fractions of the area under the top bar; the island's width is limited by both of its sides. */
const ARRANGEMENTS = {
  landscape: {
    anchors: [
      [0.1, 0.81],
      [0.355, 0.81],
      [0.615, 0.81],
      [0.865, 0.81],
      [0.745, 0.34],
      [0.485, 0.34],
      [0.225, 0.34],
    ],
    widthRatio: 0.215,
    heightRatio: 0.51,
  },
  portrait: {
    anchors: [
      [0.24, 0.905],
      [0.7, 0.905],
      [0.7, 0.665],
      [0.3, 0.665],
      [0.3, 0.425],
      [0.7, 0.425],
      [0.48, 0.185],
    ],
    widthRatio: 0.34,
    heightRatio: 0.25,
  },
} as const;

/** Lands in one row are joined by a slight sag, and rows by a turn that bulges toward the nearer side. */
function createSegment(
  from: MapPoint,
  to: MapPoint,
  centerX: number,
  islandWidth: number,
): string {
  if (from.y === to.y) {
    return `M${from.x} ${from.y}Q${(from.x + to.x) / 2} ${from.y + islandWidth * 0.1} ${to.x} ${to.y}`;
  }
  const turnX = from.x + Math.sign(from.x - centerX) * islandWidth * 0.9;
  return `M${from.x} ${from.y}C${turnX} ${from.y} ${turnX} ${to.y} ${to.x} ${to.y}`;
}

export function calculateMapLayout({
  width,
  insets,
  contentWidth,
  contentHeight,
  scale,
  isPortrait,
}: Layout): MapLayout {
  const arrangement = ARRANGEMENTS[isPortrait ? 'portrait' : 'landscape'];
  const top = insets.top + TOP_BAR_HEIGHT * scale;
  const areaHeight = contentHeight - TOP_BAR_HEIGHT * scale;
  const islandWidth = Math.min(
    contentWidth * arrangement.widthRatio,
    areaHeight * arrangement.heightRatio,
  );
  const anchors = arrangement.anchors.map(([x, y]) => ({
    x: insets.left + x * contentWidth,
    y: top + y * areaHeight,
  }));
  const pathSegments = anchors
    .slice(1)
    .map((anchor, index) =>
      createSegment(getItemAt(anchors, index), anchor, width / 2, islandWidth),
    );
  return {anchors, islandWidth, pathSegments};
}
