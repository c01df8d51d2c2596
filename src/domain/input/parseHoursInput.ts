import { HOURS_STEP, MAX_HOURS_PER_DAY } from '../limits';
import {
  normalizeInputText,
  parseDecimalInput,
  type DecimalErrorCode,
  type DecimalFormat,
  type DecimalResult,
} from './parseDecimalInput';

export type HoursErrorCode = DecimalErrorCode | 'notQuarterHour';
export type HoursResult = { value: number } | { errorCode: HoursErrorCode };

const MINUTES_PER_HOUR = 60;
const HOUR_UNIT = String.raw`(?:h|hrs?|hours?|heures?|horas?|std|stunden?|or[eă]|ч|час(?:а|ов)?|год)\.?`;
const MINUTE_UNIT = String.raw`(?:m|mn|min|mins|мин|хв)\.?`;
const HOURS_AND_MINUTES = new RegExp(
  String.raw`^(\d{1,2}) ?(?::|${HOUR_UNIT}) ?([0-5]?\d) ?(?:${MINUTE_UNIT}|${HOUR_UNIT})?$`,
  'i',
);
const MINUTES_ONLY = new RegExp(String.raw`^(\d{1,4}) ?${MINUTE_UNIT}$`, 'i');

export const HOURS_FORMAT: DecimalFormat = {
  maxValue: MAX_HOURS_PER_DAY,
  maxFractionDigits: 4,
  isUnit: (text) => new RegExp(`^${HOUR_UNIT}$`, 'i').test(text),
};

function parseDuration(text: string): DecimalResult {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours) {
    return { value: Number(hours) + Number(minutes) / MINUTES_PER_HOUR };
  }
  const [, totalMinutes] = MINUTES_ONLY.exec(text) ?? [];
  if (totalMinutes) {
    return { value: Number(totalMinutes) / MINUTES_PER_HOUR };
  }
  return parseDecimalInput(text, HOURS_FORMAT);
}

/** Parses `7.5`, `7,5`, `7:30`, `7h30` or `45 min` into a multiple of a quarter hour. */
export function parseHoursInput(text: string): HoursResult {
  const result = parseDuration(normalizeInputText(text));
  if ('errorCode' in result) {
    return result;
  }
  if (result.value > MAX_HOURS_PER_DAY) {
    return { errorCode: 'tooLarge' };
  }
  return result.value % HOURS_STEP === 0 ? result : { errorCode: 'notQuarterHour' };
}
