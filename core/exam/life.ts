import type { Take, TopicChoice } from './roomTypes';
import type { ExamResult, Paper, SectionIndex } from './types';

/** An exam is sat in the room, then handed in, and at last scored. */
export interface Exam {
  id: string;
  /** Counts the exams begun on this installation, from 1. */
  number: number;
  startedAt: number;
  paper: Paper;
  /** The card that it holds until it is scored; null when the membership pays. */
  cardId: string | null;
}

/** Why scoring failed, by what the candidate can do about it. */
export const FAILURES = [
  'server',
  'noSpeech',
  'badRecording',
  'unpaid',
  'dailyLimit',
  'resultGone',
] as const;

export type Failure = (typeof FAILURES)[number];

export interface UnscoredExam extends Exam {
  topic: TopicChoice;
  takes: Take[];
  /** Null while the app goes on sending it. A failed exam waits for the candidate. */
  failure: Failure | null;
}

/** What is kept of every scored exam. */
export type Score = Pick<Exam, 'id' | 'number' | 'startedAt'> &
  Pick<ExamResult, 'sections' | 'total'>;

/** What is kept of the latest ones. */
export interface Report extends Pick<
  UnscoredExam,
  'paper' | 'topic' | 'takes'
> {
  result: ExamResult;
}

/** A report's recordings take about 3 MB. */
export const REPORTS_KEPT = 10;

const FIRST_RETRY_MS = 5_000;
const SLOWEST_RETRY_MS = 300_000;

export const retryDelayMs = (failedTries: number): number =>
  Math.min(SLOWEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failedTries - 1));

/** Its reply may have been lost, and then the server holds the only copy of a result that is paid for. */
export const mayBeScored = ({ failure }: UnscoredExam): boolean =>
  failure === null || failure === 'server';

/** Sending it again would only get the same refusal. */
export const isHopeless = ({ failure }: UnscoredExam): boolean =>
  failure === 'resultGone' || failure === 'noSpeech';

export const filesOf = (
  takes: readonly Take[],
  section?: SectionIndex,
): string[] =>
  takes
    .filter(take => !section || take.section === section)
    .map(({ file }) => file);

export const inOrderSat = <Sat extends Pick<Exam, 'number'>>(
  exams: readonly Sat[],
): Sat[] => [...exams].sort((first, second) => first.number - second.number);
