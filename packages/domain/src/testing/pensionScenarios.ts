// Builds pension records through the real actions, for tests. Import as `@locumfolio/domain/testing/pension`.
import type { IsoDate, IsoMonth } from '../core/dates';
import { createInvoice, markInvoicePaid } from '../invoices';
import { setFormBPaidDate, submitFormB } from '../pension';
import { applyChanges, type AccountData, type ChangeSet, type Invoice, type Profile, type Shift } from '../records';
import {
  applyAction,
  createTestAccount,
  createTestContext,
  createTestPractice,
  createTestProfile,
  createTestShift,
} from './index';

/** Later than every date in the scenarios, so that no action rejects one as being in the future. */
export const LATE_CONTEXT = createTestContext({ today: '2028-01-01' });

export function createPensionAccount(profileOverrides: Partial<Profile> = {}): AccountData {
  return createTestAccount({
    profile: createTestProfile({ pensionEnabled: true, pensionMembershipNumber: '12345678', ...profileOverrides }),
    practices: [createTestPractice({ pensionable: true, practiceCode: 'B86001' })],
  });
}

/** Adds a shift, with a £1,000.00 fee by default, and its invoice, which is paid when `paidDate` is given. */
export function addPensionedInvoice(
  account: AccountData,
  { paidDate, ...shiftOverrides }: Partial<Shift> & { paidDate?: IsoDate },
): { data: AccountData; invoice: Invoice } {
  const shift = createTestShift({ rateType: 'session', ratePence: 100_000, payPence: 100_000, ...shiftOverrides });
  const context = createTestContext({ today: shift.date });
  const { data, value: invoice } = applyAction(
    createInvoice,
    applyChanges(account, { shifts: [shift] }),
    { shiftIds: [shift.id] },
    context,
  );
  if (!paidDate) return { data, invoice };
  return {
    data: applyAction(markInvoicePaid, data, { invoiceId: invoice.id, date: paidDate }, LATE_CONTEXT).data,
    invoice,
  };
}

/** Marks the month's Form B as submitted, and as paid when `paidDate` is given. */
export function submitTestFormB(account: AccountData, month: IsoMonth, paidDate: IsoDate | null = null): AccountData {
  const { data } = applyAction(submitFormB, account, {
    month,
    additionalContributionsPence: 0,
    paymentReference: 'REF',
  });
  return applyAction(setFormBPaidDate, data, { month, paidDate }, LATE_CONTEXT).data;
}

/** Returns the records of `data` in the form that the screen and browser tests load an account from. */
export function listAccountRecords(data: AccountData): ChangeSet {
  return {
    profile: data.profile,
    practices: [...data.practices.values()],
    shifts: [...data.shifts.values()],
    invoices: [...data.invoices.values()],
    pensionSubmissions: [...data.pensionSubmissions.values()],
  };
}
