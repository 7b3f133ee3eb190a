import { createTestExpense, createTestInvoice, createTestPayment, createTestShift } from '@locumfolio/domain/testing';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '../../testing';

const payments = [createTestPayment({ date: '2026-06-01', amountPence: 6_000_000 })];
const records = { invoices: [createTestInvoice({ totalPence: 6_000_000, payments })] };

async function expectEstimate(amountText: string) {
  expect(await screen.findAllByText(amountText)).toHaveLength(2);
}

it('shows the estimate as the headline and at the end of its working', async () => {
  await renderApp({ records, path: '/tax' });
  await expectEstimate('£13,888.60');
});

it('recalculates for Scotland with tax already deducted', async () => {
  await renderApp({ records, path: '/tax' });
  await pressButton(/^Other income and tax paid/);
  await typeText('Tax already deducted', '1,000');
  await pressControl('radio', 'Scotland');
  await pressButton('Update estimate');
  await expectEstimate('£14,638.65');
});

it('labels a year that borrows another year’s rates', async () => {
  await renderApp({ records, path: '/tax' });
  await pressButton('Next tax year');
  expect(await screen.findByText('Some 2027/28 rates aren’t in the app, so 2026/27 rates are used.')).toBeOnTheScreen();
});

it('falls back to the current tax year for a link that it does not recognise', async () => {
  await renderApp({ path: '/tax/soon' });
  expect(await screen.findByRole('heading', { name: 'Tax year 2026/27' })).toBeOnTheScreen();
});

it('says how much unclassified travel is left out beside the mileage allowance', async () => {
  await renderApp({
    records: {
      shifts: [createTestShift({ claimTaxMileage: true })],
      expenses: [createTestExpense({ category: 'travel' })],
    },
    path: '/tax',
  });
  expect(await screen.findByText('£4.80 of travel isn’t counted yet')).toBeOnTheScreen();
});

it('exports the MTD figures', async () => {
  const app = await renderApp({ records, path: '/tax' });
  await pressButton('Export MTD figures');
  const [[file]] = jest.mocked(app.services.sharing.shareFiles).mock.lastCall;
  expect(new TextDecoder().decode(file.bytes)).toContain('2026-04-06,2026-07-05,2026-08-07,60000.00');
});

it('reports a summary that could not be created', async () => {
  await renderApp({
    path: '/tax',
    services: { pdf: { createPdf: () => Promise.reject(new Error('Renderer failed')) } },
  });
  await pressButton('Share tax-year summary');
  expect(await screen.findByText('Couldn’t share the file. Try again.')).toBeOnTheScreen();
});
