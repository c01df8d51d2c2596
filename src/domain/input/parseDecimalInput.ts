import Big from 'big.js';

export type DecimalErrorCode =
  'required' | 'notANumber' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

export type DecimalResult = { value: number } | { errorCode: DecimalErrorCode };

export interface DecimalFormat {
  maxValue: number;
  maxFractionDigits: number;
  /** Returns whether `text`, found before or after the digits, is this field's unit. */
  isUnit: (text: string) => boolean;
}

const MAX_INPUT_LENGTH = 40;
const GROUP_SIZE = 3;
const PREFIX_NUMBER_SUFFIX = /^((?:\D*[^\d\s.,]\.?)?)\s*([.,]?\d(?:[\d\s.,'’]*\d)?)[.,]?\s*(\D*)$/;
const NEGATIVE_SIGN = /^\D*[-−–(]|[-−–]\D*$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([\s.,'’])\d{3}(?:\1\d{3})*$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns `digits` with a decimal point and no grouping, or `null` when it is malformed. */
function normalizeSeparators(digits: string): string | null {
  if (/^\d+$/.test(digits) || (GROUPED_INTEGER.test(digits) && !SINGLE_GROUP.test(digits))) {
    return digits.replace(/\D/g, '');
  }
  const [, integer = '', separator, fraction] = /^(.*?) ?([.,]) ?(\d+)$/.exec(digits) ?? [];
  if (!separator || integer.includes(separator)) {
    return null;
  }
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  return isIntegerValid ? `0${integer.replace(/\D/g, '')}.${fraction}` : null;
}

/** Returns `text` with ASCII digits, single spaces and no invisible formatting characters. */
export function normalizeInputText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Parses a non-negative number typed with a comma or a dot. The keyboard follows the phone's
 * region and not the app's language, so the language never decides what a separator means.
 */
export function parseDecimalInput(text: string, format: DecimalFormat): DecimalResult {
  const input = normalizeInputText(text);
  if (input === '') {
    return { errorCode: 'required' };
  }
  const match = input.length <= MAX_INPUT_LENGTH ? PREFIX_NUMBER_SUFFIX.exec(input) : null;
  if (!match) {
    return { errorCode: 'notANumber' };
  }
  if (NEGATIVE_SIGN.test(input)) {
    return { errorCode: 'negative' };
  }
  const [, prefix = '', digits = '', suffix = ''] = match;
  const normalizedDigits = normalizeSeparators(digits);
  if (!normalizedDigits || [prefix, suffix].some((affix) => affix && !format.isUnit(affix))) {
    return { errorCode: 'notANumber' };
  }
  if (SINGLE_GROUP.test(digits) && format.maxFractionDigits < GROUP_SIZE) {
    return { errorCode: 'ambiguous' };
  }
  const value = new Big(normalizedDigits);
  if (!value.round(format.maxFractionDigits).eq(value)) {
    return { errorCode: 'tooManyDecimals' };
  }
  return value.gt(format.maxValue) ? { errorCode: 'tooLarge' } : { value: value.toNumber() };
}
