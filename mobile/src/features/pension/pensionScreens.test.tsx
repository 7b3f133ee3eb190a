import { applyChanges, recordPayment, voidInvoice, type AccountData } from '@locumfolio/domain';
import { applyAction, createTestPractice, TEST_PRACTICE_ID } from '@locumfolio/domain/testing';
import {
  addPensionedInvoice,
  createPensionAccount,
  listAccountRecords,
  submitTestFormB,
} from '@locumfolio/domain/testing/pension';
import { screen } from '@testing-library/react-native';
import { pickDate, pressButton, pressControl, renderApp, typeText } from '../../testing';

const FORM_B_PATH = '/form-b/2026-12';
const { data: openData, invoice } = addPensionedInvoice(createPensionAccount(), {
  date: '2026-12-01',
  paidDate: '2026-12-18',
});
const submittedData = submitTestFormB(openData, '2026-12');

function renderAccount(data: AccountData, path: string) {
  return renderApp({ records: listAccountRecords(data), path });
}

describe('pension settings', () => {
  it('turns the pension on with a tier, a number and a practice', async () => {
    const app = await renderApp({ path: '/pension' });
    await pressButton('Set up NHS pension');
    await pressControl('switch', 'NHS pension');
    await typeText('Membership number', '8765 4321');
    await pressButton(/^Your tier/);
    await pressControl('radio', '9.8%');
    await pressControl('checkbox', /Fernhollow Surgery/);
    await pressButton('Save settings');

    const { profile, practices } = app.getData();
    expect(profile).toMatchObject({
      pensionEnabled: true,
      pensionMembershipNumber: '87654321',
      pensionTierPercent: 9.8,
    });
    expect(practices.get(TEST_PRACTICE_ID)?.pensionable).toBe(true);
  });

  it('keeps a tier that another device changed while it was open', async () => {
    const app = await renderAccount(createPensionAccount(), '/settings/pension');
    await typeText('Membership number', '8765 4321');
    await app.pullRecord({ kind: 'profile', record: { ...app.getData().profile, pensionTierPercent: 9.8 } });
    await pressButton('Save settings');
    expect(app.getData().profile).toMatchObject({ pensionMembershipNumber: '87654321', pensionTierPercent: 9.8 });
  });

  it('shows the error for a short membership number', async () => {
    await renderAccount(createPensionAccount(), '/settings/pension');
    await typeText('Membership number', '123');
    await pressButton('Save settings');
    expect(await screen.findByText('Enter all 8 digits of your membership number')).toBeOnTheScreen();
  });
});

describe('the pension screen', () => {
  it('explains that Scotland has no worksheets', async () => {
    await renderAccount(createPensionAccount({ nation: 'scotland' }), '/pension');
    expect(await screen.findByText('No worksheets for Scotland')).toBeOnTheScreen();
  });

  it('says when a part-paid invoice joins a form', async () => {
    const unpaid = addPensionedInvoice(createPensionAccount(), {});
    const payment = { invoiceIds: [unpaid.invoice.id], amountPence: 50_000, date: '2027-01-08' };
    await renderAccount(applyAction(recordPayment, unpaid.data, payment).data, '/pension');
    expect(await screen.findByText(/joins the Form B of the month in which it is settled/)).toBeOnTheScreen();
  });

  it('opens an overdue form from its month', async () => {
    await renderAccount(openData, '/pension');
    await pressButton('Overdue');
    expect(await screen.findByRole('heading', { name: 'December Form B' })).toBeOnTheScreen();
  });
});

