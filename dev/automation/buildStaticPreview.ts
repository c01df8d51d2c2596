import { once } from 'node:events';
import { resolve } from 'node:path';
import { spawnExpo } from '../spawnExpo';

export const STATIC_PREVIEW_DIRECTORY = resolve(__dirname, '../../build/preview');

/** Exports the preview as a minified production bundle. */
export async function buildStaticPreview(): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', STATIC_PREVIEW_DIRECTORY]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export ended with exit code ${exitCode}.`);
  }
}
