import {
  addImportHashes,
  createInvoice,
  deleteExpenses,
  importExpenses,
  markInvoicePaid,
  removePayments,
  updateProfile,
} from '@locumfolio/domain';
import { createTestExpense, createTestInvoice, createTestShift, TEST_TODAY } from '@locumfolio/domain/testing';
import { openTestDevice, openTwoDevices, syncInOrder } from '../testing';
import { keepImportsAsManual } from './refusedImport';
import { canRestoreConflict, restoreConflict } from './restoreConflict';

const expense = createTestExpense();

async function createExpenseConflict() {
  const { phone, laptop } = await openTwoDevices({ expenses: [expense] });
  await phone.saveChanges({ expenses: [{ ...expense, description: 'Edited' }] });
  await laptop.performAction(deleteExpenses, { expenseIds: [expense.id] });
  await syncInOrder(phone, laptop);
  return { phone, laptop, conflict: laptop.getConflicts()[0] };
}

async function createPaymentConflict() {
  const invoice = createTestInvoice();
  const { phone, laptop } = await openTwoDevices({ invoices: [invoice] });
  const paymentIds = await phone.performAction(markInvoicePaid, { invoiceId: invoice.id, date: TEST_TODAY });
  await laptop.performAction(markInvoicePaid, { invoiceId: invoice.id, date: '2027-01-08' });
  await syncInOrder(phone, laptop);
  return { laptop, invoiceId: invoice.id, paymentIds, conflict: laptop.getConflicts()[0] };
}

describe('restoreConflict', () => {
  it('brings the losing version to every device', async () => {
    const { phone, laptop, conflict } = await createExpenseConflict();
    await laptop.performAction(restoreConflict, conflict);
    await syncInOrder(laptop, phone);
    expect(phone.getData().expenses.get(expense.id)?.description).toBe('Edited');
  });

  it('restores only the lost fields of the profile', async () => {
    const { phone, laptop } = await openTwoDevices();
    await phone.performAction(updateProfile, { payee: 'Earlier' });
    await laptop.performAction(updateProfile, { payee: 'Later', mileagePence: 50 });
    await syncInOrder(phone, laptop);
    await laptop.performAction(restoreConflict, laptop.getConflicts()[0]);
    expect(laptop.getData().profile).toMatchObject({ payee: 'Earlier', mileagePence: 50 });
  });

  it('refuses to change an invoiced shift', async () => {
    const shift = createTestShift();
    const { phone, laptop } = await openTwoDevices({ shifts: [shift] });
    await phone.performAction(createInvoice, { shiftIds: [shift.id] });
    await laptop.saveChanges({ shifts: [{ ...shift, notes: 'Edited' }] });
    await syncInOrder(phone, laptop);
    expect(canRestoreConflict(laptop.getData(), laptop.getConflicts()[0], TEST_TODAY)).toBe(false);
  });

  it('refuses a payment that the invoice has no balance for', async () => {
    const { laptop, conflict } = await createPaymentConflict();
    expect(canRestoreConflict(laptop.getData(), conflict, TEST_TODAY)).toBe(false);
  });

  it('restores a payment once the other one is removed', async () => {
    const { laptop, invoiceId, paymentIds, conflict } = await createPaymentConflict();
    await laptop.performAction(removePayments, { paymentIds });
    await laptop.performAction(restoreConflict, conflict);
    expect(laptop.getData().invoices.get(invoiceId)?.paidDate).toBe('2027-01-08');
  });
});

describe('conflict records', () => {
  it('survive a restart', async () => {
    const { laptop, conflict } = await createExpenseConflict();
    expect((await openTestDevice(laptop)).getConflicts()).toEqual([conflict]);
  });

  it('go when they are dismissed', async () => {
    const { laptop, conflict } = await createExpenseConflict();
    await laptop.engine.dismissConflicts([conflict.id]);
    expect((await openTestDevice(laptop)).getConflicts()).toEqual([]);
  });
});

describe('an import that is refused because Pro has lapsed', () => {
  async function createRefusedImport() {
    const { server, phone } = await openTwoDevices();
    const debits = addImportHashes([{ date: '2027-01-05', amountPence: 480, description: 'Car park' }]);
    await phone.performAction(importExpenses, {
      rows: debits.map(debit => ({ ...debit, category: 'other' as const, travelType: null })),
    });
    server.setEntitlement('free');
    await phone.sync();
    return { server, phone };
  }

  it('syncs once it is kept as manual expenses', async () => {
    const { server, phone } = await createRefusedImport();
    await phone.performAction(keepImportsAsManual, phone.engine.getSnapshot());
    await phone.sync();
    expect(server.listRecords('expenses')).toMatchObject([{ source: 'manual', amountPence: 480 }]);
  });

  it('syncs at the next poll after Pro returns', async () => {
    const { server, phone } = await createRefusedImport();
    jest.useFakeTimers();
    phone.engine.setPolling(true);
    server.setEntitlement('pro');
    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();
    expect(server.listRecords('expenses')).toMatchObject([{ source: 'statement' }]);
  });
});
