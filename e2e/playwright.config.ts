import { readPortOffset } from '@locumfolio/dev/emulatorEnvironment';
import { DEV_HOST, getPorts } from '@locumfolio/dev/ports';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';

const VITE_ARGUMENTS = '--config dev/web/vite.config.ts --logLevel warn';

/** Without it, the run builds the dev entry in production mode and serves it with the hosting headers. */
const runningServerUrl = process.env.E2E_BASE_URL;
const baseURL = runningServerUrl ?? `http://${DEV_HOST}:${getPorts(readPortOffset()).web}`;

export default defineConfig({
  testDir: '.',
  outputDir: 'test-results',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
    // Precaching downloads the whole app for each test. Specs that reload while offline allow it.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'wide', grep: /@wide/, use: { viewport: { width: 1280, height: 800 } } },
  ],
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npx vite build ${VITE_ARGUMENTS} && npx vite preview ${VITE_ARGUMENTS}`,
        cwd: '..',
        env: { NODE_ENV: 'production', VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
        url: baseURL,
        timeout: 300_000,
      },
});
