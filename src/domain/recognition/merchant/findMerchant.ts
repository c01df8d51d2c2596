import { MAX_NAME_LENGTH } from '../../limits';
import type { ReceiptLine } from '../text/ReceiptLine';
import { formatMerchantName } from './formatMerchantName';

export function findMerchant(lines: ReceiptLine[]): string | null {
  const line = lines.find(({ text }) => /\p{L}{4}/u.test(text) && !/\d/.test(text));
  return line ? formatMerchantName(line.text.slice(0, MAX_NAME_LENGTH)) : null;
}
