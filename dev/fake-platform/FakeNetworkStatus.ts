import type { NetworkStatus } from '../../src/core/platform/platformServices';

type Listener = (isConnected: boolean) => void;

export class FakeNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new Set<Listener>();

  subscribe = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    [...this.listeners].forEach(listener => listener(isConnected));
  }
}
