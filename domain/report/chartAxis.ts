const AXIS_STEP_MINUTES = 10;
/** Leaves room for the value above the tallest bar. */
const BAR_HEADROOM = 1.15;
/** Keeps the goal's label clear of the top label. */
const GOAL_HEADROOM = 1.3;

/** Returns the top of the minutes axis: a goal of 10 and a longest day of 17 give 20. */
export function calculateAxisMaximum(
  dayMinutes: readonly number[],
  goalMinutes: number,
): number {
  const requiredMinutes = Math.max(
    goalMinutes * GOAL_HEADROOM,
    ...dayMinutes.map(minutes => minutes * BAR_HEADROOM),
  );
  return Math.ceil(requiredMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
}
