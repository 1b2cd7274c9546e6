export { type ApiClient, type ApiSchemas, createAuthHeaders, readResponse } from './api-client';
export { ApiError } from './api-error';
export { useApiClient } from './use-api-client';
