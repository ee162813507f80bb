import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock, test } from 'node:test';
import { DAY_MS } from 'core/calendar/day';
import type { ExamResult } from 'core/exam/types';
import { resultsPath, type ScoreRequest } from 'core/exam/wire';
import { localVerifier } from 'dev/functions/verifier';
import { answer, type Backend } from 'functions/answer';
import { Ledger } from 'functions/ledger';
import { adminAuth, adminDatabase, recordOf } from './support/admin';
import { paper } from './support/paper';
import {
  encode,
  formOf,
  newCard,
  newExam,
  newMembership,
} from './support/requests';
import { newUser, type TestUser } from './support/users';

// The function's handler runs in this process, on the emulators' Auth and Firestore, so that the
// tests can set its clock. The scorer is a stand-in whose results can be told apart.

const NOW = Date.UTC(2027, 2, 1);
const AUDIO = [1, 2, 3, 4].map(() => [new Uint8Array(8)]);

let scorings = 0;
const nextResult = async (): Promise<ExamResult> => ({
  sections: [0, 0, 0, 0],
  total: ++scorings,
  mistakes: [],
  weakContrasts: [],
  notJudged: [],
});

const BACKEND: Backend = {
  auth: adminAuth,
  ledger: new Ledger(adminDatabase),
  verifier: localVerifier,
  score: nextResult,
  now: () => NOW,
};

const at = (now: number) => ({ now: () => now });

async function send(
  user: TestUser,
  exam: ScoreRequest,
  changes: Partial<Backend> = {},
) {
  const { headers, rawBody } = await encode(formOf(exam, AUDIO));
  const authorization = `Bearer ${user.token}`;
  return answer(
    { method: 'POST', headers: { ...headers, authorization }, rawBody },
    { ...BACKEND, ...changes },
  );
}

async function verdict(...args: Parameters<typeof send>) {
  const { status, body } = await send(...args);
  return body && 'refusal' in body ? `${status} ${body.refusal}` : `${status}`;
}

test('twenty simultaneous sends of one exam spend one card and get one result', async () => {
  const user = await newUser();
  const exam = newExam(paper);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => send(user, exam)),
  );
  for (const each of answers)
    assert.deepEqual(each, { status: 200, body: answers[0]!.body });
  assert.deepEqual(await recordOf(user.uid), { cardsSpent: 1, results: 1 });
});

test('of two exams being scored at once on one card, one gets a result', async () => {
  const user = await newUser();
  const card = newCard();
  const waiting: (() => void)[] = [];
  const score = () =>
    new Promise<void>(resolve => {
      if (waiting.push(resolve) === 2) waiting.forEach(release => release());
    }).then(nextResult);
  const verdicts = await Promise.all(
    [1, 2].map(() => verdict(user, newExam(paper, card), { score })),
  );
  assert.deepEqual(verdicts.sort(), ['200', '402 card-spent']);
  assert.deepEqual(await recordOf(user.uid), { cardsSpent: 1, results: 1 });
});

test('a spent card stays spent under a new user, years later, and is refused before scoring', async () => {
  const card = newCard(`GPA/${randomUUID()}`);
  assert.equal(await verdict(await newUser(), newExam(paper, card)), '200');
  const score = mock.fn(nextResult);
  const later = { score, ...at(NOW + 1000 * DAY_MS) };
  assert.equal(
    await verdict(await newUser(), newExam(paper, card), later),
    '402 card-spent',
  );
  assert.equal(score.mock.callCount(), 0);
});

test('an exam sent again gets its first reply, whatever it now pays with', async () => {
  const user = await newUser();
  const exam = newExam(paper);
  const first = await send(user, exam);
  const otherCard = newCard();
  for (const payment of [
    exam.payment,
    otherCard,
    { ...otherCard, proof: 'withdrawn' },
  ])
    assert.deepEqual(await send(user, { ...exam, payment }), first);
  assert.equal(await verdict(user, newExam(paper, otherCard)), '200');
});

test('a new user gets a stored result only with the purchase that paid for it', async () => {
  const exam = newExam(paper);
  const first = await send(await newUser(), exam);
  const other = await newUser();
  assert.equal(
    await verdict(other, { ...exam, payment: newCard() }),
    '409 already-scored',
  );
  assert.deepEqual(await send(other, exam), first);
  assert.deepEqual(await recordOf(other.uid), { cardsSpent: 0, results: 0 });
});

test('an exam is not scored again once its result has expired or been deleted', async () => {
  const user = await newUser();
  const exam = newExam(paper, newMembership(NOW + 365 * DAY_MS));
  const first = await send(user, exam);
  assert.deepEqual(await send(user, exam, at(NOW + 30 * DAY_MS - 1)), first);
  assert.equal(
    await verdict(user, exam, at(NOW + 30 * DAY_MS)),
    '409 already-scored',
  );
  await adminDatabase.doc(`${resultsPath(user.uid)}/${exam.examId}`).delete();
  assert.equal(await verdict(user, exam), '409 already-scored');
});

test('a membership pays for seven days past its expiry, and then a card can', async () => {
  const user = await newUser();
  const membership = newMembership(NOW - 7 * DAY_MS);
  assert.equal(await verdict(user, newExam(paper, membership)), '200');
  const entitlement = await adminDatabase.doc(`entitlements/${user.uid}`).get();
  assert.equal(entitlement.get('memberUntil').toMillis(), NOW - 7 * DAY_MS);

  const late = newExam(paper, membership);
  assert.equal(
    await verdict(user, late, at(NOW + 1)),
    '402 membership-expired',
  );
  assert.equal(
    await verdict(user, { ...late, payment: newCard() }, at(NOW + 1)),
    '200',
  );
});

test('one membership pays for thirty exams in a day, whoever sends them', async () => {
  const [user, other] = [await newUser(), await newUser()];
  const membership = newMembership(NOW + 30 * DAY_MS);
  for (let sent = 0; sent < 30; sent++)
    assert.equal(await verdict(user, newExam(paper, membership)), '200');
  const oneMore = newExam(paper, membership);
  assert.equal(
    await verdict(other, oneMore, at(NOW + DAY_MS - 1)),
    '429 daily-limit',
  );
  assert.equal(await verdict(other, oneMore, at(NOW + DAY_MS)), '200');
});

test('a scorer or a store that fails spends nothing, and logs no audio', async t => {
  const user = await newUser();
  const exam = newExam(paper);
  const log = t.mock.method(process.stderr, 'write', () => true);
  const fail = () =>
    Promise.reject(Object.assign(new Error('Broken'), { input: 'her voice' }));
  assert.equal(await verdict(user, exam, { score: fail }), '500');
  assert.equal(
    await verdict(user, exam, { verifier: { verify: fail } }),
    '500',
  );
  const logged = log.mock.calls.map(call => call.arguments[0]).join();
  assert.match(logged, /Broken/);
  assert.doesNotMatch(logged, /her voice/);
  assert.deepEqual(await recordOf(user.uid), { cardsSpent: 0, results: 0 });
  assert.equal(await verdict(user, exam), '200');
});

test('with no verifier it scores nothing, and says so before anything is sold', async () => {
  const unverified = { ...BACKEND, verifier: null };
  assert.equal(
    await verdict(await newUser(), newExam(paper), unverified),
    '503 no-verifier',
  );
  assert.equal(
    (await answer({ method: 'GET', headers: {} }, unverified)).status,
    503,
  );
});
