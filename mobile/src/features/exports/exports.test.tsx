import { createTestExpense, createTestShift } from '@locumfolio/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { BackendError } from '../../services/BackendError';
import { pickDate, pressButton, pressControl, renderApp } from '../../testing';
import type { ServiceOverrides } from '../../testing/createTestServices';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);
const SHIFTS = ['2025-06-02', '2026-12-07', '2027-01-04'].map(date => createTestShift({ date }));

async function renderExports({ receiptCount = 0, query = '', services = {} as ServiceOverrides } = {}) {
  const chunks: Uint8Array[] = [];
  const shareArchive = jest.fn(async () => 'shared' as const);
  const createFileWriter = async () => ({
    appendBytes: async (bytes: Uint8Array) => void chunks.push(bytes),
    shareFile: shareArchive,
  });
  const expenses = Array.from({ length: receiptCount }, (_, index) =>
    createTestExpense({ receiptPath: `${index}.jpg` }),
  );
  const app = await renderApp({
    records: { shifts: SHIFTS, expenses },
    path: `/exports${query}`,
    services: { sharing: { createFileWriter }, ...services },
  });
  await screen.findByRole('heading', { name: 'Exports' });
  return {
    shareArchive,
    getSharedFile: () => jest.mocked(app.services.sharing.shareFiles).mock.lastCall![0][0]!,
    listArchivePaths: () => Object.keys(unzipSync(Buffer.concat(chunks))),
  };
}

describe('the date range', () => {
  it('starts as this tax year', async () => {
    const { getSharedFile } = await renderExports();
    await pressButton(/Shifts CSV/);

    expect(getSharedFile().name).toBe('Shifts-2026-04-06-to-2027-04-05.csv');
  });

  it('starts as all time when the link asks for it', async () => {
    await renderExports({ query: '?period=allTime' });

    expect(screen.getByRole('button', { name: /Shifts CSV/ })).toHaveTextContent(/3 shifts/);
  });

  it('follows a preset', async () => {
    const { getSharedFile } = await renderExports();
    await pressControl('radio', 'Last month');
    await pressButton(/Shifts CSV/);

    expect(strFromU8(getSharedFile().bytes).match(/^20\d\d-\d\d-\d\d/gm)).toEqual(['2026-12-07']);
  });

  it('follows a picked date', async () => {
    const { getSharedFile } = await renderExports();
    await pickDate('From', '2027-01-01');
    await pressButton(/Expenses CSV/);

    expect(getSharedFile().name).toBe('Expenses-2027-01-01-to-2027-04-05.csv');
  });
});

describe('a single file', () => {
  it('is the summary as a PDF', async () => {
    const { getSharedFile } = await renderExports();
    await pressButton(/Summary PDF/);

    expect(getSharedFile().mimeType).toBe('application/pdf');
    expect(strFromU8(getSharedFile().bytes)).toContain('£800.00');
  });

  it('reports a failure', async () => {
    await renderExports({ services: { pdf: { createPdf: () => Promise.reject(new Error('Disk full')) } } });
    await pressButton(/Summary PDF/);

    expect(await screen.findByText(/Couldn’t share the file/)).toBeOnTheScreen();
  });
});

describe('the ZIP', () => {
  it('includes a receipt that only the server holds', async () => {
    const app = await renderExports({
      receiptCount: 1,
      services: { receiptApi: { downloadReceipt: async () => JPEG_BYTES } },
    });
    await pressButton('Export ZIP');

    await waitFor(() => expect(app.shareArchive).toHaveBeenCalled());
    expect(app.listArchivePaths()).toContainEqual(expect.stringMatching(/^Receipts\/2027-01-07-Stationery/));
  });

  it('names a receipt that could not be included', async () => {
    await renderExports({ receiptCount: 1 });
    await pressButton('Export ZIP');

    expect(await screen.findByText('1 receipt couldn’t be included')).toBeOnTheScreen();
    expect(screen.getByText(/7 Jan 2027, Stationery, £4.80/)).toBeOnTheScreen();
  });

  it('stops asking an unreachable server after three receipts', async () => {
    const downloadReceipt = jest.fn(() => Promise.reject(new BackendError('timeout', 'Too slow')));
    await renderExports({ receiptCount: 8, services: { receiptApi: { downloadReceipt } } });
    await pressButton('Export ZIP');

    expect(await screen.findByText('8 receipts couldn’t be included')).toBeOnTheScreen();
    expect(downloadReceipt).toHaveBeenCalledTimes(3);
  });

  it('shows its progress', async () => {
    await renderExports({
      receiptCount: 1,
      services: { receiptApi: { downloadReceipt: () => new Promise(() => {}) } },
    });
    await pressButton('Export ZIP');

    expect(await screen.findByText(/9 of 10 files added/)).toBeOnTheScreen();
  });

  it('shares nothing once it is cancelled', async () => {
    let finishPdf: (bytes: Uint8Array) => void;
    const createPdf = () => new Promise<Uint8Array>(resolve => (finishPdf = resolve));
    const { shareArchive } = await renderExports({ services: { pdf: { createPdf } } });
    await pressButton('Export ZIP');
    await pressButton('Cancel export');
    await act(async () => finishPdf(new Uint8Array()));

    expect(screen.getByRole('button', { name: 'Export ZIP' })).toBeOnTheScreen();
    expect(shareArchive).not.toHaveBeenCalled();
  });

  it('reports a failure instead of sharing a partial file', async () => {
    const app = await renderExports({ services: { pdf: { createPdf: () => Promise.reject(new Error('Disk full')) } } });
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await pressButton('Export ZIP');

    expect(await screen.findByText('Couldn’t create the ZIP')).toBeOnTheScreen();
    expect(app.shareArchive).not.toHaveBeenCalled();
  });
});
