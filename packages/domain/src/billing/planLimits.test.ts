import { acceptChanges, runAction, type Action } from '../actions';
import type { ChangeSet } from '../records/accountData';
import {
  createTestAccount,
  createTestContext,
  createTestExpense,
  createTestInvoice,
  createTestProfile,
  createTestShift,
} from '../testing';
import { findExceededPlanLimit } from './planLimits';

function createFreeAccount(records: ChangeSet = {}) {
  return createTestAccount({ profile: createTestProfile({ entitlement: 'free' }), ...records });
}

function createShifts(count: number, overrides: Parameters<typeof createTestShift>[0] = {}) {
  return Array.from({ length: count }, () => createTestShift(overrides));
}

function createInvoices(count: number, overrides: Parameters<typeof createTestInvoice>[0] = {}) {
  return Array.from({ length: count }, () => createTestInvoice(overrides));
}

describe('shifts on the free plan', () => {
  it('allows the 10th shift of a month', () => {
    expect(
      findExceededPlanLimit(createFreeAccount({ shifts: createShifts(9) }), { shifts: createShifts(1) }),
    ).toBeNull();
  });

  it('refuses the 11th shift and names its month', () => {
    const error = findExceededPlanLimit(createFreeAccount({ shifts: createShifts(10) }), { shifts: createShifts(1) });

    expect(error).toMatchObject({ limit: 'shiftsPerMonth', message: expect.stringContaining('January 2027') });
  });

  it('counts each month separately', () => {
    const data = createFreeAccount({ shifts: createShifts(10, { date: '2027-01-31' }) });

    expect(findExceededPlanLimit(data, { shifts: createShifts(1, { date: '2027-02-01' }) })).toBeNull();
  });

  it('counts drafts', () => {
    const data = createFreeAccount({ shifts: createShifts(10, { status: 'draft' }) });

    expect(findExceededPlanLimit(data, { shifts: createShifts(1) })).toMatchObject({ limit: 'shiftsPerMonth' });
  });

  it('refuses a batch that crosses the limit', () => {
    const error = findExceededPlanLimit(createFreeAccount({ shifts: createShifts(8) }), { shifts: createShifts(3) });

    expect(error).toMatchObject({ limit: 'shiftsPerMonth' });
  });

  it('keeps shifts editable in a month that is over the limit', () => {
    const shifts = createShifts(15);
    const editedShifts = shifts.map(shift => ({ ...shift, notes: 'Edited' }));

    expect(findExceededPlanLimit(createFreeAccount({ shifts }), { shifts: editedShifts })).toBeNull();
  });

  describe('moving a shift from February', () => {
    function moveShift(counts: { januaryCount: number; februaryCount: number }, date: string) {
      const shift = createTestShift({ date: '2027-02-01' });
      const shifts = [
        shift,
        ...createShifts(counts.januaryCount, { date: '2027-01-04' }),
        ...createShifts(counts.februaryCount - 1, { date: '2027-02-01' }),
      ];
      return findExceededPlanLimit(createFreeAccount({ shifts }), { shifts: [{ ...shift, date }] });
    }

    it('is refused when January is full', () => {
      expect(moveShift({ januaryCount: 10, februaryCount: 10 }, '2027-01-31')).toMatchObject({
        limit: 'shiftsPerMonth',
        message: expect.stringContaining('January 2027'),
      });
    });

    it('is allowed when it becomes January’s 10th', () => {
      expect(moveShift({ januaryCount: 9, februaryCount: 1 }, '2027-01-31')).toBeNull();
    });

    it('is allowed within a full February', () => {
      expect(moveShift({ januaryCount: 0, februaryCount: 10 }, '2027-02-02')).toBeNull();
    });

    it('is allowed when a downgrade left February over the limit', () => {
      expect(moveShift({ januaryCount: 25, februaryCount: 11 }, '2027-01-31')).toBeNull();
    });
  });
});

describe('invoices on the free plan', () => {
  it('allows the third invoice', () => {
    const data = createFreeAccount({ invoices: createInvoices(2) });

    expect(findExceededPlanLimit(data, { invoices: createInvoices(1) })).toBeNull();
  });

  it.each(['sent', 'void'] as const)('refuses a fourth after three %s invoices', status => {
    const data = createFreeAccount({ invoices: createInvoices(3, { status }) });

    expect(findExceededPlanLimit(data, { invoices: createInvoices(1) })).toMatchObject({ limit: 'invoices' });
  });

  it('keeps invoices payable in an account that is over the limit', () => {
    const invoices = createInvoices(5);
    const paidInvoices = invoices.map(invoice => ({ ...invoice, status: 'paid' as const }));

    expect(findExceededPlanLimit(createFreeAccount({ invoices }), { invoices: paidInvoices })).toBeNull();
  });
});

describe('expenses on the free plan', () => {
  const importedExpense = createTestExpense({ source: 'statement' });

  it('allows a manual expense', () => {
    expect(findExceededPlanLimit(createFreeAccount(), { expenses: [createTestExpense()] })).toBeNull();
  });

  it('refuses a statement import', () => {
    const error = findExceededPlanLimit(createFreeAccount(), { expenses: [importedExpense] });

    expect(error).toMatchObject({ limit: 'statementImport' });
  });

  it('keeps an expense imported on Pro editable', () => {
    const data = createFreeAccount({ expenses: [importedExpense] });

    expect(findExceededPlanLimit(data, { expenses: [{ ...importedExpense, amountPence: 500 }] })).toBeNull();
  });
});

it('sets no limit on Pro', () => {
  const changes = {
    shifts: createShifts(40),
    invoices: createInvoices(10),
    expenses: [createTestExpense({ source: 'statement' })],
  };

  expect(findExceededPlanLimit(createTestAccount(), changes)).toBeNull();
});

describe('runAction', () => {
  const addShift: Action<{ isRestoration: boolean }> = (_data, { isRestoration }) => ({
    ...acceptChanges({ shifts: createShifts(1) }),
    isRestoration,
  });
  const fullAccount = createFreeAccount({ shifts: createShifts(10) });

  it('applies the limits to any action', () => {
    const result = runAction(addShift, fullAccount, { isRestoration: false }, createTestContext());

    expect(result).toMatchObject({ ok: false, error: { kind: 'limitReached' } });
  });

  it('lets an undo restore a record beyond the limit', () => {
    expect(runAction(addShift, fullAccount, { isRestoration: true }, createTestContext()).ok).toBe(true);
  });
});
