const PATIENCE_MS = 2000;

export interface Watchdog {
  feed(): void;
  dismiss(): void;
}

/** nitro-sound reports no failure once under way: it only falls silent. The watch begins at the first `feed`. */
export function createWatchdog(onSilence: () => void): Watchdog {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dismissed = false;
  return {
    feed() {
      clearTimeout(timer);
      if (!dismissed) timer = setTimeout(onSilence, PATIENCE_MS);
    },
    dismiss() {
      dismissed = true;
      clearTimeout(timer);
    },
  };
}
