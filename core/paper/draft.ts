import type { Character, Word } from 'core/bank/types';
import type { Final, Initial, Tone } from 'core/pinyin/sounds';
import {
  parseSyllable,
  type Syllable,
  type SyllableParts,
} from 'core/pinyin/syllable';
import type { Random } from 'core/random';

export type Card = Character | Word;

/** The bank is dealt into this many piles, and consecutive papers draw from consecutive piles. */
export const PAPERS_WITHOUT_REPEATS = 5;

export const QUOTAS = { initial: 3, final: 2 } as const;

/** One paper's share of the bank, and its luck. */
export interface Deal {
  pile: number;
  random: Random;
}

/** A pool is walked in steps of a prime larger than it, which reaches each card once, out of order. */
const STRIDE = 1_000_003;

/** Sample papers lean to the commoner characters. The bank's words are chosen to match them as they are. */
const COMMON_CHARACTERS = 3200;

/** Each pick is the best of a few draws: more would make papers alike, fewer would miss quotas. */
const DRAWS_PER_PICK = 10;

/** Finals count most, since their quotas take three quarters of a section. */
const WORTH = {
  lackingFinal: 12,
  lackingInitial: 8,
  commonCharacter: 0.1,
  eachUseOfTone: -1,
  repeatedCharacter: -20,
};

const knownParts = new Map<Syllable, SyllableParts>();

export function partsOf(syllable: Syllable): SyllableParts {
  let parts = knownParts.get(syllable);
  if (!parts) {
    parts = parseSyllable(syllable);
    knownParts.set(syllable, parts);
  }
  return parts;
}

/** A section as it is being filled, with a count of the sounds that it tests so far. */
export class Draft<Kind extends Card> {
  readonly cards: Kind[] = [];
  private printed = '';
  private readonly counts: Partial<Record<Initial | Final | Tone, number>> = {};

  constructor(private readonly deal: Deal) {}

  lacks(part: keyof typeof QUOTAS, sound: Initial | Final): boolean {
    return (this.counts[sound] ?? 0) < QUOTAS[part];
  }

  /** Adds cards from a pool while more are wanted, leaving this paper's pile only when that has run out. */
  fill(
    pool: readonly Kind[],
    allows: (card: Kind) => boolean,
    wantsMore: () => boolean,
  ): void {
    while (wantsMore()) {
      const card =
        this.bestDrawn(pool, allows, true) ??
        this.bestDrawn(pool, allows, false);
      if (!card) return;
      this.add(card);
    }
  }

  private bestDrawn(
    pool: readonly Kind[],
    allows: (card: Kind) => boolean,
    fromPile: boolean,
  ): Kind | undefined {
    const { pile, random } = this.deal;
    const { length } = pool;
    let position = Math.floor(random() * length);
    let best: Kind | undefined;
    let bestWorth = -Infinity;
    for (
      let steps = 0, draws = 0;
      steps < length && draws < DRAWS_PER_PICK;
      steps++
    ) {
      position = (position + STRIDE) % length;
      const card = pool[position] as Kind;
      if (fromPile && card.order % PAPERS_WITHOUT_REPEATS !== pile) continue;
      if (!allows(card) || this.cards.includes(card)) continue;
      draws++;
      const worth = this.worthOf(card);
      if (worth <= bestWorth) continue;
      best = card;
      bestWorth = worth;
    }
    return best;
  }

  /** A card is worth more for each quota that it serves, and less for a tone or a character that is already there. */
  private worthOf({ category, order, text, syllables }: Kind): number {
    return syllables.reduce(
      (worth, syllable, index) => {
        const { initial, final, tone, erhua } = partsOf(syllable);
        return (
          worth +
          (!erhua && this.lacks('final', final) ? WORTH.lackingFinal : 0) +
          (this.lacks('initial', initial) ? WORTH.lackingInitial : 0) +
          (this.counts[tone] ?? 0) * WORTH.eachUseOfTone +
          (this.printed.includes(text.charAt(index))
            ? WORTH.repeatedCharacter
            : 0)
        );
      },
      category === 'mono' && order <= COMMON_CHARACTERS
        ? WORTH.commonCharacter
        : 0,
    );
  }

  private add(card: Kind): void {
    const count = (sound: Initial | Final | Tone): void => {
      this.counts[sound] = (this.counts[sound] ?? 0) + 1;
    };
    this.cards.push(card);
    this.printed += card.text;
    card.syllables.map(partsOf).forEach(({ initial, final, tone, erhua }) => {
      count(initial);
      count(tone);
      // Erhua changes a final, and so does not test it.
      if (!erhua) count(final);
    });
  }
}
