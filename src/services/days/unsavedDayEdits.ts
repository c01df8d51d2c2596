import type { DayEdit } from '../../domain/day/DayEdit';
import {
  readDeviceSetting,
  updateDeviceSetting,
  type DeviceSetting,
} from '../../infrastructure/database/deviceSettings';
import type { ServiceContext } from '../ServiceContext';

const UNSAVED_DAY_EDITS_SETTING: DeviceSetting<{ edits: DayEdit[] }> = {
  key: 'unsavedDayEdits',
  defaultValue: { edits: [] },
};

export async function loadUnsavedDayEdits({ database }: ServiceContext): Promise<DayEdit[]> {
  const { edits } = await database.read((session) =>
    readDeviceSetting(session, UNSAVED_DAY_EDITS_SETTING),
  );
  return edits;
}

export function storeUnsavedDayEdits(
  { database }: ServiceContext,
  edits: DayEdit[],
): Promise<void> {
  return database.write((transaction) =>
    updateDeviceSetting(transaction, UNSAVED_DAY_EDITS_SETTING, { edits }),
  );
}
