// Factories for tests, imported as `@locumfolio/domain/testing`.
import type { Action, ActionContext } from '../actions/action';
import { runAction } from '../actions/runAction';
import { convertFromUkTime } from '../core/times';
import { applyChanges, createEmptyAccountData, type AccountData, type ChangeSet } from '../records/accountData';
import type { Expense } from '../records/expense';
import type { Invoice, Payment } from '../records/invoice';
import type { Practice } from '../records/practice';
import { createInitialRecords, type Profile } from '../records/profile';
import type { Shift } from '../records/shift';

export const TEST_USER_ID = 'user-1';
export const TEST_PRACTICE_ID = 'practice-1';
export const TEST_TODAY = '2027-01-10';
export const TEST_NOW = convertFromUkTime(TEST_TODAY, '09:00');

const initialRecords = createInitialRecords(TEST_USER_ID, 'amara@example.com', 0);
const recordFields = { userId: TEST_USER_ID, updatedAt: 0, revision: 0, deleted: false };
let idCounter = 0;

function createTestId(): string {
  idCounter += 1;
  return `id-${idCounter}`;
}

export function createTestContext(overrides: Partial<ActionContext> = {}): ActionContext {
  return { now: TEST_NOW, today: TEST_TODAY, createId: createTestId, ...overrides };
}

/** A Pro profile with every detail that an invoice needs. */
export function createTestProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...initialRecords.profile,
    name: 'Dr Amara Okafor',
    regNumber: '7012345',
    address: '4 Alder Row\nLeeds LS6 2AB',
    payee: 'A Okafor',
    sortCode: '123456',
    accountNumber: '12345678',
    entitlement: 'pro',
    ...overrides,
  };
}

export function createTestPractice(overrides: Partial<Practice> = {}): Practice {
  return {
    ...recordFields,
    id: TEST_PRACTICE_ID,
    name: 'Fernhollow Surgery',
    address: '1 Fern Lane\nOtley LS21 1AA',
    contactEmail: 'manager@fernhollow.example',
    hourlyRatePence: 10_000,
    sessionRatePence: 42_500,
    oneWayMiles: 10,
    archived: false,
    colorIndex: 0,
    paymentTermsDays: null,
    billingAddress: '',
    purchaseOrderReference: '',
    practiceCode: '',
    pensionable: false,
    ...overrides,
  };
}

/** A logged four-hour shift that pays £400.00, without mileage. */
export function createTestShift(overrides: Partial<Shift> = {}): Shift {
  return {
    ...recordFields,
    id: createTestId(),
    practiceId: TEST_PRACTICE_ID,
    date: '2027-01-04',
    start: '09:00',
    end: '13:00',
    breakMinutes: 0,
    clockChangeMinutes: 0,
    rateType: 'hourly',
    ratePence: 10_000,
    claimMileage: false,
    claimTaxMileage: false,
    roundTripMiles: 20,
    mileageRatePence: 45,
    notes: '',
    payPence: 40_000,
    mileagePence: 0,
    extras: [],
    cancelled: false,
    cancellationFeePence: 0,
    status: 'logged',
    invoiceId: null,
    calendarEventId: null,
    ...overrides,
  };
}

/** A sent invoice with one work line for its `totalPence`, £400.00 by default. */
export function createTestInvoice(overrides: Partial<Invoice> = {}): Invoice {
  const { name, regNumber, address, email, payee, sortCode, accountNumber } = createTestProfile();
  const practice = createTestPractice();
  const totalPence = overrides.totalPence ?? 40_000;
  const shiftId = overrides.shiftIds?.[0] ?? createTestId();
  return {
    ...recordFields,
    id: createTestId(),
    practiceId: TEST_PRACTICE_ID,
    number: 'INV-0001',
    issueDate: '2027-01-04',
    dueDate: '2027-02-03',
    shiftIds: [shiftId],
    subtotalPence: totalPence,
    mileageTotalPence: 0,
    expensesTotalPence: 0,
    totalPence,
    snapshot: {
      issuer: { name, regNumber, address, email },
      practice: { name: practice.name, address: practice.address, purchaseOrderReference: '' },
      bank: { payee, sortCode, accountNumber },
      lines: [
        { shiftId, date: '2027-01-04', kind: 'work', description: '09:00–13:00, session', amountPence: totalPence },
      ],
      pension: null,
    },
    status: 'sent',
    payments: [],
    paidDate: null,
    sentDate: '2027-01-04',
    shared: false,
    lastChasedDate: null,
    replacedByInvoiceId: null,
    ...overrides,
  };
}

export function createTestPayment(overrides: Partial<Payment> = {}): Payment {
  return { id: createTestId(), date: TEST_TODAY, amountPence: 40_000, deleted: false, importHash: null, ...overrides };
}

export function createTestExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    ...recordFields,
    id: createTestId(),
    date: '2027-01-07',
    amountPence: 480,
    category: 'other',
    travelType: null,
    description: 'Stationery',
    receiptPath: null,
    source: 'manual',
    importHash: null,
    ...overrides,
  };
}

/** An account holding `records`, with the test profile and the test practice unless `records` replaces them. */
export function createTestAccount(records: ChangeSet = {}): AccountData {
  const emptyData = createEmptyAccountData(createTestProfile(), initialRecords.prefs);
  return applyChanges(emptyData, { practices: [createTestPractice()], ...records });
}

/** Runs an action that must succeed, and returns the resulting records and the action's value. */
export function applyAction<Input, Value>(
  action: Action<Input, Value>,
  data: AccountData,
  input: Input,
  context = createTestContext(),
): { data: AccountData; value: Value } {
  const result = runAction(action, data, input, context);
  if (!result.ok) throw new Error(`Action ${action.name} failed: ${JSON.stringify(result.error)}`);
  return { data: applyChanges(data, result.changes), value: result.value };
}
