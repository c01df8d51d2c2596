import { suggestReceiptFields } from './suggestReceiptFields';

const INPUT = {
  lines: ['LIBRAIRIE DU PARC', '27/10/2026', 'TOTAL 12,40'],
  qrCodes: [],
  correctionRules: [],
  today: '2026-11-05',
  language: 'fr',
  region: 'FR',
};
const TEXT_SUGGESTION = {
  merchant: 'Librairie du Parc',
  date: '2026-10-27',
  amount: 1240,
  currency: null,
  categoryId: 'books',
  recognizedMerchant: 'Librairie du Parc',
  learnedFields: [],
};

describe('suggestReceiptFields', () => {
  it('suggests the fields of the text', () => {
    expect(suggestReceiptFields(INPUT)).toEqual(TEXT_SUGGESTION);
  });

  it('prefers the date and total of a fiscal QR code among other codes', () => {
    const qrCodes = ['https://shop.example', 'A:500000000*F:20261021*O:10.88'];

    expect(suggestReceiptFields({ ...INPUT, qrCodes })).toEqual({
      ...TEXT_SUGGESTION,
      date: '2026-10-21',
      amount: 1088,
      currency: 'EUR',
    });
  });

  it('overrides only the merchant and the category with a correction rule', () => {
    const rule = {
      id: 'rule-1',
      merchantPattern: 'LIBRAIRIE DU PARC',
      merchantFixed: 'Parc',
      categoryId: 'equipment',
      hits: 1,
    };

    expect(suggestReceiptFields({ ...INPUT, correctionRules: [rule] })).toEqual({
      ...TEXT_SUGGESTION,
      merchant: 'Parc',
      categoryId: 'equipment',
      learnedFields: ['merchant', 'categoryId'],
    });
  });
});
