import dayjs from 'dayjs';
import type { Entitlement, Membership } from 'core/entitlement/types';
import type { Product, ProductId } from 'services/billing';
import { writeProof } from './proof';

const PLANS = {
  monthly: { price: '¥18', trialDays: 3, period: 'month' },
  yearly: { price: '¥98', trialDays: 7, period: 'year' },
} as const;
const CARD_PRICE = '¥6';

interface Subscription {
  id: string;
  product: Membership['product'];
  trialEndsAt: number;
}

/** What the local store knows of its one customer. */
export interface Account {
  subscription: Subscription | null;
  cardIds: string[];
}

export const NEW_ACCOUNT: Account = { subscription: null, cardIds: [] };

/** As in the app stores, only an account's first subscription has a trial. */
const trialDaysFor = (account: Account, plan: keyof typeof PLANS): number =>
  account.subscription ? 0 : PLANS[plan].trialDays;

export const productsFor = (account: Account): Product[] => [
  ...(['monthly', 'yearly'] as const).map(id => ({
    id,
    price: PLANS[id].price,
    trialDays: trialDaysFor(account, id),
  })),
  { id: 'card', price: CARD_PRICE, trialDays: 0 },
];

export function withPurchase(
  account: Account,
  { id, product }: { id: string; product: ProductId },
  now: number,
): Account {
  if (product === 'card')
    return { ...account, cardIds: [...account.cardIds, id] };
  const trialEnd = dayjs(now).add(trialDaysFor(account, product), 'day');
  return {
    ...account,
    subscription: { id, product, trialEndsAt: trialEnd.valueOf() },
  };
}

/** It runs for its trial and one period and is not renewed, so that a lapse can be tried. */
function membershipOf(
  { id, product, trialEndsAt }: Subscription,
  now: number,
): Membership {
  const expiresAt = dayjs(trialEndsAt).add(1, PLANS[product].period).valueOf();
  const proof = writeProof({ source: 'member', id, expiresAt });
  return { id, proof, product, expiresAt, inTrial: now < trialEndsAt };
}

export const entitlementOf = (
  { subscription, cardIds }: Account,
  now: number,
): Entitlement => ({
  membership: subscription && membershipOf(subscription, now),
  cards: cardIds.map(id => ({ id, proof: writeProof({ source: 'card', id }) })),
});
