const CACHE = 'recordings';

const addressOf = (fileName: string): string => `/${CACHE}/${fileName}`;

/** The browser's stand-in for the phone's folder of recordings. */
export const recordings = {
  async write(fileName: string, audio: Blob): Promise<void> {
    await (
      await caches.open(CACHE)
    ).put(addressOf(fileName), new Response(audio));
  },

  async read(fileName: string): Promise<Blob> {
    const stored = await (await caches.open(CACHE)).match(addressOf(fileName));
    if (!stored) throw new Error(`No recording is named ${fileName}`);
    return stored.blob();
  },

  async remove(fileName: string): Promise<void> {
    await (await caches.open(CACHE)).delete(addressOf(fileName));
  },

  async clear(): Promise<void> {
    await caches.delete(CACHE);
  },
};
