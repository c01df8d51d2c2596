import { addHours } from 'date-fns/addHours';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { toIsoDate, toLocalDate, type IsoDate } from '../calendar/IsoDate';
import { MAX_AMOUNT_CENTS } from '../limits';
import type { Cents, CurrencyCode } from '../money/Cents';
import { sumNumbers } from '../sumNumbers';
import { getBulgarianCurrency } from './currency/getBulgarianCurrency';

export interface FiscalQrCode {
  date: IsoDate;
  amount: Cents;
  currency: CurrencyCode;
}

const DATE = /^20\d\d-?\d\d-?\d\d$/;
const DECIMAL = /^-?\d+([.,]\d\d?)?$/;
/** Fiscal memory number, receipt number, date, time and total. */
const BULGARIAN_CODE = /^\d+\*\d+\*([\d-]{10})\*[\d:]+\*([\d.]+)$/;
/** DSFinV-K: register, process type, gross amounts^payments, two counters, start and end time. */
const GERMAN_CODE = /^V0;[^;]*;Kassenbeleg-V1;Beleg\^([\d._-]+)\^(?:[^;]*;){4}([^;]+)/;
const APRIL_INDEX = 3;
const OCTOBER_INDEX = 9;

/** Returns `NaN` when `text` is not a decimal number. */
function parseCents(text = ''): Cents {
  return DECIMAL.test(text) ? Math.round(Number(text.replace(',', '.')) * 100) : NaN;
}

function createFiscalQrCode(
  dateText: string | undefined,
  amount: Cents,
  currency: CurrencyCode,
): FiscalQrCode | null {
  if (!dateText || !DATE.test(dateText)) {
    return null;
  }
  const date = toLocalDate(dateText);
  const isAmountValid = amount > 0 && amount <= MAX_AMOUNT_CENTS;
  return isValid(date) && isAmountValid ? { date: toIsoDate(date), amount, currency } : null;
}

function findFieldValue(fields: string[], prefix: string): string | undefined {
  return fields.find((field) => field.startsWith(prefix))?.slice(prefix.length);
}

function parsePortugueseCode(text: string): FiscalQrCode | null {
  if (!text.startsWith('A:')) {
    return null;
  }
  const fields = text.split('*');
  const amount = parseCents(findFieldValue(fields, 'O:'));
  return createFiscalQrCode(findFieldValue(fields, 'F:'), amount, 'EUR');
}

function parseUkrainianCode(text: string): FiscalQrCode | null {
  const fields = text.split(/[?&]/);
  const amount = parseCents(findFieldValue(fields, 'sm='));
  return createFiscalQrCode(findFieldValue(fields, 'date='), amount, 'UAH');
}

function parseRussianCode(text: string): FiscalQrCode | null {
  const fields = text.split(/[?&]/);
  if (findFieldValue(fields, 'fn=') === undefined) {
    return null;
  }
  const amount = parseCents(findFieldValue(fields, 's='));
  return createFiscalQrCode(findFieldValue(fields, 't=')?.split('T')[0], amount, 'RUB');
}

function parseBulgarianCode(text: string): FiscalQrCode | null {
  const [, date, total] = BULGARIAN_CODE.exec(text) ?? [];
  return date ? createFiscalQrCode(date, parseCents(total), getBulgarianCurrency(date)) : null;
}

/** Approximates summer time as April to October, since Hermes has no reliable time zone API. */
function toGermanDate(time: Date): IsoDate {
  const isSummerTime = time.getUTCMonth() >= APRIL_INDEX && time.getUTCMonth() <= OCTOBER_INDEX;
  const utcOffsetHours = isSummerTime ? 2 : 1;
  return addHours(time, utcOffsetHours).toISOString().slice(0, 10);
}

function parseGermanCode(text: string): FiscalQrCode | null {
  const [, grossAmountsText = '', endTimeText = ''] = GERMAN_CODE.exec(text) ?? [];
  const grossAmounts = grossAmountsText.split('_').map(parseCents);
  const endTime = parseISO(endTimeText);
  if (!grossAmounts.every(Number.isFinite) || !isValid(endTime)) {
    return null;
  }
  return createFiscalQrCode(toGermanDate(endTime), sumNumbers(grossAmounts), 'EUR');
}

/** Returns the date and total in a fiscal QR code, or `null` for any other or a malformed code. */
export function parseFiscalQrCode(text: string): FiscalQrCode | null {
  const code = text.trim();
  return (
    parsePortugueseCode(code) ??
    parseUkrainianCode(code) ??
    parseRussianCode(code) ??
    parseBulgarianCode(code) ??
    parseGermanCode(code)
  );
}
