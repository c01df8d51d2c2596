import { listMonthDates } from '../calendar/IsoMonth';
import { sumDistanceByWeek } from './sumDistanceByWeek';

const SUNDAY = 0;
const MONDAY = 1;
const MAY_DAYS = listMonthDates('2027-05').map((date) => ({ date, km: 0.1 }));

it.each([
  [MONDAY, ['01–02', '03–09', '10–16', '17–23', '24–30', '31–31']],
  [SUNDAY, ['01–01', '02–08', '09–15', '16–22', '23–29', '30–31']],
])('starts each week on weekday %i', (firstWeekday, expected) => {
  const weeks = sumDistanceByWeek(MAY_DAYS, firstWeekday);

  const ranges = weeks.map((week) => `${week.firstDate.slice(8)}–${week.lastDate.slice(8)}`);
  expect(ranges).toEqual(expected);
});

it('sums decimal distances exactly', () => {
  const weeks = sumDistanceByWeek(MAY_DAYS, MONDAY);

  expect(weeks.map((week) => week.km)).toEqual([0.2, 0.7, 0.7, 0.7, 0.7, 0.1]);
});
