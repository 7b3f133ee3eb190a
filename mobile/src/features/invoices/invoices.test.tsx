import {
  createInvoice,
  listReceivedPayments,
  markInvoicePaid,
  markInvoiceSent,
  type AccountData,
  type ChangeSet,
  type Invoice,
} from '@locumfolio/domain';
import {
  applyAction,
  createTestAccount,
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestProfile,
  createTestShift,
  TEST_TODAY,
} from '@locumfolio/domain/testing';
import { screen } from '@testing-library/react-native';
import {
  pickDate,
  pickTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitForTabTransition,
} from '../../testing';

const INVOICE_PATH = '/invoice/invoice-1';
const otherPractice = createTestPractice({ id: 'practice-2', name: 'Ashby Clinic' });
const practices = [createTestPractice(), otherPractice];
const shifts = [createTestShift({ id: 'monday' }), createTestShift({ id: 'tuesday', date: '2027-01-05' })];
const pensionRecords = {
  profile: createTestProfile({ pensionEnabled: true }),
  practices: [createTestPractice({ pensionable: true })],
};

/** Records with INV-0001, for the two £400.00 shifts. */
function createInvoiceRecords(status: 'draft' | 'sent' | 'paid', records: ChangeSet = {}): ChangeSet {
  const invoiceId = 'invoice-1';
  const context = { now: 0, today: '2027-01-06', createId: () => invoiceId };
  const request = { shiftIds: ['monday', 'tuesday'] };
  let { data } = applyAction(createInvoice, createTestAccount({ shifts, ...records }), request, context);
  if (status !== 'draft') data = applyAction(markInvoiceSent, data, { invoiceId }).data;
  if (status === 'paid') data = applyAction(markInvoicePaid, data, { invoiceId, date: TEST_TODAY }).data;
  return {
    ...records,
    profile: data.profile,
    shifts: [...data.shifts.values()],
    invoices: [...data.invoices.values()],
  };
}

function listInvoicesByNumber(app: { getData(): AccountData }): Invoice[] {
  return [...app.getData().invoices.values()].sort((left, right) => left.number.localeCompare(right.number));
}

async function chooseMenuItem(name: string | RegExp) {
  await pressButton('More');
  await pressButton(name);
}

describe('the Invoices tab', () => {
  const invoices = [
    createTestInvoice({ number: 'INV-0001', dueDate: '2027-01-04' }),
    createTestInvoice({ number: 'INV-0002', practiceId: otherPractice.id }),
  ];

  it('says what to do when there are no invoices', async () => {
    await renderApp({ path: '/invoices' });
    expect(await screen.findByRole('button', { name: 'New invoice' })).toBeOnTheScreen();
  });

  it('totals the work that is ready to invoice', async () => {
    await renderApp({ records: { shifts }, path: '/invoices' });
    expect(await screen.findByText('£800.00')).toBeOnTheScreen();
  });

  it('filters to overdue invoices', async () => {
    await renderApp({ records: { invoices, practices }, path: '/invoices' });
    await pressControl('radio', 'Overdue');
    expect(screen.getByText('INV-0001 · 6 days late')).toBeOnTheScreen();
    expect(screen.queryByText(/INV-0002/)).toBeNull();
  });

  it('searches by practice', async () => {
    await renderApp({ records: { invoices, practices }, path: '/invoices' });
    await pressButton('Search');
    await typeText('Search invoices', 'ashby');
    expect(screen.getByText(/INV-0002/)).toBeOnTheScreen();
    expect(screen.queryByText(/INV-0001/)).toBeNull();
  });

  it('shows the chosen invoice beside the list in the wide layout', async () => {
    await renderApp({ records: { invoices, practices }, path: '/invoices', width: 1280 });
    await pressButton(/INV-0001/);
    expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
  });
});

