import { createTestAccount } from '@locumfolio/domain/testing';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import { ServicesContext } from '../services/ServicesContext';
import type { PdfService } from '../services/types';
import { createTestServices } from '../testing/createTestServices';
import { PdfPreview } from './PdfPreview';
import { usePdf } from './usePdf';

const PDF_BYTES = new Uint8Array([0x25, 0x50, 0x44, 0x46]);

function Preview({ html }: { html: string }) {
  return <PdfPreview {...usePdf(html)} label="Invoice" />;
}

async function renderPreview(createPdf: PdfService['createPdf'] = async () => PDF_BYTES) {
  const { services } = createTestServices(createTestAccount(), { pdf: { createPdf } });
  render(<Preview html="first" />, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 595 } } });
  await act(async () => {});
}

describe('PdfPreview', () => {
  it('grows to fit every page', async () => {
    await renderPreview();
    fireEvent(screen.UNSAFE_getByType(Pdf), 'loadComplete', 2);

    expect(screen.getByRole('img', { name: 'Invoice, 2 pages' })).toHaveStyle({ height: 842 + 12 + 842 });
  });

  it('drops the previous document as soon as the HTML changes', async () => {
    await renderPreview(html => (html === 'first' ? Promise.resolve(PDF_BYTES) : new Promise(() => {})));
    fireEvent(screen.UNSAFE_getByType(Pdf), 'loadComplete', 1);
    screen.rerender(<Preview html="second" />);

    expect(screen.UNSAFE_queryByType(Pdf)).toBeNull();
    expect(screen.getByText('Preparing the PDF…')).toBeOnTheScreen();
  });

  it('deletes its temporary file when it closes', async () => {
    const { writeFile, unlink } = jest.mocked(ReactNativeBlobUtil.fs);
    await renderPreview();
    screen.unmount();

    await waitFor(() => expect(unlink).toHaveBeenCalledWith(writeFile.mock.lastCall![0]));
  });

  it('offers another attempt when the PDF cannot be created', async () => {
    await renderPreview(jest.fn().mockRejectedValueOnce(new Error('Out of memory')).mockResolvedValue(PDF_BYTES));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));

    expect(screen.getByRole('img', { name: 'Invoice' })).toBeOnTheScreen();
  });

  it('says so when the pages cannot be drawn', async () => {
    await renderPreview();
    fireEvent(screen.UNSAFE_getByType(Pdf), 'error', new Error('Unreadable'));

    expect(screen.getByText('Couldn’t show the preview')).toBeOnTheScreen();
  });
});
