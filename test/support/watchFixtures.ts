import { parseISO } from 'date-fns/parseISO';
import type { WatchCommand } from '../../src/domain/watch/WatchCommand';
import { createTestContext, type TestContext } from './createTestContext';
import { seedRecordFixtures } from './seedRecords';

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
  await seedRecordFixtures(context, ['category', 'place', 'dayType', 'shortcut']);
  return context;
}
