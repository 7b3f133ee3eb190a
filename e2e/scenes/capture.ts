// `npm run screenshots`: saves every scene to screenshots/SIZE-SCHEME/ and checks it with axe.
import { join } from 'node:path';
import { createWorkHistory } from '@locumfolio/dev/seed/createWorkHistory';
import { DEMO_SIZE } from '@locumfolio/dev/seed/seedDemoAccount';
import { COLLECTION_NAMES } from '@locumfolio/domain';
import { createTestAccount, createTestProfile, createTestShift, TEST_TODAY } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import { clickButton, createUniqueEmail, expect, expectAccessible, signIn, test } from '../support';
import { EMPTY_ACCOUNT_SCENES, listSeededScenes, SIGNED_OUT_SCENES, type Scene } from './scenes';

const LAYOUT_SETTLE_MS = 400;

async function captureScenes(page: Page, scenes: Scene[]) {
  page.on('dialog', dialog => void dialog.accept());
  for (const { name, path, prepare } of scenes) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await prepare?.(page);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
    await page.screenshot({ path: join(__dirname, '../../screenshots', test.info().project.name, `${name}.png`) });
    await expect.soft(expectAccessible(page), name).resolves.toBeUndefined();
  }
}

test('signed out', async ({ page }) => {
  await captureScenes(page, SIGNED_OUT_SCENES);
  await signIn(page, createUniqueEmail());
  await captureScenes(page, [{ name: 'profile-setup', path: '/' }]);
});

test('empty account', async ({ page, openAccount }) => {
  await openAccount({
    practices: [],
    profile: createTestProfile({ entitlement: 'free', payee: '', sortCode: '', accountNumber: '' }),
  });
  await captureScenes(page, EMPTY_ACCOUNT_SCENES);
});

test('seeded account', async ({ page, openAccount }) => {
  const data = createWorkHistory(createTestAccount(), TEST_TODAY, DEMO_SIZE);
  await openAccount({
    profile: data.profile,
    ...Object.fromEntries(COLLECTION_NAMES.map(name => [name, [...data[name].values()]])),
  });
  await captureScenes(page, listSeededScenes(data));
});

test('conflicting edits', async ({ page, openAccount, openSecondBrowser }) => {
  const shift = createTestShift();
  const otherPage = await openSecondBrowser((await openAccount({ shifts: [shift] })).email);
  for (const [devicePage, rate] of [
    [page, '90'],
    [otherPage, '95'],
  ] as const) {
    await devicePage.goto(`/shift/${shift.id}`);
    await devicePage.getByRole('textbox', { name: 'Rate' }).fill(rate);
    await devicePage.context().setOffline(true);
    await clickButton(devicePage, 'Save shift');
    await devicePage.getByText(/^Shift saved/).waitFor();
  }
  for (const devicePage of [otherPage, page]) {
    await devicePage.context().setOffline(false);
    await devicePage.goto('/settings/sync');
    await devicePage.getByText(/^(Everything here is saved|Your records are in sync)/).waitFor();
  }
  await captureScenes(page, [{ name: 'sync-conflict', path: '/settings/sync' }]);
});
