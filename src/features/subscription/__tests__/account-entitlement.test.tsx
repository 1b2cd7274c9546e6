import { screen } from '@testing-library/react-native';
import { saveTestAccount } from '@tests/account-helpers';
import { createTestServices } from '@tests/create-test-services';
import { advanceTime, flushUpdates, pressControl } from '@tests/render-app';
import { FakeWebSocket, getLatestSocket } from '@tests/web-socket-fake';

import { applyExternalChange, queryHeading, renderMeTab } from './subscription-helpers';

const PREMIUM = { status: 200, body: { premium: true, expiresAt: '2030-01-01T00:00:00Z' } };
const NOT_PREMIUM = { status: 200, body: { premium: false, expiresAt: null } };
const REVOKED = { status: 401, body: { code: 'not_authenticated' } };
const INVALID_PURCHASE = { status: 422, body: { code: 'invalid_purchase' } };
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

let responsesByPath: Record<string, { status: number; body: object }>;
let submittedProofs: unknown[];

beforeEach(() => {
  responsesByPath = { '/entitlement': NOT_PREMIUM, '/purchases': PREMIUM };
  submittedProofs = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const request = input as Request;
    const { pathname } = new URL(request.url);
    if (pathname === '/purchases') submittedProofs.push(await request.json());
    const { status, body } = responsesByPath[pathname] ?? UNAVAILABLE;
    return new Response(JSON.stringify(body), { status });
  });
});

afterEach(() => jest.mocked(fetch).mockRestore());

async function launchSignedIn({ isPremium = false } = {}) {
  const services = await createTestServices({ isPremium });
  await saveTestAccount(services);
  await renderMeTab(services);
  await flushUpdates();
  return services;
}

function launchWithAccountPremium() {
  responsesByPath['/entitlement'] = PREMIUM;
  return launchSignedIn();
}

function emitSocketMessage() {
  return applyExternalChange(getLatestSocket().onmessage!);
}

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
}

it('never contacts the server for a guest subscriber', async () => {
  await renderMeTab(await createTestServices({ isPremium: true }));

  await pressControl('Restore purchases');

  expect(fetch).not.toHaveBeenCalled();
  expect(FakeWebSocket.instances).toEqual([]);
});

describe('the account’s entitlement', () => {
  it('grants Premium on a phone whose store has no purchase', async () => {
    await launchWithAccountPremium();

    expect(screen.getByText(/^From your account/)).toBeOnTheScreen();
  });

  it('ends when the socket announces a refund', async () => {
    await launchWithAccountPremium();
    responsesByPath['/entitlement'] = NOT_PREMIUM;

    await emitSocketMessage();

    expect(queryHeading('Free plan')).toBeOnTheScreen();
  });

  it('survives a restart while the server is unavailable', async () => {
    const services = await launchWithAccountPremium();
    responsesByPath['/entitlement'] = UNAVAILABLE;

    screen.unmount();
    await renderMeTab(services);

    expect(queryHeading('Premium')).toBeOnTheScreen();
  });

  it('is dropped on sign-out, with the socket', async () => {
    await launchWithAccountPremium();

    await signOut();

    expect(queryHeading('Free plan')).toBeOnTheScreen();
    expect(getLatestSocket().close).toHaveBeenCalled();
  });

  it('is dropped when the server revokes the token', async () => {
    await launchWithAccountPremium();
    responsesByPath['/entitlement'] = REVOKED;

    await applyExternalChange(() => getLatestSocket().onclose!({ code: 4401 }));

    expect(queryHeading('Free plan')).toBeOnTheScreen();
  });

  it('leaves the store’s entitlement in place on sign-out', async () => {
    const { billing } = await launchSignedIn({ isPremium: true });
    billing.state.setState({ isOffline: true });

    await signOut();

    expect(queryHeading('Premium')).toBeOnTheScreen();
  });

  it.each([
    ['Premium restored', PREMIUM],
    ['Couldn’t check your account', UNAVAILABLE],
  ])('determines the Restore result "%s"', async (expectedText, response) => {
    await launchSignedIn();
    responsesByPath['/entitlement'] = response;

    await pressControl('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('linking', () => {
  it('sends the store’s proof once after a purchase', async () => {
    const { billing } = await launchSignedIn();

    await pressControl('Get Premium');
    await pressControl('Subscribe');
    await emitSocketMessage();

    expect(submittedProofs).toEqual([(await billing.getEntitlement()).purchaseProof]);
  });

  it('sends a linked proof again on Restore', async () => {
    await launchSignedIn({ isPremium: true });

    await pressControl('Restore purchases');

    expect(submittedProofs).toHaveLength(2);
  });

  it('retries a failed link after a restart', async () => {
    responsesByPath['/purchases'] = UNAVAILABLE;
    const services = await launchSignedIn({ isPremium: true });
    responsesByPath['/purchases'] = PREMIUM;
    submittedProofs = [];

    screen.unmount();
    await renderMeTab(services);

    expect(submittedProofs).toHaveLength(1);
  });

  it('retries a failed link while the app stays open', async () => {
    responsesByPath['/purchases'] = UNAVAILABLE;
    await launchSignedIn({ isPremium: true });
    submittedProofs = [];

    await advanceTime(16 * 60_000);

    expect(submittedProofs).toHaveLength(1);
  });

  it('does not retry a proof that the server refused', async () => {
    responsesByPath['/purchases'] = INVALID_PURCHASE;
    await launchSignedIn({ isPremium: true });

    await emitSocketMessage();

    expect(submittedProofs).toHaveLength(1);
  });
});
