import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findDevSources } from './findDevSources';

let repositoryRoot: string;

function findInSourceMap(sources: string[]): string[] {
  mkdirSync(join(repositoryRoot, 'web/dist/assets'), { recursive: true });
  writeFileSync(join(repositoryRoot, 'web/dist/assets/main.js.map'), JSON.stringify({ sources }));
  return findDevSources(join(repositoryRoot, 'web/dist'), repositoryRoot);
}

beforeEach(() => {
  repositoryRoot = mkdtempSync(join(tmpdir(), 'locumfolio-'));
});

afterEach(() => rmSync(repositoryRoot, { recursive: true }));

it.each([
  'dev/billing.fake.ts',
  'node_modules/@locumfolio/dev/ports.ts',
  'packages/sync/src/testing/MemoryServer.ts',
  'mobile/src/native/pdf.test.ts',
])('finds %s', path => {
  expect(findInSourceMap([`../../../${path}`])).toEqual([path]);
});

it('finds a source given as an absolute path, as Metro writes them', () => {
  expect(findInSourceMap([join(repositoryRoot, 'dev/phone/index.tsx')])).toEqual(['dev/phone/index.tsx']);
});

it("accepts app code and a library's own testing directory", () => {
  expect(findInSourceMap(['../../src/main.tsx', '../../../node_modules/library/testing/index.js'])).toEqual([]);
});

it('throws when the build is missing', () => {
  expect(() => findDevSources(join(repositoryRoot, 'web/dist'), repositoryRoot)).toThrow('has no source map');
});
