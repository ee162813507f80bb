import { SECTIONS } from './sections';
import type { ExamResult, Mistake, SectionIndex } from './types';

/** Best first. */
const GRADES = ['1A', '1B', '2A', '2B', '3A', '3B'] as const;

type Grade = (typeof GRADES)[number];

const PASS_MARKS: Readonly<Record<Grade, number>> = {
  '1A': 97,
  '1B': 92,
  '2A': 87,
  '2B': 80,
  '3A': 70,
  '3B': 60,
};

/** In section 3 flaws cost marks only when they are systematic, which the scorer judges. */
const HUNDREDTHS_PER_MISTAKE = {
  1: { wrong: 10, flawed: 5 },
  2: { wrong: 20, flawed: 10 },
  3: { wrong: 10, flawed: 0 },
} as const;

/** Absorbs the error of binary fractions: 0.29 × 100 is 28.999…96. */
const FLOAT_SLACK = 1e-6;

const toHundredths = (marks: number): number =>
  Math.floor(marks * 100 + FLOAT_SLACK);

/** The marks that these mistakes cost, one by one. */
export function deductionFor(
  mistakes: readonly Pick<Mistake, 'section' | 'kind'>[],
): number {
  const hundredths = mistakes.reduce(
    (sum, { section, kind }) => sum + HUNDREDTHS_PER_MISTAKE[section][kind],
    0,
  );
  return hundredths / 100;
}

/** A section's score in whole hundredths, from 0 to its maximum. */
export function sectionScore(section: SectionIndex, deduction: number): number {
  const { maxScore } = SECTIONS[section];
  const score = Math.min(maxScore, Math.max(0, maxScore - deduction));
  return toHundredths(score) / 100;
}

export const totalOf = (sections: ExamResult['sections']): number =>
  sections.reduce((sum, score) => sum + toHundredths(score), 0) / 100;

/** Cut to one decimal, so that the number shown never claims a grade that was missed. */
export const shownScore = (score: number): string =>
  (Math.floor(toHundredths(score) / 10) / 10).toFixed(1);

/** Null below 60. */
export const gradeOf = (total: number): Grade | null =>
  GRADES.find(grade => toHundredths(total) >= PASS_MARKS[grade] * 100) ?? null;

/** The grade above this total's, and how far the total as shown is from it. Null at the top. */
export function nextGrade(
  total: number,
): { grade: Grade; marksShort: number } | null {
  const earned = gradeOf(total);
  const grade = GRADES[(earned ? GRADES.indexOf(earned) : GRADES.length) - 1];
  if (!grade) return null;
  const gap = PASS_MARKS[grade] - Number(shownScore(total));
  return { grade, marksShort: toHundredths(gap) / 100 };
}
