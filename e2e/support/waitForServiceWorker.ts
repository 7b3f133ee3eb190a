import type { Page } from '@playwright/test';

/** The worker takes control only after it has cached the whole app. Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, { timeout: 60_000 });
}
