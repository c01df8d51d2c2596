import { splitIntoLines } from '../text/ReceiptLine';
import { findPurchaseDate } from './findPurchaseDate';

function findDateInText(text, region = 'FR') {
  const lines = splitIntoLines(text.split(' | '));
  return findPurchaseDate(lines, { today: '2026-11-05', language: 'en', region });
}

describe('findPurchaseDate', () => {
  it.each([
    '27/10/2026',
    '27.10.26 14:05',
    '27/10/2614:05',
    '27/1O/2026',
    '2026-10-27T14:05:00',
    '26-10-27',
    '10/27/26',
    "27 Oct'26",
    '27-OCT-2026',
    'October 27th, 2026',
    'mardi 27 octobre 2026',
    '27. Oktober 2026',
    '27 de octubre de 2026',
    '27 de outubro de 2026',
    '27 octombrie 2026',
    '«27» октября 2026 г.',
    '27 жовтня 2026',
    '27 октомври 2026',
  ])('reads the notation %s', (text) => {
    expect(findDateInText(text)).toBe('2026-10-27');
  });

  it.each([
    ['a phone number', 'Tel 05.10.26.02.12 | 27/10/2026'],
    ['a future return deadline', 'Retour 26/11/2026 | 27/10/2026'],
    ['a past due date', 'Due date 03/11/2026 | Invoice date 27/10/2026'],
    ['a due date under its label', 'Échéance | 03/11/2026 | Date | 27/10/2026'],
    ['the arrival at a hotel', 'Anreise 24.10.2026 | Rechnungsdatum 27.10.2026'],
    ['a software version', 'Ver 1.1.12 | 27/10/2026'],
  ])('ignores %s', (_, text) => {
    expect(findDateInText(text)).toBe('2026-10-27');
  });

  it.each([
    ['GB', '2026-10-09'],
    ['US', '2026-09-10'],
    [null, '2026-10-09'],
  ])('orders an ambiguous day and month by the region %s', (region, expected) => {
    expect(findDateInText('09/10/2026', region)).toBe(expected);
  });

  it('reads the month first on a US receipt in any region', () => {
    expect(findDateInText('Salem, OR 97301 | 09/10/2026', 'FR')).toBe('2026-09-10');
  });

  it('reads the day first on a European receipt in the US region', () => {
    expect(findDateInText('09/10/2026 | TOTAL 12,40', 'US')).toBe('2026-10-09');
  });

  it('reads a date from years ago', () => {
    expect(findDateInText('26.05.19')).toBe('2019-05-26');
  });

  it.each(['', '31/02/2026', '25/12/2026', 'TOTAL 12.10'])('returns null for "%s"', (text) => {
    expect(findDateInText(text)).toBeNull();
  });
});
