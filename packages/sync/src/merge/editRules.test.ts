import {
  addImportHashes,
  archivePractice,
  deleteExpenses,
  deletePractice,
  importExpenses,
  restoreExpenses,
  updateProfile,
} from '@locumfolio/domain';
import { createTestExpense, createTestProfile, createTestShift, TEST_PRACTICE_ID } from '@locumfolio/domain/testing';
import { openTwoDevices, syncInOrder } from '../testing';

const expense = createTestExpense();
const debits = addImportHashes([{ date: '2027-01-05', amountPence: 480, description: 'Car park' }]);
const rows = debits.map(debit => ({ ...debit, category: 'other' as const, travelType: null }));

describe('rule 1: the latest edit wins', () => {
  it.each(['phone', 'laptop'] as const)(
    'keeps the later edit and records the other when the %s syncs first',
    async firstName => {
      const { phone, laptop } = await openTwoDevices({ expenses: [expense] });
      await phone.saveChanges({ expenses: [{ ...expense, description: 'Earlier' }] });
      await laptop.saveChanges({ expenses: [{ ...expense, description: 'Later' }] });
      const [first, second] = firstName === 'phone' ? [phone, laptop] : [laptop, phone];
      await syncInOrder(first, second, first);

      expect(phone.getData().expenses.get(expense.id)?.description).toBe('Later');
      expect(second.getConflicts()).toMatchObject([{ losing: { record: { description: 'Earlier' } } }]);
    },
  );

  it('stamps an edit from a slow clock later than the version that it replaces', async () => {
    const { phone, laptop } = await openTwoDevices({ expenses: [expense] });
    await laptop.saveChanges({ expenses: [{ ...expense, description: 'First' }] });
    await syncInOrder(laptop, phone);
    await phone.saveChanges({ expenses: [{ ...expense, description: 'Second' }] });
    expect(phone.getData().expenses.get(expense.id)?.updatedAt).toBe(
      laptop.getData().expenses.get(expense.id)!.updatedAt + 1,
    );
  });

  it('records no conflict when both devices make the same edit', async () => {
    const { phone, laptop } = await openTwoDevices();
    for (const device of [phone, laptop]) await device.performAction(archivePractice, { practiceId: TEST_PRACTICE_ID });
    await syncInOrder(phone, laptop);
    expect(laptop.getConflicts()).toEqual([]);
  });

  it('does not count saving an unchanged record as an edit', async () => {
    const { phone, laptop } = await openTwoDevices({ expenses: [expense] });
    await phone.saveChanges({ expenses: [{ ...expense, description: 'Edited' }] });
    await laptop.saveChanges({ expenses: [expense] });
    await syncInOrder(phone, laptop);
    expect(laptop.getData().expenses.get(expense.id)?.description).toBe('Edited');
  });

  it('lets a later Undo win over an earlier deletion', async () => {
    const { phone, laptop } = await openTwoDevices({ expenses: [expense] });
    await phone.performAction(deleteExpenses, { expenseIds: [expense.id] });
    await laptop.performAction(
      restoreExpenses,
      await laptop.performAction(deleteExpenses, { expenseIds: [expense.id] }),
    );
    await syncInOrder(laptop, phone);
    expect(phone.getData().expenses.has(expense.id)).toBe(true);
  });

  it('merges the profile by field', async () => {
    const { phone, laptop } = await openTwoDevices();
    await phone.performAction(updateProfile, { accountNumber: '87654321' });
    await laptop.performAction(updateProfile, { nextInvoiceNumber: 43 });
    await syncInOrder(phone, laptop);
    expect(laptop.getData().profile).toMatchObject({ accountNumber: '87654321', nextInvoiceNumber: 43 });
    expect(laptop.getConflicts()).toEqual([]);
  });

  it('records only the profile fields that both devices changed', async () => {
    const { phone, laptop } = await openTwoDevices();
    await phone.performAction(updateProfile, { payee: 'Earlier', mileagePence: 50 });
    await laptop.performAction(updateProfile, { payee: 'Later' });
    await syncInOrder(phone, laptop);
    expect(laptop.getConflicts()).toMatchObject([{ fields: ['payee'], losing: { record: { payee: 'Earlier' } } }]);
  });

  it('takes the larger of two invoice counters', async () => {
    const { phone, laptop } = await openTwoDevices();
    await phone.performAction(updateProfile, { nextInvoiceNumber: 50 });
    await laptop.performAction(updateProfile, { nextInvoiceNumber: 43 });
    await syncInOrder(phone, laptop);
    expect(laptop.getData().profile.nextInvoiceNumber).toBe(50);
  });

  it('takes the entitlement from the server', async () => {
    const { server, laptop } = await openTwoDevices({ profile: createTestProfile({ entitlement: 'free' }) });
    await laptop.performAction(updateProfile, { payee: 'Later' });
    server.setEntitlement('pro');
    await laptop.sync();
    expect(server.listRecords('profile')).toMatchObject([{ payee: 'Later', entitlement: 'pro' }]);
  });
});

