const CYRILLIC_HOMOGLYPHS = 'АВЕЄІКМНОРСТУХ';
const LATIN_HOMOGLYPHS = 'ABEEIKMHOPCTYX';
const CYRILLIC_HOMOGLYPH = new RegExp(`[${CYRILLIC_HOMOGLYPHS}]`, 'g');
const COMBINING_MARK = /[\u0300-\u036f]/g;

/**
 * Returns `text` in upper case without accents. Cyrillic letters that look like Latin ones become
 * Latin, because text recognition mixes the two scripts within a word.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK, '')
    .toUpperCase()
    .replace(CYRILLIC_HOMOGLYPH, (letter) =>
      LATIN_HOMOGLYPHS.charAt(CYRILLIC_HOMOGLYPHS.indexOf(letter)),
    );
}

/** Returns only the letters and digits of `foldedText`. */
export function removeSeparators(foldedText: string): string {
  return foldedText.replace(/[^\p{L}\d]+/gu, '');
}
