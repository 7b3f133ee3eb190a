import { groupBy, sumBy, uniq } from 'es-toolkit';
import { acceptChanges, type Action } from '../actions/action';
import { addDays, isDateInRange, type IsoDate } from '../core/dates';
import { compareStrings } from '../core/text';
import { createImportedRecordId, type HashedTransaction } from '../expenses/importHash';
import type { AccountData } from '../records/accountData';
import type { Invoice } from '../records/invoice';
import { createInvoiceNumberFinder, createPayerMatcher } from './creditDescriptions';
import { findLatestReissue, listUnpaidInvoices } from './invoiceLists';
import { getInvoiceBalancePence, sumInvoiceBalancesPence } from './invoiceStatus';
import { allocatePayment, storePayment, type PaymentAllocation } from './payments';
import { listReceivedPayments, type ReceivedPayment } from './receivedPayments';

/** How far the date of a payment entered by hand may be from that of its credit. Users record late more than early. */
const MANUAL_PAYMENT_WINDOW_DAYS = { before: 3, after: 14 };

export interface CreditMatch {
  credit: HashedTransaction;
  reason: 'number' | 'amountAndPayer';
  allocations: PaymentAllocation[];
}

/** What earlier credits of the same statement have not yet accounted for. */
interface MatchState {
  /** By id, earliest due date first. Each carries the payments suggested so far. */
  unpaidInvoices: Map<string, Invoice>;
  manualPayments: Set<ReceivedPayment>;
}

/** Returns true, and removes them from `state`, if payments entered by hand already record `credit`. */
function claimManualPayments(
  state: MatchState,
  credit: HashedTransaction,
  isCandidate: (invoice: Invoice) => boolean,
): boolean {
  const { before, after } = MANUAL_PAYMENT_WINDOW_DAYS;
  const range = { start: addDays(credit.date, -before), end: addDays(credit.date, after) };
  const candidates = [...state.manualPayments].filter(
    ({ invoice, payment }) => isDateInRange(payment.date, range) && isCandidate(invoice),
  );
  const sameDayGroups = Object.values(groupBy(candidates, ({ payment }) => payment.date));
  const claimed = [...candidates.map(candidate => [candidate]), ...sameDayGroups].find(
    group => sumBy(group, ({ payment }) => payment.amountPence) === credit.amountPence,
  );
  claimed?.forEach(received => state.manualPayments.delete(received));
  return claimed !== undefined;
}

function reserveInvoices(state: MatchState, credit: HashedTransaction, invoices: Invoice[]): PaymentAllocation[] {
  const allocations = allocatePayment(invoices, credit.amountPence);
  for (const { invoice, amountPence } of allocations) {
    const payment = { id: credit.importHash, date: credit.date, amountPence, deleted: false, importHash: null };
    if (amountPence === getInvoiceBalancePence(invoice)) state.unpaidInvoices.delete(invoice.id);
    else state.unpaidInvoices.set(invoice.id, { ...invoice, payments: [...invoice.payments, payment] });
  }
  return allocations;
}

/** Finds one invoice with a balance of `amountPence`, or else the oldest invoices whose balances add up to it. */
function findInvoicesByAmount(invoices: Invoice[], amountPence: number): Invoice[] {
  const singleInvoice = invoices.find(invoice => getInvoiceBalancePence(invoice) === amountPence);
  if (singleInvoice) return [singleInvoice];
  const oldestInvoices = allocatePayment(invoices, amountPence).map(allocation => allocation.invoice);
  return sumInvoiceBalancesPence(oldestInvoices) === amountPence ? oldestInvoices : [];
}

function matchByNumber(state: MatchState, credit: HashedTransaction, invoiceIds: string[]): CreditMatch | null {
  if (claimManualPayments(state, credit, invoice => invoiceIds.includes(invoice.id))) return null;
  const invoices = invoiceIds.flatMap(invoiceId => state.unpaidInvoices.get(invoiceId) ?? []);
  if (credit.amountPence > sumInvoiceBalancesPence(invoices)) return null;
  return { credit, reason: 'number', allocations: reserveInvoices(state, credit, invoices) };
}

