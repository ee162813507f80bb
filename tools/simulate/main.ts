import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import * as v from 'valibot';
import { runCommand } from 'tools/shared/command';
import type { PartName, PARTS, Report, Run } from './report';
import { sumOf } from './sums';

function wholeNumber(
  option: string,
  typed: string,
  least: number,
  most: number,
): number {
  const message = `--${option} takes a whole number from ${least} to ${most}, not "${typed}"`;
  return v.parse(
    v.pipe(
      v.string(),
      v.digits(),
      v.transform(Number),
      v.minValue(least),
      v.maxValue(most),
    ),
    typed,
    { message },
  );
}

const times = (ratio: number): string => `${ratio.toFixed(2)}×`;
const percent = (share: number): string => `${(100 * share).toFixed(1)}%`;

function describe(report: Report): string {
  const { perMinuteVsFsrsWhen: when, weakSounds } = report;
  return `Simulated candidates: items first said wrong and recalled on day 30, per minute
  against FSRS                       ${times(report.perMinuteVsFsrs)}
  against SM-2                       ${times(report.perMinuteVsSm2)}
  against FSRS given our items       ${times(report.perMinuteVsFsrsGivenOurItems)}
Against FSRS, with
  a fifth of errors noticed          ${times(when.fifthNoticed)}
  any contrast as likely to be weak  ${times(when.anyContrast)}
  errors in no pattern               ${times(when.noPattern)}
  passages left in                   ${times(when.passages)}
  passages left in, and no pattern   ${times(when.passagesAndNoPattern)}
Weak sounds found                    ${percent(weakSounds.found)}
Named sounds that are truly weak     ${percent(weakSounds.correct)}
Extended deadlines met               ${percent(report.deadlineHoldRate)}
Distance from the least that holds   ${percent(report.deadlineExcess)}
Days over the cap                    ${report.capBreaches}`;
}

const rounded = (_key: string, value: unknown): unknown =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value;

async function inThread<Name extends PartName>(
  part: Name,
  run: Run,
): Promise<ReturnType<(typeof PARTS)[Name]>> {
  const worker = new Worker(require.resolve('./thread'), {
    execArgv: ['--require', 'tsx/cjs'],
    workerData: { part, ...run },
  });
  const [figures] = (await once(worker, 'message')) as [
    ReturnType<(typeof PARTS)[Name]>,
  ];
  return figures;
}

async function simulate(run: Run): Promise<Report> {
  const parts = await Promise.all([
    inThread('headline', run),
    inThread('variations', run),
    inThread('deadlines', run),
  ]);
  return {
    ...parts[0],
    ...parts[1],
    ...parts[2],
    capBreaches: sumOf(parts, ({ capBreaches }) => capBreaches),
  };
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      group: { type: 'string', default: '8' },
      json: { type: 'boolean' },
    },
  });
  const seed = wholeNumber('seed', values.seed, 0, 2 ** 32 - 1);
  const group = wholeNumber('group', values.group, 1, 1000);
  const report = await simulate({ seed, group });
  console.log(
    values.json
      ? JSON.stringify({ seed, group, ...report }, rounded, 2)
      : describe(report),
  );
});
