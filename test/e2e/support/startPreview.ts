import { buildStaticPreview } from '../../../dev/automation/buildStaticPreview';
import { serveStaticPreview } from '../../../dev/automation/serveStaticPreview';
import { createTemporaryDatabase } from '../../support/sync/createTemporaryDatabase';

/** Playwright's global setup. It returns the global teardown. */
export default async function startPreview(): Promise<() => Promise<void>> {
  const database = await createTemporaryDatabase();
  try {
    await buildStaticPreview();
    const preview = await serveStaticPreview(database.url);
    return async () => {
      await preview.close();
      await database.dropDatabase();
    };
  } catch (error) {
    await database.dropDatabase();
    throw error;
  }
}
