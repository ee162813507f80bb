import { DAY_MS } from 'core/calendar/day';
import {
  addExamMiss,
  itemsForMistakes,
  type Misreading,
} from 'core/study/examMiss';
import { bankOf, countedBank, stubItem } from './support/countedBank';
import { dayPlan, openLater, planned, study, today } from './support/studying';

const bank = countedBank({ tone: 3, mono: 300, multi: 5 });

test("a mistake goes to its word's card, or else its character's", () => {
  const cards = bankOf([
    stubItem('mono', 1, { text: '行', syllables: ['xing2'] }),
    stubItem('mono', 2, { text: '行', syllables: ['hang2'] }),
    stubItem('mono', 3, { text: '只', syllables: ['zhi1'] }),
    stubItem('mono', 4, { text: '只', syllables: ['zhi3'] }),
    stubItem('multi', 1, { text: '银行' }),
  ]);
  const mistakes = [
    { syllable: '行', expected: 'hang2', word: '银行' },
    { syllable: '行', expected: 'hang2', word: '行列' },
    { syllable: '行', expected: 'hang2', word: '行' },
    { syllable: '行', expected: 'hang5' },
    { syllable: '只', expected: 'zhi2' },
    { syllable: '行', expected: 'heng2' },
    { syllable: '龘', expected: 'da2' },
  ] as Misreading[];
  expect(itemsForMistakes(cards, mistakes).map(item => item?.id)).toEqual([
    'multi-1',
    'mono-2',
    'mono-2',
    'mono-2',
    'mono-4',
    undefined,
    undefined,
  ]);
});

describe('an exam miss', () => {
  test('applies once for each exam', () => {
    const device = planned(bank);
    device.write(addExamMiss(device, 'first', 'multi-5'));
    device.write(addExamMiss(device, 'second', 'multi-5'));
    expect(addExamMiss(device, 'first', 'multi-5')).toEqual({});
    expect(device.learner.reviews.get('multi-5')).toMatchObject({
      lapses: 2,
      ease: 210,
      lastResult: 'exam_miss',
    });
    expect(dayPlan(device).reviewIds).toEqual(['multi-5']);
  });

  test("turns one of today's new items into a review", () => {
    const device = planned(bank, { categories: ['mono'] });
    device.write(addExamMiss(device, 'exam', 'mono-2'));
    expect(today(device)).toMatchObject({
      reviews: { planned: 1 },
      newItems: { planned: 9 },
    });
  });

  test('waits for tomorrow when today is full', () => {
    const device = planned(bank, { categories: ['mono'], days: 3 });
    device.write(addExamMiss(device, 'exam', 'multi-1'));
    expect(dayPlan(device).reviewIds).toEqual([]);
    openLater(device);
    expect(dayPlan(device).reviewIds).toEqual(['multi-1']);
  });

  test('is reviewed outside the plan until it is mastered', () => {
    const device = planned(bank, { categories: ['tone'] });
    device.write(addExamMiss(device, 'exam', 'multi-1'));
    const state = () => device.learner.reviews.get('multi-1')!;
    for (let sitting = 0; sitting < 8; sitting++) {
      study(device);
      openLater(
        device,
        Math.max(1, Math.ceil((state().dueAt - device.now.ms) / DAY_MS)),
      );
    }
    expect(state().stage).toBe(6);
    expect(state().pinned).toBeUndefined();
  });
});
