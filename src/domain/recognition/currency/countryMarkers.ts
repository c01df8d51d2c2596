import type { CurrencyCode } from '../../money/Cents';
import { createKeywordPattern } from '../text/createKeywordPattern';

const US_STATE_CODES =
  `AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS
  MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY`.split(/\s+/);

/** `PORTLAND, OR 97201` */
export const US_CITY_LINE = new RegExp(
  String.raw`[A-Z]{3} ?, ?(?:${US_STATE_CODES.join('|')})[.,]? ?\d{5}(?!\d)`,
);

function createPhrasePattern(phrases: string): RegExp {
  return createKeywordPattern({ common: phrases });
}

/** A short label needs its number, since a misread word could spell the label alone. */
function createIdentifierPattern(labels: string, identifier: RegExp): RegExp {
  return new RegExp(
    `(?:${createPhrasePattern(labels).source})[ .:#-]{0,4}(?:${identifier.source})`,
  );
}

/** Tax identifiers, fiscal phrases and addresses that only the countries of one currency print. */
export const COUNTRY_MARKERS: Record<CurrencyCode, RegExp[]> = {
  RON: [createIdentifierPattern('c i f, c u i, cod fiscal', /R[O0] ?\d/), /\bRO ?\d{8}\b/],
  MDL: [createIdentifierPattern('idno, cod fiscal', /1\d{12}/)],
  UAH: [
    createPhrasePattern('фіскальний, єдрпоу, готівк'),
    createIdentifierPattern('пн, іпн', /\d{12}\b/),
  ],
  RUB: [
    createPhrasePattern('сайт фнс, рн ккт, зн ккт'),
    createIdentifierPattern('инн', /\d{10}\b|\d{12}\b/),
  ],
  BGN: [
    createPhrasePattern('фискален бон, булстат'),
    createIdentifierPattern('еик', /\d{9}\b/),
    /\bBG ?\d{9}\b/,
  ],
  GBP: [
    createIdentifierPattern(
      'vat, vat no, vat number, vat reg, vat reg no, vat registration no, vat registration number',
      /(?:GB ?)?\d{3} ?\d{4} ?\d\d\b|(?:GB ?)?\d{3} \d{3} \d{3}\b/,
    ),
    /\.(?:CO|ORG|GOV)\.UK\b/,
  ],
  CHF: [/\bCHE-\d{3}\.\d{3}/],
  PLN: [createPhrasePattern('paragon fiskalny')],
  BRL: [createPhrasePattern('cnpj, cupom fiscal')],
  MXN: [createIdentifierPattern('r f c', /[A-Z]{3,4}[ -]?\d{6}/)],
  AUD: [createIdentifierPattern('abn', /\d\d ?\d{3} ?\d{3} ?\d{3}\b/)],
  MYR: [createPhrasePattern('sdn bhd')],
  CAD: [
    createIdentifierPattern('tvq', /\d{10}/),
    /\d{4} ?RT ?000\d/,
    /\b(?:AB|BC|MB|NB|NL|NS|ON|PE|QC|SK),? [A-Z]\d[A-Z] ?\d[A-Z]\d\b/,
  ],
  USD: [US_CITY_LINE],
  EUR: [
    createPhrasePattern('atcud, cedex, ust id, steuernummer, partita iva, factura simplificada'),
    /WWW\.[A-Z\d-]+\.(?:AT|BE|DE|ES|FR|IE|IT|NL|PT)\b/,
    createIdentifierPattern('siret, siren', /\d{3} ?\d{3}/),
    createIdentifierPattern('st nr, steuer nr', /\d\d/),
    createIdentifierPattern('c i f, n i f', /[AB]-?\d{8}/),
    /\b(?:FR ?\d{11}|DE ?\d{9}|ATU ?\d{8}|BE ?0\d{9}|PT ?\d{9}|NL ?\d{9}B\d\d)\b/,
  ],
};
