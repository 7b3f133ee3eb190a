import { applyAction, createTestAccount, createTestInvoice, createTestProfile, createTestShift } from '../testing';
import { bankDetailsFormSchema, createBankDetailsFormValues } from './bankDetails';
import { describeNextInvoiceNumber, invoiceSettingsFormSchema, personalDetailsFormSchema } from './profileForms';
import { updateProfile } from './updateProfile';

describe('bankDetailsFormSchema', () => {
  const values = { payee: 'A Okafor', sortCode: '123456', accountNumber: '12345678' };

  it.each(['123456', '12 34 56', '12-34-56', ' 12.34.56 ', '12–34–56'])('accepts the sort code %j', sortCode => {
    expect(bankDetailsFormSchema.parse({ ...values, sortCode }).sortCode).toBe('123456');
  });

  it.each(['', '12345', '1234567', '12-34-5O'])('rejects the sort code %j', sortCode => {
    expect(bankDetailsFormSchema.safeParse({ ...values, sortCode }).error?.issues[0]?.path).toEqual(['sortCode']);
  });

  it('keeps the leading zeros of an account number', () => {
    expect(bankDetailsFormSchema.parse({ ...values, accountNumber: '0012 3456' }).accountNumber).toBe('00123456');
  });

  it('rejects a seven-digit account number instead of padding it', () => {
    expect(bankDetailsFormSchema.safeParse({ ...values, accountNumber: '1234567' }).success).toBe(false);
  });

  it('shows a saved sort code in pairs', () => {
    expect(createBankDetailsFormValues(createTestProfile()).sortCode).toBe('12-34-56');
  });
});

describe('personalDetailsFormSchema', () => {
  it('requires only a name', () => {
    const result = personalDetailsFormSchema.safeParse({ name: '  ', regNumber: '', address: '' });

    expect(result.error?.issues.map(issue => issue.message)).toEqual(['Enter your name']);
  });
});

describe('invoiceSettingsFormSchema', () => {
  const values = { invoicePrefix: 'INV-', nextInvoiceNumber: '42', mileagePence: '45' };

  it('accepts a mileage rate typed with its unit', () => {
    expect(invoiceSettingsFormSchema.parse({ ...values, mileagePence: '55p' }).mileagePence).toBe(55);
  });

  it('rejects a mileage rate typed in pounds', () => {
    expect(invoiceSettingsFormSchema.safeParse({ ...values, mileagePence: '0.45' }).success).toBe(false);
  });

  it('accepts an empty prefix', () => {
    expect(invoiceSettingsFormSchema.parse({ ...values, invoicePrefix: '' }).invoicePrefix).toBe('');
  });

  it('rejects a prefix that a bank would not accept in a reference', () => {
    expect(invoiceSettingsFormSchema.safeParse({ ...values, invoicePrefix: 'INV#' }).success).toBe(false);
  });
});

describe('describeNextInvoiceNumber', () => {
  const { invoices } = createTestAccount({ invoices: [createTestInvoice({ number: 'INV-0001' })] });

  it('pads the number after the prefix', () => {
    expect(describeNextInvoiceNumber(invoices, { invoicePrefix: 'INV-', nextInvoiceNumber: '42' })).toBe(
      'Your next invoice will be INV-0042.',
    );
  });

  it('says when a used number will be skipped', () => {
    expect(describeNextInvoiceNumber(invoices, { invoicePrefix: 'INV-', nextInvoiceNumber: '1' })).toBe(
      'INV-0001 is already used, so your next invoice will be INV-0002.',
    );
  });

  it('returns null while the number is not valid', () => {
    expect(describeNextInvoiceNumber(invoices, { invoicePrefix: 'INV-', nextInvoiceNumber: '' })).toBeNull();
  });
});

describe('updateProfile', () => {
  it('changes only the given fields', () => {
    const { data } = applyAction(updateProfile, createTestAccount(), { name: 'Dr Zoë Ng' });

    expect(data.profile).toEqual(createTestProfile({ name: 'Dr Zoë Ng' }));
  });

  it('leaves saved shifts unchanged when the mileage rate changes', () => {
    const account = createTestAccount({ shifts: [createTestShift({ claimMileage: true, mileagePence: 900 })] });

    expect(applyAction(updateProfile, account, { mileagePence: 60 }).data.shifts).toBe(account.shifts);
  });
});
