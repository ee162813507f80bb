import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from 'core/calendar/day';
import { isMember, NO_ENTITLEMENT } from 'core/entitlement/rules';
import { createLocalBilling } from 'dev/billing/localBilling';
import { localVerifier } from 'dev/functions/verifier';

const NOW = Date.UTC(2027, 5, 1);

function memory() {
  const rows = new Map<string, string>();
  return {
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: async (key: string, value: string) => void rows.set(key, value),
  };
}

const launch = ({
  account = memory(),
  installation = memory(),
  now = NOW,
} = {}) =>
  createLocalBilling({ account, installation, clock: { now: () => now } });

test('a membership begins with its trial, which is offered once, and lapses', async () => {
  const phone = { account: memory(), installation: memory() };
  const billing = launch(phone);
  const trials = async () =>
    (await billing.getProducts()).map(({ trialDays }) => trialDays);
  assert.deepEqual(await trials(), [3, 7, 0]);
  assert.equal(await billing.purchase('monthly'), 'purchased');
  assert.deepEqual(await trials(), [0, 0, 0]);

  for (const [days, inTrial, member] of [
    [2, true, true],
    [4, false, true],
    [35, false, false],
  ] as const) {
    const now = NOW + days * DAY_MS;
    const owned = await launch({ ...phone, now }).getEntitlement();
    assert.deepEqual(
      [owned.membership?.inTrial, isMember(owned, now)],
      [inTrial, member],
    );
  }
});

test('Restore after a reinstall brings back all but the consumed cards', async () => {
  const account = memory();
  const billing = launch({ account });
  await Promise.all(
    (['yearly', 'card', 'card'] as const).map(id => billing.purchase(id)),
  );
  const { membership, cards } = await billing.getEntitlement();
  assert.equal(cards.length, 2);
  await billing.consume(cards[0]!.id);
  await billing.consume(cards[0]!.id);

  const reinstalled = launch({ account });
  reinstalled.mode = 'failed-restore';
  assert.equal(await reinstalled.restore(), 'failed');
  assert.deepEqual(await reinstalled.getEntitlement(), NO_ENTITLEMENT);
  reinstalled.mode = 'normal';
  assert.equal(await reinstalled.restore(), 'restored');
  assert.deepEqual(await reinstalled.getEntitlement(), {
    membership,
    cards: [cards[1]],
  });
});

test('a cancelled or offline purchase grants nothing', async () => {
  const billing = launch();
  billing.mode = 'cancel';
  assert.equal(await billing.purchase('card'), 'cancelled');
  billing.mode = 'offline';
  assert.equal(await billing.purchase('yearly'), 'offline');
  assert.equal(await billing.restore(), 'offline');
  await assert.rejects(billing.getProducts());
  await assert.rejects(billing.consume('card'));
  billing.mode = 'normal';
  await billing.restore();
  assert.deepEqual(await billing.getEntitlement(), NO_ENTITLEMENT);
});

test('the verifier reads each proof as the purchase that the app was given', async () => {
  const billing = launch();
  await billing.purchase('yearly');
  await billing.purchase('card');
  const { membership, cards } = await billing.getEntitlement();
  const { id, proof, expiresAt } = membership!;
  assert.deepEqual(await localVerifier.verify({ source: 'member', proof }), {
    source: 'member',
    id,
    expiresAt,
  });
  assert.deepEqual(
    await localVerifier.verify({ source: 'card', proof: cards[0]!.proof }),
    { source: 'card', id: cards[0]!.id },
  );
});
