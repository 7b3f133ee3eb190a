import {
  addImportHashes,
  canReissueInvoice,
  createInvoice,
  deleteShift,
  getInvoicePaidPence,
  listPaymentsOnVoidInvoices,
  listReceivedPayments,
  markInvoicePaid,
  markInvoiceSent,
  markInvoiceShared,
  recordCreditPayment,
  recordPayment,
  reissueInvoice,
  removePayments,
  setInvoiceDueDate,
  voidInvoice,
} from '@locumfolio/domain';
import { createTestProfile, createTestShift, TEST_TODAY } from '@locumfolio/domain/testing';
import { openTwoDevices, syncInOrder } from '../testing';

const firstShift = createTestShift({ id: 'first' });
const secondShift = createTestShift({ id: 'second', date: '2027-01-05' });
const date = TEST_TODAY;

function openDevicesWithShifts() {
  return openTwoDevices({ profile: createTestProfile({ nextInvoiceNumber: 42 }), shifts: [firstShift, secondShift] });
}

/** Both devices have a draft invoice of £400.00 for the first shift. */
async function openDevicesWithInvoice() {
  const { phone, laptop } = await openDevicesWithShifts();
  const { id: invoiceId } = await phone.performAction(createInvoice, { shiftIds: ['first'] });
  await syncInOrder(phone, laptop);
  const getInvoice = () => laptop.getData().invoices.get(invoiceId)!;
  return { phone, laptop, invoiceId, invoiceIds: [invoiceId], getInvoice };
}

describe('rule 3: one invoice changed on two devices', () => {
  it('stays void despite a later edit', async () => {
    const { phone, laptop, invoiceId, getInvoice } = await openDevicesWithInvoice();
    await phone.performAction(voidInvoice, { invoiceId });
    await laptop.performAction(markInvoiceSent, { invoiceId });
    await syncInOrder(phone, laptop);
    expect(getInvoice().status).toBe('void');
  });

  it('stays sent despite a later edit of the draft', async () => {
    const { phone, laptop, invoiceId, getInvoice } = await openDevicesWithInvoice();
    await phone.performAction(markInvoiceSent, { invoiceId });
    await laptop.performAction(setInvoiceDueDate, { invoiceId, dueDate: '2027-03-01' });
    await syncInOrder(phone, laptop);
    expect(getInvoice()).toMatchObject({ status: 'sent', dueDate: '2027-03-01' });
  });

  it('is paid, with its shifts, by a part payment from each device', async () => {
    const { phone, laptop, invoiceIds, getInvoice } = await openDevicesWithInvoice();
    await phone.performAction(recordPayment, { invoiceIds, amountPence: 10_000, date });
    await laptop.performAction(recordPayment, { invoiceIds, amountPence: 30_000, date });
    await syncInOrder(phone, laptop, phone);
    expect(getInvoice().status).toBe('paid');
    expect(phone.getData().shifts.get('first')?.status).toBe('paid');
  });

  it('keeps a deleted payment deleted', async () => {
    const { phone, laptop, invoiceId, invoiceIds, getInvoice } = await openDevicesWithInvoice();
    const paymentIds = await phone.performAction(recordPayment, { invoiceIds, amountPence: 10_000, date });
    await syncInOrder(phone, laptop);
    await phone.performAction(removePayments, { paymentIds });
    await laptop.performAction(markInvoiceShared, { invoiceId });
    await syncInOrder(laptop, phone, laptop);
    expect(getInvoicePaidPence(getInvoice())).toBe(0);
  });

  it('counts the money once when both devices mark it paid', async () => {
    const { phone, laptop, invoiceId, getInvoice } = await openDevicesWithInvoice();
    for (const device of [phone, laptop]) await device.performAction(markInvoicePaid, { invoiceId, date });
    await syncInOrder(phone, laptop);
    expect(getInvoicePaidPence(getInvoice())).toBe(40_000);
    expect(laptop.getConflicts()).toMatchObject([{ reason: 'paymentDuplicated', payment: { amountPence: 40_000 } }]);
  });
});

describe('rule 4: one shift invoiced on two devices', () => {
  async function createDuplicateInvoices() {
    const { phone, laptop } = await openDevicesWithShifts();
    const firstInvoice = await phone.performAction(createInvoice, { shiftIds: ['first'] });
    const { id: invoiceId } = await laptop.performAction(createInvoice, { shiftIds: ['first', 'second'] });
    await laptop.performAction(markInvoiceShared, { invoiceId });
    await syncInOrder(phone, laptop);
    return { laptop, firstInvoice, secondInvoice: laptop.getData().invoices.get(invoiceId)! };
  }

  it('voids the invoice that syncs second', async () => {
    const { laptop, firstInvoice, secondInvoice } = await createDuplicateInvoices();
    expect(secondInvoice.status).toBe('void');
    expect(laptop.getData().shifts.get('first')?.invoiceId).toBe(firstInvoice.id);
  });

  it('frees its remaining shifts for a reissue', async () => {
    const { laptop, secondInvoice } = await createDuplicateInvoices();
    expect(canReissueInvoice(laptop.getData().shifts, secondInvoice)).toBe(true);
  });

  it('records the number on the copy that the practice holds', async () => {
    const { laptop } = await createDuplicateInvoices();
    expect(laptop.getConflicts()).toContainEqual(
      expect.objectContaining({ reason: 'invoiceVoided', previousNumber: 'INV-0042', wasDelivered: true }),
    );
  });
});

