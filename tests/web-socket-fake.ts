/** Replaces React Native's WebSocket. A test acts as the server by calling the handlers. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: (() => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn(() => this.onclose?.({ code: 1000 }));

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}

export function installFakeWebSocket() {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}

export function getLatestSocket() {
  return FakeWebSocket.instances.at(-1)!;
}
