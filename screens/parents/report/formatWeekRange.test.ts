import {createI18n} from '../../../config/i18n/createI18n';
import {formatWeekRange} from './formatWeekRange';

it.each([
  ['en', '2027-01-04', 'Jan 4 – 10'],
  ['en', '2026-12-28', 'Dec 28 – Jan 3'],
  ['en', '2026-12-21', 'Dec 21 – 27, 2026'],
  ['vi', '2027-01-04', 'Ngày 4 – 10 tháng 1'],
  ['vi', '2026-12-28', 'Ngày 28/12 – 3/1'],
  ['vi', '2026-12-21', 'Ngày 21 – 27 tháng 12, 2026'],
] as const)(
  'formats in %s the week of %s as "%s"',
  (language, weekStart, expectedText) => {
    expect(
      formatWeekRange(weekStart, '2027-01-11', createI18n(language).t),
    ).toBe(expectedText);
  },
);
