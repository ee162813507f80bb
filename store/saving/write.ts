import type { Storage } from 'services/storage';
import type { Entries, Snapshot } from './fields';
import { inCalls, KEY_PREFIX, REMOVED_KEY } from './keys';
import { FIELDS } from './layout';
import type { Stored } from './read';

/** A row's key and its new value, which is undefined if the row is gone. */
type RowChange = readonly [key: string, value: unknown];

function changedEntries(
  key: string,
  before: Entries = {},
  after: Entries = {},
): RowChange[] {
  const changes: RowChange[] = [];
  for (const id in after) {
    if (after[id] !== before[id]) changes.push([`${key}/${id}`, after[id]]);
  }
  for (const id in before) {
    if (!(id in after)) changes.push([`${key}/${id}`, undefined]);
  }
  return changes;
}

/** State is never changed in place, so whatever kept its identity kept its content. */
const changedRows = (before: Snapshot, after: Snapshot): RowChange[] =>
  FIELDS.filter(({ path }) => before[path] !== after[path]).flatMap(
    ({ path, rows }) =>
      'row' in rows
        ? [[KEY_PREFIX + path, after[path]] as const]
        : changedEntries(
            KEY_PREFIX + path,
            before[path] as Entries | undefined,
            after[path] as Entries,
          ),
  );

/** Brings storage up to a snapshot in one transaction, or rejects and leaves it as it was. One call at a time. */
export type Writer = (snapshot: Snapshot) => Promise<void>;

export function createWriter(storage: Storage, stored: Stored): Writer {
  let { snapshot: written, staleKeys } = stored;

  async function sweep(): Promise<void> {
    try {
      for (const keys of inCalls(staleKeys)) await storage.removeMany(keys);
      staleKeys = [];
    } catch {
      // The rows already count as gone, and the next save sweeps again.
    }
  }

  return async snapshot => {
    const changes = changedRows(written, snapshot);
    if (changes.length > 0) {
      const rows: Record<string, string> = {};
      const removed = new Set(staleKeys);
      for (const [key, value] of changes) {
        if (value === undefined) removed.add(key);
        else rows[key] = JSON.stringify(value);
      }
      const removedKeys = [...removed].filter(key => !(key in rows));
      rows[REMOVED_KEY] = JSON.stringify(removedKeys);
      // Nothing that the learner does changes rows enough for a second call. Setting aside a ruined store can.
      for (const call of inCalls(Object.entries(rows)))
        await storage.setMany(Object.fromEntries(call));
      staleKeys = removedKeys;
    }
    written = snapshot;
    await sweep();
  };
}
