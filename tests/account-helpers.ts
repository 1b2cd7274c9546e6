import type { AppServices } from '@core/services';
import { saveAccount } from '@features/account/account-repository';
import type { Account } from '@features/account/domain';

export const TEST_ACCOUNT: Account = {
  id: '7f1d3c52-9a4b-4e86-b0c7-2d5e8f6a1b93',
  email: 'athlete@example.com',
  token: 'test-token',
};

/** Makes the next launch start signed in. */
export function saveTestAccount({ tokenStore }: Pick<AppServices, 'tokenStore'>) {
  return saveAccount(tokenStore, TEST_ACCOUNT);
}
