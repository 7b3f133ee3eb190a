import { pick } from '@react-native-documents/picker';
import { filePicker } from './filePicker';
import { memoryFileSystem } from './testing/memoryFileSystem';

jest.mock('react-native-fs', () => require('./testing/memoryFileSystem').memoryFileSystem);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const mockPick = pick as jest.Mock;
const CSV_BYTES = Uint8Array.of(0xa3, 0x31);

beforeEach(() => memoryFileSystem.reset());

it.each([
  ['a percent-encoded file URI', 'file:///tmp/May%20statement.csv', '/tmp/May statement.csv'],
  ['a content URI', 'content://downloads/raw%3A12', 'content://downloads/raw%3A12'],
])('reads the exact bytes of %s', async (_description, uri, path) => {
  memoryFileSystem.files.set(path, Buffer.from(CSV_BYTES));
  mockPick.mockResolvedValue([{ uri, name: 'May statement.csv', size: 2 }]);

  const file = await filePicker.pickFile('statement');

  expect(await file?.readBytes()).toEqual(CSV_BYTES);
});

it('reports the size without reading the file', async () => {
  mockPick.mockResolvedValue([{ uri: 'file:///tmp/large.ics', name: 'large.ics', size: 90_000_000 }]);

  expect(await filePicker.pickFile('calendar')).toMatchObject({ name: 'large.ics', size: 90_000_000 });
});

it('measures a file whose provider reports no size', async () => {
  memoryFileSystem.files.set('content://drive/1', Buffer.from(CSV_BYTES));
  mockPick.mockResolvedValue([{ uri: 'content://drive/1', name: null, size: null }]);

  expect(await filePicker.pickFile('statement')).toMatchObject({ size: 2 });
});

it('resolves with null when the user cancels', async () => {
  mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile('statement')).toBeNull();
});

it('rejects when the picker cannot open', async () => {
  mockPick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(filePicker.pickFile('statement')).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('rejects the read when the provider denies access', async () => {
  mockPick.mockResolvedValue([{ uri: 'content://drive/1', name: 'a.csv', size: 2 }]);
  jest.spyOn(memoryFileSystem, 'readFile').mockRejectedValue(new Error('Permission Denial'));

  const file = await filePicker.pickFile('statement');

  await expect(file?.readBytes()).rejects.toThrow('Permission Denial');
});
