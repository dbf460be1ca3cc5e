import {StyleSheet} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {COLORS, PALETTES, TEAL} from '../../../config/theme';
import type {DaySummary} from '../../../domain/report/weekSummary';

export const GOAL_LINE_STYLE = {
  stroke: PALETTES.re.dark,
  strokeWidth: 2,
  strokeDasharray: '5 5',
  strokeLinecap: 'round',
} as const;

const GRID_LINE_STYLE = {stroke: COLORS.border, strokeWidth: 3} as const;
const BAR_WIDTH_FRACTION = 0.66;
const BAR_RADIUS = 9;
const MIN_HEIGHT_FRACTION = 0.02;

/** A day without practice keeps a sliver of a bar. */
export function getBarFraction(
  {minutes}: DaySummary,
  axisMaximum: number,
): number {
  return Math.max(minutes / axisMaximum, MIN_HEIGHT_FRACTION);
}

export function formatPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

function getBarPaint({minutes, isGoalReached}: DaySummary) {
  if (isGoalReached) {
    return {fill: TEAL.strong};
  }
  return minutes > 0
    ? {fill: TEAL.light, stroke: TEAL.strong, strokeWidth: 1.5}
    : {fill: COLORS.disabledEdge};
}

interface ChartBarsProps {
  days: readonly DaySummary[];
  goalMinutes: number;
  axisMaximum: number;
}

/** Fills its parent. Coordinates are percentages, so the chart needs no layout pass. */
export function ChartBars({days, goalMinutes, axisMaximum}: ChartBarsProps) {
  const goalY = formatPercent(1 - goalMinutes / axisMaximum);
  const barOffset = (1 - BAR_WIDTH_FRACTION) / 2;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Line x1="0" x2="100%" y1="0" y2="0" {...GRID_LINE_STYLE} />
      <Line x1="0" x2="100%" y1="100%" y2="100%" {...GRID_LINE_STYLE} />
      <Line x1="0" x2="100%" y1={goalY} y2={goalY} {...GOAL_LINE_STYLE} />
      {days.map((day, dayIndex) => (
        // A bar runs past the bottom edge, which clips its lower corners.
        <Rect
          key={day.date}
          x={formatPercent((dayIndex + barOffset) / days.length)}
          y={formatPercent(1 - getBarFraction(day, axisMaximum))}
          width={formatPercent(BAR_WIDTH_FRACTION / days.length)}
          height="110%"
          rx={BAR_RADIUS}
          {...getBarPaint(day)}
        />
      ))}
    </Svg>
  );
}
