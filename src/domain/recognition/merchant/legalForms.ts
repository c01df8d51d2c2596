import { foldText } from '../text/foldText';

const TRAILING_LEGAL_FORMS = `ltda ltd limited llc llp plc inc corp bhd berhad s/b sasu sas sarl sau
  sa eurl snc gmbh mbh ag kg ohg gbr ug slu sl lda eireli srl еоод оод еад ад`;
const LEADING_LEGAL_FORMS = `sasu sas sarl sa eurl snc sc pfa ооо оао зао пао ао ип тов тзов пп фоп
  прат`;

/** Allows Latin homoglyphs, and a dot after each letter as in `S.A.R.L.`. */
function toAbbreviationSource(abbreviations: string): string {
  return abbreviations
    .split(/\s+/)
    .map((word) => [...word].map((letter) => `[${letter}${foldText(letter)}]`).join('\\.?'))
    .join('|');
}

/** A name up to its legal form: `Acme Ltd.` of `Acme Ltd. (012345)`. */
export const COMPANY_NAME = new RegExp(
  String.raw`^.+\D[ ,.)"](?:${toAbbreviationSource(TRAILING_LEGAL_FORMS)})\.?(?=$|[,(]| [^a-zа-я]| .\b| au capital)`,
  'i',
);

export const LEADING_LEGAL_FORM = new RegExp(
  `^(?:${toAbbreviationSource(LEADING_LEGAL_FORMS)})[. ]+`,
  'i',
);

/** A legal form that ends a line, with any parentheses around it: `(UK) LTD. (012345)`. */
export const LEGAL_FORM_SUFFIX = new RegExp(
  String.raw`(?:\(\w+\) ?)?\b(?:SDN\W*)?(?:${toAbbreviationSource(TRAILING_LEGAL_FORMS)})\.?(?: ?\(.*)?$`,
  'i',
);
