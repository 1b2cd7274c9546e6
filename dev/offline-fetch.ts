/** Makes requests to the server fail while `isOffline` returns true. Metro stays reachable. */
export function installOfflineFetch(apiBaseUrl: string, isOffline: () => boolean): void {
  const networkFetch = globalThis.fetch;

  globalThis.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    if (isOffline() && url.startsWith(apiBaseUrl)) {
      return Promise.reject(new TypeError('Network request failed'));
    }
    return networkFetch(input, init);
  };
}
