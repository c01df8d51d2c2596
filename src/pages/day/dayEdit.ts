import type { DayEdit } from '../../domain/day/DayEdit';
import type { DayEntry } from '../../domain/day/DayEntry';
import { setCategoryHours, setDistance } from '../../domain/day/editDay';
import { findExceededLimit } from '../../domain/day/findExceededLimit';
import { DAILY_DISTANCE_FORMAT } from '../../domain/input/decimalFormats';
import { parseDecimalInput } from '../../domain/input/parseDecimalInput';
import { HOURS_FORMAT, parseHoursInput } from '../../domain/input/parseHoursInput';
import type { Localization } from '../../i18n/createLocalization';
import { describeInputError } from '../../i18n/describeInputError';

export function createDayEdit(day: DayEntry): DayEdit {
  return { baseDay: day, day, hoursTexts: {}, distanceText: null };
}

export function setHoursText(edit: DayEdit, categoryId: string, text: string): DayEdit {
  const result = parseHoursInput(text.trim() || '0');
  const day = 'value' in result ? setCategoryHours(edit.day, categoryId, result.value) : edit.day;
  return { ...edit, day, hoursTexts: { ...edit.hoursTexts, [categoryId]: text } };
}

export function setDistanceText(edit: DayEdit, distanceText: string): DayEdit {
  if (distanceText.trim() === '') {
    return { ...edit, day: setDistance(edit.day, null), distanceText: null };
  }
  const result = parseDecimalInput(distanceText, DAILY_DISTANCE_FORMAT);
  return {
    ...edit,
    day: setDistance(edit.day, 'value' in result ? result.value : edit.day.km),
    distanceText,
  };
}

export function findDistanceError(
  { distanceText }: DayEdit,
  localization: Localization,
): string | undefined {
  const result = parseDecimalInput(distanceText ?? '0', DAILY_DISTANCE_FORMAT);
  return 'errorCode' in result
    ? describeInputError(result.errorCode, DAILY_DISTANCE_FORMAT, localization)
    : undefined;
}

/** Returns the message for the first reason why `edit` cannot be saved. */
export function findEditError(edit: DayEdit, localization: Localization): string | undefined {
  for (const text of Object.values(edit.hoursTexts)) {
    const result = parseHoursInput(text.trim() || '0');
    if ('errorCode' in result) {
      return describeInputError(result.errorCode, HOURS_FORMAT, localization);
    }
  }
  const limit = findExceededLimit(edit.day);
  return limit
    ? localization.t(`day.limits.${limit.field}`, { max: limit.max })
    : findDistanceError(edit, localization);
}
