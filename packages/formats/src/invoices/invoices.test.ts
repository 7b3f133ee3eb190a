import { createInvoice, type Invoice, type Practice, type Profile, type Shift } from '@locumfolio/domain';
import {
  applyAction,
  createTestAccount,
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestProfile,
  createTestShift,
} from '@locumfolio/domain/testing';
import { createInvoiceFileName, createInvoiceHtml, createInvoiceMessage, createReminderMessage } from '.';

function issueInvoice(shift: Partial<Shift>, profile?: Partial<Profile>, practice?: Partial<Practice>): Invoice {
  const data = createTestAccount({
    shifts: [createTestShift({ id: 'shift-1', ...shift })],
    profile: createTestProfile(profile),
    practices: [createTestPractice(practice)],
  });
  return applyAction(createInvoice, data, { shiftIds: ['shift-1'] }).value;
}

function getPrintedText(invoice: Invoice): string {
  return createInvoiceHtml(invoice).replace(/(<[^>]+>)+/g, ' ');
}

describe('createInvoiceHtml', () => {
  it.each([
    ['number and dates', 'INV-0001 Issued 10 Jan 2027 · Due 9 Feb 2027'],
    ['issuer', 'Dr Amara Okafor 4 Alder Row Leeds LS6 2AB amara@example.com Registration number 7012345'],
    ['practice', 'Bill to Fernhollow Surgery 1 Fern Lane Otley LS21 1AA Purchase order PO-7'],
    ['lines', '4 Jan 2027 09:00–13:00, 4 h at £100.00 £400.00 Mileage, 20 miles at 45p £9.00'],
    ['totals', 'Fees £400.00 Mileage £9.00 Total due £409.00'],
    ['bank details', 'Sort code 12-34-56 · Account number 12345678 · Reference INV-0001'],
  ])('prints the %s', (_part, expectedText) => {
    const invoice = issueInvoice({ mileagePence: 900 }, {}, { purchaseOrderReference: 'PO-7' });
    expect(getPrintedText(invoice)).toContain(expectedText);
  });

  it('prints the pension lines of a pensionable invoice in England', () => {
    const shift = { payPence: 100_000, mileagePence: 2000 };
    const text = getPrintedText(issueInvoice(shift, { pensionEnabled: true }, { pensionable: true }));
    expect(text).toContain('Fees £1,000.00 Mileage £20.00 Employer pension contribution £129.42 Total due £1,149.42');
    expect(text).toContain('Pensionable pay: £900.00');
  });

  it('prints no pension lines in Scotland', () => {
    const invoice = issueInvoice({}, { pensionEnabled: true, nation: 'scotland' }, { pensionable: true });
    expect(getPrintedText(invoice)).not.toMatch(/pension/i);
  });

  it('titles a void invoice as void', () => {
    expect(getPrintedText(createTestInvoice({ status: 'void' }))).toContain('Void invoice INV-0001');
  });

  it('is unchanged by payments', () => {
    const invoice = createTestInvoice();
    const paidInvoice: Invoice = { ...invoice, status: 'paid', payments: [createTestPayment()] };
    expect(createInvoiceHtml(paidInvoice)).toBe(createInvoiceHtml(invoice));
  });
});

it('names the file after the number and the practice', () => {
  expect(createInvoiceFileName(createTestInvoice())).toBe('INV-0001-Fernhollow-Surgery.pdf');
});

describe('createInvoiceMessage', () => {
  it('states the total and the due date', () => {
    expect(createInvoiceMessage(createTestInvoice()).body).toContain('The total is £400.00, due by 3 February 2027.');
  });

  it('keeps the subject on one line', () => {
    const invoice = issueInvoice({}, { name: 'Dr Okafor\r\nBcc: someone' });
    expect(createInvoiceMessage(invoice).subject).toBe('Invoice INV-0001 from Dr Okafor Bcc: someone');
  });

  it('names the invoice that a reissue replaces', () => {
    const { body } = createInvoiceMessage(createTestInvoice(), { replacedNumber: 'INV-0007' });
    expect(body).toContain('It replaces INV-0007, which is now void.');
  });

  it('does not ask for payment of a paid invoice', () => {
    const { body } = createInvoiceMessage(createTestInvoice({ status: 'paid', payments: [createTestPayment()] }));
    expect(body).not.toMatch(/due by|Sort code/);
  });
});

describe('createReminderMessage', () => {
  it.each([
    ['2027-02-03', 'is due on 3 February 2027'],
    ['2027-02-04', 'was due on 3 February 2027'],
  ])('on %s says that the invoice %s', (today, expectedText) => {
    expect(createReminderMessage(createTestInvoice(), today).body).toContain(expectedText);
  });

  it('asks only for the balance of a part-paid invoice', () => {
    const invoice = createTestInvoice({ payments: [createTestPayment({ amountPence: 15_000 })] });
    expect(createReminderMessage(invoice, '2027-02-04').body).toContain('which leaves £250.00 to pay');
  });
});
