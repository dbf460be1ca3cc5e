/** @jest-environment ./test/timeZoneEnvironment.js */
import {parseISO} from 'date-fns/parseISO';
import fc from 'fast-check';
import {IRREGULAR_WEEKS} from '../test/timeZones';
import {addLocalDays, getLocalDate, getWeekStart} from './calendar';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const PROPERTY_OPTIONS = {seed: 1, numRuns: 300};

const instants = fc.date({
  min: new Date('2020-01-01T00:00Z'),
  max: new Date('2040-01-01T00:00Z'),
  noInvalidDate: true,
});
const localDates = instants.map(instant => instant.toISOString().slice(0, 10));

/** The reference arithmetic: a date-only string parses as UTC, where every day has 24 hours. */
function addUtcDays(localDate: string, dayCount: number) {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

describe.each(IRREGULAR_WEEKS)(
  'in $timeZone',
  ({timeZone, weekStart, hourCount}) => {
    beforeEach(() => setTimeZone(timeZone));

    it('dates an instant by the local calendar', () => {
      const isoFormat = new Intl.DateTimeFormat('sv', {timeZone});
      fc.assert(
        fc.property(instants, instant => {
          expect(getLocalDate(instant)).toBe(isoFormat.format(instant));
        }),
        PROPERTY_OPTIONS,
      );
    });

    it('adds calendar days whatever their length', () => {
      fc.assert(
        fc.property(
          localDates,
          fc.integer({min: -400, max: 400}),
          (localDate, dayCount) => {
            expect(addLocalDays(localDate, dayCount)).toBe(
              addUtcDays(localDate, dayCount),
            );
          },
        ),
        PROPERTY_OPTIONS,
      );
    });

    it('starts a week on the latest Monday', () => {
      fc.assert(
        fc.property(localDates, localDate => {
          const daysSinceMonday = (new Date(localDate).getUTCDay() + 6) % 7;
          expect(getWeekStart(localDate)).toBe(
            addUtcDays(localDate, -daysSinceMonday),
          );
        }),
        PROPERTY_OPTIONS,
      );
    });

    it(`ends the week of ${weekStart} after exactly ${hourCount} hours`, () => {
      const endMs = parseISO(weekStart).getTime() + hourCount * HOUR_MS;
      const getWeekStartAt = (epochMs: number) =>
        getWeekStart(getLocalDate(new Date(epochMs)));

      expect(getWeekStartAt(endMs - 1)).toBe(weekStart);
      expect(getWeekStartAt(endMs)).toBe(addUtcDays(weekStart, 7));
    });
  },
);
