import {
  addImportHashes,
  createInvoice,
  deleteExpenses,
  deletePractice,
  deleteShift,
  getInvoicePaidPence,
  recordCreditPayment,
  removePayments,
  restoreExpenses,
  updateProfile,
} from '@locumfolio/domain';
import {
  createTestExpense,
  createTestInvoice,
  createTestPractice,
  createTestShift,
  TEST_PRACTICE_ID,
  TEST_TODAY,
} from '@locumfolio/domain/testing';
import { range } from 'es-toolkit';
import type { RemoteStore } from '../remoteStore';
import { openTwoDevices, syncInOrder, type TestDevice } from '../testing';

const expense = createTestExpense();

/** Runs `handlePush` in place of the device's next push. It receives the function that makes the real call. */
function interceptNextPush(
  device: TestDevice,
  handlePush: (send: () => ReturnType<RemoteStore['pushRecords']>) => ReturnType<RemoteStore['pushRecords']>,
) {
  const { pushRecords } = device.remoteStore;
  jest
    .spyOn(device.remoteStore, 'pushRecords')
    .mockImplementationOnce((...args) => handlePush(() => pushRecords(...args)));
}

async function syncLosingResponse(device: TestDevice) {
  interceptNextPush(device, async send => {
    await send();
    throw new Error('The response was lost');
  });
  await device.sync();
}

describe('a push', () => {
  it('carries an invoice, its shifts and the counter together', async () => {
    const shift = createTestShift();
    const { phone } = await openTwoDevices({ shifts: [shift] });
    const push = jest.spyOn(phone.remoteStore, 'pushRecords');
    await phone.performAction(createInvoice, { shiftIds: [shift.id] });
    await phone.sync();
    expect(push.mock.calls.map(([, records]) => records.map(({ kind }) => kind).sort())).toEqual([
      ['invoices', 'profile', 'shifts'],
    ]);
  });

  it('holds at most 400 records of a large import', async () => {
    const { phone } = await openTwoDevices();
    const push = jest.spyOn(phone.remoteStore, 'pushRecords');
    await phone.saveChanges({ expenses: range(1000).map(() => createTestExpense()) });
    await phone.sync();
    expect(push.mock.calls.map(([, records]) => records.length)).toEqual([400, 400, 200]);
  });

  it('keeps each invoice with its shifts when their group exceeds the limit', async () => {
    const { phone } = await openTwoDevices();
    const push = jest.spyOn(phone.remoteStore, 'pushRecords');
    const shifts = range(500).map(() => createTestShift());
    await phone.saveChanges({ shifts });
    for (const part of [shifts.slice(0, 250), shifts.slice(250)])
      await phone.performAction(createInvoice, { shiftIds: part.map(({ id }) => id) });
    await phone.sync();
    expect(push.mock.calls.map(([, records]) => records.length)).toEqual([1, 251, 251]);
  });

  it('leaves a record queued if it was edited in flight', async () => {
    const { server, phone } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    interceptNextPush(phone, async send => {
      await phone.saveChanges({ expenses: [{ ...expense, description: 'Edited in flight' }] });
      return send();
    });
    await phone.sync();
    expect(server.listRecords('expenses')).toMatchObject([{ description: 'Edited in flight' }]);
  });

  it('is retried, not flagged, when it loses a race', async () => {
    const { server, phone, laptop } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    await laptop.saveChanges({ expenses: [createTestExpense()] });
    interceptNextPush(phone, async send => {
      await laptop.sync();
      return send();
    });
    await phone.sync();
    expect(server.listRecords('expenses')).toHaveLength(2);
  });
});

describe('after a lost response', () => {
  it('an edit on top of the pushed version is no conflict', async () => {
    const { server, phone } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    await syncLosingResponse(phone);
    await phone.saveChanges({ expenses: [{ ...expense, description: 'Edited' }] });
    await phone.sync();
    expect(server.listRecords('expenses')).toMatchObject([{ description: 'Edited' }]);
    expect(phone.getConflicts()).toEqual([]);
  });

  it('an invoice keeps its number', async () => {
    const shift = createTestShift();
    const { server, phone } = await openTwoDevices({ shifts: [shift] });
    await phone.performAction(createInvoice, { shiftIds: [shift.id] });
    await syncLosingResponse(phone);
    await phone.sync();
    expect(server.listRecords('invoices')).toMatchObject([{ number: 'INV-0001', status: 'draft' }]);
    expect(phone.getStatus().pendingCount).toBe(0);
  });

  it('another device’s undoing of the pushed change is recorded', async () => {
    const { phone, laptop } = await openTwoDevices();
    await phone.performAction(updateProfile, { mileagePence: 50 });
    await syncLosingResponse(phone);
    await laptop.sync();
    await laptop.performAction(updateProfile, { mileagePence: 45 });
    await syncInOrder(laptop, phone);
    expect(phone.getConflicts()).toMatchObject([
      { fields: ['mileagePence'], losing: { record: { mileagePence: 45 } } },
    ]);
  });
});

