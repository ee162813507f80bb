import type { IncomingHttpHeaders } from 'node:http';
import type { Auth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import type { ExamResult, Paper } from 'core/exam/types';
import {
  READY_STATUS,
  REFUSAL_STATUS,
  type RefusalReply,
  type ScoreReply,
} from 'core/exam/wire';
import type { Ledger } from './ledger';
import { Refused } from './refusal';
import { readUpload } from './upload';
import type { PurchaseVerifier } from './verifier';

export interface Backend {
  auth: Pick<Auth, 'verifyIdToken'>;
  ledger: Ledger;
  /** Null where no app store is connected: nothing is scored. */
  verifier: PurchaseVerifier | null;
  score: (paper: Paper, recordings: Buffer[][]) => Promise<ExamResult>;
  now: () => number;
}

interface Call {
  method: string;
  headers: IncomingHttpHeaders;
  /** The platform leaves it out when the request has no body. */
  rawBody?: Buffer;
}

interface Answer {
  status: number;
  body?: ScoreReply | RefusalReply;
}

async function callerOf(
  { headers }: Call,
  auth: Backend['auth'],
): Promise<string> {
  const token = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
  const { uid } = await auth.verifyIdToken(token).catch(() => {
    throw new Refused(
      'unauthenticated',
      'The Authorization header needs a current ID token.',
    );
  });
  return uid;
}

function verifierOf({ verifier }: Backend): PurchaseVerifier {
  if (!verifier)
    throw new Refused('no-verifier', 'This server cannot check purchases.');
  return verifier;
}

/** The cheap checks come first and the charge last, so that a refusal is quick and free. */
async function scoreCall(call: Call, backend: Backend): Promise<ScoreReply> {
  const { ledger } = backend;
  const uid = await callerOf(call, backend.auth);
  const { examId, paper, payment, recordings } = await readUpload(
    call.headers,
    call.rawBody ?? Buffer.alloc(0),
  );
  const sending = { uid, examId, now: backend.now() };
  // Before the proof, for which the store may no longer vouch.
  const stored = await ledger.storedReply(sending);
  if (stored) return stored;

  const purchase = await verifierOf(backend).verify(payment);
  if (purchase?.source !== payment.source)
    throw new Refused('bad-proof', 'The store does not know this purchase.');
  const claim = { ...sending, purchase };
  const standing = await ledger.standing(claim);
  if (standing.state === 'scored') return standing.reply;
  return ledger.settle(claim, await backend.score(paper, recordings));
}

/** A POST scores an exam, and a GET tells whether one could be scored. Audio stays in this call's memory. */
export async function answer(call: Call, backend: Backend): Promise<Answer> {
  try {
    if (call.method === 'POST')
      return { status: 200, body: await scoreCall(call, backend) };
    if (call.method !== 'GET')
      throw new Refused('bad-request', 'An exam is sent with POST.');
    verifierOf(backend);
    return { status: READY_STATUS };
  } catch (error) {
    if (error instanceof Refused) {
      const { refusal, message } = error;
      return { status: REFUSAL_STATUS[refusal], body: { refusal, message } };
    }
    // Only the stack is logged: an error's other fields could hold audio.
    logger.error(error instanceof Error ? error.stack : 'Scoring failed');
    return { status: 500 };
  }
}
