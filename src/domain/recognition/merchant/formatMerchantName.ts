const LOWER_CASE_WORDS = new Set(
  `and of the at a à au aux de des du en et la le les sa sur am an der im und von zum zur
  del el los las y da das do dos e din și и на та і`.split(/\s+/),
);
const FIXED_SPELLINGS = `GmbH mbH GbR oHG AG KG UG SAS SASU SARL EURL SLU Ltd Sdn Bhd Pty Mr Mrs
  Dr St ООД ЕООД АД ЕАД АЗС USA UK II III`.split(/\s+/);
/** Excludes the suffix of an ordinal such as `5th`. */
const WORD = /(?<!\p{L})(?!(?<=\d)(?:st|nd|rd|th)\b)\p{L}+/gu;
const CAPITALIZED_LETTER = /^.|(?<=^mc)./g;
/** Small capitals are read as a mix of both cases, as in `LibRaiRie`. */
const ERRATIC_CASE = /\p{Ll}\p{Lu}.*\p{Ll}\p{Lu}/u;
const VOWEL = /[aeiouyаеиоуыэюяієъ]/;

function formatWord(word: string, offset: number, name: string): string {
  const fixedSpelling = FIXED_SPELLINGS.find((spelling) => spelling.toLowerCase() === word);
  if (fixedSpelling) {
    return fixedSpelling;
  }
  const previousCharacter = name.charAt(offset - 1);
  const nextCharacter = name.charAt(offset + word.length);
  const isPossessive = word === 's' && /['’]/.test(previousCharacter);
  const isElision = offset > 0 && /^[dl]['’]$/.test(word + nextCharacter);
  const isInnerWord = previousCharacter === ' ' && nextCharacter === ' ';
  if (isPossessive || isElision || (isInnerWord && LOWER_CASE_WORDS.has(word))) {
    return word;
  }
  const isAcronym = !VOWEL.test(word.normalize('NFD')) || (word === 'sa' && offset > 0);
  if (isAcronym) {
    return word.toUpperCase();
  }
  return word.replace(CAPITALIZED_LETTER, (letter) => letter.toUpperCase());
}

/** Converts a name printed in capitals to title case. Any other spelling is the merchant's own. */
export function formatMerchantName(name: string): string {
  const upperCaseCount = name.match(/\p{Lu}/gu)?.length ?? 0;
  const lowerCaseCount = name.match(/\p{Ll}/gu)?.length ?? 0;
  const isCaseUnreliable = upperCaseCount > lowerCaseCount || ERRATIC_CASE.test(name);
  return isCaseUnreliable ? name.toLowerCase().replace(WORD, formatWord) : name;
}
