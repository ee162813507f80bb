import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
} from 'firebase-functions/https';
import { answer, type Backend } from './answer';
import { Ledger } from './ledger';
import { Refused } from './refusal';
import { REGION } from './region';
import { scoreRecordings } from './scorer/exam';
import { loadModel, type Model } from './scorer/model';
import { RecordingError } from './scorer/recordingError';
import type { PurchaseVerifier } from './verifier';

const OPTIONS: HttpsOptions = {
  region: REGION,
  cors: true,
  memory: '2GiB',
  // The scorer fills two cores, so an instance takes one exam at a time.
  cpu: 2,
  concurrency: 1,
  maxInstances: 20,
  // Longer than the app waits, so that its next sending finds the result.
  timeoutSeconds: 180,
};

interface Setup {
  verifier: PurchaseVerifier | null;
  modelFolder: string;
}

/** Loads the model for the first exam, since Firebase gives a function's file only seconds to load. */
function lazyScorer(modelFolder: string): Backend['score'] {
  let model: Model | undefined;
  return async (paper, recordings) => {
    model ??= await loadModel(modelFolder);
    return scoreRecordings(model, paper, recordings).catch((error: unknown) => {
      throw error instanceof RecordingError
        ? new Refused(error.reason, error.message)
        : error;
    });
  };
}

export function createScoreExam({
  verifier,
  modelFolder,
}: Setup): HttpsFunction {
  const app = initializeApp();
  const backend: Backend = {
    auth: getAuth(app),
    ledger: new Ledger(getFirestore(app)),
    verifier,
    score: lazyScorer(modelFolder),
    now: Date.now,
  };
  return onRequest(OPTIONS, async (request, response) => {
    const { status, body } = await answer(request, backend);
    response.status(status).set('Cache-Control', 'no-store').send(body);
  });
}
