import { getWeekday, listWeekDates, shiftDate, toIsoDate } from './IsoDate';

it.each([
  ['the start of US daylight saving', '2027-03-13', '2027-03-15'],
  ['the start of European summer time', '2027-03-27', '2027-03-29'],
  ['the end of European summer time', '2027-10-30', '2027-11-01'],
  ['the end of US daylight saving', '2027-11-06', '2027-11-08'],
  ['29 February', '2028-02-28', '2028-03-01'],
  ['New Year', '2026-12-31', '2027-01-02'],
])('adds two days across %s', (_description, date, expected) => {
  expect(shiftDate(date, 2)).toBe(expected);
});

it.each([
  [new Date(2026, 11, 31, 23, 59, 59), '2026-12-31'],
  [new Date(2027, 0, 1, 0, 0, 0), '2027-01-01'],
])('changes day at local midnight (case %#)', (time, expected) => {
  expect(toIsoDate(time)).toBe(expected);
});

it('returns the same weekday in every time zone', () => {
  expect(getWeekday('2027-03-18')).toBe(4);
});

it.each([
  [1, '2026-12-28'],
  [0, '2027-01-03'],
  [6, '2027-01-02'],
])('starts the week of Sunday 3 January on weekday %d', (firstWeekday, expected) => {
  expect(listWeekDates('2027-01-03', firstWeekday)[0]).toBe(expected);
});
