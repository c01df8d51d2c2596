import { DAYS_PER_WEEK, shiftDate, toIsoDate } from '../../domain/calendar/IsoDate';
import { getMonth, type IsoMonth } from '../../domain/calendar/IsoMonth';
import { findById, type Catalog } from '../../domain/catalog/Catalog';
import { getDayEntry, sumHours, type DayEntry } from '../../domain/day/DayEntry';
import type { WatchDay, WatchLabels, WatchState } from '../../domain/watch/WatchState';
import { buildRingSegments } from '../../domain/watch/buildRingSegments';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import type { Localization } from '../../i18n/createLocalization';
import { readDeviceSetting } from '../../infrastructure/database/deviceSettings';
import { listArchivedMonths } from '../../infrastructure/database/repositories/archiveRepository';
import { readCatalog } from '../../infrastructure/database/repositories/catalogRepository';
import { listDaysBetween } from '../../infrastructure/database/repositories/monthRepository';
import type { ServiceContext } from '../ServiceContext';
import { loadLocalization } from '../preferences/preferences';
import { buildWatchSections } from './buildWatchSections';
import { WATCH_SETTING } from './watchSetting';

/** The watch stays usable for this many days without a launch of the phone app. */
const SENT_DAY_COUNT = DAYS_PER_WEEK;

function buildDaySummary(day: DayEntry, catalog: Catalog, { t }: Localization): string {
  if (day.leaveKind !== 'none') {
    return t(`common.leaveKind.${day.leaveKind}`);
  }
  const dayType = findById(catalog.dayTypes, day.dayTypeId);
  const place = findById(catalog.places, day.placeId);
  return [dayType?.name, place?.name].filter(Boolean).join(' · ');
}

function buildDay(
  day: DayEntry,
  catalog: Catalog,
  archivedMonths: IsoMonth[],
  localization: Localization,
): WatchDay {
  return {
    date: day.date,
    title: capitalizeFirstLetter(localization.formatDate(day.date, 'shortWithWeekday')),
    status: day.status,
    statusLabel: localization.t(`common.dayStatus.${day.status}`),
    hoursLabel: localization.formatHours(sumHours(day.hours)),
    summary: buildDaySummary(day, catalog, localization),
    segments: buildRingSegments(day.hours, catalog.categories),
    isReadOnly: archivedMonths.includes(getMonth(day.date)),
  };
}

function buildLabels({ t }: Localization): WatchLabels {
  return {
    pending: t('watch.pending'),
    replaceTitle: t('watch.replaceTitle'),
    replaceAction: t('watch.replaceAction'),
    cancelAction: t('common.actions.cancel'),
    emptyMessage: t('watch.emptyMessage'),
    readOnlyMessage: t('watch.readOnlyMessage'),
    staleMessage: t('watch.staleMessage'),
  };
}

export async function loadWatchState(context: ServiceContext): Promise<WatchState> {
  const localization = await loadLocalization(context);
  const today = toIsoDate(context.adapters.clock.getCurrentTime());
  const dates = Array.from({ length: SENT_DAY_COUNT }, (_, index) => shiftDate(today, index));

  return context.database.read(async (session) => {
    const catalog = await readCatalog(session);
    const archivedMonths = await listArchivedMonths(session);
    const storedDays = await listDaysBetween(session, today, shiftDate(today, SENT_DAY_COUNT - 1));
    const { lastCommandId } = await readDeviceSetting(session, WATCH_SETTING);
    return {
      days: dates.map((date) =>
        buildDay(getDayEntry(storedDays, date), catalog, archivedMonths, localization),
      ),
      sections: buildWatchSections(catalog, localization),
      labels: buildLabels(localization),
      lastCommandId,
    };
  });
}
