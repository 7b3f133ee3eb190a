import { createTestExpense, createTestProfile, createTestShift } from '@locumfolio/domain/testing';
import { lightPalette } from '@locumfolio/theme';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '../../testing';
import { formatAxisAmount, getAxisMaximumPence } from './chartAxis';

const records = {
  shifts: [
    createTestShift({ date: '2027-01-04', payPence: 60_000 }),
    createTestShift({ date: '2027-01-20', payPence: 40_000 }),
    createTestShift({ date: '2026-12-15', payPence: 30_000 }),
  ],
  expenses: [
    createTestExpense({ description: 'Tarnwick Indemnity', category: 'indemnity', amountPence: 120_000 }),
    createTestExpense({ description: 'Ossery Rail', date: '2026-12-02', amountPence: 2840 }),
  ],
};

function renderFinance(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ records, path: '/finance', ...options });
}

it('shows a negative Kept in red', async () => {
  await renderFinance();
  expect(await screen.findByText('−£200.00')).toHaveStyle({ color: lightPalette.dangerInverse });
});

it('says how much of Earned is still to be worked', async () => {
  await renderFinance();
  expect(await screen.findByText(/£400.00 still to be worked/)).toBeOnTheScreen();
});

it('steps to the previous month', async () => {
  await renderFinance();
  await pressButton('Previous month');
  expect(screen.getByLabelText('Kept £271.60')).toBeOnTheScreen();
});

it('totals the tax year', async () => {
  await renderFinance();
  await pressControl('radio', 'Tax year');
  expect(screen.getByLabelText('Earned £1,300.00')).toBeOnTheScreen();
});

it('shows the figures of a selected bar', async () => {
  await renderFinance();
  await pressControl('radio', 'December 2026: earned £300.00, spent £28.40, kept £271.60');
  expect(screen.getByText('Spent £28.40')).toBeOnTheScreen();
});

it('breaks down Earned by practice', async () => {
  await renderFinance();
  await pressControl('radio', 'Practices');
  expect(screen.getByText('2 shifts')).toBeOnTheScreen();
});

it('searches expenses of every date', async () => {
  await renderFinance();
  await pressButton('Search');
  await typeText('Search expenses', 'rail');
  expect(await screen.findByText('1 match across all dates · £28.40')).toBeOnTheScreen();
});

it('shows both breakdowns in the wide layout', async () => {
  await renderFinance({ width: 1280 });
  expect(await screen.findAllByRole('heading', { name: /Earned by practice|Spent by category/ })).toHaveLength(2);
});

it.each([true, false])('links to the pension only when it is on (%s)', async pensionEnabled => {
  await renderFinance({ records: { profile: createTestProfile({ pensionEnabled }) } });
  await screen.findByText('Tax 2026/27');
  expect(screen.queryAllByRole('button', { name: /NHS pension/ })).toHaveLength(pensionEnabled ? 1 : 0);
});

it.each([
  [0, '£100'],
  [113_000, '£1.2k'],
  [860_000, '£10k'],
])('ends the axis for %i pence at %s', (largestPence, expectedLabel) => {
  expect(formatAxisAmount(getAxisMaximumPence(largestPence))).toBe(expectedLabel);
});
