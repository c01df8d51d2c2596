import { createFakeLocaleProvider } from '../../../../test/support/adapters/createFakeLocaleProvider';
import { LANGUAGES } from '../../../domain/preferences/Language';
import { createLocalization } from '../../../i18n/createLocalization';
import { formatTiers, parseTiers, removeTier, validateBoundaries } from './tierForm';

const DEVICE_LOCALE = createFakeLocaleProvider().getDeviceLocale();

function createTierValues(...boundaries: string[]) {
  return [...boundaries, ''].map((toKm) => ({ toKm, ratePerKm: '0.5', fixedAmount: '' }));
}

it.each(LANGUAGES)('tiers formatted in %s parse to the same values', (language) => {
  const tiers = [
    { toKm: 5000, ratePerKm: 0.636, fixedAmount: 0 },
    { toKm: 20_000.5, ratePerKm: 1.234, fixedAmount: 139_500 },
    { toKm: null, ratePerKm: 1234.5678, fixedAmount: 1 },
  ];

  const values = formatTiers(tiers, createLocalization(language, DEVICE_LOCALE));

  expect(parseTiers(values)).toEqual(tiers);
});

it.each(['0,636', '0.636', ',636', '0,636 €/km'])(
  'reads the typed rate %s as 0.636',
  (ratePerKm) => {
    expect(parseTiers([{ toKm: '', ratePerKm, fixedAmount: '' }])).toMatchObject([
      { ratePerKm: 0.636 },
    ]);
  },
);

it.each([
  [['5000', '20 000'], undefined],
  [[' '], [{ toKm: 'Fill in this field.' }]],
  [['0'], [{ toKm: 'Enter more than 0\u00a0km.' }]],
  [
    ['5000', '5000'],
    [undefined, { toKm: 'Enter more than 5,000\u00a0km.' }],
  ],
])('the boundaries %j have the errors %j', (boundaries, expected) => {
  const errors = validateBoundaries(
    { tiers: createTierValues(...boundaries) },
    createLocalization('en', DEVICE_LOCALE),
  );

  expect(errors.tiers).toEqual(expected);
});

it('makes the previous tier unbounded when the last one is removed', () => {
  const tiers = removeTier(createTierValues('5000', '20000'), 2);

  expect(tiers.map((tier) => tier.toKm)).toEqual(['5000', '']);
});
