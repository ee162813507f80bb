import * as v from 'valibot';
import { CONTRASTS } from 'core/pinyin/contrasts';
import { isSyllable } from 'core/pinyin/syllable';
import type { ExamResult, Paper } from './types';

/** The multipart field that holds the `ScoreRequest` as JSON. */
export const REQUEST_FIELD = 'request';

/** The multipart fields of the recordings. A paused section repeats its field. */
export const SECTION_FIELDS = [
  'section1',
  'section2',
  'section3',
  'section4',
] as const;

/** The answer to a GET when the server can score. A Wi-Fi login page would answer 200. */
export const READY_STATUS = 204;

/** The Firestore collection that holds a user's results, by exam id. */
export const resultsPath = (uid: string): string => `users/${uid}/results`;

/** Each reason for which the server refuses an exam, with its HTTP status. None spends anything. */
export const REFUSAL_STATUS = {
  'bad-request': 400,
  'bad-paper': 400,
  'bad-audio': 400,
  unauthenticated: 401,
  'bad-proof': 402,
  'membership-expired': 402,
  'card-spent': 402,
  'already-scored': 409,
  'too-large': 413,
  'audio-too-long': 413,
  'no-speech': 422,
  'daily-limit': 429,
  'no-verifier': 503,
} as const;

export type Refusal = keyof typeof REFUSAL_STATUS;

const syllable = v.pipe(v.string(), v.check(isSyllable, 'Not a syllable'));
const paperItem = v.object({
  text: v.string(),
  spoken: v.array(syllable),
  alternatives: v.array(v.array(syllable)),
});

const paper: v.GenericSchema<Paper> = v.object({
  characters: v.array(paperItem),
  words: v.array(paperItem),
  passage: v.object({
    id: v.string(),
    title: v.string(),
    clauses: v.array(paperItem),
  }),
  topics: v.tuple([v.string(), v.string()]),
});

const source = v.picklist(['member', 'card']);

export const scoreRequestSchema = v.object({
  examId: v.pipe(v.string(), v.uuid()),
  paper,
  payment: v.object({ source, proof: v.string() }),
});

const result: v.GenericSchema<ExamResult> = v.object({
  sections: v.tuple([v.number(), v.number(), v.number(), v.number()]),
  total: v.number(),
  mistakes: v.array(
    v.object({
      section: v.picklist([1, 2, 3]),
      index: v.number(),
      syllable: v.string(),
      expected: syllable,
      heard: v.nullable(syllable),
      kind: v.picklist(['wrong', 'flawed']),
      span: v.nullable(
        v.object({ file: v.number(), startMs: v.number(), endMs: v.number() }),
      ),
    }),
  ),
  weakContrasts: v.array(v.picklist(CONTRASTS)),
  notJudged: v.array(
    v.picklist(['vocabulary', 'grammar', 'topic', 'intonation']),
  ),
});

export const scoreReplySchema = v.object({
  result,
  /** What paid for it. After a lost reply, that is what the first sending named. */
  paidWith: v.object({ source, purchaseId: v.string() }),
});

export const refusalReplySchema = v.object({
  refusal: v.picklist(Object.keys(REFUSAL_STATUS) as Refusal[]),
  message: v.string(),
});

export type ScoreRequest = v.InferOutput<typeof scoreRequestSchema>;
export type Payment = ScoreRequest['payment'];
export type ScoreReply = v.InferOutput<typeof scoreReplySchema>;
export type RefusalReply = v.InferOutput<typeof refusalReplySchema>;
