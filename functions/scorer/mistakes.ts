import type { Mistake } from 'core/exam/types';
import { toneOf, withTone } from 'core/pinyin/syllable';
import type { Attempt, Reading } from './follow';
import { habitGain, slipKey, type Habits } from './patterns';
import type { Rival, Thresholds } from './rivals';

/** What it takes to flag one speaker's syllables. */
export interface Standard {
  thresholds: Thresholds;
  habits: Habits;
}

/** How far past its threshold a rival is. A slip that the speaker keeps making need only win. */
export function leadOf(
  { place, meant }: Attempt,
  rival: Rival,
  { thresholds, habits }: Standard,
): number {
  const { gain, kind, syllable } = rival;
  const { lists, passage, headStarts } = thresholds;
  const headStart = (headStarts[syllable] ?? 0) - (headStarts[meant] ?? 0);
  const lead =
    place.section === 3 ? gain + headStart - passage[kind] : gain - lists[kind];
  return habits.has(slipKey(meant, rival))
    ? Math.max(lead, habitGain(rival))
    : lead;
}

function faultIn(
  attempt: Attempt,
  standard: Standard,
): Pick<Mistake, 'heard' | 'kind' | 'span'> | undefined {
  const winners = attempt.rivals
    .map(rival => ({ ...rival, lead: leadOf(attempt, rival, standard) }))
    .filter(({ lead }) => lead > 0)
    .sort((first, second) => second.lead - first.lead);
  if (!winners[0]) return undefined;
  const { meant, span } = attempt;
  const heard = winners.map(({ syllable }) => syllable);
  const sounds =
    heard.find(syllable => toneOf(syllable) === toneOf(meant)) ?? meant;
  const tone =
    heard.map(toneOf).find(other => other !== toneOf(meant)) ?? toneOf(meant);
  return {
    heard: withTone(sounds, tone),
    kind: winners[0].lead > standard.thresholds.clearWin ? 'wrong' : 'flawed',
    span,
  };
}

const SKIPPED = { heard: null, kind: 'wrong', span: null } as const;

export function mistakesIn(
  { script, attempts }: Reading,
  standard: Standard,
): Mistake[] {
  const attemptAt = new Map(
    attempts.map(attempt => [attempt.place.index, attempt]),
  );
  return script.flatMap(({ section, index, syllable, expected }) => {
    const attempt = attemptAt.get(index);
    const fault = attempt ? faultIn(attempt, standard) : SKIPPED;
    return fault ? { section, index, syllable, expected, ...fault } : [];
  });
}
