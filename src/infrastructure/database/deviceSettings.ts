import { eq } from 'drizzle-orm';
import type { Session, Transaction } from './Database';
import { deviceSettings } from './schema';

/** Declares a JSON object that belongs to this device. */
export interface DeviceSetting<Value extends object> {
  key: string;
  defaultValue: Value;
}

export async function readDeviceSetting<Value extends object>(
  session: Session,
  setting: DeviceSetting<Value>,
): Promise<Value> {
  const [row] = await session.orm
    .select()
    .from(deviceSettings)
    .where(eq(deviceSettings.key, setting.key));
  return { ...setting.defaultValue, ...(row?.value as Partial<Value> | undefined) };
}

export async function updateDeviceSetting<Value extends object>(
  transaction: Transaction,
  setting: DeviceSetting<Value>,
  changes: Partial<Value>,
): Promise<void> {
  const value = { ...(await readDeviceSetting(transaction, setting)), ...changes };
  await transaction.orm
    .insert(deviceSettings)
    .values({ key: setting.key, value })
    .onConflictDoUpdate({ target: deviceSettings.key, set: { value } });
  transaction.changedTopics.add('deviceSetting');
}
