import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient, createAuthHeaders, readResponse } from '../api-client';

let server: Server;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

it('returns the parsed body', async () => {
  const api = await startServer((_, response) => response.end('{"status":"ok"}'));

  await expect(readResponse(api.GET('/health'))).resolves.toEqual({ status: 'ok' });
});

it('sends the bearer token and accepts an empty response', async () => {
  const api = await startServer((request, response) =>
    response.writeHead(request.headers.authorization === 'Bearer token' ? 204 : 401).end(),
  );

  const call = api.POST('/auth/signout', { headers: createAuthHeaders('token') });

  await expect(readResponse(call)).resolves.toBeUndefined();
});

it('throws the code and Retry-After of an error response', async () => {
  const api = await startServer((_, response) =>
    response.writeHead(429, { 'Retry-After': '42' }).end('{"code":"rate_limited"}'),
  );

  await expect(readResponse(api.GET('/health'))).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterSec: 42,
  });
});

it.each([200, 502])('throws server_error for an HTML page with status %i', async (status) => {
  const api = await startServer((_, response) => response.writeHead(status).end('<html>'));

  await expect(readResponse(api.GET('/health'))).rejects.toMatchObject({ code: 'server_error' });
});

it('throws unreachable when the connection drops', async () => {
  const api = await startServer((request) => request.destroy());

  await expect(readResponse(api.GET('/health'))).rejects.toMatchObject({ code: 'unreachable' });
});

it('times out after 8 seconds without a response', async () => {
  const api = await startServer(() => {});
  jest.useFakeTimers({ advanceTimers: true });
  const result = readResponse(api.GET('/health'));
  await once(server, 'request');

  jest.advanceTimersByTime(8000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

it('times out when the body stalls after the headers', async () => {
  const api = await startServer((_, response) => response.write('{'));
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  jest.useFakeTimers({ advanceTimers: true });
  const result = readResponse(api.GET('/health'));
  await once(server, 'request');
  await fetchSpy.mock.results[0]!.value;

  jest.advanceTimersByTime(8000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});
