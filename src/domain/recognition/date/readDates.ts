import { isExists } from 'date-fns/isExists';
import type { IsoDate } from '../../calendar/IsoDate';
import { findMonthNumber } from './monthNames';

export interface PrintedDate {
  /** The valid dates that the text can mean, from the likeliest to the least likely. */
  interpretations: IsoDate[];
  /** The text between the previous date on the line and this one. */
  precedingText: string;
}

/** The order of day, month and year in a printed date. */
type FieldOrder = 'dmy' | 'mdy' | 'ymd';

interface DateFormat {
  /** Captures the three fields in their printed order. */
  pattern: RegExp;
  /** From the most common to the least. */
  fieldOrders: FieldOrder[];
}

const CENTURY_START_YEAR = 2000;
const THREE_DIGITS = /\d\D*\d\D*\d/;
const MISREAD_ZERO = /(?<![A-Z])O(?=[\d./-])/g;
const UP_TO_LAST_DATE = /^.*\d[./-]\d+[./-]\d+/;
const SEPARATOR = ' ?[./,-] ?';
const NAME_SEPARATOR = `(?: DEL? |[ ./,'’"”»-]{0,3})`;
const NUMBER = String.raw`(\d\d?)`;
const ORDINAL = String.raw`(\d\d?)(?:ST|ND|RD|TH|ER)?`;
const MONTH_NAME = '(?<![A-ZА-Я])([A-ZА-Я]{3,10})';
const FULL_YEAR = String.raw`(20\d\d)`;
const YEAR = String.raw`(20\d\d|\d\d(?![\d:]|[.,/-]\d\d(?!:))|\d\d(?=\d\d?:))`;

function createFormat(parts: string[], fieldOrders: FieldOrder[]): DateFormat {
  return { pattern: new RegExp(String.raw`(?<!\d[./-]?)${parts.join('')}`, 'g'), fieldOrders };
}

const DATE_FORMATS = [
  createFormat([NUMBER, ' ?[.,] ?', NUMBER, SEPARATOR, YEAR], ['dmy', 'mdy']),
  createFormat([NUMBER, ' ?[/-] ?', NUMBER, SEPARATOR, YEAR], ['dmy', 'mdy', 'ymd']),
  createFormat([FULL_YEAR, SEPARATOR, NUMBER, SEPARATOR, NUMBER], ['ymd']),
  createFormat([ORDINAL, NAME_SEPARATOR, MONTH_NAME, NAME_SEPARATOR, YEAR], ['dmy']),
  createFormat([MONTH_NAME, NAME_SEPARATOR, ORDINAL, "[ .,'’/-]{1,3}", YEAR], ['mdy']),
];

function toDate(fields: string[], fieldOrder: FieldOrder): IsoDate | null {
  const monthText = fields[fieldOrder.indexOf('m')] ?? '';
  const month = Number(monthText) || findMonthNumber(monthText);
  const day = Number(fields[fieldOrder.indexOf('d')]);
  const year = CENTURY_START_YEAR + (Number(fields[fieldOrder.indexOf('y')]) % 100);
  if (!month || !isExists(year, month - 1, day)) {
    return null;
  }
  return [year, month, day].map((field) => String(field).padStart(2, '0')).join('-');
}

/** Returns the dates in `foldedText`. `isMonthFirst` prefers the US order in `03/04/2026`. */
export function readDates(foldedText: string, isMonthFirst: boolean): PrintedDate[] {
  if (!THREE_DIGITS.test(foldedText)) {
    return [];
  }
  const text = foldedText.replace(MISREAD_ZERO, '0');
  return DATE_FORMATS.flatMap(({ pattern, fieldOrders }) => {
    const orders: FieldOrder[] =
      isMonthFirst && fieldOrders.includes('mdy') ? ['mdy', ...fieldOrders] : fieldOrders;
    return [...text.matchAll(pattern)].map((match) => ({
      interpretations: orders.flatMap((fieldOrder) => toDate(match.slice(1), fieldOrder) ?? []),
      precedingText: text.slice(0, match.index).replace(UP_TO_LAST_DATE, ''),
    }));
  });
}
