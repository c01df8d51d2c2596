import Big from 'big.js';
import type { Cents } from '../money/Cents';
import { AMOUNT_FORMAT } from './decimalFormats';
import { parseDecimalInput, type DecimalErrorCode } from './parseDecimalInput';

export type AmountResult = { cents: Cents } | { errorCode: DecimalErrorCode };

/** The French notation `12€50`. */
const EURO_SIGN_AS_SEPARATOR = /(\d)\s?€\s?(\d\d)(?!\d)/;
/** The German notation `12,-`. */
const DASH_AS_ZERO_CENTS = /(\d)[.,][-–]{1,2}(?!\d)/;
/** The notation `$.50`. */
const OMITTED_LEADING_ZERO = /(\p{Sc})([.,]\d)/u;

export function parseAmountInput(text: string): AmountResult {
  const decimalText = text
    .replace(EURO_SIGN_AS_SEPARATOR, '$1,$2')
    .replace(DASH_AS_ZERO_CENTS, '$1,00')
    .replace(OMITTED_LEADING_ZERO, '$1 0$2');
  const result = parseDecimalInput(decimalText, AMOUNT_FORMAT);
  return 'errorCode' in result ? result : { cents: new Big(result.value).times(100).toNumber() };
}
