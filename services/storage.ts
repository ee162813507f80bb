/** Rows of text by key. AsyncStorage's `createAsyncStorage(name)` is one; its default export is not, as on iOS it writes a batch row by row. */
export interface Storage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all the rows or none. */
  setMany(rows: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
