import { splitIntoLines } from '../text/ReceiptLine';
import { findMerchant } from './findMerchant';

function findMerchantInText(text) {
  return findMerchant(splitIntoLines(text.split(' | ')));
}

describe('findMerchant', () => {
  it.each([
    ['a document title', 'TAX INVOICE'],
    ['a greeting', '*** BIENVENUE ***'],
    ['a slogan', 'Fresh every day.'],
    ['a footnote', 'Prices may change and are shown in the local currency'],
    ['a garbled logo', 'iM a& <n'],
    ['a date', '27/10/2026 14:05'],
    ['a phone number', 'Tel 01 23 45 67 89'],
  ])('skips %s on the first line', (_, firstLine) => {
    expect(findMerchantInText(`${firstLine} | GREEN LANTERN | 4 Mill Road`)).toBe('Green Lantern');
  });

  it.each([
    ['Welcome to Green Lantern #204', 'Green Lantern'],
    ['SARL MAISON VERTE', 'Maison Verte'],
    ['MAISON VERTE - 4 rue du Moulin 75011 Paris', 'Maison Verte'],
    ['GREEN LANTERN LTD (0123456)', 'Green Lantern Ltd'],
    ['ООО "ЗЕЛЁНЫЙ ДОМ" магазин 4', 'Зелёный Дом'],
    ['V E R T I G O', 'Vertigo'],
  ])('extracts the name from %s', (text, expected) => {
    expect(findMerchantInText(text)).toBe(expected);
  });

  it.each([
    ['Maison | & Jardin', 'Maison & Jardin'],
    ['GREEN LANTERN | RESTAURANT LTD', 'Green Lantern Restaurant Ltd'],
    ['GREEN | LAMP', 'Green Lamp'],
  ])('joins the wrapped name %s', (text, expected) => {
    expect(findMerchantInText(text)).toBe(expected);
  });

  it.each([
    ['TOTAL', 'Total'],
    ['ROUTE 66 DINER', 'Route 66 Diner'],
  ])('accepts %s as a name when an address follows', (name, expected) => {
    expect(findMerchantInText(`${name} | 4 Mill Road`)).toBe(expected);
  });

  it('prefers the name to the kinds of business under it', () => {
    expect(findMerchantInText('LE PHARE | CAFÉ BRASSERIE | 4 rue du Port')).toBe('Le Phare');
  });

  it('prefers a name with a trade to the line above it', () => {
    expect(findMerchantInText('JANE SMITH | MILL PHARMACY | 4 Mill Road')).toBe('Mill Pharmacy');
  });

  it.each([
    ['a street without a keyword', 'AUTOROUTE DU SUD | 17000 VILLENEUVE'],
    ['the town', 'VILLENEUVE | 4 rue du Port | 17000 VILLENEUVE | Retrait à Villeneuve'],
    ['a shopping centre', 'Riverside Market Centre | 4 Mill Road'],
  ])('skips %s under the name', (_, text) => {
    expect(findMerchantInText(`MAISON VERTE | ${text}`)).toBe('Maison Verte');
  });

  it.each([
    ['LA TABLE', 'La Table'],
    ['J.B. LEE', 'J.B. Lee'],
  ])('accepts the short name %s above a branch', (name, expected) => {
    expect(findMerchantInText(`${name} | Riverside | 4 Mill Road`)).toBe(expected);
  });

  it('prefers the company of the web address to an unlabelled buyer', () => {
    const text = 'Smith Ltd | 9 High Street | Vertigo Ltd | 4 Mill Road | www.vertigo.com';

    expect(findMerchantInText(text)).toBe('Vertigo Ltd');
  });

  it('removes the branch when the web address shows the brand', () => {
    expect(findMerchantInText('VERTIGO GARE DU NORD | www.vertigo.fr')).toBe('Vertigo');
  });

  it('corrects a misread logo from the footer', () => {
    expect(findMerchantInText('VERTICO | 4 Mill Road | VERTIGO')).toBe('Vertigo');
  });

  it('keeps the name when the footer links to a social network', () => {
    const text = 'GREEN LANTERN | 4 Mill Road | Like us on Facebook | facebook.com/gl';

    expect(findMerchantInText(text)).toBe('Green Lantern');
  });

  it('keeps the name when the footer credits the till software', () => {
    const text = 'GREEN LANTERN | 4 Mill Road | TOTAL 4.00 | Powered by Tillo | www.tillo.com';

    expect(findMerchantInText(text)).toBe('Green Lantern');
  });

  it('skips the bank on a card slip', () => {
    const text = 'CARTE BANCAIRE | CAISSE DU NORD | LE 27/10/26 A 14:05 | MAISON VERTE | 75011';

    expect(findMerchantInText(text)).toBe('Maison Verte');
  });

  it('skips the buyer on an invoice', () => {
    const text = 'Invoice | Bill to | Smith Ltd | 9 High Street | Green Lantern Ltd | 4 Mill Road';

    expect(findMerchantInText(text)).toBe('Green Lantern Ltd');
  });

  it.each(['', '27/10/2026 | TOTAL 12,40', 'RECEIPT | Blue pen | 2.00'])(
    'returns null for "%s"',
    (text) => {
      expect(findMerchantInText(text)).toBeNull();
    },
  );
});
