import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import Papa from 'papaparse';

interface DownloadedFile {
  name: string;
  bytes: Buffer;
}

/** Clicks `control` and returns the file that the browser downloads. */
export async function downloadFile(control: Locator): Promise<DownloadedFile> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Extracts text with poppler's `pdftotext`. Each table row becomes a line, with single spaces between its cells. */
export function readPdfText(bytes: Uint8Array): string {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes, encoding: 'utf8' }).replace(/ +/g, ' ');
}

/** Returns each row keyed by the header row. */
export function readCsvRows(bytes: Uint8Array): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true })
    .data;
}
