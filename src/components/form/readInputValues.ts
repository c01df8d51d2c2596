import { parseAmountInput } from '../../domain/input/parseAmountInput';
import { parseDecimalInput, type DecimalFormat } from '../../domain/input/parseDecimalInput';
import { parseHoursInput } from '../../domain/input/parseHoursInput';
import type { Cents } from '../../domain/money/Cents';

// Each function returns `null` for empty or invalid text. The field's schema reports invalid text.

export function readDecimal(text: string, format: DecimalFormat): number | null {
  const result = parseDecimalInput(text, format);
  return 'value' in result ? result.value : null;
}

export function readAmount(text: string): Cents | null {
  const result = parseAmountInput(text);
  return 'cents' in result ? result.cents : null;
}

export function readHours(text: string): number | null {
  const result = parseHoursInput(text);
  return 'value' in result ? result.value : null;
}
