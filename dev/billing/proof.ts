import * as v from 'valibot';

const receiptSchema = v.variant('source', [
  v.object({ source: v.literal('card'), id: v.string() }),
  v.object({
    source: v.literal('member'),
    id: v.string(),
    expiresAt: v.number(),
  }),
]);
const proofSchema = v.pipe(v.string(), v.parseJson(), receiptSchema);

type Receipt = v.InferOutput<typeof receiptSchema>;

/** The local store charges nothing, so its proof is a plain receipt that anyone could write. */
export const writeProof = (receipt: Receipt): string => JSON.stringify(receipt);

export function readProof(proof: string): Receipt | null {
  const parsed = v.safeParse(proofSchema, proof);
  return parsed.success ? parsed.output : null;
}
