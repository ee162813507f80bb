import { loadBank } from 'core/bank/load';
import type { Contrast } from 'core/pinyin/contrasts';
import { weakSounds, weakSoundTrends } from 'core/progress/weakSounds';
import { addExamContrasts } from 'core/study/examMiss';
import type { Device } from 'tools/simulate/device';
import { dayPlan, openLater, planned, study } from './support/studying';

const bank = loadBank();

const carries = (itemId: string, ...contrasts: Contrast[]) =>
  contrasts.some(contrast => bank.get(itemId)!.contrasts.includes(contrast));

const named = (device: Device) =>
  weakSounds(device.learner.contrasts).map(({ contrast }) => contrast);

/** The share of today's new characters and words that carry one of the contrasts. */
function aimAt(device: Device, ...contrasts: Contrast[]): number {
  const picked = dayPlan(device).newIds.filter(id =>
    ['mono', 'multi'].includes(bank.get(id)!.category),
  );
  return picked.filter(id => carries(id, ...contrasts)).length / picked.length;
}

/** Is unsure of every new card that carries a weak contrast, and knows all else. */
function studyDays(device: Device, days: number, ...weak: Contrast[]): Device {
  for (let day = 0; day < days; day++) {
    study(device, {
      ratingOf: ({ itemId, kind }) =>
        kind === 'new' && carries(itemId, ...weak) ? 'unsure' : 'knew',
    });
    openLater(device);
  }
  return device;
}

test.each<Contrast[]>([
  ['n/l', 'in/ing'],
  ['f/h', 'z/zh'],
  ['s/sh', 'en/eng'],
])(
  'ten days find %s and %s, blame nothing else, and aim at both',
  (first, second) => {
    const device = studyDays(planned(bank), 10, first, second);
    expect(named(device).sort()).toEqual([first, second].sort());
    expect(aimAt(device, first, second)).toBeGreaterThanOrEqual(0.9);
    expect(
      Math.min(aimAt(device, first), aimAt(device, second)),
    ).toBeGreaterThanOrEqual(0.2);
  },
);

test('a learner who misses nothing has no weak sound, and meets no toned syllable twice', () => {
  const device = studyDays(planned(bank, { categories: ['mono'] }), 12);
  expect(named(device)).toEqual([]);
  expect(
    new Set(
      [...device.learner.reviews.keys()].map(id => bank.get(id)!.syllables[0]),
    ).size,
  ).toBe(120);
});

test('a home region aims the first day, but is no evidence', () => {
  const device = planned(bank, {
    categories: ['mono', 'multi'],
    region: 'fujian',
  });
  expect(aimAt(device, 'f/h', 'n/l', 'ü/i')).toBeGreaterThanOrEqual(0.8);
  expect(named(device)).toEqual([]);
});

test("a mock exam's finding outweighs the learner's own ratings, and outlasts days of them", () => {
  const device = studyDays(planned(bank), 8);
  device.write(addExamContrasts(device, ['n/l']));
  studyDays(device, 4);
  expect(named(device)).toEqual(['n/l']);
  expect(aimAt(device, 'n/l')).toBeGreaterThanOrEqual(0.8);
});

test('the trend of a weak sound falls as it is learnt, and is blank before study began', () => {
  const device = studyDays(
    studyDays(planned(bank, { region: 'fujian' }), 7, 'n/l'),
    6,
  );
  const [before, struggling, learnt] = weakSoundTrends(device, 3)[0]!.weeks;
  expect(before).toEqual({ lastDay: '2027-02-28', missRate: null });
  expect(struggling!.missRate).toBeGreaterThan(0.3);
  expect(learnt).toEqual({ lastDay: '2027-03-14', missRate: 0 });
});
