export interface WeekChange {
  /** 'pending': the week is still running and has not yet reached the previous one. */
  readonly kind: 'firstWeek' | 'same' | 'up' | 'down' | 'pending';
  /** The absolute difference, or the previous week's value when `kind` is 'pending'. */
  readonly amount: number;
}

/** `previousValue` is null in a child's first week. */
export function compareWeeks(
  value: number,
  previousValue: number | null,
  isWeekOver: boolean,
): WeekChange {
  if (previousValue === null) {
    return {kind: 'firstWeek', amount: 0};
  }
  if (value === previousValue) {
    return {kind: 'same', amount: 0};
  }
  if (value > previousValue) {
    return {kind: 'up', amount: value - previousValue};
  }
  return isWeekOver
    ? {kind: 'down', amount: previousValue - value}
    : {kind: 'pending', amount: previousValue};
}
