const TOKEN_REJECTED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Calls `onChange` when the account's entitlement may have changed: on each connection, on each
 * change, and when the server rejects `token`. Returns the function that disconnects.
 */
export function connectEntitlementSocket(
  apiBaseUrl: string,
  token: string,
  onChange: () => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function scheduleReconnect(): void {
    // The jitter spreads out the reconnections that follow a server restart.
    reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (1 + Math.random()));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket(): void {
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/ws/entitlement`);
    // The token travels in a message, because URLs end up in access logs.
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onChange();
    };
    socket.onclose = ({ code }) =>
      code === TOKEN_REJECTED_CLOSE_CODE ? onChange() : scheduleReconnect();
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
