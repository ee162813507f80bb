import type { Final } from 'core/pinyin/sounds';
import type { SyllableParts } from 'core/pinyin/syllable';

/** The model's sounds.json: its outputs in order, each with the frame states that spell it. */
export interface SoundTable {
  silence: number;
  rhotic: number;
  initials: { name: string; states: number[] }[];
  finals: { name: string; states: number[]; glide: number[] }[];
}

/** The judge's log likelihoods for one spoken syllable. */
export type Verdict = Record<
  'initial' | 'final' | 'tone' | 'rhotic',
  Float32Array
>;

/** The model has one vowel for zi and zhi, and hears two interjections as their nearest finals. */
const MODEL_FINALS: Partial<Record<Final, string>> = {
  '-iz': '-i',
  '-izh': '-i',
  ê: 'ei',
  io: 'iou',
};

function byName<T extends { name: string }>(
  entries: T[],
): (name: string) => T & { output: number } {
  const known = new Map(
    entries.map((entry, output) => [entry.name, { ...entry, output }]),
  );
  return name => {
    const entry = known.get(name);
    if (!entry) throw new Error(`The model has no sound "${name}"`);
    return entry;
  };
}

/** Translates syllables into the model's states and outputs. */
export class Inventory {
  readonly silence: number;
  /** The states that can fill each stage of a syllable: two of its onset, then three of its final. */
  readonly stages: number[][];
  private readonly rhotic: number;
  private readonly initialNamed;
  private readonly finalNamed;

  constructor({ silence, rhotic, initials, finals }: SoundTable) {
    const onsets = [
      ...initials.map(({ states }) => states),
      ...finals.map(({ glide }) => glide),
    ];
    const rhymes = finals.map(({ states }) => states);
    const column = (chains: number[][], stage: number): number[] => [
      ...new Set(chains.flatMap(chain => chain[stage] ?? [])),
    ];
    this.silence = silence;
    this.rhotic = rhotic;
    this.stages = [
      column(onsets, 0),
      column(onsets, 1),
      column(rhymes, 0),
      column(rhymes, 1),
      [...column(rhymes, 2), rhotic],
    ];
    this.initialNamed = byName(initials);
    const modelFinal = byName(finals);
    this.finalNamed = (final: Final): ReturnType<typeof modelFinal> =>
      modelFinal(MODEL_FINALS[final] ?? final);
  }

  statesOf({ initial, final, erhua }: SyllableParts): number[] {
    const { glide, states } = this.finalNamed(final);
    const chain = [
      ...(initial ? this.initialNamed(initial).states : glide),
      ...states,
    ];
    return erhua || final === 'er' ? chain.with(-1, this.rhotic) : chain;
  }

  likelihood(
    verdict: Verdict,
    { initial, final, tone, erhua }: SyllableParts,
  ): number {
    return (
      (verdict.initial[this.initialNamed(initial).output] ?? 0) +
      (verdict.final[this.finalNamed(final).output] ?? 0) +
      (verdict.tone[tone - 1] ?? 0) +
      (erhua ? (verdict.rhotic[0] ?? 0) : 0)
    );
  }
}
