import { findById, type Catalog } from '../../domain/catalog/Catalog';
import { listTemplates, type DayTemplate } from '../../domain/day/DayTemplate';
import type { WatchIcon, WatchItem, WatchSection } from '../../domain/watch/WatchState';
import type { Localization } from '../../i18n/createLocalization';
import { describeTemplate } from '../../i18n/describeTemplate';

function getIcon(template: DayTemplate, catalog: Catalog): WatchIcon {
  if (template.kind === 'shortcut') {
    return 'shortcut';
  }
  const leaveKind = findById(catalog.dayTypes, template.id)?.leaveKind ?? 'none';
  return leaveKind === 'none' ? 'work' : leaveKind;
}

export function buildWatchSections(catalog: Catalog, localization: Localization): WatchSection[] {
  function buildItems(kind: DayTemplate['kind']): WatchItem[] {
    return listTemplates(catalog)
      .filter((template) => template.kind === kind)
      .map(({ name, ...template }) => ({
        template,
        title: name,
        summary: describeTemplate(template, catalog, localization),
        icon: getIcon(template, catalog),
      }));
  }

  return [
    { title: localization.t('watch.dayTypes'), items: buildItems('dayType') },
    { title: localization.t('watch.shortcuts'), items: buildItems('shortcut') },
  ].filter((section) => section.items.length > 0);
}
