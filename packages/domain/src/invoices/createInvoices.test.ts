import { range } from 'es-toolkit';
import { createInvoice, createInvoices, createInvoiceLines, getReadyToInvoice, voidInvoice } from '.';
import type { ChangeSet, Shift } from '../records';
import {
  applyAction,
  createTestAccount,
  createTestInvoice,
  createTestPractice,
  createTestProfile,
  createTestShift,
  TEST_TODAY,
} from '../testing';
import { getActionError, listShiftStatuses } from './testing/invoiceFixtures';

const otherPractice = createTestPractice({ id: 'practice-2', name: 'Ashby Clinic' });
const practices = [createTestPractice(), otherPractice];

function issueInvoice(shifts: Shift[], records: ChangeSet = {}, pensionable?: boolean) {
  const shiftIds = shifts.map(shift => shift.id);
  return applyAction(createInvoice, createTestAccount({ shifts, ...records }), { shiftIds, pensionable });
}

function getCreationError(shifts: Shift[], records: ChangeSet = {}) {
  const shiftIds = shifts.map(shift => shift.id);
  return getActionError(createInvoice, createTestAccount({ shifts, ...records }), { shiftIds });
}

describe('numbering', () => {
  it('takes the counter’s number and increments it', () => {
    const { data, value } = issueInvoice([createTestShift()], {
      profile: createTestProfile({ nextInvoiceNumber: 42 }),
    });
    expect([value.number, data.profile.nextInvoiceNumber]).toEqual(['INV-0042', 43]);
  });

  it('skips used numbers, void ones included, whatever their case', () => {
    const invoices = [
      createTestInvoice({ number: 'inv-0001' }),
      createTestInvoice({ number: 'INV-0002', status: 'void' }),
    ];
    expect(issueInvoice([createTestShift()], { invoices }).value.number).toBe('INV-0003');
  });

  it('does not reuse the number of a voided invoice', () => {
    const { data, value } = issueInvoice([createTestShift()]);
    const voidedData = applyAction(voidInvoice, data, { invoiceId: value.id }).data;
    expect(applyAction(createInvoice, voidedData, { shiftIds: value.shiftIds }).value.number).toBe('INV-0002');
  });
});

describe('createInvoice', () => {
  it('marks its shifts as invoiced', () => {
    expect(listShiftStatuses(issueInvoice([createTestShift(), createTestShift()]).data)).toEqual([
      'invoiced',
      'invoiced',
    ]);
  });

  it.each([
    [null, '2027-02-09'],
    [14, '2027-01-24'],
    [0, '2027-01-10'],
  ])('with payment terms of %s days is due on %s', (paymentTermsDays, expectedDate) => {
    const { value } = issueInvoice([createTestShift()], { practices: [createTestPractice({ paymentTermsDays })] });
    expect(value.dueDate).toBe(expectedDate);
  });

  it('is addressed to the billing address where there is one', () => {
    const records = { practices: [createTestPractice({ address: '', billingAddress: 'Accounts, PO Box 1' })] };
    expect(issueInvoice([createTestShift()], records).value.snapshot.practice.address).toBe('Accounts, PO Box 1');
  });

  it('totals fees, mileage and expenses separately', () => {
    const extras: Shift['extras'] = [
      { id: 'visit', kind: 'fee', description: 'Home visit', amountPence: 3500 },
      { id: 'parking', kind: 'expense', description: 'Parking', amountPence: 480 },
    ];
    const { value } = issueInvoice([
      createTestShift({ mileagePence: 900, extras }),
      createTestShift({ mileagePence: 900, extras, cancelled: true, cancellationFeePence: 10_000 }),
    ]);
    expect(value).toMatchObject({
      subtotalPence: 53_500,
      mileageTotalPence: 900,
      expensesTotalPence: 480,
      totalPence: 54_880,
    });
  });

  it('orders lines by date', () => {
    const { value } = issueInvoice([createTestShift({ date: '2027-01-05' }), createTestShift({ date: '2026-12-30' })]);
    expect(value.snapshot.lines.map(line => line.date)).toEqual(['2026-12-30', '2027-01-05']);
  });

  it('bills a shift once when its id is repeated', () => {
    const shift = createTestShift();
    expect(issueInvoice([shift, shift]).value.totalPence).toBe(40_000);
  });

  it.each<[string, Partial<Shift>[], string]>([
    ['no shift', [], 'Select at least one shift'],
    ['a draft', [{ status: 'draft' }], 'isn’t ready to invoice'],
    ['a cancelled shift without a fee', [{ cancelled: true }], 'isn’t ready to invoice'],
    ['an invoiced shift', [{ status: 'invoiced', invoiceId: 'other' }], 'is already on an invoice'],
    ['shifts at two practices', [{}, { practiceId: otherPractice.id }], 'same practice'],
    ['301 shifts', range(301).map(() => ({})), 'up to 300 shifts'],
  ])('rejects %s', (_name, shifts, expectedMessage) => {
    expect(getCreationError(shifts.map(createTestShift), { practices })?.message).toContain(expectedMessage);
  });

  it('names every missing detail', () => {
    const records = {
      profile: createTestProfile({ payee: '', sortCode: '' }),
      practices: [createTestPractice({ address: ' ' })],
    };
    expect(getCreationError([createTestShift()], records)).toEqual({
      kind: 'invalidInput',
      field: 'payee',
      message: 'An invoice needs your payee name, your sort code and the address of Fernhollow Surgery.',
    });
  });
});

