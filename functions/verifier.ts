import type { Payment } from 'core/exam/wire';

/** The `id` is the one that `Billing` gives the app for the same purchase. */
export type VerifiedPurchase =
  | { source: 'card'; id: string }
  | { source: 'member'; id: string; expiresAt: number };

/** The server's half of `Billing`: it asks the app store what a proof is worth. */
export interface PurchaseVerifier {
  /** Null if the store does not vouch for it, as after a refund. Rejects if the store cannot be asked. */
  verify(payment: Payment): Promise<VerifiedPurchase | null>;
}
