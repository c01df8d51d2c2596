import { applyTemplate } from '../../domain/day/applyTemplate';
import type { WatchCommand } from '../../domain/watch/WatchCommand';
import { parseWatchCommand } from '../../domain/watch/parseWatchCommand';
import type { Transaction } from '../../infrastructure/database/Database';
import {
  readDeviceSetting,
  updateDeviceSetting,
} from '../../infrastructure/database/deviceSettings';
import { findVersionedRecord } from '../../infrastructure/database/readRecords';
import { readCatalog } from '../../infrastructure/database/repositories/catalogRepository';
import { LocalizedError } from '../LocalizedError';
import type { ServiceContext } from '../ServiceContext';
import { updateDays } from '../days/updateDays';
import { WATCH_SETTING } from './watchSetting';

interface ParsedMessage {
  id: string;
  /** `null` when the message is invalid. */
  command: WatchCommand | null;
}

async function applyCommand(transaction: Transaction, command: WatchCommand): Promise<void> {
  const { date, tapTime, template } = command;
  // The versioned record also exists for a cleared day.
  const storedDay = await findVersionedRecord(transaction, 'dayEntry', date);
  if (storedDay && storedDay.updatedAt >= tapTime) {
    return;
  }
  const catalog = await readCatalog(transaction);
  try {
    await updateDays({ ...transaction, writeTime: tapTime }, [date], (day) =>
      applyTemplate(day, template, catalog),
    );
  } catch (error) {
    // A LocalizedError is a refusal, such as an archived month, so the command is discarded.
    if (!(error instanceof LocalizedError)) {
      throw error;
    }
  }
}

async function processMessage(transaction: Transaction, message: ParsedMessage): Promise<void> {
  const { lastCommandId } = await readDeviceSetting(transaction, WATCH_SETTING);
  // The message is still queued when the app exited between the commit and the acknowledgement.
  if (message.id === lastCommandId) {
    return;
  }
  if (message.command) {
    await applyCommand(transaction, message.command);
  }
  await updateDeviceSetting(transaction, WATCH_SETTING, { lastCommandId: message.id });
}

/**
 * Applies or discards each queued command in tap order, and acknowledges it. When a write fails,
 * the promise rejects, and that command and the later ones stay queued.
 */
export async function processWatchCommands({ adapters, database }: ServiceContext): Promise<void> {
  const queuedMessages = await adapters.watchBridge.getQueuedCommands();
  const messages = queuedMessages
    .map(({ id, json }) => ({ id, command: parseWatchCommand(json) }))
    .sort((first, second) => (first.command?.tapTime ?? 0) - (second.command?.tapTime ?? 0));

  for (const message of messages) {
    await database.write((transaction) => processMessage(transaction, message));
    await adapters.watchBridge.acknowledgeCommand(message.id);
  }
}
