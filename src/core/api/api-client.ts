import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './api-error';
import type { components, paths } from './schema';

const REQUEST_TIMEOUT_MS = 8000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];
export type AuthHeaders = Record<'Authorization', string>;

interface ApiResult<Data> {
  data?: Data;
  error?: ApiSchemas['Error'];
  response: Response;
}

/** Reads the whole body, so the timeout also covers a response that stalls after its headers. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

/** Returns a client for the JSON endpoints. Files are downloaded through the file store. */
export function createApiClient(baseUrl: string): ApiClient {
  return createClient<paths>({ baseUrl, fetch: fetchWithTimeout });
}

export function createAuthHeaders(token: string): AuthHeaders {
  return { Authorization: `Bearer ${token}` };
}

/** Returns the body of a successful call. Every failure is thrown as an `ApiError`. */
export async function readResponse<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((failure: unknown) => {
    // A captive portal returns 200 with HTML, which fails to parse.
    throw failure instanceof ApiError ? failure : new ApiError('server_error');
  });
  // The error page of a proxy has no `code`.
  if (!response.ok) throw new ApiError(error?.code ?? 'server_error', response);
  return data as Data;
}
