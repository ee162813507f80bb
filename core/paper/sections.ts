import { characterId } from 'core/bank/rows';
import type { Bank, Character, Word } from 'core/bank/types';
import { PAPER_SIZE } from 'core/exam/sections';
import { NEUTRAL_TONE, type Final, type Initial } from 'core/pinyin/sounds';
import type { Syllable } from 'core/pinyin/syllable';
import { arrange } from './arrange';
import {
  Draft,
  partsOf,
  type Card,
  type Deal,
  type QUOTAS,
  type Rules,
} from './draft';

/** Sample papers lean to the commoner characters. The words need no such lean: the bank's are chosen to match. */
const COMMON_CHARACTERS = 1800;
const RARE_CHARACTER_CHANCE = 0.6;

/** Nearly every first draft fits. */
const MAX_DRAFTS = 10;

const WORD_QUOTAS = {
  thirdThenThird: 3,
  thirdThenOther: 4,
  neutral: 4,
  erhua: 4,
} as const;

type WordKind = keyof typeof WORD_QUOTAS | 'plain';

/** Meets the quota of each initial or of each final, the scarcest first. */
function cover<Kind extends Card>(
  draft: Draft<Kind>,
  part: keyof typeof QUOTAS,
  bySyllable: ReadonlyMap<Syllable, readonly Kind[]>,
  rules: Rules<Kind>,
): void {
  const pools = new Map<Initial | Final, (readonly Kind[])[]>();
  bySyllable.forEach((holders, syllable) => {
    const sound = partsOf(syllable)[part];
    const pool = pools.get(sound);
    if (pool) pool.push(holders);
    else if (sound !== 'io') pools.set(sound, [holders]);
  });
  for (const [sound, pool] of [...pools].sort(
    (first, second) => first[1].length - second[1].length,
  )) {
    const isLacking = (): boolean => draft.lacks(part, sound);
    if (isLacking())
      draft.fill(([] as Kind[]).concat(...pool), rules, isLacking);
  }
}

/** Drafts again where meeting the quotas took more cards than the section holds. */
function fitted<Kind extends Card>(
  size: number,
  deal: Deal,
  fill: (draft: Draft<Kind>) => void,
): Kind[] {
  for (let attempt = 1; ; attempt++) {
    const draft = new Draft<Kind>(deal);
    fill(draft);
    if (draft.cards.length <= size || attempt === MAX_DRAFTS)
      return arrange(draft.cards.slice(0, size), deal.random);
  }
}

/** A polyphone is printed with no hint, so it tests the reading that comes to mind first. */
const isUsualReading = (
  bank: Bank,
  { text, readings, order }: Character,
): boolean =>
  readings.length === 1 ||
  readings.every(
    reading => (bank.get(characterId(text, reading))?.order ?? order) >= order,
  );

export function drawCharacters(bank: Bank, deal: Deal): Character[] {
  const size = PAPER_SIZE.characters;
  const rules: Rules<Character> = {
    allows: card =>
      card.syllables.every(
        syllable => partsOf(syllable).tone !== NEUTRAL_TONE,
      ) && isUsualReading(bank, card),
    chanceOf: ({ order }) =>
      order <= COMMON_CHARACTERS ? 1 : RARE_CHARACTER_CHANCE,
  };
  return fitted<Character>(size, deal, draft => {
    cover(draft, 'final', bank.bySyllable.mono, rules);
    cover(draft, 'initial', bank.bySyllable.mono, rules);
    draft.fill(bank.items.mono, rules, () => draft.cards.length < size);
  });
}

/** Undefined for a word that is not of two syllables. */
function kindOf({ syllables }: Word): WordKind | undefined {
  const parts = syllables.map(partsOf);
  const first = parts[0];
  const second = parts[1];
  if (!first || !second || parts.length > 2) return undefined;
  if (first.erhua || second.erhua) return 'erhua';
  if (second.tone === NEUTRAL_TONE) return 'neutral';
  if (first.tone !== 3) return 'plain';
  return second.tone === 3 ? 'thirdThenThird' : 'thirdThenOther';
}

/** Erhua drops a closing i or n, so several finals come out alike: 名牌儿 and 老伴儿 both end in -ar. */
const erhuaFinalOf = ({ syllables }: Word): string | undefined =>
  syllables
    .map(partsOf)
    .find(({ erhua }) => erhua)
    ?.final.replace(/^(ei|en|-izh?)$/, 'ə')
    .replace(/(.)[in]$/, '$1');

const wordRules = (allows: (word: Word) => boolean): Rules<Word> => ({
  allows,
  chanceOf: () => 1,
});

export function drawWords(bank: Bank, deal: Deal): Word[] {
  const size = PAPER_SIZE.words;
  const fullTones = wordRules(word => {
    const kind = kindOf(word);
    return kind !== undefined && kind !== 'neutral' && kind !== 'erhua';
  });
  return fitted<Word>(size, deal, draft => {
    const hasNewErhua = (word: Word): boolean =>
      !draft.cards.map(erhuaFinalOf).includes(erhuaFinalOf(word));
    const meetQuota = (kind: keyof typeof WORD_QUOTAS): void =>
      draft.fill(
        bank.items.multi,
        wordRules(
          word =>
            kindOf(word) === kind && (kind !== 'erhua' || hasNewErhua(word)),
        ),
        () =>
          draft.cards.filter(word => kindOf(word) === kind).length <
          WORD_QUOTAS[kind],
      );
    meetQuota('erhua');
    meetQuota('neutral');
    meetQuota('thirdThenThird');
    cover(draft, 'final', bank.bySyllable.multi, fullTones);
    cover(draft, 'initial', bank.bySyllable.multi, fullTones);
    meetQuota('thirdThenOther');
    draft.fill(bank.items.multi, fullTones, () => draft.cards.length < size);
  });
}