describe('New invoice', () => {
  async function saveInvoice() {
    await pressButton('Preview invoice');
    await pressButton('Save invoice');
  }

  it('bills only the checked shifts', async () => {
    const app = await renderApp({ records: { shifts }, path: '/new-invoice' });
    await pressControl('checkbox', /Tue 5 Jan/);
    await saveInvoice();
    expect(listInvoicesByNumber(app)).toMatchObject([{ number: 'INV-0001', shiftIds: ['monday'] }]);
  });

  it('leaves out a shift that another device adds during the preview', async () => {
    const app = await renderApp({ records: { shifts }, path: '/new-invoice' });
    await pressButton('Preview invoice');
    await app.pullRecord({ kind: 'shifts', record: createTestShift({ id: 'wednesday', date: '2027-01-06' }) });
    await pressButton('Save invoice');
    expect(listInvoicesByNumber(app)).toMatchObject([{ shiftIds: ['monday', 'tuesday'] }]);
  });

  it('opens the saved invoice', async () => {
    await renderApp({ records: { shifts }, path: '/new-invoice' });
    await saveInvoice();
    expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
  });

  it('leaves a future shift unchecked', async () => {
    await renderApp({ records: { shifts: [createTestShift({ date: '2027-01-11' })] }, path: '/new-invoice' });
    expect(await screen.findByRole('checkbox', { name: /Not worked yet/ })).not.toBeChecked();
  });

  it('blocks the invoice and names the missing detail', async () => {
    await renderApp({ records: { shifts, profile: createTestProfile({ sortCode: '' }) }, path: '/new-invoice' });
    await pressButton('Preview invoice');
    expect(screen.getAllByText('An invoice needs your sort code.')).not.toHaveLength(0);
    expect(screen.queryByRole('button', { name: 'Save invoice' })).toBeNull();
  });

  it('keeps the selection while a missing detail is added', async () => {
    const records = { shifts, practices: [createTestPractice({ address: '' })] };
    const app = await renderApp({ records, path: '/new-invoice' });
    await pressControl('checkbox', /Tue 5 Jan/);
    await pressButton('Add the address of Fernhollow Surgery');
    await typeText('Address', '1 Fern Lane');
    await pressButton('Save practice');
    await saveInvoice();
    expect(listInvoicesByNumber(app)).toMatchObject([{ shiftIds: ['monday'] }]);
  });

  it('overrides the practice’s pensionable default', async () => {
    const app = await renderApp({ records: { shifts, ...pensionRecords }, path: '/new-invoice' });
    await pressControl('switch', 'Pensionable');
    await saveInvoice();
    expect(listInvoicesByNumber(app)).toMatchObject([{ totalPence: 80_000, snapshot: { pension: null } }]);
  });

  it('stays on the preview when the local write fails', async () => {
    const app = await renderApp({ records: { shifts }, path: '/new-invoice' });
    app.localStore.isFailing = true;
    await saveInvoice();
    expect(screen.getByRole('button', { name: 'Save invoice' })).toBeOnTheScreen();
    expect(listInvoicesByNumber(app)).toEqual([]);
  });
});

describe('Invoice all', () => {
  const records = { practices, shifts: [...shifts, createTestShift({ practiceId: otherPractice.id })] };

  it('names the pension that the total includes', async () => {
    await renderApp({ records: { ...pensionRecords, shifts }, path: '/invoice-all' });
    expect(await screen.findByText('2 shifts + £103.54 pension')).toBeOnTheScreen();
  });

  it('creates one invoice per practice', async () => {
    const app = await renderApp({ records, path: '/invoice-all' });
    await pressButton('Create 2 invoices');
    await waitForTabTransition();
    expect(listInvoicesByNumber(app)).toMatchObject([
      { number: 'INV-0001', totalPence: 40_000 },
      { number: 'INV-0002', totalPence: 80_000 },
    ]);
  });

  it('leaves out an unchecked practice', async () => {
    const app = await renderApp({ records, path: '/invoice-all' });
    await pressControl('checkbox', /Ashby Clinic/);
    await pressButton('Create 1 invoice');
    expect(listInvoicesByNumber(app)).toMatchObject([{ number: 'INV-0001', totalPence: 80_000 }]);
  });
});

