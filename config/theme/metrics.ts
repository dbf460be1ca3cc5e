export const RADII = {
  key: 10,
  tile: 16,
  card: 20,
  header: 30,
  pill: 999,
} as const;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const TOUCH_TARGETS = {child: 56, parent: 44} as const;

/** Returns the `boxShadow` of a raised element: its own colour (#RRGGBB) at 20%. */
export function getShadow(color: string): string {
  return `0px 4px 8px ${color}33`;
}