function matchByAmount(state: MatchState, credit: HashedTransaction, practiceId: string): CreditMatch | null {
  if (claimManualPayments(state, credit, invoice => invoice.practiceId === practiceId)) return null;
  const candidates = [...state.unpaidInvoices.values()].filter(
    invoice => invoice.practiceId === practiceId && invoice.issueDate <= credit.date,
  );
  const invoices = findInvoicesByAmount(candidates, credit.amountPence);
  if (invoices.length === 0) return null;
  return { credit, reason: 'amountAndPayer', allocations: reserveInvoices(state, credit, invoices) };
}

/**
 * Suggests a payment for each statement credit that settles unpaid invoices and is not recorded yet, oldest first.
 * Together the suggestions never exceed an invoice's balance. Match again after recording one.
 */
export function matchCredits(
  data: Pick<AccountData, 'invoices' | 'practices'>,
  credits: readonly HashedTransaction[],
  today: IsoDate,
): CreditMatch[] {
  const receivedPayments = listReceivedPayments(data.invoices);
  const recordedHashes = new Set(receivedPayments.map(({ payment }) => payment.importHash));
  const unpaidInvoices = listUnpaidInvoices(data.invoices);
  const state: MatchState = {
    unpaidInvoices: new Map(unpaidInvoices.map(invoice => [invoice.id, invoice])),
    manualPayments: new Set(receivedPayments.filter(({ payment }) => payment.importHash === null)),
  };
  const findNamedInvoices = createInvoiceNumberFinder(data.invoices.values());
  const payers = uniq(unpaidInvoices.map(invoice => invoice.practiceId)).map(practiceId => ({
    practiceId,
    isNamedIn: createPayerMatcher(data.practices.get(practiceId)?.name ?? ''),
  }));

  const candidates = credits
    .filter(credit => credit.date <= today && !recordedHashes.has(credit.importHash))
    .sort((left, right) => compareStrings(left.date, right.date))
    .map(credit => {
      const payerIds = payers.filter(payer => payer.isNamedIn(credit.description)).map(payer => payer.practiceId);
      const invoiceIds = findNamedInvoices(credit.description)
        // A number without letters could be any figure in the description, so the payer must confirm it.
        .filter(invoice => /[a-z]/i.test(invoice.number) || payerIds.includes(invoice.practiceId))
        .map(invoice => findLatestReissue(data.invoices, invoice).id);
      return { credit, payerIds, invoiceIds: uniq(invoiceIds) };
    });

  // A number is the stronger evidence, so credits that quote one take their invoices first.
  const numberMatches = candidates.flatMap(({ credit, invoiceIds }) =>
    invoiceIds.length > 0 ? (matchByNumber(state, credit, invoiceIds) ?? []) : [],
  );
  const amountMatches = candidates.flatMap(({ credit, invoiceIds, payerIds }) => {
    if (invoiceIds.length > 0) return [];
    for (const payerId of payerIds) {
      const match = matchByAmount(state, credit, payerId);
      if (match) return match;
    }
    return [];
  });
  return [...numberMatches, ...amountMatches].sort((left, right) =>
    compareStrings(left.credit.date, right.credit.date),
  );
}

/** Records a credit as a payment of `invoiceIds`, unless it is already recorded. Returns the new payments' ids. */
export const recordCreditPayment: Action<{ credit: HashedTransaction; invoiceIds: readonly string[] }, string[]> = (
  data,
  { credit: { date, amountPence, importHash }, invoiceIds },
  context,
) => {
  const earlierPayments = [...data.invoices.values()].flatMap(invoice =>
    invoice.payments.filter(payment => payment.importHash === importHash),
  );
  if (earlierPayments.some(payment => !payment.deleted)) return acceptChanges({}, []);
  // Ids follow from the hash, so two devices record one payment. A deleted id stays deleted, so numbering continues.
  const firstIndex = new Set(earlierPayments.map(payment => payment.id)).size;
  return storePayment(data, { invoiceIds, amountPence, date }, context, index => ({
    id: createImportedRecordId(`${importHash}|payment|${firstIndex + index}`),
    importHash,
  }));
};
