import { formatRecoveryCode, parseRecoveryCode } from './recoveryCode';

const SYNC_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const CODE = '000G-40R4-0M30-E209-185G-R38E-1W81-24GK-2GAH-C5RR-34D1-P70X-3RFP-63ED';

it('formats a key as 14 groups of four characters', () => {
  expect(formatRecoveryCode(SYNC_KEY)).toBe(CODE);
});

it.each([
  ['as displayed', CODE],
  ['in lower case', CODE.toLowerCase()],
  ['without separators', CODE.replaceAll('-', '')],
  ['with spaces and line breaks', ` ${CODE.replaceAll('-', '\u00a0\r\n')} `],
  ['with typographic dashes and quotes', `“${CODE.replaceAll('-', '–')}”`],
  ['with O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['with I for 1', CODE.replaceAll('1', 'I')],
  ['with Cyrillic letters', CODE.replaceAll('E', '\u0435').replaceAll('M', '\u041c')],
  ['with full-width digits', CODE.replaceAll('4', '４')],
])('accepts a code %s', (_title, text) => {
  expect(parseRecoveryCode(text)).toEqual({ syncKey: SYNC_KEY });
});

it('accepts U for V', () => {
  const syncKey = new Uint8Array(32).fill(0xde);

  expect(parseRecoveryCode(formatRecoveryCode(syncKey).replace(/^V/, 'U'))).toEqual({ syncKey });
});

it.each([
  ['required', ' '],
  ['tooShort', CODE.slice(1)],
  ['tooLong', `${CODE}0`],
  ['typo', CODE.replace('000G', '00G0')],
  ['typo', CODE.replace('G', 'Ж')],
])('reports %s for "%s"', (errorCode, text) => {
  expect(parseRecoveryCode(text)).toEqual({ errorCode });
});

it('rejects every code with one wrong character', () => {
  const code = CODE.replaceAll('-', '');
  const variants = [...code].flatMap((_, index) =>
    [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'].map(
      (character) => code.slice(0, index) + character + code.slice(index + 1),
    ),
  );

  const acceptedVariants = variants.filter((variant) => 'syncKey' in parseRecoveryCode(variant));

  expect(new Set(acceptedVariants)).toEqual(new Set([code]));
});
