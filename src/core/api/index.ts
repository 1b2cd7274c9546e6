export {
  type ApiClient,
  type ApiSchemas,
  type AuthHeaders,
  createAuthHeaders,
  readResponse,
} from './api-client';
export { ApiError } from './api-error';
export { useApiClient } from './use-api-client';
