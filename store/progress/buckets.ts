import type { Table } from 'core/plan/learner';
import type { ReviewState } from 'core/schedule/reviewState';

/** Review states spread by a hash of the item's id. A bucket is one saved row, so a rating copies and writes only one. */
export type Buckets = Readonly<Record<number, readonly ReviewState[]>>;

// Both numbers are part of the saved format.
const BUCKET_COUNT = 251;
const HASH_FACTOR = 31;

function bucketOf(itemId: string): number {
  let hash = 0;
  for (let index = 0; index < itemId.length; index++)
    hash = (hash * HASH_FACTOR + itemId.charCodeAt(index)) % BUCKET_COUNT;
  return hash;
}

export const findState = (
  buckets: Buckets,
  itemId: string,
): ReviewState | undefined =>
  buckets[bucketOf(itemId)]?.find(state => state.itemId === itemId);

export const tableOf = (buckets: Buckets): Table<ReviewState> => ({
  get: itemId => findState(buckets, itemId),
  forEach: visit =>
    Object.values(buckets).forEach(bucket => bucket.forEach(visit)),
});

export function rewritten(
  buckets: Buckets,
  states: readonly ReviewState[],
  removedId: string | undefined,
): Buckets {
  if (states.length === 0 && removedId === undefined) return buckets;
  const next = { ...buckets };
  const replace = (itemId: string, replacement: ReviewState[]): void => {
    const bucket = bucketOf(itemId);
    next[bucket] = (next[bucket] ?? [])
      .filter(state => state.itemId !== itemId)
      .concat(replacement);
  };
  states.forEach(state => replace(state.itemId, [state]));
  if (removedId !== undefined) replace(removedId, []);
  return next;
}
