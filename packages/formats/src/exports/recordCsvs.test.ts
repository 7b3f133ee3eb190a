import { calculateFinanceTotals, calculatePaidTotal, parsePence, SHIFT_STATUSES } from '@locumfolio/domain';
import {
  createTestAccount,
  createTestExpense,
  createTestInvoice,
  createTestPayment,
  createTestShift,
  TEST_TODAY,
} from '@locumfolio/domain/testing';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import { createExpensesCsv, createInvoicesCsv, createShiftsCsv } from './recordCsvs';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const SHIFT_AMOUNT_HEADERS = ['Pay (£)', 'Mileage (£)', 'Extra fees (£)', 'Reimbursed (£)', 'Cancellation fee (£)'];

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

function sumColumnPence(csv: string, header: string): number {
  return sumBy(parseRows(csv), row => parsePence(row[header]!)!);
}

const penceArbitrary = fc.nat(100_000);
const shiftsArbitrary = fc.array(
  fc
    .record({
      date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'),
      status: fc.constantFrom(...SHIFT_STATUSES),
      cancelled: fc.boolean(),
      payPence: penceArbitrary,
      mileagePence: penceArbitrary,
      cancellationFeePence: penceArbitrary,
      extras: fc.array(
        fc.record({
          id: fc.uuid(),
          description: fc.constant('Extra'),
          kind: fc.constantFrom('fee', 'expense'),
          amountPence: penceArbitrary,
        }),
      ),
    })
    .map(createTestShift),
);

describe('createShiftsCsv', () => {
  it('writes the times, rate and amounts of a shift', () => {
    const shift = createTestShift({ end: '13:30', breakMinutes: 30, claimMileage: true, mileagePence: 900 });

    expect(parseRows(createShiftsCsv(createTestAccount({ shifts: [shift] }), JANUARY))).toMatchObject([
      {
        Date: '2027-01-04',
        Practice: 'Fernhollow Surgery',
        'Worked (min)': '240',
        'Rate (£)': '100.00',
        'Miles billed': '20',
        'Pay (£)': '400.00',
        'Mileage (£)': '9.00',
        'Earned (£)': '409.00',
        Status: 'Logged',
      },
    ]);
  });

  it('has an Earned column that adds up to the Finance total', () => {
    fc.assert(
      fc.property(shiftsArbitrary, shifts => {
        const data = createTestAccount({ shifts });

        expect(sumColumnPence(createShiftsCsv(data, JANUARY), 'Earned (£)')).toBe(
          calculateFinanceTotals(data, JANUARY).earnedPence,
        );
      }),
      { seed: 1 },
    );
  });

  it('has amount columns that add up to Earned in every row', () => {
    fc.assert(
      fc.property(shiftsArbitrary, shifts => {
        for (const row of parseRows(createShiftsCsv(createTestAccount({ shifts }), JANUARY))) {
          expect(sumBy(SHIFT_AMOUNT_HEADERS, header => parsePence(row[header]!)!)).toBe(parsePence(row['Earned (£)']!));
        }
      }),
      { seed: 1 },
    );
  });
});

describe('createExpensesCsv', () => {
  it('names the receipt file that the archive holds', () => {
    const expense = createTestExpense({ id: 'abcd1234', description: 'Café ../parking', receiptPath: 'a.jpg' });

    expect(parseRows(createExpensesCsv(createTestAccount({ expenses: [expense] }), JANUARY))).toMatchObject([
      { Description: 'Café ../parking', 'Amount (£)': '4.80', Receipt: '2027-01-07-Cafe-parking-abcd1234.jpg' },
    ]);
  });
});

describe('createInvoicesCsv', () => {
  it('counts only the payments received in the range', () => {
    const payments = [
      createTestPayment({ date: '2026-12-20', amountPence: 10_000 }),
      createTestPayment({ date: '2027-01-05', amountPence: 25_000 }),
    ];
    const data = createTestAccount({ invoices: [createTestInvoice({ issueDate: '2026-12-01', payments })] });

    const csv = createInvoicesCsv(data, JANUARY, TEST_TODAY);

    expect(parseRows(csv)).toMatchObject([{ 'Received in period (£)': '250.00', 'Balance (£)': '50.00' }]);
    expect(sumColumnPence(csv, 'Received in period (£)')).toBe(calculatePaidTotal(data.invoices, JANUARY).totalPence);
  });

  it('lists a void invoice without adding it to the totals', () => {
    const data = createTestAccount({ invoices: [createTestInvoice({ status: 'void' })] });

    expect(parseRows(createInvoicesCsv(data, JANUARY, TEST_TODAY))).toMatchObject([
      { Number: 'INV-0001', Status: 'Void', 'Total (£)': '0.00' },
    ]);
  });
});
