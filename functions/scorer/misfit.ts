import type { Inventory } from './inventory';

/** The chance that a stage of a syllable is filled by another sound than the one expected. */
const STAND_IN = Math.exp(-5);
const ONSET_STAGES = 2;

/**
 * How badly each state fits each step: 0 for the likeliest, about 1 for another sound at the same
 * stage of a syllable, and 2 at most. A misread syllable therefore still lines up with one spoken one.
 */
export interface Misfit {
  /** One row a step: the model's states, then "any sound" at each stage. */
  steps: Float32Array[];
  silence: number;
  /** Chains of states that fit any syllable, with an onset and without. */
  anySyllable: number[][];
}

export function misfitOf(
  states: readonly Float32Array[],
  { stages, silence }: Inventory,
): Misfit {
  const stateCount = states[0]?.length ?? 0;
  const anySound = stages.map((_, stage) => stateCount + stage);
  const steps = states.map(probabilities => {
    const row = new Float32Array(stateCount + stages.length);
    row.set(probabilities);
    stages.forEach((members, stage) => {
      let standIn = 0;
      for (const state of members) standIn += STAND_IN * (row[state] ?? 0);
      for (const state of members) row[state] = (row[state] ?? 0) + standIn;
      row[stateCount + stage] = standIn;
    });
    let likeliest = 0;
    for (const probability of probabilities)
      likeliest = Math.max(likeliest, probability);
    for (let state = 0; state < row.length; state++)
      row[state] =
        Math.log((row[state] ?? 0) / likeliest + STAND_IN ** 2) /
        Math.log(STAND_IN);
    return row;
  });
  return {
    steps,
    silence,
    anySyllable: [anySound, anySound.slice(ONSET_STAGES)],
  };
}