describe('sending', () => {
  it('addresses the e-mail to the practice and attaches the PDF', async () => {
    const app = await renderApp({ records: createInvoiceRecords('draft'), path: INVOICE_PATH });
    await pressButton('Send');
    expect(app.services.sharing.composeEmail).toHaveBeenCalledWith(
      expect.objectContaining({
        to: 'manager@fernhollow.example',
        subject: 'Invoice INV-0001 from Dr Amara Okafor',
        attachments: [expect.objectContaining({ name: 'INV-0001-Fernhollow-Surgery.pdf' })],
      }),
    );
  });

  it('offers Mark sent afterwards', async () => {
    const app = await renderApp({ records: createInvoiceRecords('draft'), path: INVOICE_PATH });
    await pressButton('Send');
    await screen.findByText('Mark INV-0001 as sent?');
    await pressButton('Mark sent');
    expect(listInvoicesByNumber(app)).toMatchObject([{ status: 'sent', shared: true }]);
  });

  it('changes nothing when the e-mail is cancelled', async () => {
    const services = { sharing: { composeEmail: async () => 'cancelled' as const } };
    const app = await renderApp({ records: createInvoiceRecords('draft'), path: INVOICE_PATH, services });
    await pressButton('Send');
    expect(screen.queryByText('Mark INV-0001 as sent?')).toBeNull();
    expect(listInvoicesByNumber(app)).toMatchObject([{ status: 'draft', shared: false }]);
  });

  it('shares the Form A worksheet with a pensionable invoice', async () => {
    const app = await renderApp({ records: createInvoiceRecords('draft', pensionRecords), path: INVOICE_PATH });
    await pressButton('Share');
    expect(app.services.sharing.shareFiles).toHaveBeenCalledWith([
      expect.objectContaining({ name: 'INV-0001-Fernhollow-Surgery.pdf' }),
      expect.objectContaining({ name: expect.stringMatching(/Form-A/i) }),
    ]);
  });

  it('reports a failure to share', async () => {
    const services = { sharing: { shareFiles: () => Promise.reject(new Error('No space left on device')) } };
    await renderApp({ records: createInvoiceRecords('draft'), path: INVOICE_PATH, services });
    await pressButton('Share');
    expect(await screen.findByText(/Couldn’t share INV-0001/)).toBeOnTheScreen();
  });
});

describe('the invoice detail', () => {
  async function markPaid(date: string) {
    await pressButton('Mark paid');
    await pickDate('Date paid', date);
    await pressButton('Confirm payment');
  }

  it('marks the invoice paid on the chosen date', async () => {
    const app = await renderApp({ records: createInvoiceRecords('sent'), path: INVOICE_PATH });
    await markPaid('2027-01-08');
    expect(listInvoicesByNumber(app)).toMatchObject([{ status: 'paid', paidDate: '2027-01-08' }]);
  });

  it('rejects a paid date in the future', async () => {
    await renderApp({ records: createInvoiceRecords('sent'), path: INVOICE_PATH });
    await markPaid('2027-01-11');
    expect(await screen.findByText('Choose today or an earlier date')).toBeOnTheScreen();
  });

  it('undoes Mark paid', async () => {
    const app = await renderApp({ records: createInvoiceRecords('sent'), path: INVOICE_PATH });
    await markPaid(TEST_TODAY);
    await pressButton('Undo');
    expect(listInvoicesByNumber(app)).toMatchObject([{ status: 'sent', paidDate: null }]);
  });

  it('removes a payment after a confirmation', async () => {
    const app = await renderApp({ records: createInvoiceRecords('paid'), path: INVOICE_PATH });
    await pressButton('Remove £800.00 payment');
    await pressButton('Remove payment');
    expect(listReceivedPayments(app.getData().invoices)).toEqual([]);
  });

  it('shows the invoice as overdue after an earlier due date is chosen', async () => {
    await renderApp({ records: createInvoiceRecords('sent'), path: INVOICE_PATH });
    await chooseMenuItem('Change due date');
    await pickDate('Due date', '2027-01-08');
    await pressButton('Save due date');
    expect(await screen.findByText('Fernhollow Surgery · 2 days late')).toBeOnTheScreen();
  });

  it('names the amount that voiding removes from Paid', async () => {
    await renderApp({ records: createInvoiceRecords('paid'), path: INVOICE_PATH });
    await chooseMenuItem('Void');
    expect(await screen.findByText(/The £800.00 received will be removed from Paid/)).toBeOnTheScreen();
  });

  it('voids the invoice once confirmed', async () => {
    const app = await renderApp({ records: createInvoiceRecords('sent'), path: INVOICE_PATH });
    await chooseMenuItem('Void');
    await pressButton('Void invoice');
    expect(listInvoicesByNumber(app)).toMatchObject([{ status: 'void' }]);
  });

  it('moves a payment off a void invoice', async () => {
    const invoices = [
      createTestInvoice({ id: 'invoice-1', status: 'void', payments: [createTestPayment()] }),
      createTestInvoice({ number: 'INV-0002' }),
    ];
    const app = await renderApp({ records: { invoices }, path: INVOICE_PATH });
    await pressButton('Move £400.00 payment');
    await pressControl('radio', /INV-0002/);
    expect(listInvoicesByNumber(app)).toMatchObject([{ status: 'void' }, { status: 'paid' }]);
  });

  it('lists each shift as text beside the PDF', async () => {
    await renderApp({ records: createInvoiceRecords('sent'), path: INVOICE_PATH });
    expect(await screen.findAllByText('09:00–13:00, 4 h at £100.00')).toHaveLength(2);
  });

  it('explains an unknown invoice', async () => {
    await renderApp({ path: INVOICE_PATH });
    expect(await screen.findByText('Invoice not found')).toBeOnTheScreen();
  });
});

