import { Platform } from 'react-native';
import Share from 'react-native-share';
import { sharing } from './sharing';
import { memoryFileSystem } from './testing/memoryFileSystem';

jest.mock('react-native-fs', () => require('./testing/memoryFileSystem').memoryFileSystem);
jest.mock('react-native-share', () => ({ open: jest.fn(), shareSingle: jest.fn(), Social: { Email: 'email' } }));

const mockOpen = Share.open as jest.Mock;
const mockShareSingle = Share.shareSingle as jest.Mock;
/** Apple Mail's composer on iOS, and the share sheet on Android. */
const mockComposer = Platform.OS === 'ios' ? mockShareSingle : mockOpen;

function createFile(name: string, text = name) {
  return { name, mimeType: 'application/pdf', bytes: Buffer.from(text) };
}

function readSharedFile(url: string): string | undefined {
  return memoryFileSystem.files.get(url.replace('file://', ''))?.toString();
}

const DRAFT = {
  to: 'manager@fernhollow.example',
  subject: 'Invoice INV-0042',
  body: 'Please find it attached.',
  attachments: [createFile('INV-0042.pdf'), createFile('Form-A.pdf')],
};

beforeEach(() => {
  memoryFileSystem.reset();
  mockOpen.mockReset().mockResolvedValue({ success: true });
  mockShareSingle.mockReset().mockResolvedValue({ success: true });
});

describe('shareFiles', () => {
  it('shares a file from the cache', async () => {
    expect(await sharing.shareFiles([createFile('INV-0042.pdf', 'content')])).toBe('shared');
    expect(readSharedFile(mockOpen.mock.lastCall[0].url)).toBe('content');
  });

  it('keeps two files with the same name apart', async () => {
    await sharing.shareFiles([createFile('a.pdf', 'first'), createFile('a.pdf', 'second')]);

    expect(mockOpen.mock.lastCall[0].urls.map(readSharedFile)).toEqual(['first', 'second']);
  });

  it('removes path separators and characters that need URL encoding from a name', async () => {
    await sharing.shareFiles([createFile('../Siân 2026/27 #1.pdf')]);

    expect(mockOpen.mock.lastCall[0].url).toMatch(/^file:\/\/\/cache\/share\/[\w-]+\/Sian-2026-27-1\.pdf$/);
  });

  it('reports a dismissed share sheet', async () => {
    mockOpen.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await sharing.shareFiles([createFile('a.pdf')])).toBe('cancelled');
  });

  it('rejects without opening the sheet when the file cannot be written', async () => {
    jest.spyOn(memoryFileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(sharing.shareFiles([createFile('a.pdf')])).rejects.toThrow('ENOSPC');
    expect(mockOpen).not.toHaveBeenCalled();
  });
});

describe('composeEmail', () => {
  it('passes the recipient, text and every attachment', async () => {
    await sharing.composeEmail(DRAFT);

    const [options] = mockComposer.mock.lastCall;
    expect(options).toMatchObject({ email: DRAFT.to, subject: DRAFT.subject, message: DRAFT.body });
    expect(options.urls.map(readSharedFile)).toEqual(['INV-0042.pdf', 'Form-A.pdf']);
  });

  it('passes no file list when there is no attachment', async () => {
    await sharing.composeEmail({ ...DRAFT, attachments: [] });

    expect(mockComposer.mock.lastCall[0]).not.toHaveProperty('urls');
  });

  it('reports a discarded draft', async () => {
    mockComposer.mockResolvedValue({ success: false });

    expect(await sharing.composeEmail(DRAFT)).toBe('cancelled');
  });

  it('uses the share sheet when Apple Mail has no account', async () => {
    mockShareSingle.mockRejectedValue(Object.assign(new Error('Mail is not available'), { code: 'com.rnshare' }));

    expect(await sharing.composeEmail(DRAFT)).toBe('shared');
    expect(mockOpen).toHaveBeenCalledTimes(1);
  });

  it('rejects when the composer fails', async () => {
    mockComposer.mockRejectedValue(new Error('no data'));

    await expect(sharing.composeEmail(DRAFT)).rejects.toThrow('no data');
  });
});

it("shares a writer's chunks as one file", async () => {
  const writer = await sharing.createFileWriter('export.zip', 'application/zip');
  await writer.appendBytes(Buffer.from('first,'));
  await writer.appendBytes(Buffer.from('second'));
  await writer.shareFile();

  expect(readSharedFile(mockOpen.mock.lastCall[0].url)).toBe('first,second');
});

it('deletes shared files when the cache is cleared', async () => {
  await sharing.shareFiles([createFile('a.pdf')]);
  await sharing.clearCache();

  expect(memoryFileSystem.files.size).toBe(0);
});
