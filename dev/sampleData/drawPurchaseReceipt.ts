import { lightFormat } from 'date-fns/lightFormat';
import { toLocalDate, type IsoDate } from '../../src/domain/calendar/IsoDate';
import type { Cents } from '../../src/domain/money/Cents';
import { drawReceiptImage, SEPARATOR_LINE } from './drawReceiptImage';
import { calculatePurchaseTotal, type Purchase } from './samplePurchases';

function formatPriceLine(label: string, amount: Cents): string {
  return `${label}\t${(amount / 100).toFixed(2)}`.replaceAll('.', ',');
}

/** Returns the `data:` URL of a French till receipt for `purchase`. */
export function drawPurchaseReceipt(purchase: Purchase, date: IsoDate): string {
  const { shop, time, items } = purchase;
  const total = calculatePurchaseTotal(purchase);
  const vatAmount = Math.round((total * shop.vatPercentage) / (100 + shop.vatPercentage));
  return drawReceiptImage([
    shop.name.toUpperCase(),
    shop.address,
    '69003 Lyon',
    '',
    `${lightFormat(toLocalDate(date), 'dd/MM/yyyy')}\t${time}`,
    SEPARATOR_LINE,
    ...Object.entries(items).map(([name, price]) => formatPriceLine(name, price)),
    SEPARATOR_LINE,
    formatPriceLine('TOTAL TTC', total),
    formatPriceLine(`dont TVA ${shop.vatPercentage}%`, vatAmount),
    formatPriceLine('CARTE BANCAIRE', total),
    '',
    'Merci de votre visite',
  ]);
}
