import { useMemo } from 'react';

import { useServices } from '../services';
import { type ApiClient, createApiClient } from './api-client';

export function useApiClient(): ApiClient {
  const { apiBaseUrl } = useServices();
  return useMemo(() => createApiClient(apiBaseUrl), [apiBaseUrl]);
}
