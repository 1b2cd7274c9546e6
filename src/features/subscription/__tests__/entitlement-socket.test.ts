import { FakeWebSocket, getLatestSocket, installFakeWebSocket } from '@tests/web-socket-fake';

import { connectEntitlementSocket } from '../entitlement-socket';

const ABNORMAL_CLOSURE = { code: 1006 };

function connectTestSocket() {
  const onChange = jest.fn();
  const disconnect = connectEntitlementSocket('https://api.example.com', 'test-token', onChange);
  return { onChange, disconnect };
}

function measureReconnectDelayMs() {
  const closedAt = Date.now();
  getLatestSocket().onclose!(ABNORMAL_CLOSURE);
  jest.runOnlyPendingTimers();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  installFakeWebSocket();
});

afterEach(() => jest.restoreAllMocks());

it('sends the token in the first message and not in the URL', () => {
  connectTestSocket();
  const socket = getLatestSocket();

  socket.onopen!();

  expect(socket.url).toBe('wss://api.example.com/ws/entitlement');
  expect(socket.send).toHaveBeenCalledWith('{"type":"authenticate","token":"test-token"}');
});

it('doubles the reconnect delay up to a limit', () => {
  connectTestSocket();

  const delaysMs = Array.from({ length: 8 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1500, 3000, 6000, 12_000, 24_000, 48_000, 90_000, 90_000]);
  expect(FakeWebSocket.instances).toHaveLength(9);
});

it('resets the reconnect delay after a message from the server', () => {
  connectTestSocket();
  const firstDelayMs = measureReconnectDelayMs();

  getLatestSocket().onmessage!();

  expect(measureReconnectDelayMs()).toBe(firstDelayMs);
});

it('reports a rejected token and does not reconnect', () => {
  const { onChange } = connectTestSocket();

  getLatestSocket().onclose!({ code: 4401 });

  expect(onChange).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

it('cancels a scheduled reconnection on disconnect', () => {
  const { disconnect } = connectTestSocket();
  getLatestSocket().onclose!(ABNORMAL_CLOSURE);

  disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
