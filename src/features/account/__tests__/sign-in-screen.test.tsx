import { screen } from '@testing-library/react-native';
import { TEST_ACCOUNT } from '@tests/account-helpers';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { advanceTime, enterText, flushUpdates, pressControl, renderRoute } from '@tests/render-app';

import { createErrorHandler, mockAccountApi, waitUntilAborted } from './account-fixtures';

let api: ReturnType<typeof mockAccountApi>;
let services: TestServices;

async function submitEmail(email = TEST_ACCOUNT.email) {
  await enterText('Email', email);
  await pressControl('Send code');
}

const enterCode = (code: string) => enterText('Six-digit code', code);

beforeEach(async () => {
  api = mockAccountApi();
  services = await createTestServices();
  await renderRoute(services, 'SignIn');
});

describe('the email step', () => {
  it('refuses a malformed email without a request', async () => {
    await submitEmail('athlete@example');

    expect(screen.getByText('Enter an email like name@example.com')).toBeVisible();
    expect(api['/auth/request-code']).not.toHaveBeenCalled();
  });

  it('times out after 8 s and keeps the email', async () => {
    api['/auth/request-code'].mockImplementation(waitUntilAborted);
    await submitEmail();

    await advanceTime(8000);
    await flushUpdates();

    expect(screen.getByText(/took too long to answer/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_ACCOUNT.email);
  });

  describe('when rate limited', () => {
    beforeEach(async () => {
      api['/auth/request-code'].mockImplementation(
        createErrorHandler(429, 'rate_limited', { 'Retry-After': '5' }),
      );
      await submitEmail();
    });

    it('disables sending for the time that the server gives', async () => {
      expect(screen.getByText('Try again in 0:05')).toBeVisible();
      expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();

      await advanceTime(5250);

      expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
    });

    it('allows another address at once', async () => {
      await enterText('Email', 'other@example.com');

      expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
    });
  });
});

describe('the code step', () => {
  beforeEach(() => submitEmail('  Athlete@Example.com '));

  it('submits a pasted code once, with only the normalized email', async () => {
    await enterCode('123 456');

    expect(api['/auth/verify'].mock.calls.map(([body]) => body)).toEqual([
      { email: TEST_ACCOUNT.email, code: '123456' },
    ]);
  });

  it('stores the token', async () => {
    await enterCode('123456');

    expect(await services.tokenStore.getToken()).toBe(TEST_ACCOUNT.token);
  });

  it('returns to the previous screen after sign-in', async () => {
    await enterCode('123456');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  it('confirms the sign-in', async () => {
    await enterCode('123456');

    expect(screen.getByText('You’re signed in')).toBeOnTheScreen();
  });

  it('clears a rejected code and shows an error', async () => {
    api['/auth/verify'].mockImplementation(createErrorHandler(401, 'invalid_code'));

    await enterCode('111111');

    expect(screen.getByText('That code is wrong or has expired. Try again.')).toBeVisible();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('prompts for a new code after three rejections', async () => {
    api['/auth/verify'].mockImplementation(createErrorHandler(401, 'invalid_code'));

    for (const code of ['111111', '222222', '333333']) await enterCode(code);

    expect(screen.getByText(/Too many wrong tries/)).toBeVisible();
  });

  it('sends no request for an incomplete code', async () => {
    await enterCode('123');
    await pressControl('Verify code');

    expect(screen.getByText('Enter all six digits')).toBeVisible();
    expect(api['/auth/verify']).not.toHaveBeenCalled();
  });

  it('keeps the code for a retry when the server fails', async () => {
    api['/auth/verify'].mockImplementationOnce(createErrorHandler(503, 'unavailable'));
    await enterCode('123456');
    expect(screen.getByText('Couldn’t sign you in')).toBeVisible();

    await pressControl('Verify code');

    expect(await services.tokenStore.getToken()).toBe(TEST_ACCOUNT.token);
  });

  it('allows a resend after 30 s', async () => {
    expect(screen.getByText('Resend in 0:30')).toBeVisible();

    await advanceTime(30_250);
    await pressControl('Resend code');

    expect(api['/auth/request-code']).toHaveBeenCalledTimes(2);
    expect(screen.getByText('New code sent')).toBeVisible();
  });

  it('returns to the email on Back', async () => {
    await pressControl('Back');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_ACCOUNT.email);
  });
});
