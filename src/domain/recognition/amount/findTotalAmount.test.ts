import { splitIntoLines } from '../text/ReceiptLine';
import { findTotalAmount } from './findTotalAmount';

function findAmountInText(text) {
  return findTotalAmount(splitIntoLines(text.split(' | ')));
}

describe('findTotalAmount', () => {
  it.each([
    ['TOTAL 12,40', 1240],
    ['TOTAL 29, 98', 2998],
    ['TOTAL 25.26E', 2526],
    ['TOTAL 12€50', 1250],
    ['TOTAL 12,4O', 1240],
    ['TOTAL $.74', 74],
    ['TOTAL $1,932.00', 193_200],
    ['TOTAL 1.932,00', 193_200],
    ['TOTAL 1 932.00', 193_200],
    ['TOTAL 1\u202f932,00\u00a0€', 193_200],
    ["TOTAL 1'932.00", 193_200],
    ['TOTAL 1’932.00', 193_200],
    ['ИТОГО 1 250 000,00', 125_000_000],
    ['ИТОГ =2385-83', 238_583],
    ['MONTANT 33-71 EUR', 3371],
    ['Summe 12,-', 1200],
    ['Summe 1.200,- €', 120_000],
    ['Total 40 €', 4000],
    ['Total 1 200 €', 120_000],
    ['Total £40', 4000],
    ['T O T A L 7.10', 710],
    ['T0TAI 7.10', 710],
  ])('reads the notation %s', (text, expected) => {
    expect(findAmountInText(text)).toBe(expected);
  });

  it.each([
    ['cash tendered', 'TOTAL 12,40 | ESPECES 50,00'],
    ['cash tendered and change', 'TOTAL 12,40 | TOTAL TENDERED 50,00 | CHANGE DUE 37,60'],
    ['the net total and the tax', 'TOTAL HT 10,33 | TOTAL TVA 2,07 | TOTAL TTC 12,40'],
    ['a subtotal before a discount', 'SUBTOTAL 20.00 | COUPON -7.60 | TOTAL 12.40'],
    ['a total before a discount', 'TOTAL 20,00 | REMISE -7,60 | TOTAL 12,40'],
    ['a payment by an unnamed method', 'TOTAL 12,40 | REGLEMENT 50,00'],
    ['the amount paid before change', 'TOTAL 12.40 | AMOUNT PAID 50.00 | CHANGE 37.60'],
    ['the tax on the same line', 'TOTAL 12,40 € dont TVA 2,07 €'],
    ['a tax whose keyword is misread', 'TOTAL 12,40 | A 20 2,07 | TOTAL TUA 2,07 | CASH | 2,07'],
    ['savings', 'TOTAL 12.40 | TOTAL SAVINGS 31.00'],
    ['a loyalty balance', 'TOTAL 12,40 | SOLDE FIDELITE TOTAL 88,10'],
    ['share capital', 'Capital social 50.000,00 | Total 12,40'],
    ['a zero amount due after payment', 'Total 12.40 | Paid 12.40 | Amount due 0.00'],
    ['a phone number', 'TOTAL | 05.46.27.02.12 | 12,40'],
    ['a tax rate', 'TOTAL INCL. 20.00% VAT 12.40'],
    ['a repeated unit price', 'Tea 2 x 3.10 6.20 | Cake 1 x 6.20 6.20 | TOTAL 12.40'],
  ])('ignores %s', (_, text) => {
    expect(findAmountInText(text)).toBe(1240);
  });

  it.each([
    ['on the next line', 'TOTAL | 12.40 | CASH | 20.00'],
    [
      'in a column after all labels',
      'Subtotal | Tax | Total | Cash | 11.50 | 0.90 | 12.40 | 20.00',
    ],
    ['before its label', '12.40 | TOTAL | 2.07 | VAT | 12.40 | VISA'],
    ['before its label, without a payment', '12.40 | TOTAL | 2.07 | VAT'],
    ['beside one other line in each column', 'Pen 10,40 | Ink pad | TOTAL | 2,00 | 12,40'],
    [
      'after the footer, with a discount',
      'Pencil | Paper | Total | Coupon | To pay | Visa | Thank you | Goodbye | 4.00 | 10.40 | 14.40 | 2.00 | 12.40 | 12.40',
    ],
    ['after a column of prices', 'Pen | Ink | Pad | SUMME | 2,00 | 4,10 | 6,30 | 12,40'],
  ])('finds a total that is printed %s', (_, text) => {
    expect(findAmountInText(text)).toBe(1240);
  });

  it('does not join an item count to the total', () => {
    expect(findAmountInText('Desk 100,00 | Lamp 24,00 | TOTAL 2 124,00 | CB 124,00')).toBe(12_400);
  });

  it('takes the only amount on a ticket without keywords', () => {
    expect(findAmountInText('PARKING | 12,40 EUR')).toBe(1240);
  });

  it('prefers the rounded total', () => {
    expect(findAmountInText('TOTAL 12.42 | ROUNDING -0.02 | TOTAL 12.40')).toBe(1240);
  });

  it('includes a tip that was paid', () => {
    expect(findAmountInText('AMOUNT 40.00 | TIP 6.00 | TOTAL 46.00')).toBe(4600);
  });

  it('excludes a tip that is only suggested', () => {
    expect(findAmountInText('TOTAL 40.00 | 15% tip 6.00 total 46.00')).toBe(4000);
  });

  it('prefers the card payment to a misread total when the items confirm it', () => {
    expect(findAmountInText('Pen 2,00 | Ink 10,40 | TOTAL 72,40 | CB 12,40')).toBe(1240);
  });

  it('corrects a misread digit in the total from the subtotal and the items', () => {
    expect(findAmountInText('Pen 2,00 | Ink 5,40 | SUBTOTAL 7,40 | TOTAL 1,40')).toBe(740);
  });

  it('keeps a total that resembles the subtotal when the payment repeats it', () => {
    const text = 'Pen 2,00 | Ink 5,40 | SUBTOTAL 7,40 | TOTAL 1,40 | VISA 1,40';

    expect(findAmountInText(text)).toBe(140);
  });

  it('reads a card payment whose long label is misread after its stem', () => {
    expect(findAmountInText('Кава 2,00 | БЕЗГОТ1ВК0ВА 12,40')).toBe(1240);
  });

  it('reads a total whose keyword is illegible from the cash and the change', () => {
    expect(findAmountInText('##### 12,40 | Bar 20,00 | Rückgeld 7,60')).toBe(1240);
  });

  it.each(['06WA CYMA 12.40', 'MTOr 12.40', 'CYMMA 12.40 | CYMMA HAC 20.00'])(
    'reads Cyrillic keywords from their Latin look-alikes in %s',
    (text) => {
      expect(findAmountInText(text)).toBe(1240);
    },
  );

  it.each(['', 'Pen 2,00 | Ink 3,00', 'TOTAL', 'TOTAL 3', 'TOTAL 99.999.999,00'])(
    'returns null for "%s"',
    (text) => {
      expect(findAmountInText(text)).toBeNull();
    },
  );
});
