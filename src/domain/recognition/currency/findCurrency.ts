import type { IsoDate } from '../../calendar/IsoDate';
import type { CurrencyCode } from '../../money/Cents';
import { listRepeatedValues } from '../listRepeatedValues';
import { selectBestCandidate, type CandidateRule } from '../selectBestCandidate';
import type { ReceiptLine } from '../text/ReceiptLine';
import { COUNTRY_MARKERS } from './countryMarkers';
import { isCurrencySymbol, listNamedCurrencies } from './currencyNames';
import { getBulgarianCurrency } from './getBulgarianCurrency';
import { isRegionCurrency } from './isRegionCurrency';
import { listCurrencyMentions, type CurrencyMention } from './listCurrencyMentions';

interface ResolvedMention extends CurrencyMention {
  currency: CurrencyCode;
}

interface Origin {
  /** The currency of the country that the receipt's markers show. */
  countryCurrency: CurrencyCode | undefined;
  /** The device's region. */
  region: string | null;
}

const LEVA_PER_EURO = /1[.,] ?95583/;

function findCountryCurrency(text: string, region: string | null): CurrencyCode | undefined {
  const currencies = Object.entries(COUNTRY_MARKERS)
    .filter(([, markers]) => markers.some((marker) => marker.test(text)))
    .map(([currency]) => currency);
  return currencies.find((currency) => isRegionCurrency(currency, region)) ?? currencies[0];
}

function listUnambiguousCurrencies(mentions: CurrencyMention[]): CurrencyCode[] {
  return mentions
    .map(({ name }) => listNamedCurrencies(name))
    .flatMap((currencies) => (currencies.length === 1 ? currencies : []));
}

/** Decides which currency a shared name, such as `$` or `lei`, stands for. */
function resolveMentions(mentions: CurrencyMention[], origin: Origin): ResolvedMention[] {
  const printedCodes = listUnambiguousCurrencies(mentions);
  const totalCodes = listUnambiguousCurrencies(mentions.filter((mention) => mention.isBesideTotal));
  const reliableCodes = new Set([...totalCodes, ...listRepeatedValues(printedCodes)]);
  const allCodes = new Set(printedCodes);
  return mentions.flatMap((mention) => {
    const codes = listNamedCurrencies(mention.name);
    const currency =
      codes.find((code) => reliableCodes.has(code)) ??
      codes.find((code) => code === origin.countryCurrency) ??
      codes.find((code) => isRegionCurrency(code, origin.region)) ??
      codes.find((code) => allCodes.has(code)) ??
      codes[0];
    return currency ? [{ ...mention, currency }] : [];
  });
}

/** Returns whether one mention is enough: a code on the total, or `€` on a total such as `12,40`. */
function isConclusive(mention: CurrencyMention, { countryCurrency }: Origin): boolean {
  if (!mention.isBesideTotal) {
    return false;
  }
  return !isCurrencySymbol(mention.name) || (mention.hasDecimalComma && !countryCurrency);
}

function selectCurrency(mentions: ResolvedMention[], origin: Origin): CurrencyCode | null {
  const repeatedCurrencies = new Set(listRepeatedValues(mentions.map(({ currency }) => currency)));
  // Any other mention can be the result of one misread character.
  const reliableMentions = mentions.filter(
    (mention) =>
      repeatedCurrencies.has(mention.currency) ||
      mention.currency === origin.countryCurrency ||
      isRegionCurrency(mention.currency, origin.region) ||
      isConclusive(mention, origin),
  );
  const totalCurrency = reliableMentions.find(({ isBesideTotal }) => isBesideTotal)?.currency;
  const candidates = [
    totalCurrency,
    ...reliableMentions.map(({ currency }) => currency),
    origin.countryCurrency,
  ].filter((currency) => currency !== undefined);
  const rules: Record<string, CandidateRule<CurrencyCode>> = {
    isBesideTotal: (currency) => currency === totalCurrency,
    isRepeated: (currency) => repeatedCurrencies.has(currency),
    isOfCountry: (currency) => currency === origin.countryCurrency,
  };
  return selectBestCandidate(candidates, Object.values(rules));
}

/** Returns the currency in which a receipt of `date` was paid. `region` is that of the device. */
export function findCurrency(
  lines: ReceiptLine[],
  date: IsoDate,
  region: string | null,
): CurrencyCode | null {
  const text = lines.map((line) => line.foldedText).join('\n');
  const origin = { countryCurrency: findCountryCurrency(text, region), region };
  const mentions = resolveMentions(listCurrencyMentions(text), origin);
  const currency = selectCurrency(mentions, origin);

  // A Bulgarian receipt that prints both leva and euros, or neither, is in the legal tender.
  const codes = new Set(mentions.map((mention) => mention.currency));
  const isBulgarian =
    currency === 'BGN' || (currency === 'EUR' && origin.countryCurrency === 'BGN');
  const hasOnlyLeva = codes.has('BGN') && !codes.has('EUR');
  const isLegalTender = LEVA_PER_EURO.test(text) || (isBulgarian && !hasOnlyLeva);
  return isLegalTender ? getBulgarianCurrency(date) : currency;
}