describe('createInvoiceLines', () => {
  it.each<[Partial<Shift>, string]>([
    [{ rateType: 'session' }, '09:00–13:00, session'],
    [{ end: '13:40', breakMinutes: 30 }, '09:00–13:40, 4 h 10 min at £100.00 (30 min break)'],
    [{ start: '22:00', end: '06:00', clockChangeMinutes: 60 }, '22:00–06:00, 9 h at £100.00 (clocks went back)'],
    [{ cancelled: true, cancellationFeePence: 100 }, 'Cancellation fee, 09:00–13:00'],
    [{ roundTripMiles: 8.7, mileagePence: 392 }, 'Mileage, 8.7 miles at 45p'],
  ])('describes %j', (shift, expectedDescription) => {
    expect(createInvoiceLines(createTestShift(shift)).at(-1)?.description).toBe(expectedDescription);
  });
});

describe('pension', () => {
  const records = {
    profile: createTestProfile({ pensionEnabled: true }),
    practices: [createTestPractice({ pensionable: true })],
  };

  it('adds the employer contribution, rounded once, to the total', () => {
    const shifts = range(4).map(() => createTestShift({ payPence: 42_500 }));
    expect(issueInvoice(shifts, records).value.totalPence).toBe(170_000 + 22_001);
  });

  it('counts fee extras, but not expenses, mileage or cancellation fees', () => {
    const extras: Shift['extras'] = [
      { id: 'visit', kind: 'fee', description: 'Home visit', amountPence: 3500 },
      { id: 'parking', kind: 'expense', description: 'Parking', amountPence: 480 },
    ];
    const shifts = [
      createTestShift({ mileagePence: 900, extras }),
      createTestShift({ cancelled: true, cancellationFeePence: 100 }),
    ];
    expect(issueInvoice(shifts, records).value.snapshot.pension?.feePence).toBe(43_500);
  });

  it('can be turned off for one invoice', () => {
    expect(issueInvoice([createTestShift()], records, false).value.snapshot.pension).toBeNull();
  });

  it('can be turned on for one invoice', () => {
    expect(issueInvoice([createTestShift()], { profile: records.profile }, true).value.totalPence).toBe(45_177);
  });

  it('does not apply while the pension is off in the profile', () => {
    expect(issueInvoice([createTestShift()], { practices: records.practices }, true).value.totalPence).toBe(40_000);
  });
});

describe('createInvoices', () => {
  const shifts = [createTestShift(), createTestShift({ practiceId: otherPractice.id })];
  const requests = shifts.map(shift => ({ shiftIds: [shift.id] }));

  it('numbers the invoices consecutively', () => {
    const { data, value } = applyAction(createInvoices, createTestAccount({ shifts, practices }), { requests });
    expect(value.map(invoice => invoice.number)).toEqual(['INV-0001', 'INV-0002']);
    expect(data.profile.nextInvoiceNumber).toBe(3);
  });

  it('creates none when one practice has no address', () => {
    const data = createTestAccount({ shifts, practices: [createTestPractice(), { ...otherPractice, address: '' }] });
    expect(getActionError(createInvoices, data, { requests })).toMatchObject({ field: 'practiceAddress' });
  });

  it('rejects one shift in two requests', () => {
    const data = createTestAccount({ shifts, practices });
    const error = getActionError(createInvoices, data, { requests: [...requests, ...requests] });
    expect(error?.message).toContain('already on an invoice');
  });
});

describe('getReadyToInvoice', () => {
  it.each<[string, Partial<Shift>, number]>([
    ['a shift today', { date: TEST_TODAY }, 40_000],
    ['a future shift', { date: '2027-01-11' }, 0],
    ['a draft', { status: 'draft' }, 0],
    ['an invoiced shift', { status: 'invoiced' }, 0],
    ['a cancelled shift without a fee', { cancelled: true }, 0],
    ['a future shift cancelled with a fee', { date: '2027-01-11', cancelled: true, cancellationFeePence: 5000 }, 5000],
  ])('totals %s', (_name, shift, expectedPence) => {
    const data = createTestAccount({ shifts: [createTestShift(shift)] });
    expect(getReadyToInvoice(data, TEST_TODAY).totalPence).toBe(expectedPence);
  });

  it('groups shifts by practice, in order of name', () => {
    const shifts = [createTestShift(), createTestShift({ practiceId: otherPractice.id }), createTestShift()];
    const { groups } = getReadyToInvoice(createTestAccount({ shifts, practices }), TEST_TODAY);
    expect(groups.map(group => [group.practice.name, group.totalPence])).toEqual([
      ['Ashby Clinic', 40_000],
      ['Fernhollow Surgery', 80_000],
    ]);
  });
});
