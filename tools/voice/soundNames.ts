import type { Context } from './context';
import { firstSound, lastSound, rimeOf } from './rime';
import { CLOSURE, FINAL_START, stagesOf } from './stages';

function finalNames({ syllable }: Context): string[] {
  const rime = rimeOf(syllable);
  const { medial, nucleus, coda, rhotic } = rime;
  const closing = `${nucleus}+${coda}${rhotic ? 'r' : ''}`;
  return [
    medial + nucleus,
    `${medial}${nucleus}+${coda}`,
    closing,
    closing,
    lastSound(rime),
  ];
}

/** Names the sound of each stage of a syllable. Stages that sound alike in any syllable share a name. */
export function soundNames(context: Context): string[] {
  const { syllable, before } = context;
  const finals = finalNames(context);
  const onset = syllable.initial || (before ? 'joined' : 'fresh');
  return stagesOf(context).map((stage, index, stages) => {
    if (stage === CLOSURE) return 'closure';
    const meetsFinal = stages[index + 1] === FINAL_START;
    const vowel = meetsFinal ? firstSound(rimeOf(syllable)) : '';
    return `${stage}:${finals[stage - FINAL_START] ?? onset + vowel}`;
  });
}
