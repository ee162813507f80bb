/** A recording that cannot be scored. The message is fit to show to whoever sent it. */
export class RecordingError extends Error {
  constructor(
    readonly reason: 'bad-audio' | 'audio-too-long' | 'no-speech',
    message: string,
  ) {
    super(message);
  }
}
