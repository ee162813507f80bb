import type { Entitlement } from 'core/entitlement/types';

export type ProductId = 'monthly' | 'yearly' | 'card';

export interface Product {
  id: ProductId;
  /** As the store writes it for this buyer, currency included. */
  price: string;
  /** 0 when there is no trial, or this store account has had it. */
  trialDays: number;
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