describe('Form B', () => {
  it('takes a missing practice code from the practice editor', async () => {
    const account = applyChanges(createPensionAccount(), { practices: [createTestPractice({ pensionable: true })] });
    await renderAccount(addPensionedInvoice(account, { date: '2026-12-01', paidDate: '2026-12-18' }).data, FORM_B_PATH);
    await pressButton('Add code for Fernhollow Surgery');
    await typeText('Practice code', 'B86002');
    await pressButton('Save practice');
    expect(await screen.findByText('INV-0001 · B86002')).toBeOnTheScreen();
  });

  it('adds additional contributions to the amount as they are typed', async () => {
    await renderAccount(openData, FORM_B_PATH);
    await typeText('Additional contributions', '50');
    expect(screen.getAllByText('£291.92')).toHaveLength(2);
  });

  it('stores the edited reference on submission', async () => {
    const app = await renderAccount(openData, FORM_B_PATH);
    await typeText('Payment reference', '12345678LOCDEC2026');
    await pressButton('Mark submitted');
    expect(app.getData().pensionSubmissions.get('2026-12')?.paymentReference).toBe('12345678LOCDEC2026');
  });

  it('shows the submitted form after submitting typed details', async () => {
    await renderAccount(openData, FORM_B_PATH);
    await typeText('Additional contributions', '50');
    await pressButton('Mark submitted');
    expect(screen.getByRole('button', { name: 'Mark paid' })).toBeOnTheScreen();
  });

  it('keeps typed contributions when another device changes the membership number', async () => {
    const app = await renderAccount(openData, FORM_B_PATH);
    await typeText('Additional contributions', '50');
    await app.pullRecord({ kind: 'profile', record: { ...openData.profile, pensionMembershipNumber: '87654321' } });
    expect(screen.getByLabelText('Additional contributions')).toHaveDisplayValue('50');
    expect(screen.getByLabelText('Payment reference')).toHaveDisplayValue('87654321LOCDEC26');
  });

  it('keeps typed contributions until they are discarded when another device submits the form', async () => {
    const app = await renderAccount(openData, FORM_B_PATH);
    await typeText('Additional contributions', '50');
    await app.pullRecord({ kind: 'pensionSubmissions', record: submittedData.pensionSubmissions.get('2026-12')! });
    expect(screen.getByLabelText('Additional contributions')).toHaveDisplayValue('50');
    await pressButton('Discard and show the latest');
    expect(screen.getByRole('button', { name: 'Mark paid' })).toBeOnTheScreen();
  });

  it('undoes a submission', async () => {
    const app = await renderAccount(openData, FORM_B_PATH);
    await pressButton('Mark submitted');
    await pressButton('Undo');
    expect(app.getData().pensionSubmissions.size).toBe(0);
  });

  it('warns before submitting a month that is not over', async () => {
    await renderAccount(
      addPensionedInvoice(createPensionAccount(), { paidDate: '2027-01-08' }).data,
      '/form-b/2027-01',
    );
    await pressButton('Mark submitted');
    expect(await screen.findByText('January isn’t over yet')).toBeOnTheScreen();
  });

  it('records the date on which it was paid', async () => {
    const app = await renderAccount(submittedData, FORM_B_PATH);
    await pressButton('Mark paid');
    await pickDate('Date paid', '2027-01-05');
    await pressButton('Save payment');
    expect(app.getData().pensionSubmissions.get('2026-12')?.paidDate).toBe('2027-01-05');
  });

  it('labels the reversal of a voided invoice as an adjustment', async () => {
    await renderAccount(applyAction(voidInvoice, submittedData, { invoiceId: invoice.id }).data, '/form-b/2027-01');
    expect(await screen.findByRole('button', { name: 'Adjustment' })).toHaveTextContent(/−£900.00/);
  });

  it('warns about work that is more than ten weeks old', async () => {
    await renderAccount(
      addPensionedInvoice(openData, { date: '2026-10-31', paidDate: '2026-12-18' }).data,
      FORM_B_PATH,
    );
    expect(await screen.findByText('Past the 10-week limit: INV-0002')).toBeOnTheScreen();
  });

  it('shares its worksheet', async () => {
    const app = await renderAccount(openData, FORM_B_PATH);
    await pressButton('Share worksheet');
    expect(app.services.sharing.shareFiles).toHaveBeenCalledWith([
      expect.objectContaining({ name: 'Form-B-2026-12.pdf' }),
    ]);
  });

  it('has an empty state for a month that it does not recognise', async () => {
    await renderAccount(openData, '/form-b/someday');
    expect(await screen.findByText('Nothing to submit')).toBeOnTheScreen();
  });
});
