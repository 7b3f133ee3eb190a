import {
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestProfile,
  createTestShift,
  TEST_PRACTICE_ID,
} from '@locumfolio/domain/testing';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '../../testing';

const DETAIL_PATH = `/practice/${TEST_PRACTICE_ID}`;
const EDITOR_PATH = `/edit-practice/${TEST_PRACTICE_ID}`;
const practices = [
  createTestPractice(),
  createTestPractice({ id: 'ossery', name: 'Ossery Health Centre', address: '' }),
];

describe('the Practices tab', () => {
  it('adds the first practice from the empty state', async () => {
    await renderApp({ path: '/practices', records: { practices: [] } });
    await pressButton('Add practice');
    await typeText('Name', 'Tarnwick Medical');
    await typeText('Session rate', '£425');
    await typeText('One-way distance', '4.5');
    await pressButton('Save practice');
    expect(await screen.findByText('£425.00 a session · 4.5 miles')).toBeOnTheScreen();
  });

  it('searches by address', async () => {
    await renderApp({ path: '/practices', records: { practices } });
    await pressButton('Search');
    await typeText('Search practices', 'otley');
    expect(screen.getByText('Fernhollow Surgery')).toBeOnTheScreen();
    expect(screen.queryByText('Ossery Health Centre')).not.toBeOnTheScreen();
  });

  it('shows the unpaid balance of a practice', async () => {
    const invoices = [createTestInvoice({ payments: [createTestPayment({ amountPence: 15_000 })] })];
    await renderApp({ path: '/practices', records: { invoices } });
    expect(await screen.findByText('£250.00')).toBeOnTheScreen();
  });

  it('lists archived practices under their own heading', async () => {
    await renderApp({ path: '/practices', records: { practices: [createTestPractice({ archived: true })] } });
    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  });

  it('shows the chosen practice beside the list on a wide screen', async () => {
    await renderApp({ path: '/practices', records: { practices }, width: 1280 });
    await pressButton(/Ossery Health Centre/);
    expect(await screen.findByRole('heading', { name: 'Ossery Health Centre' })).toBeOnTheScreen();
  });
});

describe('the practice editor', () => {
  it('requires a name', async () => {
    await renderApp({ path: '/edit-practice' });
    await pressButton('Save practice');
    expect(screen.getByText('Enter the practice’s name')).toBeOnTheScreen();
  });

  it('keeps a rate that another device changed while it was open', async () => {
    const app = await renderApp({ path: EDITOR_PATH });
    await typeText('Payment terms', '14');
    await app.pullRecord({ kind: 'practices', record: createTestPractice({ hourlyRatePence: 12_000 }) });
    await pressButton('Save practice');
    expect(app.getData().practices.get(TEST_PRACTICE_ID)).toMatchObject({
      paymentTermsDays: 14,
      hourlyRatePence: 12_000,
    });
  });

  it('saves what the user typed after another device deleted the practice', async () => {
    const app = await renderApp({ path: EDITOR_PATH });
    await typeText('Payment terms', '14');
    await app.pullRecord({ kind: 'practices', record: createTestPractice({ deleted: true }) });
    await pressButton('Save practice');
    expect(app.getData().practices.get(TEST_PRACTICE_ID)).toMatchObject({ paymentTermsDays: 14 });
  });

  it('saves the invoicing terms', async () => {
    const app = await renderApp({ path: EDITOR_PATH });
    await typeText('Payment terms', '14');
    await typeText('Purchase order reference', 'PO-77');
    await typeText('Billing address', '2 Mill Yard');
    await pressButton('Save practice');
    expect(app.getData().practices.get(TEST_PRACTICE_ID)).toMatchObject({
      paymentTermsDays: 14,
      purchaseOrderReference: 'PO-77',
      billingAddress: '2 Mill Yard',
    });
  });

  it('hides the pension fields while the pension is off', async () => {
    await renderApp({ path: EDITOR_PATH });
    expect(screen.queryByLabelText('Practice code')).not.toBeOnTheScreen();
  });

  it('saves the pension fields while the pension is on', async () => {
    const app = await renderApp({
      path: EDITOR_PATH,
      records: { profile: createTestProfile({ pensionEnabled: true }) },
    });
    await typeText('Practice code', 'b86001');
    await pressControl('switch', 'Pension work here');
    await pressButton('Save practice');
    expect(app.getData().practices.get(TEST_PRACTICE_ID)).toMatchObject({ practiceCode: 'B86001', pensionable: true });
  });
});

describe('the practice page', () => {
  it('shows the effective hourly rate', async () => {
    const shifts = [createTestShift({ rateType: 'session', ratePence: 42_500, payPence: 42_500 })];
    await renderApp({ path: DETAIL_PATH, records: { shifts } });
    expect(await screen.findByText('£106.25/h')).toBeOnTheScreen();
  });

  it('offers to archive a practice in use instead of deleting it', async () => {
    const app = await renderApp({ path: DETAIL_PATH, records: { shifts: [createTestShift()] } });
    await pressButton('More');
    await pressButton(/Delete practice/);
    await pressButton('Archive practice');
    expect(app.getData().practices.get(TEST_PRACTICE_ID)?.archived).toBe(true);
  });

  it('restores an archived practice', async () => {
    const app = await renderApp({
      path: DETAIL_PATH,
      records: { practices: [createTestPractice({ archived: true })] },
    });
    await pressButton('More');
    await pressButton(/Restore/);
    expect(app.getData().practices.get(TEST_PRACTICE_ID)?.archived).toBe(false);
  });

  it('undoes the deletion of an unused practice', async () => {
    const app = await renderApp({ path: DETAIL_PATH });
    await pressButton('More');
    await pressButton(/Delete practice/);
    expect(app.getData().practices.size).toBe(0);
    await pressButton('Undo');
    expect(app.getData().practices.size).toBe(1);
  });
});
