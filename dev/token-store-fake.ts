import type { TokenStore } from '@core/token-store';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'dev.sessionToken';

export const fakeTokenStore: TokenStore = {
  getToken: () => AsyncStorage.getItem(STORAGE_KEY),
  setToken: (token) => AsyncStorage.setItem(STORAGE_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEY),
};
