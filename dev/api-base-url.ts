import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = 8000;

/** The server runs on Metro's host. In a browser, `?apiPort=` selects another port. */
export function getDevApiBaseUrl(): string {
  if (Platform.OS === 'web') {
    const apiPort = new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT;
    return `http://${location.hostname}:${Number(apiPort)}`;
  }
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${metroUrl.hostname}:${DEFAULT_API_PORT}`;
}
