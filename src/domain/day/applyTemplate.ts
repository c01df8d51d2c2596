import { findById, type Catalog } from '../catalog/Catalog';
import type { DayType } from '../catalog/DayType';
import type { Shortcut } from '../catalog/Shortcut';
import type { DayEntry } from './DayEntry';
import type { DayTemplate } from './DayTemplate';
import { editDay, normalizeHours, setDistance, setPlace } from './editDay';

/** A new template also replaces the distance that an earlier shortcut set. */
function removeShortcutDistance(day: DayEntry): DayEntry {
  return day.kmSource === 'shortcut' ? setDistance(day, null) : day;
}

function applyDayType(day: DayEntry, dayType: DayType, catalog: Catalog): DayEntry {
  const { id: dayTypeId, leaveKind, placeId } = dayType;
  const dayWithType = editDay(day, { dayTypeId, leaveKind, hours: normalizeHours(dayType.hours) });
  if (leaveKind !== 'none') {
    return editDay(setDistance(dayWithType, null), { placeId, allowance: false });
  }
  const hasManualAllowance = day.allowance && !findById(catalog.dayTypes, day.dayTypeId)?.allowance;
  const dayWithPlace = setPlace(
    removeShortcutDistance(dayWithType),
    findById(catalog.places, placeId),
  );
  return editDay(dayWithPlace, { allowance: dayType.allowance || hasManualAllowance });
}

function applyShortcut(day: DayEntry, shortcut: Shortcut, catalog: Catalog): DayEntry {
  const dayType = findById(catalog.dayTypes, shortcut.dayTypeId);
  const place = findById(catalog.places, shortcut.placeId);
  const dayWithType = dayType ? applyDayType(day, dayType, catalog) : day;
  const dayWithPlace = place ? setPlace(removeShortcutDistance(dayWithType), place) : dayWithType;
  if (shortcut.km === null || dayWithPlace.kmSource === 'typed') {
    return dayWithPlace;
  }
  return editDay(dayWithPlace, { km: shortcut.km, kmSource: 'shortcut' });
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
