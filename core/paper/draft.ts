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

export interface Rules<Kind extends Card> {
  allows(card: Kind): boolean;
  /** From 0 to 1: how readily an allowed card is drawn. */
  chanceOf(card: Kind): number;
}

/** Each pick is the best of a few draws: more would make papers alike, fewer would miss quotas. */
const DRAWS_PER_PICK = 10;

/** Finals count most, since their quotas take three quarters of a section. */
const WORTH = {
  lackingFinal: 8,
  lackingInitial: 4,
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
    rules: Rules<Kind>,
    wantsMore: () => boolean,
  ): void {
    const pile = pool.filter(
      card => card.order % PAPERS_WITHOUT_REPEATS === this.deal.pile,
    );
    while (wantsMore()) {
      const card =
        this.bestDrawn(pile, rules) ?? this.bestDrawn(pool.slice(), rules);
      if (!card) return;
      this.add(card);
    }
  }

  /** Shuffles only as much of the pool as it looks at. */
  private bestDrawn(pool: Kind[], rules: Rules<Kind>): Kind | undefined {
    const { random } = this.deal;
    let best: Kind | undefined;
    let bestWorth = -Infinity;
    for (
      let left = pool.length, draws = 0;
      left > 0 && draws < DRAWS_PER_PICK;
      left--
    ) {
      const position = Math.floor(random() * left);
      const card = pool[position] as Kind;
      pool[position] = pool[left - 1] as Kind;
      pool[left - 1] = card;
      if (!rules.allows(card) || this.cards.includes(card)) continue;
      best ??= card;
      if (random() >= rules.chanceOf(card)) continue;
      draws++;
      const worth = this.worthOf(card);
      if (worth <= bestWorth) continue;
      best = card;
      bestWorth = worth;
    }
    return best;
  }

  /** A card is worth more for each quota that it serves, and less for a tone or a character that is already there. */
  private worthOf({ text, syllables }: Kind): number {
    return syllables.reduce((worth, syllable, index) => {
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
    }, 0);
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
