import { shiftDate, type IsoDate, type WeekdayIndex } from '../domain/calendar/IsoDate';
import { getFirstDate, type IsoMonth } from '../domain/calendar/IsoMonth';
import type { Cents, CurrencyCode } from '../domain/money/Cents';
import { addFrenchOrdinal } from './addFrenchOrdinal';

const DATE_STYLES = {
  /** Thursday 18 March 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 18 March 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 18 Mar 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 18 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 18/03/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** Thu 18 Mar */
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  long: { month: 'long' },
  short: { month: 'short' },
  withYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** German business documents write these styles as 18.03.2027. */
const NUMERIC_STYLES_IN_GERMAN: DateStyle[] = ['long', 'medium', 'short'];
const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const REFERENCE_SUNDAY: IsoDate = '2023-01-01';

export interface Formatters {
  /** €1,234.50 */
  formatAmount(amount: Cents, currency: CurrencyCode): string;
  /** 1234.50, for a text field or a CSV cell. */
  formatPlainAmount(amount: Cents): string;
  /** €0.636 */
  formatRate(ratePerKm: number, currency: CurrencyCode): string;
  /** 1,234.5 */
  formatNumber(value: number): string;
  /** 1234.5, for a text field or a CSV cell. */
  formatPlainNumber(value: number): string;
  /** 50% for a `percentage` of 50. */
  formatPercentage(percentage: number): string;
  formatDate(date: IsoDate, style: DateStyle): string;
  formatMonth(month: IsoMonth, style: keyof typeof MONTH_STYLES): string;
  formatWeekday(weekday: WeekdayIndex, style: 'long' | 'short' | 'narrow'): string;
  /** Formats the hour and minute of `time` in the device's time zone. */
  formatTime(time: Date | number): string;
}

/** Constructing an Intl formatter is slow on Hermes, so each one is built once. */
function cacheByOptions<Options, Formatter>(
  createFormatter: (options: Options) => Formatter,
): (options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (options) => {
    const cacheKey = JSON.stringify(options);
    const formatter = formatters.get(cacheKey) ?? createFormatter(options);
    formatters.set(cacheKey, formatter);
    return formatter;
  };
}

function createFormatters(locale: string): Formatters {
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  // A calendar day is formatted in UTC, so that the device's time zone cannot shift it.
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  );

  function formatCalendarDay(date: IsoDate, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(options).format(new Date(`${date}T12:00:00Z`));
  }

  return {
    formatAmount: (amount, currency) =>
      getNumberFormat({ style: 'currency', currency, ...TWO_DECIMALS }).format(amount / 100),
    formatPlainAmount: (amount) =>
      getNumberFormat({ useGrouping: false, ...TWO_DECIMALS }).format(amount / 100),
    formatRate: (ratePerKm, currency) =>
      getNumberFormat({
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 4,
      }).format(ratePerKm),
    formatNumber: (value) => getNumberFormat({ maximumFractionDigits: 4 }).format(value),
    formatPlainNumber: (value) =>
      getNumberFormat({ useGrouping: false, maximumFractionDigits: 4 }).format(value),
    formatPercentage: (percentage) =>
      getNumberFormat({ style: 'percent', maximumFractionDigits: 2 }).format(percentage / 100),
    formatDate: (date, style) => {
      const isNumeric = locale.startsWith('de') && NUMERIC_STYLES_IN_GERMAN.includes(style);
      const text = formatCalendarDay(date, DATE_STYLES[isNumeric ? 'numeric' : style]);
      return locale.startsWith('fr') && style !== 'numeric' ? addFrenchOrdinal(text) : text;
    },
    formatMonth: (month, style) => formatCalendarDay(getFirstDate(month), MONTH_STYLES[style]),
    formatWeekday: (weekday, style) =>
      formatCalendarDay(shiftDate(REFERENCE_SUNDAY, weekday), { weekday: style }),
    formatTime: (time) =>
      new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }).format(time),
  };
}

/** Services ask for their formatters on every call, and share them with the screens. */
export const getFormatters = cacheByOptions(createFormatters);
