import { PAGE_MARGIN_POINTS } from '@locumfolio/formats';
import htmlToPdfmake from 'html-to-pdfmake';
import pdfMake, { type Content } from 'pdfmake';
import boldFontUrl from 'pdfmake/fonts/Roboto/Roboto-Medium.ttf?url';
import regularFontUrl from 'pdfmake/fonts/Roboto/Roboto-Regular.ttf?url';

const regularFont = new URL(regularFontUrl, location.origin).href;
const boldFont = new URL(boldFontUrl, location.origin).href;

// pdfmake has no font fallback. Roboto covers Vietnamese, Greek and Cyrillic names, which DM Sans does not.
pdfMake.setFonts({ Roboto: { normal: regularFont, italics: regularFont, bold: boldFont, bolditalics: boldFont } });
pdfMake.setUrlAccessPolicy(url => url === regularFont || url === boldFont);
pdfMake.setUrlResourceCaching(true);

/** Lays out `html` on A4 pages. Importing this module loads pdfmake, so import it on demand. */
export async function renderPdf(html: string): Promise<Uint8Array> {
  // html-to-pdfmake declares its nodes as untyped objects.
  const content = htmlToPdfmake(html, {
    tableAutoSize: true,
    removeExtraBlanks: true,
    ignoreStyles: ['font-family'],
  }) as Content;
  const blob = await pdfMake.createPdf({ content, pageSize: 'A4', pageMargins: PAGE_MARGIN_POINTS }).getBlob();
  return new Uint8Array(await blob.arrayBuffer());
}