describe('a refused write', () => {
  it('flags its whole action and lets other actions through', async () => {
    const shift = createTestShift();
    const { server, phone } = await openTwoDevices({ shifts: [shift] });
    server.isRefused = ({ kind }) => kind === 'invoices';
    const invoice = await phone.performAction(createInvoice, { shiftIds: [shift.id] });
    await phone.saveChanges({ expenses: [expense] });
    await phone.sync();
    expect(phone.engine.getSnapshot().flaggedIds).toEqual(new Set([invoice.id, shift.id]));
    expect(server.listRecords('expenses')).toHaveLength(1);
  });

  it('holds back the shifts of a new practice', async () => {
    const { server, phone } = await openTwoDevices();
    server.isRefused = ({ kind }) => kind === 'practices';
    await phone.saveChanges({ practices: [createTestPractice({ id: 'new' })] });
    await phone.saveChanges({ shifts: [createTestShift({ practiceId: 'new' })] });
    await phone.sync();
    expect(server.listRecords('shifts')).toEqual([]);
    expect(phone.engine.getSnapshot().flaggedIds.size).toBe(2);
  });

  it('holds back the deletion of a practice whose last shift is still on the server', async () => {
    const shift = createTestShift();
    const { server, phone } = await openTwoDevices({ shifts: [shift] });
    server.isRefused = ({ kind }) => kind === 'shifts';
    await phone.performAction(deleteShift, { shiftId: shift.id });
    await phone.performAction(deletePractice, { practiceId: TEST_PRACTICE_ID });
    await phone.sync();
    expect(server.listRecords('practices')).toMatchObject([{ deleted: false }]);
  });

  it('holds back a bank credit until its removal from another invoice is stored', async () => {
    const [credit] = addImportHashes([{ date: TEST_TODAY, amountPence: 10_000, description: 'Fernhollow' }]);
    const [first, second] = [createTestInvoice(), createTestInvoice({ number: 'INV-0002' })];
    const { server, phone } = await openTwoDevices({ invoices: [first, second] });
    const paymentIds = await phone.performAction(recordCreditPayment, { credit, invoiceIds: [first.id] });
    await phone.sync();
    server.isRefused = ({ record }) => record.id === first.id;
    await phone.performAction(removePayments, { paymentIds });
    await phone.performAction(recordCreditPayment, { credit, invoiceIds: [second.id] });
    await phone.sync();
    expect(server.listRecords('invoices').map(getInvoicePaidPence)).toEqual([10_000, 0]);
  });

  async function createRefusedExpense() {
    const { server, phone } = await openTwoDevices();
    server.isRefused = () => true;
    await phone.saveChanges({ expenses: [expense] });
    await phone.sync();
    return { server, phone };
  }

  it('is retried by syncNow', async () => {
    const { server, phone } = await createRefusedExpense();
    server.isRefused = () => false;
    await phone.sync();
    expect(phone.engine.getSnapshot()).toMatchObject({ flaggedIds: new Set(), status: { pendingCount: 0 } });
  });

  it('leaves the outbox when the user deletes the record', async () => {
    const { phone } = await createRefusedExpense();
    await phone.performAction(deleteExpenses, { expenseIds: [expense.id] });
    expect(phone.getStatus().pendingCount).toBe(0);
  });

  it('is not assumed when the session has ended', async () => {
    const { server, phone } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    interceptNextPush(phone, send => {
      server.isSessionValid = false;
      return send();
    });
    await phone.sync();
    expect(phone.getStatus().phase).toBe('unauthenticated');
    expect(phone.engine.getSnapshot().flaggedIds.size).toBe(0);
  });
});

describe('deleting an import after Pro lapses', () => {
  const storedImport = createTestExpense({ source: 'statement', importHash: 'stored' });
  const unsyncedImport = createTestExpense({ source: 'statement', importHash: 'unsynced' });

  async function deleteAfterLapse(expenseIds: string[]) {
    const { server, phone } = await openTwoDevices({ expenses: [storedImport] });
    await phone.saveChanges({ expenses: [unsyncedImport] });
    server.setEntitlement('free');
    const deletedExpenses = await phone.performAction(deleteExpenses, { expenseIds });
    await phone.sync();
    return { server, phone, deletedExpenses };
  }

  it('leaves nothing queued for an import that the server never stored', async () => {
    const { phone } = await deleteAfterLapse([unsyncedImport.id]);
    expect(phone.engine.getSnapshot()).toMatchObject({ flaggedIds: new Set(), status: { pendingCount: 0 } });
  });

  it('still deletes a stored import that the same action deleted', async () => {
    const { server } = await deleteAfterLapse([storedImport.id, unsyncedImport.id]);
    expect(server.listRecords('expenses')).toMatchObject([{ id: storedImport.id, deleted: true }]);
  });

  it('restores a stored import on Undo', async () => {
    const { server, phone, deletedExpenses } = await deleteAfterLapse([storedImport.id]);
    await phone.performAction(restoreExpenses, deletedExpenses);
    await phone.sync();
    expect(server.listRecords('expenses')).toMatchObject([{ id: storedImport.id, deleted: false }]);
  });

  it('flags an import that the server never stored on Undo, so that it can be kept as manual', async () => {
    const { phone, deletedExpenses } = await deleteAfterLapse([unsyncedImport.id]);
    await phone.performAction(restoreExpenses, deletedExpenses);
    await phone.sync();
    expect(phone.engine.getSnapshot().flaggedIds).toEqual(new Set([unsyncedImport.id]));
  });
});
