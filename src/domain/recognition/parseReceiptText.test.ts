import fc from 'fast-check';
import { LANGUAGES } from '../preferences/Language';
import { parseReceiptText } from './parseReceiptText';

const OPTIONS = { today: '2026-11-05', language: 'en', region: 'GB' };

function parseText(text) {
  return parseReceiptText(text.split(' | '), OPTIONS);
}

describe('parseReceiptText', () => {
  it.each([
    ['Park Bookshop', 'GBP', 'PARK BOOKSHOP | TO PAY £12.40 | CASH £50.00'],
    ['Librairie du Parc', 'EUR', 'LIBRAIRIE DU PARC | À PAYER 12,40 € | ESPÈCES 50,00'],
    ['Buchhandlung am Park', 'CHF', 'BUCHHANDLUNG AM PARK | SUMME CHF 12.40 | GEGEBEN 50.00'],
    ['Librería del Parque', 'EUR', 'LIBRERÍA DEL PARQUE | IMPORTE 12,40 EUR | EFECTIVO 50,00'],
    ['Livraria do Parque', 'BRL', 'LIVRARIA DO PARQUE | A PAGAR R$ 12,40 | DINHEIRO 50,00'],
    ['Librăria din Parc', 'RON', 'LIBRĂRIA DIN PARC | DE PLATĂ 12,40 RON | NUMERAR 50,00'],
    ['Книжный Парк', 'RUB', 'ООО "КНИЖНЫЙ ПАРК" | ИТОГ =12.40 РУБ | НАЛИЧНЫМИ =50.00'],
    ['Книгарня Парк', 'UAH', 'ТОВ "КНИГАРНЯ ПАРК" | ДО СПЛАТИ 12,40 ГРН | ГОТІВКА 50,00'],
    ['Книжарница Парк ООД', 'EUR', 'КНИЖАРНИЦА ПАРК ООД | ОБЩА СУМА ЕВРО 12.40 | В БРОЙ 50.00'],
  ])('reads a receipt from %s with an English interface', (merchant, currency, text) => {
    expect(parseText(`${text} | 27.10.2026 14:05`)).toEqual({
      merchant,
      date: '2026-10-27',
      amount: 1240,
      categoryId: 'books',
      currency,
    });
  });

  it('reads multi-line blocks whose columns arrive apart', () => {
    const blocks = [
      'PAPETERIE DU PORT\n4 quai Est\n27/10/2026',
      'Stylo\nCahier\nTOTAL\nESPECES\nRENDU',
      '2,00\n10,40\n12,40\n50,00\n37,60',
    ];

    expect(parseReceiptText(blocks, OPTIONS)).toEqual({
      merchant: 'Papeterie du Port',
      date: '2026-10-27',
      amount: 1240,
      categoryId: 'equipment',
      currency: null,
    });
  });

  it('reads the text layer of an invoice', () => {
    const text = `Rechnung
      Nordlicht Technik GmbH · Hafenweg 2 · 20457 Hamburg
      Frau Erika Beispiel
      Lindenstr. 5
      10115 Berlin
      Lieferdatum 22.10.2026 Rechnungsdatum 27.10.2026
      1 Laptop 1.000,00 € 1.000,00 €
      Summe netto 1.000,00 €
      zzgl. 19 % MwSt. 190,00 €
      Rechnungsbetrag 1.190,00 €
      Zahlbar bis 03.11.2026`;

    expect(parseReceiptText([text], OPTIONS)).toEqual({
      merchant: 'Nordlicht Technik GmbH',
      date: '2026-10-27',
      amount: 119_000,
      categoryId: 'equipment',
      currency: 'EUR',
    });
  });

  it('leaves every field empty when there is no text', () => {
    expect(parseReceiptText(['', ' \n '], OPTIONS)).toEqual({
      merchant: null,
      date: null,
      amount: null,
      categoryId: null,
      currency: null,
    });
  });

  it.each([
    ['VERTIGO | ISBN 9780000000002', 'books'],
    ['VERTIGO | Cours de lecture, 10 séances', 'readingCourses'],
    ['VERTIGO | Toner noir', 'equipment'],
    ['VERTIGO | Fahrkarte 2. Klasse', 'travel'],
    ['HOTEL VERTIGO | Restaurant 24,00', 'travel'],
    ['CAFÉ VERTIGO', 'meals'],
    ['VERTIGO | Pizzeria', 'meals'],
    ['VERTIGO | Pumpkin 2,00', null],
  ])('suggests the category of %s', (text, expected) => {
    expect(parseText(text).categoryId).toBe(expected);
  });

  it('keeps a total whose currency symbol is misread', () => {
    expect(parseText('Pen £2.00 | Ink £9.40 | TOTAL €12.40')).toMatchObject({
      amount: 1240,
      currency: 'GBP',
    });
  });

  it('ignores the total in a second currency', () => {
    expect(parseText('TOTAL CHF 12.40 | TOTAL EUR 13.25')).toMatchObject({
      amount: 1240,
      currency: 'CHF',
    });
  });

  it.each([
    ['31.12.2025', 1956, 'BGN'],
    ['01.01.2026', 1000, 'EUR'],
  ])('takes the Bulgarian total that was legal tender on %s', (date, amount, currency) => {
    const text = `ОБЩА СУМА ЛВ | 19.56 | ОБЩА СУМА ЕВРО | 10.00 | ${date}`;

    expect(parseText(text)).toMatchObject({ amount, currency });
  });

  it('never throws', () => {
    const fragment = fc.oneof(
      fc.constantFrom('TOTAL', 'CASH', 'ИТОГ', 'Ltd', 'www.', '.com', 'May', '€', 'лв', '"', '\n'),
      fc.stringMatching(/^[\d .,:/-]{1,12}$/),
      fc.string({ unit: 'binary' }),
    );
    const blocks = fc.array(fc.array(fragment).map((fragments) => fragments.join('')));
    const options = fc.record({
      today: fc.constant(OPTIONS.today),
      language: fc.constantFrom(...LANGUAGES),
      region: fc.constantFrom('US', 'FR', null),
    });

    fc.assert(
      fc.property(blocks, options, (...parameters) => {
        expect(() => parseReceiptText(...parameters)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
