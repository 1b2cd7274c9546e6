import type { TokenStore } from '@core/token-store';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Account } from './domain';

const USER_STORAGE_KEY = 'account.user';

/**
 * An account needs both of its parts: the iOS keychain keeps the token across a reinstall, and a
 * backup restores the user to another phone without the token.
 */
export async function getAccount(tokenStore: TokenStore): Promise<Account | null> {
  const userJson = await AsyncStorage.getItem(USER_STORAGE_KEY);
  if (!userJson) return null;
  const token = await tokenStore.getToken();
  return token ? { ...(JSON.parse(userJson) as Omit<Account, 'token'>), token } : null;
}

export async function saveAccount(
  tokenStore: TokenStore,
  { token, ...user }: Account,
): Promise<void> {
  await tokenStore.setToken(token);
  await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
}

export async function clearAccount(tokenStore: TokenStore): Promise<void> {
  await tokenStore.deleteToken();
  await AsyncStorage.removeItem(USER_STORAGE_KEY);
}
