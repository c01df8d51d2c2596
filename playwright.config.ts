import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from './dev/automation/simulatedPhone';
import { getLaunchOptions } from './dev/launchChromium';
import { getStaticPreviewPorts, toLoopbackUrl } from './dev/ports';

const runningPreviewUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  globalSetup: runningPreviewUrl ? undefined : './test/e2e/support/startPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: runningPreviewUrl || toLoopbackUrl(getStaticPreviewPorts().preview),
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
});
