import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

/** Restores a fake's state and saves each change, because a store or OS outlives an app restart. */
export async function persistState<State>(name: string, store: StoreApi<State>): Promise<void> {
  const storageKey = `dev.${name}`;
  const storedJson = await AsyncStorage.getItem(storageKey);
  if (storedJson) store.setState(JSON.parse(storedJson) as State);
  store.subscribe((state) => void AsyncStorage.setItem(storageKey, JSON.stringify(state)));
}
