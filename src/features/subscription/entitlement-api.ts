import { type ApiClient, ApiError, type AuthHeaders, readResponse } from '@core/api';
import type { Entitlement, PurchaseProof } from '@core/billing';

export async function fetchAccountEntitlement(
  api: ApiClient,
  headers: AuthHeaders,
): Promise<Entitlement> {
  const { premium, expiresAt } = await readResponse(api.GET('/entitlement', { headers }));
  return { premium, expiresAt: expiresAt ? Date.parse(expiresAt) : null };
}

/** Rejects only when a retry could succeed, so a proof that the server refuses is not sent again. */
export async function submitPurchaseProof(
  api: ApiClient,
  headers: AuthHeaders,
  purchaseProof: PurchaseProof,
): Promise<void> {
  try {
    await readResponse(api.POST('/purchases', { headers, body: purchaseProof }));
  } catch (error) {
    const isInvalidProof = error instanceof ApiError && error.code === 'invalid_purchase';
    if (!isInvalidProof) throw error;
  }
}