describe('Void and reissue', () => {
  async function correctEndTime(time: string) {
    await pressButton('Correct Mon 4 Jan, 09:00');
    await pickTime('End time', time);
    await pressButton('Use these details');
  }

  it('corrects a shift and carries the payment over', async () => {
    const app = await renderApp({ records: createInvoiceRecords('paid'), path: '/reissue/invoice-1' });
    await correctEndTime('14:00');
    await pressButton('Preview invoice');
    await pressButton('Void and reissue');
    expect(listInvoicesByNumber(app)).toMatchObject([
      { status: 'void' },
      { number: 'INV-0002', totalPence: 90_000, payments: [{ amountPence: 80_000 }] },
    ]);
  });

  it('saves no correction before the reissue is confirmed', async () => {
    const app = await renderApp({ records: createInvoiceRecords('paid'), path: '/reissue/invoice-1' });
    await correctEndTime('14:00');
    expect(app.getData().shifts.get('monday')).toMatchObject({ end: '13:00', status: 'paid' });
  });

  it('warns when the new total is below what was paid', async () => {
    await renderApp({ records: createInvoiceRecords('paid'), path: '/reissue/invoice-1' });
    await correctEndTime('12:00');
    expect(await screen.findByText(/will be overpaid by £100.00/)).toBeOnTheScreen();
  });
});

