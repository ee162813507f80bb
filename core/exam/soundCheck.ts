/** Levels run from 0 to 1 and come about ten times a second. */
const SPEECH_LEVEL = 0.3;

const CLIPPING_LEVEL = 0.98;
const SPEECH_READINGS_NEEDED = 15;
const READINGS_ALLOWED = 100;

export type SoundVerdict = 'good' | 'quiet' | 'loud';

/** Judges the microphone by the levels read so far. Null until there is enough speech, or time is up. */
export function judgeSound(levels: readonly number[]): SoundVerdict | null {
  const speech = levels.filter(level => level > SPEECH_LEVEL);
  if (speech.length < SPEECH_READINGS_NEEDED)
    return levels.length < READINGS_ALLOWED ? null : 'quiet';
  const clipped = speech.filter(level => level >= CLIPPING_LEVEL);
  return clipped.length > speech.length / 2 ? 'loud' : 'good';
}
