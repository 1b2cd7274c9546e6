import { TEST_ACCOUNT } from '@tests/account-helpers';

type Handler = (body: unknown, signal: AbortSignal) => Response | Promise<Response>;

function createJsonResponse(body: unknown, options?: ResponseInit) {
  return new Response(JSON.stringify(body), options);
}

export function createErrorHandler(status: number, code: string, headers = {}): Handler {
  return () => createJsonResponse({ code }, { status, headers });
}

export const waitUntilAborted: Handler = (_body, signal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

/** Replaces `fetch`, and returns a mock for each path. Every request succeeds by default. */
export function mockAccountApi() {
  const { token, ...user } = TEST_ACCOUNT;
  const mockHandler = (handler: Handler = () => new Response(null, { status: 204 })) =>
    jest.fn(handler);
  const handlers = {
    '/auth/request-code': mockHandler(),
    '/auth/verify': mockHandler(() => createJsonResponse({ token, user })),
    '/auth/signout': mockHandler(),
    '/account': mockHandler(),
    '/entitlement': mockHandler(() => createJsonResponse({ premium: false, expiresAt: null })),
  };

  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, options) => {
    const request = input as Request;
    const handler = handlers[new URL(request.url).pathname as keyof typeof handlers];
    return handler(JSON.parse((await request.text()) || 'null'), options!.signal!);
  });
  return handlers;
}
