import { splitIntoLines } from '../text/ReceiptLine';
import { findCurrency } from './findCurrency';

function findCurrencyInText(text, region, date = '2026-10-27') {
  return findCurrency(splitIntoLines(text.split(' | ')), date, region);
}

describe('findCurrency', () => {
  it.each([
    ['Hosting $4.11 | Total $4.11', 'USD'],
    ['Adult £24.00 | Total £24.00', 'GBP'],
    ['TOTAL CHF 12.40', 'CHF'],
    ['TOTAL CHF | 12.40', 'CHF'],
    ['Total 1200 CZK', 'CZK'],
    ['TOTAL LEI 12,40', 'RON'],
    ['СУМА 12,40 грн', 'UAH'],
    ['ИТОГО 12.40 руб.', 'RUB'],
    ['ОБЩА СУМА 12.40 лв', 'BGN'],
  ])('reads the foreign currency of %s', (text, expected) => {
    expect(findCurrencyInText(text, 'FR')).toBe(expected);
  });

  it.each([
    ['C.I.F.: RO1234567', 'RON'],
    ['COD FISCAL: 1000000000001', 'MDL'],
    ['ПН 123456789012', 'UAH'],
    ['ИНН 1234567890', 'RUB'],
    ['VAT Reg. No. 123 4567 89', 'GBP'],
    ['CHE-123.456.789 MWST', 'CHF'],
    ['CNPJ 12.345.678/0001-90', 'BRL'],
    ['Portland, OR 97201', 'USD'],
    ['Ottawa, ON K1A 0B1', 'CAD'],
    ['SIRET 123 456 789 00012', 'EUR'],
  ])('infers the currency from the country marker %s', (marker, expected) => {
    expect(findCurrencyInText(`${marker} | TOTAL 12.40`, 'JP')).toBe(expected);
  });

  it.each([
    ['2025-12-31', 'BGN'],
    ['2026-01-01', 'EUR'],
  ])('infers the legal tender of %s from a Bulgarian marker', (date, expected) => {
    expect(findCurrencyInText('ЕИК 123456789 | СУМА 12.40', 'FR', date)).toBe(expected);
  });

  it.each([
    ['Total $4.11', 'CA', 'CAD'],
    ['Total $4.11', 'MX', 'MXN'],
    ['TOTAL LEI 12,40', 'MD', 'MDL'],
  ])('resolves the shared name in %s by the region %s', (text, region, expected) => {
    expect(findCurrencyInText(text, region)).toBe(expected);
  });

  it('accepts a single euro sign on a total with a decimal comma', () => {
    expect(findCurrencyInText('TOTAL 12,40 €', 'GB')).toBe('EUR');
  });

  it('rejects a single euro sign that the country contradicts', () => {
    expect(findCurrencyInText('CIF: RO1234567 | TOTAL 12,40 €', 'RO')).toBe('RON');
  });

  it('resolves a dollar sign by the country before the region', () => {
    expect(findCurrencyInText('Portland, OR 97201 | Total $4.11', 'CA')).toBe('USD');
  });

  it('resolves a dollar sign by the code on the total before the country', () => {
    expect(findCurrencyInText('Ottawa, ON K1A 0B1 | Total $4.11 USD', 'CA')).toBe('USD');
  });

  it("prefers the invoiced currency to that of the seller's country", () => {
    const text = 'SIRET 123 456 789 00012 | Licence $20.00 | Total $20.00';

    expect(findCurrencyInText(text, 'FR')).toBe('USD');
  });

  it.each([
    'TOTAL £12.40',
    'TOTAL $12.40',
    'Stylo £12,40 | TOTAL £12,40',
    'RUB TOTAL 12.40',
    'TOTAL 12.40 | CREDIT CAD 12.40',
    'Server: Ron | TOTAL 12.40',
    'BBQ RUB 4.99 | BBQ RUB 4.99 | TOTAL 9.98',
  ])('finds no foreign currency in the misread or unrelated text of %s', (text) => {
    expect(findCurrencyInText(text, 'IE')).toBeNull();
  });

  it('keeps the domestic currency when the symbol on the total is misread', () => {
    expect(findCurrencyInText('Pen €12.40 | TOTAL £12.40', 'IE')).toBe('EUR');
  });

  it('keeps the domestic dollar when a word is misread as a code', () => {
    expect(findCurrencyInText('TOTAL $12.40 | CREDIT CAD $12.40', 'US')).toBe('USD');
  });
});
