import type { Sound } from 'tools/voice/mp3';

const FRAME_MS = 10;
/** A frame is silent at 30 dB under the level of loud speech. */
const SILENT_SHARE = 0.001;
const LOUD_QUANTILE = 0.9;
const SHORTEST_PAUSE_MS = 150;
/** The variance of a syllable's length, relative to its mean. */
const SYLLABLE_VARIANCE = 0.3;
/** How much a pause twice as long counts in its favour, against a sentence's unlikely length. */
const PAUSE_WEIGHT = 2;

/** A place where speech resumes. */
interface Onset {
  atMs: number;
  /** The speech before it, without pauses. */
  spokenMs: number;
  pauseMs: number;
}

/** The best way to read the sentences so far and stop at an onset. */
interface Path {
  onset: Onset;
  cost: number;
  previous?: Path;
}

function frameEnergies({ samples, sampleRate }: Sound): Float32Array {
  const size = (sampleRate * FRAME_MS) / 1000;
  return Float32Array.from(
    { length: Math.floor(samples.length / size) },
    (_, frame) =>
      samples
        .subarray(frame * size, (frame + 1) * size)
        .reduce((sum, sample) => sum + sample * sample, 0),
  );
}

/** Where speech starts, where it resumes after each pause, and where it ends. */
function findOnsets(sound: Sound): Onset[] {
  const energies = frameEnergies(sound);
  const loud =
    energies.toSorted()[Math.floor(energies.length * LOUD_QUANTILE)] ?? 0;
  const onsets: Onset[] = [];
  let spokenMs = 0;
  let pauseMs = SHORTEST_PAUSE_MS;
  energies.forEach((energy, frame) => {
    if (energy <= loud * SILENT_SHARE) {
      pauseMs += FRAME_MS;
      return;
    }
    if (pauseMs >= SHORTEST_PAUSE_MS)
      onsets.push({ atMs: frame * FRAME_MS, spokenMs, pauseMs });
    else spokenMs += pauseMs;
    spokenMs += FRAME_MS;
    pauseMs = 0;
  });
  return [
    ...onsets,
    { atMs: energies.length * FRAME_MS, spokenMs, pauseMs: SHORTEST_PAUSE_MS },
  ];
}

function bestPathTo(
  onset: Onset,
  paths: readonly Path[],
  syllables: number,
  syllableMs: number,
): Path {
  let best: Path = { onset, cost: Infinity };
  for (const previous of paths) {
    const lengthMs = onset.spokenMs - previous.onset.spokenMs;
    if (lengthMs <= 0) break;
    const surprise =
      (syllables * Math.log(lengthMs / (syllables * syllableMs)) ** 2) /
      (2 * SYLLABLE_VARIANCE);
    const cost =
      previous.cost + surprise - PAUSE_WEIGHT * Math.log2(onset.pauseMs);
    if (cost < best.cost) best = { onset, cost, previous };
  }
  return best;
}

/** Finds each sentence in a recording: the long pauses that best fit the sentences' syllable counts. */
export function findSentenceStarts(
  sound: Sound,
  syllableCounts: readonly number[],
): number[] {
  const onsets = findOnsets(sound);
  const syllableMs =
    (onsets.at(-1)?.spokenMs ?? 0) /
    syllableCounts.reduce((sum, count) => sum + count);
  let paths = onsets.slice(0, 1).map((onset): Path => ({ onset, cost: 0 }));
  for (const count of syllableCounts)
    paths = onsets.map(onset => bestPathTo(onset, paths, count, syllableMs));

  const starts: number[] = [];
  for (let path = paths.at(-1)?.previous; path; path = path.previous)
    starts.unshift(path.onset.atMs);
  if (starts.length < syllableCounts.length)
    throw new Error(
      `It has fewer pauses than the passage's ${syllableCounts.length} sentences need. Use a reading of the whole passage, without music`,
    );
  return starts;
}
