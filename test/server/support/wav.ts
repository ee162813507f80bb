/** Mono, 16 bits. */
export function encodeWav(samples: Float32Array, rate: number): Buffer {
  const pcm = Buffer.from(
    Int16Array.from(samples, sample => sample * 0x7fff).buffer,
  );
  const words = (...values: number[]) =>
    Buffer.from(Uint32Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + pcm.length),
    Buffer.from('WAVEfmt '),
    words(16, 0x1_0001, rate, rate * 2, 0x10_0002),
    Buffer.from('data'),
    words(pcm.length),
    pcm,
  ]);
}
