import { addDays } from '@locumfolio/domain';
import { createTestPractice, createTestShift, TEST_TODAY } from '@locumfolio/domain/testing';
import { downloadFile, expect, expectAccessible, test } from './support';

const practices = Array.from({ length: 8 }, (_, index) =>
  createTestPractice({ id: `practice-${index + 1}`, name: `Surgery ${index + 1}`, colorIndex: index }),
);
const dailyShifts = Array.from({ length: 120 }, (_, index) =>
  createTestShift({ date: addDays(TEST_TODAY, index - 40) }),
);

test('saves a usual shift in three taps from Home, with eight practices', async ({ page, openAccount }) => {
  const usualShift = createTestShift({ practiceId: 'practice-8', end: '13:30', breakMinutes: 30, claimMileage: true });
  await openAccount({ practices, shifts: [usualShift] });

  await page.getByRole('button', { name: 'Add shift' }).click();
  const lastPractice = page.getByRole('button', { name: /^Surgery 8/ });
  await expect(lastPractice).toBeInViewport();
  await lastPractice.click();
  await page.getByRole('button', { name: 'Save shift' }).click();

  await expect(page.getByText('Shift saved for Sun 10 Jan')).toBeVisible();
  await page.goto('/shifts');
  await expect(
    page.getByRole('button', { name: 'Sun 10 Jan, Surgery 8, 09:00–13:30 · 4 h, £409.00, Logged' }),
  ).toBeVisible();
});

test('adds a practice from the shift editor without losing the form @wide', async ({ page, openAccount }) => {
  await openAccount();
  await page.getByRole('button', { name: 'Add shift' }).click();
  await page.getByLabel('End time').fill('11:00');
  await page.getByLabel('Notes').fill('Room 4');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Practice, Fernhollow Surgery' }).click();
  await page.getByRole('button', { name: 'Add a practice' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Tarnwick Medical');
  await page.getByLabel('Hourly rate').fill('85');
  await page.getByRole('button', { name: 'Save practice' }).click();

  await expect(page.getByRole('button', { name: 'Practice, Tarnwick Medical' })).toBeVisible();
  await expect(page.getByText('Pay £170.00')).toBeVisible();
  await expect(page.getByLabel('Notes')).toHaveValue('Room 4');
});

test('opens a long diary near today @wide', async ({ page, openAccount }) => {
  await openAccount({ shifts: dailyShifts });
  await page.goto('/shifts');
  await expect(page.getByRole('button', { name: /^Mon 11 Jan,/ })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Sat 9 Jan,/ })).toBeInViewport();
  await expectAccessible(page);
});

test('downloads the diary as a calendar file', async ({ page, openAccount }) => {
  await openAccount({ shifts: [createTestShift()] });
  await page.goto('/shifts');
  await page.getByRole('button', { name: 'More' }).click();
  const file = await downloadFile(page.getByRole('button', { name: /Export diary/ }));
  expect(file.name).toBe('Locumfolio diary.ics');
  expect(file.bytes.toString()).toContain('DTSTART:20270104T090000Z');
});

test('keeps a long diary virtualised and in position behind the editor', async ({ page, openAccount }) => {
  await openAccount({ shifts: dailyShifts });
  await page.goto('/shifts');
  const row = page.getByRole('button', { name: /^Sat 9 Jan,/ });
  await row.click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(row).toBeInViewport();
  expect(await page.getByRole('button', { name: /Logged$/ }).count()).toBeLessThan(dailyShifts.length / 2);
});

test('keeps the month’s heading above its rows while scrolling', async ({ page, openAccount }) => {
  await openAccount({ shifts: dailyShifts });
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await page.getByRole('button', { name: /^Sat 9 Jan,/ }).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('button', { name: /^Thu 10 Dec,/ })).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeInViewport();
});

test('ends the diary at its earliest shift', async ({ page, openAccount }) => {
  await openAccount({ shifts: dailyShifts });
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await page.getByRole('button', { name: /^Sat 9 Jan,/ }).hover();
  await page.mouse.wheel(0, 100_000);
  await expect(page.getByRole('button', { name: /^Tue 1 Dec,/ })).toBeInViewport();
});

test('reaches rows beyond the viewport with the Tab key', async ({ page, openAccount }) => {
  await openAccount({ shifts: dailyShifts });
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await page.getByRole('button', { name: /^Sat 9 Jan,/ }).focus();
  for (let pressCount = 0; pressCount < 30; pressCount++) await page.keyboard.press('Tab', { delay: 30 });
  await expect(page.getByRole('button', { name: /^Thu 10 Dec,/ })).toBeFocused();
});

test('scrolls to a shift that was saved far from today', async ({ page, openAccount }) => {
  await openAccount({ shifts: dailyShifts });
  await page.goto('/shifts');
  await page.getByRole('button', { name: 'Add shift' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2026-12-02');
  await page.getByRole('radio', { name: 'Afternoon' }).click();
  await page.getByRole('button', { name: 'Save shift' }).click();
  await expect(page.getByRole('button', { name: /^Wed 2 Dec, Fernhollow Surgery, 14:00/ })).toBeInViewport();
});

test('scrolls to a shift that was saved while the diary was hidden', async ({ page, openAccount }) => {
  await openAccount({ shifts: dailyShifts });
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Add shift' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2026-12-02');
  await page.getByRole('radio', { name: 'Afternoon' }).click();
  await page.getByRole('button', { name: 'Save shift' }).click();
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await expect(page.getByRole('button', { name: /^Wed 2 Dec, Fernhollow Surgery, 14:00/ })).toBeInViewport();
});

test('keeps the diary in position while another tab is open', async ({ page, openAccount }) => {
  await openAccount({ shifts: dailyShifts });
  await page.getByRole('tab', { name: 'Shifts' }).click();
  const row = page.getByRole('button', { name: /^Sat 9 Jan,/ });
  await expect(row).toBeInViewport();
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await expect(row).toBeInViewport();
});

test('a long practice name stays within a 320 px page', async ({ page, openAccount }) => {
  const practice = createTestPractice({ name: 'Llanfairpwllgwyngyllgogerych Health Centre' });
  await page.setViewportSize({ width: 320, height: 640 });
  await openAccount({ practices: [practice] });

  await page.goto(`/practice/${practice.id}`);

  await expect(page.getByRole('heading', { name: practice.name })).toBeInViewport({ ratio: 1 });
});
