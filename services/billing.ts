export type ProductId = 'monthly' | 'yearly' | 'card';

export interface Product {
  id: ProductId;
  /** As the store writes it for this buyer, currency included. */
  price: string;
  /** 0 when there is no trial, or this store account has had it. */
  trialDays: number;
}

export interface Purchase {
  /** The store's own id for it. A membership keeps its id as it renews. */
  id: string;
  /** What the server checks with the store. It means nothing to the app. */
  proof: string;
}

export interface Membership extends Purchase {
  product: 'monthly' | 'yearly';
  /** In ms since 1970. */
  expiresAt: number;
  inTrial: boolean;
}

/** What the store account owns. */
export interface Entitlement {
  /** The latest one, even if it has expired: it may still pay for a waiting exam. */
  membership: Membership | null;
  /** Exam cards not yet consumed, oldest first. */
  cards: Purchase[];
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'offline' | 'failed';

export type RestoreOutcome = 'restored' | 'offline' | 'failed';

/** The app store's billing. After a purchase or a restore, `getEntitlement` tells what is owned. */
export interface Billing {
  /** Rejects when the store is out of reach. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Brings the store account's purchases, if it has any, to this installation. */
  restore(): Promise<RestoreOutcome>;
  /** Rejects when the store is out of reach. */
  getEntitlement(): Promise<Entitlement>;
  /** Marks a card used, for good. Does nothing the second time; rejects when the store is out of reach. */
  consume(cardId: string): Promise<void>;
}
