import { PAPER_SIZE } from 'core/exam/sections';
import { mean } from 'functions/scorer/numbers';
import type { KnownError } from './planting';
import { thresholdFor, type Outcome, type Trial } from './trials';

const FALSE_ALARMS = { planted: 0.02, real: 0.08 };

type Row = (string | number)[];

const markdown = (heading: Row, rows: Row[]): string =>
  [heading, heading.map(() => '---'), ...rows]
    .map(row => `| ${row.join(' | ')} |`)
    .join('\n');

const percent = (
  outcomes: readonly Outcome[],
  holds: (outcome: Outcome) => boolean,
): string =>
  `${((100 * outcomes.filter(holds).length) / outcomes.length).toFixed(1)}%`;

function bySpeaker(trials: readonly Trial[]): [string, Trial[]][] {
  const speakers = new Set(trials.map(({ speaker }) => speaker));
  return [...speakers].map(speaker => [
    speaker,
    trials.filter(trial => trial.speaker === speaker),
  ]);
}

function tally(names: readonly string[]): string {
  const counts = [...new Set(names)].map(name => ({
    name,
    count: names.filter(other => other === name).length,
  }));
  counts.sort((first, second) => second.count - first.count);
  return (
    counts.map(({ name, count }) => `${name} ${count}`).join(', ') || 'none'
  );
}

const isToneOrAccent = ({ kind }: KnownError): boolean =>
  kind === 'tone' || kind === 'accent';
const isReal = ({ kind }: KnownError): boolean => kind === 'real';
const isPlanted = ({ errors }: Trial): boolean => errors.some(isToneOrAccent);

/** No row, where the trials hold no such error. */
function detection(
  name: string,
  trials: readonly Trial[],
  counts = isToneOrAccent,
  falseAlarms = FALSE_ALARMS.planted,
): Row[] {
  const right = trials.flatMap(({ rightlyRead }) => rightlyRead);
  const wrong = trials.flatMap(({ errors }) => errors.filter(counts));
  if (wrong.length === 0) return [];
  const threshold = thresholdFor(
    right.map(({ lead }) => lead),
    falseAlarms,
  );
  const atFixedRate = `${percent(wrong, ({ lead }) => lead > threshold)} at ${100 * falseAlarms}%`;
  const asShipped = [wrong, right].map(outcomes =>
    percent(outcomes, ({ isFlagged }) => isFlagged),
  );
  return [[name, wrong.length, atFixedRate, asShipped.join(' at ')]];
}

function detectionByKind(name: string, trials: readonly Trial[]): Row[] {
  return [
    ...detection(`**${name}**`, trials),
    ...detection('– tones', trials, ({ kind }) => kind === 'tone'),
    ...detection('– accent pairs', trials, ({ kind }) => kind === 'accent'),
    ...detection('– in/ing', trials, ({ contrast }) => contrast === 'in/ing'),
    ...detection(
      '– other initials and finals',
      trials,
      ({ kind }) => kind === 'other',
    ),
  ];
}

export function detectionTable(trials: readonly Trial[]): string {
  const planted = (section: number): Trial[] =>
    trials.filter(trial => trial.section === section && isPlanted(trial));
  const unaccented = planted(3).filter(
    ({ weakContrasts }) => weakContrasts.length === 0,
  );
  return markdown(
    [
      'Errors',
      'Count',
      'Found at fixed false alarms',
      'Found at the shipped thresholds',
    ],
    [
      ...detectionByKind('Single syllables', planted(1)),
      ...bySpeaker(planted(1)).flatMap(([speaker, own]) =>
        detection(`– voice ${speaker}`, own),
      ),
      ...detection('**Words**', planted(2)),
      ...detectionByKind('Sentences', planted(3)),
      ...detection('– speakers with no weak contrast', unaccented),
      ...detection(
        '**Real errors**',
        trials.filter(trial => !isPlanted(trial)),
        isReal,
        FALSE_ALARMS.real,
      ),
    ],
  );
}

export function sectionOneTable(trials: readonly Trial[]): string {
  const whole = trials.filter(
    ({ section, rightlyRead }) =>
      section === 1 && rightlyRead.length === PAPER_SIZE.characters,
  );
  return markdown(
    [
      'Voice',
      'Readings of section 1',
      'Mean score',
      'Lowest',
      'Weak contrasts, in readings',
    ],
    bySpeaker(whole).map(([speaker, own]) => {
      const scores = own.map(({ score }) => score);
      const named = tally(own.flatMap(({ weakContrasts }) => weakContrasts));
      return [
        speaker,
        own.length,
        mean(scores).toFixed(2),
        Math.min(...scores).toFixed(2),
        named,
      ];
    }),
  );
}

export function mergerTable(trials: readonly Trial[]): string {
  return markdown(
    ['Speaker', 'Passages', 'Labelled errors', 'Weak contrasts, in passages'],
    bySpeaker(trials.filter(trial => !isPlanted(trial))).map(
      ([speaker, own]) => [
        speaker,
        own.length,
        tally(
          own.flatMap(({ errors }) =>
            errors.flatMap(({ contrast }) => contrast ?? []),
          ),
        ),
        tally(own.flatMap(({ weakContrasts }) => weakContrasts)),
      ],
    ),
  );
}
