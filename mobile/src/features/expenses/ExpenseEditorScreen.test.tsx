import { createTestExpense } from '@locumfolio/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { BackendError } from '../../services/BackendError';
import { pressButton, pressControl, renderApp, typeText } from '../../testing';
import type { ServiceOverrides } from '../../testing/createTestServices';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);
const imagePicker = { pickImage: async () => ({ status: 'picked' as const, jpegBytes: JPEG_BYTES }) };
const expenseWithReceipt = createTestExpense({ receiptPath: 'receipt-1.jpg' });

function openNewExpense(services?: ServiceOverrides) {
  return renderApp({ path: '/expense', services });
}

function openExpenseWithReceipt(services?: ServiceOverrides) {
  return renderApp({
    records: { expenses: [expenseWithReceipt] },
    path: `/expense/${expenseWithReceipt.id}`,
    services,
  });
}

async function saveWithReceipt() {
  await typeText('Amount', '4.80');
  await pressButton('Take photo');
  await pressButton('Save expense');
}

describe('the form', () => {
  it('saves a travel expense with its kind', async () => {
    const app = await openNewExpense();
    await typeText('Amount', '4.80');
    await pressControl('radio', 'Travel');
    await pressControl('radio', 'Parking and tolls');
    await pressButton('Save expense');
    expect([...app.getData().expenses.values()]).toMatchObject([{ amountPence: 480, travelType: 'parking' }]);
  });

  it('refuses an amount of zero', async () => {
    await openNewExpense();
    await typeText('Amount', '0');
    await pressButton('Save expense');
    expect(screen.getByText('Enter an amount above £0.00')).toBeOnTheScreen();
  });

  it('keeps a receipt that another device attached while it was open', async () => {
    const expense = createTestExpense();
    const app = await renderApp({ records: { expenses: [expense] }, path: `/expense/${expense.id}` });
    await typeText('Amount', '4.80');
    await app.pullRecord({ kind: 'expenses', record: { ...expense, receiptPath: 'receipt-1.jpg' } });
    await pressButton('Save expense');
    expect(app.getData().expenses.get(expense.id)).toMatchObject({ amountPence: 480, receiptPath: 'receipt-1.jpg' });
  });

  it('brings back a deleted expense on Undo', async () => {
    const app = await openExpenseWithReceipt();
    await pressButton('Delete expense');
    expect(app.getData().expenses.size).toBe(0);
    await pressButton('Undo');
    expect(app.getData().expenses.get(expenseWithReceipt.id)?.receiptPath).toBe('receipt-1.jpg');
  });
});

describe('a receipt', () => {
  it('can come only from the library once the camera is denied', async () => {
    await openNewExpense({ imagePicker: { pickImage: async () => ({ status: 'denied' }) } });
    await pressButton('Take photo');
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose photo' })).toBeOnTheScreen();
  });

  it('links to the system settings once the camera is denied', async () => {
    await openNewExpense({ imagePicker: { pickImage: async () => ({ status: 'denied' }) } });
    await pressButton('Take photo');
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('blocks the save when it cannot be stored', async () => {
    const app = await openNewExpense({
      imagePicker,
      receiptFiles: { writeReceipt: () => Promise.reject(new Error('ENOSPC')) },
    });
    await saveWithReceipt();
    expect(screen.getByText(/Couldn’t store the receipt/)).toBeOnTheScreen();
    expect(app.getData().expenses.size).toBe(0);
  });

  it('is fetched from the server and kept when this device lacks it', async () => {
    const app = await openExpenseWithReceipt({ receiptApi: { downloadReceipt: async () => JPEG_BYTES } });
    await screen.findByRole('button', { name: 'View receipt' });
    expect(await app.services.receiptFiles.readReceipt(expenseWithReceipt.userId, 'receipt-1.jpg')).toEqual(JPEG_BYTES);
  });

  it('can be fetched again after a failure', async () => {
    const downloadReceipt = jest
      .fn()
      .mockRejectedValueOnce(new BackendError('unreachable', ''))
      .mockResolvedValue(JPEG_BYTES);
    await openExpenseWithReceipt({ receiptApi: { downloadReceipt } });
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'View receipt' })).toBeOnTheScreen();
  });

  it('opens full screen', async () => {
    await openExpenseWithReceipt({ receiptApi: { downloadReceipt: async () => JPEG_BYTES } });
    await pressButton('View receipt');
    expect(screen.getByLabelText('Photo of the receipt')).toBeOnTheScreen();
  });

  it('gets a new path when it is replaced', async () => {
    const app = await openExpenseWithReceipt({ imagePicker });
    await pressButton('Replace photo');
    await pressButton('Save expense');
    expect(app.getData().expenses.get(expenseWithReceipt.id)?.receiptPath).toMatch(/^[\da-f-]{36}\.jpg$/);
  });

  it('can be removed', async () => {
    const app = await openExpenseWithReceipt();
    await pressButton('Remove receipt');
    await pressButton('Save expense');
    expect(app.getData().expenses.get(expenseWithReceipt.id)?.receiptPath).toBeNull();
  });
});

describe('the upload queue', () => {
  it('uploads a receipt once its expense is saved', async () => {
    const app = await openNewExpense({ imagePicker });
    await saveWithReceipt();
    const [expense] = app.getData().expenses.values();
    await waitFor(() =>
      expect(jest.mocked(app.services.receiptApi.uploadReceipt).mock.calls).toEqual([
        [expense?.receiptPath, JPEG_BYTES],
      ]),
    );
  });

  it('retries a failed upload', async () => {
    const uploadReceipt = jest.fn().mockRejectedValueOnce(new BackendError('timeout', ''));
    await openNewExpense({ imagePicker, receiptApi: { uploadReceipt } });
    await saveWithReceipt();
    await waitFor(() => expect(uploadReceipt).toHaveBeenCalledTimes(2));
  });

  it('resumes after a restart', async () => {
    const uploadReceipt = () => Promise.reject(new BackendError('unreachable', ''));
    const firstRun = await openNewExpense({ imagePicker, receiptApi: { uploadReceipt } });
    await saveWithReceipt();
    await act(async () => screen.unmount());

    const { openLocalStore, createRemoteStore, receiptFiles } = firstRun.services;
    const secondRun = await renderApp({ services: { openLocalStore, createRemoteStore, receiptFiles } });
    await waitFor(() =>
      expect(secondRun.services.receiptApi.uploadReceipt).toHaveBeenCalledWith(expect.any(String), JPEG_BYTES),
    );
  });

  it('uploads other receipts while the server refuses one', async () => {
    const uploadedPaths = new Set<string>();
    let refusedPath: string | undefined;
    async function uploadReceipt(receiptPath: string) {
      refusedPath ??= receiptPath;
      if (receiptPath === refusedPath) throw new BackendError('refused', '');
      uploadedPaths.add(receiptPath);
    }
    await renderApp({ path: '/finance', services: { imagePicker, receiptApi: { uploadReceipt } } });
    await pressButton('Add expense');
    await saveWithReceipt();
    await pressButton('Add expense');
    await saveWithReceipt();
    await waitFor(() => expect(uploadedPaths.size).toBe(1));
  });
});