describe('rule 2: imports', () => {
  it('gives one record, without a conflict, for the same import on two devices', async () => {
    const { server, phone, laptop } = await openTwoDevices();
    for (const device of [phone, laptop]) await device.performAction(importExpenses, { rows });
    await syncInOrder(phone, laptop);
    expect(server.listRecords('expenses')).toHaveLength(1);
    expect(laptop.getConflicts()).toEqual([]);
  });

  it('keeps the live copy on the server over a later import', async () => {
    const { phone, laptop } = await openTwoDevices();
    await phone.performAction(importExpenses, { rows: [{ ...rows[0], category: 'training' }] });
    await laptop.performAction(importExpenses, { rows });
    await syncInOrder(phone, laptop);
    expect([...laptop.getData().expenses.values()]).toMatchObject([{ category: 'training' }]);
  });

  it('revives a tombstone with a later import', async () => {
    const { phone, laptop } = await openTwoDevices();
    const { importedIds } = await phone.performAction(importExpenses, { rows });
    await phone.performAction(deleteExpenses, { expenseIds: importedIds });
    await laptop.performAction(importExpenses, { rows });
    await syncInOrder(phone, laptop, phone);
    expect([...phone.getData().expenses.keys()]).toEqual(importedIds);
  });
});

describe('rule 8: a practice deleted on one device and used on another', () => {
  it.each(['deletion', 'shift'])('comes back archived when the %s syncs first', async firstChange => {
    const { server, phone, laptop } = await openTwoDevices();
    await phone.saveChanges({ shifts: [createTestShift()] });
    await laptop.performAction(deletePractice, { practiceId: TEST_PRACTICE_ID });
    const [first, second] = firstChange === 'shift' ? [phone, laptop] : [laptop, phone];
    await syncInOrder(first, second);
    expect(server.listRecords('practices')).toMatchObject([{ deleted: false, archived: true }]);
    expect(second.getConflicts()).toMatchObject([{ reason: 'practiceRevived' }]);
  });
});

describe('a server restored from a backup', () => {
  it('gets back a record that was created after the backup', async () => {
    const { server, phone } = await openTwoDevices();
    const restoreBackup = server.createBackup();
    await phone.saveChanges({ expenses: [expense] });
    await phone.sync();
    restoreBackup();
    await phone.sync();
    expect(server.listRecords('expenses')).toMatchObject([{ id: expense.id }]);
  });

  it('gets back an edit that was made after the backup', async () => {
    const { server, phone, laptop } = await openTwoDevices({ expenses: [expense] });
    const restoreBackup = server.createBackup();
    await phone.saveChanges({ expenses: [{ ...expense, description: 'Edited' }] });
    await phone.sync();
    restoreBackup();
    await syncInOrder(phone, laptop);
    expect(laptop.getData().expenses.get(expense.id)?.description).toBe('Edited');
  });

  it('gets no push from a device that has nothing newer', async () => {
    const { server, phone } = await openTwoDevices({ expenses: [expense] });
    server.createBackup()();
    await phone.sync();
    expect(server.head.revision).toBe(1);
    expect(phone.getConflicts()).toEqual([]);
  });
});
