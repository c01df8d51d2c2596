/** Exports the production bundles and checks the modules that their source maps list. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { PROJECT_DIRECTORY, runExpoCli } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|bench|server)\/|^\/src\/.*\.test\.tsx?$/;

function exportBundles(): void {
  runExpoCli(PROJECT_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
    // The Hermes compiler has no binary for Linux on Arm.
    '--no-bytecode',
  ]);
}

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

/** Returns paths that start with `/` at the project directory. */
function listBundledModules(platform: string): string[] {
  const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
  return JSON.parse(readOutputFile(`${bundlePath}.map`)).sources;
}

describe('production bundles', () => {
  before(exportBundles);

  for (const platform of PLATFORMS) {
    it(`includes the app on ${platform}`, () => {
      assert.ok(listBundledModules(platform).includes('/App.tsx'));
    });

    it(`includes no development or test module on ${platform}`, () => {
      const developmentModules = listBundledModules(platform).filter((modulePath) =>
        DEVELOPMENT_MODULE_PATTERN.test(modulePath),
      );

      assert.deepEqual(developmentModules, []);
    });
  }
});
