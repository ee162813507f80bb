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
