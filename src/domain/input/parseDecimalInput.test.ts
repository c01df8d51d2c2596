import { DAILY_DISTANCE_FORMAT, MILEAGE_RATE_FORMAT, PERCENTAGE_FORMAT } from './decimalFormats';
import { parseDecimalInput } from './parseDecimalInput';

it.each([
  ['42 km', 42],
  ['150,5', 150.5],
  ['4 800', 4800],
  ['5000', 5000],
])('reads the distance %j', (text, value) => {
  expect(parseDecimalInput(text, DAILY_DISTANCE_FORMAT)).toEqual({ value });
});

it.each([
  ['4.800', 'ambiguous'],
  ['5000.1', 'tooLarge'],
  ['42 miles', 'notANumber'],
])('rejects the distance %j as %s', (text, errorCode) => {
  expect(parseDecimalInput(text, DAILY_DISTANCE_FORMAT)).toEqual({ errorCode });
});

it.each([
  ['0,636', 0.636],
  ['1.234', 1.234],
  ['0.7632 €/km', 0.7632],
])('reads a single separator in the rate %j as decimal', (text, value) => {
  expect(parseDecimalInput(text, MILEAGE_RATE_FORMAT)).toEqual({ value });
});

it('reads a percentage with its sign', () => {
  expect(parseDecimalInput('37,5 %', PERCENTAGE_FORMAT)).toEqual({ value: 37.5 });
});

it('rejects a percentage above 100', () => {
  expect(parseDecimalInput('120', PERCENTAGE_FORMAT)).toEqual({ errorCode: 'tooLarge' });
});
