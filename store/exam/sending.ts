import { paymentFor } from 'core/entitlement/rules';
import {
  filesOf,
  isHopeless,
  mayBeScored,
  type Failure,
  type UnscoredExam,
} from 'core/exam/life';
import { SECTION_INDEXES } from 'core/exam/sections';
import type {
  FailureReason,
  Scoring,
  ScoringOutcome,
  WaitReason,
} from 'services/scoring';
import { cardSpent } from 'store/entitlement/slice';
import { refreshEntitlement } from 'store/entitlement/thunks';
import { noteWeakContrasts } from 'store/progress/thunks';
import type { AppThunk } from 'store/types';
import { admitExam } from './admission';
import { withCleanUp } from './files';
import { selectUnscored, selectUnscoredExam } from './selectors';
import {
  requestAnswered,
  requestSent,
  requestUnanswered,
  waitCutShort,
} from './serverSlice';
import { examFailed, examRetried, examScored } from './slice';

/** Any other reason is the server's to put right. */
const FAILURE_BY_REASON: Partial<Record<FailureReason, Failure>> = {
  'no-speech': 'noSpeech',
  'bad-audio': 'badRecording',
  'audio-too-long': 'badRecording',
  'too-large': 'badRecording',
  'recording-missing': 'badRecording',
  'bad-proof': 'unpaid',
  'membership-expired': 'unpaid',
  'card-spent': 'unpaid',
  'daily-limit': 'dailyLimit',
  'already-scored': 'resultGone',
};

/** A request to the server. It gives the reason why it got no answer, or null once it has one. */
type Request = AppThunk<Promise<WaitReason | null>>;

const spendCard =
  (cardId: string): AppThunk =>
  dispatch => {
    dispatch(cardSpent(cardId));
    void dispatch(refreshEntitlement());
  };

/** All of an answer is dispatched in one run, and so saved in one transaction. */
const takeAnswer =
  (
    { id, cardId }: UnscoredExam,
    answer: Exclude<ScoringOutcome, { status: 'waiting' }>,
  ): AppThunk =>
  dispatch => {
    if (answer.status === 'failed') {
      dispatch(
        examFailed({
          id,
          failure: FAILURE_BY_REASON[answer.reason] ?? 'server',
        }),
      );
      if (
        cardId &&
        (answer.reason === 'card-spent' || answer.reason === 'already-scored')
      )
        dispatch(spendCard(cardId));
      return;
    }
    const { result, paidWith } = answer;
    dispatch(withCleanUp(examScored({ id, result })));
    dispatch(noteWeakContrasts(result.weakContrasts));
    if (paidWith.source === 'card') dispatch(spendCard(paidWith.purchaseId));
  };

const sendExam =
  (scoring: Scoring, exam: UnscoredExam): Request =>
  async (dispatch, getState) => {
    const { id: examId, paper, takes, cardId } = exam;
    dispatch(requestSent({ kind: 'score', examId }));
    const payment = paymentFor(getState().entitlement, cardId);
    const recordings = SECTION_INDEXES.map(section => filesOf(takes, section));
    const outcome: ScoringOutcome = payment
      ? await scoring.score({ examId, paper, payment, recordings })
      : { status: 'failed', reason: 'bad-proof' };
    if (outcome.status === 'waiting') return outcome.reason;
    dispatch(takeAnswer(exam, outcome));
    return null;
  };

const sendDeletion =
  (scoring: Scoring): Request =>
  async dispatch => {
    dispatch(requestSent({ kind: 'deleteResults' }));
    return (await scoring.deleteResults()) ? null : 'offline';
  };

/** Sends whatever waits, one request at a time, until one gets no answer. It costs next to nothing when idle. */
export const sendDue =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { scoring, clock }) => {
    const { request, backOff, owesDeletion } = getState().server;
    if (!scoring || request || (backOff && clock.monotonic() < backOff.retryAt))
      return;

    const unscored = selectUnscored(getState());
    const waiting = unscored.filter(({ failure }) => failure === null);
    // Exams take turns, so that one which never gets through holds up no other.
    const exam = waiting[(backOff?.tries ?? 0) % waiting.length];
    if (!exam && (!owesDeletion || unscored.some(mayBeScored))) return;

    const reason = await dispatch(
      exam ? sendExam(scoring, exam) : sendDeletion(scoring),
    );
    dispatch(
      reason
        ? requestUnanswered({ reason, monotonicMs: clock.monotonic() })
        : requestAnswered(),
    );
    await dispatch(sendDue());
  };

export const sendNow = (): AppThunk<Promise<void>> => dispatch => {
  dispatch(waitCutShort());
  return dispatch(sendDue());
};

/** Sends an exam again. One that was unpaid takes the membership or a free card; false if there is neither. */
export const retryExam =
  (id: string): AppThunk<boolean> =>
  (dispatch, getState) => {
    const exam = selectUnscoredExam(getState(), id);
    if (!exam || isHopeless(exam)) return true;
    const paidBy = exam.failure === 'unpaid' ? dispatch(admitExam()) : exam;
    if (!paidBy) return false;
    dispatch(examRetried({ id, cardId: paidBy.cardId }));
    void dispatch(sendNow());
    return true;
  };
