import { parseISO } from 'date-fns/parseISO';
import type { WatchCommand } from '../../src/domain/watch/WatchCommand';
import { saveRecord } from '../../src/infrastructure/database/writeRecords';
import { createTestContext, type TestContext } from './createTestContext';
import { RECORD_FIXTURES } from './fixtures';

/** One hour before the fake clock's initial time. */
export const TAP_TIME = parseISO('2027-03-18T09:00').getTime();

export function createWatchCommandFixture(overrides: Partial<WatchCommand> = {}): WatchCommand {
  return {
    id: 'command-1',
    date: '2027-03-18',
    tapTime: TAP_TIME,
    template: { kind: 'dayType', id: 'course-day' },
    ...overrides,
  };
}

export function queueWatchCommand(context: TestContext, overrides: Partial<WatchCommand> = {}) {
  const command = createWatchCommandFixture(overrides);
  context.adapters.watchBridge.queueCommand({ id: command.id, json: JSON.stringify(command) });
}

/** The database holds the day type "Course day" and the shortcut "Lyon trip". */
export async function createWatchTestContext(): Promise<TestContext> {
  const context = await createTestContext();
  await context.database.write(async (transaction) => {
    for (const type of ['category', 'place', 'dayType', 'shortcut'] as const) {
      await saveRecord(transaction, type, RECORD_FIXTURES[type]);
    }
  });
  return context;
}

export function storeRecord(context: TestContext, type, data) {
  return context.database.write((transaction) => saveRecord(transaction, type, data));
}
