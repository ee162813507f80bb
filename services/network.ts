export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onChange(listener: (online: boolean) => void): () => void;
}
