import { deburr } from 'es-toolkit';

const MAX_BASE_NAME_LENGTH = 80;

/** Reduces user text to ASCII letters, digits and hyphens, so the name is safe in any path, header or archive. */
export function createFileName(text: string, extension: string): string {
  const words = deburr(text)
    .replace(/['’]/g, '')
    .match(/[A-Za-z0-9]+/g);
  return `${(words ?? ['document']).join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
