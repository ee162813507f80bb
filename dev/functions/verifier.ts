import { readProof } from 'dev/billing/proof';
import type { PurchaseVerifier } from 'functions/verifier';

/** The local store's half on the server. */
export const localVerifier: PurchaseVerifier = {
  verify: ({ proof }) => Promise.resolve(readProof(proof)),
};
