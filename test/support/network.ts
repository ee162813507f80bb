import type { Network } from 'services/network';

export class FakeNetwork implements Network {
  private online = true;
  private readonly listeners = new Set<(online: boolean) => void>();

  isOnline = (): Promise<boolean> => Promise.resolve(this.online);

  onChange(listener: (online: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.listeners.forEach(listener => listener(online));
  }
}
