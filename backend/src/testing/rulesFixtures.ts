import { createInitialRecords, TEXT_LIMITS, type RecordByKind, type RecordKind } from '@locumfolio/domain';
import {
  createTestExpense,
  createTestInvoice,
  createTestPayment,
  createTestPractice,
  createTestProfile,
  createTestShift,
  TEST_USER_ID,
} from '@locumfolio/domain/testing';

const invoice = createTestInvoice();

/** One record of each kind with every optional field set, which makes the rules evaluate the most expressions. */
export const FULL_RECORDS: RecordByKind = {
  profile: createTestProfile({ entitlement: 'free', pensionMembershipNumber: '12345678' }),
  prefs: createInitialRecords(TEST_USER_ID, 'amara@example.com', 0).prefs,
  practices: createTestPractice({ oneWayMiles: 8.7, paymentTermsDays: 14 }),
  shifts: createTestShift({
    notes: 'é'.repeat(TEXT_LIMITS.notes),
    clockChangeMinutes: -60,
    extras: [{ id: 'extra', description: 'Home visit', kind: 'fee', amountPence: 3000 }],
    status: 'paid',
    invoiceId: invoice.id,
    calendarEventId: 'event/2027-01-04T09:00',
  }),
  invoices: {
    ...invoice,
    snapshot: {
      ...invoice.snapshot,
      pension: {
        nation: 'england',
        membershipNumber: '12345678',
        practiceCode: 'B86001',
        feePence: 40_000,
        pensionablePercent: 90,
        pensionablePayPence: 36_000,
        employerRatePercent: 14.38,
        employerContributionPence: 5177,
      },
    },
    status: 'paid',
    payments: [createTestPayment()],
    paidDate: '2027-01-10',
    lastChasedDate: '2027-01-08',
    replacedByInvoiceId: 'other-invoice',
  },
  expenses: createTestExpense({ category: 'travel', travelType: 'parking', receiptPath: 'a.jpg', importHash: 'hash' }),
  pensionSubmissions: {
    id: '2026-12',
    userId: TEST_USER_ID,
    updatedAt: 0,
    revision: 0,
    deleted: false,
    month: '2026-12',
    rows: [],
    employeeRatePercent: 12.5,
    employeeContributionPence: -4500,
    additionalContributionsPence: 0,
    paymentReference: 'Reference',
    submittedDate: '2027-01-05',
    paidDate: '2027-01-06',
  },
};

export const PROFILE_PATH = `users/${TEST_USER_ID}`;
export const HEAD_PATH = `${PROFILE_PATH}/sync/head`;

export function getRecordPath(kind: RecordKind, id = FULL_RECORDS[kind].id): string {
  return kind === 'profile' ? PROFILE_PATH : `${PROFILE_PATH}/${kind}/${id}`;
}
