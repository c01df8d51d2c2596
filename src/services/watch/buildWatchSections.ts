import { findById, type Catalog } from '../../domain/catalog/Catalog';
import { createEmptyDay, sumHours } from '../../domain/day/DayEntry';
import type { DayTemplate } from '../../domain/day/DayTemplate';
import { applyTemplate } from '../../domain/day/applyTemplate';
import type { WatchIcon, WatchItem, WatchSection } from '../../domain/watch/WatchState';
import type { Localization } from '../../i18n/createLocalization';

/** Describes the result of applying `template` to an empty day, such as "8 h · Campus · 42 km". */
function describeTemplate(
  template: DayTemplate,
  catalog: Catalog,
  localization: Localization,
): string {
  const day = applyTemplate(createEmptyDay(''), template, catalog);
  return [
    day.hours.length > 0 && localization.formatHours(sumHours(day.hours)),
    findById(catalog.places, day.placeId)?.name,
    day.km > 0 && localization.formatDistance(day.km),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Lists the visible day types and the shortcuts, each in the user's order. */
export function buildWatchSections(catalog: Catalog, localization: Localization): WatchSection[] {
  function buildItem(template: DayTemplate, title: string, icon: WatchIcon): WatchItem {
    return { template, title, icon, summary: describeTemplate(template, catalog, localization) };
  }

  const dayTypeItems = catalog.dayTypes
    .filter((dayType) => !dayType.archived)
    .map(({ id, name, leaveKind }) =>
      buildItem({ kind: 'dayType', id }, name, leaveKind === 'none' ? 'work' : leaveKind),
    );
  const shortcutItems = catalog.shortcuts.map(({ id, label }) =>
    buildItem({ kind: 'shortcut', id }, label, 'shortcut'),
  );
  return [
    { title: localization.t('watch.dayTypes'), items: dayTypeItems },
    { title: localization.t('watch.shortcuts'), items: shortcutItems },
  ].filter((section) => section.items.length > 0);
}
