import {
  listReceivedPayments,
  markInvoicePaid,
  matchCredits,
  recordCreditPayment,
  recordPayment,
  reissueInvoice,
  removePayments,
} from '.';
import { addImportHashes } from '../expenses';
import type { AccountData } from '../records';
import { applyAction, createTestAccount, createTestInvoice, createTestPractice, TEST_TODAY } from '../testing';
import { createInvoicedAccount, createSentInvoice } from './testing/invoiceFixtures';

const date = '2027-01-08';

function createCredits(...credits: [description: string, amountPence: number][]) {
  return addImportHashes(credits.map(([description, amountPence]) => ({ date, description, amountPence })));
}

function listMatchedNumbers(data: AccountData, ...credits: Parameters<typeof createCredits>): string[][] {
  return matchCredits(data, createCredits(...credits), TEST_TODAY).map(match =>
    match.allocations.map(({ invoice }) => invoice.number),
  );
}

describe('matching by number', () => {
  const data = createTestAccount({ invoices: [createTestInvoice({ number: 'INV-0004' })] });

  it.each(['BGC INV-0004', 'inv0004', 'REF:INV 0004 JAN'])('finds INV-0004 in %j', description => {
    expect(listMatchedNumbers(data, [description, 10_000])).toEqual([['INV-0004']]);
  });

  it.each(['INV-00042', 'XINV-0004', '0004'])('does not find INV-0004 in %j', description => {
    expect(listMatchedNumbers(data, [description, 40_000])).toEqual([]);
  });

  it('ignores a credit above the balance', () => {
    expect(listMatchedNumbers(data, ['INV-0004', 40_001])).toEqual([]);
  });

  it('needs the payer as well when the number has no letters', () => {
    const unprefixedData = createTestAccount({ invoices: [createTestInvoice({ number: '0004' })] });
    expect(listMatchedNumbers(unprefixedData, ['REFUND CARD 0004', 100], ['FERNHOLLOW 0004', 100])).toEqual([['0004']]);
  });

  it('spreads a credit over the invoices that it names', () => {
    const account = createInvoicedAccount([10_000, 20_000, 30_000]);
    expect(listMatchedNumbers(account.data, ['INV-0001 INV-0003', 40_000])).toEqual([['INV-0001', 'INV-0003']]);
  });

  it('follows a void number to its reissue', () => {
    const { data: sentData, invoiceId, shiftId } = createSentInvoice();
    const reissuedData = applyAction(reissueInvoice, sentData, { invoiceId, shiftIds: [shiftId] }).data;
    expect(listMatchedNumbers(reissuedData, ['INV-0001', 40_000])).toEqual([['INV-0002']]);
  });
});

describe('matching by amount and payer', () => {
  const { data, invoiceIds } = createInvoicedAccount([40_000, 40_000]);

  it.each(['FERNHOLLOW SURGERY', 'BACS FERNHOLL'])('suggests the oldest invoice for %j', description => {
    expect(listMatchedNumbers(data, [description, 40_000])).toEqual([['INV-0001']]);
  });

  it.each<[string, number]>([
    ['OSSERY SURGERY', 40_000],
    ['FERNHOLLOW SURGERY', 39_999],
  ])('suggests nothing for %j paying %i pence', (description, amountPence) => {
    expect(listMatchedNumbers(data, [description, amountPence])).toEqual([]);
  });

  it('tells apart practices that share their first word', () => {
    const practices = [createTestPractice({ name: 'Park Lane Surgery' })];
    const parkData = createTestAccount({ practices, invoices: [createTestInvoice()] });
    expect(listMatchedNumbers(parkData, ['PARK ROAD SURGERY', 40_000])).toEqual([]);
  });

  it('suggests several invoices that add up to the credit', () => {
    expect(listMatchedNumbers(data, ['FERNHOLLOW', 80_000])).toEqual([['INV-0001', 'INV-0002']]);
  });

  it('leaves an invoice to the credit that names it', () => {
    expect(listMatchedNumbers(data, ['FERNHOLLOW', 40_000], ['INV-0001', 40_000])).toEqual([
      ['INV-0001'],
      ['INV-0002'],
    ]);
  });

  it('ignores a credit from before the invoice was issued', () => {
    const credits = addImportHashes([{ date: '2027-01-03', description: 'FERNHOLLOW', amountPence: 40_000 }]);
    expect(matchCredits(data, credits, TEST_TODAY)).toEqual([]);
  });

  it.each(['FERNHOLLOW', 'FERNHOLLOW INV-0001'])('ignores %j when that payment was entered by hand', description => {
    const paidData = applyAction(markInvoicePaid, data, { invoiceId: invoiceIds[0]!, date: TEST_TODAY }).data;
    expect(listMatchedNumbers(paidData, [description, 40_000])).toEqual([]);
  });

  it('ignores a credit that was entered by hand across several invoices', () => {
    const account = createInvoicedAccount([10_000, 20_000, 30_000]);
    const input = { invoiceIds: account.invoiceIds, amountPence: 30_000, date };
    expect(listMatchedNumbers(applyAction(recordPayment, account.data, input).data, ['FERNHOLLOW', 30_000])).toEqual(
      [],
    );
  });
});

describe('recordCreditPayment', () => {
  const { data, invoiceIds } = createInvoicedAccount([40_000]);
  const credits = createCredits(['INV-0001', 10_000]);
  const input = { credit: credits[0]!, invoiceIds };
  const first = applyAction(recordCreditPayment, data, input);

  it('records the credit’s date and amount', () => {
    expect(listReceivedPayments(first.data.invoices)).toMatchObject([{ payment: { date, amountPence: 10_000 } }]);
  });

  it('stops the credit from being suggested again', () => {
    expect(matchCredits(first.data, credits, TEST_TODAY)).toEqual([]);
  });

  it('records nothing the second time', () => {
    expect(listReceivedPayments(applyAction(recordCreditPayment, first.data, input).data.invoices)).toHaveLength(1);
  });

  it('gives the same payment id on another device', () => {
    expect(applyAction(recordCreditPayment, data, input).value).toEqual(first.value);
  });

  it('gives a new id after an undo, since a deleted payment stays deleted', () => {
    const undoneData = applyAction(removePayments, first.data, { paymentIds: first.value }).data;
    const second = applyAction(recordCreditPayment, undoneData, input);
    expect(second.value).toHaveLength(1);
    expect(second.value).not.toEqual(first.value);
  });
});
