import { string, type StringSchema } from 'yup';
import { isSameName } from '../../domain/catalog/isSameName';
import { AMOUNT_FORMAT } from '../../domain/input/decimalFormats';
import { parseAmountInput, type AmountResult } from '../../domain/input/parseAmountInput';
import { parseDecimalInput, type DecimalFormat } from '../../domain/input/parseDecimalInput';
import {
  HOURS_FORMAT,
  parseHoursInput,
  type HoursResult,
} from '../../domain/input/parseHoursInput';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { Localization } from '../../i18n/createLocalization';
import { describeInputError } from '../../i18n/describeInputError';

// Each schema except the name's accepts empty text; add `.required(message)` to forbid it.

function createNumericSchema(
  parseText: (text: string) => AmountResult | HoursResult,
  format: DecimalFormat,
  localization: Localization,
): StringSchema {
  return string()
    .trim()
    .test((text, { createError }) => {
      const result = text ? parseText(text) : null;
      if (result && 'errorCode' in result) {
        return createError({ message: describeInputError(result.errorCode, format, localization) });
      }
      return true;
    });
}

export function createDecimalSchema(
  format: DecimalFormat,
  localization: Localization,
): StringSchema {
  return createNumericSchema((text) => parseDecimalInput(text, format), format, localization);
}

export function createAmountSchema(localization: Localization): StringSchema {
  return createNumericSchema(parseAmountInput, AMOUNT_FORMAT, localization);
}

export function createHoursSchema(localization: Localization): StringSchema {
  return createNumericSchema(parseHoursInput, HOURS_FORMAT, localization);
}

export function createShortTextSchema({ t }: Localization): StringSchema {
  return string()
    .trim()
    .max(MAX_NAME_LENGTH, t('common.input.tooLong', { max: MAX_NAME_LENGTH }));
}

export function createNameSchema(
  localization: Localization,
  takenNames: string[] = [],
): StringSchema {
  const { t } = localization;
  return createShortTextSchema(localization)
    .required(t('common.input.required'))
    .test(
      'unique',
      t('common.input.nameTaken'),
      (name = '') => !takenNames.some((takenName) => isSameName(takenName, name)),
    );
}
