import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { resultsPath } from 'core/exam/wire';
import { LOCAL_HOST, PORTS, PROJECT_ID } from 'dev/emulators/addresses';

type Database = ReturnType<RulesTestContext['firestore']>;
type Reference = ReturnType<Database['doc']>;

const OWNER = randomUUID();
const CALLERS = ['the owner', 'another user', 'someone signed out'] as const;

/** What the owner may do with each kind of document. Nobody else may do anything. */
const OWNER_MAY = {
  [`entitlements/${OWNER}`]: ['get'],
  [`${resultsPath(OWNER)}/exam`]: ['get', 'list', 'delete'],
  [`charges/${OWNER}`]: [],
  [`purchases/${OWNER}`]: [],
  [`roles/${OWNER}`]: [],
  [`users/${OWNER}`]: [],
  [`users/${OWNER}/cards/card`]: [],
};

const OPERATIONS = {
  create: (reference: Reference) => reference.set({ uid: OWNER }),
  get: (reference: Reference) => reference.get({ source: 'server' }),
  list: (reference: Reference) => reference.parent.get({ source: 'server' }),
  update: (reference: Reference) => reference.update({ total: 100 }),
  delete: (reference: Reference) => reference.delete(),
};

let environment: RulesTestEnvironment;
let databases: Record<(typeof CALLERS)[number], Database>;

before(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOCAL_HOST, port: PORTS.firestore },
  });
  databases = {
    'the owner': environment.authenticatedContext(OWNER).firestore(),
    'another user': environment.authenticatedContext(randomUUID()).firestore(),
    'someone signed out': environment.unauthenticatedContext().firestore(),
  };
});

after(() => environment.cleanup());

const asServer = (work: (database: Database) => Promise<void>) =>
  environment.withSecurityRulesDisabled(context => work(context.firestore()));

async function allowedOperations(database: Database, path: string) {
  const allowed: string[] = [];
  await asServer(server => server.doc(path).delete());
  for (const [name, operation] of Object.entries(OPERATIONS)) {
    await operation(database.doc(path)).then(
      () => allowed.push(name),
      error => assert.equal(error.code, 'permission-denied'),
    );
    if (name === 'create')
      await asServer(server => OPERATIONS.create(server.doc(path)));
  }
  return allowed;
}

for (const caller of CALLERS) {
  for (const [path, ownerMay] of Object.entries(OWNER_MAY)) {
    const may = caller === 'the owner' ? ownerMay : [];
    test(`${path.replace(OWNER, '{id}')}: ${caller} may ${may.join(', ') || 'do nothing'}`, async () => {
      assert.deepEqual(await allowedOperations(databases[caller], path), may);
    });
  }

  test(`${caller} may not query every user's results`, () =>
    assertFails(databases[caller].collectionGroup('results').get()));
}
