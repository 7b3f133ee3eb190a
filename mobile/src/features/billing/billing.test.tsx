import { createTestInvoice, createTestProfile, createTestShift } from '@locumfolio/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { Billing } from '../../services/types';
import { pressButton, renderApp } from '../../testing';

const FREE_PROFILE = createTestProfile({ entitlement: 'free' });

function renderPaywall(billing: Partial<Billing> = {}, query = '') {
  return renderApp({ records: { profile: FREE_PROFILE }, path: `/pro${query}`, services: { billing } });
}

function expectPaywallToClose() {
  return waitFor(() => expect(screen.queryByRole('heading', { name: 'Locumfolio Pro' })).toBeNull());
}

describe('the paywall', () => {
  it.each([
    ['shiftsPerMonth', 'That’s more than 10 shifts in one month'],
    ['invoices', 'That’s more than your 3 free invoices'],
    ['statementImport', 'Statement import is part of Pro'],
    ['unknown', 'Room for a full diary'],
  ])('has a headline for the limit %s', async (limit, expectedHeadline) => {
    await renderPaywall({}, `?limit=${limit}`);

    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
  });

  it('closes once the purchased entitlement has synced', async () => {
    const app = await renderPaywall();
    await pressButton('Upgrade to Pro');

    await expectPaywallToClose();
    expect(app.getData().profile.entitlement).toBe('pro');
  });

  it('offers no second purchase while the entitlement has not synced', async () => {
    const app = await renderPaywall();
    app.server.isReachable = false;
    await pressButton('Upgrade to Pro');

    expect(await screen.findByText('Pro is on its way')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
  });

  it('closes when the store reports Pro later', async () => {
    const onChange = jest.fn().mockReturnValue(() => undefined);
    const app = await renderPaywall({ onChange });

    app.server.setEntitlement('pro');
    await act(async () => onChange.mock.lastCall[0]('pro'));

    await expectPaywallToClose();
  });

  it.each([
    ['free', 'Pro isn’t active yet'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
  ] as const)('explains a purchase that ends as %s', async (outcome, expectedTitle) => {
    await renderPaywall({ purchase: async () => outcome });
    await pressButton('Upgrade to Pro');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('treats an error from the store as a failed purchase', async () => {
    await renderPaywall({ purchase: () => Promise.reject(new Error('Store unavailable')) });
    await pressButton('Upgrade to Pro');

    expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
  });

  it.each([
    ['free', 'No purchase to restore'],
    ['cancelled', 'Restore cancelled'],
    ['failed', 'Couldn’t check your purchases'],
  ] as const)('explains a restore that ends as %s', async (outcome, expectedTitle) => {
    await renderPaywall({ restore: async () => outcome });
    await pressButton('Restore purchase');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('says that purchases are unavailable when no store is connected', async () => {
    await renderPaywall({ isPurchaseAvailable: false });

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
  });

  it('restores Pro that an operator granted when no store is connected', async () => {
    const app = await renderPaywall({ isPurchaseAvailable: false, restore: async () => 'pro' });
    app.server.setEntitlement('pro');
    await pressButton('Restore purchase');

    await expectPaywallToClose();
  });

  it('sells nothing to a Pro user', async () => {
    await renderApp({ path: '/pro' });

    expect(screen.getByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
  });
});

describe('the plan in Settings', () => {
  const records = {
    shifts: [createTestShift(), createTestShift(), createTestShift({ date: '2026-12-31' })],
    invoices: [createTestInvoice({ status: 'void' })],
  };

  it("shows this month's shifts and all invoices against the free limits", async () => {
    await renderApp({ records: { ...records, profile: FREE_PROFILE }, path: '/settings' });

    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  it('shows usage without limits on Pro', async () => {
    await renderApp({ records, path: '/settings' });

    expect(screen.getByText('2 shifts in January · 1 invoice')).toBeOnTheScreen();
  });

  it('opens the paywall', async () => {
    await renderApp({ records: { profile: FREE_PROFILE }, path: '/settings' });
    await pressButton('See Pro');

    expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });
});