describe('Record a payment', () => {
  const invoices = [createTestInvoice({ id: 'invoice-1' }), createTestInvoice({ number: 'INV-0002' })];
  const path = '/record-payment?invoiceId=invoice-1';

  it('spreads one payment across the checked invoices', async () => {
    const app = await renderApp({ records: { invoices }, path });
    await pressControl('checkbox', /INV-0002/);
    await typeText('Amount', '£650');
    await pressButton('Save payment');
    expect(listInvoicesByNumber(app)).toMatchObject([
      { status: 'paid' },
      { status: 'sent', payments: [{ amountPence: 25_000 }] },
    ]);
  });

  it('keeps a typed amount when the selection changes', async () => {
    await renderApp({ records: { invoices }, path });
    await typeText('Amount', '650');
    await pressControl('checkbox', /INV-0002/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('650');
  });

  it('starts on a sent invoice, not on an unsent one that is due sooner', async () => {
    const draft = createTestInvoice({ number: 'INV-0003', status: 'draft', sentDate: null, dueDate: '2027-01-11' });
    await renderApp({ records: { invoices: [...invoices, draft] }, path: '/record-payment' });
    expect(await screen.findByRole('checkbox', { name: /INV-0001/ })).toBeChecked();
  });

  it('rejects more than is owed', async () => {
    await renderApp({ records: { invoices }, path });
    await typeText('Amount', '400.01');
    await pressButton('Save payment');
    expect(await screen.findByText('That’s more than the £400.00 still owed')).toBeOnTheScreen();
  });
});

describe('chasing', () => {
  const records = {
    invoices: [createTestInvoice({ id: 'invoice-1', issueDate: '2026-11-01', dueDate: '2026-12-01' })],
  };

  it('lists a debt under its age', async () => {
    await renderApp({ records, path: '/debts' });
    expect(await screen.findByRole('heading', { name: '31–60 days late' })).toBeOnTheScreen();
  });

  it('sends the reminder as edited', async () => {
    const app = await renderApp({ records, path: '/chase/invoice-1' });
    await typeText('Message', 'Any news?');
    await pressButton('Send reminder');
    expect(app.services.sharing.composeEmail).toHaveBeenCalledWith(expect.objectContaining({ body: 'Any news?' }));
  });

  it('says to attach the PDF when the mail app cannot take it', async () => {
    const app = await renderApp({ records, path: '/chase/invoice-1' });
    jest.mocked(app.services.sharing.composeEmail).mockResolvedValue('attachmentsDownloaded');
    await pressButton('Send reminder');
    expect(await screen.findByText(/^The PDF is in your downloads/)).toBeOnTheScreen();
    expect(app.getData().invoices.get('invoice-1')?.lastChasedDate).toBeNull();
  });

  it('keeps the typed reminder, but does not send it, once another device has voided the invoice', async () => {
    const app = await renderApp({ records, path: '/chase/invoice-1' });
    await typeText('Message', 'Dear Sam');
    await app.pullRecord({ kind: 'invoices', record: createTestInvoice({ id: 'invoice-1', status: 'void' }) });
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Dear Sam');
    expect(screen.getByRole('button', { name: 'Send reminder' })).toBeDisabled();
  });

  it('shows the date last chased on an invoice that is not yet due', async () => {
    const invoices = [createTestInvoice({ id: 'invoice-1', lastChasedDate: '2027-01-08' })];
    await renderApp({ records: { invoices }, path: INVOICE_PATH });
    expect(await screen.findByText('Last chased on 8 Jan 2027')).toBeOnTheScreen();
  });

  it('shows the date last chased on return to the list', async () => {
    await renderApp({ records, path: '/debts' });
    await pressButton('Chase INV-0001');
    await pressButton('Send reminder');
    expect(await screen.findByText(/Chased 10 Jan/)).toBeOnTheScreen();
  });
});

describe('statement credits', () => {
  async function importCredit() {
    const bytes = new TextEncoder().encode(
      'Date,Description,Money out,Money in\n20/12/2026,OSSERY RAIL,28.40,\n07/01/2027,BGC INV0001,,800.00',
    );
    const services = {
      filePicker: { pickFile: async () => ({ name: 'bank.csv', size: bytes.length, readBytes: async () => bytes }) },
    };
    const app = await renderApp({ records: createInvoiceRecords('sent'), path: '/import-statement', services });
    await pressButton('Choose file');
    await pressButton('Continue');
    await pressButton(/^Import 1 expense/);
    await screen.findByRole('button', { name: 'Record payment for INV-0001' });
    return app;
  }

  it('records nothing until the user confirms', async () => {
    expect(listInvoicesByNumber(await importCredit())).toMatchObject([{ payments: [] }]);
  });

  it('records a confirmed credit on its own date', async () => {
    const app = await importCredit();
    await pressButton('Record payment for INV-0001');
    expect(listInvoicesByNumber(app)).toMatchObject([{ status: 'paid', paidDate: '2027-01-07' }]);
  });

  it('offers the credit again after Undo', async () => {
    await importCredit();
    await pressButton('Record payment for INV-0001');
    await pressButton('Undo payment for INV-0001');
    expect(await screen.findByRole('button', { name: 'Record payment for INV-0001' })).toBeOnTheScreen();
  });
});
