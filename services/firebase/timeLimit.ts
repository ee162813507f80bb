/** What `work` gives, or `late` once the limit passes, whether or not the work heeds its signal. */
export async function withTimeLimit<Value>(
  limitMs: number,
  late: Value,
  work: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  const expiry = new Promise<Value>(resolve =>
    controller.signal.addEventListener('abort', () => resolve(late)),
  );
  const timer = setTimeout(() => controller.abort(), limitMs);
  try {
    return await Promise.race([expiry, work(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
