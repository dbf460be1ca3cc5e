export const ROUND_DURATION_MS = 60_000;