describe('rule 5: one number issued on two devices', () => {
  it('gives the invoice that syncs second the next number', async () => {
    const { phone, laptop } = await openDevicesWithShifts();
    await phone.performAction(createInvoice, { shiftIds: ['first'] });
    const { id } = await laptop.performAction(createInvoice, { shiftIds: ['second'] });
    await syncInOrder(phone, laptop, phone);
    expect(phone.getData().invoices.get(id)?.number).toBe('INV-0043');
    expect(phone.getData().profile.nextInvoiceNumber).toBe(44);
    expect(laptop.getConflicts()).toMatchObject([{ reason: 'invoiceRenumbered', previousNumber: 'INV-0042' }]);
  });

  it('leaves alone an unsynced invoice whose number is free', async () => {
    const { phone, laptop } = await openDevicesWithShifts();
    await phone.performAction(voidInvoice, {
      invoiceId: (await phone.performAction(createInvoice, { shiftIds: ['first'] })).id,
    });
    const first = await laptop.performAction(createInvoice, { shiftIds: ['first'] });
    const second = await laptop.performAction(createInvoice, { shiftIds: ['second'] });
    await syncInOrder(phone, laptop);
    expect([first, second].map(({ id }) => laptop.getData().invoices.get(id)?.number)).toEqual([
      'INV-0044',
      'INV-0043',
    ]);
  });
});

describe('rule 6: money counts once', () => {
  it('keeps a payment on an invoice that another device voided', async () => {
    const { phone, laptop, invoiceId } = await openDevicesWithInvoice();
    await phone.performAction(voidInvoice, { invoiceId });
    await laptop.performAction(markInvoicePaid, { invoiceId, date });
    await syncInOrder(phone, laptop, phone);
    expect(listPaymentsOnVoidInvoices(phone.getData().invoices)).toMatchObject([{ payment: { amountPence: 40_000 } }]);
  });

  it('keeps one copy of a payment that both devices carried to a reissue', async () => {
    const { phone, laptop, invoiceId } = await openDevicesWithInvoice();
    await phone.performAction(markInvoicePaid, { invoiceId, date });
    await syncInOrder(phone, laptop);
    await phone.performAction(reissueInvoice, { invoiceId, shiftIds: ['first'] });
    await laptop.performAction(reissueInvoice, { invoiceId, shiftIds: ['second'] });
    await syncInOrder(phone, laptop);
    expect([...laptop.getData().invoices.values()].map(getInvoicePaidPence).sort()).toEqual([0, 0, 40_000]);
  });

  it('keeps one record of a bank credit that the devices spread differently', async () => {
    const { phone, laptop, invoiceId, invoiceIds } = await openDevicesWithInvoice();
    const [credit] = addImportHashes([{ date, amountPence: 30_000, description: 'Fernhollow' }]);
    const otherInvoice = await laptop.performAction(createInvoice, { shiftIds: ['second'] });
    await laptop.performAction(recordPayment, { invoiceIds: [otherInvoice.id], amountPence: 25_000, date });
    await laptop.performAction(recordCreditPayment, { credit, invoiceIds: [otherInvoice.id, invoiceId] });
    await phone.performAction(recordCreditPayment, { credit, invoiceIds });
    await syncInOrder(phone, laptop);
    const amounts = listReceivedPayments(laptop.getData().invoices).map(({ payment }) => payment.amountPence);
    expect(amounts.sort()).toEqual([25_000, 30_000]);
  });
});

describe('rule 7: invoices decide their shifts', () => {
  it.each(['invoice', 'edit'])('keeps the invoiced values when the %s syncs first', async firstChange => {
    const { server, phone, laptop } = await openDevicesWithShifts();
    await phone.performAction(createInvoice, { shiftIds: ['first'] });
    await laptop.saveChanges({ shifts: [{ ...firstShift, payPence: 99_900 }] });
    const [first, second] = firstChange === 'invoice' ? [phone, laptop] : [laptop, phone];
    await syncInOrder(first, second);
    expect(server.listRecords('shifts')[0]).toMatchObject({ payPence: 40_000, status: 'invoiced' });
    expect(second.getConflicts()).toMatchObject([{ losing: { record: { payPence: 99_900 } } }]);
  });

  it('brings back a shift that was deleted while another device invoiced it', async () => {
    const { phone, laptop } = await openDevicesWithShifts();
    await phone.performAction(createInvoice, { shiftIds: ['first'] });
    await laptop.performAction(deleteShift, { shiftId: 'first' });
    await syncInOrder(laptop, phone, laptop);
    expect(laptop.getData().shifts.get('first')?.status).toBe('invoiced');
  });

  it('keeps an earlier edit of a shift that only an invoice voided by the merge had touched', async () => {
    const { phone, laptop } = await openDevicesWithShifts();
    await phone.performAction(createInvoice, { shiftIds: ['first'] });
    await phone.saveChanges({ shifts: [{ ...secondShift, notes: 'Edited' }] });
    await laptop.performAction(createInvoice, { shiftIds: ['first', 'second'] });
    await syncInOrder(phone, laptop);
    expect(laptop.getData().shifts.get('second')).toMatchObject({ notes: 'Edited', status: 'logged' });
  });
});
