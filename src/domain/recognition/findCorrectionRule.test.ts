import { findCorrectionRule } from './findCorrectionRule';

const RULES = [
  'LIBRAIRIE DU PARC',
  'LIBRAIRIE DU PARK',
  'CAFE ROMA',
  'ALDI',
  'TAXI SERVICE 12',
].map((merchantPattern) => ({ merchantPattern }));

describe('findCorrectionRule', () => {
  it.each([
    ['Librairie du Parc', 'LIBRAIRIE DU PARC'],
    ['Librairie du Park', 'LIBRAIRIE DU PARK'],
    ['L1BRAlRIE DUPARC.', 'LIBRAIRIE DU PARC'],
    ['Librarie du Parc', 'LIBRAIRIE DU PARC'],
    ['Café R0ma', 'CAFE ROMA'],
  ])('matches %s to its nearest pattern', (recognizedMerchant, expected) => {
    expect(findCorrectionRule(RULES, recognizedMerchant).merchantPattern).toBe(expected);
  });

  it.each(['Aldo', 'Café Rosa', 'Librairie du Port', 'Taxi Service 34'])(
    'does not match the different name %s',
    (recognizedMerchant) => {
      expect(findCorrectionRule(RULES, recognizedMerchant)).toBeNull();
    },
  );

  it.each([null, '', '***'])('returns null for the merchant %p', (recognizedMerchant) => {
    expect(findCorrectionRule(RULES, recognizedMerchant)).toBeNull();
  });
});
