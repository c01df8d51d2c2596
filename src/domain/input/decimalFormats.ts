import { MAX_AMOUNT_CENTS, MAX_KM_PER_DAY, MAX_KM_PER_YEAR, MAX_RATE_PER_KM } from '../limits';
import { CURRENCY_CODES } from '../money/currencyCodes';
import type { DecimalFormat } from './parseDecimalInput';

const CURRENCY_SYMBOL =
  /^([a-z]{0,2}\p{Sc}|(euros?|lei|leu|fr|kr|zł|лв|грн|руб|р|евро|євро)\.?)$/iu;
const KILOMETRE_UNIT = /^(kms?|км)\.?$/i;
const PER_KILOMETRE = / ?\/ ?(km|км)$/i;

function isCurrency(text: string): boolean {
  return CURRENCY_SYMBOL.test(text) || CURRENCY_CODES.includes(text.toUpperCase());
}

/** In currency units. `parseAmountInput` converts the value to cents. */
export const AMOUNT_FORMAT: DecimalFormat = {
  maxValue: MAX_AMOUNT_CENTS / 100,
  maxFractionDigits: 2,
  isUnit: isCurrency,
};

export const DAILY_DISTANCE_FORMAT: DecimalFormat = {
  maxValue: MAX_KM_PER_DAY,
  maxFractionDigits: 2,
  isUnit: (text) => KILOMETRE_UNIT.test(text),
};

export const YEARLY_DISTANCE_FORMAT: DecimalFormat = {
  ...DAILY_DISTANCE_FORMAT,
  maxValue: MAX_KM_PER_YEAR,
};

export const MILEAGE_RATE_FORMAT: DecimalFormat = {
  maxValue: MAX_RATE_PER_KM,
  maxFractionDigits: 4,
  isUnit: (text) => {
    const currency = text.replace(PER_KILOMETRE, '');
    return currency === '' || isCurrency(currency);
  },
};

export const PERCENTAGE_FORMAT: DecimalFormat = {
  maxValue: 100,
  maxFractionDigits: 2,
  isUnit: (text) => text === '%',
};
