import assert from 'node:assert/strict';
import {
  createInvoiceLines,
  deriveInvoiceStatus,
  getImpliedShiftFields,
  listLivePayments,
  type Invoice,
  type Shift,
} from '@locumfolio/domain';
import { pick, sumBy, uniq } from 'es-toolkit';
import type { MemoryServer } from '../src/testing';
import { CREDITS } from './userActions';

function assertUnique(values: readonly string[], message: string): void {
  assert.deepEqual(values, uniq(values), message);
}

function assertInvoiceMatchesShifts(invoice: Invoice, shiftsById: ReadonlyMap<string, Shift>): void {
  for (const shiftId of invoice.shiftIds) {
    const shift = shiftsById.get(shiftId);
    assert(shift, `Shift ${shiftId} of live invoice ${invoice.id} is deleted`);
    const message = `Shift ${shiftId} disagrees with live invoice ${invoice.id}`;
    assert.deepEqual(pick(shift, ['status', 'invoiceId']), getImpliedShiftFields(invoice), message);
    assert.deepEqual(
      createInvoiceLines(shift),
      invoice.snapshot.lines.filter(line => line.shiftId === shiftId),
      message,
    );
  }
}

/** Checks what must hold on the server after every push, not only once the devices converge. */
export function assertServerInvariants(server: MemoryServer): void {
  const invoices = server.listRecords('invoices');
  const liveInvoices = invoices.filter(invoice => invoice.status !== 'void');
  const shifts = server.listRecords('shifts').filter(shift => !shift.deleted);
  const shiftsById = new Map(shifts.map(shift => [shift.id, shift]));

  assertUnique(
    invoices.map(invoice => invoice.number),
    'Two invoices share a number',
  );
  assertUnique(
    liveInvoices.flatMap(invoice => invoice.shiftIds),
    'A shift is on two live invoices',
  );
  assertUnique(
    liveInvoices.flatMap(listLivePayments).map(payment => payment.id),
    'A payment is on two live invoices',
  );

  for (const invoice of invoices) {
    const { lines, pension } = invoice.snapshot;
    const linesPence = sumBy(lines, line => line.amountPence) + (pension?.employerContributionPence ?? 0);
    assert.equal(invoice.totalPence, linesPence, `The total of invoice ${invoice.id} differs from its lines`);
    assert.deepEqual(
      invoice,
      deriveInvoiceStatus(invoice),
      `The status of invoice ${invoice.id} differs from its payments`,
    );
  }
  for (const invoice of liveInvoices) assertInvoiceMatchesShifts(invoice, shiftsById);
  for (const { id, invoiceId } of shifts) {
    const isListed = liveInvoices.some(invoice => invoice.id === invoiceId && invoice.shiftIds.includes(id));
    assert(invoiceId === null || isListed, `Shift ${id} names invoice ${invoiceId}, which does not bill it`);
  }

  const practiceIds = server.listRecords('practices').flatMap(practice => (practice.deleted ? [] : practice.id));
  for (const { id, practiceId } of [...shifts, ...invoices]) {
    assert(practiceIds.includes(practiceId), `Record ${id} uses deleted practice ${practiceId}`);
  }

  const payments = [...new Map(invoices.flatMap(listLivePayments).map(payment => [payment.id, payment])).values()];
  for (const { importHash, amountPence } of CREDITS) {
    const countedPence = sumBy(payments, payment => (payment.importHash === importHash ? payment.amountPence : 0));
    assert(countedPence <= amountPence, `Credit ${importHash} is counted twice`);
  }
}
