/** A hidden Markov model with one Gaussian for each sound. It hears no tone. */
import { parseSyllable, type Syllable } from 'core/pinyin/syllable';
import { contextsOf } from 'tools/voice/context';
import { clamp } from 'tools/voice/numbers';
import { soundNames } from 'tools/voice/soundNames';
import { Gaussian } from './gaussian';
import type { Utterance } from './utterances';

export type Recogniser = ReadonlyMap<string, Gaussian>;

interface Match {
  score: number;
  /** The frame at which each sound begins, from the first after the silence to the closing silence. */
  starts: () => number[];
}

const SILENCE = 'silence';
const PASSES = 8;
/** A few speakers understate how much voices vary. */
const ADDED_VARIANCE = 0.15;
const EDGE_FRAMES = 6;

const soundsOf = (spoken: readonly Syllable[]): string[] => [
  SILENCE,
  ...contextsOf(spoken.map(parseSyllable)).flatMap(soundNames),
  SILENCE,
];

export const knows = (
  recogniser: Recogniser,
  spoken: readonly Syllable[],
): boolean => soundsOf(spoken).every(sound => recogniser.has(sound));

/** The best way through sounds in order, given each one's log-likelihood in every frame. */
function bestPath(likelihoods: readonly number[][]): Match {
  const table: number[][] = [];
  for (const row of likelihoods) {
    const previous = table.at(-1);
    let best = previous ? -Infinity : 0;
    table.push(
      row.map((likelihood, frame) => {
        if (previous && frame > 0)
          best = Math.max(best, previous[frame - 1] ?? best);
        return (best += likelihood);
      }),
    );
  }
  const starts = (): number[] => {
    const found: number[] = [];
    let sound = table.length - 1;
    for (
      let frame = (table[0]?.length ?? 0) - 2;
      frame >= 0 && sound > 0;
      frame--
    )
      if ((table[sound - 1]?.[frame] ?? 0) >= (table[sound]?.[frame] ?? 0)) {
        found.unshift(frame + 1);
        sound--;
      }
    return found;
  };
  return { score: table.at(-1)?.at(-1) ?? -Infinity, starts };
}

/** Gives how well an utterance matches any reading. */
export function listenTo(
  recogniser: Recogniser,
  { cepstra }: Utterance,
): (spoken: readonly Syllable[]) => Match {
  const known = new Map<string, number[]>();
  const likelihoodsOf = (sound: string): number[] => {
    const gaussian = recogniser.get(sound);
    const row =
      known.get(sound) ??
      cepstra.map(frame => gaussian?.logLikelihood(frame) ?? -Infinity);
    known.set(sound, row);
    return row;
  };
  return spoken => bestPath(soundsOf(spoken).map(likelihoodsOf));
}

function evenStarts({ spoken, cepstra }: Utterance): number[] {
  const count = soundsOf(spoken).length - 2;
  const share = (cepstra.length - 2 * EDGE_FRAMES) / count;
  return Array.from({ length: count + 1 }, (_, index) =>
    clamp(Math.round(EDGE_FRAMES + index * share), 0, cepstra.length),
  );
}

function fit(
  utterances: readonly Utterance[],
  startsOf: (utterance: Utterance) => number[],
): Recogniser {
  const rows = new Map<string, Float32Array[]>();
  for (const utterance of utterances) {
    const starts = [0, ...startsOf(utterance)];
    soundsOf(utterance.spoken).forEach((sound, index) => {
      if (!rows.has(sound)) rows.set(sound, []);
      rows
        .get(sound)
        ?.push(...utterance.cepstra.slice(starts[index], starts[index + 1]));
    });
  }
  return new Map(
    [...rows].map(([sound, frames]) => [
      sound,
      new Gaussian(frames, ADDED_VARIANCE),
    ]),
  );
}

export function trainRecogniser(utterances: readonly Utterance[]): Recogniser {
  let recogniser = fit(utterances, evenStarts);
  for (let pass = 0; pass < PASSES; pass++)
    recogniser = fit(utterances, utterance =>
      listenTo(recogniser, utterance)(utterance.spoken).starts(),
    );
  return recogniser;
}
