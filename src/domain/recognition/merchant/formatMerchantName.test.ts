import { formatMerchantName } from './formatMerchantName';

describe('formatMerchantName', () => {
  it.each([
    ['LIBRAIRIE DU PARC', 'Librairie du Parc'],
    ["L'ÉPI D'OR", "L'Épi d'Or"],
    ["MCLEOD'S 5TH AVENUE DELI", "McLeod's 5th Avenue Deli"],
    ['BÄCKEREI KORN GMBH', 'Bäckerei Korn GmbH'],
    ['LibRaiRie VeRte', 'Librairie Verte'],
    ['JMK PRINT S.R.L.', 'JMK Print S.R.L.'],
    ['КНИЖЕН СВЯТ ЕООД', 'Книжен Свят ЕООД'],
  ])('converts %s to title case', (name, expected) => {
    expect(formatMerchantName(name)).toBe(expected);
  });

  it.each(['bioMarkt', 'ABC Papeterie'])('keeps the spelling %s', (name) => {
    expect(formatMerchantName(name)).toBe(name);
  });
});
