import {
  addImportHashes,
  createInvoice,
  importExpenses,
  markInvoicePaid,
  markInvoiceSent,
  SCHEMA_VERSION,
  voidInvoice,
} from '@locumfolio/domain';
import {
  createTestAccount,
  createTestExpense,
  createTestInvoice,
  createTestShift,
  TEST_TODAY,
} from '@locumfolio/domain/testing';
import type { RemoteStore } from '@locumfolio/sync';
import { MemoryServer, openTwoDevices, syncInOrder, type TestDevice } from '@locumfolio/sync/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../testing';

const SYNC_PATH = '/settings/sync';
const OFFLINE_MESSAGE = 'Offline – changes will sync';
const expense = createTestExpense();

/** Starts the app on the stores of `device`. */
function renderDevice({ localStore, remoteStore }: TestDevice, path?: string) {
  return renderApp({
    path,
    services: { openLocalStore: async () => localStore, createRemoteStore: () => remoteStore },
  });
}

async function createExpenseConflict() {
  const { server, phone, laptop } = await openTwoDevices({ expenses: [expense] });
  await phone.saveChanges({ expenses: [{ ...expense, amountPence: 1250 }] });
  await laptop.saveChanges({ expenses: [{ ...expense, amountPence: 1500 }] });
  await syncInOrder(phone, laptop);
  return { server, laptop };
}

/** The phone invoices the first shift, while the laptop sends an invoice for `shiftIds` with the same number. */
async function createInvoiceClash(shiftIds: string[]) {
  const { phone, laptop } = await openTwoDevices({ shifts: ['first', 'second'].map(id => createTestShift({ id })) });
  await phone.performAction(createInvoice, { shiftIds: ['first'] });
  await laptop.performAction(markInvoiceSent, {
    invoiceId: (await laptop.performAction(createInvoice, { shiftIds })).id,
  });
  await syncInOrder(phone, laptop);
  return laptop;
}

describe('the banner', () => {
  it('shows while the server cannot be reached, until a sync succeeds', async () => {
    const { server, phone } = await openTwoDevices();
    server.isReachable = false;
    await renderDevice(phone, SYNC_PATH);
    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    server.isReachable = true;
    await pressButton('Sync now');
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it('asks for an update when the account has a newer schema', async () => {
    const { server, phone } = await openTwoDevices();
    server.head.schemaVersion = SCHEMA_VERSION + 1;
    await renderDevice(phone);
    expect(await screen.findByText('Update Locumfolio to keep syncing')).toBeOnTheScreen();
  });

  it('leads to sign-in after a lost session, and keeps the unsynced work', async () => {
    const { server, phone } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    server.isSessionValid = false;
    await renderDevice(phone);
    await pressButton('Sign in again');
    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect((await phone.localStore.readAll()).outbox).toHaveLength(1);
  });
});

describe('the first sync', () => {
  it('counts the records received so far', async () => {
    const store = new MemoryServer(createTestAccount()).createRemoteStore();
    let finishPull = () => {};
    const pullFinished = new Promise<void>(resolve => (finishPull = resolve));
    const readPage: RemoteStore['readPage'] = async query => {
      if (query.kind === 'shifts') await pullFinished;
      return store.readPage(query);
    };
    await renderApp({ services: { createRemoteStore: () => ({ ...store, readPage }) } });
    expect(await screen.findByText('3 records so far')).toBeOnTheScreen();
    finishPull();
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('can be retried after failing offline', async () => {
    const server = new MemoryServer(createTestAccount());
    server.isReachable = false;
    await renderApp({ services: { createRemoteStore: () => server.createRemoteStore() } });
    await screen.findByText(/needs a connection once/);
    server.isReachable = true;
    await pressButton('Try again');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('Settings > Sync', () => {
  it('shows the last sync and the waiting changes', async () => {
    const { server, phone } = await openTwoDevices();
    await phone.saveChanges({ expenses: [expense] });
    server.isReachable = false;
    await renderDevice(phone, SYNC_PATH);
    expect(await screen.findByText('Today at 09:00')).toBeOnTheScreen();
    expect(screen.getByText('1 change')).toBeOnTheScreen();
  });

  it('shows the kept and the lost value of a conflict', async () => {
    await renderDevice((await createExpenseConflict()).laptop, SYNC_PATH);
    expect(await screen.findByLabelText('Amount: kept £15.00, other version £12.50')).toBeOnTheScreen();
  });

  it('restores the lost version', async () => {
    const { server, laptop } = await createExpenseConflict();
    await renderDevice(laptop, SYNC_PATH);
    await pressButton('Restore: Stationery');
    await waitFor(() => expect(server.listRecords('expenses')).toMatchObject([{ amountPence: 1250 }]));
    expect(screen.getByText(/^Nothing to review/)).toBeOnTheScreen();
  });

  it('dismisses a conflict without changing the record', async () => {
    const { laptop } = await createExpenseConflict();
    await renderDevice(laptop, SYNC_PATH);
    await pressButton('Dismiss: Stationery');
    expect(await laptop.localStore.readAll()).toMatchObject({ conflicts: [], expenses: [{ amountPence: 1500 }] });
  });

  it('offers to reissue the remaining shifts of a voided invoice', async () => {
    await renderDevice(await createInvoiceClash(['first', 'second']), SYNC_PATH);
    await pressButton(/^Reissue the other shifts/);
    expect(await screen.findByRole('heading', { name: /Reissue/ })).toBeOnTheScreen();
  });

  it('keeps a refused import as manual expenses', async () => {
    const { server, phone } = await openTwoDevices();
    const [debit] = addImportHashes([{ date: TEST_TODAY, amountPence: 480, description: 'Car park' }]);
    await phone.performAction(importExpenses, { rows: [{ ...debit, category: 'other', travelType: null }] });
    server.setEntitlement('free');
    await renderDevice(phone, SYNC_PATH);
    await pressButton('Keep as manual expenses');
    await waitFor(() => expect(server.listRecords('expenses')).toMatchObject([{ source: 'manual' }]));
  });
});

describe('Home', () => {
  it('asks the user to tell the practice about a sent invoice that was voided', async () => {
    await renderDevice(await createInvoiceClash(['first', 'second']));
    expect(await screen.findByText(/^Tell Fernhollow Surgery to ignore/)).toBeOnTheScreen();
  });

  it('asks the user to send the corrected copy of a renumbered invoice', async () => {
    await renderDevice(await createInvoiceClash(['second']));
    expect(await screen.findByText('Send Fernhollow Surgery the corrected copy')).toBeOnTheScreen();
    expect(screen.getByText('INV-0001 is now INV-0002')).toBeOnTheScreen();
  });

  it('asks the user to move or remove a payment on a void invoice', async () => {
    const invoice = createTestInvoice();
    const { phone, laptop } = await openTwoDevices({ invoices: [invoice] });
    await phone.performAction(voidInvoice, { invoiceId: invoice.id });
    await laptop.performAction(markInvoicePaid, { invoiceId: invoice.id, date: TEST_TODAY });
    await syncInOrder(phone, laptop);
    await renderDevice(laptop);
    expect(await screen.findByText('Move or remove a £400.00 payment')).toBeOnTheScreen();
  });
});
