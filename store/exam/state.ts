import * as v from 'valibot';
import {
  FAILURES,
  type Exam,
  type Report,
  type Score,
  type UnscoredExam,
} from 'core/exam/life';
import { PAUSE_CAUSES, type Room } from 'core/exam/roomTypes';
import { SECTION_INDEXES } from 'core/exam/sections';
import { scoreReplySchema, scoreRequestSchema } from 'core/exam/wire';
import type { SavedFields } from 'store/saving/fields';

export interface ExamState {
  /** Each paper is drawn from it by the exam's number, so that neighbouring exams differ. */
  paperSeed: number | null;
  begunCount: number;
  /** The exam being sat. Its room stands apart so that a step in it does not write the paper again. */
  sitting: Exam | null;
  room: Room | null;
  unscored: Record<string, UnscoredExam>;
  scores: Record<string, Score>;
  reports: Record<string, Report>;
}

const { paper } = scoreRequestSchema.entries;
const { result } = scoreReplySchema.entries;
const section = v.picklist(SECTION_INDEXES);
const take = v.object({ section, file: v.string(), ms: v.number() });
const pause = v.object({
  cause: v.picklist(PAUSE_CAUSES),
  wall: v.number(),
  monotonic: v.nullable(v.number()),
});

const phase = v.variant('name', [
  v.object({ name: v.literal('preparing'), endsAt: v.number() }),
  v.object({ name: v.literal('opening'), pause: v.nullable(pause) }),
  v.object({
    name: v.literal('recording'),
    file: v.string(),
    startedAt: v.number(),
  }),
  v.object({
    name: v.literal('closing'),
    take,
    endsSection: v.boolean(),
    pause: v.nullable(pause),
  }),
  v.object({ name: v.literal('paused'), pause }),
  v.object({ name: v.literal('finished') }),
]);

const heading = { id: v.string(), number: v.number(), startedAt: v.number() };
const exam = { ...heading, paper, cardId: v.nullable(v.string()) };
const answers = { topic: v.picklist([0, 1]), takes: v.array(take) };

export const examFields: SavedFields<ExamState> = {
  paperSeed: { row: v.nullable(v.number()) },
  begunCount: { row: v.number() },
  sitting: { row: v.nullable(v.object(exam)) },
  room: { row: v.nullable(v.object({ ...answers, section, phase })) },
  unscored: {
    rowPerEntry: v.object({
      ...exam,
      ...answers,
      failure: v.nullable(v.picklist(FAILURES)),
    }),
  },
  scores: {
    rowPerEntry: v.object({
      ...heading,
      sections: v.tuple([v.number(), v.number(), v.number(), v.number()]),
      total: v.number(),
    }),
  },
  reports: { rowPerEntry: v.object({ ...answers, paper, result }) },
};
