import { v4 as uuid } from 'uuid';
import type { Billing } from 'services/billing';
import type { Clock } from 'services/clock';
import {
  entitlementOf,
  NEW_ACCOUNT,
  productsFor,
  withPurchase,
  type Account,
} from './account';

export const BILLING_MODES = [
  'normal',
  'cancel',
  'offline',
  'failed-restore',
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export interface LocalBilling extends Billing {
  mode: BillingMode;
}

/** Both localStorage and AsyncStorage fit. */
interface KeyValueStore {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
}

interface Dependencies {
  /** Stands for the store account, so it outlives a reinstall. */
  account: KeyValueStore;
  /** Wiped by a reinstall, after which the purchases stay hidden until restored. */
  installation: KeyValueStore;
  clock: Pick<Clock, 'now'>;
}

const ACCOUNT_KEY = 'local-billing/account';
const LINKED_KEY = 'local-billing/linked';

/** A stand-in for the app store, which charges nothing. */
export function createLocalBilling({
  account,
  installation,
  clock,
}: Dependencies): LocalBilling {
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function load(): Promise<Account> {
    if (billing.mode === 'offline')
      throw new Error('The store is out of reach');
    const saved = await account.getItem(ACCOUNT_KEY);
    return saved === null ? NEW_ACCOUNT : (JSON.parse(saved) as Account);
  }

  /** Updates take turns, so that none overwrites another. */
  function update(change: (before: Account) => Account): Promise<void> {
    const saving = lastUpdate.then(async () =>
      account.setItem(ACCOUNT_KEY, JSON.stringify(change(await load()))),
    );
    lastUpdate = saving.catch(() => undefined);
    return saving;
  }

  const link = async (): Promise<void> =>
    installation.setItem(LINKED_KEY, 'yes');

  const billing: LocalBilling = {
    mode: 'normal',

    getProducts: async () => productsFor(await load()),

    async purchase(product) {
      if (billing.mode === 'offline') return 'offline';
      if (billing.mode === 'cancel') return 'cancelled';
      await update(before =>
        withPurchase(before, { id: uuid(), product }, clock.now()),
      );
      await link();
      return 'purchased';
    },

    async restore() {
      if (billing.mode === 'offline') return 'offline';
      if (billing.mode === 'failed-restore') return 'failed';
      await link();
      return 'restored';
    },

    async getEntitlement() {
      const owned = await load();
      const linked = await installation.getItem(LINKED_KEY);
      return entitlementOf(linked ? owned : NEW_ACCOUNT, clock.now());
    },

    consume: cardId =>
      update(before => ({
        ...before,
        cardIds: before.cardIds.filter(id => id !== cardId),
      })),
  };
  return billing;
}
