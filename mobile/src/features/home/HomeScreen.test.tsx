import { convertFromUkTime } from '@locumfolio/domain';
import { createTestInvoice, createTestPayment, createTestShift, TEST_NOW } from '@locumfolio/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressButton, renderApp } from '../../testing';

describe('totals', () => {
  it('says how much of Earned is still to be worked', async () => {
    await renderApp({ records: { shifts: [createTestShift(), createTestShift({ date: '2027-01-20' })] } });
    expect(screen.getByRole('button', { name: 'Earned £800.00, £400.00 to work' })).toBeOnTheScreen();
  });

  it('splits a part-paid invoice between Outstanding and Paid', async () => {
    await renderApp({
      records: { invoices: [createTestInvoice({ payments: [createTestPayment({ amountPence: 15_000 })] })] },
    });
    expect(screen.getByRole('button', { name: /^Outstanding £250\.00/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Paid £150\.00/ })).toBeOnTheScreen();
  });

  it('moves to the new month when the app returns to the foreground', async () => {
    let now = TEST_NOW;
    await renderApp({ records: { shifts: [createTestShift()] }, services: { clock: { now: () => now } } });
    now = convertFromUkTime('2027-02-01', '08:00');
    await act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
    );
    expect(screen.getByRole('button', { name: 'Earned £0.00, In February' })).toBeOnTheScreen();
  });
});

describe('To do', () => {
  it('opens an overdue invoice', async () => {
    await renderApp({ records: { invoices: [createTestInvoice({ dueDate: '2027-01-04' })] } });
    await pressButton(/INV-0001 is 6 days overdue/);
    expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
  });

  it('groups many unsent invoices into one row', async () => {
    const invoices = [1, 2, 3, 4].map(number =>
      createTestInvoice({ number: `INV-000${number}`, status: 'draft', sentDate: null }),
    );
    await renderApp({ records: { invoices } });
    expect(screen.getByRole('button', { name: /4 invoices to send/ })).toBeOnTheScreen();
  });

  it('lists drafts to confirm', async () => {
    await renderApp({ records: { shifts: [createTestShift({ status: 'draft' })] } });
    expect(screen.getByRole('button', { name: /1 draft shift to confirm/ })).toBeOnTheScreen();
  });

  it('counts the completed steps for a new account', async () => {
    await renderApp();
    expect(screen.getByText('2 of 4 done')).toBeOnTheScreen();
  });

  it('says when nothing needs attention', async () => {
    await renderApp({ records: { invoices: [createTestInvoice()] } });
    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  });
});
