import { join } from 'node:path';
import { convertFromUkTime } from '@locumfolio/domain';
import { createTestPractice } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import { chooseFile, expect, expectAccessible, test } from './support';

const CALENDAR_PATH = join(__dirname, '../packages/formats/src/calendars/fixtures/google.ics');

test.use({ startTime: convertFromUkTime('2026-10-01', '09:00') });

async function chooseCalendarFile(page: Page): Promise<void> {
  await page.goto('/import-calendar');
  await chooseFile(page.getByRole('button', { name: 'Choose an .ics file' }), CALENDAR_PATH);
}

test('imports checked events from a file as drafts, and offers only the rest next time', async ({
  page,
  openAccount,
}) => {
  const larchgate = createTestPractice({ id: 'larchgate', name: 'Larchgate Medical Centre', colorIndex: 1 });
  await openAccount({ practices: [createTestPractice(), larchgate] });
  await chooseCalendarFile(page);

  await page.getByRole('checkbox', { name: /Tue 6 Oct · 09:00–13:00.*Matches Fernhollow Surgery/ }).click();
  await page.getByRole('checkbox', { name: /Study day/ }).click();
  await page.getByRole('button', { name: 'Choose practice' }).click();
  await page.getByRole('radio', { name: /Larchgate/ }).click();
  await page.getByLabel('End time on Thu 22 Oct').fill('12:00');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add 2 draft shifts' }).click();

  await expect(page.getByRole('checkbox', { name: /Fernhollow Surgery.*09:00–13:00.*£409\.00/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Larchgate Medical Centre.*09:00–12:00.*£309\.00/ })).toBeChecked();
  await page.getByRole('button', { name: /^Confirm 2/ }).click();
  await expect(page.getByText('2 shifts confirmed')).toBeVisible();

  await chooseCalendarFile(page);
  await expect(page.getByRole('checkbox', { name: /Tue 6 Oct.*Already imported/ })).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: /Tue 20 Oct/ })).toBeEnabled();
});
