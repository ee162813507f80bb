import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { LOCAL_HOST } from 'dev/emulators/addresses';
import { connectToEmulators } from 'dev/emulators/connect';
import { createFirebaseScoring } from 'services/firebase/scoring';
import { recordOf } from './support/admin';
import { paper } from './support/paper';
import { shortReading } from './support/recordings';
import { newCard, newExam } from './support/requests';
import { expired } from './support/users';

const files = shortReading(paper).flat();

const submission = (payment = newCard()) => ({
  ...newExam(paper, payment),
  recordings: files.map((_, index) => [`${index}`]),
});

const recorder = {
  async attach(form: FormData, field: string, fileName: string) {
    const bytes = files[Number(fileName)];
    if (!bytes) throw new Error('No such file');
    form.append(field, new Blob([bytes]), fileName);
  },
};

/** The app's client on the emulators, or with a server of the test's in the place of one. */
function launch(
  t: TestContext,
  urls: { scoringUrl?: string; authUrl?: string } = {},
) {
  const connection = {
    ...connectToEmulators(LOCAL_HOST, inMemoryPersistence),
    ...urls,
  };
  const { auth } = connection;
  if (urls.authUrl)
    connectAuthEmulator(auth, urls.authUrl, { disableWarnings: true });
  t.after(() => deleteApp(auth.app));
  const network = { online: true, isOnline: async () => network.online };
  return {
    auth,
    network,
    scoring: createFirebaseScoring({ connection, network, recorder }),
  };
}

/** With no listener, it never answers. */
async function serve(t: TestContext, listener?: RequestListener) {
  const server = createServer(listener).listen(0, LOCAL_HOST);
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return {
    server,
    url: `http://${LOCAL_HOST}:${(server.address() as AddressInfo).port}`,
  };
}

const waiting = (reason: string) => ({ status: 'waiting', reason });
const failed = (reason: string) => ({ status: 'failed', reason });

test('after a lost reply, Retry gets the result for the one card, and Reset deletes it', async t => {
  const { auth, scoring } = launch(t);
  assert.equal(await scoring.isReachable(), true);
  const { uid } = auth.currentUser!;
  const exam = submission(newCard(uid));

  const realFetch = fetch;
  const loseReply = async (...args: Parameters<typeof fetch>) => {
    await realFetch(...args);
    throw new TypeError('Network request failed');
  };
  t.mock.method(globalThis, 'fetch', loseReply, { times: 1 });
  assert.deepEqual(await scoring.score(exam), failed('unreachable'));
  assert.deepEqual(await recordOf(uid), { cardsSpent: 1, results: 1 });

  const outcome = await scoring.score(exam);
  assert.ok(outcome.status === 'scored');
  assert.deepEqual(outcome.paidWith, { source: 'card', purchaseId: uid });
  assert.deepEqual(
    await scoring.score(submission(exam.payment)),
    failed('card-spent'),
  );

  assert.equal(await scoring.deleteResults(), true);
  assert.deepEqual(await recordOf(uid), { cardsSpent: 1, results: 0 });
  assert.equal(await scoring.deleteResults(), true);
});

test('a token that has expired, unknown to the phone, is renewed', async t => {
  const { auth, scoring } = launch(t);
  await scoring.signIn();
  const user = auth.currentUser!;
  const getIdToken = user.getIdToken.bind(user);
  t.mock.method(user, 'getIdToken', async (renew: boolean) =>
    renew ? getIdToken(true) : expired(await getIdToken()),
  );
  assert.equal((await scoring.score(submission())).status, 'scored');
});

test('when sign-in hangs, each call gives up, and they share one attempt', async t => {
  const { server, url } = await serve(t);
  const attempts = t.mock.fn();
  server.on('request', attempts);
  const { scoring } = launch(t, { authUrl: url });
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const calls = [
    scoring.signIn(),
    scoring.isReachable(),
    scoring.deleteResults(),
    scoring.score(submission()),
  ];
  await once(server, 'request');
  t.mock.timers.tick(8_000);
  assert.deepEqual(await Promise.all(calls), [
    false,
    false,
    false,
    waiting('sign-in'),
  ]);
  assert.equal(attempts.mock.callCount(), 1);
});

test('with no answer in a minute, the exam waits and the request is dropped', async t => {
  const { server, url } = await serve(t);
  const { scoring } = launch(t, { scoringUrl: url });
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const outcome = scoring.score(submission());
  const [request, response] = await once(server, 'request');
  await once(request.resume(), 'end');
  t.mock.timers.tick(59_999);
  assert.equal(
    await Promise.race([outcome, setImmediate('pending')]),
    'pending',
  );
  t.mock.timers.tick(1);
  assert.deepEqual(await outcome, waiting('timeout'));
  await once(response, 'close');
});

test('an exam waits when the phone is offline, or goes offline while sending', async t => {
  const { url } = await serve(t, request => {
    network.online = false;
    request.destroy();
  });
  const { network, scoring } = launch(t, { scoringUrl: url });
  assert.deepEqual(await scoring.score(submission()), waiting('offline'));
  assert.deepEqual(await scoring.score(submission()), waiting('offline'));
});

test('an exam fails when the phone is online and the scorer refuses connections', async t => {
  const { server, url } = await serve(t);
  server.close();
  const { scoring } = launch(t, { scoringUrl: url });
  assert.equal(await scoring.isReachable(), false);
  assert.deepEqual(await scoring.score(submission()), failed('unreachable'));
});

for (const status of [200, 502]) {
  test(`a web page with status ${status} is not taken for the scorer`, async t => {
    const { url } = await serve(t, (request, response) =>
      request
        .resume()
        .on('end', () => response.writeHead(status).end('<html>')),
    );
    const { scoring } = launch(t, { scoringUrl: url });
    assert.equal(await scoring.isReachable(), false);
    assert.deepEqual(await scoring.score(submission()), failed('server-error'));
  });
}

test('a recording that is gone is given as the reason', async t => {
  const outcome = await launch(t).scoring.score({
    ...submission(),
    recordings: [['gone']],
  });
  assert.deepEqual(outcome, failed('recording-missing'));
});
