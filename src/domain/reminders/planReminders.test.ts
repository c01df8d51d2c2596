import { planReminders } from './planReminders';

const EVERY_DAY = {
  isDailyEnabled: true,
  isMonthEndEnabled: true,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  time: { hours: 18, minutes: 30 },
};

function planFromMarch(settings = {}, input = {}) {
  const currentTime = new Date(2027, 2, 18, 10).getTime();
  return planReminders({
    settings: { ...EVERY_DAY, ...settings },
    currentTime,
    filledDates: [],
    archivedMonths: [],
    ...input,
  });
}

it('plans the chosen weekdays only', () => {
  expect(planFromMarch({ weekdays: [1] }).slice(0, 2)).toMatchObject([
    { date: '2027-03-22' },
    { date: '2027-03-29' },
  ]);
});

it('skips a day that is filled in', () => {
  expect(planFromMarch({}, { filledDates: ['2027-03-18'] })[0].date).toBe('2027-03-19');
});

it("skips today's reminder once its time has passed", () => {
  expect(planFromMarch({ time: { hours: 9, minutes: 0 } })[0].date).toBe('2027-03-19');
});

it('plans the last day of open months only', () => {
  const reminders = planFromMarch({ isDailyEnabled: false }, { archivedMonths: ['2027-03'] });

  expect(reminders).toMatchObject([{ kind: 'monthEnd', date: '2027-04-30' }]);
});

it('keeps the local time across a daylight-saving change', () => {
  const reminders = planFromMarch({}, { currentTime: new Date(2027, 2, 1).getTime() });

  const localTimes = reminders.map(({ triggerTime }) =>
    new Date(triggerTime).toTimeString().slice(0, 8),
  );
  expect(new Set(localTimes)).toEqual(new Set(['18:30:00']));
});

it("stays within iOS's limit when three month ends are in range", () => {
  expect(planFromMarch({}, { currentTime: new Date(2027, 0, 31).getTime() })).toHaveLength(64);
});
