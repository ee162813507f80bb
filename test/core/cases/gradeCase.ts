import * as v from 'valibot';
import {
  deductionFor,
  gradeOf,
  sectionScore,
  shownScore,
  totalOf,
} from 'core/exam/marking';
import { SECTIONS } from 'core/exam/sections';

const Slips = v.object({ wrong: v.number(), flawed: v.number() });
const GradeInput = v.union([
  v.object({ total: v.number() }),
  v.object({
    section1: Slips,
    section2: Slips,
    section3: v.number(),
    section4: v.number(),
  }),
]);

function markedScore(
  section: 1 | 2,
  slips: v.InferOutput<typeof Slips>,
): number {
  const mistakes = (['wrong', 'flawed'] as const).flatMap(kind =>
    Array.from({ length: slips[kind] }, () => ({ section, kind })),
  );
  return sectionScore(section, deductionFor(mistakes));
}

const givenScore = (section: 3 | 4, score: number): number =>
  sectionScore(section, SECTIONS[section].maxScore - score);

export function gradeCase(given: unknown) {
  const input = v.parse(GradeInput, given);
  const total =
    'total' in input
      ? input.total
      : totalOf([
          markedScore(1, input.section1),
          markedScore(2, input.section2),
          givenScore(3, input.section3),
          givenScore(4, input.section4),
        ]);
  return { total, shown: shownScore(total), grade: gradeOf(total) };
}
