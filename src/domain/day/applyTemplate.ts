import { findById, type Catalog } from '../catalog/Catalog';
import type { DayType } from '../catalog/DayType';
import type { Shortcut } from '../catalog/Shortcut';
import type { DayEntry } from './DayEntry';
import type { DayTemplate } from './DayTemplate';
import { editDay, normalizeHours, setDistance, setPlace } from './editDay';

/** The distance of an earlier shortcut must not outlive the template that replaces it. */
function removeShortcutDistance(day: DayEntry): DayEntry {
  return day.kmSource === 'shortcut' ? setDistance(day, null) : day;
}

function applyDayType(day: DayEntry, dayType: DayType, catalog: Catalog): DayEntry {
  const { id: dayTypeId, leaveKind, placeId } = dayType;
  const typedDay = editDay(day, { dayTypeId, leaveKind, hours: normalizeHours(dayType.hours) });
  if (leaveKind !== 'none') {
    return editDay(setDistance(typedDay, null), { placeId, allowance: false });
  }
  const hasManualAllowance = day.allowance && !findById(catalog.dayTypes, day.dayTypeId)?.allowance;
  const placedDay = setPlace(removeShortcutDistance(typedDay), findById(catalog.places, placeId));
  return editDay(placedDay, { allowance: dayType.allowance || hasManualAllowance });
}

function applyShortcut(day: DayEntry, shortcut: Shortcut, catalog: Catalog): DayEntry {
  const dayType = findById(catalog.dayTypes, shortcut.dayTypeId);
  const place = findById(catalog.places, shortcut.placeId);
  const typedDay = dayType ? applyDayType(day, dayType, catalog) : day;
  const placedDay = place ? setPlace(removeShortcutDistance(typedDay), place) : typedDay;
  if (shortcut.km === null || placedDay.kmSource === 'typed') {
    return placedDay;
  }
  return editDay(placedDay, { km: shortcut.km, kmSource: 'shortcut' });
}

/** Fills in `day` from a day type or a shortcut. A deleted `template` leaves it unchanged. */
export function applyTemplate(day: DayEntry, template: DayTemplate, catalog: Catalog): DayEntry {
  if (template.kind === 'shortcut') {
    const shortcut = findById(catalog.shortcuts, template.id);
    return shortcut ? applyShortcut(day, shortcut, catalog) : day;
  }
  const dayType = findById(catalog.dayTypes, template.id);
  return dayType ? applyDayType(day, dayType, catalog) : day;
}
