import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: '../test-results',
  timeout: 600_000,
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '../..' },
  projects: VIEWPORTS.flatMap(viewport =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
});
