/** A bundled clip by its name, or one of the learner's recordings by its file name. */
export interface AudioSource {
  kind: 'clip' | 'recording';
  name: string;
}

export interface PlayOptions {
  rate?: number;
  fromMs?: number;
  toMs?: number;
  onPosition?: (positionMs: number) => void;
}

/** Plays one thing at a time: a new `play` stops the one before. */
export interface Player {
  /** Settles when the sound is over, and rejects if it cannot be played. */
  play(
    source: AudioSource,
    options?: PlayOptions,
  ): Promise<'ended' | 'stopped'>;
  stop(): void;
}
