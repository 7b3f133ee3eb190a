import {
  createTestAccount,
  createTestExpense,
  createTestInvoice,
  createTestPayment,
  createTestShift,
} from '../testing';
import { getExportPresetRange, listTaxYearsInRange, moveRangeBound } from './exportRanges';
import { listExportInvoices, listExportShifts } from './exportRecords';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

describe('getExportPresetRange', () => {
  it.each([
    ['thisMonth', '2027-01-10', '2027-01-01', '2027-01-31'],
    ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
    ['thisTaxYear', '2027-04-05', '2026-04-06', '2027-04-05'],
    ['lastTaxYear', '2027-04-06', '2026-04-06', '2027-04-05'],
    ['allTime', '2027-01-10', '2027-01-10', '2027-01-10'],
  ] as const)('resolves %s on %s to %s and %s', (preset, today, start, end) => {
    expect(getExportPresetRange(preset, createTestAccount(), today)).toEqual({ start, end });
  });

  it('spans the oldest record and the furthest future shift for allTime', () => {
    const data = createTestAccount({
      expenses: [createTestExpense({ date: '2019-03-02' })],
      shifts: [createTestShift({ date: '2027-08-01' })],
    });

    expect(getExportPresetRange('allTime', data, '2027-01-10')).toEqual({ start: '2019-03-02', end: '2027-08-01' });
  });
});

describe('moveRangeBound', () => {
  it('keeps the other bound', () => {
    expect(moveRangeBound(JANUARY, 'start', '2027-01-15')).toEqual({ start: '2027-01-15', end: '2027-01-31' });
  });

  it('never reverses the range', () => {
    expect(moveRangeBound(JANUARY, 'end', '2026-12-01')).toEqual({ start: '2026-12-01', end: '2026-12-01' });
  });
});

describe('listTaxYearsInRange', () => {
  it('starts a new tax year on 6 April', () => {
    expect(listTaxYearsInRange({ start: '2027-04-05', end: '2027-04-06' })).toEqual([2026, 2027]);
  });
});

describe('listExportShifts', () => {
  it('lists the shifts on and between both bounds, oldest first', () => {
    const dates = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'];
    const data = createTestAccount({ shifts: dates.map(date => createTestShift({ date })) });

    expect(listExportShifts(data, JANUARY).map(shift => shift.date)).toEqual(['2027-01-01', '2027-01-31']);
  });
});

describe('listExportInvoices', () => {
  it('includes an earlier invoice only if it was paid in the range', () => {
    const payments = [createTestPayment({ date: '2027-01-05' })];
    const data = createTestAccount({
      invoices: [
        createTestInvoice({ number: 'PAID', issueDate: '2026-12-01', payments }),
        createTestInvoice({ number: 'UNPAID', issueDate: '2026-12-01' }),
      ],
    });

    expect(listExportInvoices(data, JANUARY).map(invoice => invoice.number)).toEqual(['PAID']);
  });
});
