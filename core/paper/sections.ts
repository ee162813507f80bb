import { characterId } from 'core/bank/rows';
import type { Bank, Character, Word } from 'core/bank/types';
import { PAPER_SIZE } from 'core/exam/sections';
import type { Final, Initial } from 'core/pinyin/sounds';
import type { Syllable } from 'core/pinyin/syllable';
import { arrange } from './arrange';
import { Draft, partsOf, type Card, type Deal, QUOTAS } from './draft';

/** Over nine first drafts in ten fit. */
const MAX_DRAFTS = 20;

const WORD_QUOTAS = {
  thirdThenThird: 3,
  thirdThenOther: 4,
  neutral: 4,
  erhua: 4,
} as const;

type WordKind = keyof typeof WORD_QUOTAS | 'plain';

/** The cards that test one initial or final, in a list for each syllable. */
interface Pool<Kind extends Card> {
  part: keyof typeof QUOTAS;
  sound: Initial | Final;
  lists: (readonly Kind[])[];
}

/** The sound with the fewest syllables for its quota comes first. */
function poolsOf<Kind extends Card>(
  bySyllable: ReadonlyMap<Syllable, readonly Kind[]>,
): Pool<Kind>[] {
  const pools: Partial<Record<Initial | Final, Pool<Kind>>> = {};
  bySyllable.forEach((holders, syllable) => {
    const { initial, final } = partsOf(syllable);
    (pools[final] ??= { part: 'final', sound: final, lists: [] }).lists.push(
      holders,
    );
    (pools[initial] ??= {
      part: 'initial',
      sound: initial,
      lists: [],
    }).lists.push(holders);
  });
  return Object.values(pools)
    .filter(({ sound }) => sound !== 'io')
    .sort(
      (first, second) =>
        first.lists.length / QUOTAS[first.part] -
        second.lists.length / QUOTAS[second.part],
    );
}

function meetSoundQuotas<Kind extends Card>(
  draft: Draft<Kind>,
  pools: readonly Pool<Kind>[],
  allows: (card: Kind) => boolean,
): void {
  for (const { part, sound, lists } of pools) {
    const isLacking = (): boolean => draft.lacks(part, sound);
    if (isLacking())
      draft.fill(([] as Kind[]).concat(...lists), allows, isLacking);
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
  const pools = poolsOf(bank.bySyllable.mono);
  const allows = (card: Character): boolean =>
    !card.contrasts.includes('neutral') && isUsualReading(bank, card);
  return fitted<Character>(size, deal, draft => {
    meetSoundQuotas(draft, pools, allows);
    draft.fill(bank.items.mono, allows, () => draft.cards.length < size);
  });
}

/** Undefined for a word that is not of two syllables. */
function kindOf({ syllables, contrasts }: Word): WordKind | undefined {
  if (syllables.length !== 2) return undefined;
  if (contrasts.includes('erhua')) return 'erhua';
  if (contrasts.includes('neutral')) return 'neutral';
  if (!syllables[0]?.endsWith('3')) return 'plain';
  return syllables[1]?.endsWith('3') ? 'thirdThenThird' : 'thirdThenOther';
}

function hasFullFinalsAndTones(word: Word): boolean {
  const kind = kindOf(word);
  return kind !== undefined && kind !== 'neutral' && kind !== 'erhua';
}

/** Erhua drops a closing i or n, so several finals come out alike: 名牌儿 and 老伴儿 both end in -ar. */
const erhuaFinalOf = ({ syllables }: Word): string | undefined =>
  syllables
    .map(partsOf)
    .find(({ erhua }) => erhua)
    ?.final.replace(/^(ei|en|-izh?)$/, 'ə')
    .replace(/(.)[in]$/, '$1');

function meetWordQuota(
  draft: Draft<Word>,
  words: readonly Word[],
  kind: keyof typeof WORD_QUOTAS,
): void {
  const isOfKind = (word: Word): boolean => kindOf(word) === kind;
  const repeatsErhua = (word: Word): boolean =>
    kind === 'erhua' &&
    draft.cards.map(erhuaFinalOf).includes(erhuaFinalOf(word));
  draft.fill(
    words,
    word => isOfKind(word) && !repeatsErhua(word),
    () => draft.cards.filter(isOfKind).length < WORD_QUOTAS[kind],
  );
}

export function drawWords({ items, bySyllable }: Bank, deal: Deal): Word[] {
  const size = PAPER_SIZE.words;
  const pools = poolsOf(bySyllable.multi);
  return fitted<Word>(size, deal, draft => {
    meetWordQuota(draft, items.multi, 'erhua');
    meetWordQuota(draft, items.multi, 'neutral');
    meetWordQuota(draft, items.multi, 'thirdThenThird');
    meetSoundQuotas(draft, pools, hasFullFinalsAndTones);
    meetWordQuota(draft, items.multi, 'thirdThenOther');
    draft.fill(
      items.multi,
      hasFullFinalsAndTones,
      () => draft.cards.length < size,
    );
  });
}
