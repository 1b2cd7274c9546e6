import { screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { pressControl, renderRoute } from '@tests/render-app';

import { applyExternalChange, queryHeading } from './subscription-helpers';

type BillingState = ReturnType<TestServices['billing']['state']['getState']>;

async function openPaywall(billingState: Partial<BillingState> = {}) {
  const services = await createTestServices();
  services.billing.state.setState(billingState);
  await renderRoute(services, 'Paywall');
  return services;
}

function getSubscribeButton() {
  return screen.getByRole('button', { name: 'Subscribe' });
}

describe('before a purchase', () => {
  it('disables Subscribe while the plans load', async () => {
    await openPaywall({ latencyMs: 10_000 });

    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  it('lists the store’s prices, best value first', async () => {
    const { billing } = await openPaywall();
    const [monthlyPlan, yearlyPlan] = await billing.getPlans();

    const [firstOption, secondOption] = screen.getAllByRole('radio');

    expect(firstOption).toHaveTextContent(`${yearlyPlan!.price}per year`, { exact: false });
    expect(secondOption).toHaveTextContent(`${monthlyPlan!.price}per month`, { exact: false });
  });

  it('selects the best value and shows its saving and trial', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/7 days free.*Save 50%/);
  });

  it('shows the terms of the plan that the athlete selects', async () => {
    const { billing } = await openPaywall();
    const [monthlyPlan] = await billing.getPlans();

    await pressControl(/Monthly/, 'radio');

    expect(screen.getByText(monthlyPlan!.terms)).toBeOnTheScreen();
  });

  it.each(['Privacy policy', 'Terms of use'])('links to the page "%s"', async (name) => {
    await openPaywall();

    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  });

  it('closes to the screen that opened it', async () => {
    await openPaywall();

    await pressControl('Close');

    expect(queryHeading('Free plan')).toBeOnTheScreen();
  });

  it('offers no purchase while the store is unreachable', async () => {
    await openPaywall({ isOffline: true });

    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('loads the plans on Try again', async () => {
    const { billing } = await openPaywall({ isOffline: true });
    billing.state.setState({ isOffline: false });

    await pressControl('Try again');

    expect(getSubscribeButton()).toBeEnabled();
  });
});

describe('purchase', () => {
  it('buys the selected plan and closes to the unlocked screen', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'purchase');

    await pressControl(/Monthly/, 'radio');
    await pressControl('Subscribe');

    expect(billing.purchase).toHaveBeenCalledWith('monthly');
    expect(queryHeading('Premium')).toBeOnTheScreen();
  });

  it('blocks a second purchase and Restore while one is in progress', async () => {
    const { billing } = await openPaywall();
    billing.state.setState({ latencyMs: 10_000 });

    await pressControl('Subscribe');

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['failure', 'Purchase failed'],
  ] as const)('allows another attempt after outcome %s', async (outcome, expectedText) => {
    await openPaywall({ outcome });

    await pressControl('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeEnabled();
  });

  it('reports a failed purchase as a billing error', async () => {
    const { crashReporter } = await openPaywall({ outcome: 'failure' });

    await pressControl('Subscribe');

    expect(crashReporter.recordError.mock.calls).toEqual([['billing', expect.any(Error)]]);
  });

  it('offers no second purchase while one is pending', async () => {
    await openPaywall({ outcome: 'pending' });

    await pressControl('Subscribe');

    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('unlocks when a pending purchase is approved', async () => {
    const { billing } = await openPaywall({ outcome: 'pending' });
    await pressControl('Subscribe');

    await applyExternalChange(billing.grantPremium);

    expect(queryHeading('You have Premium')).toBeOnTheScreen();
  });

  it('shows a paid purchase as pending, not failed, when the check after it fails', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('Service disconnected'));

    await pressControl('Subscribe');

    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
  });

  it('offers a subscriber no second purchase', async () => {
    await renderRoute(await createTestServices({ isPremium: true }), 'Paywall');

    expect(queryHeading('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('restore', () => {
  it('unlocks a subscription that the store finds', async () => {
    const { billing } = await openPaywall();
    const entitlement = { premium: true, expiresAt: null, purchaseProof: null };
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue(entitlement);

    await pressControl('Restore');

    expect(queryHeading('You have Premium')).toBeOnTheScreen();
  });

  it('offers sign-in when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Sign in/ })).toBeOnTheScreen();
  });

  it('does not claim that there is nothing to restore while the store is unreachable', async () => {
    await openPaywall({ isOffline: true });

    await pressControl('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t restore/);
  });
});
