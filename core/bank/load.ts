import characterRows from 'assets/bank/characters.json';
import contrastTips from 'assets/bank/contrasts.json';
import topics from 'assets/bank/topics.json';
import wordRows from 'assets/bank/words.json';
import { loadPassages } from 'core/passage/load';
import type { ImportedContent } from 'core/passage/types';
import { EXAMPLE_WORDS, loadChart } from './charts';
import { clipName } from './clips';
import { withLookups } from './lookups';
import {
  readCharacterRow,
  readWordRow,
  type CharacterRow,
  type WordRow,
} from './rows';
import type { Bank } from './types';

// TypeScript infers no tuples from JSON.
const CHARACTER_ROWS = characterRows as unknown as CharacterRow[];
const WORD_ROWS = wordRows as unknown as WordRow[];

/** The bundled bank, with whatever passages and recordings its publisher has imported. */
export function loadBank(imported?: ImportedContent): Bank {
  const multi = WORD_ROWS.map(readWordRow);
  const examples = new Map(
    multi
      .filter(word => EXAMPLE_WORDS.has(word.text))
      .map(word => [word.text, word]),
  );
  return {
    ...withLookups({
      initial: loadChart('initial', examples),
      final: loadChart('final', examples),
      tone: loadChart('tone', examples),
      mono: CHARACTER_ROWS.map(readCharacterRow),
      multi,
      passage: loadPassages(imported),
    }),
    topics,
    contrastTips,
    clipFor(spoken) {
      const name = clipName(spoken);
      const recording = imported?.recordings[name];
      return { name: recording ?? name, synthetic: recording === undefined };
    },
  };
}
