import type { Storage } from 'services/storage';

const MOST_KEYS_PER_CALL = 999;
const LONGEST_READABLE_ROW = 1_000_000;

/** Storage in memory, with the limits of an older Android phone. */
export class MemoryStorage implements Storage {
  readonly rows: Map<string, string>;
  /** The calls that reject for now. */
  readonly failing = new Set<keyof Storage>();
  /** Told of each write once it is done, with the rows that it set. */
  onWrite?: (rows: Record<string, string>) => void;

  constructor(rows: Iterable<readonly [string, string]> = []) {
    this.rows = new Map(rows);
  }

  private async admit(call: keyof Storage, keyCount: number): Promise<void> {
    await Promise.resolve();
    if (this.failing.has(call)) throw new Error(`${call} failed`);
    if (keyCount > MOST_KEYS_PER_CALL)
      throw new Error('Too many SQL variables');
  }

  async getAllKeys(): Promise<string[]> {
    await this.admit('getAllKeys', 0);
    return [...this.rows.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.admit('getMany', keys.length);
    const found = keys.map(key => [key, this.rows.get(key) ?? null] as const);
    if (
      found.some(
        ([, text]) => text !== null && text.length > LONGEST_READABLE_ROW,
      )
    )
      throw new Error('Row too big');
    return Object.fromEntries(found);
  }

  async setMany(rows: Record<string, string>): Promise<void> {
    const entries = Object.entries(rows);
    await this.admit('setMany', entries.length);
    entries.forEach(([key, text]) => this.rows.set(key, text));
    this.onWrite?.(rows);
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.admit('removeMany', keys.length);
    keys.forEach(key => this.rows.delete(key));
    this.onWrite?.({});
  }
}
