import { getMonth } from '../../domain/calendar/IsoMonth';
import type { DayEdit } from '../../domain/day/DayEdit';
import {
  readDeviceSetting,
  updateDeviceSetting,
  type DeviceSetting,
} from '../../infrastructure/database/deviceSettings';
import { listArchivedMonths } from '../../infrastructure/database/repositories/archiveRepository';
import type { ServiceContext } from '../ServiceContext';

const UNSAVED_DAY_EDITS_SETTING: DeviceSetting<{ edits: DayEdit[] }> = {
  key: 'unsavedDayEdits',
  defaultValue: { edits: [] },
};

/** Omits the edits of archived months, which can be neither shown nor saved. */
export function loadUnsavedDayEdits({ database }: ServiceContext): Promise<DayEdit[]> {
  return database.read(async (session) => {
    const { edits } = await readDeviceSetting(session, UNSAVED_DAY_EDITS_SETTING);
    const archivedMonths = edits.length > 0 ? await listArchivedMonths(session) : [];
    return edits.filter(({ day }) => !archivedMonths.includes(getMonth(day.date)));
  });
}

export function storeUnsavedDayEdits(
  { database }: ServiceContext,
  edits: DayEdit[],
): Promise<void> {
  return database.write((transaction) =>
    updateDeviceSetting(transaction, UNSAVED_DAY_EDITS_SETTING, { edits }),
  );
}
