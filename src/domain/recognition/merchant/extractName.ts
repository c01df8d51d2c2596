import { COMPANY_NAME, LEADING_LEGAL_FORM } from './legalForms';

export interface ExtractedName {
  name: string;
  /** Whether a legal form, quotation marks or a greeting mark `name` as that of a business. */
  isDeclared: boolean;
}

const INTRODUCTION_SOURCES = [
  'welcome ?to|(?:shopping|dining) ?(?:at|with)|for ?(?:visiting|choosing)|sold by|seller',
  'bienvenue (?:à|a|au|chez)|votre magasin|vendu par',
  'willkommen (?:bei|im|in)|verkauft von',
  'bienvenidos? al?|bem.vindos? ao?|vendido por',
  'bine a[țţt]i venit la|furnizor',
  'пожаловать в|вас приветствует|поставщик|вас вітає|постачальник|добре дошли в|доставчик',
];
const INTRODUCTION = new RegExp(`(?:${INTRODUCTION_SOURCES.join('|')})(?:[ :]+|$)`, 'i');
const QUOTED_NAME = /^.{2,8}?["«„]([^"«»“]{3,})["»“]/;
const QUOTATION_MARK = /["«»„“”]/g;
const LEADING_IDENTIFIER = /^(?:CNPJ[\d:./ -]+|#\d+ |\d+ - )/;
/** A store, registration or phone number, an address or a greeting after the name. */
const TRAILING_DETAILS =
  /(?:#|(?<=\p{L}{3}\W?)(?: \(?[A-Z]?-?)?\d{3}|\(\d| [-–|•·] | t[eé]l\b| vous (?:remercie|souhaite)).*/iu;
const OUTER_PUNCTUATION = /^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu;
/** A logo or a fold in the paper is often read as a character of its own. */
const STRAY_CHARACTER = /^[a-z0] | [a-z]$/g;

/** Returns the part of the line `text` that can be a merchant's name. */
export function extractName(text: string): ExtractedName {
  const introducedName = text.split(INTRODUCTION)[1];
  const subject = (introducedName ?? text).replace(LEADING_IDENTIFIER, '');
  const companyName = QUOTED_NAME.exec(subject)?.[1] ?? COMPANY_NAME.exec(subject)?.[0];
  const name = (companyName ?? subject)
    .replace(QUOTATION_MARK, '')
    .replace(TRAILING_DETAILS, '')
    .replace(OUTER_PUNCTUATION, '')
    .replace(LEADING_LEGAL_FORM, '')
    .replace(STRAY_CHARACTER, '');
  return { name, isDeclared: Boolean(companyName ?? introducedName) };
}
