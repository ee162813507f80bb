export const SAMPLE_RATE = 22_050;

/** Samples in a frame, which lasts 10 ms. */
export const HOP = SAMPLE_RATE / 100;

/** A spectral envelope is log power at this many points, evenly spaced in mels. */
export const BANDS = 80;

const mel = (hertz: number): number => Math.log1p(hertz / 1000);

/** Where a frequency falls among the bands, as a fractional index. */
export const bandAt = (hertz: number): number =>
  ((BANDS - 1) * mel(hertz)) / mel(SAMPLE_RATE / 2);
