import { readFileSync } from 'node:fs';
import path from 'node:path';
import { inferColumnMapping } from './inferColumnMapping';
import { reverseDirections } from './mappingAnswers';
import { parseStatement } from './parseStatement';
import { readStatementTable } from './readStatementTable';
import { applySavedMapping, getLayoutKey } from './savedMappings';

function readFixture(name: string): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures', name));
}

function getFixtureLayoutKey(name: string): string {
  const table = readStatementTable(readFixture(name));
  return getLayoutKey(table, inferColumnMapping(table));
}

it('gives two exports with the same columns one layout key', () => {
  expect(getFixtureLayoutKey('natwest.csv')).toBe(getFixtureLayoutKey('natwest-legacy.csv'));
});

it('keeps apart a card and a current account that share a header', () => {
  expect(getFixtureLayoutKey('natwest-credit-card.csv')).not.toBe(getFixtureLayoutKey('natwest-legacy.csv'));
});

it('keeps a saved date order that the file does not disprove', () => {
  const table = readStatementTable(readFixture('first-direct.csv'));
  const savedMapping = { ...inferColumnMapping(table), dateOrder: 'monthFirst' as const };
  expect(applySavedMapping(table, savedMapping).dateOrder).toBe('monthFirst');
});

it('drops a saved date order that the file disproves', () => {
  const table = readStatementTable(readFixture('barclays.csv'));
  const savedMapping = { ...inferColumnMapping(table), dateOrder: 'monthFirst' as const };
  expect(applySavedMapping(table, savedMapping).dateOrder).toBe('dayFirst');
});

it.each(['first-direct.csv', 'barclaycard.csv'])('turns the credits of %s into debits when reversed', name => {
  const { credits, columnMapping } = parseStatement(readFixture(name));
  expect(parseStatement(readFixture(name), reverseDirections(columnMapping)).debits).toEqual(credits);
});
