import { shiftDate, type IsoDate } from '../../src/domain/calendar/IsoDate';
import { getFirstDate, getMonth, type IsoMonth } from '../../src/domain/calendar/IsoMonth';
import type { Receipt } from '../../src/domain/receipt/Receipt';
import { suggestClaimedAmount } from '../../src/domain/receipt/claimedAmount';
import { createReceiptPath } from '../../src/domain/receipt/receiptFiles';
import { DEFAULT_CATEGORIES } from '../../src/domain/records/defaultRecords';
import type { DeviceAdapters } from '../../src/infrastructure/device/DeviceAdapters';
import { calculateChecksum } from '../../src/services/files/calculateChecksum';
import { drawPurchaseReceipt } from './drawPurchaseReceipt';
import { RATE_PERIOD } from './sampleCatalog';
import {
  calculatePurchaseTotal,
  MONTHLY_PURCHASES,
  UNREVIEWED_PURCHASE,
  type Purchase,
} from './samplePurchases';

const CLAIM_RULES = { categories: DEFAULT_CATEGORIES, ratePeriod: RATE_PERIOD };

async function createConfirmedReceipt(
  { cryptography, fileStorage }: DeviceAdapters,
  purchase: Purchase,
  date: IsoDate,
): Promise<Receipt> {
  const id = cryptography.createUuid();
  const imagePath = createReceiptPath(id, 'jpg');
  const imageBytes = await fileStorage.readBytes(drawPurchaseReceipt(purchase, date));
  await fileStorage.writeBytes(fileStorage.getDocumentUri(imagePath), imageBytes);

  const { name: merchant, categoryId } = purchase.shop;
  const invoiceAmount = calculatePurchaseTotal(purchase);
  const invoice = { invoiceAmount, invoiceCurrency: RATE_PERIOD.currency, categoryId };
  return {
    id,
    month: getMonth(date),
    imagePath,
    fileHash: await calculateChecksum(cryptography, imageBytes),
    merchant,
    date,
    ...invoice,
    claimedAmount: suggestClaimedAmount(invoice, CLAIM_RULES),
    claimCurrency: RATE_PERIOD.currency,
    status: 'confirmed',
    suggested: {
      merchant,
      date,
      amount: invoiceAmount,
      currency: null,
      categoryId,
      recognizedMerchant: merchant,
      learnedFields: [],
    },
    order: 0,
  };
}

/** Stores the images and returns the receipts: those dated before `today`, and one to review. */
export async function createSampleReceipts(
  adapters: DeviceAdapters,
  months: IsoMonth[],
  today: IsoDate,
): Promise<Receipt[]> {
  const pastPurchases = months
    .flatMap((month, monthIndex) =>
      Object.entries(MONTHLY_PURCHASES[monthIndex] ?? {}).map(([dayOfMonth, purchase]) => ({
        purchase,
        date: shiftDate(getFirstDate(month), Number(dayOfMonth) - 1),
      })),
    )
    .filter(({ date }) => date < today);
  const receipts = await Promise.all(
    pastPurchases.map(({ purchase, date }) => createConfirmedReceipt(adapters, purchase, date)),
  );

  const yesterday = shiftDate(today, -1);
  const unreviewedDate = getMonth(yesterday) === getMonth(today) ? yesterday : today;
  const latestReceipt = await createConfirmedReceipt(adapters, UNREVIEWED_PURCHASE, unreviewedDate);
  receipts.push({ ...latestReceipt, status: 'needsReview', claimCurrency: null });
  return receipts.map((receipt, order) => ({ ...receipt, order }));
}
