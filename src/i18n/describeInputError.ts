import type { DecimalFormat } from '../domain/input/parseDecimalInput';
import type { HoursErrorCode } from '../domain/input/parseHoursInput';
import type { Localization } from './createLocalization';

/** Returns the message shown under a numeric field for `errorCode`. */
export function describeInputError(
  errorCode: HoursErrorCode,
  format: DecimalFormat,
  { t, formatNumber }: Localization,
): string {
  return t(`common.input.${errorCode}`, {
    max: formatNumber(format.maxValue),
    digits: format.maxFractionDigits,
  });
}
