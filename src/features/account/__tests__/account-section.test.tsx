import { screen } from '@testing-library/react-native';
import { saveTestAccount, TEST_ACCOUNT } from '@tests/account-helpers';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { pressControl, renderRoute } from '@tests/render-app';

import { createErrorHandler, mockAccountApi, waitUntilAborted } from './account-fixtures';

let api: ReturnType<typeof mockAccountApi>;
let services: TestServices;

const renderMe = () => renderRoute(services, 'Tabs', { screen: 'Me' });

async function renderSignedIn() {
  await saveTestAccount(services);
  await renderMe();
}

async function deleteAccount() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
}

async function expectSignedOut() {
  expect(screen.getByText('Sign in')).toBeVisible();
  expect(await services.tokenStore.getToken()).toBeNull();
}

beforeEach(async () => {
  api = mockAccountApi();
  services = await createTestServices();
});

it('ignores a token that the keychain kept across a reinstall', async () => {
  await services.tokenStore.setToken(TEST_ACCOUNT.token);

  await renderMe();

  expect(screen.getByText('Sign in')).toBeVisible();
  expect(api['/entitlement']).not.toHaveBeenCalled();
});

it('signs out without waiting for the server', async () => {
  api['/auth/signout'].mockImplementation(waitUntilAborted);
  await renderSignedIn();

  await pressControl('Sign out');
  await pressControl('Sign out of this phone');

  await expectSignedOut();
  expect(api['/auth/signout']).toHaveBeenCalledTimes(1);
});

it('signs out with a notice when the token is revoked', async () => {
  api['/entitlement'].mockImplementation(createErrorHandler(401, 'not_authenticated'));

  await renderSignedIn();

  expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
  await expectSignedOut();
});

it('sends no request when the deletion is cancelled', async () => {
  await renderSignedIn();

  await pressControl('Delete account');
  await pressControl('Cancel');

  expect(api['/account']).not.toHaveBeenCalled();
});

it('deletes the account after confirmation', async () => {
  await renderSignedIn();

  await deleteAccount();

  expect(api['/account']).toHaveBeenCalledTimes(1);
  await expectSignedOut();
});

it('stays signed in when deletion fails', async () => {
  api['/account'].mockImplementation(createErrorHandler(503, 'unavailable'));
  await renderSignedIn();

  await deleteAccount();

  expect(screen.getByText('Couldn’t delete your account')).toBeVisible();
  expect(screen.getByText(TEST_ACCOUNT.email)).toBeVisible();
});

it('does not report a deletion with a revoked token as done', async () => {
  api['/account'].mockImplementation(createErrorHandler(401, 'not_authenticated'));
  await renderSignedIn();

  await deleteAccount();

  expect(screen.getByText('Your sign-in has ended. Sign in, then try again.')).toBeVisible();
  await expectSignedOut();
});
