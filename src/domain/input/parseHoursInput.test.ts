import { parseHoursInput } from './parseHoursInput';

it.each([
  ['7.5', 7.5],
  ['7,25', 7.25],
  ['7:30', 7.5],
  ['07:45', 7.75],
  ['7h30', 7.5],
  ['7 H 30 min', 7.5],
  ['7h', 7],
  ['7,5 Std.', 7.5],
  ['7 ч 15 мин', 7.25],
  ['45 min', 0.75],
  ['24', 24],
])('reads %j as %d hours', (text, value) => {
  expect(parseHoursInput(text)).toEqual({ value });
});

it.each([
  ['7.3', 'notQuarterHour'],
  ['7.30', 'notQuarterHour'],
  ['7:20', 'notQuarterHour'],
  ['7:75', 'notANumber'],
  ['24:15', 'tooLarge'],
  ['25', 'tooLarge'],
  ['-1', 'negative'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseHoursInput(text)).toEqual({ errorCode });
});
