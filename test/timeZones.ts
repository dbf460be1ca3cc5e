declare global {
  /** Exists in test files whose `@jest-environment` is test/timeZoneEnvironment.js. */
  function setTimeZone(timeZone: string): void;
}

/** `weekStart` begins a week that lasts `hourCount` hours in `timeZone`. */
export const IRREGULAR_WEEKS = [
  {timeZone: 'America/New_York', weekStart: '2027-03-08', hourCount: 167},
  {timeZone: 'Europe/London', weekStart: '2026-10-19', hourCount: 169},
  // The clocks change at midnight, so Sunday has no 00:00.
  {timeZone: 'America/Santiago', weekStart: '2026-08-31', hourCount: 167},
  {timeZone: 'Australia/Lord_Howe', weekStart: '2027-03-29', hourCount: 168.5},
  // These two cross a year, on either side of UTC.
  {timeZone: 'Asia/Ho_Chi_Minh', weekStart: '2026-12-28', hourCount: 168},
  {timeZone: 'Pacific/Honolulu', weekStart: '2026-12-28', hourCount: 168},
];
