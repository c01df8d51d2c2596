import { createLocalization } from './createLocalization';

const US_DEVICE = {
  languageTag: 'en-US',
  languageCode: 'en',
  regionCode: 'US',
  currencyCode: 'USD',
  firstWeekday: 0,
};

it("uses the device's locale when its language is the chosen one", () => {
  expect(createLocalization('en', US_DEVICE)).toMatchObject({ locale: 'en-US', firstWeekday: 0 });
});

it("uses the language's own locale on a device in another language", () => {
  expect(createLocalization('pt', US_DEVICE)).toMatchObject({ locale: 'pt-PT', firstWeekday: 1 });
});

it.each(['long', 'medium', 'short'])('writes the German %s date as day.month.year', (style) => {
  expect(createLocalization('de', US_DEVICE).formatDate('2027-03-18', style)).toBe('18.03.2027');
});

it.each([
  ['2027-03-01', 'full', 'lundi 1er mars 2027'],
  ['2027-03-01', 'long', '1er mars 2027'],
  ['2021-01-01', 'medium', '1er janv. 2021'],
  ['2027-03-01', 'short', '1er mars'],
  ['2027-03-01', 'shortWithWeekday', 'lun. 1er mars'],
  ['2027-01-01', 'numeric', '01/01/2027'],
  ['2027-03-11', 'long', '11 mars 2027'],
  ['2027-03-21', 'long', '21 mars 2027'],
])('writes %s in the French %s style as "%s"', (date, style, expected) => {
  expect(createLocalization('fr', US_DEVICE).formatDate(date, style)).toBe(expected);
});

it('writes the first day after a French weekday as "1er"', () => {
  const { t } = createLocalization('fr', US_DEVICE);

  expect(t('month.stillEmpty', { weekday: 'lundi', day: 1 })).toBe('Le lundi 1er est encore vide');
});

it('writes a German amount with a decimal comma', () => {
  expect(createLocalization('de', US_DEVICE).formatAmount(123450, 'EUR')).toBe('1.234,50\u00a0€');
});

it('keeps the hundredths of a currency that has no minor unit', () => {
  expect(createLocalization('en', US_DEVICE).formatAmount(1050, 'JPY')).toBe('¥10.50');
});
