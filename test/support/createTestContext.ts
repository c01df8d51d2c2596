import type { DeviceAdapters } from '../../src/infrastructure/device/DeviceAdapters';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { openServiceContext } from '../../src/services/startup/openServiceContext';
import { createFakeAdapters } from './adapters/createFakeAdapters';
import type { FakeAdapters } from './adapters/createFakeAdapters';

export interface TestContext extends ServiceContext {
  adapters: FakeAdapters;
}

/**
 * Opens a migrated and seeded database on fake adapters.
 * `createTestContext(context.adapters)` simulates a restart of the same phone.
 */
export async function createTestContext(
  overrides: Partial<DeviceAdapters> = {},
): Promise<TestContext> {
  const adapters = Object.assign(createFakeAdapters(), overrides);
  const { database } = await openServiceContext(adapters);
  return { adapters, database };
}
