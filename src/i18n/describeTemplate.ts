import { findById, type Catalog } from '../domain/catalog/Catalog';
import { createEmptyDay } from '../domain/day/DayEntry';
import type { DayTemplate } from '../domain/day/DayTemplate';
import { applyTemplate } from '../domain/day/applyTemplate';
import type { Localization } from './createLocalization';
import { describeDay } from './describeDay';

const ANY_DATE = '2000-01-01';

/** Summarises what `template` fills in, such as "Course day · 8 h · Lyon · 124 km". */
export function describeTemplate(
  template: DayTemplate,
  catalog: Catalog,
  localization: Localization,
): string {
  const day = applyTemplate(createEmptyDay(ANY_DATE), template, catalog);
  const dayTypeName =
    template.kind === 'shortcut' && findById(catalog.dayTypes, day.dayTypeId)?.name;
  return [dayTypeName, describeDay(day, catalog, localization)].filter(Boolean).join(' · ');
}
