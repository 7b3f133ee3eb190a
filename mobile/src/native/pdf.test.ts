import { generatePDF } from 'react-native-html-to-pdf';
import { pdf } from './pdf';
import { memoryFileSystem } from './testing/memoryFileSystem';

jest.mock('react-native-fs', () => require('./testing/memoryFileSystem').memoryFileSystem);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const mockGeneratePdf = jest.mocked(generatePDF);

async function createPdfText(html: string): Promise<string> {
  return Buffer.from(await pdf.createPdf(html)).toString();
}

beforeEach(() => {
  memoryFileSystem.reset();
  let isConverting = false;
  mockGeneratePdf.mockImplementation(async ({ html }) => {
    if (isConverting) throw new Error('CONVERSION_IN_PROGRESS');
    isConverting = true;
    await Promise.resolve();
    isConverting = false;
    memoryFileSystem.files.set('/tmp/output.pdf', Buffer.from(`PDF of ${html}`));
    return { filePath: '/tmp/output.pdf' };
  });
});

afterEach(() => jest.useRealTimers());

it('renders on white A4 pages', async () => {
  await pdf.createPdf('invoice');

  expect(mockGeneratePdf.mock.lastCall?.[0]).toMatchObject({ width: 595, height: 842, bgColor: '#FFFFFF' });
});

it('deletes the temporary file, which holds bank details', async () => {
  await pdf.createPdf('invoice');

  expect(memoryFileSystem.files.size).toBe(0);
});

it('gives each of two simultaneous calls its own document', async () => {
  const documents = await Promise.all([createPdfText('first'), createPdfText('second')]);

  expect(documents).toEqual(['PDF of first', 'PDF of second']);
});

it('renders again after a failure', async () => {
  mockGeneratePdf.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));

  await expect(pdf.createPdf('first')).rejects.toThrow('PDF_WRITE_FAILED');
  expect(await createPdfText('second')).toBe('PDF of second');
});

it('rejects when the web view never finishes', async () => {
  jest.useFakeTimers();
  mockGeneratePdf.mockReturnValueOnce(new Promise(() => undefined));

  const rejection = pdf.createPdf('invoice').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await rejection).toMatchObject({ message: expect.stringContaining('timed out') });
});
