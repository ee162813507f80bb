import { READY_STATUS } from 'core/exam/wire';
import type { Network } from 'services/network';
import type { Recorder } from 'services/recorder';
import type { Scoring, ScoringOutcome, Submission } from 'services/scoring';
import { anonymousUser } from './anonymousUser';
import type { FirebaseConnection } from './connection';
import { deleteStoredResults } from './results';
import { withTimeLimit } from './timeLimit';
import { buildForm, readOutcome } from './upload';

const SCORING_LIMIT_MS = 60_000;
const BRIEF_LIMIT_MS = 8_000;

const OFFLINE: ScoringOutcome = { status: 'waiting', reason: 'offline' };
const SIGNED_OUT: ScoringOutcome = { status: 'waiting', reason: 'sign-in' };
const TIMED_OUT: ScoringOutcome = { status: 'waiting', reason: 'timeout' };
const UNREACHABLE: ScoringOutcome = { status: 'failed', reason: 'unreachable' };

interface Dependencies {
  connection: FirebaseConnection;
  network: Pick<Network, 'isOnline'>;
  recorder: Pick<Recorder, 'attach'>;
}

/** A short call, for which failing and hanging come to the same. */
const briefly = <Value>(
  otherwise: Value,
  work: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> =>
  withTimeLimit(BRIEF_LIMIT_MS, otherwise, work).catch(() => otherwise);

export function createFirebaseScoring({
  connection: { auth, scoringUrl },
  network,
  recorder,
}: Dependencies): Scoring {
  const getUser = anonymousUser(auth);

  const getToken = async (renew = false): Promise<string> =>
    (await getUser()).getIdToken(renew);

  const call = (token: string, request: RequestInit): Promise<Response> =>
    fetch(scoringUrl, {
      ...request,
      headers: { Authorization: `Bearer ${token}` },
    });

  async function send(
    body: FormData,
    { renewToken }: { renewToken: boolean },
  ): Promise<ScoringOutcome> {
    const token = await briefly(null, () => getToken(renewToken));
    if (token === null) return SIGNED_OUT;
    try {
      return await withTimeLimit(SCORING_LIMIT_MS, TIMED_OUT, signal =>
        call(token, { method: 'POST', body, signal }).then(readOutcome),
      );
    } catch {
      return (await network.isOnline()) ? UNREACHABLE : OFFLINE;
    }
  }

  async function score(submission: Submission): Promise<ScoringOutcome> {
    if (!(await network.isOnline())) return OFFLINE;
    const form = await buildForm(submission, recorder).catch(() => null);
    if (!form) return { status: 'failed', reason: 'recording-missing' };
    const outcome = await send(form, { renewToken: false });
    // The SDK renews a token by the phone's clock, which may be wrong.
    const stale =
      outcome.status === 'failed' && outcome.reason === 'unauthenticated';
    return stale ? send(form, { renewToken: true }) : outcome;
  }

  return {
    score,
    signIn: () => briefly(false, () => getUser().then(() => true)),
    isReachable: () =>
      briefly(false, async signal => {
        const { status } = await call(await getToken(), { signal });
        return status === READY_STATUS;
      }),
    deleteResults: () =>
      briefly(false, async () => {
        await deleteStoredResults(auth.app, (await getUser()).uid);
        return true;
      }),
  };
}
